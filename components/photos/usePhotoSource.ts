import {useEffect, useState} from 'react';
import {hasErrorCode} from '../../domain/errors';
import {isStoredPhoto, type PhotoDraft} from '../../domain/photos/photo';
import {useAppDispatch} from '../../store/hooks';
import {type PhotoVariant, readPhotoUri, watchPhoto} from '../../store/photos';

export type PhotoFailure = 'photoPending' | 'photoLost' | 'photoFailed';

type PhotoSource =
  | {status: 'ready'; uri: string}
  | {status: 'loading' | PhotoFailure};

function getPhotoFailure(error: unknown): PhotoFailure {
  if (hasErrorCode(error, 'photoPending')) {
    return 'photoPending';
  }
  return hasErrorCode(error, 'photoLost') ? 'photoLost' : 'photoFailed';
}

/** Decrypts `photo` into memory for as long as the component is mounted. */
export function usePhotoSource(
  photo: PhotoDraft,
  variant: PhotoVariant,
): PhotoSource {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{
    photo: PhotoDraft;
    source: PhotoSource;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function loadSource(): Promise<void> {
      const source = await dispatch(readPhotoUri(photo, variant)).then<
        PhotoSource,
        PhotoSource
      >(
        uri => ({status: 'ready', uri}),
        error => ({status: getPhotoFailure(error)}),
      );
      if (isCurrent) {
        setResult({photo, source});
      }
    }
    loadSource();
    const unsubscribe = isStoredPhoto(photo)
      ? dispatch(watchPhoto(photo.id, loadSource))
      : undefined;
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [dispatch, photo, variant]);

  return result?.photo === photo ? result.source : {status: 'loading'};
}
