import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface InputBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The border around an input. Its padding offsets the thicker border, so the content never moves. */
export function InputBox({ isFocused, isInvalid, children }: InputBoxProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  return (
    <View
      style={[
        styles.box,
        isFocused || isInvalid ? styles.thickBorder : styles.thinBorder,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.overdue : validBorderColor,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
  thinBorder: { borderWidth: 1, padding: 1 },
  thickBorder: { borderWidth: 2, padding: 0 },
});
