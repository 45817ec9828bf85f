import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ScheduledItem } from '@/lib/service/schedule';
import { SERVICE_STATUSES } from '@/lib/service-status';

const MIN_TILE_WIDTH = 88;

export function StatusCounts({ items }: { items: ScheduledItem[] }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {SERVICE_STATUSES.map((status) => {
        const { label, icon, tone: statusTone } = SERVICE_STATUS_APPEARANCE[status];
        const itemCount = items.filter((item) => item.status === status).length;
        const tone = itemCount > 0 ? statusTone : 'neutral';
        return (
          <ScalePressable
            key={status}
            label={`${itemCount} ${label}`}
            onPress={() => router.navigate('/service')}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <View style={styles.countRow}>
              <Text variant="title" color={tone}>
                {itemCount}
              </Text>
              <Icon name={icon} color={tone} />
            </View>
            <Text variant="label" color={tone}>
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
