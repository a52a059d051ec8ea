import { SOUND_FILES } from '@generated/sounds';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

export type SoundName = keyof typeof SOUND_FILES;

const players = new Map<string, AudioPlayer>();

/** Obeys the silent switch, and leaves a grown-up's music playing. */
export async function prepareSounds(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    if (!players.has(name)) players.set(name, createAudioPlayer(file));
  }
}

export function startSound(name: SoundName): void {
  const player = players.get(name);
  void player?.seekTo(0).then(() => player.play());
}
