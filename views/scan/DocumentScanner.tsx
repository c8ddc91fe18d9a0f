import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {
  getGuide,
  type GuideShape,
  mapGuideToFrame,
} from '../../domain/photos/crop';
import type {JpegImage, Size} from '../../domain/photos/photo';
import {ThemeContext} from '../../helpers/styles';
import {darkTheme} from '../../helpers/theme';
import {useAction} from '../../helpers/useAction';
import {getDocumentPhotoName} from '../../i18n/documents';
import {useAppDispatch} from '../../store/hooks';
import {type Capture, createCapture} from '../../store/scanImages';
import {CameraAction} from './CameraAction';
import {CameraFallback} from './CameraFallback';
import {CaptureReview} from './CaptureReview';
import {EdgeGuide} from './EdgeGuide';
import {messages} from './messages';
import {useCameraAccess} from './useCameraAccess';
import {useFileImport} from './useFileImport';
import {useLibraryImport} from './useLibraryImport';
import {Viewfinder} from './Viewfinder';

const GUIDE_SHAPES: GuideShape[] = ['card', 'sheet'];

interface Props {
  /** The position in the document of the first photo to take. */
  firstPhotoIndex: number;
  maxCount: number;
  /** Leaves the screen. `images` is empty only after choosing manual entry. */
  onFinish(images: JpegImage[]): Promise<void>;
  offersManualEntry?: boolean;
}

/** Photographs a document inside an edge guide: its front, then optionally its back. */
export function DocumentScanner({
  firstPhotoIndex,
  maxCount,
  onFinish,
  offersManualEntry = false,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const access = useCameraAccess();
  const importFromLibrary = useLibraryImport();
  const importFile = useFileImport();
  const [shape, setShape] = useState<GuideShape>('card');
  const [front, setFront] = useState<JpegImage | null>(null);
  const [capture, setCapture] = useState<Capture | null>(null);
  const leaveScreen = useLeaveGuard(front !== null || capture !== null);
  const finish = useAction(
    (images: JpegImage[]) => onFinish(front ? [front, ...images] : images),
    formatMessage(messages.importFailed),
  ).run;

  const takenCount = front ? 1 : 0;
  const request = {maxCount: maxCount - takenCount, onPicked: finish};
  const hasTwoSides = firstPhotoIndex === 0 && maxCount > 1;
  const photoName = getDocumentPhotoName(firstPhotoIndex + takenCount);
  const title = hasTwoSides
    ? formatMessage(messages.sidePosition, {
        photoName,
        position: takenCount + 1,
      })
    : photoName;

  async function cropFrame(frame: JpegImage, viewSize: Size): Promise<void> {
    const crop = mapGuideToFrame(getGuide(viewSize, shape), viewSize, frame);
    setCapture(await dispatch(createCapture(frame, crop)));
  }

  if (capture) {
    const startBack = (): void => {
      setFront(capture.photo);
      setCapture(null);
    };
    return (
      <CaptureReview
        title={title}
        capture={capture}
        onChange={setCapture}
        onRetake={() => setCapture(null)}
        onAccept={() => finish([capture.photo])}
        onAddBack={hasTwoSides && !front ? startBack : undefined}
        onLeave={leaveScreen}
      />
    );
  }
  if (access.status === 'denied' || access.status === 'unavailable') {
    return (
      <CameraFallback access={access} onLeave={leaveScreen}>
        <Button
          icon="picture"
          label={formatMessage(messages.useLibrary)}
          onPress={() => importFromLibrary(request)}
        />
        {(front || offersManualEntry) && (
          <Button
            variant="secondary"
            label={formatMessage(
              front ? messages.skipBack : messages.enterManually,
            )}
            onPress={() => finish([])}
          />
        )}
        <Button
          variant="secondary"
          label={formatMessage(messages.useFile)}
          onPress={() => importFile(request)}
        />
      </CameraFallback>
    );
  }
  return (
    <Viewfinder
      title={title}
      access={access}
      onCapture={cropFrame}
      onLeave={leaveScreen}
      renderGuide={viewSize => (
        <EdgeGuide
          viewSize={viewSize}
          shape={shape}
          hint={formatMessage(front ? messages.backHint : messages.guideHint)}
        />
      )}
      options={
        <ThemeContext value={darkTheme}>
          <View style={styles.shapes}>
            <SegmentedControl
              label={formatMessage(messages.guideShape)}
              options={GUIDE_SHAPES.map(value => ({
                value,
                label: formatMessage(messages[value]),
              }))}
              value={shape}
              onChange={setShape}
            />
          </View>
        </ThemeContext>
      }
      leadingAction={
        <CameraAction
          icon="picture"
          label={formatMessage(messages.library)}
          onPress={() => importFromLibrary(request)}
        />
      }
      trailingAction={
        <CameraAction
          icon={front ? 'arrow-right' : 'file-pdf'}
          label={formatMessage(front ? messages.skipBack : messages.file)}
          onPress={() => (front ? finish([]) : importFile(request))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  shapes: {minWidth: 200, alignSelf: 'center'},
});
