import { usePreventRemove } from 'expo-router/react-navigation';

import { ProgressSheet } from '@/components/ui/progress-sheet';
import { useCsvImport } from '@/hooks/csv-import/use-csv-import';
import type { Coach } from '@/lib/records/coach';

import { ColumnsStep } from './steps/columns-step';
import { FileStep } from './steps/file-step';
import { PreviewStep } from './steps/preview-step';
import { QuestionsStep } from './steps/questions-step';
import { ResultStep } from './steps/result-step';
import { UndoneStep } from './steps/undone-step';

interface ImportFlowProps {
  coach: Coach;
  onChangeCoach: (coachId: string) => void;
}

export function ImportFlow({ coach, onChangeCoach }: ImportFlowProps) {
  const flow = useCsvImport(coach.id);
  const { step, progress } = flow;
  // Android Back and the iOS swipe go back one step, and keep the answers.
  usePreventRemove(flow.hasPreviousStep, flow.showPreviousStep);

  return (
    <>
      {step.name === 'file' && <FileStep flow={flow} coach={coach} onChangeCoach={onChangeCoach} />}
      {step.name === 'columns' && <ColumnsStep flow={flow} table={step.table} />}
      {step.name === 'questions' && (
        <QuestionsStep flow={flow} analysis={step.analysis} choices={step.choices} />
      )}
      {step.name === 'preview' && <PreviewStep flow={flow} coach={coach} plan={step.plan} />}
      {step.name === 'result' && (
        <ResultStep flow={flow} coach={coach} plan={step.plan} entryIds={step.entryIds} />
      )}
      {step.name === 'undone' && (
        <UndoneStep flow={flow} coach={coach} entryCount={step.entryCount} />
      )}
      <ProgressSheet {...progress} message={flow.fileName ?? undefined} />
    </>
  );
}
