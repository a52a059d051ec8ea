import { CHAPTER_INDEXES, perLanguage } from '@space-visitors/domain';
import type { Book } from '../../books/book';
import { actor, ink, picture, sky, times } from '../../kit';

const PAGE = {
  en: '“Hello, Moon!” said Pip.',
  tr: '“Merhaba Ay!” dedi Pip.',
  ja: '「こんにちは！」 と いいました。',
  ko: '“안녕!” 하고 말했어요.',
  'zh-Hans': '她说： “你好， 月亮！”',
  fr: '« Bonjour, la Lune ! » dit Pip.',
  de: '„Hallo, Mond!“, sagte Pip.',
  es: '«¡Hola, Luna!», dijo Pip.',
};

/** A fresh book that is within every limit, for a test to spoil. */
export function smallBook(): Book {
  const draw = (chapter: number, page: number) =>
    picture(sky(), actor('ball', ink.circle(100 + chapter * 50, 100 + page * 50, 20), { opens: 'appear', tap: 'hop' }));
  return {
    pictures: CHAPTER_INDEXES.map((index) => ({ cover: draw(index, 0), pages: times(6, (i) => draw(index, i + 1)) })),
    words: perLanguage((language) =>
      CHAPTER_INDEXES.map((index) => ({ title: `${index}`, pages: times(6, () => PAGE[language]) })),
    ),
  };
}
