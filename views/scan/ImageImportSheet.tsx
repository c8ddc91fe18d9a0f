import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Sheet} from '../../components/sheets/Sheet';
import type {PickedFile} from '../../services/media';
import {useAppDispatch} from '../../store/hooks';
import {importImageFiles} from '../../store/scan';
import {BatchProgress} from './BatchProgress';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';
import {useImportCompletion} from './useImportCompletion';

interface Props extends Pick<PhotoRequest, 'onPicked'> {
  files: PickedFile[];
  /** Defaults to `describeError`. */
  describeFailure?(error: unknown): string;
}

/** Imports `files` and removes them. Closing the sheet cancels the import. */
export function ImageImportSheet({
  files,
  onPicked,
  describeFailure,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const completeImport = useImportCompletion({
    onPicked,
    partialFailureTitle: messages.photosSkipped,
    describeFailure,
  });
  const title = formatMessage(messages.preparingPhotos, {count: files.length});
  return (
    <Sheet title={title}>
      <BatchProgress
        label={title}
        totalCount={files.length}
        runBatch={options => dispatch(importImageFiles(files, options))}
        onComplete={completeImport}
      />
    </Sheet>
  );
}
