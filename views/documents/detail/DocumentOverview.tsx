import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Header, HeaderAction} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import type {Document} from '../../../domain/documents/document';
import {findRenewal} from '../../../domain/documents/renewal';
import {getDocumentStatus} from '../../../domain/documents/status';
import {useNavigation} from '../../../helpers/navigation';
import {commonMessages} from '../../../i18n/commonMessages';
import {formatLongDate} from '../../../i18n/dates';
import {
  getDocumentQualifier,
  getDocumentTypeName,
} from '../../../i18n/documents';
import {selectDocuments} from '../../../store/documents';
import {useAppSelector} from '../../../store/hooks';
import {selectToday} from '../../../store/time';
import {describeValidity} from '../describeValidity';
import {messages} from '../messages';
import {documentDetailScreen, documentEditScreen} from '../screens';
import {useDocumentSources} from '../useDocumentSources';
import {DocumentFacts} from './DocumentFacts';
import {DocumentPhotos} from './DocumentPhotos';

interface Props {
  document: Document;
  onDelete(): void;
}

export function DocumentOverview({document, onDelete}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const renewal = findRenewal(document, useAppSelector(selectDocuments));
  const {chooseSource} = useDocumentSources(document.id);
  const qualifier = getDocumentQualifier(document);
  const {tone, label, detail} = describeValidity(document, today);
  const status = getDocumentStatus(document, today);
  const isEnding = status === 'expiring' || status === 'expired';
  const isRenewalDue = isEnding && !renewal;

  function openForm(): void {
    navigation.open(documentEditScreen, {documentId: document.id});
  }

  const header = (
    <Header
      variant="back"
      title={formatMessage(messages.detailTitle)}
      action={
        <HeaderAction
          label={formatMessage(commonMessages.edit)}
          onPress={openForm}
        />
      }
    />
  );
  const renewButton = (
    <Button
      variant={isRenewalDue ? 'primary' : 'secondary'}
      icon="sync"
      label={formatMessage(messages.renew)}
      onPress={chooseSource}
    />
  );
  return (
    <Screen header={header} footer={isRenewalDue && renewButton}>
      <View>
        <AppText role="heading" variant="display">
          {getDocumentTypeName(document.type)}
        </AppText>
        {qualifier ? (
          <AppText variant="bodyStrong" color="textSecondary">
            {qualifier}
          </AppText>
        ) : null}
      </View>
      <View style={styles.validity}>
        <Badge tone={tone} label={label} />
        {detail && (
          <AppText variant="detailStrong" color={tone}>
            {detail}
          </AppText>
        )}
      </View>
      {isEnding && renewal?.expiryDate && (
        <Banner
          tone="success"
          title={formatMessage(messages.renewalSaved)}
          message={formatMessage(messages.renewalSavedDetail, {
            date: formatLongDate(renewal.expiryDate, today),
          })}
          onPress={() =>
            navigation.open(documentDetailScreen, {documentId: renewal.id})
          }
        />
      )}
      <DocumentPhotos photos={document.photos} onEdit={openForm} />
      <DocumentFacts document={document} />
      {!isRenewalDue && renewButton}
      <Button
        variant="destructive"
        icon="delete"
        label={formatMessage(messages.deleteDocument)}
        onPress={onDelete}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  validity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});
