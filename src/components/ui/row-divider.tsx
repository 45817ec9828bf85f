import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** A line along the top of its parent that starts `inset` points from the left edge. */
export function RowDivider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={[styles.divider, { left: inset, backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: 0, right: 0, height: 1 },
});
