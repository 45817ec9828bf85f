import { FieldRow } from '@/components/forms/field-row';
import { RatingField } from '@/components/forms/rating-field';
import { StepperField } from '@/components/forms/stepper-field';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';

import type { EntryFieldsProps } from './entry-fields-props';
import { CostField } from './fields/cost-field';
import { DateCategoryRow } from './fields/date-category-row';
import { PlaceField } from './fields/place-field';
import { ReadingField } from './fields/reading-field';
import { ReadingNoteLine } from './fields/reading-note-line';

/** The fields of a campground stay or a restaurant visit. */
export function VisitFields(props: EntryFieldsProps) {
  const { control, type } = props;
  return (
    <>
      <Card>
        <PlaceField {...props} />
        <TextField
          control={control}
          name="locationText"
          label="Location"
          placeholder="Town or park"
          autoCapitalize="words"
        />
        {type === 'campground' ? (
          <FieldRow>
            <StepperField control={control} name="nights" label="Nights" />
            <CostField {...props} />
          </FieldRow>
        ) : (
          <CostField {...props} />
        )}
        <RatingField control={control} name="rating" label="Rating" />
      </Card>
      <Card>
        <DateCategoryRow {...props} />
        <ReadingField {...props} meter="odometer" />
        <ReadingNoteLine {...props} meter="odometer" />
      </Card>
    </>
  );
}
