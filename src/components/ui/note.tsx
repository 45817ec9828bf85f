import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A small centred line of supporting text. */
export function Note({ icon, text }: { icon?: IconName; text: string }) {
  return (
    <View style={styles.note}>
      {icon && <Icon name={icon} size={14} color="textSecondary" />}
      <Text variant="caption" color="textSecondary" isCentered={!icon} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
