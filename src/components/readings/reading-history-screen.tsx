import { useState } from 'react';

import { CardRow } from '@/components/ui/card-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useDeleteReading } from '@/hooks/readings/use-delete-reading';
import { useReadingHistory } from '@/hooks/readings/use-reading-history';
import { formatMonth } from '@/lib/format/date-format';
import { getMeterLabel, getUpdateLabel, listCoachMeters } from '@/lib/readings/meter-labels';
import type { HistoryReading } from '@/lib/readings/reading-history';
import type { Coach } from '@/lib/records/coach';
import type { Meter } from '@/lib/units';

import { ReadingRow } from './reading-row';
import { ReadingSheet } from './reading-sheet';

function getMonthKey(reading: HistoryReading | undefined) {
  return reading?.date.slice(0, 7);
}

export function ReadingHistoryScreen({ coach }: { coach: Coach }) {
  const [meter, setMeter] = useState<Meter>('odometer');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useReadingHistory(coach.id, meter);
  const deleteReading = useDeleteReading(coach);
  const readings = query.data?.pages.flatMap((page) => page.readings) ?? [];
  const meterOptions = listCoachMeters(coach).map((value) => ({
    value,
    label: getMeterLabel(value, coach),
  }));

  function renderReading({ item, index }: { item: HistoryReading; index: number }) {
    const isFirstOfMonth = getMonthKey(readings[index - 1]) !== getMonthKey(item);
    const isLastOfMonth = getMonthKey(readings[index + 1]) !== getMonthKey(item);
    return (
      <>
        {isFirstOfMonth && <SectionHeader title={formatMonth(item.date)} />}
        <CardRow isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
          <ReadingRow
            reading={item}
            meter={meter}
            unit={coach.unit}
            onDelete={() => void deleteReading(item)}
          />
        </CardRow>
      </>
    );
  }

  return (
    <Screen
      title="Reading history"
      subtitle={coach.name}
      isScrollable={false}
      toolbar={
        meterOptions.length > 1 && (
          <SegmentedControl
            label="Meter"
            options={meterOptions}
            value={meter}
            onChange={setMeter}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <ScreenList
            key={meter}
            data={readings}
            keyExtractor={({ sequence }) => String(sequence)}
            renderItem={renderReading}
            onEndReached={query.loadNextPage}
            ListEmptyComponent={
              <EmptyState
                title="No readings yet"
                message="Every reading you save is kept here, including the ones on log entries."
                action={{
                  label: getUpdateLabel(meter, coach),
                  onPress: () => setIsSheetOpen(true),
                }}
              />
            }
          />
        )}
      </QueryView>
      {isSheetOpen && (
        <ReadingSheet
          coach={coach}
          meter={meter}
          current={null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
