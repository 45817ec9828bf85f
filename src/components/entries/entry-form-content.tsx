import type { ComponentType } from 'react';

import { AttachmentsField } from '@/components/attachments/attachments-field';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import type { EntryFormHandle } from '@/hooks/entries/use-entry-form';
import type { EntryType } from '@/lib/records/log-entry';

import type { EntryFieldsProps } from './entry-fields-props';
import { ExpenseFields } from './expense-fields';
import { EntryTypeField } from './fields/entry-type-field';
import { FuelFields } from './fuel-fields';
import { MaintenanceFields } from './maintenance-fields';
import { ReceiptProposal } from './receipt-proposal';
import { VisitFields } from './visit-fields';

const TYPE_FIELDS: Record<EntryType, ComponentType<EntryFieldsProps>> = {
  maintenance: MaintenanceFields,
  fuel: FuelFields,
  campground: VisitFields,
  restaurant: VisitFields,
  expense: ExpenseFields,
};

interface EntryFormContentProps extends Omit<EntryFieldsProps, 'control'> {
  form: EntryFormHandle;
  /** Leads with the receipt, and lets the owner choose the type. */
  isScan?: boolean;
}

/** Every field of the form. Each type leads with its own. */
export function EntryFormContent({ form, isScan = false, ...fieldsProps }: EntryFormContentProps) {
  const { control } = form;
  const { type } = fieldsProps;
  const TypeFields = TYPE_FIELDS[type];
  const hasLeadingTitle = type === 'maintenance' || type === 'expense';
  const receipts = (
    <>
      <AttachmentsField
        control={control}
        name="attachments"
        label="Receipts"
        opensCamera={isScan}
      />
      <ReceiptProposal form={form} context={fieldsProps.context} />
    </>
  );
  return (
    <>
      {isScan && receipts}
      {isScan && <EntryTypeField control={control} />}
      <TypeFields {...fieldsProps} control={control} />
      {!isScan && receipts}
      <Card>
        {!hasLeadingTitle && (
          <TextField control={control} name="title" label="Title" placeholder="Optional" />
        )}
        <TextField control={control} name="notes" label="Notes" isMultiline />
      </Card>
    </>
  );
}
