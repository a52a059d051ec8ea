import AsyncStorage from '@react-native-async-storage/async-storage';
import { NEW_PROGRESS, ProgressSchema } from '@space-visitors/domain';
import { createSavedPart } from '@/store/save/savedPart';

const unlockedAt = { 'fox-2': '2026-01-01T00:00:00Z' };
const part = (name) => createSavedPart(name, ProgressSchema, NEW_PROGRESS);
const store = (name, data, format = 1) =>
  AsyncStorage.setItem(`space-visitors/${name}`, JSON.stringify({ format, data }));

test('a damaged field comes from the last good copy', async () => {
  await store('damaged', { ...NEW_PROGRESS, unlockedAt: 7, readAt: unlockedAt });
  await store('damaged#copy', { ...NEW_PROGRESS, unlockedAt });
  const saved = part('damaged');
  await saved.load();
  expect(saved.useValue.getState()).toEqual({ ...NEW_PROGRESS, unlockedAt, readAt: unlockedAt });
});

test('nothing is written over a save from a newer format', async () => {
  await store('newer', {}, 2);
  const saved = part('newer');
  await expect(saved.load()).rejects.toThrow('format 2');
  expect(() => saved.update((progress) => progress)).toThrow('has not been read');
});

test('a failed write is retried', async () => {
  jest.useFakeTimers();
  const saved = part('full');
  await saved.load();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  expect(await saved.update((progress) => ({ ...progress, unlockedAt }))).toBe(false);
  await jest.advanceTimersByTimeAsync(2000);
  expect(JSON.parse(await AsyncStorage.getItem('space-visitors/full')).data.unlockedAt).toEqual(unlockedAt);
});
