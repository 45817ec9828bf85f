import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { getCardGradient, WALLET_KIND_APPEARANCE } from '@/constants/wallet-appearance';
import { useToday } from '@/hooks/use-today';
import type { WalletItem } from '@/lib/records/wallet-item';
import { describeMaskedNumber, groupDigits, maskNumber } from '@/lib/wallet/wallet-number';
import { getCardFooter } from '@/lib/wallet/wallet-text';

interface WalletCardProps {
  item: WalletItem;
  isRevealed?: boolean;
  isLarge?: boolean;
}

/** Draws an item as a card. The whole number is rendered only while `isRevealed`. */
export function WalletCard({ item, isRevealed = false, isLarge = false }: WalletCardProps) {
  const { text, badge } = getCardFooter(item, useToday());
  return (
    <LinearGradient
      colors={getCardGradient(item)}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.card, isLarge && styles.largeCard]}
    >
      <View aria-hidden style={styles.ridge}>
        <Svg width={640} height={84} viewBox="0 0 640 84">
          <Circle cx={574} cy={14} r={14} fill="white" opacity={0.1} />
          <Path d="M360 84l84-34 48-32 46 32 34-16 34 18 34-14v46Z" fill="black" opacity={0.14} />
          <Path d="M0 78q150-12 300-3 100-14 190-5t150 0v14H0Z" fill="black" opacity={0.14} />
        </Svg>
      </View>
      <View style={styles.header}>
        <Text variant="button" color="onHero" style={styles.title}>
          {item.title}
        </Text>
        <Icon name={WALLET_KIND_APPEARANCE[item.kind].icon} size={24} color="onHero" />
      </View>
      {item.number !== null && isRevealed && (
        <Text variant="title" color="onHero" isTabular selectable>
          {groupDigits(item.number)}
        </Text>
      )}
      {item.number !== null && !isRevealed && (
        <View accessible role="img" aria-label={describeMaskedNumber(item.number)}>
          <Text variant="title" color="onHero" isTabular>
            {maskNumber(item.number)}
          </Text>
        </View>
      )}
      <View style={styles.footer}>
        <Text variant="label" color="onHero" style={styles.footerText}>
          {text}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 148,
    justifyContent: 'space-between',
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
  largeCard: { minHeight: 208, paddingVertical: 20, borderRadius: radius.sheet },
  ridge: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  header: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  footerText: { flexGrow: 1, flexShrink: 1 },
});
