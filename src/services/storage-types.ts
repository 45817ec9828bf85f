/** Interfaces to the device's persistent storage: SQLite, files and flags. */

/** A path relative to the document directory, such as `attachments/1f3c.jpg`. */
export type StoragePath = string;

export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional (`?` or `?1`, each bound once by index). */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and resolves to its rows, `[]` if it returns none. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Runs `VACUUM INTO`. The file at `path` must not exist; its directory is created. */
  writeSnapshot(path: StoragePath): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the app's database, and creates it on the first launch. */
  openMain(): Promise<SqlConnection>;
  /** Opens a database file from file storage, such as the snapshot in a backup. */
  openFile(path: StoragePath): Promise<SqlConnection>;
}

export interface RandomAccessReader {
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface SequentialWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Reads take a URI, so they serve stored, picked and temporary files alike. Writes take a
 * `StoragePath`, create missing directories and replace an existing file.
 */
export interface FileStorage {
  getUri(path: StoragePath): string;
  /** Resolves to null for a missing file. */
  getSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  openReader(uri: string): Promise<RandomAccessReader>;
  writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  openWriter(path: StoragePath): Promise<SequentialWriter>;
  copy(sourceUri: string, path: StoragePath): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: StoragePath): Promise<void>;
  /** Removes a temporary file of the camera, a picker or the image encoder. */
  removeTemporaryFile(uri: string): Promise<void>;
  /** Lists the paths of the direct children of `directory`, `[]` if it is missing. */
  list(directory: StoragePath): Promise<StoragePath[]>;
  getAvailableBytes(): Promise<number | null>;
}

/** Small values that are not records and are not part of a backup. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
