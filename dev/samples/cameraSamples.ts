import {getSampleDocuments, type SampleDocumentName} from './documents';
import {drawDocument} from './drawDocument';
import {drawLandscape} from './drawLandscape';

/** With this date, the licence reads "Válida hasta 12/05/2027". */
const REFERENCE_DATE = '2027-01-10';

export type CameraSubject = SampleDocumentName | 'back' | 'landscape';

export async function drawCameraSample(
  subject: CameraSubject,
): Promise<OffscreenCanvas> {
  const documents = getSampleDocuments(REFERENCE_DATE);
  switch (subject) {
    case 'landscape':
      return drawLandscape(0);
    case 'back':
      return drawDocument(documents.licence, 'back');
    default:
      return drawDocument(documents[subject], 'front');
  }
}
