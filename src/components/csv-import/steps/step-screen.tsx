import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';

interface StepScreenProps {
  flow: CsvImportFlow;
  title: string;
  isScrollable?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A step after the file is chosen. A failure shows beside the button that caused it. */
export function StepScreen({ flow, footer, ...screenProps }: StepScreenProps) {
  return (
    <Screen
      {...screenProps}
      subtitle={flow.fileName ?? undefined}
      leading={flow.hasPreviousStep ? 'back' : 'close'}
      onLeadingPress={flow.hasPreviousStep ? flow.showPreviousStep : undefined}
      footer={
        <>
          {flow.errorMessage !== null && <Banner tone="overdue" message={flow.errorMessage} />}
          {footer}
        </>
      }
    />
  );
}
