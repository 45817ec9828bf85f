import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/scale-pressable';
import { darkTheme, radius } from '@/constants/theme';

export function ShutterButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}) {
  return (
    <ScalePressable
      label="Take photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={[styles.disc, isDisabled && styles.disabledDisc]} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: darkTheme.colors.onHero,
  },
  disc: { flex: 1, borderRadius: radius.pill, backgroundColor: darkTheme.colors.onHero },
  disabledDisc: { opacity: 0.4 },
});
