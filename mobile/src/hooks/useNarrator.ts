import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useId } from 'react';
import { bestVoice } from '@/services/speech';
import { useLanguage } from '@/store/language';
import { narrate, stopNarration, useNarration, useVoices } from '@/store/narration';

export interface Narrator {
  hasVoice: boolean;
  isOn: boolean;
  toggle: () => void;
}

function stopIfOwnedBy(owner: string): void {
  if (useNarration.getState()?.owner === owner) stopNarration();
}

/**
 * Reads `text` aloud on request, and goes on to each new text until it is stopped or its screen is left.
 * With `staysOn`, reaching the end does not stop it, so that the next page is read when it is turned to.
 */
export function useNarrator(text: string, staysOn = false): Narrator {
  const owner = useId();
  const language = useLanguage();
  const hasVoice = useVoices((voices) => bestVoice(voices, language) !== undefined);
  const isOn = useNarration((narration) => narration?.owner === owner);

  const speak = (): void => narrate(owner, text, () => (staysOn ? undefined : stopNarration()));
  const speakIfOn = useEffectEvent(() => {
    if (useNarration.getState()?.owner === owner) speak();
  });
  useEffect(() => speakIfOn(), [text]);
  useFocusEffect(useCallback(() => () => stopIfOwnedBy(owner), [owner]));

  return { hasVoice, isOn, toggle: isOn ? stopNarration : speak };
}
