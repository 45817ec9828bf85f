import { toMatchQuery } from '@/lib/search/match-query';
import type { SqlValue } from '@/services/types';

/** Returns the `WHERE` condition that filters `contacts` by typed text. Blank text does not restrict. */
export function buildContactTextCondition(text: string): { sql: string; parameters: SqlValue[] } {
  const matchQuery = toMatchQuery(text);
  if (matchQuery === null) return { sql: 'TRUE', parameters: [] };
  return {
    sql: 'contacts.sequence IN (SELECT rowid FROM contact_search WHERE contact_search MATCH ?)',
    parameters: [matchQuery],
  };
}
