import type { CalendarDate } from '../dates/calendar-date';
import type { CardSide, WalletItem, WalletKind } from '../records/wallet-item';
import { getExpiryStatus } from './expiry';
import { describeMaskedNumber } from './wallet-number';

export const WALLET_KIND_LABELS = {
  emergency: { name: 'Emergency contact', section: 'Emergency contacts', number: 'Policy number' },
  membership: { name: 'Membership', section: 'Memberships', number: 'Member number' },
  card: { name: 'Card', section: 'Cards', number: 'Card number' },
} satisfies Record<WalletKind, { name: string; section: string; number: string }>;

export const CARD_SIDE_LABELS: Record<CardSide, string> = { front: 'Front', back: 'Back' };

function describePhotos([firstPhoto, secondPhoto]: WalletItem['photos']): string | null {
  if (secondPhoto) return 'Front and back saved';
  return firstPhoto?.side ? `${CARD_SIDE_LABELS[firstPhoto.side]} saved` : null;
}

/** The bottom line of a drawn card: its expiry, or else which photos it has. */
export function getCardFooter(item: WalletItem, today: CalendarDate) {
  if (item.expires !== null) return getExpiryStatus(item.expires, today);
  return { text: describePhotos(item.photos) ?? WALLET_KIND_LABELS[item.kind].name, badge: null };
}

/** The accessible name of a drawn card. It never holds the whole number. */
export function describeCard(item: WalletItem, today: CalendarDate): string {
  const { text, badge } = getCardFooter(item, today);
  const number = item.number && describeMaskedNumber(item.number);
  return [item.title, number, text, badge?.label].filter(Boolean).join(', ');
}

/** Names what an unlock would show, as `number, photos and notes`, or returns null for nothing. */
export function describeLockedDetails({ number, photos, notes }: WalletItem): string | null {
  const details = [
    number !== null && 'number',
    photos.length > 0 && (photos.length === 1 ? 'photo' : 'photos'),
    notes.trim() !== '' && 'notes',
  ].filter(Boolean);
  return details.length === 0 ? null : details.join(', ').replace(/, (\w+)$/, ' and $1');
}
