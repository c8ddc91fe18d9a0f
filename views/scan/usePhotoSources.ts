import {useIntl} from 'react-intl';
import {menuSheet} from '../../components/screens';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import type {PhotoRequest} from './photoRequest';
import {photoCameraScreen} from './screens';
import {useLibraryImport} from './useLibraryImport';

interface PhotoSources {
  /** Offers the camera and the library. Images come at PHOTO_JPEG_OPTIONS. */
  choosePhotos(request: PhotoRequest): void;
}

export function usePhotoSources(): PhotoSources {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const importFromLibrary = useLibraryImport();

  function choosePhotos(request: PhotoRequest): void {
    navigation.open(menuSheet, {
      title: formatMessage(messages.sourcesTitle, {count: request.maxCount}),
      items: [
        {
          icon: 'camera',
          label: formatMessage(messages.useCamera),
          onPress: () => navigation.open(photoCameraScreen, request),
        },
        {
          icon: 'picture',
          label: formatMessage(messages.useLibrary),
          onPress: () => importFromLibrary(request),
        },
      ],
    });
  }

  return {choosePhotos};
}
