import {type ReactElement, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {Image, type StyleProp, View, type ViewStyle} from 'react-native';
import type {PhotoDraft} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';
import type {PhotoVariant} from '../../store/photos';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {messages} from '../messages';
import {type PhotoFailure, usePhotoSource} from './usePhotoSource';

const FAILURE_ICONS: Record<PhotoFailure, IconName> = {
  photoPending: 'cloud-download',
  photoLost: 'file-exclamation',
  photoFailed: 'file-exclamation',
};

interface Props {
  photo: PhotoDraft;
  /** Lists and grids use `thumbnail`, which is cropped to fill the box. */
  variant: PhotoVariant;
  /** Read by screen readers. Omit it for a decorative thumbnail. */
  label?: string;
  /** For a box too small for the text of a missing photo. */
  hidesFailureText?: boolean;
  /** Called once the photo, or the reason why it is missing, is rendered. */
  onShown?(): void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({
  photo,
  variant,
  label,
  hidesFailureText = false,
  onShown,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const source = usePhotoSource(photo, variant);
  const isShown = source.status !== 'loading';

  useEffect(() => {
    if (isShown) {
      onShown?.();
    }
  }, [isShown, onShown]);

  return (
    <View style={[styles.box, style]}>
      {source.status === 'ready' && (
        <Image
          source={{uri: source.uri}}
          accessible={label !== undefined}
          role={label === undefined ? undefined : 'img'}
          aria-label={label}
          resizeMode={variant === 'full' ? 'contain' : 'cover'}
          fadeDuration={0}
          style={styles.image}
        />
      )}
      {source.status !== 'ready' && source.status !== 'loading' && (
        <>
          <Icon name={FAILURE_ICONS[source.status]} color="textSecondary" />
          {!hidesFailureText && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {formatMessage(messages[source.status])}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  image: {width: '100%', height: '100%'},
}));
