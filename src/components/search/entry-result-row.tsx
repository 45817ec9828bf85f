import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useCoachLabel } from '@/hooks/search/use-coach-label';
import { useFormat } from '@/hooks/use-format';
import { formatDate } from '@/lib/format/date-format';
import { getEntryResultText, type EntryResult } from '@/lib/search/search-results';

import { ResultRow } from './result-row';

export function EntryResultRow({ result: { entry } }: { result: EntryResult }) {
  const { formatMoney } = useFormat();
  const coachLabel = useCoachLabel(entry.coachId);
  const { icon, tone } = ENTRY_TYPE_APPEARANCE[entry.type];
  const { headline, place, excerpt } = getEntryResultText(entry);
  return (
    <ResultRow
      icon={icon}
      tone={tone}
      title={headline}
      excerpt={excerpt}
      details={[formatDate(entry.date), place, coachLabel]}
      value={formatMoney(entry)}
      href={`/entries/${entry.id}`}
    />
  );
}
