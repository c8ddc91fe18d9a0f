import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useLeaveGuard} from '../../../components/forms/useLeaveGuard';
import {Header} from '../../../components/Header';
import {PhotoImage} from '../../../components/photos/PhotoImage';
import {Screen} from '../../../components/Screen';
import type {ParsedDocument} from '../../../domain/ocr/parseDocumentPages';
import {fitInside} from '../../../domain/photos/crop';
import type {JpegImage} from '../../../domain/photos/photo';
import {FIELD_RADIUS} from '../../../helpers/theme';
import {useAppDispatch} from '../../../store/hooks';
import {recognizeDocument} from '../../../store/scan';
import {BatchProgress} from '../../scan/BatchProgress';
import {messages} from '../messages';

/** As fractions of the window. */
const PHOTO_BOX = {width: 0.7, height: 0.2};

interface Props {
  title: string;
  /** At least one. */
  images: JpegImage[];
  /** Receives null when recognition fails. */
  onComplete(parsed: ParsedDocument | null): void;
  onSkip(): void;
}

/** Takes the form's place while the text of `images` is recognised. */
export function RecognitionProgress({
  title,
  images,
  onComplete,
  onSkip,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const leaveScreen = useLeaveGuard(true);
  const {width, height} = useWindowDimensions();
  const [front] = images;
  const photoSize = fitInside(front, {
    width: width * PHOTO_BOX.width,
    height: height * PHOTO_BOX.height,
  });
  const label = formatMessage(messages.recognizing);
  return (
    <Screen
      header={<Header variant="close" title={title} onLeave={leaveScreen} />}>
      <View style={styles.content}>
        <PhotoImage
          photo={front}
          variant="full"
          style={[styles.photo, photoSize]}
        />
        <AppText role="heading" variant="title" isCentered>
          {label}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {formatMessage(messages.recognizingDetail)}
        </AppText>
        <BatchProgress
          label={label}
          totalCount={images.length}
          runBatch={options => dispatch(recognizeDocument(images, options))}
          onComplete={onComplete}
        />
        {/* Not in the footer, where "Continuar" was and "Guardar" is about to be. */}
        <Button
          variant="secondary"
          label={formatMessage(messages.skipRecognition)}
          onPress={onSkip}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: 6, paddingBottom: 48},
  photo: {alignSelf: 'center', marginBottom: 14, borderRadius: FIELD_RADIUS},
});
