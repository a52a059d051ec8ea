import * as audio from 'expo-audio';
import { prepareSounds, startSound } from '@/services/sound';

test('a sound that has played once stays quiet after the phone is silenced', async () => {
  // As on Android: only `play` asks whether the phone is silenced, and a player that is not paused plays from any seek.
  const phone = { isSilenced: false, heard: 0, playsWhenReady: false };
  audio.createAudioPlayer.mockReturnValue({
    pause: () => (phone.playsWhenReady = false),
    seekTo: async () => phone.playsWhenReady && phone.heard++,
    play() {
      if (phone.isSilenced || phone.playsWhenReady) return;
      phone.playsWhenReady = true;
      phone.heard++;
    },
  });
  await prepareSounds();
  for (const isSilenced of [false, true]) {
    phone.isSilenced = isSilenced;
    startSound('tap');
    await new Promise((done) => setImmediate(done));
  }
  expect(phone.heard).toBe(1);
});
