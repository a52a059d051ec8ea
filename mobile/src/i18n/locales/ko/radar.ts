import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_other: '오늘의 손님 {{count, number}}명',
    visitors_other: '손님 {{count, number}}명',
    looking: '손님을 찾고 있어요',
    practice: '연습 하늘',
    savedToday: '오늘',
    savedYesterday: '어제',
    savedOn: '{{date, dayAndMonth}}',
    comes: '{{when}} {{animal}} 손님이 와요!',
    zoomIn: '크게 보기',
    zoomOut: '작게 보기',
    list: '가까운 손님부터',
    followed: '내가 찜한 손님',
    hasStory: '새 이야기가 있어요',
  },
  guide: {
    visitors: '진짜 우주 바위들이 날마다 지구 곁을 안전하게 지나가요. 여기서는 동물로 보여요!',
    spin: '하늘을 밀어서 돌려요. 거리는 달로 세어요.',
    tap: '손님을 눌러 인사해요. 책이 있으면 새 이야기가 있어요!',
    skip: '건너뛰기',
    done: '출발!',
  },
};
