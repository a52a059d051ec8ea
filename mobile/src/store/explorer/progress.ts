import {
  addToJournal,
  catchVisitor,
  finishMission,
  markRead,
  recount,
  toggleFollow,
  specialsOf,
  type CatchResult,
  type ChapterRef,
  type Mission,
  type MissionTerms,
  type Progress,
  type Special,
  type Stamp,
  type Visitor,
} from '@space-visitors/domain';
import { create } from 'zustand';
import { localDateOf } from '@/services/clock';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';
import type { JournalStore } from './journal';

export interface Catch extends CatchResult {
  visitorId: string;
  specials: Special[];
}

export interface ProgressStore {
  useProgress: Store<Progress>;
  /** The catch that the Visitor screen has yet to celebrate. It is not in the link, so no link can show one. */
  useCatch: Store<Catch | null>;
  /** Stores the catch before anything celebrates it. Gives false, and does nothing, while another is being stored. */
  catchVisitor: (visitor: Visitor) => Promise<boolean>;
  endCatch: () => void;
  toggleFollow: (visitor: Visitor) => Promise<boolean>;
  markRead: (chapter: ChapterRef) => Promise<boolean>;
  finishMission: (mission: Mission, terms: MissionTerms) => Promise<boolean>;
  giveSticker: (stickerId: string) => Promise<boolean>;
  /** Does nothing unless the progress asks for it. Never rejects: an unread Journal is tried again next time. */
  recountJournal: () => Promise<void>;
}

export function createProgress(
  progress: SavedRecord<Progress>,
  { clock, newId, waitForTurn }: Device,
  isPlusNow: () => boolean,
  journal: JournalStore,
): ProgressStore {
  const useCatch = create<Catch | null>(() => null);
  let isCatching = false;

  /** Applies one rule, as one write. Gives false if that is not stored yet. */
  async function apply(rule: (progress: Progress, stamp: Stamp, plus: boolean) => Progress): Promise<boolean> {
    const stamp = { ...clock.now(), entryId: newId() };
    const plus = isPlusNow();
    const isStored = await progress.update((before) => rule(before, stamp, plus));
    void journal.filePendingEntries();
    return isStored;
  }

  async function recountJournal(): Promise<void> {
    if (!progress.get().needsRecount) return;
    await journal.loadJournal().catch(() => {});
    const entries = journal.useJournal.getState();
    if (!entries) return;
    const { date } = clock.now();
    void progress.update((before) => recount(before, entries, date, localDateOf));
  }

  /** Nobody, if the Journal cannot be read. */
  async function visitorsBefore(entryId: string): Promise<Visitor[]> {
    const entries = await journal.readEntries().catch(() => []);
    return entries.flatMap(({ id, visitor }) => (visitor && id !== entryId ? visitor : []));
  }

  return {
    useProgress: progress.useValue,
    recountJournal,
    useCatch,
    async catchVisitor(visitor) {
      if (isCatching) return false;
      isCatching = true;
      if (progress.get().needsRecount) await recountJournal();
      // Another tab may be taking today's story at this instant.
      if (waitForTurn) await waitForTurn().then(progress.reread);
      let made: { result: CatchResult; entryId: string } | undefined;
      try {
        await apply((before, stamp, plus) => {
          const { progress: after, ...result } = catchVisitor(before, visitor, stamp, plus);
          made ??= { result, entryId: stamp.entryId };
          return after;
        });
        const { result, entryId } = made!;
        const specials = result.isRepeat
          ? []
          : specialsOf(visitor, result.isFirstOfKind, await visitorsBefore(entryId));
        useCatch.setState({ ...result, visitorId: visitor.id, specials }, true);
      } finally {
        isCatching = false;
      }
      return true;
    },
    endCatch: () => useCatch.setState(null, true),
    toggleFollow: (visitor) => apply((before, stamp) => toggleFollow(before, visitor, stamp)),
    markRead: (chapter) => apply((before, stamp) => markRead(before, chapter, stamp)),
    finishMission: (mission, terms) => apply((before, stamp) => finishMission(before, mission, stamp, terms)),
    giveSticker: (refId) => apply((before, stamp) => addToJournal(before, { kind: 'sticker', refId }, stamp)),
  };
}
