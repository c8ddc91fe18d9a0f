import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {ZoomArea} from '../../components/photos/ZoomArea';
import type {Document} from '../../domain/documents/document';
import {FIELD_RADIUS, SCREEN_MARGIN} from '../../helpers/theme';
import {formatNumericDate} from '../../i18n/dates';
import {getDocumentPhotoName, getDocumentTypeName} from '../../i18n/documents';
import {getRegionName} from '../../i18n/regions';
import {messages} from './messages';
import {ValidityBanner} from './ValidityBanner';

interface FieldProps {
  name: keyof typeof messages;
  value: string | null;
}

function KeyField({name, value}: FieldProps): ReactElement | null {
  const {formatMessage} = useIntl();
  return value ? (
    <View accessible style={styles.field}>
      <AppText variant="captionBold" color="textSecondary">
        {formatMessage(messages[name])}
      </AppText>
      <AppText
        variant="bodyBold"
        style={name === 'number' ? styles.number : styles.value}>
        {value}
      </AppText>
    </View>
  ) : null;
}

interface Props {
  document: Document;
  /** False keeps every photo but the first encrypted. */
  showsAllPhotos: boolean;
  onPhotoShown(): void;
  onZoomChange(isZoomed: boolean): void;
}

export function DocumentPage({
  document,
  showsAllPhotos,
  onPhotoShown,
  onZoomChange,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const [isZoomed, setIsZoomed] = useState(false);
  const {photos, type, title, region, issueDate, expiryDate} = document;

  function updateZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  }

  const [firstPhoto, ...otherPhotos] = photos
    .slice(0, showsAllPhotos ? undefined : 1)
    .map((photo, index) => {
      const photoName = getDocumentPhotoName(index);
      return (
        <View key={photo.id} style={styles.photoSection}>
          {index > 0 && (
            <AppText variant="captionBold" color="textSecondary">
              {photoName}
            </AppText>
          )}
          <ZoomArea
            onZoomChange={updateZoom}
            style={[styles.photo, {aspectRatio: photo.width / photo.height}]}>
            <PhotoImage
              photo={photo}
              variant="full"
              label={formatMessage(messages.photoLabel, {
                photo: photoName,
                document: getDocumentTypeName(type),
              })}
              onShown={onPhotoShown}
              style={styles.fill}
            />
          </ZoomArea>
        </View>
      );
    });

  return (
    <>
      <ValidityBanner document={document} />
      <ScrollView
        scrollEnabled={!isZoomed}
        contentContainerStyle={styles.content}>
        {firstPhoto}
        <KeyField name="number" value={document.number} />
        <KeyField name="holderName" value={document.holderName} />
        <KeyField name="authority" value={document.authority} />
        {/* Without a title, the header already shows the region. */}
        <KeyField
          name="region"
          value={title && region && getRegionName(region)}
        />
        <View style={styles.dates}>
          <KeyField
            name="issueDate"
            value={issueDate && formatNumericDate(issueDate)}
          />
          <KeyField
            name="expiryDate"
            value={expiryDate && formatNumericDate(expiryDate)}
          />
        </View>
        {otherPhotos}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12},
  photoSection: {gap: 4},
  photo: {width: '100%', borderRadius: FIELD_RADIUS},
  fill: {flex: 1},
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  field: {flexGrow: 1},
  number: {fontSize: 28, lineHeight: 34},
  value: {fontSize: 19, lineHeight: 24},
});
