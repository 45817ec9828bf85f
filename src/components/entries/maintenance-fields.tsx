import { FieldRow } from '@/components/forms/field-row';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';

import { CompletedItemsField } from './completed-items-field';
import { CostField } from './cost-field';
import { DateCategoryRow } from './date-category-row';
import type { EntryFieldsProps } from './entry-fields-props';
import { PlaceField } from './place-field';
import { ReadingField } from './reading-field';
import { ReadingNoteLine } from './reading-note-line';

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
