import { router } from 'expo-router';

import { RowGroup } from '@/components/ui/row-group';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { useToday } from '@/hooks/use-today';
import type { WalletItem, WalletKind } from '@/lib/records/wallet-item';
import { describeCard, WALLET_KIND_LABELS } from '@/lib/wallet/wallet-text';

import { EmergencyRow } from './emergency-row';
import { WalletCard } from './wallet-card';

/** Lists the members of `items` that are of `kind`, and renders nothing without one. */
export function WalletSection({ kind, items }: { kind: WalletKind; items: WalletItem[] }) {
  const today = useToday();
  const sectionItems = items.filter((item) => item.kind === kind);
  if (sectionItems.length === 0) return null;
  return (
    <>
      <SectionHeader title={WALLET_KIND_LABELS[kind].section} />
      {kind === 'emergency' ? (
        <RowGroup>
          {sectionItems.map((item) => (
            <EmergencyRow key={item.id} item={item} />
          ))}
        </RowGroup>
      ) : (
        sectionItems.map((item) => (
          <ScalePressable
            key={item.id}
            label={describeCard(item, today)}
            onPress={() => router.push(`/wallet/${item.id}`)}
          >
            <WalletCard item={item} />
          </ScalePressable>
        ))
      )}
    </>
  );
}
