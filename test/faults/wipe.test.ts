import {RECORD_KINDS} from '../../domain/records';
import {
  buildDrafts,
  createControl,
  exportZip,
  importZip,
  openPhone,
} from '../formats/support/archive';

it('leaves no record or file when a wipe interrupts an import', async () => {
  const zip = await exportZip(await openPhone(buildDrafts()));
  const phone = await openPhone();
  const {storage} = phone;
  let wipe: Promise<void> | undefined;
  const control = createControl({
    onProgress({stage}) {
      if (stage === 'storing') {
        wipe ??= storage.wipe().then(storage.open);
      }
    },
  });

  await importZip(phone, zip, control).catch(() => undefined);
  await wipe;

  const results = await Promise.all(
    RECORD_KINDS.map(kind => storage.records.load(kind)),
  );
  expect([
    ...results.flatMap(({records}) => records),
    ...phone.fileSystem.files.entries.keys(),
  ]).toEqual([]);
});
