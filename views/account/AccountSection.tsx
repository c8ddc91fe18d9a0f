import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../helpers/navigation';
import {selectHasAccount, selectSyncState} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {describeLastSync, describeSyncState} from './describeSyncState';
import {messages} from './messages';
import {accountScreen} from './screens';
import {useOpenAccount} from './useOpenAccount';

/** The account rows of Settings. */
export function AccountSection(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const syncState = useAppSelector(selectSyncState);
  const hasAccount = useAppSelector(selectHasAccount);
  const openAccount = useOpenAccount();
  const {tone, label, detail} = describeSyncState(syncState);

  if (!hasAccount) {
    return (
      <Card>
        <ListRow
          icon="apple"
          title={formatMessage(messages.signIn)}
          subtitle={detail}
          onPress={openAccount}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="apple"
        title={formatMessage(messages.appleAccount)}
        onPress={() => navigation.open(accountScreen)}
      />
      <ListRow
        icon="cloud-sync"
        title={formatMessage(messages.backup)}
        subtitle={describeLastSync(syncState.lastSyncedAt, today)}
        badge={<Badge tone={tone} label={label} />}
        onPress={openAccount}
      />
    </Card>
  );
}
