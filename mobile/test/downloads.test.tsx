// Runs expo-file-system's own classes on the in-memory disk that the package ships for tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LATER_CHAPTERS } from '@space-visitors/domain';
import foxTwo from '@space-visitors/stories/packed/chapters/fox-2.json';
import { Directory, File, Paths } from 'expo-file-system';
import * as chapterFiles from '@/services/chapterFiles';
import * as chapters from '@/services/chapters';
import { clock } from '@/services/clock';
import { storage } from '@/services/storage';
import { createBooks } from '@/store/family/books';
import { DOWNLOADS } from '@/store/save/records';
import { createSave } from '@/store/save/save';
import { reply } from './reply';

const REF = { animal: 'fox', index: 2 };
const RECORD = { 'fox-2': { localPath: 'fox-2.json', bytes: Buffer.byteLength(JSON.stringify(foxTwo)) } };
/** As the first release kept it. */
const OLD = {
  ...foxTwo,
  revision: undefined,
  titlePinyin: undefined,
  pages: foxTwo.pages.slice(1).map(({ picture, text }) => ({ picture, text })),
};
const OPTIONS = { language: 'en', signal: new AbortController().signal, onProgress() {} };
const { write, move } = File.prototype;
const setItem = AsyncStorage.setItem.getMockImplementation();

const settle = () => new Promise((done) => setImmediate(done));
const folder = () => new Directory(Paths.document, 'chapters');
const filesOnDisk = () =>
  folder()
    .list()
    .map((file) => file.name);
const goOnline = () => (global.fetch = jest.fn(async () => reply(foxTwo)));
const goOffline = () => (global.fetch = jest.fn(() => Promise.reject(new Error('offline'))));

/** Makes the store afresh. Storage and files stay, as on a phone. */
async function launch(readBundledBooks = async () => ({ catalogue: { 'fox-2': foxTwo } })) {
  const device = { storage, clock, books: { ...chapterFiles, ...chapters, readBundledBooks } };
  const downloads = createSave(device).folder('').record('downloads', DOWNLOADS);
  const books = createBooks(downloads, device);
  await downloads.load();
  await books.reconcileDownloads();
  return {
    ...books,
    recorded: books.useDownloads.getState,
    async open() {
      const { chapter } = await books.openChapter(REF, OPTIONS);
      await settle();
      return chapter;
    },
  };
}

beforeEach(async () => {
  jest.restoreAllMocks();
  AsyncStorage.setItem.mockImplementation(setItem);
  await AsyncStorage.clear();
  if (folder().exists) folder().delete();
  goOnline();
});

test('a downloaded chapter opens offline after iOS has moved the documents folder', async () => {
  await (await launch()).open();
  const moved = new Directory(Paths.cache, 'new-container');
  moved.create();
  await folder().move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  goOffline();
  const app = await launch();
  expect(app.recorded()).toEqual(RECORD);
  expect(await app.open()).toEqual(foxTwo);
});

const halfWritten = (file, text) => write.call(file, text.slice(0, text.length / 2));
const forEver = () => new Promise(() => {});

// A killed app runs no further, so each of these leaves the disk as it would be and never returns.
const KILLS = {
  'half-way through the file': [
    false,
    () => {
      jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
        halfWritten(this, text);
      });
      jest.spyOn(File.prototype, 'move').mockImplementation(forEver);
    },
  ],
  'before the file is renamed': [false, () => jest.spyOn(File.prototype, 'move').mockImplementation(forEver)],
  'before the file is recorded': [
    true,
    () =>
      jest.spyOn(File.prototype, 'move').mockImplementation(function (...args) {
        return move.apply(this, args).then(forEver);
      }),
  ],
  'before the record is copied': [
    true,
    () => AsyncStorage.setItem.mockImplementationOnce((...args) => setItem(...args).then(forEver)),
  ],
};

for (const [when, [survives, arrangeKill]] of Object.entries(KILLS)) {
  test(`killed ${when}, the app has ${survives ? 'all' : 'none'} of the download`, async () => {
    const killed = await launch();
    arrangeKill();
    void killed.open();
    await settle();
    expect(filesOnDisk()).toHaveLength(1);
    jest.restoreAllMocks();

    goOnline();
    const app = await launch();
    expect(app.recorded()).toEqual(survives ? RECORD : {});
    expect(filesOnDisk()).toEqual(survives ? ['fox-2.json'] : []);
    if (survives) goOffline();
    expect(await app.open()).toEqual(foxTwo);
  });
}

for (const step of ['create', 'write', 'move']) {
  test(`a disk that is full at ${step} still opens the chapter, leaves no partial file, and keeps it next time`, async () => {
    const app = await launch();
    jest.spyOn(File.prototype, step).mockImplementationOnce(function (text) {
      if (step === 'write') halfWritten(this, text);
      throw new Error('No space left on device');
    });
    expect(await app.openChapter(REF, OPTIONS)).toEqual({ chapter: foxTwo, isKept: false });
    expect([filesOnDisk(), app.recorded()]).toEqual([[], {}]);
    expect(await app.open()).toEqual(foxTwo);
    expect([filesOnDisk(), app.recorded()]).toEqual([['fox-2.json'], RECORD]);
  });
}

test('another chapter sent in its place is not kept', async () => {
  global.fetch = async () => reply({ ...foxTwo, index: 3 });
  await expect((await launch()).open()).rejects.toThrow('Expected fox-2');
  expect(filesOnDisk()).toEqual([]);
});

test('a damaged file is downloaded again, and a vanished one is no longer recorded', async () => {
  const app = await launch();
  await app.open();
  new File(folder(), 'fox-2.json').write('{"format":1');
  expect(await app.open()).toEqual(foxTwo);
  expect(JSON.parse(await new File(folder(), 'fox-2.json').text())).toEqual(foxTwo);
  folder().delete();
  expect((await launch()).recorded()).toEqual({});
});

async function launchWithOldChapter() {
  await chapterFiles.writeChapterFile('fox-2.json', JSON.stringify(OLD));
  return launch();
}

test('an old chapter opens at once, and its new revision is there the next time', async () => {
  const app = await launchWithOldChapter();
  expect(await app.open()).toEqual(OLD);
  expect(await app.open()).toEqual(foxTwo);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a release that changes a chapter fetches it unasked, once', async () => {
  const app = await launchWithOldChapter();
  goOffline();
  await app.reviseDownloads();
  goOnline();
  await app.reviseDownloads();
  await settle();
  await (await launch()).reviseDownloads();
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(await chapters.readDownloadedChapter(REF)).toEqual(foxTwo);
});

test('a backend from before revisions does not undo one', async () => {
  await (await launch()).open();
  global.fetch = async () => reply(OLD);
  await (await launch()).open();
  expect(await chapters.readDownloadedChapter(REF)).toEqual(foxTwo);
});

const MISHAPS = {
  'a bad answer': [OLD, () => (global.fetch = async () => reply({ format: 1 }))],
  'a full disk': [
    OLD,
    () =>
      jest.spyOn(File.prototype, 'write').mockImplementation(() => {
        throw new Error('No space left on device');
      }),
  ],
  'the app ending between deleting the old file and renaming the new': [
    foxTwo,
    () =>
      jest.spyOn(File.prototype, 'move').mockImplementation(function (to, options) {
        if (!to.exists) return move.call(this, to, options);
        to.delete();
        return forEver();
      }),
  ],
};

for (const [mishap, [left, arrange]] of Object.entries(MISHAPS)) {
  test(`a revision that meets ${mishap} leaves a whole chapter`, async () => {
    const app = await launchWithOldChapter();
    arrange();
    await app.open();
    jest.restoreAllMocks();
    goOffline();
    expect(await (await launch()).open()).toEqual(left);
    expect(filesOnDisk()).toEqual(['fox-2.json']);
  });
}

test('packing stops when it is cancelled or offline, and resumes with the chapters that are left', async () => {
  const app = await launch();
  const interruptions = { 3: app.stopPacking, 10: () => Promise.reject(new Error('offline')) };
  global.fetch = jest.fn(async (path) => {
    await interruptions[fetch.mock.calls.length]?.();
    const [, animal, index] = /chapters\/(\w+)\/(\d)/.exec(path);
    return reply({ ...OLD, pages: OLD.pages.slice(0, 1), animal, index: Number(index) });
  });
  for (const outcome of ['stopped', 'offline', 'idle']) {
    await app.packForTrip();
    expect(app.usePacking.getState()).toBe(outcome);
  }
  expect(filesOnDisk()).toHaveLength(LATER_CHAPTERS.length);
  expect(Object.keys(app.recorded())).toHaveLength(LATER_CHAPTERS.length);
  expect(fetch.mock.calls.length).toBeLessThanOrEqual(LATER_CHAPTERS.length + 2);
});

test('first chapters that stall are given up, and asked for afresh', async () => {
  const read = jest.fn(forEver);
  const app = await launch(read);
  const first = { animal: 'fox', index: 1 };
  jest.spyOn(clock, 'after').mockImplementationOnce((_, run) => clock.after(0, run));
  await expect(app.openChapter(first, OPTIONS)).rejects.toThrow('not arrived');
  read.mockResolvedValue({ catalogue: {}, firstChapters: { fox: foxTwo } });
  expect((await app.openChapter(first, OPTIONS)).chapter).toBe(foxTwo);
});
