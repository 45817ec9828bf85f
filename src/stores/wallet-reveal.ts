import { create } from 'zustand';

/** Shared by an item's detail screen and its form, so that one unlock covers both. */
interface WalletRevealState {
  revealedItemId: string | null;
  /** The app has opened a system picker or permission prompt, which takes the foreground. */
  isPicking: boolean;
}

export const useWalletRevealStore = create<WalletRevealState>(() => ({
  revealedItemId: null,
  isPicking: false,
}));
