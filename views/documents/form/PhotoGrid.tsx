import type {Dispatch, ReactElement, SetStateAction} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {MAX_DOCUMENT_PHOTOS} from '../../../domain/documents/formValues';
import type {JpegImage, PhotoDraft} from '../../../domain/photos/photo';
import {useNavigation} from '../../../helpers/navigation';
import {createUseStyles} from '../../../helpers/styles';
import {FIELD_RADIUS, MIN_TOUCH_SIZE} from '../../../helpers/theme';
import {photoScanScreen} from '../../scan/screens';
import {messages} from '../messages';
import {PhotoTile} from './PhotoTile';

const GAP = 12;

interface Props {
  photos: PhotoDraft[];
  setPhotos: Dispatch<SetStateAction<PhotoDraft[]>>;
  /** Called after a photo is added, replaced, rotated or cropped. */
  onNewImage(): void;
}

export function PhotoGrid({
  photos,
  setPhotos,
  onNewImage,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();

  function replacePhoto(replaced: PhotoDraft, image: JpegImage): void {
    setPhotos(current =>
      current.map(photo => (photo === replaced ? image : photo)),
    );
    onNewImage();
  }

  function addPhotos(): void {
    navigation.open(photoScanScreen, {
      firstPhotoIndex: photos.length,
      maxCount: MAX_DOCUMENT_PHOTOS - photos.length,
      onPicked(images) {
        setPhotos(current => [...current, ...images]);
        onNewImage();
      },
    });
  }

  const addLabel = formatMessage(messages.addPhoto, {count: photos.length});
  const isAddAlone = photos.length % 2 === 0;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={index} style={styles.cell}>
          <PhotoTile
            photos={photos}
            index={index}
            onReplace={image => replacePhoto(photo, image)}
            onRemove={() => setPhotos(photos.filter(other => other !== photo))}
          />
        </View>
      ))}
      {photos.length < MAX_DOCUMENT_PHOTOS && (
        <View style={[styles.cell, styles.addCell]}>
          <Touchable
            aria-label={addLabel}
            onPress={addPhotos}
            style={[styles.addButton, isAddAlone && styles.wideAddButton]}>
            <Icon name="camera" color="primary" />
            <AppText variant="detailStrong" color="primary" isCentered>
              {addLabel}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {width: '50%', padding: GAP / 2},
  addCell: {flexGrow: 1},
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 10,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  wideAddButton: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8},
}));
