import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../helpers/theme';
import type {DownloadStatus} from '../../store/tileAreas';
import {downloadMessages} from './messages';

const APPEARANCES: Record<DownloadStatus, {tone: Tone; icon?: IconName}> = {
  ready: {tone: 'success'},
  downloading: {tone: 'primary', icon: 'cloud-download'},
  failed: {tone: 'error'},
  missing: {tone: 'warning', icon: 'cloud-download'},
};

export function DownloadBadge({
  status,
}: {
  status: DownloadStatus;
}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Badge
      label={formatMessage(downloadMessages[status])}
      {...APPEARANCES[status]}
    />
  );
}
