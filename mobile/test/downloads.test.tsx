// Runs expo-file-system's own classes on the in-memory disk that the package ships for tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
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
async function launch() {
  const device = { storage, clock, books: { ...chapterFiles, ...chapters } };
  const downloads = createSave(device).folder('').record('downloads', DOWNLOADS);
  const books = createBooks(downloads, device);
  await downloads.load();
  await books.reconcileDownloads();
  return {
    recorded: books.useDownloads.getState,
    async open() {
      const chapter = await books.openChapter(REF, {
        language: 'en',
        signal: new AbortController().signal,
        onProgress() {},
      });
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
    expect(await app.open()).toEqual(foxTwo);
    expect(fetch).toHaveBeenCalledTimes(survives ? 0 : 1);
  });
}

for (const step of ['create', 'write', 'move']) {
  test(`a disk that is full at ${step} fails the download, leaves no partial file, and works on retry`, async () => {
    const app = await launch();
    jest.spyOn(File.prototype, step).mockImplementationOnce(function (text) {
      if (step === 'write') halfWritten(this, text);
      throw new Error('No space left on device');
    });
    await expect(app.open()).rejects.toThrow('No space');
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
