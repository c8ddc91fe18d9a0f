import type {KeyValueStorage} from '../services/storage';

/**
 * The storage of redux-persist, which by itself overwrites what it fails to
 * read and never repeats a failed write.
 */
export class PreferenceStorage {
  private readonly readKeys = new Set<string>();
  private readonly latestValues: Record<string, string> = {};

  constructor(private readonly keyValueStorage: KeyValueStorage) {}

  async getItem(key: string): Promise<string | null> {
    const value = await this.keyValueStorage.getItem(key);
    this.readKeys.add(key);
    return value;
  }

  /** Ignores a key that has not been read, because `value` holds only defaults. */
  async setItem(key: string, value: string): Promise<void> {
    if (this.hasRead(key)) {
      this.latestValues[key] = value;
      await this.keyValueStorage.setItem(key, value).catch(() => {
        // `writeAll` tries again.
      });
    }
  }

  removeItem(key: string): Promise<void> {
    delete this.latestValues[key];
    return this.keyValueStorage.removeItem(key);
  }

  hasRead(key: string): boolean {
    return this.readKeys.has(key);
  }

  /** Writes the latest values again. Rejects with AppError `storageFull`. */
  writeAll(): Promise<void> {
    return this.keyValueStorage.setMany(this.latestValues);
  }
}
