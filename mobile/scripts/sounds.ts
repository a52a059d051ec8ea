import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PageSound } from '@space-visitors/domain';

const RATE = 22_050;

/** A soft bell: its pitch in hertz, when it starts and how long it rings in seconds, how loud it is, and its last pitch. */
type Note = [hertz: number, start: number, length: number, volume: number, slidesTo?: number];

// Quieter than the rest, as they play under a reading voice.
const PAGE_NOTES: Record<PageSound, Note[]> = {
  pop: [[420, 0, 0.1, 0.1, 900]],
  boing: [
    [180, 0, 0.2, 0.11, 420],
    [360, 0.12, 0.3, 0.06, 280],
  ],
  whoosh: [
    [260, 0, 0.6, 0.05, 700],
    [390, 0.08, 0.6, 0.03, 1050],
  ],
  twinkle: [1319, 1568, 2093].map((hertz, i) => [hertz, i * 0.09, 0.4, 0.045]),
  giggle: [880, 830, 784, 740].map((hertz, i) => [hertz, i * 0.1, 0.1, 0.07, hertz * 1.2]),
  hum: [
    [262, 0, 0.9, 0.08, 294],
    [392, 0.05, 0.8, 0.03, 440],
  ],
  bump: [[220, 0, 0.22, 0.14, 110]],
  patter: [330, 392, 330, 392].map((hertz, i) => [hertz, i * 0.14, 0.06, 0.08]),
};

// None is for a wrong answer, which gets the same soft click as any tap.
const SOUNDS: Record<string, Note[]> = {
  ...PAGE_NOTES,
  tap: [[660, 0, 0.07, 0.14]],
  page: [
    [392, 0, 0.12, 0.08],
    [523, 0.05, 0.16, 0.08],
  ],
  hello: [
    [659, 0, 0.35, 0.18],
    [523, 0.16, 0.5, 0.18],
  ],
  chime: [
    [784, 0, 0.22, 0.14],
    [1047, 0.08, 0.35, 0.14],
  ],
  cheer: [
    [523, 0, 0.4, 0.16],
    [659, 0.11, 0.4, 0.16],
    [784, 0.22, 0.4, 0.16],
    [1047, 0.33, 0.8, 0.16],
  ],
};

function level([hertz, start, length, volume, slidesTo = hertz]: Note, seconds: number): number {
  const age = seconds - start;
  if (age < 0 || age > length) return 0;
  const phase = 2 * Math.PI * (hertz + ((slidesTo - hertz) * age) / (2 * length)) * age;
  return volume * Math.min(1, age / 0.008) * (1 - age / length) ** 3 * (Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

/** Mono, 16 bits. */
function wav(notes: Note[]): Buffer {
  const samples = Math.ceil(RATE * Math.max(...notes.map(([, start, length]) => start + length)));
  const file = Buffer.alloc(44 + samples * 2);
  file.write('RIFF    WAVEfmt ');
  file.write('data', 36);
  const words = { 4: file.length - 8, 16: 16, 20: 0x1_0001, 24: RATE, 28: RATE * 2, 32: 0x10_0002, 40: samples * 2 };
  for (const [offset, word] of Object.entries(words)) file.writeUInt32LE(word, Number(offset));
  for (let i = 0; i < samples; i++) {
    file.writeInt16LE(Math.round(32_767 * notes.reduce((sum, note) => sum + level(note, i / RATE), 0)), 44 + i * 2);
  }
  return file;
}

export async function writeSounds(folder: string): Promise<void> {
  await mkdir(join(folder, 'sound-files'), { recursive: true });
  for (const [name, notes] of Object.entries(SOUNDS))
    await writeFile(join(folder, `sound-files/${name}.wav`), wav(notes));
  const entries = Object.keys(SOUNDS).map((name) => `${name}: require('./sound-files/${name}.wav') as number`);
  await writeFile(join(folder, 'sounds.ts'), `export const SOUND_FILES = { ${entries.join(', ')} };\n`);
}
