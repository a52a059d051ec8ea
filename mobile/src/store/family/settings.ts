import type { Settings } from '@space-visitors/domain';
import type { SavedRecord, Store } from '../save/record';

export interface SettingsStore {
  useSettings: Store<Settings>;
  changeSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export function createSettings(settings: SavedRecord<Settings>): SettingsStore {
  return {
    useSettings: settings.useValue,
    changeSettings: (changes) => settings.update((before) => ({ ...before, ...changes })),
  };
}
