import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/services';
import { useToday } from '@/hooks/use-today';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/format/date-format';

import { FieldFrame, type FieldFrameProps } from './field-frame';
import { PickerBox } from './picker-box';

export interface DateOptions {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  isClearable?: boolean;
  placeholder?: string;
}

interface DateInputProps extends DateOptions, Omit<FieldFrameProps, 'children'> {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

function clampDate(date: CalendarDate, minimumDate = date, maximumDate = date): CalendarDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

/** A date control that is not bound to a form. */
export function DateInput({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isClearable,
  placeholder = 'Not set',
  ...frameProps
}: DateInputProps) {
  const { DatePicker } = useServices();
  const today = useToday();
  // Null while the picker is closed.
  const [pickerDate, setPickerDate] = useState<CalendarDate | null>(null);

  function openPicker() {
    Keyboard.dismiss();
    setPickerDate(clampDate(value || today, minimumDate, maximumDate));
  }

  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={frameProps.label}
        text={value ? formatDate(value) : null}
        placeholder={placeholder}
        icon="calendar-outline"
        isInvalid={frameProps.error !== undefined}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {pickerDate !== null && (
        <DatePicker
          title={frameProps.label}
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setPickerDate(null);
            onChange(date);
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
}
