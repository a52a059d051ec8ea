import { isChineseCharacter } from '@space-visitors/domain';
import { pinyin, polyphonic } from 'pinyin-pro';
import { USUAL_READINGS } from './usualReadings';

/** A reading pinned to the character before it, as in `长[zhǎng]大`. */
const PIN = /\[([^[\]]*)\]/g;

export function withoutPins(typed: string): string {
  return typed.replace(PIN, '');
}

/** Each pinned reading, by its character's place in the text without pins. */
function pinsOf(typed: string): Map<number, string> {
  return new Map([...typed.matchAll(PIN)].map((pin) => [withoutPins(typed.slice(0, pin.index)).length - 1, pin[1]!]));
}

/** A syllable for each character of the text without pins, and nothing for a space or a mark. */
function readingsOf(typed: string): (string | undefined)[] {
  const text = withoutPins(typed);
  // Without the typed spaces, so that the library sees each character's neighbours.
  const found = pinyin(text.replace(/\s/g, ''), { type: 'array' });
  const readings = [...text].map((character) => (/\s/.test(character) ? undefined : found.shift()));
  for (const [pattern, reading] of USUAL_READINGS) {
    for (const { index } of text.matchAll(pattern)) readings[index] = reading;
  }
  for (const [index, reading] of pinsOf(typed)) readings[index] = reading;
  return [...text].map((character, index) => (isChineseCharacter(character) ? readings[index] : undefined));
}

/** A syllable for each Chinese character, with spaces between. */
export function pinyinOf(typed: string): string {
  return readingsOf(typed).filter(Boolean).join(' ');
}

function dictionaryReadings(character: string): string[] {
  return polyphonic(character, { type: 'array' })[0] ?? [];
}

/** Characters with two readings that a children's book might each mean. */
const OFTEN_VARYING =
  '啊把背便薄参藏差长朝冲重处传答弹当倒得地调都斗度恶儿发分缝干给更冠好号喝和哄划还会混几夹假间将降角教结劲禁觉卷壳空乐累俩量了淋露落蒙磨模难粘宁弄哦泡喷漂片铺奇强悄切曲圈塞散扫少舍盛似数缩挑吐为系吓相兴行旋血咽应晕载脏扎炸着挣正只中种爪转钻';

/** The text with its reading after each character that often varies or is not read its commonest way, for checking. */
export function withVaryingReadings(typed: string): string {
  const readings = readingsOf(typed);
  return [...withoutPins(typed)]
    .map((character, index) => {
      const reading = readings[index];
      return reading && (OFTEN_VARYING.includes(character) || dictionaryReadings(character)[0] !== reading)
        ? `${character}[${reading}]`
        : character;
    })
    .join('');
}

const TONE_MARKS = /[\u0300\u0301\u0304\u030C]/g;

function toneless(syllable: string): string {
  return syllable.normalize('NFD').replace(TONE_MARKS, '');
}

/** Any tone may be pinned, since tones change with their neighbours and fall away. */
export function pinFaults(typed: string): string[] {
  const text = withoutPins(typed);
  return [...pinsOf(typed)].flatMap(([index, reading]) => {
    const character = text[index] ?? '';
    const usual = USUAL_READINGS.filter(([pattern]) => pattern.source.includes(character)).map(([, one]) => one);
    const known = isChineseCharacter(character) ? [...dictionaryReadings(character), ...usual] : [];
    return known.map(toneless).includes(toneless(reading))
      ? []
      : [`pins a reading that ${character} lacks: ${reading}`];
  });
}
