import { router } from 'expo-router';

import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import { usePickedArchiveStore } from '@/stores/picked-archive';

/** Opens the system file picker. A cancelled picker changes nothing. */
export function useArchivePicker() {
  const { pickers } = useServices();
  const { showErrorToast } = useToast();

  async function storePickedFile(onPicked?: () => void) {
    const [file] = await pickers.pickFiles({ allowsMultiple: false });
    if (!file) return;
    usePickedArchiveStore.setState({ uri: file.uri });
    onPicked?.();
  }

  function pickFile(onPicked?: () => void) {
    storePickedFile(onPicked).catch((error: unknown) =>
      showErrorToast(error, "That file couldn't be opened. Try again."),
    );
  }

  return {
    pickTransfer: () => pickFile(() => router.push('/import-coach')),
    pickBackup: () => pickFile(() => router.push('/restore')),
    /** For the import and restore screens, which open the new file themselves. */
    replaceFile: () => pickFile(),
  };
}
