import { useEffect, useRef, useState } from 'react';

import { useLogbook } from '@/context/logbook';
import { useToast } from '@/context/toast';
import { removeTemporaryFile } from '@/operations/attachments/stage-attachment';
import type { CameraHandle } from '@/services/types';

/** The steps of taking one photo. `onCapture` becomes the owner of the accepted temporary file. */
export function useCameraCapture(onCapture: (uri: string) => Promise<void>) {
  const context = useLogbook();
  const { showErrorToast } = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const acceptedUriRef = useRef<string>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  // A photo that is retaken, or left by closing the camera, is removed.
  useEffect(() => {
    if (photoUri === null) return;
    const isAccepted = () => acceptedUriRef.current === photoUri;
    return () => {
      if (!isAccepted()) void removeTemporaryFile(context, photoUri);
    };
  }, [context, photoUri]);

  function runStep(step: Promise<void>, failureMessage: string) {
    setIsBusy(true);
    void step
      .catch((error: unknown) => showErrorToast(error, failureMessage))
      .finally(() => setIsBusy(false));
  }

  function takePhoto() {
    if (!cameraRef.current) return;
    context.services.haptics.playSelection();
    runStep(cameraRef.current.takePhoto().then(setPhotoUri), "The photo wasn't taken. Try again.");
  }

  function acceptPhoto() {
    if (photoUri === null || acceptedUriRef.current === photoUri) return;
    acceptedUriRef.current = photoUri;
    const capture = onCapture(photoUri).catch((error: unknown) => {
      setPhotoUri(null);
      throw error;
    });
    runStep(capture, "This photo couldn't be added. Try again.");
  }

  return {
    cameraRef,
    status,
    photoUri,
    isBusy,
    takePhoto,
    acceptPhoto,
    retakePhoto: () => setPhotoUri(null),
    restartCamera: () => setStatus('starting'),
    markReady: () => setStatus('ready'),
    markFailed: (error: Error) => {
      context.services.logger.logError('Camera failed to start', error);
      setStatus('failed');
    },
  };
}
