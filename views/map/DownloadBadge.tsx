import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import type {MapStatus} from '../../store/tileCoverage';
import {MAP_STATUS_APPEARANCES} from './mapStatusAppearances';
import {downloadMessages} from './messages';

export function DownloadBadge({status}: {status: MapStatus}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Badge
      label={formatMessage(downloadMessages[status])}
      {...MAP_STATUS_APPEARANCES[status]}
    />
  );
}
