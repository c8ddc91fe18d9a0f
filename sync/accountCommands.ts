import {toHex} from '@exodus/bytes/hex.js';
import {type ApiClient, createApiClient} from './apiClient';
import {isPassphraseLongEnough} from './passphrase';
import type {SyncDependencies} from './runSync';
import type {SyncScheduler} from './SyncScheduler';
import type {AccountStep, FailureCause} from './syncState';

const NONCE_BYTES = 32;

type Outcome<Specific extends string = never> = Promise<
  'done' | Specific | FailureCause
>;

/**
 * No command rejects: each resolves `done`, an outcome of its own, or a
 * `FailureCause`. By then `getState().accountStep` names the next screen. A
 * command resolves `failed` at a step for which it is not meant.
 */
export interface AccountCommands {
  /** Opens Apple's sheet, starts a session and checks the account's key. */
  signIn(): Outcome<'cancelled'>;
  /** At `confirmAccountSwitch`: merges this phone's data into the account. */
  confirmAccountSwitch(): Outcome;
  /**
   * At `createPassphrase`. `keyExists`: another phone created one first, and
   * the step is now `enterPassphrase`. Key derivation takes some seconds.
   */
  createPassphrase(passphrase: string): Outcome<'tooShort' | 'keyExists'>;
  /** At `enterPassphrase`. After `done`, follow `getState().restore`. */
  enterPassphrase(passphrase: string): Outcome<'wrongPassphrase'>;
  /** At `ready`. It needs no old passphrase, and other phones keep syncing. */
  changePassphrase(passphrase: string): Outcome<'tooShort'>;
  /**
   * For a forgotten passphrase: deletes the account on the server, keeps this
   * phone's data, and opens Apple's sheet to start a new account, which leads to
   * `createPassphrase`. If that sign-in does not finish, the step is `signedOut`.
   */
  resetServerCopy(): Outcome<'cancelled'>;
  /** Keeps this phone's data, and also works offline. */
  signOut(): Outcome;
  /**
   * Deletes the account on the server and signs out. Only after `done`, the
   * caller wipes the phone: `stop()`, then `storage.wipe()`.
   */
  deleteAccount(): Outcome;
}

export function createAccountCommands(
  {account, services}: SyncDependencies,
  scheduler: SyncScheduler,
  handleError: (error: unknown) => Promise<FailureCause>,
): AccountCommands {
  function runCommand<Result>(
    command: (signal: AbortSignal) => Promise<Result>,
    signal: AbortSignal = scheduler.commandSignal,
  ): Promise<Result | FailureCause> {
    return scheduler.runCommand(async () => {
      try {
        if (account.step === 'loading') {
          await account.load();
        }
        return await command(signal);
      } catch (error) {
        return handleError(error);
      }
    });
  }

  function runAtStep<Result>(
    step: AccountStep,
    command: (api: ApiClient) => Promise<Result>,
  ): Promise<Result | FailureCause> {
    return runCommand(async signal => {
      if (account.step !== step) {
        return account.step === 'sessionExpired' ? 'sessionExpired' : 'failed';
      }
      return command(account.createApi(signal));
    });
  }

  /**
   * A failure leaves the step at `checkingKey`, where sync retries it. So does
   * an engine that has not started: nothing listens for the reminder hour yet.
   */
  async function checkKey(api: ApiClient): Promise<'done'> {
    if (account.step === 'checkingKey' && scheduler.isStarted) {
      await account.checkKey(api).catch(handleError);
    }
    return 'done';
  }

  async function signIn(): Outcome<'cancelled'> {
    const {appleSignIn, crypto, network, system} = services;
    const signal = scheduler.commandSignal;
    const nonce = toHex(crypto.getRandomBytes(NONCE_BYTES));
    try {
      if (!(await network.isConnected())) {
        return 'offline';
      }
      const credential = await appleSignIn.signIn(nonce);
      if (!credential) {
        return 'cancelled';
      }
      return await runCommand(async () => {
        const response = await createApiClient(services, null, signal).signIn({
          ...credential,
          nonce,
          deviceName: system.deviceModel,
        });
        await account.storeSession(response);
        return checkKey(account.createApi(signal));
      }, signal);
    } catch (error) {
      return handleError(error);
    }
  }

  function signOut(): Outcome {
    return runCommand(async signal => {
      if (account.step !== 'signedOut') {
        const api = account.createApi(signal);
        await account.removeSession();
        // A session that the server is not told about expires unused.
        await api.signOut().catch(() => undefined);
      }
      return 'done' as const;
    });
  }

  function deleteAccount(): Outcome {
    return runCommand(async signal => {
      await account.createApi(signal).deleteAccount();
      await account.removeAccount().catch(() => {
        // The account is gone either way, and a session left here gets a 401.
      });
      return 'done' as const;
    });
  }

  return {
    signIn,
    confirmAccountSwitch: () =>
      runAtStep('confirmAccountSwitch', async api => {
        await account.confirmSwitch();
        return checkKey(api);
      }),
    createPassphrase: async passphrase =>
      isPassphraseLongEnough(passphrase)
        ? runAtStep('createPassphrase', api =>
            account.createPassphrase(api, passphrase),
          )
        : 'tooShort',
    enterPassphrase: passphrase =>
      runAtStep('enterPassphrase', api =>
        account.enterPassphrase(api, passphrase),
      ),
    changePassphrase: async passphrase =>
      isPassphraseLongEnough(passphrase)
        ? runAtStep('ready', async api => {
            await account.changePassphrase(api, passphrase);
            return 'done' as const;
          })
        : 'tooShort',
    async resetServerCopy() {
      const outcome = await deleteAccount();
      return outcome === 'done' ? signIn() : outcome;
    },
    signOut,
    deleteAccount,
  };
}
