import { useEffect } from 'react';

import { useLogbook } from '@/context/logbook';
import { runBestEffort } from '@/operations/context';
import { usePickedArchiveStore } from '@/stores/picked-archive';

/** Returns the URI of the picker's copy, which is removed once the screen is done with it. */
export function usePickedArchive(): string | null {
  const context = useLogbook();
  const uri = usePickedArchiveStore((state) => state.uri);

  useEffect(() => {
    if (uri === null) return;
    return () => {
      usePickedArchiveStore.setState((state) => (state.uri === uri ? { uri: null } : state));
      void runBestEffort(context, `remove temporary file uri=${uri}`, () =>
        context.services.files.removeTemporaryFile(uri),
      );
    };
  }, [context, uri]);

  return uri;
}
