import {type ReactElement, useState} from 'react';
import type {JpegImage} from '../../domain/photos/photo';
import {selectDocument} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {DocumentForm} from './form/DocumentForm';
import {MissingDocument} from './MissingDocument';

/** Without either id, the form adds a document. */
interface Props {
  documentId?: string;
  renewedDocumentId?: string;
  /** The photos of a new or renewed document. Their text fills the form. */
  images?: JpegImage[];
}

export function DocumentEdit({
  documentId,
  renewedDocumentId,
  images = [],
}: Props): ReactElement {
  const sourceId = documentId ?? renewedDocumentId;
  // The form keeps what it opened with, so sync never discards typed text.
  const [source] = useState(
    useAppSelector(state =>
      sourceId ? selectDocument(state, sourceId) : undefined,
    ),
  );

  if (documentId === undefined) {
    return <DocumentForm renewed={source} images={images} />;
  }
  return source ? (
    <DocumentForm edited={source} images={[]} />
  ) : (
    <MissingDocument />
  );
}
