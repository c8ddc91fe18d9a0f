import {useFormik} from 'formik';
import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {FormScreen} from '../../../components/forms/FormScreen';
import {
  type DocumentFormValues,
  EMPTY_FORM_VALUES,
  toDocumentDraft,
  toFormValues,
  toRenewalValues,
} from '../../../domain/documents/formValues';
import {isValidOn} from '../../../domain/documents/status';
import {
  applySuggestions,
  toSuggestions,
} from '../../../domain/documents/suggestions';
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
import {documentSchema, earlyRenewalSchema} from './documentSchema';
import {PhotoGrid} from './PhotoGrid';
import {RecognitionProgress} from './RecognitionProgress';
import {type FormSource, useSubmitDocument} from './useSubmitDocument';

type RecognitionStatus = 'idle' | 'running' | 'found' | 'empty' | 'failed';

const RECOGNITION_NOTICES = {
  found: messages.recognitionFound,
  empty: messages.recognitionEmpty,
  failed: messages.recognitionFailed,
};

interface Props extends FormSource {
  /** The photos of a new or renewed document. */
  images: JpegImage[];
}

function getInitialValues({edited, renewed}: FormSource): DocumentFormValues {
  if (edited) {
    return toFormValues(edited);
  }
  return renewed ? toRenewalValues(renewed) : EMPTY_FORM_VALUES;
}

export function DocumentForm({edited, renewed, images}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const submitDocument = useSubmitDocument({edited, renewed});
  // Fixed, so that retrying a failed save cannot add the document twice.
  const [id] = useState(() => edited?.id ?? dispatch(createRecordId()));
  // Not in Formik, which would copy and compare their bytes.
  const [photos, setPhotos] = useState<PhotoDraft[]>(edited?.photos ?? images);
  const [recognition, setRecognition] = useState<RecognitionStatus>(
    images.length > 0 ? 'running' : 'idle',
  );
  const form = useFormik({
    initialValues: getInitialValues({edited, renewed}),
    validationSchema:
      renewed && isValidOn(renewed, today)
        ? earlyRenewalSchema
        : documentSchema,
    onSubmit: values => submitDocument(toDocumentDraft(id, values, photos)),
  });

  function completeRecognition(parsed: ParsedDocument | null): void {
    const recognized = parsed ? toSuggestions(parsed, today) : {};
    form.setValues(
      applySuggestions(form.values, {
        ...form.initialValues.suggestions,
        ...recognized,
      }),
    );
    if (parsed) {
      setRecognition(Object.keys(recognized).length > 0 ? 'found' : 'empty');
    } else {
      setRecognition('failed');
    }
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
