import pLimit from 'p-limit';
import type {
  AccountSettings,
  AccountStore,
  SettingsState,
} from '../persistence/AccountStore';
import {createEmitter} from '../services/emitter';
import type {ApiClient} from './apiClient';

type SettingsUpdate = Partial<AccountSettings>;

/** Returns the values of `update` that differ from those of `base`. */
function getDifference(
  update: SettingsUpdate,
  base: SettingsUpdate,
): SettingsUpdate {
  return Object.fromEntries(
    Object.entries(update).filter(
      ([name, value]) => value !== base[name as keyof AccountSettings],
    ),
  );
}

function isEmpty(update: SettingsUpdate): boolean {
  return Object.keys(update).length === 0;
}

/** The durable queue of `PATCH /account`. */
export class AccountSettingsQueue {
  readonly reminderHours = createEmitter<number>();
  private readonly lock = pLimit(1);

  constructor(private readonly store: AccountStore) {}

  /** Resolves false when `update` changes no value. */
  add(update: SettingsUpdate): Promise<boolean> {
    return this.modify(({current, pending}) => ({
      current: {...current, ...update},
      pending: {...pending, ...getDifference(update, current)},
    }));
  }

  /** A new account holds only defaults, so it takes all of this phone's values. */
  async queueAll(): Promise<void> {
    await this.modify(({current}) => ({current, pending: current}));
  }

  async adoptReminderHour(reminderHour: number): Promise<void> {
    await this.modify(({current, pending}) => ({
      current: {...current, reminderHour},
      pending: getDifference(pending, {reminderHour: pending.reminderHour}),
    }));
    this.reminderHours.emit(reminderHour);
  }

  async hasPendingReminderHour(): Promise<boolean> {
    return (await this.read()).pending.reminderHour !== undefined;
  }

  async send(api: ApiClient): Promise<void> {
    const {pending: sent} = await this.lock(() => this.read());
    if (!isEmpty(sent)) {
      await api.updateAccount(sent);
      await this.modify(({current, pending}) => ({
        current,
        pending: getDifference(pending, sent),
      }));
    }
  }

  private async read(): Promise<SettingsState> {
    return (await this.store.settings.read()) ?? {current: {}, pending: {}};
  }

  private modify(
    getNext: (settings: SettingsState) => SettingsState,
  ): Promise<boolean> {
    return this.lock(async () => {
      const previous = await this.read();
      const next = getNext(previous);
      const hasChanged = JSON.stringify(next) !== JSON.stringify(previous);
      if (hasChanged) {
        await this.store.settings.write(next);
      }
      return hasChanged;
    });
  }
}
