import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: '손님',
      fact: '배운 것',
      sticker: '스티커',
    },
    records: '나의 최고 손님',
    record: { biggest: '가장 커요', nearest: '가장 가까워요', fastest: '가장 빨라요' },
    following: '별을 단 손님',
    showAll: '{{total, number}}명 모두 보기',
    showFewer: '접기',
    days: {
      today: '오늘',
      yesterday: '어제',
      monday: '월요일',
      tuesday: '화요일',
      wednesday: '수요일',
      thursday: '목요일',
      friday: '금요일',
      saturday: '토요일',
      sunday: '일요일',
    },
    empty: {
      visitor: {
        title: '아직 손님이 없어요',
        note: '레이더에서 손님을 누르면 여기에 남아요.',
      },
      fact: {
        title: '아직 배운 것이 없어요',
        note: '임무를 마치고 하나 배워 봐요.',
      },
      sticker: {
        title: '아직 스티커가 없어요',
        note: '지구 방패 한 단계를 마치거나 책을 다 읽으면 받아요.',
      },
    },
    line: '찾은 것은 모두 일기에 있어요.',
    unreadable: '지금은 일기를 열 수 없어요.',
    decorate: '꾸미기',
    done: '다 했어요',
    howToDecorate: '하나 고르고 카드를 눌러요.',
    lockedNote: '손님과 배운 것, 스티커는 계속 모을 수 있어요!',
    decorations: {
      heart: '하트',
      crown: '왕관',
      bow: '리본',
      flower: '꽃',
      rainbow: '무지개',
      balloon: '풍선',
    },
  },
};
