import { useState } from 'react';

import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import { toSearchListItems, type SearchSection } from '@/lib/search/search-results';
import { searchLogbook, type ExtraPageCounts } from '@/operations/search/search-logbook';

/** The text lives here and not in a store, so typing renders no other screen. */
export function useSearch() {
  const [text, setText] = useState('');
  const [extraPageCounts, setExtraPageCounts] = useState<ExtraPageCounts>({});
  const searchText = text.trim();
  const query = useLogbookQuery(
    ['search', searchText, extraPageCounts],
    // The result names its own text, since it stays on screen while the next one loads.
    async (context) => ({
      searchText,
      items: toSearchListItems(await searchLogbook(context, searchText, extraPageCounts)),
    }),
    { keepsPreviousData: true },
  );

  return {
    text,
    query,
    changeText: (nextText: string) => {
      setText(nextText);
      setExtraPageCounts({});
    },
    showMore: (section: SearchSection) =>
      setExtraPageCounts({ ...extraPageCounts, [section]: (extraPageCounts[section] ?? 0) + 1 }),
  };
}
