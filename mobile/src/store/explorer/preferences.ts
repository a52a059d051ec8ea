import type { Preferences } from '@space-visitors/domain';
import type { SavedRecord, Store } from '../save/record';

export interface PreferencesStore {
  usePreferences: Store<Preferences>;
  finishGuide: () => void;
  restartGuide: () => void;
  setReadToMe: (isOn: boolean) => void;
}

export function createPreferences(preferences: SavedRecord<Preferences>): PreferencesStore {
  const change = (changes: Partial<Preferences>): void =>
    void preferences.update((before) => ({ ...before, ...changes }));
  return {
    usePreferences: preferences.useValue,
    finishGuide: () => change({ guideSeen: true }),
    restartGuide: () => change({ guideSeen: false }),
    setReadToMe: (readToMe) => change({ readToMe }),
  };
}
