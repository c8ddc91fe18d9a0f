import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../../helpers/useDialogs';
import {selectSyncState, syncNow} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {describeLastSync} from './describeSyncState';
import {messages, statusMessages} from './messages';
import {
  accountSetupScreen,
  changePassphraseScreen,
  deleteDataScreen,
} from './screens';
import {SyncStatusPanel} from './SyncStatusPanel';
import {useAccountAction} from './useAccountAction';

export function Account(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const today = useAppSelector(selectToday);
  const {accountStep, status, lastSyncedAt} = useAppSelector(selectSyncState);
  const needsSetup = status === 'actionRequired' || status === 'off';

  const signOut = useAccountAction(async commands => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.signOutTitle),
      message: formatMessage(messages.signOutMessage),
      confirmLabel: formatMessage(messages.signOut),
    });
    const outcome = isConfirmed ? await commands.signOut() : 'cancelled';
    if (outcome === 'done') {
      await navigation.close();
    }
    return outcome;
  });

  return (
    <Screen
      header={<Header variant="back" title={formatMessage(messages.title)} />}>
      <SectionTitle>{formatMessage(messages.backup)}</SectionTitle>
      <SyncStatusPanel
        onPress={
          needsSetup ? () => navigation.open(accountSetupScreen) : undefined
        }
      />
      <Card>
        <ListRow
          icon="history"
          title={formatMessage(statusMessages.lastSync)}
          subtitle={describeLastSync(lastSyncedAt, today)}
        />
      </Card>
      {!needsSetup && (
        <Button
          icon="sync"
          label={formatMessage(messages.syncNow)}
          isLoading={status === 'syncing'}
          onPress={() => dispatch(syncNow())}
        />
      )}

      <SectionTitle>{formatMessage(messages.appleAccount)}</SectionTitle>
      <Card>
        {accountStep === 'ready' && (
          <ListRow
            icon="key"
            title={formatMessage(messages.changePassphrase)}
            onPress={() => navigation.open(changePassphraseScreen)}
          />
        )}
        <ListRow
          icon="logout"
          title={formatMessage(messages.signOut)}
          trailing={null}
          onPress={signOut.run}
        />
        <ListRow
          icon="delete"
          title={formatMessage(messages.deleteAccount)}
          isDestructive
          onPress={() => navigation.open(deleteDataScreen)}
        />
      </Card>
    </Screen>
  );
}
