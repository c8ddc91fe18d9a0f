import {toBase64} from '@exodus/bytes/base64.js';
import type {Session, StoredAccountKey} from '../persistence/AccountStore';
import {createKey} from '../persistence/encryption';
import {createId} from '../persistence/ids';
import type {AppStorage} from '../persistence/storage';
import type {Services} from '../services/services';
import type {AccountSettingsQueue} from './AccountSettingsQueue';
import {type ApiClient, createApiClient, type Schemas} from './apiClient';
import {ApiError, hasApiErrorCode} from './failures';
import {unwrapAccountKey, wrapAccountKey} from './passphrase';
import type {AccountStep} from './syncState';
import type {SyncStateStore} from './SyncStateStore';

/** The session and the account key. The engine runs one method at a time. */
export class Account {
  private session: Session | null = null;
  private key: StoredAccountKey | null = null;

  constructor(
    private readonly services: Services,
    private readonly storage: AppStorage,
    private readonly state: SyncStateStore,
    private readonly settings: AccountSettingsQueue,
  ) {}

  get step(): AccountStep {
    return this.state.get().accountStep;
  }

  /** Derives the step from the stored items, without a request. */
  async load(): Promise<void> {
    const {account} = this.storage;
    this.session = await account.session.read();
    if (!this.session) {
      this.key = null;
      this.state.reset('signedOut');
      return;
    }
    const {userId, token} = this.session;
    const storedKey = await account.accountKey.read();
    this.key = storedKey?.userId === userId ? storedKey : null;
    const ownerUserId = await account.ownerUserId.read();
    const isKeyChecked = this.key && (await account.checkpoint.read());
    let accountStep: AccountStep = isKeyChecked ? 'ready' : 'checkingKey';
    if (token === null) {
      accountStep = 'sessionExpired';
    } else if (ownerUserId !== null && ownerUserId !== userId) {
      accountStep = 'confirmAccountSwitch';
    }
    this.state.update({
      accountStep,
      lastSyncedAt: await account.lastSyncedAt.read(),
    });
  }

  createApi(signal: AbortSignal): ApiClient {
    return createApiClient(this.services, this.getSession().token, signal);
  }

  getKey(): StoredAccountKey {
    if (!this.key) {
      throw new Error(`accountKey is absent at accountStep ${this.step}`);
    }
    return this.key;
  }

  async storeSession({
    sessionToken,
    user,
  }: Schemas['SignInResponse']): Promise<void> {
    const {account} = this.storage;
    const hasNewerHour =
      (await account.ownerUserId.read()) === user.id &&
      (await this.settings.hasPendingReminderHour());
    // Every sign-in leads to a full resync, even if the app is killed now.
    await account.checkpoint.remove();
    await account.session.write({
      userId: user.id,
      token: sessionToken,
      reminderHour: hasNewerHour ? null : user.reminderHour,
    });
    this.state.update({failure: null});
    await this.load();
  }

  async confirmSwitch(): Promise<void> {
    const {account} = this.storage;
    await account.lastSyncedAt.remove();
    await account.ownerUserId.write(this.getSession().userId);
    await this.load();
  }

  /** Compares this phone's key with the server's, and sets the step. */
  async checkKey(api: ApiClient): Promise<void> {
    this.state.update({accountStep: 'checkingKey'});
    const serverKey = await api.getKey();
    const session = this.getSession();
    if (session.reminderHour !== null) {
      if (serverKey) {
        await this.settings.adoptReminderHour(session.reminderHour);
      }
      await this.writeSession({...session, reminderHour: null});
    }
    if (serverKey && serverKey.keyId === this.key?.keyId) {
      await this.storage.account.ownerUserId.write(session.userId);
      this.state.update({accountStep: 'ready'});
      return;
    }
    // Without a checkpoint, a restart asks for the passphrase again.
    await this.storage.account.checkpoint.remove();
    this.state.update({
      accountStep: serverKey ? 'enterPassphrase' : 'createPassphrase',
    });
  }

  async createPassphrase(
    api: ApiClient,
    passphrase: string,
  ): Promise<'done' | 'keyExists'> {
    const {crypto} = this.services;
    const key: StoredAccountKey = {
      userId: this.getSession().userId,
      keyId: createId(crypto),
      key: toBase64(createKey(crypto)),
    };
    try {
      await api.putKey(await wrapAccountKey(crypto, key, passphrase));
    } catch (error) {
      if (!hasApiErrorCode(error, 'key_mismatch')) {
        throw error;
      }
      // The stored key may come from an earlier attempt whose response was lost.
      this.state.update({accountStep: 'enterPassphrase'});
      const outcome = await this.enterPassphrase(api, passphrase);
      return outcome === 'done' ? 'done' : 'keyExists';
    }
    // An account without a key has no records, so it lacks every photo too.
    await this.storage.syncQueue.queueAll({includePhotos: true});
    await this.settings.queueAll();
    await this.storeKey(key);
    return 'done';
  }

  async enterPassphrase(
    api: ApiClient,
    passphrase: string,
  ): Promise<'done' | 'wrongPassphrase'> {
    const serverKey = await api.getKey();
    if (!serverKey) {
      this.state.update({accountStep: 'createPassphrase'});
      throw new ApiError('key_not_found', 'the account no longer has a key');
    }
    const {crypto} = this.services;
    const key = await unwrapAccountKey(crypto, serverKey, passphrase);
    if (key === null) {
      return 'wrongPassphrase';
    }
    const {userId} = this.getSession();
    await this.storeKey({userId, keyId: serverKey.keyId, key});
    this.state.update({restore: {stage: 'records', recordCount: 0}});
    return 'done';
  }

  async changePassphrase(api: ApiClient, passphrase: string): Promise<void> {
    const {crypto} = this.services;
    await api.putKey(await wrapAccountKey(crypto, this.getKey(), passphrase));
  }

  async expireSession(): Promise<void> {
    this.state.update({accountStep: 'sessionExpired'});
    await this.writeSession({...this.getSession(), token: null});
  }

  /** Keeps the account key, so that the same user needs no passphrase again. */
  async removeSession(): Promise<void> {
    await this.storage.account.session.remove();
    await this.load();
  }

  /** After the account is deleted, this phone's data belongs to no user. */
  async removeAccount(): Promise<void> {
    const {account} = this.storage;
    const {userId} = this.getSession();
    await this.removeSession();
    await account.checkpoint.remove();
    if ((await account.ownerUserId.read()) === userId) {
      await account.accountKey.remove();
      await account.lastSyncedAt.remove();
      await account.ownerUserId.remove();
    }
  }

  private getSession(): Session {
    if (!this.session) {
      throw new Error(`session is absent at accountStep ${this.step}`);
    }
    return this.session;
  }

  private async writeSession(session: Session): Promise<void> {
    await this.storage.account.session.write(session);
    this.session = session;
  }

  private async storeKey(key: StoredAccountKey): Promise<void> {
    await this.storage.account.ownerUserId.write(key.userId);
    await this.storage.account.accountKey.write(key);
    this.key = key;
    this.state.update({accountStep: 'ready', failure: null});
  }
}
