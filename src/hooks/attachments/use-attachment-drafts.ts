import { useLayoutEffect, useRef, useState } from 'react';

import { isImage, type AttachmentDraft } from '@/lib/records/attachment';

import { useTextRecognition } from './use-text-recognition';

/** Edits a form's list of attachments, and fills in the recognized text of each added photo. */
export function useAttachmentDrafts(
  drafts: AttachmentDraft[],
  onChange: (drafts: AttachmentDraft[]) => void,
) {
  const recognizeText = useTextRecognition();
  const [recognizingIds, setRecognizingIds] = useState<string[]>([]);
  // Staging and recognition finish long after the render that started them.
  const latestDraftsRef = useRef(drafts);
  useLayoutEffect(() => {
    latestDraftsRef.current = drafts;
  }, [drafts]);

  function setDrafts(nextDrafts: AttachmentDraft[]) {
    latestDraftsRef.current = nextDrafts;
    onChange(nextDrafts);
  }

  function updateDraft(id: string, changes: Partial<AttachmentDraft>) {
    setDrafts(
      latestDraftsRef.current.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
    );
  }

  async function recognizeDraft(draft: AttachmentDraft) {
    setRecognizingIds((ids) => [...ids, draft.id]);
    updateDraft(draft.id, { ocrText: await recognizeText(draft) });
    setRecognizingIds((ids) => ids.filter((id) => id !== draft.id));
  }

  return {
    isRecognizing: drafts.some(({ id }) => recognizingIds.includes(id)),
    addDraft: (draft: AttachmentDraft) => {
      setDrafts([...latestDraftsRef.current, draft]);
      if (isImage(draft)) void recognizeDraft(draft);
    },
    renameDraft: (id: string, fileName: string) => updateDraft(id, { fileName }),
    removeDraft: (id: string) =>
      setDrafts(latestDraftsRef.current.filter((draft) => draft.id !== id)),
  };
}
