import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: '故事都还在，只是现在打不开。',
    newer: '故事都还在。请大人更新一下应用吧。',
    failing: '现在不能保存。请大人清理一下空间吧。',
  },
};
