import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { FORMAT_LABELS } from '@/lib/csv-import/labels';
import { listPlanNotes, pickSampleRows } from '@/lib/csv-import/preview-text';
import type { Coach } from '@/lib/records/coach';
import type { CsvImportPlan } from '@/operations/csv-import/plan-csv-import';

import { ImportHero } from './import-hero';
import { ImportTotals } from './import-totals';
import { ReadingJumpBanner } from './reading-jump-banner';
import { SampleEntryRow } from './sample-entry-row';

/** Everything in the preview above the list of rows that are left out. */
export function PreviewHeader({ coach, plan }: { coach: Coach; plan: CsvImportPlan }) {
  const { locale, formatNumber } = useFormat();
  const { summary, skippedRows, duplicateCount } = plan;
  const isAllDuplicates = duplicateCount > 0 && summary.entryCount === 0;

  return (
    <View>
      {summary.entryCount === 0 ? (
        <EmptyState
          illustration="log"
          title={isAllDuplicates ? 'Nothing new to import' : 'No rows can be imported'}
          message={
            isAllDuplicates
              ? `These entries are already in ${coach.name}'s log.`
              : 'The reason for each row is listed below.'
          }
        />
      ) : (
        <>
          <View style={styles.stack}>
            <ImportHero
              caption={`${FORMAT_LABELS[plan.format]} into ${coach.name}`}
              summary={summary}
            />
            {plan.readingIncreases
              .filter(({ isJump }) => isJump)
              .map((increase) => (
                <ReadingJumpBanner key={increase.meter} increase={increase} unit={coach.unit} />
              ))}
            <ImportTotals coach={coach} plan={plan} />
            {listPlanNotes(plan, locale).map((note) => (
              <Banner key={note} message={note} />
            ))}
          </View>
          <SectionHeader title="Sample entries" />
          <RowGroup>
            {pickSampleRows(plan.newRows).map(({ fields }, index) => (
              <SampleEntryRow key={index} entry={fields} unit={coach.unit} />
            ))}
          </RowGroup>
        </>
      )}
      {skippedRows.length > 0 && (
        <SectionHeader title="Left out" detail={formatNumber(skippedRows.length)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
