import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { LogbookSummary } from '@/lib/backup/backup-format';

const COLUMN_WIDTHS = { phone: 78, backup: 64 };

const ROWS: { label: string; key: keyof LogbookSummary }[] = [
  { label: 'Coaches', key: 'coachCount' },
  { label: 'Service items', key: 'serviceItemCount' },
  { label: 'Log entries', key: 'entryCount' },
  { label: 'Attachments', key: 'attachmentCount' },
  { label: 'Wallet items', key: 'walletItemCount' },
  { label: 'Contacts', key: 'contactCount' },
];

interface RestoreComparisonProps {
  backupSummary: LogbookSummary;
  phoneSummary: LogbookSummary;
}

export function RestoreComparison({ backupSummary, phoneSummary }: RestoreComparisonProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { fontScale } = useWindowDimensions();
  const phoneStyle = [styles.value, { width: COLUMN_WIDTHS.phone * fontScale }];
  const backupStyle = [styles.value, { width: COLUMN_WIDTHS.backup * fontScale }];

  function renderRow({ label, key }: (typeof ROWS)[number]) {
    const phoneCount = formatNumber(phoneSummary[key]);
    const backupCount = formatNumber(backupSummary[key]);
    return (
      <View
        key={key}
        accessible
        role="group"
        aria-label={`${label}: ${phoneCount} on this phone, ${backupCount} in the backup`}
        style={[styles.row, styles.dividedRow, { borderColor: colors.divider }]}
      >
        <Text style={styles.label}>{label}</Text>
        <View style={styles.values}>
          <Text color="textSecondary" isTabular style={phoneStyle}>
            {phoneCount}
          </Text>
          <Text variant="bodyStrong" color="primary" isTabular style={backupStyle}>
            {backupCount}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <View style={styles.values}>
          <Text variant="label" color="textSecondary" style={phoneStyle}>
            This phone
          </Text>
          <Text variant="label" color="primary" style={backupStyle}>
            Backup
          </Text>
        </View>
      </View>
      {ROWS.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text, the values wrap under their label.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  dividedRow: { paddingTop: spacing.md, borderTopWidth: 1 },
  label: { flexGrow: 1 },
  values: { maxWidth: '100%', flexDirection: 'row' },
  value: { flexShrink: 1, textAlign: 'right' },
});
