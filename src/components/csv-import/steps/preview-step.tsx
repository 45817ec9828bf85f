import { Button } from '@/components/ui/button';
import { CardRow } from '@/components/ui/card-row';
import { Note } from '@/components/ui/note';
import { ScreenList } from '@/components/ui/screen-list';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';
import { useFormat } from '@/hooks/use-format';
import type { Coach } from '@/lib/records/coach';
import type { CsvImportPlan } from '@/operations/csv-import/plan-csv-import';

import { PreviewHeader } from '../preview-header';
import { SkippedRowItem } from '../skipped-row-item';
import { StepScreen } from './step-screen';

interface PreviewStepProps {
  flow: CsvImportFlow;
  coach: Coach;
  plan: CsvImportPlan;
}

export function PreviewStep({ flow, coach, plan }: PreviewStepProps) {
  const { formatCount } = useFormat();
  const { summary, skippedRows } = plan;

  const footer =
    summary.entryCount === 0 ? (
      <Button label="Choose another file" onPress={flow.restart} />
    ) : (
      <>
        {skippedRows.length > 0 && (
          <Note text={`${formatCount(skippedRows.length, 'row')} will be left out.`} />
        )}
        <Button
          label={`Import ${formatCount(summary.entryCount, 'entry', 'entries')}`}
          onPress={() => void flow.confirmImport(plan)}
        />
      </>
    );

  return (
    <StepScreen flow={flow} title="Preview" isScrollable={false} footer={footer}>
      <ScreenList
        data={skippedRows}
        // The list has no controls, so the keyboard needs the list itself to scroll it.
        tabIndex={0}
        ListHeaderComponent={<PreviewHeader coach={coach} plan={plan} />}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === skippedRows.length - 1}>
            <SkippedRowItem {...item} />
          </CardRow>
        )}
      />
    </StepScreen>
  );
}
