import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  missions: {
    themes: {
      size: '크기',
      distance: '거리',
      speed: '빠르기',
    },
    facts: {
      'size-1': '고래 손님이 가장 커요. 산만큼 커요!',
      'size-2': '생쥐 손님이 가장 작아요. 자동차만 한 손님도 있어요.',
      'size-3': '같은 동물 손님은 크기도 비슷해요.',
      'size-4': '우주 바위는 크기가 다 달라요. 작은 바위가 훨씬 많아요.',
      'distance-1': '달 칸 수가 적을수록 지구와 가까워요.',
      'distance-2': '달 100칸보다 먼 손님도 있어요. 해는 더 멀어요!',
      'distance-3': '달보다 가까이 오는 손님은 드물어요. 그 손님들도 안전하게 지나가요.',
      'distance-4': '우주는 넓어요! 지구와 달 사이에 지구가 30개쯤 들어가요.',
      'speed-1': '손님들은 대부분 자동차보다 수백 배 빨라요.',
      'speed-2': '느린 손님도 비행기보다 빨라요.',
      'speed-3': '크다고 빠른 건 아니에요. 생쥐 손님이 고래 손님보다 빠를 수도 있어요!',
      'speed-4': '지구도 빨라요! 자동차의 1000배쯤 빠르기로 해 둘레를 돌아요.',
    },
  },
};
