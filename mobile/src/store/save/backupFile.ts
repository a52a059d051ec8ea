import {
  ExplorerNumberSchema,
  IsoTimeSchema,
  SettingsSchema,
  type Bookmarks,
  type ExplorerNumber,
  type IsoTime,
  type JournalRow,
  type Preferences,
  type Progress,
  type ShieldRecord,
} from '@space-visitors/domain';
import * as v from 'valibot';
import { FormatSchema, migrate, SAVE_FORMAT, type RecordKind } from './format';
import { BOOKMARKS, JOURNAL_MONTH, PREFERENCES, PROGRESS, SETTINGS, SHIELD } from './records';

const APP = 'space-visitors';
const OUR_OPENING = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${APP}"`);

/** About twice what four children gather in ten years. */
export const MAX_BACKUP_BYTES = 50_000_000;

/** A list of what is let in, so that the gate's lock never travels. */
const BackupSettingsSchema = v.pick(SettingsSchema, [
  'language',
  'calmMotion',
  'soundOn',
  'reminderOn',
  'reminderTime',
  'pinyinOn',
]);

export interface ExplorerBackup {
  number: ExplorerNumber;
  progress: Progress;
  preferences: Preferences;
  bookmarks: Bookmarks;
  shield: ShieldRecord;
  journal: JournalRow[];
}

export interface Backup {
  savedAt: IsoTime;
  settings: v.InferOutput<typeof BackupSettingsSchema>;
  explorers: ExplorerBackup[];
}

export type BackupFault = 'notBackup' | 'cutOff' | 'damaged' | 'newer' | 'tooBig' | 'unreadable';

const HeadingSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

/** A backup's records go through the same migrations as stored ones. */
function backupSchema(format: number): v.GenericSchema<unknown, Backup> {
  const migrated = <T>(kind: RecordKind<T>): v.GenericSchema<unknown> =>
    v.pipe(
      v.unknown(),
      v.transform((data) => migrate(kind, format, data)),
    );
  const record = <T>(kind: RecordKind<T>): v.GenericSchema<unknown, T> => v.pipe(migrated(kind), kind.schema);
  const explorer = v.object({
    number: ExplorerNumberSchema,
    progress: record(PROGRESS),
    preferences: record(PREFERENCES),
    bookmarks: record(BOOKMARKS),
    shield: record(SHIELD),
    journal: record(JOURNAL_MONTH),
  });
  return v.object({
    savedAt: v.pipe(
      IsoTimeSchema,
      v.check((at) => !Number.isNaN(Date.parse(at))),
    ),
    settings: v.pipe(migrated(SETTINGS), BackupSettingsSchema),
    explorers: v.pipe(
      v.array(explorer),
      v.nonEmpty(),
      v.check((all) => new Set(all.map(({ number }) => number)).size === all.length),
    ),
  });
}

export function backupText({ savedAt, settings, explorers }: Backup): string {
  const allowed = v.parse(BackupSettingsSchema, settings);
  return JSON.stringify({ app: APP, format: SAVE_FORMAT, savedAt, settings: allowed, explorers });
}

/** Checks all of a file, and changes nothing. */
export function openBackup(fileText: string): Backup | BackupFault {
  // Trimming also drops the byte order mark that an editor may add.
  const text = fileText.trim();
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) {
    if (OUR_OPENING.test(text)) return text.split('{').length > text.split('}').length ? 'cutOff' : 'damaged';
    return `{"app":"${APP}"`.startsWith(text) ? 'cutOff' : 'notBackup';
  }
  if (!v.is(HeadingSchema, json.output)) return 'notBackup';
  const { format } = json.output;
  if (!v.is(FormatSchema, format)) return 'damaged';
  if (format > SAVE_FORMAT) return 'newer';
  const backup = v.safeParse(backupSchema(format), json.output, { abortEarly: true });
  return backup.success ? backup.output : 'damaged';
}
