import { useEffect, useRef } from 'react';

import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import { useForegroundChange, useIsForeground } from '@/hooks/use-app-state';
import { requiresUnlock, type WalletItem } from '@/lib/records/wallet-item';
import { useWalletRevealStore } from '@/stores/wallet-reveal';

import { useScreenProtection } from './use-screen-protection';

/** The phone can be left with a picker open, so its exemption from the lock expires. */
const PICKER_TIMEOUT_MS = 2 * 60_000;

function concealItem() {
  useWalletRevealStore.setState({ revealedItemId: null });
}

/**
 * Tracks whether `item` is revealed. It is concealed again when the app leaves the foreground, and
 * when the calling screen closes. The unlock prompt takes the foreground before it grants the
 * reveal, so it does not undo it.
 */
export function useWalletReveal(item: WalletItem) {
  const { deviceLock, clock } = useServices();
  const { showErrorToast } = useToast();
  const isForeground = useIsForeground();
  const isGranted = useWalletRevealStore(({ revealedItemId }) => revealedItemId === item.id);
  const pickerDeadlineRef = useRef(Infinity);
  const isPromptOpenRef = useRef(false);

  useScreenProtection(requiresUnlock(item));
  useEffect(() => concealItem, []);

  useForegroundChange((hasReturned) => {
    const now = clock.getNow().getTime();
    if (hasReturned) {
      if (now > pickerDeadlineRef.current) concealItem();
      pickerDeadlineRef.current = Infinity;
    } else if (useWalletRevealStore.getState().isPicking) {
      pickerDeadlineRef.current = Math.min(pickerDeadlineRef.current, now + PICKER_TIMEOUT_MS);
    } else {
      concealItem();
    }
  });

  async function requestUnlock(): Promise<boolean> {
    // The system cancels a second prompt, as after a double tap.
    if (isPromptOpenRef.current) return false;
    isPromptOpenRef.current = true;
    const isUnlocked = await deviceLock
      .requestUnlock(`Unlock ${item.title}`)
      .catch((error: unknown) => {
        showErrorToast(error, "Your phone's unlock didn't start. Try again.");
        return false;
      });
    isPromptOpenRef.current = false;
    return isUnlocked;
  }

  /** Resolves to false when the owner cancels or fails the unlock. */
  async function revealItem(): Promise<boolean> {
    if (requiresUnlock(item) && !isGranted && !(await requestUnlock())) return false;
    useWalletRevealStore.setState({ revealedItemId: item.id });
    return true;
  }

  return {
    isRevealed: isGranted && isForeground,
    isLocked: requiresUnlock(item) && !isGranted,
    revealItem,
    concealItem,
  };
}

/** Keeps the revealed item revealed while `isPicking`. */
export function usePickerExemption(isPicking: boolean): void {
  useEffect(() => {
    useWalletRevealStore.setState({ isPicking });
    return () => useWalletRevealStore.setState({ isPicking: false });
  }, [isPicking]);
}
