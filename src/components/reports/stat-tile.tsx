import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface StatTileProps {
  label: string;
  /** Null without enough data. */
  value: string | null;
  /** Replaces a null `value`. */
  requirement: string;
  detail?: string;
}

export function StatTile({ label, value, requirement, detail }: StatTileProps) {
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={[`${label}: ${value ?? requirement}`, detail].filter(Boolean).join(', ')}
      >
        <Text variant={value === null ? 'label' : 'headline'}>{value ?? requirement}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="tab" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
});
