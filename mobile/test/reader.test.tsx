import AsyncStorage from '@react-native-async-storage/async-storage';
import bearOne from '@space-visitors/stories/packed/chapters/bear-1.json';
import foxOne from '@space-visitors/stories/packed/chapters/fox-1.json';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { explorer, stores } from '@/store';
import { applyLanguage } from '@/store/language';
import { loadVoices } from '@/store/narration';
import { keepAwake, speech } from './nativeModules';
import { press, settle } from './press';

const HIDDEN = { includeHiddenElements: true };

test('a phone reads a Chinese chapter aloud, two sheets at a time, until its voice is lost', async () => {
  await AsyncStorage.clear();
  speech.getVoices.mockResolvedValue([{ identifier: 'cmn-cn-x-ssa-local', language: 'zh-CN' }]);
  renderRouter('./src/app', { initialUrl: '/read/fox/1' });
  await screen.findByTestId('reader-text');
  await act(() => stores.changeSettings({ language: 'zh-Hans' }));
  await settle();
  fireEvent.press(screen.getByTestId('speaker'));
  for (const { text } of foxOne.pages.slice(0, 2)) {
    await settle();
    fireEvent.press(screen.getByTestId('reader-next'));
    await settle();
    expect(speech.saying()).toBe(text['zh-Hans']);
    expect(screen.getAllByTestId('reader-sheet', HIDDEN)).toHaveLength(2);
  }

  // As when Android's engine has been shut down.
  speech.getVoices.mockRejectedValue(new Error('Unable to get voices'));
  await act(loadVoices);
  expect(screen.queryByTestId('speaker')).toBeNull();
});

test('a book reads itself with the screen awake, marks each word, and falls silent in the background', async () => {
  speech.getVoices.mockResolvedValue([{ identifier: 'en-us-x-iob-local', language: 'en-US' }]);
  await stores.changeSettings({ language: 'en' });
  await applyLanguage();
  explorer().setReadToMe(false);
  AppState.addEventListener.mockClear();
  renderRouter('./src/app', { initialUrl: '/read/bear/1' });
  await screen.findByTestId('reader-text');
  expect([speech.saying(), keepAwake.isAwake()]).toEqual([undefined, false]);

  await press('reader-self-turn');
  act(speech.finish);
  await settle();
  expect(keepAwake.isAwake()).toBe(true);
  await settle();
  const text = bearOne.pages[0].text.en;
  expect(speech.saying()).toBe(text);
  const [, word] = text.match(/ (\w{3,}) /);
  act(() => speech.reach(word));
  expect(screen.getByTestId('spoken-word')).toHaveTextContent(word);

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await settle();
  expect(speech.saying()).toBeUndefined();
  await press('back');
  expect(keepAwake.isAwake()).toBe(false);
});
