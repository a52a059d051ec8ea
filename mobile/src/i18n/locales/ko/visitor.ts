import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: '주인공을 잡았어요!',
    newChapter: '{{hero}}의 새 이야기',
    tomorrow: '새 이야기는 내일',
    tomorrowNote: '오늘의 이야기를 찾았어요. 인사는 모두에게 할 수 있어요!',
    tomorrowPlusNote: '이 주인공의 오늘 이야기는 찾았어요. 그래도 인사는 할 수 있어요!',
    sayHello: '인사하기',
  },
  visitor: {
    size: {
      mouse: '생쥐 손님이 가장 작아요!',
      rabbit: '생쥐 손님보다 크고 여우 손님보다 작아요',
      fox: '토끼 손님보다 크고 호랑이 손님보다 작아요',
      tiger: '여우 손님보다 크고 곰 손님보다 작아요',
      bear: '호랑이 손님보다 크고 코끼리 손님보다 작아요',
      elephant: '곰 손님보다 크고 공룡 손님보다 작아요',
      dino: '코끼리 손님보다 크고 고래 손님보다 작아요',
      whale: '고래 손님이 가장 커요!',
    },
    oneMoon: '달 1칸은 지구에서 달까지의 거리예요.',
    speed_other: '자동차보다 {{count, number}}배 빨라요',
    safe: {
      flyingPast: '{{name}} 손님은 지구 곁을 안전하게 지나가요.',
      wavingHello: '{{name}} 손님은 손을 흔들며 안전하게 지나가요.',
      plentyOfRoom: '{{name}} 손님은 멀찍이 안전하게 지나가요.',
    },
    flownOn: '{{name}} 손님은 안전하게 지나가서 해 둘레를 돌고 있어요.',
    own: {
      children: '{{name}} 손님은 어린이 {{amount, number}}명쯤 되는 길이예요.',
      buses: '{{name}} 손님은 버스 {{amount, number}}대쯤 되는 길이예요.',
      fields: '{{name}} 손님은 축구장 {{amount, number}}개쯤 되는 길이예요.',
      hoursToMoon: '{{name}} 손님은 달까지 {{amount, number}}시간쯤이면 가요.',
      minutesRoundEarth: '{{name}} 손님은 {{amount, number}}분쯤이면 지구를 한 바퀴 돌아요.',
      lightSeconds: '빛이 {{name}} 손님에게 닿으려면 {{amount, number}}초쯤 걸려요.',
    },
    circlesSun: '{{name}} 손님도 해 둘레를 돌아요.',
    follow: '찜하기',
    unfollow: '찜 취소',
  },
};
