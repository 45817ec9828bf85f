import { Icon } from './icon';
import { ToggleRow, type ToggleRowProps } from './toggle-row';

interface CheckboxRowProps extends ToggleRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps) {
  return (
    <ToggleRow
      {...rowProps}
      role="checkbox"
      isChecked={value}
      accessory={
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? 'primary' : 'controlBorder'}
        />
      }
      onPress={() => onChange(!value)}
    />
  );
}
