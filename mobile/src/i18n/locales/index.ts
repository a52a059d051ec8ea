import type { Language } from '@space-visitors/domain';
import type { Translation } from '../translation';
import { de } from './de/de';
import { en } from './en/en';
import { es } from './es/es';
import { fr } from './fr/fr';
import { ja } from './ja/ja';
import { ko } from './ko/ko';
import { tr } from './tr/tr';
import { zhHans } from './zh-Hans/zh-Hans';

/** For the build and the tests. The app loads one language at a time. */
export const LOCALES: Record<Language, Translation<typeof en>> = { en, tr, ja, ko, 'zh-Hans': zhHans, fr, de, es };
