export const PERSONAL_SCHEMA = `
CREATE TABLE wallet_items (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('membership', 'card', 'emergency')),
  title TEXT NOT NULL,
  number TEXT,
  expires TEXT,
  phone TEXT,
  notes TEXT NOT NULL
) STRICT;

CREATE TABLE contacts (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  company TEXT,
  phone TEXT,
  email TEXT,
  website TEXT,
  metPlace TEXT,
  metDate TEXT,
  notes TEXT NOT NULL,
  -- The name without case or accents. SQLite's collations would sort Élise after Zoe.
  sortName TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX contacts_by_name ON contacts (sortName);

CREATE TRIGGER delete_wallet_attachments AFTER DELETE ON wallet_items BEGIN
  DELETE FROM attachments WHERE parentType = 'wallet' AND parentId = OLD.id;
END;
CREATE TRIGGER delete_contact_attachments AFTER DELETE ON contacts BEGIN
  DELETE FROM attachments WHERE parentType = 'contact' AND parentId = OLD.id;
END;
`;
