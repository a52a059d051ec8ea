import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'おはなしは ぶじだけど、 いまは ひらけないよ。',
    newer: 'おはなしは ぶじだよ。 おとなの ひとに アップデートして もらってね。',
    failing: 'いまは ほぞんできないよ。 おとなの ひとに あきを つくって もらってね。',
  },
};
