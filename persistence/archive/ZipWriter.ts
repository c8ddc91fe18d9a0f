import {clamp} from 'date-fns/clamp';
import {Zip, ZipPassThrough} from 'fflate';
import {AppError} from '../../domain/errors';
import type {FileStore} from '../../services/storage';

/** fflate throws for other dates, which a phone with a wrong clock may have. */
const ZIP_DATE_RANGE = {
  start: new Date(1980, 0, 1),
  end: new Date(2099, 0, 1),
};

/** The local header, data descriptor and central directory record. */
const ENTRY_HEADER_BYTES = 30 + 16 + 46;

/** The bytes that an entry with an ASCII `path` adds besides its content. */
export function getEntryOverhead(path: string): number {
  return ENTRY_HEADER_BYTES + 2 * path.length;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Appends uncompressed entries to a file. Await each call before the next. */
export class ZipWriter {
  sizeBytes = 0;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly files: FileStore,
    private readonly path: string,
    private readonly modifiedAt: number,
  ) {}

  addEntry(entryPath: string, bytes: Uint8Array): Promise<void> {
    const entry = new ZipPassThrough(entryPath);
    entry.mtime = clamp(this.modifiedAt, ZIP_DATE_RANGE);
    this.zip.add(entry);
    entry.push(bytes, true);
    return this.flushChunks();
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
    // A full disk may shorten an append without an error.
    const storedBytes = await this.files.getSize(this.path);
    if (storedBytes !== this.sizeBytes) {
      throw new AppError(
        'storageFull',
        `${this.path} has ${storedBytes} of ${this.sizeBytes} bytes`,
      );
    }
  }

  private async flushChunks(): Promise<void> {
    const bytes = concatenateChunks(this.pendingChunks.splice(0));
    await (this.sizeBytes === 0
      ? this.files.write(this.path, bytes)
      : this.files.append(this.path, bytes));
    this.sizeBytes += bytes.length;
  }
}
