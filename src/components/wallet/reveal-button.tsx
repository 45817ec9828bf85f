import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { requiresUnlock, type WalletItem } from '@/lib/records/wallet-item';
import { describeLockedDetails } from '@/lib/wallet/wallet-text';

interface RevealButtonProps {
  item: WalletItem;
  isRevealed: boolean;
  onReveal: () => void;
  onConceal: () => void;
}

/** Renders nothing for an item that has nothing to reveal. */
export function RevealButton({ item, isRevealed, onReveal, onConceal }: RevealButtonProps) {
  if (!requiresUnlock(item)) {
    if (item.number === null) return null;
    return isRevealed ? (
      <Button label="Hide number" icon="eye-off" variant="tinted" onPress={onConceal} />
    ) : (
      <Button label="Show number" icon="eye" variant="tinted" onPress={onReveal} />
    );
  }

  const lockedDetails = describeLockedDetails(item);
  if (lockedDetails === null) return null;
  if (isRevealed) {
    return <Button label="Hide details" icon="eye-off" variant="tinted" onPress={onConceal} />;
  }
  return (
    <>
      <Button label="Show details" icon="lock-open" onPress={onReveal} />
      <Note text={`Unlock to see the ${lockedDetails}.`} />
    </>
  );
}
