import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {createExport} from '../../store/archive';
import {ExportedFile} from './ExportedFile';
import {ExportFailure} from './ExportFailure';
import {ExportPreview} from './ExportPreview';
import {messages} from './messages';
import {TaskProgress} from './TaskProgress';
import {useArchiveTask} from './useArchiveTask';

export function ArchiveExport(): ReactElement {
  const {formatMessage} = useIntl();
  const {state, run, cancel} = useArchiveTask(createExport);

  switch (state.status) {
    case 'idle':
      return <ExportPreview onExport={run} />;
    case 'running':
      return (
        <TaskProgress
          title={formatMessage(messages.exportTitle)}
          initialStage="preparing"
          progress={state.progress}
          onCancel={cancel}
        />
      );
    case 'succeeded':
      return <ExportedFile result={state.result} />;
    case 'failed':
      return <ExportFailure error={state.error} onRetry={run} />;
  }
}
