import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { spacing } from '@/constants/theme';
import type { EntryFlag } from '@/lib/log/entry-text';

/** Shows the result of `listEntryFlags`. */
export function EntryBadges({ flags }: { flags: EntryFlag[] }) {
  if (flags.length === 0) return null;
  return (
    <View style={styles.badges}>
      {flags.map(({ label, isWarning }) => (
        <Badge
          key={label}
          label={label}
          tone={isWarning ? 'dueSoon' : 'neutral'}
          icon={isWarning ? 'warning' : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
