import * as v from 'valibot';
import { IsoTimeSchema } from './dates';
import { LanguageSchema } from './languages';

export const SettingsSchema = v.object({
  /** Null until a grown-up chooses: the app follows the device. */
  language: v.nullable(LanguageSchema),
  calmMotion: v.boolean(),
  soundOn: v.boolean(),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  gateFailUntil: v.nullable(IsoTimeSchema),
  guideSeen: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  calmMotion: false,
  soundOn: true,
  reminderOn: false,
  reminderTime: '18:00',
  gateFailUntil: null,
  guideSeen: false,
};
