/** Every write rejects with AppError `storageFull` when the disk is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** One atomic write. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One atomic write, of at most 999 entries. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The keystore. Any failure rejects with AppError `keystoreUnavailable`. */
export interface SecureStorage {
  /** Resolves null only when the item does not exist. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * A directory of the app. Paths are relative to it and use `/`. Reads reject
 * with AppError `fileNotFound`, and writes with `storageFull`.
 */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates parent directories. An interrupted write leaves no partial file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to a file that `write` created. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Names of the direct children; empty when the directory does not exist. */
  list(directory: string): Promise<string[]>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
}

export interface FileSystem {
  /** Never purged by the system, and excluded from backups. */
  files: FileStore;
  /** The only location for plaintext files: picked files and the export. */
  temporaryFiles: FileStore;
  /** Removes `temporaryFiles`, and the copies that native libraries leave. */
  clearTemporaryFiles(): Promise<void>;
  getFreeBytes(): Promise<number>;
}
