import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: '이야기는 안전하지만 지금은 열 수 없어요.',
    newer: '이야기는 안전해요. 어른에게 앱 업데이트를 부탁해요.',
    failing: '지금은 저장할 수 없어요. 어른에게 저장 공간을 비워 달라고 해요.',
  },
};
