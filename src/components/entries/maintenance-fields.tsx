import { FieldRow } from '@/components/forms/field-row';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';

import type { EntryFieldsProps } from './entry-fields-props';
import { CompletedItemsField } from './fields/completed-items-field';
import { CostField } from './fields/cost-field';
import { DateCategoryRow } from './fields/date-category-row';
import { PlaceField } from './fields/place-field';
import { ReadingField } from './fields/reading-field';
import { ReadingNoteLine } from './fields/reading-note-line';

export function MaintenanceFields(props: EntryFieldsProps) {
  const { hasGenerator } = props.schedule.coach;
  return (
    <>
      <CompletedItemsField {...props} />
      <Card>
        <TextField
          control={props.control}
          name="title"
          label="Title"
          placeholder="Other work done"
        />
        <DateCategoryRow {...props} />
        {hasGenerator ? (
          <FieldRow>
            <ReadingField {...props} meter="odometer" />
            <ReadingField {...props} meter="genHours" />
          </FieldRow>
        ) : (
          <ReadingField {...props} meter="odometer" />
        )}
        <ReadingNoteLine {...props} meter="odometer" />
        {hasGenerator && <ReadingNoteLine {...props} meter="genHours" />}
      </Card>
      <Card>
        <CostField {...props} />
        <PlaceField {...props} />
      </Card>
    </>
  );
}
