import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {PhotoImage} from '../../../components/photos/PhotoImage';
import {photoViewerScreen} from '../../../components/screens';
import {Touchable} from '../../../components/Touchable';
import {fitInside} from '../../../domain/photos/crop';
import type {Photo} from '../../../domain/photos/photo';
import {useNavigation} from '../../../helpers/navigation';
import {createUseStyles} from '../../../helpers/styles';
import {CARD_RADIUS, SCREEN_MARGIN} from '../../../helpers/theme';
import {getDocumentPhotoName} from '../../../i18n/documents';
import {messages} from '../messages';
import {MissingPhotoBanner} from './MissingPhotoBanner';

/** An upright sheet would otherwise push the details off the screen. */
const MAX_PHOTO_HEIGHT = 280;

/** Leaves the edge of the next photo in view. */
const NEXT_PHOTO_WIDTH = 32;

interface Props {
  photos: Photo[];
  onEdit(): void;
}

/** A horizontal strip of the photos, and a notice for each missing one. */
export function DocumentPhotos({photos, onEdit}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;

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
  const hasSeveralPhotos = photos.length > 1;
  const maxSize = {
    width: contentWidth - (hasSeveralPhotos ? NEXT_PHOTO_WIDTH : 0),
    height: MAX_PHOTO_HEIGHT,
  };
  return (
    <>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        renderItem={({item: photo, index}) => (
          <Touchable
            aria-label={formatMessage(messages.openPhoto, {
              photoName: getDocumentPhotoName(index),
            })}
            onPress={() =>
              navigation.open(photoViewerScreen, {photos, initialIndex: index})
            }
            style={styles.item}>
            <PhotoImage
              photo={photo}
              variant="full"
              style={[styles.photo, fitInside(photo, maxSize)]}
            />
            {hasSeveralPhotos && (
              <AppText variant="detail" color="textSecondary">
                {getDocumentPhotoName(index)}
              </AppText>
            )}
          </Touchable>
        )}
      />
      {photos.map((photo, index) => (
        <MissingPhotoBanner
          key={photo.id}
          photo={photo}
          photoName={getDocumentPhotoName(index)}
          onReplace={onEdit}
        />
      ))}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN},
  stripContent: {gap: 12, paddingHorizontal: SCREEN_MARGIN},
  item: {gap: 4},
  photo: {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
