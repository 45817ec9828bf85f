/**
 * The full-text indexes. Triggers derive them from the record tables, so every write updates them
 * in its own transaction, whatever the order in which parents and children are inserted.
 *
 * The rowid of an entry or attachment is its date followed by its sequence: 20270110_00000042.
 * FTS5 returns matches in rowid order, so "newest first" with a LIMIT needs no sort.
 */
export const SEQUENCE_MODULUS = 100_000_000;

const ENTRY_COLUMNS = [
  'title',
  'placeName',
  'vendor',
  'category',
  'locationText',
  'fuelKind',
  'notes',
];

/** The indexed columns of each table. FTS5 functions refer to a column by its position here. */
export const SEARCH_COLUMNS = {
  entry_search: [...ENTRY_COLUMNS, 'itemNames'],
  attachment_search: ['fileName', 'ocrText'],
  contact_search: ['name', 'company', 'phone', 'email', 'website', 'metPlace', 'notes'],
  // Only the title: a wallet item's number, phone and notes stay out of search.
  wallet_search: ['title'],
};
export type SearchTable = keyof typeof SEARCH_COLUMNS;

function buildRowid(date: string, sequence: string): string {
  return `(CAST(replace(${date}, '-', '') AS INTEGER) * ${SEQUENCE_MODULUS} + ${sequence})`;
}

/** `secure-delete` erases a deleted row's terms from the index at once, not at a later merge. */
function buildIndexTable(table: SearchTable): string {
  return `
CREATE VIRTUAL TABLE ${table} USING fts5(${SEARCH_COLUMNS[table].join()}, tokenize = 'unicode61 remove_diacritics 2');
INSERT INTO ${table} (${table}, rank) VALUES ('secure-delete', 1);`;
}

function qualifyColumns(row: string, columns: string[]): string {
  return columns.map((column) => `${row}.${column}`).join();
}

/** An upsert assigns every column, so `UPDATE OF` alone would also fire for unchanged text. */
function buildChangeEvent(table: string, columns: string[]): string {
  return `UPDATE OF ${columns.join()} ON ${table}
WHEN (${qualifyColumns('OLD', columns)}) IS NOT (${qualifyColumns('NEW', columns)})`;
}

const ENTRY_ROWID = buildRowid('entry.date', 'entry.sequence');

/** `ORDER BY` inside `group_concat` would keep SQLite tools before 3.44 from opening a backup. */
function buildEntryInsert(entryId: string): string {
  return `
  INSERT INTO entry_search (rowid, ${ENTRY_COLUMNS.join()}, itemNames)
  SELECT ${ENTRY_ROWID}, ${ENTRY_COLUMNS.join()},
    (SELECT group_concat(name, ', ')
     FROM (SELECT name FROM completed_items WHERE entryId = entry.id ORDER BY position))
  FROM log_entries AS entry WHERE entry.id = ${entryId};`;
}

function buildEntryDelete(entryId: string): string {
  return `
  DELETE FROM entry_search
  WHERE rowid = (SELECT ${ENTRY_ROWID} FROM log_entries AS entry WHERE entry.id = ${entryId});`;
}

const ENTRY_TEXT_CHANGE = buildChangeEvent('log_entries', ['date', ...ENTRY_COLUMNS]);

const ENTRY_SEARCH_SCHEMA = `
${buildIndexTable('entry_search')}
CREATE TRIGGER index_inserted_entry AFTER INSERT ON log_entries BEGIN ${buildEntryInsert('NEW.id')} END;
CREATE TRIGGER unindex_deleted_entry BEFORE DELETE ON log_entries BEGIN ${buildEntryDelete('OLD.id')} END;
CREATE TRIGGER unindex_updated_entry BEFORE ${ENTRY_TEXT_CHANGE} BEGIN ${buildEntryDelete('OLD.id')} END;
CREATE TRIGGER index_updated_entry AFTER ${ENTRY_TEXT_CHANGE} BEGIN ${buildEntryInsert('NEW.id')} END;

CREATE TRIGGER index_inserted_completed_item AFTER INSERT ON completed_items BEGIN
  ${buildEntryDelete('NEW.entryId')} ${buildEntryInsert('NEW.entryId')}
END;
CREATE TRIGGER index_renamed_completed_item AFTER ${buildChangeEvent('completed_items', ['name'])} BEGIN
  ${buildEntryDelete('NEW.entryId')} ${buildEntryInsert('NEW.entryId')}
END;
CREATE TRIGGER unindex_deleted_completed_item AFTER DELETE ON completed_items BEGIN
  ${buildEntryDelete('OLD.entryId')} ${buildEntryInsert('OLD.entryId')}
END;`;

function buildAttachmentInsert(condition: string): string {
  return `
  INSERT INTO attachment_search (rowid, fileName, ocrText)
  SELECT searchRowid, fileName, ocrText FROM searchable_attachments WHERE ${condition};`;
}

function buildAttachmentDelete(condition: string): string {
  return `
  DELETE FROM attachment_search
  WHERE rowid IN (SELECT searchRowid FROM searchable_attachments WHERE ${condition});`;
}

const ATTACHMENT_TEXT_CHANGE = buildChangeEvent('attachments', ['fileName', 'ocrText']);
const ENTRY_DATE_CHANGE = buildChangeEvent('log_entries', ['date']);
const IS_OF_OLD_ENTRY = `parentType = 'entry' AND parentId = OLD.id`;
const IS_OF_NEW_ENTRY = `parentType = 'entry' AND parentId = NEW.id`;

const ATTACHMENT_SEARCH_SCHEMA = `
${buildIndexTable('attachment_search')}

-- An entry's attachment has the entry's date, so it is indexed only while the entry exists.
CREATE VIEW searchable_attachments AS
SELECT attachment.id, parentType, parentId, fileName, ocrText, entry.coachId AS entryCoachId,
  ${buildRowid('coalesce(entry.date, substr(addedAt, 1, 10))', 'attachment.sequence')} AS searchRowid
FROM attachments AS attachment
LEFT JOIN log_entries AS entry ON parentType = 'entry' AND entry.id = parentId
WHERE parentType IN ('coach', 'contact') OR entry.id IS NOT NULL;

CREATE TRIGGER index_inserted_attachment AFTER INSERT ON attachments BEGIN ${buildAttachmentInsert('id = NEW.id')} END;
CREATE TRIGGER unindex_deleted_attachment BEFORE DELETE ON attachments BEGIN ${buildAttachmentDelete('id = OLD.id')} END;
CREATE TRIGGER index_updated_attachment AFTER ${ATTACHMENT_TEXT_CHANGE} BEGIN
  ${buildAttachmentDelete('id = NEW.id')} ${buildAttachmentInsert('id = NEW.id')}
END;

CREATE TRIGGER index_attachments_of_inserted_entry AFTER INSERT ON log_entries BEGIN ${buildAttachmentInsert(IS_OF_NEW_ENTRY)} END;
CREATE TRIGGER unindex_attachments_of_deleted_entry BEFORE DELETE ON log_entries BEGIN ${buildAttachmentDelete(IS_OF_OLD_ENTRY)} END;
CREATE TRIGGER unindex_attachments_of_redated_entry BEFORE ${ENTRY_DATE_CHANGE} BEGIN ${buildAttachmentDelete(IS_OF_OLD_ENTRY)} END;
CREATE TRIGGER index_attachments_of_redated_entry AFTER ${ENTRY_DATE_CHANGE} BEGIN ${buildAttachmentInsert(IS_OF_NEW_ENTRY)} END;

CREATE INDEX unrecognized_attachments ON attachments (sequence)
WHERE ocrText IS NULL AND mime = 'image/jpeg' AND parentType <> 'wallet';`;

/**
 * Erasing terms row by row takes quadratic time. This deletes the rows without it and then rewrites
 * the index once, which also leaves no deleted term behind.
 */
function buildBulkDelete(table: SearchTable, selectRowids: string): string {
  return `
  INSERT INTO ${table} (${table}, rank) VALUES ('secure-delete', 0);
  DELETE FROM ${table} WHERE rowid IN (${selectRowids});
  INSERT INTO ${table} (${table}) VALUES ('optimize');
  INSERT INTO ${table} (${table}, rank) VALUES ('secure-delete', 1);`;
}

const COACH_DELETION_SCHEMA = `
CREATE TRIGGER unindex_deleted_coach BEFORE DELETE ON coaches BEGIN
  ${buildBulkDelete('entry_search', `SELECT ${ENTRY_ROWID} FROM log_entries AS entry WHERE coachId = OLD.id`)}
  ${buildBulkDelete('attachment_search', 'SELECT searchRowid FROM searchable_attachments WHERE entryCoachId = OLD.id')}
END;`;

/** Indexes each row of `sourceTable`, with the row's sequence as the rowid. */
function buildUndatedSearchSchema(table: SearchTable, sourceTable: string): string {
  const columns = SEARCH_COLUMNS[table];
  const insertRow = `INSERT INTO ${table} (rowid, ${columns.join()})
    VALUES (NEW.sequence, ${qualifyColumns('NEW', columns)});`;
  const deleteRow = `DELETE FROM ${table} WHERE rowid = OLD.sequence;`;
  return `
${buildIndexTable(table)}
CREATE TRIGGER index_inserted_${sourceTable} AFTER INSERT ON ${sourceTable} BEGIN ${insertRow} END;
CREATE TRIGGER unindex_deleted_${sourceTable} AFTER DELETE ON ${sourceTable} BEGIN ${deleteRow} END;
CREATE TRIGGER index_updated_${sourceTable} AFTER ${buildChangeEvent(sourceTable, columns)} BEGIN
  ${deleteRow} ${insertRow}
END;`;
}

export const SEARCH_SCHEMA = [
  ENTRY_SEARCH_SCHEMA,
  ATTACHMENT_SEARCH_SCHEMA,
  COACH_DELETION_SCHEMA,
  buildUndatedSearchSchema('contact_search', 'contacts'),
  buildUndatedSearchSchema('wallet_search', 'wallet_items'),
].join('');
