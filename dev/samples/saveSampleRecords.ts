import type {JpegImage} from '../../domain/photos/photo';
import {createStorage} from '../../persistence/storage';
import type {Services} from '../../services/services';
import {encodeJpeg} from './canvas';
import {drawDocument} from './drawDocument';
import {drawLandscape} from './drawLandscape';
import type {SampleRecord} from './sampleRecord';

const JPEG_QUALITY = 80;

async function drawPhoto(
  sample: SampleRecord,
  index: number,
): Promise<JpegImage> {
  const canvas =
    sample.recordKind === 'document'
      ? await drawDocument(sample, index === 0 ? 'front' : 'back')
      : drawLandscape(index);
  return encodeJpeg(canvas, JPEG_QUALITY);
}

/** Call it before the app opens the storage, which has a single writer. */
export async function saveSampleRecords(
  services: Services,
  samples: SampleRecord[],
): Promise<void> {
  const storage = createStorage(services);
  await storage.open();
  await Promise.all(
    samples.map(async ({photoCount = 0, ...draft}) => {
      const photos = await Promise.all(
        Array.from({length: photoCount}, (_, index) => drawPhoto(draft, index)),
      );
      await storage.records.save(
        'photos' in draft ? {...draft, photos} : draft,
      );
    }),
  );
}
