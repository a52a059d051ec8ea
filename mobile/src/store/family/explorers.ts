import {
  addExplorers,
  explorerToOpen,
  freeExplorerNumber,
  removeExplorer,
  type ExplorerList,
  type ExplorerNumber,
} from '@space-visitors/domain';
import { create } from 'zustand';
import { createQueue } from '@/services/queue';
import type { Explorer } from '../explorer/explorer';
import type { SavedRecord, Store } from '../save/record';

export interface ExplorersStore {
  useExplorerList: Store<ExplorerList>;
  /** The stores of the child who is playing. Each tab of a browser has its own. */
  useExplorer: Store<Explorer>;
  /** An explorer's stores, once read, whether or not the child is playing. */
  openExplorer: (number: ExplorerNumber) => Promise<Explorer>;
  /** Rejects, and changes nothing, if that child's records cannot be read. */
  pickExplorer: (number: ExplorerNumber) => Promise<void>;
  /** Does nothing if there are four. Rejects if storage fails. */
  addExplorer: () => Promise<void>;
  /** Erases all that is that child's. The last one stays. Rejects if storage fails. */
  removeExplorer: (number: ExplorerNumber) => Promise<void>;
}

/** What the launch and backups need beside the actions. */
export interface Explorers {
  actions: ExplorersStore;
  open: ExplorersStore['openExplorer'];
  openLastPicked: () => Promise<void>;
  /** Safe to cut short or repeat. Rejects if storage fails. */
  eraseRemoved: () => Promise<void>;
  /** Puts these on the list. Gives false if that is not stored yet. */
  enlist: (numbers: readonly ExplorerNumber[]) => Promise<boolean>;
}

export function createExplorers(
  list: SavedRecord<ExplorerList>,
  createExplorer: (number: ExplorerNumber) => Explorer,
): Explorers {
  const made = new Map<ExplorerNumber, Explorer>();
  const inTurn = createQueue();

  function explorerOf(number: ExplorerNumber): Explorer {
    const explorer = made.get(number) ?? createExplorer(number);
    made.set(number, explorer);
    return explorer;
  }

  const useExplorer = create<Explorer>(() => explorerOf(1));

  async function open(number: ExplorerNumber): Promise<Explorer> {
    const explorer = explorerOf(number);
    await explorer.load();
    return explorer;
  }

  async function openLastPicked(): Promise<void> {
    useExplorer.setState(await open(explorerToOpen(list.get())), true);
  }

  // Also for a removal in another tab.
  list.useValue.subscribe(({ numbers }, before) => {
    for (const number of before.numbers.filter((listed) => !numbers.includes(listed))) {
      void made.get(number)?.close();
      made.delete(number);
      if (useExplorer.getState().number === number) openLastPicked().catch(() => {});
    }
  });

  async function eraseRemoved(): Promise<void> {
    for (const number of list.get().removed) {
      await storedOrThrow(list.flush());
      await explorerOf(number).erase();
      made.delete(number);
      const isOther = (other: ExplorerNumber): boolean => other !== number;
      await storedOrThrow(list.update((before) => ({ ...before, removed: before.removed.filter(isOther) })));
    }
  }

  const enlist: Explorers['enlist'] = (numbers) => list.update((before) => addExplorers(before, numbers));

  const actions: ExplorersStore = {
    useExplorerList: list.useValue,
    useExplorer,
    openExplorer: open,
    pickExplorer: (number) =>
      inTurn(async () => {
        if (!list.get().numbers.includes(number)) return;
        const explorer = await open(number);
        useExplorer.setState(explorer, true);
        await list.update((before) => ({ ...before, lastPicked: number }));
        void explorer.catchUp();
      }),
    addExplorer: () =>
      inTurn(async () => {
        await eraseRemoved();
        const number = freeExplorerNumber(list.get());
        if (!number) return;
        (await open(number)).restartGuide();
        await enlist([number]);
      }),
    removeExplorer: (number) =>
      inTurn(async () => {
        // Read first, so that somebody is always ready to play.
        const next = await open(explorerToOpen(removeExplorer(list.get(), number)));
        if (useExplorer.getState().number === number) useExplorer.setState(next, true);
        if (next.number !== number) await made.get(number)?.close();
        await list.update((before) => removeExplorer(before, number));
        await eraseRemoved();
      }),
  };

  return { actions, open, openLastPicked, eraseRemoved: () => inTurn(eraseRemoved), enlist };
}

async function storedOrThrow(write: Promise<boolean>): Promise<void> {
  if (!(await write)) throw new Error('The list of explorers could not be stored');
}
