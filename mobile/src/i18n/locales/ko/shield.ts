import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: '지구 방패',
    level: '{{number}}단계',
    play: '시작',
    keepGoing: '이어서 하기',
    pause: '잠깐 멈춤',
    nextLevel: '다음 단계',
    nextSticker: '다음 스티커',
    howToEarn: '{{number}}단계를 마치면 받아요!',
    allStickers: '스티커를 다 모았어요!',
    replay: '스티커를 누르면 또 할 수 있어요.',
    instruction: '상상 놀이예요! 방패를 손님 아래로 옮겨요.',
    real: '진짜 손님들은 스스로 안전하게 지나가요.',
    missed: '괜찮아요! 빙 돌아서 다시 와요.',
    count: '{{all}}명 중 {{done}}명이 지나갔어요',
    won: '{{number}}단계 성공!',
    wonAgain: '모두 안전하게 지나갔어요!',
    tomorrow: '내일 또 만나요',
    tomorrowNote: '방패가 쉬고 있어요. 다른 게임을 해 봐요!',
    left: '방패를 왼쪽으로',
    right: '방패를 오른쪽으로',
  },
};
