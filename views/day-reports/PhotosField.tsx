import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {useFormField} from '../../components/forms/useFormField';
import {Icon} from '../../components/Icon';
import {SectionTitle} from '../../components/SectionTitle';
import {Touchable} from '../../components/Touchable';
import {MAX_REPORT_PHOTO_COUNT} from '../../domain/hunts/dayReport';
import type {PhotoDraft} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS} from '../../helpers/theme';
import {useDialogs} from '../../helpers/useDialogs';
import {usePhotoSources} from '../scan/usePhotoSources';
import {messages} from './messages';
import {PhotoGrid} from './PhotoGrid';

export function PhotosField(): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const dialogs = useDialogs();
  const {choosePhotos} = usePhotoSources();
  const {value: photos, setValue} = useFormField<PhotoDraft[]>('photos');
  const max = MAX_REPORT_PHOTO_COUNT;
  const remainingCount = max - photos.length;
  const limitMessage = formatMessage(messages.photoLimitMessage, {max});

  function addPhotos(): void {
    Keyboard.dismiss();
    if (remainingCount > 0) {
      choosePhotos({
        maxCount: remainingCount,
        onPicked: images => setValue([...photos, ...images]),
      });
    } else {
      dialogs.alert({
        title: formatMessage(messages.photoLimitTitle),
        message: limitMessage,
      });
    }
  }

  return (
    <>
      <SectionTitle>
        {formatMessage(messages.photos, {count: photos.length, max})}
      </SectionTitle>
      {remainingCount <= 0 && <Banner tone="primary" message={limitMessage} />}
      <PhotoGrid
        photos={photos}
        onRemove={removedIndex =>
          setValue(photos.filter((_photo, index) => index !== removedIndex))
        }>
        <Touchable onPress={addPhotos} style={styles.addButton}>
          <Icon name="camera" size={28} color="primary" />
          <AppText
            variant="detailStrong"
            color="primary"
            isCentered
            maxFontSizeMultiplier={1.2}>
            {formatMessage(messages.addPhotos)}
          </AppText>
        </Touchable>
      </PhotoGrid>
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  addButton: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
