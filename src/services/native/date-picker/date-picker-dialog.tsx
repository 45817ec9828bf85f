import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { DatePickerProps } from '@/services/types';

import { toPickerDates } from './picker-dates';

/** Android's date dialog. It is opened imperatively: the library's component reopens it on a render. */
export function DatePickerDialog(props: DatePickerProps) {
  const getPickerDates = useEffectEvent(() => toPickerDates(props));
  const confirmDate = useEffectEvent((instant: Date) => props.onConfirm(toCalendarDate(instant)));
  const cancelSelection = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      ...getPickerDates(),
      mode: 'date',
      onValueChange: (_event, instant) => confirmDate(instant),
      // The library also reports the cleanup's `dismiss` call here.
      onDismiss: () => isMounted && cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
