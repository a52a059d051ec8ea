import { DEFAULT_SETTINGS, SettingsSchema, type Settings } from '@space-visitors/domain';
import { createSavedPart } from './save/savedPart';

export const settingsPart = createSavedPart('settings', SettingsSchema, DEFAULT_SETTINGS);
export const useSettings = settingsPart.useValue;

export function changeSettings(changes: Partial<Settings>): Promise<boolean> {
  return settingsPart.update((settings) => ({ ...settings, ...changes }));
}
