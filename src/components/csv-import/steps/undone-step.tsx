import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';
import { useFormat } from '@/hooks/use-format';
import type { Coach } from '@/lib/records/coach';

import { StepScreen } from './step-screen';

interface UndoneStepProps {
  flow: CsvImportFlow;
  coach: Coach;
  entryCount: number;
}

export function UndoneStep({ flow, coach, entryCount }: UndoneStepProps) {
  const { formatCount } = useFormat();
  return (
    <StepScreen
      flow={flow}
      title="Import undone"
      footer={<Button label="Import another file" onPress={flow.restart} />}
    >
      <EmptyState
        illustration="log"
        title={`${formatCount(entryCount, 'entry', 'entries')} removed`}
        message={`${coach.name}'s log and readings are back as they were.`}
      />
    </StepScreen>
  );
}
