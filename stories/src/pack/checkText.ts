import { setText, SMALLEST_PAGE, type Language } from '@space-visitors/domain';
import { pinFaults, pinyinOf, withoutPins } from './pinyin';
import { typeset } from './typeset';

interface Limits {
  page: number;
  title: number;
  /** The opening and closing quotation marks. */
  quotes: string;
  /** The longest run that a line cannot break in. */
  phrase?: number;
}

const LIMITS: Record<Language, Limits> = {
  en: { page: 165, title: 32, quotes: '“”' },
  tr: { page: 190, title: 32, quotes: '“”' },
  fr: { page: 190, title: 32, quotes: '«»' },
  de: { page: 190, title: 32, quotes: '„“' },
  es: { page: 190, title: 32, quotes: '«»' },
  ja: { page: 85, title: 14, quotes: '「」', phrase: 12 },
  ko: { page: 90, title: 14, quotes: '“”' },
  'zh-Hans': { page: 70, title: 14, quotes: '“”', phrase: 8 },
};
const MAX_ENGLISH_WORDS = 30;
const MAX_SENTENCES = 3;

type Ban = readonly [pattern: RegExp, fault: string];

const BANS: readonly Ban[] = [
  [/["']/, 'has a straight quote'],
  [/\p{Extended_Pictographic}/u, 'has an emoji'],
  [/[^\S \n]|\u200B/, 'has a special space'],
  [/^\s|\s$|\s{2}/, 'has a stray space or line break'],
  [/[[\]]/, 'has a square bracket'],
  [/(?<!\p{L})km(?!\p{L})|kilom[eè]t|kilómet|キロメートル|킬로미터|公里|千米/iu, 'mentions kilometres'],
];

const LANGUAGE_BANS: Partial<Record<Language, readonly Ban[]>> = {
  en: [[/\b(?:hit(?:s|ting)?|danger\w*|crash\w*)\b/i, 'has a frightening word']],
  fr: [[/[^ !?][!?:;»]|«[^ ]/, 'needs a space before ! ? : ; » and after «']],
  ja: [
    [/\p{Script=Han}/u, 'has kanji'],
    // A particle may stay with its quotation, so that no line starts with one.
    [/(?!」[とっをがはのにもで])[。、」][^\s。、」！？]/, 'needs a space after 。、」'],
  ],
  ko: [[/[×…–À-ž]/, 'has a character that the Korean font lacks']],
  'zh-Hans': [
    [/[,.!?:;]/, 'has half-width punctuation'],
    [/[，。！？：；、][^\s”’）！？]/, 'needs a space after punctuation'],
  ],
};

export function countFault(count: number, limit: number, what: string): string[] {
  return count > limit ? [`has ${count} ${what}, over the limit of ${limit}`] : [];
}

function quoteFaults(text: string, quotes: string): string[] {
  const marks = (text.match(/[“”„«»「」]/g) ?? []).join('');
  return marks.replaceAll(quotes, '') === '' ? [] : [`needs its quotation marks in pairs of ${quotes}`];
}

function lineBreakFaults(text: string, language: Language): string[] {
  const { quotes, phrase = Infinity } = LIMITS[language];
  const closing = new RegExp(`^[,.!?:;)，。、！？：；）』${quotes[1]}]`);
  const opening = new RegExp(`[(（『¿¡${quotes[0]}]$`);
  return typeset(text, language)
    .split(/[ \n\u200B]/)
    .flatMap((piece) => [
      ...(closing.test(piece) ? [`could start a line with closing punctuation: ${piece}`] : []),
      ...(opening.test(piece) ? [`could end a line with opening punctuation: ${piece}`] : []),
      ...countFault(piece.length, phrase, `characters in the phrase ${piece}`),
    ]);
}

/** Speech counts with its "said", and a one-word cry such as "Boing!" is not a sentence. */
function countSentences(english: string): number {
  const narration = english.replace(/“[^”]*”/g, 'speech').split(/(?<!\b(?:Mrs?|Ms|Dr))[.!?]+(?:\s|$)/);
  return narration.filter((sentence) => !/^(?:speech\s?)*$|^\S*$/.test(sentence)).length;
}

function fitFaults(typed: string, language: Language): string[] {
  const { size, width, height } = SMALLEST_PAGE;
  const pinyin = language === 'zh-Hans' ? pinyinOf(typed) : undefined;
  const set = setText({ text: typeset(typed, language), language, pinyin }, width / size);
  if (set.width * size > width) return ['has a word too wide for the smallest phone'];
  return set.height * size > height ? [`takes ${set.lines.length} lines, too many for the smallest phone`] : [];
}

const NAMED_SPEAKER = /[,!?…]” (?:said|sang|[a-z]+ed) ((?:the )?[A-Z]\w+)/g;

/** Finds only the certain cases: two speeches back to back, and in English two that name different speakers. */
export function speakerFaults(text: string, language: Language): string[] {
  const [opening, closing] = LIMITS[language].quotes;
  return text.split('\n').flatMap((line) => {
    const named = new Set(language === 'en' ? [...line.matchAll(NAMED_SPEAKER)].map(([, name]) => name) : []);
    const isShared = named.size > 1 || line.includes(`${closing} ${opening}`);
    return isShared ? [`has two speakers on one line: ${line}`] : [];
  });
}

/** What is wrong with one title or page, as it is typed. */
export function textFaults(typed: string, language: Language, kind: 'title' | 'page'): string[] {
  if (typed.trim() === '') return ['is empty'];
  const text = language === 'zh-Hans' ? withoutPins(typed) : typed;
  const limits = LIMITS[language];
  const length = (language === 'zh-Hans' ? text.replace(/\s/g, '') : text).length;
  const banned = [...BANS, ...(LANGUAGE_BANS[language] ?? [])].flatMap(([pattern, fault]) => {
    const found = pattern.exec(text);
    return found ? [`${fault}: ${JSON.stringify(found[0])}`] : [];
  });
  const wordy =
    language === 'en'
      ? [
          ...countFault(text.split(/\s/).length, MAX_ENGLISH_WORDS, 'words'),
          ...countFault(countSentences(text), MAX_SENTENCES, 'sentences'),
        ]
      : [];
  return [
    ...countFault(length, limits[kind], 'characters'),
    ...wordy,
    ...banned,
    ...quoteFaults(text, limits.quotes),
    ...lineBreakFaults(text, language),
    ...(language === 'zh-Hans' ? pinFaults(typed) : []),
    ...(kind === 'page' ? fitFaults(typed, language) : text.includes('\n') ? ['has a line break'] : []),
  ];
}
