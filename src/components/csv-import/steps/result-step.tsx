import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useConfirm } from '@/context/confirm';
import { useSelectCoach } from '@/hooks/coaches/use-selected-coach';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';
import { useFormat } from '@/hooks/use-format';
import { listOmissionNotes } from '@/lib/csv-import/preview-text';
import type { Coach } from '@/lib/records/coach';
import type { CsvImportPlan } from '@/operations/csv-import/plan-csv-import';
import { resetLogFilter } from '@/stores/log-filter';

import { ImportHero } from '../import-hero';
import { ImportTotals } from '../import-totals';
import { StepScreen } from './step-screen';

interface ResultStepProps {
  flow: CsvImportFlow;
  coach: Coach;
  plan: CsvImportPlan;
  entryIds: string[];
}

export function ResultStep({ flow, coach, plan, entryIds }: ResultStepProps) {
  const { locale, formatCount } = useFormat();
  const confirm = useConfirm();
  const selectCoach = useSelectCoach();
  const omissionNote = listOmissionNotes(plan, locale).join(' ');

  function openLog() {
    selectCoach(coach.id);
    resetLogFilter();
    router.dismissTo('/log');
  }

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `This removes the ${formatCount(entryIds.length, 'entry', 'entries')} you just added. The rest of your log stays as it is.`,
      confirmLabel: 'Remove entries',
      isDestructive: true,
    });
    if (isConfirmed) await flow.undo(entryIds);
  }

  return (
    <StepScreen
      flow={flow}
      title="Import complete"
      footer={
        <>
          <Button label="View the log" onPress={openLog} />
          <Button
            label="Undo import"
            variant="tinted"
            icon="arrow-undo"
            onPress={() => void confirmUndo()}
          />
        </>
      }
    >
      <ImportHero caption={`Added to ${coach.name}`} summary={plan.summary} />
      <ImportTotals coach={coach} plan={plan} />
      {omissionNote !== '' && <Banner message={omissionNote} />}
      <Button label="Import another file" variant="plain" onPress={flow.restart} />
    </StepScreen>
  );
}
