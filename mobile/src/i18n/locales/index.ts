import type { Language } from '@space-visitors/domain';
import type { Translation } from '../translation';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { tr } from './tr';
import { zhHans } from './zh-Hans';

export const LOCALES: Record<Language, Translation<typeof en>> = { en, tr, ja, ko, 'zh-Hans': zhHans, fr, de, es };
