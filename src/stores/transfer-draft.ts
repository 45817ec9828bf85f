import { create } from 'zustand';

import {
  DEFAULT_TRANSFER_SELECTION,
  type TransferSelection,
} from '@/lib/transfer/transfer-selection';

interface TransferDraft {
  /** Null stands for the selected coach. */
  coachId: string | null;
  selection: TransferSelection;
}

/** Shared by the transfer screen and its file review. */
export const useTransferDraftStore = create<TransferDraft>(() => ({
  coachId: null,
  selection: DEFAULT_TRANSFER_SELECTION,
}));

/** Every transfer starts with the optional inclusions off, also after a change of coach. */
export function resetTransferDraft(coachId: string | null = null): void {
  useTransferDraftStore.setState({ coachId, selection: DEFAULT_TRANSFER_SELECTION });
}

export function setTransferSelection(selection: TransferSelection): void {
  useTransferDraftStore.setState({ selection });
}
