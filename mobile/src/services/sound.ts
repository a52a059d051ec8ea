import { SOUND_FILES } from '@generated/sounds';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

export type SoundName = keyof typeof SOUND_FILES;

const players = new Map<string, AudioPlayer>();

/** Obeys the silent switch, and leaves a grown-up's music playing. */
export async function prepareSounds(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    // iOS would otherwise start and stop its audio session round every tap.
    if (!players.has(name)) players.set(name, createAudioPlayer(file, { keepAudioSessionActive: true }));
  }
}

export function startSound(name: SoundName): void {
  // A browser refuses sound until the page has been touched, and expo-audio lets that refusal go uncaught.
  if (Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false) return;
  const player = players.get(name);
  // On Android a finished sound still counts as playing, so rewinding it would be heard on a silenced phone.
  if (Platform.OS !== 'web') player?.pause();
  // iOS refuses to play during a call.
  player
    ?.seekTo(0)
    .then(() => player.play())
    .catch(() => {});
}
