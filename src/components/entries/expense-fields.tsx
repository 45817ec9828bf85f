import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';

import { CostField } from './cost-field';
import { DateCategoryRow } from './date-category-row';
import type { EntryFieldsProps } from './entry-fields-props';
import { PlaceField } from './place-field';
import { ReadingField } from './reading-field';
import { ReadingNoteLine } from './reading-note-line';

export function ExpenseFields(props: EntryFieldsProps) {
  return (
    <>
      <Card>
        <TextField
          control={props.control}
          name="title"
          label="Title"
          placeholder="What it was for"
        />
        <CostField {...props} />
        <DateCategoryRow {...props} />
      </Card>
      <Card>
        <PlaceField {...props} />
        <ReadingField {...props} meter="odometer" />
        <ReadingNoteLine {...props} meter="odometer" />
      </Card>
    </>
  );
}
