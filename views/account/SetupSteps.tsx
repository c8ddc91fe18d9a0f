import type {ComponentProps, ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/commonMessages';
import {runAccountCommand, selectSyncState, syncNow} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {failureMessages, messages, passphraseMessages} from './messages';
import {NewPassphraseForm} from './NewPassphraseForm';
import {SignInButton} from './SignInButton';
import {SyncStatusPanel} from './SyncStatusPanel';
import {useAccountAction} from './useAccountAction';

function SetupHeader(): ReactElement {
  const {formatMessage} = useIntl();
  return <Header variant="close" title={formatMessage(messages.backup)} />;
}

function StepScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen header={<SetupHeader />}>
      <EmptyState {...props} />
    </Screen>
  );
}

export function SignInStep(): ReactElement {
  const {formatMessage} = useIntl();
  const isSessionExpired =
    useAppSelector(selectSyncState).accountStep === 'sessionExpired';
  return (
    <StepScreen
      icon="cloud-sync"
      title={formatMessage(
        isSessionExpired ? messages.signInAgainTitle : messages.signInTitle,
      )}
      message={formatMessage(
        isSessionExpired
          ? failureMessages.sessionExpired
          : messages.signInMessage,
      )}>
      <SignInButton />
    </StepScreen>
  );
}

export function AccountSwitchStep(): ReactElement {
  const {formatMessage} = useIntl();
  const confirm = useAccountAction(commands => commands.confirmAccountSwitch());
  const decline = useAccountAction(commands => commands.signOut());
  return (
    <StepScreen
      icon="swap"
      title={formatMessage(messages.switchTitle)}
      message={formatMessage(messages.switchMessage)}>
      <Button
        label={formatMessage(messages.switchConfirm)}
        isLoading={confirm.isRunning}
        onPress={confirm.run}
      />
      <Button
        variant="secondary"
        label={formatMessage(messages.switchDecline)}
        isLoading={decline.isRunning}
        onPress={decline.run}
      />
    </StepScreen>
  );
}

export function KeyCheckStep(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {status, failure} = useAppSelector(selectSyncState);
  if (status !== 'failed' && status !== 'offline') {
    return (
      <Screen header={<SetupHeader />}>
        <LoadingState message={formatMessage(messages.checkingKey)} />
      </Screen>
    );
  }
  return (
    <StepScreen
      icon="disconnect"
      title={formatMessage(messages.checkingKeyFailed)}
      message={formatMessage(failureMessages[failure ?? 'offline'])}>
      <Button
        label={formatMessage(commonMessages.retry)}
        onPress={() => dispatch(syncNow())}
      />
    </StepScreen>
  );
}

export function CreatePassphraseStep(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <NewPassphraseForm
      heading={formatMessage(passphraseMessages.createHeading)}
      explanation={formatMessage(passphraseMessages.createExplanation)}
      onSubmit={passphrase =>
        dispatch(
          runAccountCommand(commands => commands.createPassphrase(passphrase)),
        )
      }
    />
  );
}

export function ReadyStep(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const isRestoring = useAppSelector(selectSyncState).restore !== null;
  return (
    <StepScreen
      icon={isRestoring ? 'cloud-download' : 'cloud-sync'}
      title={formatMessage(
        isRestoring ? messages.restoringTitle : messages.readyTitle,
      )}
      message={formatMessage(
        isRestoring ? messages.restoringMessage : messages.readyMessage,
      )}>
      <SyncStatusPanel />
      <Button
        label={formatMessage(messages.continue)}
        onPress={navigation.close}
      />
    </StepScreen>
  );
}
