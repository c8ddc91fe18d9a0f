import fc from 'fast-check';
import {
  editManifest,
  exportSample,
  importZip,
  openPhone,
  readContent,
  readManifest,
  rezip,
} from '../../test/formats/support/archive';
import {ArchiveError} from './ArchiveError';

const OPTIONS = {seed: 20270110, numRuns: 400};

let sample: Awaited<ReturnType<typeof exportSample>>;

beforeAll(async () => {
  sample = await exportSample();
});

/** Resolves the imported content, or null after an ArchiveError without a write. */
async function importOrRefuse(zip: Uint8Array) {
  const phone = await openPhone();
  const {writeCount} = phone.storageFaults;
  try {
    await importZip(phone, zip);
  } catch (error) {
    expect(error).toBeInstanceOf(ArchiveError);
    expect(phone.storageFaults.writeCount).toBe(writeCount);
    return null;
  }
  return readContent(phone);
}

function listPaths(value: unknown): string[][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

describe('the archive parser', () => {
  it('refuses random bytes after a ZIP signature', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({maxLength: 300}), async bytes => {
        const zip = Uint8Array.of(0x50, 0x4b, 0x05, 0x06, ...bytes);

        expect(await importOrRefuse(zip)).toBeNull();
      }),
      OPTIONS,
    ));

  it('refuses every truncation', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(sample.zip.length - 1), async length => {
        expect(await importOrRefuse(sample.zip.slice(0, length))).toBeNull();
      }),
      OPTIONS,
    ));

  it.each([
    ['stored', (zip: Uint8Array) => zip],
    ['deflated', rezip],
  ])(
    'refuses or imports intact a %s ZIP with changed bytes',
    (_name, prepare) => {
      const original = prepare(sample.zip);
      const change = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
      return fc.assert(
        fc.asyncProperty(
          fc.array(change, {minLength: 1, maxLength: 4}),
          async changes => {
            const zip = original.slice();
            // Offsets count from the end: small ones hit the central directory.
            changes.forEach(([offset, byte]) => {
              zip[zip.length - 1 - offset] = byte;
            });

            const content = await importOrRefuse(zip);

            expect([null, sample.content]).toContainEqual(content);
          },
        ),
        OPTIONS,
      );
    },
  );

  it('refuses any replaced manifest value, or imports every record', () => {
    const paths = fc.constantFrom(...listPaths(readManifest(sample.zip)));
    return fc.assert(
      fc.asyncProperty(paths, fc.jsonValue(), async (path, value) => {
        const zip = editManifest(sample.zip, manifest => {
          const parent = path
            .slice(0, -1)
            .reduce((node, key) => node[key], manifest);
          parent[path[path.length - 1]] = value;
        });

        const content = await importOrRefuse(zip);

        expect([null, 4]).toContain(content && Object.keys(content).length);
      }),
      OPTIONS,
    );
  });
});
