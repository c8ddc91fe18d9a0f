import type {Photo} from '../domain/photos/photo';
import {
  type AppRecord,
  RECORD_KINDS,
  type RecordKind,
  type RecordReference,
} from '../domain/records';
import {createEmitter} from '../services/emitter';
import {splitIntoBatches} from './batches';
import {
  type Entry,
  type EntryResult,
  parseEntry,
  serializeEntry,
} from './entry';
import {parseIdList} from './json';
import {getVersionPhotos, type UnreadableCause} from './recordCodec';
import type {StorageContext} from './storageContext';
import {getRecordIds, getRecordKey, METADATA_KEYS} from './storageKeys';

/** Decrypting a batch blocks the thread, which delays Inspection at launch. */
const READ_BATCH_SIZE = 50;

export interface RecordChange {
  saved: AppRecord[];
  removed: RecordReference[];
  origin: 'local' | 'remote';
}

/** What sync and clean-up need to know of an entry without reading it again. */
export interface EntrySummary extends RecordReference {
  /** Readable, and not a tombstone. */
  isLive: boolean;
  /** The server lacks this version or one of its photos. */
  isPending: boolean;
  photos: Photo[];
  unreadableCause: UnreadableCause | null;
}

/** Reads and writes record entries. Callers hold the storage lock. */
export class EntryStore {
  readonly changes = createEmitter<RecordChange>();
  private readonly summaries = new Map<string, EntrySummary>();
  private readonly summarizedKinds = new Set<RecordKind>();

  constructor(private readonly context: StorageContext) {}

  /** Resolves one result per reference, in the same order. */
  async read(references: RecordReference[]): Promise<EntryResult[]> {
    const results: EntryResult[] = [];
    for (const batch of splitIntoBatches(references, READ_BATCH_SIZE)) {
      const texts = await this.context.keyValueStorage.getMany(
        batch.map(getRecordKey),
      );
      const batchResults = await Promise.all(
        batch.map(reference =>
          this.parse(reference, texts[getRecordKey(reference)] ?? null),
        ),
      );
      results.push(...batchResults);
    }
    return results;
  }

  async readKind(recordKind: RecordKind): Promise<EntryResult[]> {
    const ids = await this.listIds(recordKind);
    const results = await this.read(ids.map(id => ({recordKind, id})));
    this.summarizedKinds.add(recordKind);
    return results;
  }

  /** Stores all of `entries` in one atomic write. */
  async write(entries: Entry[]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    const pairs = await Promise.all(
      entries.map(async entry => [
        getRecordKey(entry),
        await serializeEntry(this.context, entry),
      ]),
    );
    await this.context.keyValueStorage.setMany({
      ...Object.fromEntries(pairs),
      ...(await this.getDocumentIndexUpdate(entries)),
    });
    entries.forEach(entry => this.summarize(entry, entry));
  }

  emitChange(entries: Entry[], origin: RecordChange['origin']): void {
    if (entries.length > 0) {
      this.changes.emit({
        saved: entries.flatMap(({record}) => (record ? [record] : [])),
        removed: entries
          .filter(({record}) => record === null)
          .map(({recordKind, id}) => ({recordKind, id})),
        origin,
      });
    }
  }

  /** Reads only the kinds that have not been read since the storage opened. */
  async getSummaries(): Promise<EntrySummary[]> {
    for (const recordKind of RECORD_KINDS) {
      if (!this.summarizedKinds.has(recordKind)) {
        await this.readKind(recordKind);
      }
    }
    return [...this.summaries.values()];
  }

  clearCache(): void {
    this.summaries.clear();
    this.summarizedKinds.clear();
  }

  private async parse(
    reference: RecordReference,
    text: string | null,
  ): Promise<EntryResult> {
    if (text === null) {
      this.summaries.delete(getRecordKey(reference));
      return null;
    }
    const result = await parseEntry(this.context, reference, text);
    this.summarize(reference, result);
    return result;
  }

  private summarize(
    {recordKind, id}: RecordReference,
    result: Entry | UnreadableCause,
  ): void {
    const details =
      typeof result === 'string'
        ? {isLive: false, isPending: false, photos: [], unreadableCause: result}
        : {
            isLive: result.record !== null,
            isPending: result.isQueued || result.pendingUploadIds.length > 0,
            photos: getVersionPhotos(result),
            unreadableCause: null,
          };
    this.summaries.set(getRecordKey({recordKind, id}), {
      recordKind,
      id,
      ...details,
    });
  }

  /** Documents have an index, so that launch does not list every key. */
  private async listIds(recordKind: RecordKind): Promise<string[]> {
    const {keyValueStorage} = this.context;
    const indexedIds =
      recordKind === 'document'
        ? parseIdList(await keyValueStorage.getItem(METADATA_KEYS.documentIds))
        : null;
    return (
      indexedIds ?? getRecordIds(await keyValueStorage.getAllKeys(), recordKind)
    );
  }

  private async getDocumentIndexUpdate(
    entries: Entry[],
  ): Promise<Record<string, string>> {
    const addedIds = entries
      .filter(({recordKind}) => recordKind === 'document')
      .filter(entry => !this.summaries.has(getRecordKey(entry)))
      .map(({id}) => id);
    if (addedIds.length === 0) {
      return {};
    }
    const ids = new Set([...(await this.listIds('document')), ...addedIds]);
    return {[METADATA_KEYS.documentIds]: JSON.stringify([...ids])};
  }
}
