import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../helpers/navigation';
import {ThemeContext} from '../../helpers/styles';
import {darkTheme, SCREEN_MARGIN} from '../../helpers/theme';
import {useAction} from '../../helpers/useAction';
import {useAppDispatch} from '../../store/hooks';
import {
  type Capture,
  createCapture,
  rotateCapture,
} from '../../store/scanImages';
import {CameraAction} from './CameraAction';
import {messages} from './messages';
import {photoCropScreen} from './screens';

interface Props {
  title: string;
  capture: Capture;
  onChange(capture: Capture): void;
  onRetake(): void;
  onAccept(): void;
  /** Accepts the photo and returns to the camera. */
  onAddBack?(): void;
  onLeave(): void;
}

export function CaptureReview({
  title,
  capture,
  onChange,
  onRetake,
  onAccept,
  onAddBack,
  onLeave,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const rotation = useAction(
    async () => onChange(await dispatch(rotateCapture(capture))),
    formatMessage(messages.editFailed),
  );

  function adjustCrop(): void {
    navigation.open(photoCropScreen, {
      photo: capture.frame,
      initialCrop: capture.crop,
      onConfirm: async crop =>
        onChange(await dispatch(createCapture(capture.frame, crop))),
    });
  }

  // `onAddBack` comes first, so that its double tap misses the camera's shutter.
  const footer = (
    <>
      {onAddBack && (
        <Button
          variant="secondary"
          icon="camera"
          label={formatMessage(messages.addBack)}
          isDisabled={rotation.isRunning}
          onPress={onAddBack}
        />
      )}
      <Button
        label={formatMessage(messages.usePhoto)}
        isLoading={rotation.isRunning}
        onPress={onAccept}
      />
    </>
  );
  return (
    <ThemeContext value={darkTheme}>
      <Screen
        isScrollable={false}
        header={
          <Header
            variant="close"
            color="text"
            title={title}
            onLeave={onLeave}
          />
        }
        footer={footer}>
        <PhotoImage
          photo={capture.photo}
          variant="full"
          label={title}
          style={styles.photo}
        />
        <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.3}>
          {formatMessage(messages.reviewHint)}
        </AppText>
        <View style={[styles.tools, rotation.isRunning && styles.busyTools]}>
          <CameraAction
            icon="camera"
            label={formatMessage(messages.retake)}
            onPress={onRetake}
          />
          <CameraAction
            icon="rotate-right"
            label={formatMessage(messages.rotate)}
            onPress={rotation.run}
          />
          <CameraAction
            icon="expand"
            label={formatMessage(messages.crop)}
            onPress={adjustCrop}
          />
        </View>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  photo: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    backgroundColor: 'transparent',
  },
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 12,
  },
  busyTools: {opacity: 0.45, pointerEvents: 'none'},
});
