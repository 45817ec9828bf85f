import { useState } from 'react';

import { useServices } from '@/context/services';
import { useToday } from '@/hooks/use-today';
import { parseReceipt, type ReceiptField, type ReceiptValues } from '@/lib/receipt-parser';
import { buildReceiptProposal } from '@/lib/receipts/receipt-proposal';
import type { AttachmentDraft } from '@/lib/records/attachment';

export interface ReceiptProposalInput {
  attachments: AttachmentDraft[];
  currency: string;
  /** What the form holds now. */
  values: ReceiptValues;
  /** What the owner typed or chose, and what the form cannot hold. */
  lockedFields: readonly ReceiptField[];
}

/** It is a hook of its own so that the compiler parses again only when `attachments` change. */
function useParsedReceipts(attachments: AttachmentDraft[], currency: string) {
  const { locale } = useServices().region;
  const today = useToday();
  return attachments.flatMap(({ id, ocrText }) =>
    ocrText ? { id, receipt: parseReceipt(ocrText, { locale, currency, today }) } : [],
  );
}

/** Returns the proposal of the first photo that has one and was not dismissed, or null. */
export function useReceiptProposal({
  attachments,
  currency,
  values,
  lockedFields,
}: ReceiptProposalInput) {
  const receipts = useParsedReceipts(attachments, currency);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const candidate = receipts
    .filter(({ id }) => !dismissedIds.includes(id))
    .map(({ id, receipt }) => ({
      id,
      receipt,
      proposal: buildReceiptProposal(receipt, values, lockedFields),
    }))
    .find(({ proposal }) => Object.keys(proposal).length > 0);
  if (!candidate) return null;
  return { ...candidate, dismiss: () => setDismissedIds([...dismissedIds, candidate.id]) };
}
