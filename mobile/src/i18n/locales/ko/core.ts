import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: '한국어',
  common: {
    back: '뒤로',
    next: '다음',
    read: '읽기',
    tryAgain: '다시 하기',
    readToMe: '읽어 주세요',
    stopReading: '그만 읽기',
    toRadar: '레이더로 가기',
  },
  title: { name: '우주 손님', start: '시작' },
  tabs: { radar: '레이더', library: '책장', play: '놀이', journal: '일기' },
  animals: {
    mouse: '생쥐',
    rabbit: '토끼',
    fox: '여우',
    tiger: '호랑이',
    bear: '곰',
    elephant: '코끼리',
    dino: '공룡',
    whale: '고래',
  },
  when: {
    tomorrow: '내일',
    monday: '월요일에',
    tuesday: '화요일에',
    wednesday: '수요일에',
    thursday: '목요일에',
    friday: '금요일에',
    saturday: '토요일에',
    sunday: '일요일에',
  },
  distance: {
    moons_other: '달 {{count, number}}칸',
    moonsAway_other: '달 {{count, number}}칸 거리',
    closer: '달보다 가까워요',
  },
  lost: {
    page: '어라, 여기는 텅 비었어요!',
    visitor: '이 손님은 날아갔어요. 오늘은 누가 왔을까요?',
    chapter: '이 장은 아직 잠겨 있어요.',
  },
};
