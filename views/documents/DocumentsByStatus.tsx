import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {
  filterByStatusGroup,
  type StatusGroup,
} from '../../domain/documents/summary';
import {useNavigation} from '../../helpers/navigation';
import {selectDocuments} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {DocumentSections} from './DocumentSections';
import {
  emptyStatusMessages,
  emptyStatusTitleMessages,
  messages,
  statusTitleMessages,
} from './messages';
import {documentListScreen} from './screens';

interface Props {
  status: StatusGroup;
}

export function DocumentsByStatus({status}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const documents = filterByStatusGroup(
    useAppSelector(selectDocuments),
    status,
    useAppSelector(selectToday),
  );

  async function showAllDocuments(): Promise<void> {
    await navigation.close();
    await navigation.selectTab(documentListScreen);
  }

  const title = formatMessage(statusTitleMessages[status]);
  const isEmpty = documents.length === 0;
  return (
    <Screen
      header={<Header variant="back" title={title} />}
      isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon={status === 'valid' ? 'idcard' : 'check-circle'}
          title={formatMessage(emptyStatusTitleMessages[status])}
          message={formatMessage(emptyStatusMessages[status])}>
          <Button
            variant="secondary"
            label={formatMessage(messages.showAll)}
            onPress={showAllDocuments}
          />
        </EmptyState>
      ) : (
        <DocumentSections documents={documents} />
      )}
    </Screen>
  );
}
