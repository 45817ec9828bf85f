import { Icon } from './icon';
import { ListRow } from './list-row';
import type { ToggleRowProps } from './toggle-row-props';

interface CheckboxRowProps extends ToggleRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  ...rowProps
}: CheckboxRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      label={label}
      hint={description}
      title={label}
      subtitle={description}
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
