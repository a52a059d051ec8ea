import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Öykülerin güvende ama şu an açamıyoruz.',
    newer: 'Öykülerin güvende. Bir büyüğünden uygulamayı güncellemesini iste.',
    failing: 'Şu an kaydedemiyoruz. Bir büyüğünden cihazda yer açmasını iste.',
  },
};
