// Runs NetInfo's own code on a stand-in for its native half.
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.unmock('@react-native-community/netinfo');
// As iOS answers: with no word on whether the internet is reachable.
NativeModules.RNCNetInfo.getCurrentState = async () => ({ type: 'wifi', isConnected: true });
NativeModules.RNCNetInfo.configure = () => {};
const { watchConnection } = jest.requireActual('@/services/network');

jest.useFakeTimers();

test('every watcher hears each change, and no address is ever asked', async () => {
  global.fetch = jest.fn();
  const watchers = [jest.fn(), jest.fn()];
  watchers.forEach((watcher) => watchConnection(watcher));
  await jest.advanceTimersByTimeAsync(1);
  for (const watcher of watchers) expect(watcher).toHaveBeenLastCalledWith(true);

  for (const isConnected of [false, true]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
    await jest.advanceTimersByTimeAsync(120_000);
    for (const watcher of watchers) expect(watcher).toHaveBeenLastCalledWith(isConnected);
  }
  expect(fetch).not.toHaveBeenCalled();
});
