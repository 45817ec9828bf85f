import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';

interface ArchiveSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centred heading of a step in a transfer, backup or restore. */
export function ArchiveSummary({ icon, tone, title, message }: ArchiveSummaryProps) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="headline" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
