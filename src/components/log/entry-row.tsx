import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import { formatEconomy } from '@/lib/fuel/economy-format';
import type { FillEconomy } from '@/lib/fuel/fill-economy';
import { getEntryRowTitle, listEntryDetails, listEntryFlags } from '@/lib/log/entry-text';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';

import { AttachmentCount } from './attachment-count';
import { EntryBadges } from './entry-badges';

interface EntryRowProps {
  entry: LogEntry;
  /** Present for a gas or diesel fill with an odometer. */
  fill?: FillEconomy;
  coach: Coach;
  onDelete: (entry: LogEntry) => void;
}

export function EntryRow({ entry, fill, coach, onDelete }: EntryRowProps) {
  const { locale, formatCount, formatMoney } = useFormat();
  const { label: typeLabel, icon, tone } = ENTRY_TYPE_APPEARANCE[entry.type];
  const title = getEntryRowTitle(entry);
  const cost = formatMoney(entry);
  const economy = fill?.economy ? formatEconomy(fill.economy, coach.unit, locale) : null;
  const details = [...listEntryDetails(entry, locale), economy];
  const flags = listEntryFlags(entry, { ...coach, ...fill });
  const { rating, attachmentCount } = entry;

  // A line never breaks between a number and its unit, or before a separator.
  const subtitle = [...details, rating !== null && `★\u00A0${rating}`]
    .filter(Boolean)
    .join('\u00A0· ')
    .replace(/(\d) /g, '$1\u00A0');
  const labelParts = [
    title,
    typeLabel,
    ...details,
    rating !== null && formatCount(rating, 'star'),
    cost,
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
    ...flags.map((flag) => flag.label),
  ];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      value={cost}
      caption={<AttachmentCount count={attachmentCount} />}
      footer={flags.length > 0 && <EntryBadges flags={flags} />}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/entries/[id]', params: { id: entry.id } })}
      onDelete={() => onDelete(entry)}
    />
  );
}
