import {type ComponentType, type ReactElement, useEffect} from 'react';
import {completeWelcomeIfSignedIn, selectSyncState} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {AccountStep} from '../../sync/syncState';
import {EnterPassphraseStep} from './EnterPassphraseStep';
import {
  AccountSwitchStep,
  CreatePassphraseStep,
  KeyCheckStep,
  ReadyStep,
  SignInStep,
} from './SetupSteps';

const STEP_COMPONENTS: Record<AccountStep, ComponentType> = {
  loading: KeyCheckStep,
  signedOut: SignInStep,
  sessionExpired: SignInStep,
  confirmAccountSwitch: AccountSwitchStep,
  checkingKey: KeyCheckStep,
  createPassphrase: CreatePassphraseStep,
  enterPassphrase: EnterPassphraseStep,
  ready: ReadyStep,
};

/** Follows the sync engine from sign-in to the first sync. It may be closed at any step. */
export function AccountSetup(): ReactElement {
  const dispatch = useAppDispatch();
  const Step = STEP_COMPONENTS[useAppSelector(selectSyncState).accountStep];
  // Leaving Welcome replaces the root and its modals, so it waits until this one closes.
  useEffect(() => () => dispatch(completeWelcomeIfSignedIn()), [dispatch]);
  return <Step />;
}
