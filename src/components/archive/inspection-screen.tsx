import { goBack } from '@/components/nav/go-back';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useArchivePicker } from '@/hooks/archive/use-archive-picker';
import type { ArchiveFailure } from '@/hooks/archive/use-archive-task';

interface InspectionScreenProps {
  screenTitle: string;
  fraction: number | null;
  failure: ArchiveFailure | null;
}

/** Shown while a picked file is verified, and when it is refused. Leaving cancels the work. */
export function InspectionScreen({ screenTitle, fraction, failure }: InspectionScreenProps) {
  const { replaceFile } = useArchivePicker();
  return (
    <Screen title={screenTitle}>
      {failure ? (
        <EmptyState
          illustration="error"
          title={failure.title}
          message={failure.message}
          action={{
            label: 'Choose another file',
            icon: 'folder-open-outline',
            onPress: replaceFile,
          }}
        />
      ) : (
        <Skeleton />
      )}
      <ProgressSheet
        isOpen={!failure}
        title="Checking the file"
        fraction={fraction}
        onCancel={goBack}
      />
    </Screen>
  );
}
