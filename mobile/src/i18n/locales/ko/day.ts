import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: '주인공을 잡았어요!',
    tomorrow: '새 이야기는 내일',
    tomorrowNote: '오늘의 이야기를 찾았어요. 인사는 모두에게 할 수 있어요!',
    tomorrowPlusNote: '이 주인공의 오늘 이야기는 찾았어요. 그래도 인사는 할 수 있어요!',
    sayHello: '인사하기',
  },
  special: {
    first: {
      mouse: '처음 만난 생쥐!',
      rabbit: '처음 만난 토끼!',
      fox: '처음 만난 여우!',
      tiger: '처음 만난 호랑이!',
      bear: '처음 만난 곰!',
      elephant: '처음 만난 코끼리!',
      dino: '처음 만난 공룡!',
      whale: '처음 만난 고래!',
    },
    oldFriend: '옛 친구가 돌아왔어요!',
    rare: '보기 드문 큰 손님!',
    closerThanMoon: '달보다 가까워요!',
    biggest: '지금까지 가장 커요!',
    nearest: '지금까지 가장 가까워요!',
    fastest: '지금까지 가장 빨라요!',
    justSpotted: '얼마 전에 발견됐어요!',
  },
  gift: {
    brought: '{{name}} 손님이 {{hero}}의 이야기를 가져왔어요.',
    startsAtOne: '이 책은 1장부터 시작해요.',
    readFirst: '{{index}}장을 먼저 읽어요.',
  },
  report: {
    everyone: '모두 만났어요!',
    handful: '새 친구가 정말 많아요!',
    soFar: '오늘 만난 손님',
    nobodyYet: '모두 아직 자고 있어요. 손님을 눌러 봐요!',
    biggest: '가장 큰 손님: {{name}}',
    nearest: '가장 가까운 손님: {{name}}',
    fastest: '가장 빠른 손님: {{name}}',
    tonight: '오늘 밤의 달',
    moon: {
      new: '오늘 밤에는 숨어 있어요. 곧 돌아와요!',
      evening: '가느다란 초승달. 해가 지면 찾아봐요!',
      half: '반달이에요. 찾을 수 있나요?',
      nearlyFull: '거의 보름달이에요. 찾을 수 있나요?',
      full: '둥근 보름달이에요. 찾을 수 있나요?',
      late: '조금 홀쭉해졌어요. 밤늦게 떠요.',
      morningHalf: '반달이에요. 아침에 찾아봐요!',
      morning: '가느다란 그믐달. 새벽에 떠요.',
    },
    close: '하늘로 돌아가기',
  },
};
