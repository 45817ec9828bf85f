import { Icon } from './icon';
import { ListRow } from './list-row';
import type { ToggleRowProps } from './toggle-row-props';

interface RadioRowProps extends ToggleRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, description, isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      label={label}
      hint={description}
      title={label}
      subtitle={description}
      accessory={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
      }
    />
  );
}
