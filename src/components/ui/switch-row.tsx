import { ListRow } from './list-row';
import { SwitchTrack } from './switch-track';
import type { ToggleRowProps } from './toggle-row-props';

interface SwitchRowProps extends ToggleRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      label={label}
      hint={description}
      title={label}
      subtitle={description}
      accessory={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
