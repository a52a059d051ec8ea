import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { bestVoice } from '@/services/speech';
import { explorer, usePreferences } from '@/store';
import { useLanguage } from '@/store/language';
import { narrate, stopNarration, useNarration, useVoices } from '@/store/narration';

/** A child who comes back to a screen sooner than this is not told the same thing again. */
const STILL_REMEMBERED_MS = 60_000;

export interface Narrator {
  hasVoice: boolean;
  /** Read to me is on. */
  isOn: boolean;
  isSpeaking: boolean;
  /** The voice has said all of the line, and nothing since. */
  hasFinished: boolean;
  /** Says the line, and switches Read to me on. */
  switchOn: () => void;
  switchOff: () => void;
}

/** Whether the device has a voice of its own for the language. */
export function useHasVoice(): boolean {
  const language = useLanguage();
  return useVoices((voices) => bestVoice(voices, language) !== undefined);
}

function switchOff(): void {
  stopNarration();
  explorer().setReadToMe(false);
}

/**
 * While Read to me is on, says `line` when its screen is arrived at and whenever it changes, and stops when the screen is
 * left. A line that is under a dialog should be undefined meanwhile. With `onlyWhenAsked` it waits for `switchOn`.
 */
export function useNarrator(line: string | undefined, onlyWhenAsked = false): Narrator {
  const owner = useId();
  const hasVoice = useHasVoice();
  const isOn = usePreferences((preferences) => preferences.readToMe);
  const text = useIsFocused() && hasVoice ? line : undefined;
  const state = useNarration((narration) => {
    if (narration?.owner !== owner || narration.text !== text) return 'silent';
    return !narration.isFinished ? 'speaking' : narration.isPaused ? 'silent' : 'finished';
  });
  const last = useRef<{ text: string; leftAt: number }>(undefined);

  const arrive = useEffectEvent((arriving: string) => {
    const isRemembered = last.current?.text === arriving && Date.now() - last.current.leftAt < STILL_REMEMBERED_MS;
    if (isOn && !onlyWhenAsked && !isRemembered) narrate(owner, arriving);
  });
  useEffect(() => {
    if (!text) return;
    arrive(text);
    return () => {
      const narration = useNarration.getState();
      if (narration?.owner === owner) stopNarration();
      const wasHeard = narration?.owner === owner && narration.isFinished;
      if (wasHeard) last.current = { text, leftAt: Date.now() };
      else if (last.current?.text !== text) last.current = undefined;
    };
  }, [owner, text]);

  function switchOn(): void {
    if (text) narrate(owner, text);
    explorer().setReadToMe(true);
  }

  return { hasVoice, isOn, isSpeaking: state === 'speaking', hasFinished: state === 'finished', switchOn, switchOff };
}
