import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useArchivePicker } from '@/hooks/archive/use-archive-picker';

interface ChooseFileScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

export function ChooseFileScreen({ screenTitle, title, message }: ChooseFileScreenProps) {
  const { replaceFile } = useArchivePicker();
  return (
    <Screen title={screenTitle}>
      <EmptyState
        illustration="documents"
        title={title}
        message={message}
        action={{ label: 'Choose a file', icon: 'folder-open-outline', onPress: replaceFile }}
      />
    </Screen>
  );
}
