export const LOGBOOK_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency TEXT NOT NULL,
  defaultUnit TEXT NOT NULL CHECK (defaultUnit IN ('mi', 'km')),
  notificationsEnabled INTEGER NOT NULL
) STRICT;

CREATE TABLE coaches (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  make TEXT,
  model TEXT,
  year INTEGER,
  vin TEXT,
  unit TEXT NOT NULL CHECK (unit IN ('mi', 'km')),
  isTowable INTEGER NOT NULL,
  hasGenerator INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE service_items (
  id TEXT PRIMARY KEY,
  coachId TEXT NOT NULL REFERENCES coaches ON DELETE CASCADE,
  name TEXT NOT NULL,
  notes TEXT NOT NULL,
  intervalDistance REAL,
  intervalMonths INTEGER,
  intervalGenHours REAL,
  soonDistance REAL NOT NULL,
  soonDays INTEGER NOT NULL,
  soonGenHours REAL NOT NULL,
  lastDoneDate TEXT NOT NULL,
  lastDoneOdometer REAL,
  lastDoneGenHours REAL,
  isBaselineEstimated INTEGER NOT NULL,
  odometerSequence INTEGER NOT NULL,
  genHoursSequence INTEGER NOT NULL,
  notifiedStatus TEXT
) STRICT;
CREATE INDEX service_items_by_coach ON service_items (coachId);

-- sequence is an explicit rowid: it survives VACUUM and orders the entries of one date.
CREATE TABLE log_entries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  coachId TEXT NOT NULL REFERENCES coaches ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('maintenance', 'fuel', 'campground', 'restaurant', 'expense')),
  date TEXT NOT NULL,
  title TEXT,
  costMinor INTEGER NOT NULL CHECK (costMinor >= 0),
  currency TEXT NOT NULL,
  category TEXT NOT NULL,
  categoryKey TEXT NOT NULL,
  notes TEXT NOT NULL,
  odometer REAL,
  genHours REAL,
  placeName TEXT,
  locationText TEXT,
  nights INTEGER,
  rating INTEGER,
  fuelVolume REAL,
  fuelVolumeUnit TEXT CHECK (fuelVolumeUnit IN ('gal', 'L')),
  fuelUnitPriceMilli INTEGER,
  fuelKind TEXT CHECK (fuelKind IN ('gas', 'diesel', 'propane')),
  isPartialFill INTEGER NOT NULL,
  hasMissedFill INTEGER NOT NULL,
  vendor TEXT,
  isFromPreviousOwner INTEGER NOT NULL
) STRICT;
CREATE INDEX log_entries_by_date ON log_entries (coachId, date);
CREATE INDEX log_entries_by_type ON log_entries (coachId, type, date);
CREATE INDEX log_entries_by_category ON log_entries (coachId, categoryKey, date);

-- date repeats the entry's date, so that an item's latest completion is one index lookup.
CREATE TABLE completed_items (
  entryId TEXT NOT NULL REFERENCES log_entries (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  position INTEGER NOT NULL,
  serviceItemId TEXT REFERENCES service_items ON DELETE SET NULL,
  name TEXT NOT NULL,
  date TEXT NOT NULL,
  PRIMARY KEY (entryId, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX completed_items_by_item ON completed_items (serviceItemId, date);

-- AUTOINCREMENT never reuses a sequence, which corrections compare with.
CREATE TABLE readings (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  coachId TEXT NOT NULL REFERENCES coaches ON DELETE CASCADE,
  meter TEXT NOT NULL CHECK (meter IN ('odometer', 'genHours', 'towOdometer')),
  source TEXT NOT NULL CHECK (source IN ('manual', 'entry', 'correction', 'replacement')),
  date TEXT NOT NULL,
  value REAL NOT NULL,
  replacedValue REAL,
  entryId TEXT REFERENCES log_entries (id) ON DELETE CASCADE,
  meterIndex INTEGER NOT NULL,
  lifetimeValue REAL NOT NULL,
  isCorrected INTEGER NOT NULL
) STRICT;
CREATE INDEX readings_by_value ON readings (coachId, meter, isCorrected, meterIndex, value, date);
CREATE INDEX readings_by_date ON readings (coachId, meter, date);
CREATE INDEX readings_by_entry ON readings (entryId, meter);
CREATE INDEX meter_events ON readings (coachId, meter) WHERE source IN ('correction', 'replacement');

-- parentId refers to one of four tables, so triggers on those tables cascade the deletion.
CREATE TABLE attachments (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  parentType TEXT NOT NULL CHECK (parentType IN ('entry', 'wallet', 'contact', 'coach')),
  parentId TEXT NOT NULL,
  filePath TEXT NOT NULL UNIQUE,
  mime TEXT NOT NULL,
  fileName TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  ocrText TEXT,
  side TEXT CHECK (side IN ('front', 'back')),
  addedAt TEXT NOT NULL
) STRICT;
CREATE INDEX attachments_by_parent ON attachments (parentType, parentId);

CREATE TRIGGER delete_entry_attachments AFTER DELETE ON log_entries BEGIN
  DELETE FROM attachments WHERE parentType = 'entry' AND parentId = OLD.id;
END;
CREATE TRIGGER delete_coach_attachments AFTER DELETE ON coaches BEGIN
  DELETE FROM attachments WHERE parentType = 'coach' AND parentId = OLD.id;
END;
`;
