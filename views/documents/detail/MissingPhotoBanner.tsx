import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {usePhotoSource} from '../../../components/photos/usePhotoSource';
import type {Photo} from '../../../domain/photos/photo';
import {messages} from '../messages';

interface Props {
  photo: Photo;
  photoName: string;
  onReplace(): void;
}

/** Renders nothing while the photo can be shown. */
export function MissingPhotoBanner({
  photo,
  photoName,
  onReplace,
}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const {status} = usePhotoSource(photo, 'thumbnail');
  if (status === 'ready' || status === 'loading') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={status === 'photoPending' ? 'cloud-download' : 'file-exclamation'}
      title={formatMessage(messages[`${status}Title`], {photoName})}
      message={formatMessage(messages[status])}
      onPress={onReplace}
    />
  );
}
