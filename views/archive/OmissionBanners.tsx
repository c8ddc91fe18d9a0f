import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {
  ExportPlan,
  OmittedPhoto,
} from '../../persistence/archive/planExport';
import {messages} from './messages';

const MAX_NAME_COUNT = 3;

interface PhotoBannerProps {
  cause: OmittedPhoto['cause'];
  omittedPhotos: OmittedPhoto[];
}

function PhotoBanner({
  cause,
  omittedPhotos,
}: PhotoBannerProps): ReactElement | null {
  const {formatMessage} = useIntl();
  const photos = omittedPhotos.filter(photo => photo.cause === cause);
  if (photos.length === 0) {
    return null;
  }
  const recordNames = [...new Set(photos.map(photo => photo.recordName))];
  const values = {
    count: photos.length,
    names: formatMessage(messages.names, {
      names: recordNames
        .slice(0, MAX_NAME_COUNT)
        .map(name => `«${name}»`)
        .join(', '),
      otherCount: Math.max(0, recordNames.length - MAX_NAME_COUNT),
    }),
  };
  return (
    <Banner
      tone={cause === 'lost' ? 'error' : 'warning'}
      title={formatMessage(messages[`${cause}PhotosTitle`], values)}
      message={formatMessage(messages[`${cause}PhotosMessage`], values)}
    />
  );
}

/** States what an export leaves out. */
export function OmissionBanners({
  omittedPhotos,
  unreadableCount: count,
}: Pick<ExportPlan, 'omittedPhotos' | 'unreadableCount'>): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <>
      <PhotoBanner cause="pending" omittedPhotos={omittedPhotos} />
      <PhotoBanner cause="lost" omittedPhotos={omittedPhotos} />
      {count > 0 && (
        <Banner
          tone="error"
          title={formatMessage(messages.unreadableTitle, {count})}
          message={formatMessage(messages.unreadableMessage, {count})}
        />
      )}
    </>
  );
}
