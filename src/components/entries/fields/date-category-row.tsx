import { DateField } from '@/components/forms/date-field';
import { FieldRow } from '@/components/forms/field-row';

import type { EntryFieldsProps } from '../entry-fields-props';
import { CategoryField } from './category-field';

export function DateCategoryRow(props: EntryFieldsProps) {
  const { control, context, type } = props;
  return (
    <FieldRow>
      <DateField
        control={control}
        name="date"
        label={type === 'campground' ? 'Arrival date' : 'Date'}
        maximumDate={type === 'maintenance' ? context.today : undefined}
      />
      <CategoryField {...props} />
    </FieldRow>
  );
}
