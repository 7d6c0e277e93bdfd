import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '../../services/repository';
import type { Settings } from '../models/settings';

export type SettingsStore = StoreApi<Settings>;

/** Mirrors the settings row, so that screens read it synchronously. Write through `repository`. */
export async function createSettingsStore(repository: Repository): Promise<SettingsStore> {
  const initialSettings = await repository.getSettings();
  const store = createStore<Settings>(() => initialSettings);
  repository.subscribe((topics) => {
    if (topics.includes('settings')) void repository.getSettings().then(store.setState);
  });
  return store;
}
