import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { sizes } from '@/constants/theme';

import { FieldFrame } from './field-frame';
import type { FieldProps } from './field-props';
import { useField } from './use-field';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Holds 1 to 5, or null. Pressing the selected star clears the rating. */
export function RatingField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  const rating: number = value ?? 0;
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {STAR_COUNTS.map((starCount) => (
          <ScalePressable
            key={starCount}
            role="radio"
            label={starCount === 1 ? '1 star' : `${starCount} stars`}
            aria-checked={starCount === rating}
            onPress={() => onChange(starCount === rating ? null : starCount)}
            style={styles.star}
          >
            <Icon
              name={starCount <= rating ? 'star' : 'star-outline'}
              size={30}
              color={starCount <= rating ? 'dueSoonBar' : 'controlBorder'}
            />
          </ScalePressable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginLeft: -7 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
