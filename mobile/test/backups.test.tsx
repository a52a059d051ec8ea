import { File, Paths } from 'expo-file-system';
import { SAMPLE_VISITORS } from '@space-visitors/domain';
import { handOverFile, pickFile } from '@/services/backupFiles';
import { explorer, stores } from '@/store';
import { openBackup } from '@/store/save/backupFile';
import { picker, sharing } from './nativeModules';

const [{ getDocumentAsync }, { shareAsync }] = [picker, sharing];
jest.useFakeTimers();

function offer(text) {
  const copy = new File(Paths.cache, 'picked.json');
  copy.create({ overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

test('a backup goes to the share sheet as a file, and that file brings a removed explorer back', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  await stores.openSave();
  await stores.addExplorer();
  await stores.pickExplorer(2);
  await explorer().catchVisitor(SAMPLE_VISITORS[0]);
  const { unlockedAt } = explorer().useProgress.getState();

  await handOverFile('older.json', '{}');
  await handOverFile('backup.json', await stores.makeBackup());
  const [[older], [uri, options]] = shareAsync.mock.calls;
  expect([new File(older).exists, options.mimeType]).toEqual([false, 'application/json']);

  await stores.removeExplorer(2);
  const copy = offer(await new File(uri).text());
  expect(await stores.restoreBackup(openBackup((await pickFile(1e6)).text))).toBe(true);
  await stores.pickExplorer(2);
  expect(Object.keys(unlockedAt)).toHaveLength(1);
  expect(explorer().useProgress.getState().unlockedAt).toEqual(unlockedAt);
  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({ type: ['*/*'], copyToCacheDirectory: true });
  expect(copy.exists).toBe(false);
});

test('a file over the limit is not read or kept, and closing the picker is no fault', async () => {
  const copy = offer('x'.repeat(101));
  expect([await pickFile(100), copy.exists]).toEqual(['tooBig', false]);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(100)).toBe('cancelled');
});
