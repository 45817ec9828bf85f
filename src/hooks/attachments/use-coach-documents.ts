import { useToast } from '@/context/toast';
import { listCoachDocuments } from '@/db/repos/attachments/documents';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import {
  addCoachDocument,
  deleteCoachDocument,
  renameCoachDocument,
} from '@/operations/attachments/coach-documents';

import { useAttachmentPicker } from './use-attachment-picker';

/** Documents have no form: each change is saved at once. */
export function useCoachDocuments(coachId: string) {
  const { showErrorToast } = useToast();
  const query = useLogbookQuery(['documents', coachId], ({ db }) =>
    listCoachDocuments(db, coachId),
  );
  const addDocument = useLogbookMutation(addCoachDocument);
  const renameDocument = useLogbookMutation(renameCoachDocument);
  const deleteDocument = useLogbookMutation(deleteCoachDocument);
  const picker = useAttachmentPicker({
    allowsMultiple: true,
    onAdd: (draft) => addDocument(coachId, draft),
  });
  const removeDocument = (id: string) =>
    void deleteDocument(id).catch((error: unknown) =>
      showErrorToast(error, "This document couldn't be removed. Try again."),
    );
  return { query, picker, renameDocument, removeDocument };
}
