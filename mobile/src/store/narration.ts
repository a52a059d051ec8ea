import { create } from 'zustand';
import { bestVoice, listVoices, startSpeaking, stopSpeaking, type Voice } from '@/services/speech';
import { useLanguage } from './language';

export const useVoices = create<Voice[]>(() => []);

export async function loadVoices(): Promise<void> {
  useVoices.setState(await listVoices(), true);
}

export interface Narration {
  /** Which speaker button started it. */
  owner: string;
  text: string;
  /** Where the voice is in the text, if it says. */
  charIndex: number | null;
}

export const useNarration = create<Narration | null>(() => null);

// A stopped voice still reports its last word and its end. Each reading has a number so that those are ignored.
let currentReading = 0;

export function stopNarration(): void {
  currentReading++;
  if (useNarration.getState()) stopSpeaking();
  useNarration.setState(null, true);
}

/** `onFinished` runs if the voice reaches the end. The narration then stays on until it is stopped or replaced. */
export function narrate(owner: string, text: string, onFinished: () => void): void {
  const voice = bestVoice(useVoices.getState(), useLanguage.getState());
  if (!voice) return;
  const reading = ++currentReading;
  if (useNarration.getState()) stopSpeaking();
  useNarration.setState({ owner, text, charIndex: null }, true);
  startSpeaking(text, voice, {
    onWord(charIndex) {
      if (reading === currentReading) useNarration.setState({ owner, text, charIndex }, true);
    },
    onEnd(finished) {
      if (reading !== currentReading) return;
      if (!finished) return stopNarration();
      useNarration.setState({ owner, text, charIndex: null }, true);
      onFinished();
    },
  });
}
