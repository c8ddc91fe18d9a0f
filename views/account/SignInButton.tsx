import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useTheme} from '../../helpers/styles';
import {useAction} from '../../helpers/useAction';
import {runAccountCommand} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import type {FailureCause} from '../../sync/syncState';
import {failureMessages, messages} from './messages';

interface Props {
  isOnBrand?: boolean;
  onSignedIn?(): Promise<void>;
}

/** Apple's guidelines allow only a white or a black button. */
export function SignInButton({
  isOnBrand = false,
  onSignedIn,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isOnDark = useTheme().colorScheme === 'dark' || isOnBrand;
  const [failure, setFailure] = useState<FailureCause | 'cancelled' | null>(
    null,
  );

  const signIn = useAction(async () => {
    setFailure(null);
    const outcome = await dispatch(
      runAccountCommand(commands => commands.signIn()),
    );
    if (outcome === 'done') {
      await onSignedIn?.();
    } else {
      // A 401 here refuses Apple's token; no session has expired.
      setFailure(outcome === 'sessionExpired' ? 'failed' : outcome);
    }
  }, formatMessage(messages.commandFailed));

  return (
    <>
      {failure === 'cancelled' && (
        <Banner
          tone="primary"
          message={formatMessage(messages.signInCancelled)}
        />
      )}
      {failure && failure !== 'cancelled' && (
        <Banner
          tone="error"
          message={formatMessage(failureMessages[failure])}
        />
      )}
      <Button
        variant={isOnDark ? 'onBrand' : 'black'}
        icon="apple-filled"
        label={formatMessage(messages.signIn)}
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}
