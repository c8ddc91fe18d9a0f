import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {menuSheet, photoViewerScreen} from '../../../components/screens';
import type {MenuItem} from '../../../components/sheets/MenuSheet';
import {Touchable} from '../../../components/Touchable';
import type {JpegImage, PhotoDraft} from '../../../domain/photos/photo';
import {useNavigation} from '../../../helpers/navigation';
import {createUseStyles, useTheme} from '../../../helpers/styles';
import {FIELD_RADIUS} from '../../../helpers/theme';
import {useAction} from '../../../helpers/useAction';
import {getDocumentPhotoName} from '../../../i18n/documents';
import {useAppDispatch} from '../../../store/hooks';
import {readPhotoBytes} from '../../../store/photos';
import {cropPhoto, rotatePhoto} from '../../../store/scanImages';
import {messages as scanMessages} from '../../scan/messages';
import {photoCropScreen, photoScanScreen} from '../../scan/screens';
import {DocumentThumbnail} from '../DocumentThumbnail';
import {messages} from '../messages';

interface Props {
  photos: PhotoDraft[];
  index: number;
  onReplace(image: JpegImage): void;
  onRemove(): void;
}

/** One photo of the form, which opens the menu of what can be done with it. */
export function PhotoTile({
  photos,
  index,
  onReplace,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const photo = photos[index];
  const photoName = getDocumentPhotoName(index);
  const rotation = useAction(
    async () => onReplace(await dispatch(rotatePhoto(photo))),
    formatMessage(scanMessages.editFailed),
  );

  const imageItems: MenuItem[] = [
    {
      icon: 'zoom-in',
      label: formatMessage(messages.viewPhoto),
      onPress: () =>
        navigation.open(photoViewerScreen, {photos, initialIndex: index}),
    },
    {
      icon: 'rotate-right',
      label: formatMessage(scanMessages.rotate),
      onPress: rotation.run,
    },
    {
      icon: 'expand',
      label: formatMessage(scanMessages.crop),
      onPress: () =>
        navigation.open(photoCropScreen, {
          photo,
          onConfirm: async crop =>
            onReplace(await dispatch(cropPhoto(photo, crop))),
        }),
    },
  ];
  const replacementItems: MenuItem[] = [
    {
      icon: 'camera',
      label: formatMessage(messages.replacePhoto),
      onPress: () =>
        navigation.open(photoScanScreen, {
          firstPhotoIndex: index,
          maxCount: 1,
          onPicked: ([image]) => onReplace(image),
        }),
    },
    {
      icon: 'delete',
      label: formatMessage(messages.removePhoto),
      isDestructive: true,
      onPress: onRemove,
    },
  ];

  /** A pending or lost photo can only be replaced or removed. */
  async function openMenu(): Promise<void> {
    const items = await dispatch(readPhotoBytes(photo)).then(
      () => [...imageItems, ...replacementItems],
      () => replacementItems,
    );
    await navigation.open(menuSheet, {title: photoName, items});
  }

  return (
    <Touchable
      aria-label={formatMessage(messages.photoOptions, {photoName})}
      disabled={rotation.isRunning}
      onPress={openMenu}>
      <DocumentThumbnail
        photo={photo}
        hidesFailureText={fontScale > 1}
        style={styles.photo}
      />
      <View style={styles.editMark}>
        {rotation.isRunning ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name="edit" size={16} color="onPrimary" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  photo: {width: '100%', borderRadius: FIELD_RADIUS},
  editMark: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.primary,
  },
}));
