import {
  BookmarksSchema,
  DEFAULT_PREFERENCES,
  DEFAULT_SETTINGS,
  DownloadsSchema,
  EntitlementSchema,
  ExplorerListSchema,
  JournalRowSchema,
  KeptSkySchema,
  mergeProgress,
  NEW_PROGRESS,
  NEW_SHIELD_RECORD,
  NO_ENTITLEMENT,
  ONE_EXPLORER,
  PreferencesSchema,
  ProgressSchema,
  SettingsSchema,
  ShieldRecordSchema,
  type Bookmarks,
  type Downloads,
  type Entitlement,
  type ExplorerList,
  type JournalRow,
  type KeptSky,
  type Preferences,
  type Progress,
  type Settings,
  type ShieldRecord,
} from '@space-visitors/domain';
import * as v from 'valibot';
import type { RecordKind } from './format';

// Every kind of stored record, with its migrations. A new field with a default in its schema needs none.

type Fields = Record<string, unknown>;

export const SETTINGS: RecordKind<Settings> = { schema: SettingsSchema, initial: DEFAULT_SETTINGS };

export const EXPLORERS: RecordKind<ExplorerList> = { schema: ExplorerListSchema, initial: ONE_EXPLORER };

export const ENTITLEMENT: RecordKind<Entitlement> = { schema: EntitlementSchema, initial: NO_ENTITLEMENT };

export const SKY: RecordKind<KeptSky | null> = { schema: v.nullable(KeptSkySchema), initial: null, isCache: true };

export const DOWNLOADS: RecordKind<Downloads> = { schema: DownloadsSchema, initial: {} };

export const PROGRESS: RecordKind<Progress> = {
  schema: ProgressSchema,
  initial: NEW_PROGRESS,
  merge: mergeProgress,
  migrations: {
    2: ({ metAt, unfiled, ...rest }: Fields) => ({
      ...rest,
      heroCaughtAt: metAt,
      pendingEntries: unfiled,
      needsRecount: true,
    }),
  },
};

export const PREFERENCES: RecordKind<Preferences> = { schema: PreferencesSchema, initial: DEFAULT_PREFERENCES };

export const BOOKMARKS: RecordKind<Bookmarks> = { schema: BookmarksSchema, initial: {} };

export const SHIELD: RecordKind<ShieldRecord> = { schema: ShieldRecordSchema, initial: NEW_SHIELD_RECORD };

export const JOURNAL_MONTH: RecordKind<JournalRow[]> = { schema: v.array(JournalRowSchema), initial: [] };
