import { FieldRow } from '@/components/forms/field-row';
import { SegmentedField } from '@/components/forms/segmented-field';
import { Card } from '@/components/ui/card';
import { FUEL_KIND_LABELS } from '@/constants/entry-labels';
import { FUEL_KINDS } from '@/lib/records/log-entry';

import type { EntryFieldsProps } from './entry-fields-props';
import { CostField } from './fields/cost-field';
import { DateCategoryRow } from './fields/date-category-row';
import { FillSwitches } from './fields/fill-switches';
import { PlaceField } from './fields/place-field';
import { ReadingField } from './fields/reading-field';
import { ReadingNoteLine } from './fields/reading-note-line';
import { VolumePriceRow } from './fields/volume-price-row';

const FUEL_KIND_OPTIONS = FUEL_KINDS.map((value) => ({ value, label: FUEL_KIND_LABELS[value] }));

export function FuelFields(props: EntryFieldsProps) {
  return (
    <>
      <Card>
        <SegmentedField
          control={props.control}
          name="fuelKind"
          label="Fuel kind"
          options={FUEL_KIND_OPTIONS}
          isLabelHidden
        />
        <VolumePriceRow {...props} />
        <FieldRow>
          <CostField {...props} />
          <ReadingField {...props} meter="odometer" />
        </FieldRow>
        <ReadingNoteLine {...props} meter="odometer" />
        <FillSwitches {...props} />
      </Card>
      <Card>
        <DateCategoryRow {...props} />
        <PlaceField {...props} />
      </Card>
    </>
  );
}
