/** Each search takes the result of `toMatchQuery`, and lists the newest `limit` matches. */
import type { LogEntry } from '@/lib/records/log-entry';
import { MATCH_END, MATCH_START, type MarkedText } from '@/lib/search/marked-text';
import type {
  AttachmentResult,
  EntryResult,
  ParentEntry,
  PersonalResult,
} from '@/lib/search/search-results';

import { queryRow, type SqlExecutor } from '../../database';
import {
  SEARCH_COLUMNS,
  SEQUENCE_MODULUS,
  type SearchTable,
} from '../../migrations/0001-initial-schema/search';
import { queryLogEntries } from '../entries/log-entries';

const EXCERPT_WORD_COUNT = 8;
const MARKERS = `'${MATCH_START}', '${MATCH_END}'`;

function selectMarked(table: SearchTable, column: string): string {
  return `highlight(${table}, ${SEARCH_COLUMNS[table].indexOf(column)}, ${MARKERS})`;
}

/** Without `column`, FTS5 takes the column that matches best. */
function selectExcerpt(table: SearchTable, column?: string): string {
  const columnIndex = column === undefined ? -1 : SEARCH_COLUMNS[table].indexOf(column);
  return `snippet(${table}, ${columnIndex}, ${MARKERS}, '…', ${EXCERPT_WORD_COUNT})`;
}

/** CROSS JOIN keeps the index as the outer loop, so the scan stops at the limit. */
function buildMatchClauses(table: SearchTable, sourceTable: string): string {
  return `FROM ${table}
    CROSS JOIN ${sourceTable} AS source ON source.sequence = ${table}.rowid % ${SEQUENCE_MODULUS}
    WHERE ${table} MATCH ? ORDER BY ${table}.rowid DESC LIMIT ?`;
}

async function loadEntriesById(db: SqlExecutor, ids: string[]): Promise<Map<string, LogEntry>> {
  const entries = await queryLogEntries(db, 'WHERE entry.id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

const MARKED_ENTRY_COLUMNS = [
  'title',
  'placeName',
  'vendor',
  'category',
  'locationText',
  'fuelKind',
] as const;

type EntryMatchRow = Pick<LogEntry, 'id' | 'notes' | (typeof MARKED_ENTRY_COLUMNS)[number]> & {
  itemNames: MarkedText | null;
};

export async function searchEntries(
  db: SqlExecutor,
  matchQuery: string,
  limit: number,
): Promise<EntryResult[]> {
  const markedColumns = [...MARKED_ENTRY_COLUMNS, 'itemNames'].map(
    (column) => `${selectMarked('entry_search', column)} AS ${column}`,
  );
  const rows = await db.query<EntryMatchRow>(
    `SELECT source.id, ${markedColumns.join()}, ${selectExcerpt('entry_search', 'notes')} AS notes
     ${buildMatchClauses('entry_search', 'log_entries')}`,
    [matchQuery, limit],
  );
  const entriesById = await loadEntriesById(
    db,
    rows.map(({ id }) => id),
  );
  return rows.flatMap(({ itemNames, ...markedFields }) => {
    const entry = entriesById.get(markedFields.id);
    if (!entry) return [];
    const completedItems = itemNames === null ? [] : [{ serviceItemId: null, name: itemNames }];
    return {
      section: 'entries',
      id: entry.id,
      entry: { ...entry, ...markedFields, completedItems },
    };
  });
}

type AttachmentMatchRow = Omit<AttachmentResult, 'section' | 'parentEntry'> & {
  parentEntry: string | null;
};

const SELECT_PARENT_ENTRY = `
  SELECT json_object(
    'coachId', coachId, 'type', type, 'date', date, 'title', title,
    'placeName', placeName, 'vendor', vendor, 'category', category,
    'completedItems', (
      SELECT json_group_array(json_object('serviceItemId', serviceItemId, 'name', name) ORDER BY position)
      FROM completed_items WHERE entryId = entry.id
    )
  ) FROM log_entries AS entry WHERE entry.id = parentId`;

export async function searchAttachments(
  db: SqlExecutor,
  matchQuery: string,
  limit: number,
): Promise<AttachmentResult[]> {
  const rows = await db.query<AttachmentMatchRow>(
    `SELECT source.id, parentType, parentId, filePath, mime,
       ${selectMarked('attachment_search', 'fileName')} AS fileName,
       ${selectExcerpt('attachment_search', 'ocrText')} AS excerpt,
       CASE parentType
         WHEN 'coach' THEN (SELECT name FROM coaches WHERE id = parentId)
         WHEN 'contact' THEN (SELECT name FROM contacts WHERE id = parentId)
       END AS parentName,
       (${SELECT_PARENT_ENTRY}) AS parentEntry
     ${buildMatchClauses('attachment_search', 'attachments')}`,
    [matchQuery, limit],
  );
  return rows.map(({ parentEntry, ...row }) => ({
    ...row,
    section: 'attachments',
    parentEntry: parentEntry === null ? null : (JSON.parse(parentEntry) as ParentEntry),
  }));
}

export function searchContacts(db: SqlExecutor, matchQuery: string, limit: number) {
  return db.query<PersonalResult>(
    `SELECT 'contacts' AS section, source.id, ${selectMarked('contact_search', 'name')} AS title,
       ${selectExcerpt('contact_search')} AS excerpt
     ${buildMatchClauses('contact_search', 'contacts')}`,
    [matchQuery, limit],
  );
}

export function searchWalletItems(db: SqlExecutor, matchQuery: string, limit: number) {
  return db.query<PersonalResult>(
    `SELECT 'wallet' AS section, source.id, ${selectMarked('wallet_search', 'title')} AS title, NULL AS excerpt
     ${buildMatchClauses('wallet_search', 'wallet_items')}`,
    [matchQuery, limit],
  );
}

export async function countMatches(db: SqlExecutor, table: SearchTable, matchQuery: string) {
  const row = await queryRow<{ matchCount: number }>(
    db,
    `SELECT count(*) AS matchCount FROM ${table} WHERE ${table} MATCH ?`,
    [matchQuery],
  );
  return row?.matchCount ?? 0;
}
