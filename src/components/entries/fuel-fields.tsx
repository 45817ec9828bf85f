import { FieldRow } from '@/components/forms/field-row';
import { SegmentedField } from '@/components/forms/segmented-field';
import { Card } from '@/components/ui/card';
import { FUEL_KIND_LABELS } from '@/constants/entry-labels';
import { FUEL_KINDS } from '@/lib/records/log-entry';

import { CostField } from './cost-field';
import { DateCategoryRow } from './date-category-row';
import type { EntryFieldsProps } from './entry-fields-props';
import { FillSwitches } from './fill-switches';
import { PlaceField } from './place-field';
import { ReadingField } from './reading-field';
import { ReadingNoteLine } from './reading-note-line';
import { VolumePriceRow } from './volume-price-row';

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
