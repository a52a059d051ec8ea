import { getLocales } from 'expo-localization';
import { bestVoice, listVoices, startSpeaking, stopSpeaking } from '@/services/speech';
import { speech } from './nativeModules';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const IPHONE = [
  ['com.apple.voice.compact.en-AU.Karen', 'en-AU'],
  ['com.apple.eloquence.en-GB.Grandpa', 'en-GB'],
  ['com.apple.voice.compact.en-GB.Daniel', 'en-GB'],
  ['com.apple.speech.synthesis.voice.Bubbles', 'en-US'],
  ['com.apple.voice.compact.en-US.Samantha', 'en-US'],
  ['com.apple.voice.compact.fr-CA.Amelie', 'fr-CA'],
  ['com.apple.voice.compact.fr-FR.Thomas', 'fr-FR'],
  ['com.apple.voice.enhanced.fr-FR.Audrey', 'fr-FR', 'Enhanced'],
  ['com.apple.voice.compact.zh-HK.Sinji', 'zh-HK'],
  ['com.apple.voice.enhanced.zh-TW.Meijia', 'zh-TW', 'Enhanced'],
  ['com.apple.voice.compact.zh-CN.Tingting', 'zh-CN'],
];
const ANDROID = [
  ['en-ng-x-tfn-local', 'en-NG', 'Enhanced'],
  ['en-us-x-iob-network', 'en-US', 'Enhanced'],
  ['en-US-language', 'en-US', 'Enhanced'],
  ['en-us-x-iob-local', 'en-US', 'Enhanced'],
  ['ko-kr-x-ism-network', 'ko-KR', 'Enhanced'],
];
const CHROME_ON_A_MAC = [
  ['Albert', 'en-US'],
  ['Eddy (Spanish (Spain))', 'es-ES'],
  ['Mónica', 'es-ES'],
  ['Samantha (English (United States))', 'en-US'],
];

async function chosenVoice(voices, regionCode, language) {
  getLocales.mockReturnValue([{ regionCode }]);
  speech.getVoices.mockResolvedValue(
    voices.map(([identifier, tag, quality = 'Default']) => ({ identifier, language: tag, quality })),
  );
  return bestVoice(await listVoices(), language);
}

test.each([
  ['GB', 'en', 'com.apple.voice.compact.en-GB.Daniel', IPHONE],
  ['TR', 'en', 'com.apple.voice.compact.en-US.Samantha', IPHONE],
  ['CA', 'fr', 'com.apple.voice.compact.fr-CA.Amelie', IPHONE],
  [null, 'fr', 'com.apple.voice.enhanced.fr-FR.Audrey', IPHONE],
  ['HK', 'zh-Hans', 'com.apple.voice.compact.zh-CN.Tingting', IPHONE],
  ['US', 'en', 'en-us-x-iob-local', ANDROID],
  ['ES', 'es', 'Mónica', CHROME_ON_A_MAC],
  ['US', 'en', 'Samantha (English (United States))', CHROME_ON_A_MAC],
  ['KR', 'ko', undefined, ANDROID],
])('in the region %s, %s is read by %s', async (region, language, identifier, voices) => {
  expect((await chosenVoice(voices, region, language))?.identifier).toBe(identifier);
});

test('a reading has an audio session of its own, and reports its words and how it ended', async () => {
  const listener = { onWord: jest.fn(), onEnd: jest.fn() };
  const voice = await chosenVoice(IPHONE, 'US', 'en');
  startSpeaking('Hello, Moon', voice, listener);
  const [, , options] = speech.speak.mock.lastCall;
  expect(options).toMatchObject({ voice: voice.identifier, useApplicationAudioSession: false });
  speech.reach('Moon');
  speech.finish();
  for (const end of [stopSpeaking, speech.fail]) {
    startSpeaking('Hello, Sun', voice, listener);
    await end();
  }
  expect(listener.onWord.mock.calls).toEqual([[7]]);
  expect(listener.onEnd.mock.calls).toEqual([[true], [false], [false]]);
});
