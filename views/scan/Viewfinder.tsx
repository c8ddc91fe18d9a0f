import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import type {JpegImage, Size} from '../../domain/photos/photo';
import {useIsScreenVisible, useStatusBarStyle} from '../../helpers/navigation';
import {createUseStyles, useTheme} from '../../helpers/styles';
import {useAction} from '../../helpers/useAction';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import {useServices} from '../../services/context';
import type {CameraHandle} from '../../services/media';
import {messages} from './messages';
import type {CameraAccess} from './useCameraAccess';

interface Props {
  title: string;
  access: CameraAccess;
  /** `frame` is the whole picture, of which `viewSize` showed a cover crop. */
  onCapture(frame: JpegImage, viewSize: Size): void | Promise<void>;
  onLeave(): void;
  /** Drawn over the picture. Without it, the bars get their own backdrop. */
  renderGuide?(viewSize: Size): ReactNode;
  /** Shown above the shutter. */
  options?: ReactNode;
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
}

/** The full-screen camera with its torch and shutter. */
export function Viewfinder({
  title,
  access,
  onCapture,
  onLeave,
  renderGuide,
  options,
  leadingAction,
  trailingAction,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {camera} = useServices();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isScreenVisible = useIsScreenVisible();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [viewSize, setViewSize] = useState<Size>(windowSize);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useStatusBarStyle('light');

  const capture = useAction(async () => {
    if (cameraRef.current) {
      await onCapture(await cameraRef.current.capture(), viewSize);
    }
  }, formatMessage(messages.captureFailed));

  const barStyle = !renderGuide && styles.backdrop;
  return (
    <View
      onLayout={({nativeEvent}) => setViewSize(nativeEvent.layout)}
      style={styles.screen}>
      <View style={styles.picture}>
        {access.status === 'granted' && (
          <camera.View
            ref={cameraRef}
            isActive={isScreenVisible && isAppActive}
            isTorchOn={isTorchOn}
            onError={access.markUnavailable}
          />
        )}
      </View>
      {renderGuide?.(viewSize)}
      <View style={[barStyle, {paddingTop: insets.top}]}>
        <Header
          variant="close"
          color="white"
          title={title}
          onLeave={onLeave}
          action={
            <IconButton
              icon={isTorchOn ? 'thunderbolt-filled' : 'thunderbolt'}
              label={formatMessage(
                isTorchOn ? messages.turnTorchOff : messages.turnTorchOn,
              )}
              color={isTorchOn ? 'accent' : 'white'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      </View>
      <View
        style={[
          styles.controls,
          barStyle,
          {paddingBottom: Math.max(insets.bottom, 8)},
        ]}>
        {options}
        <View style={styles.shutterRow}>
          <View style={styles.side}>{leadingAction}</View>
          <Touchable
            aria-label={formatMessage(messages.takePhoto)}
            aria-busy={capture.isRunning}
            onPress={capture.run}
            style={styles.shutterRing}>
            <View style={styles.shutter}>
              {capture.isRunning && (
                <ActivityIndicator aria-hidden color={colors.black} />
              )}
            </View>
          </Touchable>
          <View style={styles.side}>{trailingAction}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  picture: {position: 'absolute', width: '100%', height: '100%'},
  backdrop: {backgroundColor: colors.scrim},
  controls: {gap: 12, paddingTop: 12},
  shutterRow: {flexDirection: 'row', alignItems: 'center'},
  side: {flex: 1, alignItems: 'center'},
  shutterRing: {
    width: 78,
    height: 78,
    padding: 4,
    borderRadius: 39,
    borderWidth: 4,
    borderColor: colors.white,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: 31,
    backgroundColor: colors.white,
  },
}));
