import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';

import { TextField, type TextFieldProps } from './text-field';

interface NumberFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps<Values, Output>,
  'trailing'
> {
  suffix?: string;
  /** A suffix that is a button, for changing the unit. `label` is its accessible name. */
  unit?: { text: string; label: string; onPress: () => void };
  isInteger?: boolean;
}

/** Holds the typed text. The form converts it with `parseNumberInput`. */
export function NumberField<Values extends FieldValues, Output>({
  suffix,
  unit,
  isInteger,
  ...fieldProps
}: NumberFieldProps<Values, Output>) {
  const unitButton = unit && (
    <ScalePressable label={unit.label} onPress={unit.onPress} style={styles.unit}>
      <Text variant="label" color="primary">
        {unit.text}
      </Text>
      <Icon name="chevron-down" size={14} color="primary" />
    </ScalePressable>
  );
  const suffixText = suffix ? (
    <Text variant="caption" color="textSecondary" style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      autoCorrect={false}
      trailing={unitButton ?? suffixText}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  suffix: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  unit: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
