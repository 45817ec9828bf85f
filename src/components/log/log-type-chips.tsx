import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import type { LogFilter } from '@/lib/log/log-filter';
import { ENTRY_TYPES } from '@/lib/records/log-entry';
import { updateLogFilter } from '@/stores/log-filter';

export function LogTypeChips({ selectedType }: { selectedType: LogFilter['type'] }) {
  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={selectedType === null}
        onPress={() => updateLogFilter({ type: null })}
      />
      {ENTRY_TYPES.map((type) => (
        <Chip
          key={type}
          label={ENTRY_TYPE_APPEARANCE[type].label}
          isSelected={selectedType === type}
          onPress={() => updateLogFilter({ type })}
        />
      ))}
    </ChipRow>
  );
}
