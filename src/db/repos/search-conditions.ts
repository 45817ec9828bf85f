/** `WHERE` conditions that filter a list by typed text. Blank text does not restrict. */
import { toMatchQuery } from '@/lib/search/match-query';
import type { SqlValue } from '@/services/types';

import { SEQUENCE_MODULUS } from '../migrations/0001-initial-schema/search';

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function buildTextCondition(sql: string, text: string): SqlCondition {
  const matchQuery = toMatchQuery(text);
  return matchQuery === null ? { sql: 'TRUE', parameters: [] } : { sql, parameters: [matchQuery] };
}

/** For the table alias `entry`. */
export function buildEntryTextCondition(text: string): SqlCondition {
  return buildTextCondition(
    `entry.sequence IN (SELECT rowid % ${SEQUENCE_MODULUS} FROM entry_search WHERE entry_search MATCH ?)`,
    text,
  );
}

export function buildContactTextCondition(text: string): SqlCondition {
  return buildTextCondition(
    'contacts.sequence IN (SELECT rowid FROM contact_search WHERE contact_search MATCH ?)',
    text,
  );
}
