import { languageOfTag, type Language } from '@space-visitors/domain';
import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';

export type Voice = Pick<Speech.Voice, 'identifier' | 'language' | 'quality'> & {
  localService?: boolean;
  isOfDeviceRegion: boolean;
};

const STORY_PACE = 0.9;
const USUAL_ACCENTS = /^(en[-_]US|fr[-_]FR|de[-_]DE|es[-_]ES|zh[-_]CN)/i;
// Apple lists robots and novelties among its voices. Chrome gives their names in place of their ids.
const ROBOT_IDS = /eloquence|speech\.synthesis\.voice|espeak/i;
const ROBOT_NAMES =
  /^(Eddy|Flo|Grandma|Grandpa|Jacques|Reed|Rocko|Sandy|Shelley|Albert|Bad News|Bahh|Bells|Boing|Bubbles|Cellos|Fred|Good News|Jester|Junior|Kathy|Organ|Ralph|Superstar|Trinoids|Whisper|Wobble|Zarvox)( ?[(（]|$)/;

/** In a browser with no voices this never settles, so nothing may wait for it. */
export async function listVoices(): Promise<Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  const region = getLocales()[0].regionCode;
  return voices.map((voice) => ({ ...voice, isOfDeviceRegion: voice.language.split(/[-_]/)[1] === region }));
}

/** Browsers say which voices are local. Android's engine marks the others in their names; iOS has none. */
function needsNetwork(voice: Voice): boolean {
  return voice.localService === false || /network/i.test(voice.identifier);
}

function speaks(voice: Voice, language: Language): boolean {
  const isCantonese = /^zh[-_](HK|MO)/i.test(voice.language);
  return languageOfTag(voice.language) === language && !isCantonese;
}

/** The accent comes first: Android lists every region's voices, and seldom has the other regions' installed. */
function merit(voice: Voice): number {
  if (ROBOT_IDS.test(voice.identifier) || ROBOT_NAMES.test(voice.identifier)) return -1;
  const accent = voice.isOfDeviceRegion ? 2 : USUAL_ACCENTS.test(voice.language) ? 1 : 0;
  const isEnhanced = voice.quality === Speech.VoiceQuality.Enhanced;
  // Android's unmarked voices leave it to the engine whether to use the network.
  const isMarkedLocal = voice.identifier.endsWith('-local');
  return accent * 4 + (isMarkedLocal ? 2 : 0) + (isEnhanced ? 1 : 0);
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
    // The app's session on iOS is the sound effects', which the silent switch mutes. A reading was asked for.
    useApplicationAudioSession: false,
    onBoundary: ({ charIndex }: { charIndex: number }) => onWord(charIndex),
    onDone: () => onEnd(true),
    onStopped: () => onEnd(false),
    onError: () => onEnd(false),
  });
}

export function stopSpeaking(): void {
  void Speech.stop();
}
