import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {type JpegImage, PHOTO_JPEG_OPTIONS} from '../../domain/photos/photo';
import {useNavigation} from '../../helpers/navigation';
import {FIELD_RADIUS} from '../../helpers/theme';
import {useAction} from '../../helpers/useAction';
import {useServices} from '../../services/context';
import {CameraAction} from './CameraAction';
import {CameraFallback} from './CameraFallback';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';
import {useCameraAccess} from './useCameraAccess';
import {useLibraryImport} from './useLibraryImport';
import {Viewfinder} from './Viewfinder';

/** Takes up to `maxCount` uncropped photos in a row. */
export function PhotoCamera({maxCount, onPicked}: PhotoRequest): ReactElement {
  const {formatMessage} = useIntl();
  const services = useServices();
  const navigation = useNavigation();
  const access = useCameraAccess();
  const importFromLibrary = useLibraryImport();
  const [photos, setPhotos] = useState<JpegImage[]>([]);
  const leaveScreen = useLeaveGuard(photos.length > 0);

  const finish = useAction(async (addedPhotos: JpegImage[]) => {
    await navigation.close();
    onPicked([...photos, ...addedPhotos]);
  }, formatMessage(messages.importFailed));

  async function addPhoto({bytes}: JpegImage): Promise<void> {
    const photo = await services.images.transform(bytes, PHOTO_JPEG_OPTIONS);
    if (photos.length + 1 < maxCount) {
      setPhotos([...photos, photo]);
    } else {
      await finish.run([photo]);
    }
  }

  const lastPhoto = photos.at(-1);
  const doneProps = {
    label: formatMessage(messages.done),
    onPress: () => finish.run([]),
  };
  if (access.status === 'denied' || access.status === 'unavailable') {
    return (
      <CameraFallback access={access} onLeave={leaveScreen}>
        <Button
          icon="picture"
          label={formatMessage(messages.useLibrary)}
          onPress={() =>
            importFromLibrary({
              maxCount: maxCount - photos.length,
              onPicked: finish.run,
            })
          }
        />
        {lastPhoto && <Button variant="secondary" {...doneProps} />}
      </CameraFallback>
    );
  }
  return (
    <Viewfinder
      title={formatMessage(
        lastPhoto ? messages.photoCount : messages.cameraTitle,
        {count: photos.length, maxCount},
      )}
      access={access}
      onCapture={addPhoto}
      onLeave={leaveScreen}
      leadingAction={
        lastPhoto && (
          <PhotoImage
            photo={lastPhoto}
            variant="thumbnail"
            style={styles.thumbnail}
          />
        )
      }
      trailingAction={
        lastPhoto && <CameraAction icon="check" isHighlighted {...doneProps} />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 56, height: 56, borderRadius: FIELD_RADIUS},
});
