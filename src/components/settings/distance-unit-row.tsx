import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useChangeSettings } from '@/hooks/settings/use-change-settings';
import { useSettings } from '@/hooks/settings/use-settings';
import { DISTANCE_UNIT_LABELS, DISTANCE_UNIT_OPTIONS } from '@/lib/readings/meter-labels';

export function DistanceUnitRow() {
  const [isOpen, setIsOpen] = useState(false);
  const { defaultUnit } = useSettings();
  const { changeSettings } = useChangeSettings();

  return (
    <>
      <ListRow
        icon="speedometer"
        title="Distance unit"
        subtitle={`${DISTANCE_UNIT_LABELS[defaultUnit]} for new coaches`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Distance unit"
        subtitle="For new coaches. To change an existing one, edit the coach."
        options={DISTANCE_UNIT_OPTIONS}
        selectedValue={defaultUnit}
        onSelect={(unit) => void changeSettings({ defaultUnit: unit })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
