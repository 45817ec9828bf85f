import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useOpenLink } from '@/hooks/use-open-link';
import { useToday } from '@/hooks/use-today';
import { formatPhone } from '@/lib/format/phone-format';
import type { WalletItem } from '@/lib/records/wallet-item';
import { getCardFooter } from '@/lib/wallet/wallet-text';

export function EmergencyRow({ item }: { item: WalletItem }) {
  const openLink = useOpenLink();
  const { badge } = getCardFooter(item, useToday());
  const { id, title } = item;
  const phone = item.phone && formatPhone(item.phone);
  return (
    <ListRow
      icon="medkit"
      tone="overdue"
      title={title}
      subtitle={phone}
      footer={badge && <Badge {...badge} />}
      label={[title, phone, badge?.label].filter(Boolean).join(', ')}
      onPress={() => router.push(`/wallet/${id}`)}
      control={
        phone && (
          <IconButton label={`Call ${title}`} icon="call" onPress={() => openLink('call', phone)} />
        )
      }
    />
  );
}
