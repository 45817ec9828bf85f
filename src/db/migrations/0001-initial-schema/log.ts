const COUNT_NEW_ENTRY = `
  INSERT INTO entry_counts VALUES (NEW.coachId, NEW.type, NEW.categoryKey, 1)
  ON CONFLICT DO UPDATE SET entryCount = entryCount + 1;`;

const OLD_ENTRY_KEY = 'coachId = OLD.coachId AND type = OLD.type AND categoryKey = OLD.categoryKey';

const UNCOUNT_OLD_ENTRY = `
  DELETE FROM entry_counts WHERE ${OLD_ENTRY_KEY} AND entryCount = 1;
  UPDATE entry_counts SET entryCount = entryCount - 1 WHERE ${OLD_ENTRY_KEY};`;

export const LOG_SCHEMA = `
-- Only the triggers below write this table, so imports keep it correct too.
CREATE TABLE entry_counts (
  coachId TEXT NOT NULL,
  type TEXT NOT NULL,
  categoryKey TEXT NOT NULL,
  entryCount INTEGER NOT NULL,
  PRIMARY KEY (coachId, type, categoryKey)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER count_inserted_entry AFTER INSERT ON log_entries BEGIN ${COUNT_NEW_ENTRY} END;
CREATE TRIGGER count_deleted_entry AFTER DELETE ON log_entries BEGIN ${UNCOUNT_OLD_ENTRY} END;
CREATE TRIGGER count_updated_entry AFTER UPDATE OF coachId, type, categoryKey ON log_entries BEGIN
  ${UNCOUNT_OLD_ENTRY}
  ${COUNT_NEW_ENTRY}
END;

CREATE INDEX log_entries_by_place ON log_entries (type, coalesce(placeName, vendor) COLLATE NOCASE);
`;
