import { router } from 'expo-router';
import { useState } from 'react';

import { DateRangeSheet } from '@/components/date-range/date-range-sheet';
import { EntryTypeSheet } from '@/components/entries/entry-type-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab } from '@/components/ui/fab';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useLogCounts } from '@/hooks/log/use-log';
import { useFormat } from '@/hooks/use-format';
import { isLogFiltered } from '@/lib/log/log-filter';
import { formatLogCounts } from '@/lib/log/log-items';
import type { Coach } from '@/lib/records/coach';
import { resetLogFilter, updateLogFilter, useLogFilterStore } from '@/stores/log-filter';

import { LogList } from './log-list';
import { LogToolbar } from './log-toolbar';

export function LogScreen({ coach }: { coach: Coach }) {
  const { locale } = useFormat();
  const filter = useLogFilterStore((state) => state.filter);
  const counts = useLogCounts(coach.id, filter).data;
  const [openSheet, setOpenSheet] = useState<'entryType' | 'dateRange' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const addEntry = () => setOpenSheet('entryType');

  const emptyState = isLogFiltered(filter) ? (
    <EmptyState
      illustration="search"
      title="No matching entries"
      message="Try other words, another type or a wider date range."
      action={{ label: 'Clear filters', onPress: () => resetLogFilter() }}
    />
  ) : (
    <EmptyState
      illustration="log"
      title="Nothing logged yet"
      message="Keep fuel stops, service, stays and receipts in one history."
      action={{ label: 'Add your first entry', icon: 'add', onPress: addEntry }}
      secondaryAction={{
        label: 'Import from another app',
        onPress: () => router.push('/import-history'),
      }}
    />
  );
  const isBlank = counts?.totalCount === 0 && !isLogFiltered(filter);

  return (
    <Screen
      title="Log"
      subtitle={counts ? `${coach.name} · ${formatLogCounts(counts, locale)}` : coach.name}
      leading="none"
      isScrollable={false}
      headerAction={
        !isBlank && (
          <IconButton
            label="Filter by date"
            icon="calendar-outline"
            onPress={() => setOpenSheet('dateRange')}
          />
        )
      }
      toolbar={!isBlank && <LogToolbar filter={filter} />}
      fab={<Fab label="Add entry" text="Entry" onPress={addEntry} />}
    >
      <LogList coach={coach} filter={filter} emptyState={emptyState} />
      <EntryTypeSheet isOpen={openSheet === 'entryType'} onClose={closeSheet} />
      <DateRangeSheet
        isOpen={openSheet === 'dateRange'}
        range={filter.range}
        onSelect={(range) => updateLogFilter({ range })}
        onClose={closeSheet}
      />
    </Screen>
  );
}
