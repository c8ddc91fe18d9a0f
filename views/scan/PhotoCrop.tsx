import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header, HeaderAction} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {getFullCrop, snapToPixels} from '../../domain/photos/crop';
import type {PhotoDraft, Rectangle} from '../../domain/photos/photo';
import {useNavigation} from '../../helpers/navigation';
import {ThemeContext} from '../../helpers/styles';
import {darkTheme} from '../../helpers/theme';
import {useAction} from '../../helpers/useAction';
import {commonMessages} from '../../i18n/commonMessages';
import {CropArea} from './CropArea';
import {messages} from './messages';

interface Props {
  photo: PhotoDraft;
  initialCrop?: Rectangle;
  /** The screen stays open until it resolves. */
  onConfirm(crop: Rectangle): Promise<void>;
}

export function PhotoCrop({
  photo,
  initialCrop = getFullCrop(photo),
  onConfirm,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [crop, setCrop] = useState(initialCrop);
  const confirm = useAction(async () => {
    await onConfirm(snapToPixels(crop, photo));
    await navigation.close();
  }, formatMessage(messages.editFailed));

  const header = (
    <Header
      variant="close"
      color="text"
      title={formatMessage(messages.crop)}
      action={
        <HeaderAction
          label={formatMessage(messages.wholePhoto)}
          onPress={() => setCrop(getFullCrop(photo))}
        />
      }
    />
  );
  const footer = (
    <>
      <AppText
        variant="detail"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.hint}>
        {formatMessage(messages.cropHint)}
      </AppText>
      <Button
        label={formatMessage(commonMessages.accept)}
        isLoading={confirm.isRunning}
        onPress={confirm.run}
      />
    </>
  );
  return (
    <ThemeContext value={darkTheme}>
      <Screen isScrollable={false} header={header} footer={footer}>
        <CropArea photo={photo} crop={crop} setCrop={setCrop} />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({hint: {marginBottom: 4}});
