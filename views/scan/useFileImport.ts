import {useIntl} from 'react-intl';
import {hasErrorCode} from '../../domain/errors';
import {useNavigation} from '../../helpers/navigation';
import {useAction} from '../../helpers/useAction';
import {describeError} from '../../i18n/errors';
import {useAppDispatch} from '../../store/hooks';
import {pickDocumentFile} from '../../store/scan';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';
import {imageImportSheet, pdfImportSheet} from './screens';

/** Returns the function that picks a PDF or an image in the file browser. */
export function useFileImport(): (request: PhotoRequest) => void {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function describeFailure(error: unknown): string {
    return hasErrorCode(error, 'invalidImage')
      ? formatMessage(messages.unsupportedFile)
      : describeError(error);
  }

  return useAction(async ({maxCount, onPicked}: PhotoRequest) => {
    const picked = await dispatch(pickDocumentFile());
    if (!picked) {
      return;
    }
    const {file, isPdf} = picked;
    await (isPdf
      ? navigation.open(pdfImportSheet, {file, maxCount, onPicked})
      : navigation.open(imageImportSheet, {
          files: [file],
          onPicked,
          describeFailure,
        }));
  }, formatMessage(messages.importFailed)).run;
}
