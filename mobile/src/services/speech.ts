import { languageOfTag, type Language } from '@space-visitors/domain';
import * as Speech from 'expo-speech';

export type Voice = Pick<Speech.Voice, 'identifier' | 'language' | 'quality'> & { localService?: boolean };

const STORY_PACE = 0.9;

/** In a browser with no voices this never settles, so nothing may wait for it. */
export function listVoices(): Promise<Voice[]> {
  return Speech.getAvailableVoicesAsync();
}

/** Browsers say which voices are local. Android's engine marks the others in their names; iOS has none. */
function needsNetwork(voice: Voice): boolean {
  return voice.localService === false || /network/i.test(voice.identifier);
}

function speaks(voice: Voice, language: Language): boolean {
  const isCantonese = /^zh[-_](HK|MO)/i.test(voice.language);
  return languageOfTag(voice.language) === language && !isCantonese;
}

function merit(voice: Voice): number {
  // Apple lists robots and novelties such as "Bubbles" among its voices.
  const isNovelty = /eloquence|speech\.synthesis\.voice/.test(voice.identifier);
  const isTaiwanese = /^zh[-_]TW/i.test(voice.language);
  return (voice.quality === Speech.VoiceQuality.Enhanced ? 1 : 0) - (isTaiwanese ? 2 : 0) - (isNovelty ? 4 : 0);
}

export function bestVoice(voices: readonly Voice[], language: Language): Voice | undefined {
  return voices
    .filter((voice) => speaks(voice, language) && !needsNetwork(voice))
    .sort((a, b) => merit(b) - merit(a))[0];
}

export interface SpeechListener {
  onWord: (charIndex: number) => void;
  /** `finished` is false if the voice was stopped or failed. */
  onEnd: (finished: boolean) => void;
}

export function startSpeaking(text: string, voice: Voice, { onWord, onEnd }: SpeechListener): void {
  Speech.speak(text, {
    voice: voice.identifier,
    language: voice.language,
    rate: STORY_PACE,
    onBoundary: ({ charIndex }: { charIndex: number }) => onWord(charIndex),
    onDone: () => onEnd(true),
    onStopped: () => onEnd(false),
    onError: () => onEnd(false),
  });
}

export function stopSpeaking(): void {
  void Speech.stop();
}
