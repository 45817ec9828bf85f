import { Icon } from './icon';
import { ToggleRow, type ToggleRowProps } from './toggle-row';

interface RadioRowProps extends ToggleRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ToggleRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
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
