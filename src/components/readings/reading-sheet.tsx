import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatAge } from '@/lib/format/date-format';
import { getUpdateLabel, isTowedDistance } from '@/lib/readings/meter-labels';
import type { Coach } from '@/lib/records/coach';
import type { Reading } from '@/lib/records/reading';
import type { Meter } from '@/lib/units';

import { ReadingForm } from './reading-form';

interface ReadingSheetProps {
  coach: Coach;
  meter: Meter;
  current: Reading | null;
  onClose: () => void;
}

/** Mount it to open it. For a towable it takes the distance to add, or else the new total. */
export function ReadingSheet({ coach, meter, current, onClose }: ReadingSheetProps) {
  const { formatReading } = useFormat();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(isTowedDistance(meter, coach));
  const subtitle = current
    ? `${formatReading(current.value, meter, coach.unit)}, updated ${formatAge(current.date, today)}`
    : 'No reading yet';

  return (
    <Sheet
      title={isAdding ? getUpdateLabel(meter, coach) : 'Update reading'}
      subtitle={subtitle}
      onClose={onClose}
    >
      <ReadingForm
        key={String(isAdding)}
        coach={coach}
        meter={meter}
        current={current}
        isAdding={isAdding}
        onClose={onClose}
      />
      {isAdding && (
        <Button
          label="Set the total instead"
          variant="plain"
          isCompact
          onPress={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
