import type {FakeServices} from '../../dev/fakes/createFakeServices';
import type {AppRecord, Draft} from '../../domain/records';
import {createStorage} from '../../persistence/storage';
import type {RootState} from '../../store/store';

const SETTINGS_KEY = 'persist:settings';

/** Saves `drafts` as the app does, and resolves them with their stored photos. */
export async function seedRecords(services: FakeServices, drafts: Draft[]) {
  const storage = createStorage(services);
  const records: AppRecord[] = [];
  for (const draft of drafts) {
    await storage.open();
    records.push(await storage.records.save(draft));
  }
  return records;
}

/** Merges into redux-persist's entry, in which each value is itself JSON. */
export function seedSettings(
  {keyValueStorage: {entries}}: FakeServices,
  settings: Partial<RootState['settings']>,
) {
  const stored = JSON.parse(entries.get(SETTINGS_KEY) ?? '{}');
  for (const [key, value] of Object.entries(settings)) {
    stored[key] = JSON.stringify(value);
    entries.set(SETTINGS_KEY, JSON.stringify(stored));
  }
}
