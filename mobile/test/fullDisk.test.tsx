// Runs AsyncStorage's own JavaScript on a stand-in for its native half.
import { SAMPLE_VISITORS } from '@space-visitors/domain';
import { File } from 'expo-file-system';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { NativeModules, Platform } from 'react-native';
import { handOverFile } from '@/services/backupFiles';
import { sharing } from './nativeModules';
import { settle } from './press';

jest.unmock('@react-native-async-storage/async-storage');

const disk = { isFull: false, rows: new Map() };
/** Android gives one error for a call, and iOS one for each key. */
const NO_ROOM =
  Platform.OS === 'android' ? { message: 'database or disk is full' } : [{ message: 'Failed to write value.' }];
NativeModules.RNCAsyncStorage = {
  getAllKeys: (done) => done(null, [...disk.rows.keys()]),
  multiGet: ([key], done) => done(null, [[key, disk.rows.get(key) ?? null]]),
  multiSet([[key, text]], done) {
    if (!disk.isFull) disk.rows.set(key, text);
    done(disk.isFull ? NO_ROOM : null);
  },
  multiRemove([key], done) {
    disk.rows.delete(key);
    done(null);
  },
};

const savedProgress = () => [...disk.rows].find(([key]) => key.endsWith('/progress'))?.[1];

test('a catch on a full disk is kept and shown as unsaved, and is written once there is room', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  renderRouter('./src/app', { initialUrl: '/library' });
  await screen.findByTestId('library-screen');
  const { explorer } = require('@/store');
  const [first, second] = SAMPLE_VISITORS;
  await act(() => explorer().catchVisitor(first));
  await settle();
  const before = savedProgress();
  expect(before).toContain(first.id);

  disk.isFull = true;
  await act(() => explorer().catchVisitor(second));
  await settle();
  expect(screen.getByTestId('unsaved-notice')).toBeTruthy();
  expect(savedProgress()).toBe(before);

  disk.isFull = false;
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByTestId('unsaved-notice')).toBeNull();
  expect(JSON.parse(savedProgress()).data.caught.visitorIds).toEqual([first.id, second.id]);
});

test('a backup that does not fit on the disk is never shared', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(handOverFile('backup.json', '{}')).rejects.toThrow('No space');
  expect(sharing.shareAsync).not.toHaveBeenCalled();
});
