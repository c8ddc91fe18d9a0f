import {useIntl} from 'react-intl';
import {useNavigation} from '../../helpers/navigation';
import {useAction} from '../../helpers/useAction';
import {useServices} from '../../services/context';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';
import {imageImportSheet} from './screens';

/** Returns the function that picks images from the photo library. */
export function useLibraryImport(): (request: PhotoRequest) => void {
  const {formatMessage} = useIntl();
  const {pickers} = useServices();
  const navigation = useNavigation();
  return useAction(async ({maxCount, onPicked}: PhotoRequest) => {
    const files = await pickers.pickImages(maxCount);
    if (files.length > 0) {
      await navigation.open(imageImportSheet, {files, onPicked});
    }
  }, formatMessage(messages.importFailed)).run;
}
