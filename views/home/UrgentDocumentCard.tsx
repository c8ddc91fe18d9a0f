import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {
  DOCUMENT_STATUS_TONES,
  DOCUMENT_TYPE_ICONS,
} from '../../components/documentAppearance';
import {ListRow} from '../../components/ListRow';
import {countDaysBetween} from '../../domain/calendarDate';
import {getDocumentStatus} from '../../domain/documents/status';
import {getMostUrgentDocument} from '../../domain/documents/summary';
import {useNavigation} from '../../helpers/navigation';
import {formatLongDate} from '../../i18n/dates';
import {getDocumentName} from '../../i18n/documents';
import {selectDocuments} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {documentDetailScreen} from '../documents/screens';
import {messages} from './messages';

export function UrgentDocumentCard(): ReactElement | null {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const urgentDocument = getMostUrgentDocument(
    useAppSelector(selectDocuments),
    today,
  );
  if (!urgentDocument?.expiryDate) {
    return null;
  }

  const {id, type, expiryDate} = urgentDocument;
  const status = getDocumentStatus(urgentDocument, today);
  const isExpired = status === 'expired';
  const badgeLabel =
    status === 'expiring'
      ? formatMessage(messages.daysLeft, {
          count: countDaysBetween(today, expiryDate),
        })
      : formatMessage(isExpired ? messages.expired : messages.valid, {
          count: 1,
        });
  return (
    <Card>
      <ListRow
        icon={DOCUMENT_TYPE_ICONS[type]}
        title={getDocumentName(urgentDocument)}
        subtitle={formatMessage(
          isExpired ? messages.expiredOn : messages.expiresOn,
          {date: formatLongDate(expiryDate, today)},
        )}
        badge={
          <Badge tone={DOCUMENT_STATUS_TONES[status]} label={badgeLabel} />
        }
        onPress={() => navigation.open(documentDetailScreen, {documentId: id})}
      />
    </Card>
  );
}
