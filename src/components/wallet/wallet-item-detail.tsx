import { router } from 'expo-router';

import { CardPhotoGrid } from '@/components/attachments/card-photo-grid';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { NotesSection } from '@/components/ui/notes-section';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useOpenLink } from '@/hooks/use-open-link';
import { useWalletReveal } from '@/hooks/wallet/use-wallet-reveal';
import { formatPhone } from '@/lib/format/phone-format';
import { requiresUnlock, type WalletItem } from '@/lib/records/wallet-item';
import { WALLET_KIND_LABELS } from '@/lib/wallet/wallet-text';

import { RevealButton } from './reveal-button';
import { WalletCard } from './wallet-card';

export function WalletItemDetail({ item }: { item: WalletItem }) {
  const { isRevealed, isLocked, revealItem, concealItem } = useWalletReveal(item);
  const openLink = useOpenLink();
  const { id, kind, photos, notes } = item;
  const phone = item.phone && formatPhone(item.phone);
  const showsPhotosAndNotes = isRevealed || !requiresUnlock(item);

  async function openForm() {
    if (!isLocked || (await revealItem())) router.push(`/wallet/${id}/edit`);
  }

  const callButton = kind === 'emergency' && phone !== null && (
    <Button label={`Call ${phone}`} icon="call" onPress={() => openLink('call', phone)} />
  );

  return (
    <Screen
      title={WALLET_KIND_LABELS[kind].name}
      headerAction={
        <IconButton label="Edit" icon="create-outline" onPress={() => void openForm()} />
      }
      footer={callButton}
    >
      <WalletCard item={item} isRevealed={isRevealed} isLarge />
      <RevealButton
        item={item}
        isRevealed={isRevealed}
        onReveal={() => void revealItem()}
        onConceal={concealItem}
      />
      {kind !== 'emergency' && phone !== null && (
        <RowGroup>
          <ListRow
            icon="call"
            title={phone}
            subtitle="Tap to call"
            label={`Call ${phone}`}
            hasChevron
            onPress={() => openLink('call', phone)}
          />
        </RowGroup>
      )}
      {showsPhotosAndNotes && photos.length > 0 && (
        <>
          <SectionHeader title="Photos" />
          <CardPhotoGrid photos={photos} canShare={!requiresUnlock(item)} />
        </>
      )}
      {showsPhotosAndNotes && <NotesSection notes={notes} />}
    </Screen>
  );
}
