import { useController } from 'react-hook-form';

import { FieldFrame } from '@/components/forms/field-frame';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import type { EntryControl } from '@/hooks/entries/use-entry-form';
import type { EntryType } from '@/lib/records/log-entry';

/** The types that a scan starts with or detects come first, where they need no scrolling. */
const TYPES: EntryType[] = ['expense', 'fuel', 'maintenance', 'campground', 'restaurant'];

/** Chooses the type of a scanned receipt, which is unknown when its form opens. */
export function EntryTypeField({ control }: { control: EntryControl }) {
  const { value, onChange } = useController({ control, name: 'type' }).field;
  return (
    <FieldFrame label="What is this receipt for?">
      <ChipRow>
        {TYPES.map((type) => (
          <Chip
            key={type}
            label={ENTRY_TYPE_APPEARANCE[type].label}
            icon={ENTRY_TYPE_APPEARANCE[type].icon}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
