import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {EmptyState} from '../../../components/EmptyState';
import {downloadMessages as messages} from '../messages';

/** For a build without a tile source. */
export function DownloadsUnavailable(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      icon="cloud-download"
      title={formatMessage(messages.unavailableTitle)}
      message={formatMessage(messages.unavailableMessage)}
    />
  );
}
