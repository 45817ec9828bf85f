import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';

/** Fills the content of `MediaFrame` when there is no picture to show. */
export function MediaMessage({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={48} color="onHero" />
      <Text color="onHero" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    // Clears the paging buttons at both edges.
    padding: sizes.touchTarget + spacing.xl,
  },
});
