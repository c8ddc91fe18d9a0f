import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../helpers/navigation';
import {selectHasAccount} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {exportScreen} from '../archive/screens';
import {deletionMessages} from './messages';
import {useDeleteData} from './useDeleteData';

export function DeleteData(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const hasAccount = useAppSelector(selectHasAccount);
  const {deleteData, isDeleting} = useDeleteData();

  if (isDeleting) {
    return (
      <Screen>
        <LoadingState message={formatMessage(deletionMessages.deleting)} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header variant="close" title={formatMessage(deletionMessages.title)} />
      }>
      <EmptyState
        icon="delete"
        title={formatMessage(deletionMessages.heading)}
        message={formatMessage(deletionMessages.explanation)}>
        <Button
          variant="secondary"
          icon="export"
          label={formatMessage(deletionMessages.exportFirst)}
          onPress={() => navigation.open(exportScreen)}
        />
        {hasAccount ? (
          <Card>
            <ListRow
              icon="mobile"
              isDestructive
              title={formatMessage(deletionMessages.phoneOnly)}
              subtitle={formatMessage(deletionMessages.phoneOnlyDetail)}
              onPress={() => deleteData('phone')}
            />
            <ListRow
              icon="cloud"
              isDestructive
              title={formatMessage(deletionMessages.everywhere)}
              subtitle={formatMessage(deletionMessages.everywhereDetail)}
              onPress={() => deleteData('everywhere')}
            />
          </Card>
        ) : (
          <Button
            variant="destructive"
            label={formatMessage(deletionMessages.deleteAll)}
            onPress={() => deleteData('phone')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
