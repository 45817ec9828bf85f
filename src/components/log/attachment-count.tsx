import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A paper clip with `count`, or nothing for 0. The row's own label announces it. */
export function AttachmentCount({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Icon name="attach" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" isTabular>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ count: { flexDirection: 'row', alignItems: 'center' } });
