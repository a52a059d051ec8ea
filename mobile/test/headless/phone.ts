import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { NO_ENTITLEMENT } from '@space-visitors/domain';
import { fetchTextWith } from '../../src/services/backend';
import { momentOf } from '../../src/services/clock';
import { createStores } from '../../src/store/createStores';

export const PLUS = { ...NO_ENTITLEMENT, plus: true, plan: 'yearly', expiresAt: '2099-01-01T00:00:00.000Z' };

const never = () => new Promise(() => {});

/** The app's real stores on a phone whose disk, clock, network and power a test controls. It draws nothing. */
export class Phone {
  disk = new Map();
  /** How many characters the disk holds. */
  room = Infinity;
  /** The wall clock, in the zone that `process.env.TZ` names. Setting it moves no timer, as on a phone. */
  time = Date.parse('2027-01-06T10:00:00Z');
  /** Each is asked with the key, and makes that call throw by giving true. */
  failsToRead = () => false;
  failsToWrite = () => false;
  /** The app is killed when this many more writes have been made. */
  writesLeft = Infinity;
  fetch = () => Promise.reject(new Error('offline'));
  /** What the app store says that the family has bought. */
  plan = NO_ENTITLEMENT;
  /** Other tabs may share the disk. */
  isBrowser = false;
  /** The running app's stores. */
  app;

  #uptime = 0;
  #timers = new Set();
  #run;

  get isRunning() {
    return this.#run !== undefined;
  }

  /** The explorer who is playing. */
  get child() {
    return this.app.useExplorer.getState();
  }

  get roomUsed() {
    return [...this.disk].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  }

  kill() {
    this.#run = undefined;
    this.#timers = new Set();
    this.writesLeft = Infinity;
  }

  /** Makes the stores afresh, and opens nothing. */
  start() {
    this.kill();
    const run = (this.#run = {});
    const timers = this.#timers;
    const whileRunning =
      (call) =>
      async (...args) => {
        const result = this.#run === run && call(...args);
        return this.#run === run ? result : never();
      };
    const after = (ms, fire) => {
      const timer = { fire, at: this.#uptime + ms };
      timers.add(timer);
      return () => timers.delete(timer);
    };
    const fetch = whileRunning((...args) => this.fetch(...args));
    this.app = createStores({
      storage: {
        keys: whileRunning(() => [...this.disk.keys()]),
        read: whileRunning((key) => this.#read(key)),
        update: whileRunning((key, change) => this.#write(key, change(this.#read(key)))),
        remove: whileRunning((key) => this.#remove(key)),
      },
      waitForTurn: this.isBrowser ? async () => {} : undefined,
      clock: { now: () => momentOf(new Date(this.time)), uptime: () => this.#uptime, after },
      fetchText: (path, limits) => fetchTextWith({ fetch, after }, path, limits),
      newId: randomUUID,
      purchases: { getEntitlement: whileRunning(() => this.plan) },
      books: { listChapterFiles: never },
    });
    return this.app;
  }

  /** Starts the app as its shell does. Rejects with the save's state if that is not `ready`. */
  async launch() {
    const app = this.start();
    const state = await app.openSave();
    if (state !== 'ready') throw new Error(state);
    void app.catchUp();
    await this.wait();
    return app;
  }

  /** Lets time pass, and the app finish whatever it can. */
  async wait(ms = 0) {
    const end = this.#uptime + ms;
    for (;;) {
      await settle();
      const [timer] = [...this.#timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      const to = timer?.at ?? end;
      this.time += to - this.#uptime;
      this.#uptime = to;
      if (!timer) return;
      this.#timers.delete(timer);
      timer.fire();
    }
  }

  #read(key) {
    if (this.failsToRead(key)) throw new Error('The disk cannot be read');
    return this.disk.get(key) ?? null;
  }

  #write(key, text) {
    const growth = text.length - (this.disk.get(key)?.length ?? -key.length);
    const isFull = this.room < Infinity && this.roomUsed + growth > this.room;
    if (isFull || this.failsToWrite(key)) throw new Error('The disk is full');
    this.disk.set(key, text);
    if (--this.writesLeft === 0) this.kill();
  }

  #remove(key) {
    if (this.failsToWrite(key)) throw new Error('The disk cannot be written');
    if (this.disk.delete(key) && --this.writesLeft === 0) this.kill();
  }
}
