import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {DOCUMENT_TYPE_ICONS} from '../../components/documentAppearance';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import type {Document} from '../../domain/documents/document';
import {useNavigation} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {getDocumentQualifier, getDocumentTypeName} from '../../i18n/documents';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {describeValidity} from './describeValidity';
import {DocumentThumbnail} from './DocumentThumbnail';
import {messages} from './messages';
import {documentDetailScreen} from './screens';

/** The section already names the type, so the row prefers what tells it apart. */
function getRowTitle(document: Document): string {
  const {type, title, holderName} = document;
  const qualifier =
    type === 'idCard' ? title || holderName : getDocumentQualifier(document);
  return qualifier || getDocumentTypeName(type);
}

export const DocumentRow = memo(function DocumentRowContent({
  document,
}: {
  document: Document;
}): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const {id, type, number, photos} = document;
  const {tone, label, detail} = describeValidity(
    document,
    useAppSelector(selectToday),
  );
  const thumbnail =
    photos.length > 0 ? (
      <DocumentThumbnail
        photo={photos[0]}
        hidesFailureText
        style={styles.thumbnail}
      />
    ) : (
      <View style={[styles.thumbnail, styles.placeholder]}>
        <Icon name={DOCUMENT_TYPE_ICONS[type]} color="primary" />
      </View>
    );
  return (
    <ListRow
      leading={!hasLargeText && thumbnail}
      title={getRowTitle(document)}
      subtitle={
        detail ?? (number && formatMessage(messages.shortNumber, {number}))
      }
      badge={<Badge tone={tone} label={label} />}
      onPress={() => navigation.open(documentDetailScreen, {documentId: id})}
    />
  );
});

const useStyles = createUseStyles(({colors}) => ({
  thumbnail: {width: 62, borderRadius: 6},
  placeholder: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
