import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Sheet} from '../../components/sheets/Sheet';
import {useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../../helpers/useDialogs';
import {describeError} from '../../i18n/errors';
import type {PickedFile} from '../../services/media';
import {useAppDispatch} from '../../store/hooks';
import {importImageFiles} from '../../store/scan';
import {BatchProgress} from './BatchProgress';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';
import {useBatchOnMount} from './useBatchOnMount';

interface Props extends Pick<PhotoRequest, 'onPicked'> {
  files: PickedFile[];
}

/** Imports `files` and removes them. Closing the sheet cancels the import. */
export function ImageImportSheet({files, onPicked}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  const completedCount = useBatchOnMount(
    options => dispatch(importImageFiles(files, options)),
    async ({images, errors}) => {
      await navigation.close();
      if (errors.length > 0) {
        await dialogs.alert({
          title: formatMessage(
            images.length > 0 ? messages.photosSkipped : messages.importFailed,
            {count: errors.length},
          ),
          message: describeError(errors[0]),
        });
      }
      if (images.length > 0) {
        onPicked(images);
      }
    },
  );

  const title = formatMessage(messages.preparingPhotos, {count: files.length});
  return (
    <Sheet title={title}>
      <BatchProgress
        label={title}
        completedCount={completedCount}
        totalCount={files.length}
      />
    </Sheet>
  );
}
