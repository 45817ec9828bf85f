import { useState } from 'react';

import type { DatePickerProps } from '@/services/types';

import { SystemDialog } from './system-dialog';

export function DatePicker(props: DatePickerProps) {
  const { title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [date, setDate] = useState(value);
  return (
    <SystemDialog
      title={title}
      acceptLabel="OK"
      rejectLabel="Cancel"
      onClose={(isAccepted) => (isAccepted ? onConfirm(date) : onCancel())}
    >
      <input
        type="date"
        aria-label={title}
        required
        value={date}
        min={minimumDate}
        max={maximumDate ?? '9999-12-31'}
        onChange={(event) => setDate(event.target.value)}
      />
    </SystemDialog>
  );
}
