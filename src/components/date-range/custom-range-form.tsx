import { useState } from 'react';

import { DateInput } from '@/components/forms/date-input';
import { FieldRow } from '@/components/forms/field-row';
import { Button } from '@/components/ui/button';

import type { RangePickerProps } from './range-picker-props';

/** An end that is not set leaves the range open on that side. */
export function CustomRangeForm({ range, onSelect }: RangePickerProps) {
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  const isReversed = from !== null && to !== null && from > to;

  return (
    <>
      <FieldRow>
        <DateInput label="From" placeholder="Any date" value={from} onChange={setFrom} />
        <DateInput
          label="To"
          placeholder="Any date"
          value={to}
          onChange={setTo}
          error={isReversed ? 'Choose a date on or after the start' : undefined}
        />
      </FieldRow>
      <Button label="Apply range" isDisabled={isReversed} onPress={() => onSelect({ from, to })} />
    </>
  );
}
