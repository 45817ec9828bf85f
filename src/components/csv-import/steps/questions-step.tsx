import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';
import { useFormat } from '@/hooks/use-format';
import type { ImportAnalysis } from '@/lib/csv-import/analyze/analyze-source';
import { describeQuestion, listAskedInputs } from '@/lib/csv-import/analyze/questions';
import type { ImportChoices } from '@/lib/csv-import/types';

import { QuestionGroup } from '../question-group';
import { StepScreen } from './step-screen';

interface QuestionsStepProps {
  flow: CsvImportFlow;
  analysis: ImportAnalysis;
  choices: ImportChoices;
}

export function QuestionsStep({ flow, analysis, choices }: QuestionsStepProps) {
  const { locale } = useFormat();
  return (
    <StepScreen
      flow={flow}
      title="About this file"
      footer={
        <>
          <Note text="Used only where the file doesn't say." />
          <Button
            label="Preview import"
            onPress={() => void flow.confirmChoices(analysis, choices)}
          />
        </>
      }
    >
      {listAskedInputs(analysis, choices).map((input) => (
        <QuestionGroup
          key={input}
          question={describeQuestion(input, analysis, locale)}
          value={choices[input]}
          onChange={(value) =>
            flow.updateStep({
              name: 'questions',
              analysis,
              choices: { ...choices, [input]: value },
            })
          }
        />
      ))}
    </StepScreen>
  );
}
