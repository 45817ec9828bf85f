import type { ComponentType, ReactNode } from 'react';

import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import type { EntryType } from '@/lib/records/log-entry';

import type { EntryFieldsProps } from './entry-fields-props';
import { EntryTypeField } from './entry-type-field';
import { ExpenseFields } from './expense-fields';
import { FuelFields } from './fuel-fields';
import { MaintenanceFields } from './maintenance-fields';
import { VisitFields } from './visit-fields';

const TYPE_FIELDS: Record<EntryType, ComponentType<EntryFieldsProps>> = {
  maintenance: MaintenanceFields,
  fuel: FuelFields,
  campground: VisitFields,
  restaurant: VisitFields,
  expense: ExpenseFields,
};

interface Props extends EntryFieldsProps {
  receipts: ReactNode;
  /** Leads with the receipt, and lets the owner choose the type. */
  isScan?: boolean;
}

/** The whole form. Each type leads with its own fields. */
export function EntryFields({ receipts, isScan, ...fieldsProps }: Props) {
  const { control, type } = fieldsProps;
  const TypeFields = TYPE_FIELDS[type];
  const hasLeadingTitle = type === 'maintenance' || type === 'expense';
  return (
    <>
      {isScan && receipts}
      {isScan && <EntryTypeField control={control} />}
      <TypeFields {...fieldsProps} />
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
