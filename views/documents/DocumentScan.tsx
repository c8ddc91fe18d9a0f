import type {ReactElement} from 'react';
import {MAX_DOCUMENT_PHOTOS} from '../../domain/documents/formValues';
import {useNavigation} from '../../helpers/navigation';
import {DocumentScanner} from '../scan/DocumentScanner';
import {documentEditScreen} from './screens';

interface Props {
  renewedDocumentId?: string;
}

/** Scans a new or renewed document, and hands its modal over to the form. */
export function DocumentScan({renewedDocumentId}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <DocumentScanner
      firstPhotoIndex={0}
      maxCount={MAX_DOCUMENT_PHOTOS}
      offersManualEntry
      onFinish={images =>
        navigation.replace(documentEditScreen, {renewedDocumentId, images})
      }
    />
  );
}
