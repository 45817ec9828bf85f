import type { WalletItem, WalletKind } from '@/lib/records/wallet-item';

import type { IconName } from './icons';
import type { Tone } from './theme';

type Gradient = readonly [start: string, end: string];

interface WalletKindAppearance {
  icon: IconName;
  tone: Tone;
  /** The same in both themes. White text has a contrast of at least 4.5:1 on each colour. */
  gradients: [Gradient, ...Gradient[]];
}

export const WALLET_KIND_APPEARANCE: Record<WalletKind, WalletKindAppearance> = {
  emergency: { icon: 'medkit', tone: 'overdue', gradients: [['#B42318', '#6E140D']] },
  membership: {
    icon: 'ribbon',
    tone: 'campground',
    gradients: [
      ['#0F7062', '#0A453D'],
      ['#A94A0C', '#6B2C06'],
      ['#0D6A8F', '#0A3450'],
      ['#A82F69', '#64183D'],
    ],
  },
  card: {
    icon: 'card',
    tone: 'maintenance',
    gradients: [
      ['#3B54B8', '#232F70'],
      ['#46596A', '#1B2833'],
      ['#6741B5', '#3A2370'],
    ],
  },
};

/** An item keeps its colour when others are added or deleted. */
export function getCardGradient({ kind, sequence }: WalletItem): Gradient {
  const { gradients } = WALLET_KIND_APPEARANCE[kind];
  return gradients[(sequence - 1) % gradients.length] ?? gradients[0];
}
