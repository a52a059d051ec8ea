import { create } from 'zustand';
import { bestVoice, listVoices, startSpeaking, stopSpeaking, type SpeechListener, type Voice } from '@/services/speech';
import { useLanguage } from './language';

export const useVoices = create<Voice[]>(() => []);

/** Android's engine fails here once it has been shut down, and would then stay silent: that is having no voice. */
export async function loadVoices(): Promise<void> {
  useVoices.setState(await listVoices().catch(() => []), true);
}

export interface Narration {
  /** Which screen or speaker button started it. */
  owner: string;
  text: string;
  /** Where the voice is in the text, if it says. */
  charIndex: number | null;
  /** The voice reached the end. The narration stays until it is stopped or replaced. */
  isFinished: boolean;
  /** The voice is saying a tapped word, and will come back. */
  isPaused: boolean;
}

export const useNarration = create<Narration | null>(() => null);

// A stopped voice still reports its last word and its end. Each utterance has a number so that those are ignored.
let currentUtterance = 0;
let isVoiceBusy = false;

function silence(): void {
  currentUtterance++;
  if (isVoiceBusy) stopSpeaking();
  isVoiceBusy = false;
}

export function stopNarration(): void {
  silence();
  useNarration.setState(null, true);
}

function utter(text: string, onWord: SpeechListener['onWord'], onFinished: () => void): void {
  const voice = bestVoice(useVoices.getState(), useLanguage.getState());
  if (!voice) return stopNarration();
  silence();
  const utterance = currentUtterance;
  // In a browser, a line cannot be stopped in the turn that started it. Of several asked for together, the last is said.
  void Promise.resolve().then(() => {
    if (utterance !== currentUtterance) return;
    isVoiceBusy = true;
    startSpeaking(text, voice, {
      onWord: (charIndex) => utterance === currentUtterance && onWord(charIndex),
      onEnd(finished) {
        if (utterance !== currentUtterance) return;
        isVoiceBusy = false;
        if (finished) onFinished();
        else stopNarration();
      },
    });
  });
}

function change(changes: Partial<Narration>): void {
  useNarration.setState((narration) => narration && { ...narration, ...changes }, true);
}

function readFrom(text: string, start: number): void {
  utter(
    text.slice(start),
    (charIndex) => change({ charIndex: start + charIndex }),
    () => change({ charIndex: null, isFinished: true }),
  );
}

export function narrate(owner: string, text: string): void {
  useNarration.setState({ owner, text, charIndex: null, isFinished: false, isPaused: false }, true);
  readFrom(text, 0);
}

/** A reading that this interrupts goes on afterwards, so that a stray tap does not cost a child the page. */
export function sayWord(word: string): void {
  change({ isPaused: true });
  utter(
    word,
    () => {},
    () => {
      change({ isPaused: false });
      const narration = useNarration.getState();
      if (narration && !narration.isFinished) readFrom(narration.text, narration.charIndex ?? 0);
    },
  );
}
