import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/services';
import {
  useReceiptProposal,
  type ReceiptProposalInput,
} from '@/hooks/attachments/use-receipt-proposal';
import { listProposalLines } from '@/lib/receipts/proposal-lines';
import type { ReceiptProposal } from '@/lib/receipts/receipt-proposal';

interface ReceiptProposalCardProps extends ReceiptProposalInput {
  onApply: (proposal: ReceiptProposal) => void;
}

/** Offers the values read from an attached photo. It renders nothing when it has none to offer. */
export function ReceiptProposalCard({ onApply, ...input }: ReceiptProposalCardProps) {
  const { haptics, region } = useServices();
  const offer = useReceiptProposal(input);
  if (!offer) return null;

  const { proposal, receipt, dismiss } = offer;
  const lines = listProposalLines(proposal, {
    locale: region.locale,
    currency: input.currency,
    volumeUnit: receipt.fuelVolumeUnit,
  });
  const applyProposal = () => {
    haptics.playSelection();
    onApply(proposal);
    dismiss();
  };

  return (
    <Card tone="primary">
      <View style={styles.header}>
        <Icon name="scan" color="primary" />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          Found on your receipt
        </Text>
        <View style={styles.dismiss}>
          <IconButton label="Ignore these values" icon="close" variant="plain" onPress={dismiss} />
        </View>
      </View>
      <View style={styles.lines}>
        {lines.map(({ label, text }) => (
          <View key={label} accessible style={styles.line}>
            <Text color="textSecondary">{label}</Text>
            <Text variant="bodyStrong" style={styles.value}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      <Button label="Use these values" icon="checkmark" isCompact onPress={applyProposal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dismiss: { margin: -spacing.md },
  lines: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
});
