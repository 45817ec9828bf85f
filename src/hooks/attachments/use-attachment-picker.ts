import { useRef, useState } from 'react';

import { useServices } from '@/context/services';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLongTask } from '@/hooks/use-long-task';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { PickedFile } from '@/services/types';

import { useAttachmentStaging } from './use-attachment-staging';
import { useCameraAccess } from './use-camera-access';

export type AttachmentSource = 'camera' | 'photos' | 'files';

export type PickerProblem =
  | { kind: 'cameraDenied' | 'cameraBlocked' | 'photosDenied' }
  | { kind: 'failure'; message: string };

export type AttachmentPicker = ReturnType<typeof useAttachmentPicker>;

interface AttachmentPickerOptions {
  allowsMultiple: boolean;
  /** Called for each staged file, in order. */
  onAdd: (draft: AttachmentDraft) => void | Promise<void>;
}

/** Stages files from the camera or a picker. `AttachmentPickerFeedback` renders its state. */
export function useAttachmentPicker({ allowsMultiple, onAdd }: AttachmentPickerOptions) {
  const { pickers } = useServices();
  const stageFile = useAttachmentStaging();
  const requestCameraAccess = useCameraAccess();
  const getErrorMessage = useErrorMessage();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { isRunning, fraction, runTask, cancel } = useLongTask();
  const [fileCount, setFileCount] = useState(0);
  const [problem, setProblem] = useState<PickerProblem | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  // A system picker rejects a second request, and state updates too late to stop a double tap.
  const isPickingRef = useRef(false);

  /** Resolves to the message of a failure, or to null. */
  async function addFile(file: PickedFile): Promise<string | null> {
    try {
      await onAdd(await stageFile(file));
      return null;
    } catch (error) {
      const message = getErrorMessage(error, "This file couldn't be added. Try again.");
      return [file.name, message].filter(Boolean).join(': ');
    }
  }

  /** A file that fails does not stop the ones after it. Cancelling keeps the ones before. */
  async function addFiles(files: PickedFile[]) {
    if (files.length === 0) return;
    const messages: string[] = [];
    setFileCount(files.length);
    await runTask(async (task) => {
      for (const [index, file] of files.entries()) {
        task.setProgress(index / files.length);
        const message = await addFile(file);
        if (message !== null) messages.push(message);
      }
    });
    if (messages.length > 0) setProblem({ kind: 'failure', message: messages.join('\n') });
  }

  async function openCamera() {
    const status = await requestCameraAccess();
    if (status === 'granted') setIsCameraOpen(true);
    if (status === 'denied') setProblem({ kind: 'cameraDenied' });
    if (status === 'blocked') setProblem({ kind: 'cameraBlocked' });
  }

  async function pickPhotos() {
    const result = await pickers.pickPhotos({ allowsMultiple });
    if (result === 'denied') setProblem({ kind: 'photosDenied' });
    else await addFiles(result);
  }

  async function pickFiles() {
    await addFiles(await pickers.pickFiles({ allowsMultiple }));
  }

  function openSource(source: AttachmentSource) {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setIsPicking(true);
    setProblem(null);
    const pickFromSource = { camera: openCamera, photos: pickPhotos, files: pickFiles }[source];
    void pickFromSource()
      .catch((error: unknown) => {
        const message = getErrorMessage(error, "This couldn't be opened. Try again.");
        setProblem({ kind: 'failure', message });
      })
      .finally(() => {
        isPickingRef.current = false;
        setIsPicking(false);
      });
  }

  async function addCameraPhoto(uri: string) {
    await addFiles([{ uri, name: null, mime: null }]);
    setIsCameraOpen(false);
  }

  return {
    /** True while a permission prompt or a system picker may hold the foreground. */
    isPicking,
    isCameraOpen,
    progress: isRunning ? { fileCount, fraction, cancel } : null,
    problem,
    openSource,
    addCameraPhoto,
    closeCamera: () => setIsCameraOpen(false),
    dismissProblem: () => setProblem(null),
  };
}
