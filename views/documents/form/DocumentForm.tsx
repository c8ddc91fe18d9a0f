import {useFormik} from 'formik';
import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {FormScreen} from '../../../components/forms/FormScreen';
import type {Document} from '../../../domain/documents/document';
import {
  applyRecognizedFields,
  type DocumentFormValues,
  EMPTY_FORM_VALUES,
  hasRecognizedFields,
  toDocumentDraft,
  toFormValues,
  toRenewalValues,
} from '../../../domain/documents/formValues';
import type {ParsedDocument} from '../../../domain/ocr/parseDocumentPages';
import {
  isStoredPhoto,
  type JpegImage,
  type PhotoDraft,
} from '../../../domain/photos/photo';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {createRecordId} from '../../../store/records';
import {selectToday} from '../../../store/time';
import {messages} from '../messages';
import {DocumentFields} from './DocumentFields';
import {documentSchema} from './documentSchema';
import {PhotoGrid} from './PhotoGrid';
import {RecognitionProgress} from './RecognitionProgress';
import {useSubmitDocument} from './useSubmitDocument';

type RecognitionStatus = 'idle' | 'running' | 'found' | 'empty' | 'failed';

const RECOGNITION_NOTICES = {
  found: messages.recognitionFound,
  empty: messages.recognitionEmpty,
  failed: messages.recognitionFailed,
};

/** At most one of `edited` and `renewed` is set. */
interface Props {
  edited?: Document;
  renewed?: Document;
  /** The photos of a new or renewed document. */
  images: JpegImage[];
}

function getInitialValues({edited, renewed}: Props): DocumentFormValues {
  if (edited) {
    return toFormValues(edited);
  }
  return renewed ? toRenewalValues(renewed) : EMPTY_FORM_VALUES;
}

export function DocumentForm(props: Props): ReactElement {
  const {edited, renewed, images} = props;
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const submitDocument = useSubmitDocument(renewed?.id);
  // Fixed, so that retrying a failed save cannot add the document twice.
  const [id] = useState(() => edited?.id ?? dispatch(createRecordId()));
  // Not in Formik, which would copy and compare their bytes.
  const [photos, setPhotos] = useState<PhotoDraft[]>(edited?.photos ?? images);
  const [recognition, setRecognition] = useState<RecognitionStatus>(
    images.length > 0 ? 'running' : 'idle',
  );
  const form = useFormik({
    initialValues: getInitialValues(props),
    validationSchema: documentSchema,
    onSubmit: values => submitDocument(toDocumentDraft(id, values, photos)),
  });

  function completeRecognition(parsed: ParsedDocument | null): void {
    if (!parsed) {
      setRecognition('failed');
      return;
    }
    form.setValues(applyRecognizedFields(form.values, parsed, today));
    setRecognition(hasRecognizedFields(parsed) ? 'found' : 'empty');
  }

  const newDocumentTitle = renewed ? messages.renewTitle : messages.newTitle;
  const title = formatMessage(edited ? messages.editTitle : newDocumentTitle);
  if (recognition === 'running') {
    return (
      <RecognitionProgress
        title={title}
        images={photos.filter(
          (photo): photo is JpegImage => !isStoredPhoto(photo),
        )}
        onComplete={completeRecognition}
        onSkip={() => setRecognition('idle')}
      />
    );
  }
  const hasChangedPhotos = edited
    ? photos !== edited.photos
    : photos.length > 0;
  return (
    <FormScreen
      title={title}
      form={form}
      hasUnsavedChanges={form.dirty || hasChangedPhotos}>
      <PhotoGrid
        photos={photos}
        setPhotos={setPhotos}
        // The fields of a saved document have already been checked.
        onNewImage={() => setRecognition(edited ? 'idle' : 'running')}
      />
      {recognition !== 'idle' && (
        <Banner
          tone="warning"
          icon="scan"
          message={formatMessage(RECOGNITION_NOTICES[recognition])}
        />
      )}
      <DocumentFields previousExpiryDate={renewed?.expiryDate} />
    </FormScreen>
  );
}
