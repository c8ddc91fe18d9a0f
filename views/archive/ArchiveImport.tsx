import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../helpers/navigation';
import {ArchiveError} from '../../persistence/archive/ArchiveError';
import {importPickedArchive} from '../../store/archive';
import {ArchiveScreen} from './ArchiveScreen';
import {describeArchiveError} from './archiveText';
import {ImportReport} from './ImportReport';
import {messages} from './messages';
import {TaskProgress} from './TaskProgress';
import {useArchiveTask} from './useArchiveTask';

function ImportFailure({error}: {error: unknown}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      icon="warning"
      title={formatMessage(messages.importFailed)}
      message={describeArchiveError(error)}>
      <Banner
        tone="primary"
        message={formatMessage(
          // Any other error may come between two batches of records.
          error instanceof ArchiveError
            ? messages.nothingChanged
            : messages.importIncomplete,
        )}
      />
    </EmptyState>
  );
}

export function ArchiveImport(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {state, run, cancel} = useArchiveTask(importPickedArchive);
  const title = formatMessage(messages.importTitle);

  if (state.status === 'running') {
    return (
      <TaskProgress
        title={title}
        initialStage="opening"
        progress={state.progress}
        onCancel={cancel}
      />
    );
  }
  if (state.status === 'succeeded') {
    return (
      <ArchiveScreen
        title={title}
        footer={
          <Button
            label={formatMessage(messages.done)}
            onPress={navigation.close}
          />
        }>
        <ImportReport result={state.result} />
      </ArchiveScreen>
    );
  }
  return (
    <ArchiveScreen
      title={title}
      footer={
        <Button
          icon="folder-open"
          label={formatMessage(messages.pickFile)}
          onPress={run}
        />
      }>
      {state.status === 'failed' ? (
        <ImportFailure error={state.error} />
      ) : (
        <EmptyState
          icon="import"
          title={formatMessage(messages.importHeading)}
          message={formatMessage(messages.importMessage)}
        />
      )}
    </ArchiveScreen>
  );
}
