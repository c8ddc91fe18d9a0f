import {useNavigation} from '../../helpers/navigation';
import {selectSyncState} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {accountScreen, accountSetupScreen} from './screens';

/** Returns the function that opens the account, or the step that sync waits for. */
export function useOpenAccount(): () => Promise<void> {
  const navigation = useNavigation();
  const {status} = useAppSelector(selectSyncState);
  const needsSetup = status === 'off' || status === 'actionRequired';
  return () => navigation.open(needsSetup ? accountSetupScreen : accountScreen);
}
