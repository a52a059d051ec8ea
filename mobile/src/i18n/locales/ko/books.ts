import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: '{{index}}장',
    state: { locked: '잠김', unlocked: '읽을 수 있어요', read: '다 읽음' },
    notMet: '아직 못 만났어요',
    summary: '5장 중 {{unlocked}}장 열림, {{read}}장 읽음',
    lookFor: {
      mouse: '레이더에서 생쥐 손님을 잡으면 다음 장이 열려요.',
      rabbit: '레이더에서 토끼 손님을 잡으면 다음 장이 열려요.',
      fox: '레이더에서 여우 손님을 잡으면 다음 장이 열려요.',
      tiger: '레이더에서 호랑이 손님을 잡으면 다음 장이 열려요.',
      bear: '레이더에서 곰 손님을 잡으면 다음 장이 열려요.',
      elephant: '레이더에서 코끼리 손님을 잡으면 다음 장이 열려요.',
      dino: '레이더에서 공룡 손님을 잡으면 다음 장이 열려요.',
      whale: '레이더에서 고래 손님을 잡으면 다음 장이 열려요.',
    },
    hereNow: '{{animal}} 손님이 지금 레이더에 있어요!',
    allOpen: '다섯 장을 모두 찾았어요!',
  },
  reader: {
    downloading: '이야기가 오고 있어요',
    downloaded: '이야기가 왔어요',
    offline: '인터넷이 필요해요. 나중에 해 봐요',
    previousPage: '이전 쪽',
    nextPage: '다음 쪽',
    page: '{{pages}}쪽 중 {{page}}쪽',
    theEnd: '끝까지 읽었어요!',
    readOn: '{{index}}장 읽기',
    bookFinished: '책을 다 읽었어요!',
    sticker: '이 스티커를 일기에 붙였어요!',
    toLibrary: '책장으로 가기',
  },
};
