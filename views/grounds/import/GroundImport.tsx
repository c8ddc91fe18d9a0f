import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {LoadingState} from '../../../components/LoadingState';
import {Screen} from '../../../components/Screen';
import type {ImportPreview} from '../../../domain/grounds/groundImport';
import {useAction} from '../../../helpers/useAction';
import {pickGroundFile} from '../../../store/groundImport';
import {useAppDispatch} from '../../../store/hooks';
import type {GeometryEditorProps} from '../GeometryCard';
import {importMessages as messages} from '../messages';
import {describeImportError, MAX_FILE_MEGABYTES} from './describeImportError';
import {ImportReview} from './ImportReview';
import {waitForPaint} from './waitForPaint';

type ImportState =
  | {status: 'idle' | 'reading'}
  | {status: 'failed'; cause: string}
  | {status: 'parsed'; preview: ImportPreview};

export function GroundImport(props: GeometryEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({status: 'idle'});

  function showProgress(): Promise<void> {
    setState({status: 'reading'});
    return waitForPaint();
  }

  function showPreview(preview: ImportPreview): void {
    setState(
      preview.candidates.length + preview.stands.length > 0
        ? {status: 'parsed', preview}
        : {status: 'failed', cause: formatMessage(messages.noCoordinates)},
    );
  }

  const picking = useAction(async () => {
    try {
      const preview = await dispatch(pickGroundFile(showProgress));
      if (preview) {
        showPreview(preview);
      }
    } catch (error) {
      setState({status: 'failed', cause: describeImportError(error)});
    }
  }, formatMessage(messages.failedTitle));

  if (state.status === 'parsed') {
    return <ImportReview {...props} preview={state.preview} />;
  }
  const pickButton = (
    <Button
      icon="folder-open"
      label={formatMessage(
        state.status === 'failed'
          ? messages.pickAnotherFile
          : messages.pickFile,
      )}
      isLoading={picking.isRunning}
      onPress={picking.run}
    />
  );
  return (
    <Screen
      header={<Header variant="close" title={formatMessage(messages.title)} />}>
      {state.status === 'idle' && (
        <EmptyState
          icon="gateway"
          title={formatMessage(messages.introTitle)}
          message={formatMessage(messages.introMessage, {
            maxSize: MAX_FILE_MEGABYTES,
          })}>
          {pickButton}
        </EmptyState>
      )}
      {state.status === 'reading' && (
        <LoadingState message={formatMessage(messages.reading)} />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="file-exclamation"
          title={formatMessage(messages.failedTitle)}
          message={`${state.cause} ${formatMessage(messages.unchanged)}`}>
          {pickButton}
        </EmptyState>
      )}
    </Screen>
  );
}
