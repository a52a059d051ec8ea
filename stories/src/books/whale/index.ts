import type { Book } from '../book';
import { pictures as chapter1 } from './pictures/chapter1';
import { pictures as chapter2 } from './pictures/chapter2';
import { pictures as chapter3 } from './pictures/chapter3';
import { pictures as chapter4 } from './pictures/chapter4';
import { pictures as chapter5 } from './pictures/chapter5';
import { words as de } from './words/de';
import { words as en } from './words/en';
import { words as es } from './words/es';
import { words as fr } from './words/fr';
import { words as ja } from './words/ja';
import { words as ko } from './words/ko';
import { words as tr } from './words/tr';
import { words as zhHans } from './words/zh-Hans';

export const book: Book = {
  pictures: [chapter1, chapter2, chapter3, chapter4, chapter5],
  words: { en, tr, ja, ko, 'zh-Hans': zhHans, fr, de, es },
};
