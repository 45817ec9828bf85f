import { useWatch } from 'react-hook-form';

import { ReceiptProposalCard } from '@/components/receipts/receipt-proposal-card';
import { updateFormValues, type EntryFormHandle } from '@/hooks/entries/use-entry-form';
import {
  applyReceiptProposal,
  listLockedFields,
  toReceiptValues,
} from '@/lib/entries/entry-form-receipt';
import type { EntryFormContext, EntryFormValues } from '@/lib/entries/entry-form-values';

interface ReceiptProposalProps {
  form: EntryFormHandle;
  context: EntryFormContext;
}

/** Offers the values of the attached receipts. It is a component because it watches every field. */
export function ReceiptProposal({ form, context }: ReceiptProposalProps) {
  // useWatch types every field as optional, but each has a default value.
  const values = useWatch({ control: form.control }) as EntryFormValues;
  return (
    <ReceiptProposalCard
      attachments={values.attachments}
      currency={context.currency}
      values={toReceiptValues(values, context)}
      lockedFields={listLockedFields(values)}
      onApply={(proposal) =>
        updateFormValues(form, (current) => applyReceiptProposal(current, proposal, context))
      }
    />
  );
}
