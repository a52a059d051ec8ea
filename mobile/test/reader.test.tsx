import AsyncStorage from '@react-native-async-storage/async-storage';
import foxOne from '@space-visitors/stories/packed/chapters/fox-1.json';
import * as Speech from 'expo-speech';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { stores } from '@/store';
import { loadVoices } from '@/store/narration';

// The router's test kit swaps in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useFrameCallback = () => ({ setActive() {} });

const wait = () => act(() => jest.advanceTimersByTimeAsync(900));
const HIDDEN = { includeHiddenElements: true };

test('a phone reads a Chinese chapter aloud, three sheets at a time, until its voice is lost', async () => {
  await AsyncStorage.clear();
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ identifier: 'cmn-cn-x-ssa-local', language: 'zh-CN' }]);
  renderRouter('./src/app', { initialUrl: '/read/fox/1' });
  await screen.findByTestId('reader-text');
  await act(() => stores.changeSettings({ language: 'zh-Hans' }));
  await wait();
  fireEvent.press(screen.getByTestId('speaker'));
  for (const { text } of foxOne.pages.slice(0, 2)) {
    await wait();
    fireEvent.press(screen.getByTestId('reader-next'));
    await wait();
    expect(Speech.speak.mock.lastCall[0]).toBe(text['zh-Hans']);
    expect(screen.getAllByTestId('reader-sheet', HIDDEN)).toHaveLength(3);
  }

  // As when Android's engine has been shut down.
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  await act(loadVoices);
  expect(screen.queryByTestId('speaker')).toBeNull();
});
