import {
  countMatches,
  searchAttachments,
  searchContacts,
  searchEntries,
  searchWalletItems,
} from '@/db/repos/search/search';
import { toMatchQuery } from '@/lib/search/match-query';
import {
  SEARCH_SECTIONS,
  type SearchSection,
  type SectionResults,
} from '@/lib/search/search-results';

import type { OperationContext } from '../context';

/** Short, so that the sections below the first are within reach. */
const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 40;

const SOURCES = {
  entries: { table: 'entry_search', listMatches: searchEntries },
  attachments: { table: 'attachment_search', listMatches: searchAttachments },
  contacts: { table: 'contact_search', listMatches: searchContacts },
  wallet: { table: 'wallet_search', listMatches: searchWalletItems },
} as const;

/** How many pages each section shows after its first. */
export type ExtraPageCounts = Partial<Record<SearchSection, number>>;

/** Searches the records of all coaches. Each section lists its newest matches first. */
export async function searchLogbook(
  { db }: OperationContext,
  text: string,
  extraPageCounts: ExtraPageCounts = {},
): Promise<SectionResults[]> {
  const matchQuery = toMatchQuery(text);
  if (matchQuery === null) return [];
  return Promise.all(
    SEARCH_SECTIONS.map(async (section) => {
      const { table, listMatches } = SOURCES[section];
      const limit = FIRST_PAGE_SIZE + PAGE_SIZE * (extraPageCounts[section] ?? 0);
      // Counting is the cheaper query, and most words occur in few sections.
      const matchCount = await countMatches(db, table, matchQuery);
      const results = matchCount === 0 ? [] : await listMatches(db, matchQuery, limit);
      return { section, results, matchCount };
    }),
  );
}
