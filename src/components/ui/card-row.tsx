import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** True inside `CardRow`, where a row draws its own side padding and top divider. */
export const IsInCardRowContext = createContext(false);

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the items of a virtualized list look like a `RowGroup`. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View style={isFirst && styles.clippedDivider}>
        <IsInCardRowContext value>{children}</IsInCardRowContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  clippedDivider: { marginTop: -1 },
});
