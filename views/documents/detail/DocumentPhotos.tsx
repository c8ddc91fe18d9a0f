import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {PhotoImage} from '../../../components/photos/PhotoImage';
import {usePhotoSource} from '../../../components/photos/usePhotoSource';
import {photoViewerScreen} from '../../../components/screens';
import {Touchable} from '../../../components/Touchable';
import type {Photo} from '../../../domain/photos/photo';
import {useNavigation} from '../../../helpers/navigation';
import {createUseStyles} from '../../../helpers/styles';
import {CARD_RADIUS, FIELD_RADIUS} from '../../../helpers/theme';
import {getDocumentPhotoName} from '../../../i18n/documents';
import {messages} from '../messages';

/** An upright sheet would otherwise push the details off the screen. */
const MIN_FRONT_ASPECT_RATIO = 1.2;

interface Props {
  photos: Photo[];
  onEdit(): void;
}

function MissingPhotoBanner({
  photo,
  photoName,
  onEdit,
}: {photo: Photo; photoName: string} & Pick<
  Props,
  'onEdit'
>): ReactElement | null {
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
      onPress={onEdit}
    />
  );
}

/** The front at full width, and the other photos as thumbnails. */
export function DocumentPhotos({photos, onEdit}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();

  if (photos.length === 0) {
    return (
      <Banner
        tone="primary"
        icon="camera"
        title={formatMessage(messages.noPhotosTitle)}
        message={formatMessage(messages.noPhotosMessage)}
        onPress={onEdit}
      />
    );
  }
  const frontAspectRatio = Math.max(
    photos[0].width / photos[0].height,
    MIN_FRONT_ASPECT_RATIO,
  );
  return (
    <>
      <View style={styles.photos}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={formatMessage(messages.openPhoto, {
              photoName: getDocumentPhotoName(index),
            })}
            onPress={() =>
              navigation.open(photoViewerScreen, {photos, initialIndex: index})
            }
            style={index === 0 && styles.frontButton}>
            <PhotoImage
              photo={photo}
              variant={index === 0 ? 'full' : 'thumbnail'}
              hidesFailureText={index > 0}
              style={
                index === 0
                  ? [styles.front, {aspectRatio: frontAspectRatio}]
                  : styles.thumbnail
              }
            />
          </Touchable>
        ))}
      </View>
      {photos.map((photo, index) => (
        <MissingPhotoBanner
          key={photo.id}
          photo={photo}
          photoName={getDocumentPhotoName(index)}
          onEdit={onEdit}
        />
      ))}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  photos: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  frontButton: {width: '100%'},
  front: {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  thumbnail: {
    width: 88,
    height: 56,
    borderRadius: FIELD_RADIUS - 4,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
