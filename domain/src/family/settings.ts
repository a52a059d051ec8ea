import * as v from 'valibot';
import { IsoTimeSchema } from '../common/dates';
import { LanguageSchema } from './languages';

export const SettingsSchema = v.object({
  /** Null until a grown-up chooses: the app follows the device. */
  language: v.nullable(LanguageSchema),
  calmMotion: v.boolean(),
  soundOn: v.boolean(),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  gateFailUntil: v.nullable(IsoTimeSchema),
  /** Wrong answers since the gate last opened or locked. */
  gateMisses: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  /** Over the words of a Chinese story. */
  pinyinOn: v.optional(v.boolean(), true),
  gateMissedAt: v.optional(v.nullable(IsoTimeSchema), null),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  calmMotion: false,
  soundOn: true,
  reminderOn: false,
  reminderTime: '18:00',
  gateFailUntil: null,
  gateMisses: 0,
  pinyinOn: true,
  gateMissedAt: null,
};

/** The hour and minute of an `HH:mm` time. */
export function clockParts(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Moves an `HH:mm` time, round midnight if need be. */
export function shiftTime(time: string, minutes: number): string {
  const { hour, minute } = clockParts(time);
  return new Date(Date.UTC(2000, 0, 1, hour, minute + minutes)).toISOString().slice(11, 16);
}
