import { SwitchTrack } from './switch-track';
import { ToggleRow, type ToggleRowProps } from './toggle-row';

interface SwitchRowProps extends ToggleRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ToggleRow
      {...rowProps}
      role="switch"
      isChecked={value}
      accessory={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
