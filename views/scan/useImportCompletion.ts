import {type MessageDescriptor, useIntl} from 'react-intl';
import type {JpegImage} from '../../domain/photos/photo';
import {useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../../helpers/useDialogs';
import {describeError} from '../../i18n/errors';
import type {BatchResult} from '../../store/scan';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';

interface Options extends Pick<PhotoRequest, 'onPicked'> {
  /** Titles the dialog when only some items failed. It receives `count`. */
  partialFailureTitle: MessageDescriptor;
  describeFailure?(error: unknown): string;
}

/** Returns the function that closes an import sheet and delivers its result. */
export function useImportCompletion({
  onPicked,
  partialFailureTitle,
  describeFailure = describeError,
}: Options): (result: BatchResult<JpegImage>) => Promise<void> {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  return async ({outputs: images, errors}) => {
    await navigation.close();
    if (errors.length > 0) {
      await dialogs.alert({
        title: formatMessage(
          images.length > 0 ? partialFailureTitle : messages.importFailed,
          {count: errors.length},
        ),
        message: describeFailure(errors[0]),
      });
    }
    if (images.length > 0) {
      onPicked(images);
    }
  };
}
