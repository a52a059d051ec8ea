import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMotion } from '@/hooks/useMotion';
import type { Narrator } from '@/hooks/useNarrator';

/** Time to look at the picture once its words have been read. */
const LOOK_MS = 1600;

export interface SelfTurning {
  isOffered: boolean;
  isOn: boolean;
  toggle: () => void;
  stop: () => void;
}

/** Turns each page once the voice has read it. It ends with Read to me, and a link's `turn=self` carries it on. */
export function useSelfTurning(narrator: Narrator, turnPage: () => void): SelfTurning {
  const { turn } = useLocalSearchParams();
  const { slowdown } = useMotion();
  const [isWanted, setWanted] = useState(turn === 'self');
  if (isWanted && !narrator.isOn) setWanted(false);
  const isOn = isWanted && narrator.hasVoice;
  const isDue = isOn && narrator.hasFinished;

  const turnNow = useEffectEvent(turnPage);
  useEffect(() => {
    if (!isDue) return;
    const looking = setTimeout(turnNow, LOOK_MS * slowdown);
    return () => clearTimeout(looking);
  }, [isDue, slowdown]);

  return {
    isOffered: narrator.hasVoice,
    isOn,
    toggle() {
      if (!isOn && !narrator.isSpeaking && !narrator.hasFinished) narrator.switchOn();
      setWanted(!isOn);
    },
    stop: () => setWanted(false),
  };
}
