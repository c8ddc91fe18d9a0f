import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../i18n/commonMessages';
import {ArchiveScreen} from './ArchiveScreen';
import {describeArchiveError} from './archiveText';
import {messages} from './messages';

interface Props {
  error: unknown;
  onRetry(): void;
}

export function ExportFailure({error, onRetry}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <ArchiveScreen
      title={formatMessage(messages.exportTitle)}
      footer={
        <Button label={formatMessage(commonMessages.retry)} onPress={onRetry} />
      }>
      <EmptyState
        icon="warning"
        title={formatMessage(messages.exportFailed)}
        message={describeArchiveError(error)}
      />
    </ArchiveScreen>
  );
}
