import type { FetchText } from '@/services/backend';
import type * as bundledBooks from '@/services/bundledBooks';
import type * as chapterFiles from '@/services/chapterFiles';
import type * as chapters from '@/services/chapters';
import type { Clock } from '@/services/clock';
import type { EntitlementService } from '@/services/entitlementService';
import type { TextStorage } from '@/services/storageTypes';

/** All that the stores know of the world outside. The app passes the real services, and a test its own. */
export interface Device {
  storage: TextStorage;
  /** Keeps two tabs from deciding on the same save at once. It never rejects, and a phone has none. */
  waitForTurn?: () => Promise<void>;
  clock: Clock;
  fetchText: FetchText;
  newId: () => string;
  purchases: EntitlementService;
  books: typeof bundledBooks & typeof chapterFiles & typeof chapters;
}
