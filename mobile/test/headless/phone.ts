import { setImmediate as settle } from 'node:timers/promises';
import { loadApp } from './loadApp';

const STORES = ['catching', 'entitlement', 'journal', 'progress', 'save/savedPart', 'sky', 'steps'];
const never = () => new Promise(() => {});

/** The app's real stores on a phone whose disk, clock, network and power a test controls. It draws nothing. */
export class Phone {
  disk = new Map();
  /** The wall clock, in the zone that `process.env.TZ` names. Setting it moves no timer, as on a phone. */
  time = Date.parse('2027-01-06T10:00:00Z');
  /** Each is asked with the key, and makes that call throw by giving true. */
  failsToRead = () => false;
  failsToWrite = () => false;
  /** The app is killed when this many more writes have been made. */
  writesLeft = Infinity;
  fetch = () => Promise.reject(new Error('offline'));
  /** Everything that the running app's stores export. */
  app;

  #uptime = 0;
  #timers = new Set();
  #run;
  #Date = (() => {
    const phone = this;
    return class extends Date {
      constructor(time = phone.time) {
        super(time);
      }
      static now = () => phone.time;
    };
  })();

  get isRunning() {
    return this.#run !== undefined;
  }

  kill() {
    this.#run = undefined;
    this.#timers = new Set();
    this.writesLeft = Infinity;
  }

  /** Starts the app afresh. Gives its `require`. */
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
    const storage = {
      getAllKeys: whileRunning(() => [...this.disk.keys()]),
      getItem: whileRunning((key) => {
        if (this.failsToRead(key)) throw new Error('The disk cannot be read');
        return this.disk.get(key) ?? null;
      }),
      setItem: whileRunning((key, text) => {
        if (this.failsToWrite(key)) throw new Error('The disk is full');
        this.disk.set(key, text);
        if (--this.writesLeft === 0) this.kill();
      }),
    };
    const require = loadApp(
      {
        '@react-native-async-storage/async-storage': storage,
        'expo-file-system': {},
        'expo-crypto': { getRandomValues: (bytes) => bytes.map(() => Math.random() * 256) },
      },
      {
        Date: this.#Date,
        fetch: whileRunning((...args) => this.fetch(...args)),
        setTimeout: (fire, ms) => {
          const timer = { fire, at: this.#uptime + ms };
          timers.add(timer);
          return timer;
        },
        clearTimeout: (timer) => timers.delete(timer),
      },
    );
    this.app = Object.assign({}, ...STORES.map((name) => require(`@/store/${name}`)));
    return require;
  }

  /** Starts the app and does with the save what `store/launch.ts` does. */
  async launch() {
    this.start();
    const { app } = this;
    await Promise.all([app.progressPart, app.entitlementPart, app.savedSkyPart].map((part) => part.load()));
    void app.flushSave();
    void app.fileJournalEntries();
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
}
