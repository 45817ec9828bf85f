import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';

import type { EntryFieldsProps } from './entry-fields-props';
import { CostField } from './fields/cost-field';
import { DateCategoryRow } from './fields/date-category-row';
import { PlaceField } from './fields/place-field';
import { ReadingField } from './fields/reading-field';
import { ReadingNoteLine } from './fields/reading-note-line';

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
