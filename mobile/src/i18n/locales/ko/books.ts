import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: '{{index}}장',
    state: { locked: '잠김', unlocked: '읽을 수 있어요', read: '다 읽음' },
    notMet: '아직 못 만났어요',
    summary: '5편 중 {{unlocked}}편 열림, {{read}}편 읽음',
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
    anotherDay: '오늘의 이야기는 벌써 찾았어요. 다음 장은 다른 날 열려요.',
    pickBook: '주인공을 누르면 책이 열려요.',
    pickChapter: '밝은 그림을 눌러 이야기를 읽어요.',
    hereNow: '{{animal}} 손님이 지금 레이더에 있어요!',
    allOpen: '1장부터 5장까지 모두 찾았어요!',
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
    readHero: '{{hero}} 이야기 읽기',
    tapGreen: '초록 단추를 누르면 또 다른 이야기가 나와요.',
    turnForMe: '저절로 넘기기',
    more: '더 보기',
    notKept: '이야기를 담을 자리가 없어요. 어른에게 말해 주세요.',
  },
  readingHelp: {
    title: '읽기',
    pinyin: '병음',
    pinyinHint: '책의 한자 위에 표시됩니다',
    noVoice:
      '이 기기에는 오프라인에서 쓸 수 있는 한국어 음성이 없어 읽어 주기가 보이지 않습니다. 음성을 추가한 뒤 돌아오세요. iPhone, iPad: 설정, 손쉬운 사용, 읽기 및 말하기(또는 콘텐츠 말하기), 음성. Android: 설정, 접근성, 텍스트 음성 변환. 컴퓨터: 음성 설정에서 추가한 뒤 브라우저를 다시 시작하세요.',
    howTo:
      '스피커를 누르면 화면마다 읽어 주고, 읽는 중에 누르면 꺼집니다. 책에서는 낱말을 누르면 그 낱말을 읽어 줍니다.',
  },
  trip: {
    title: '여행 준비',
    hint: '모든 이야기를 다운로드해 인터넷 없이도 열 수 있게 합니다. 잠금은 풀리지 않습니다.',
    start: '모두 받기 ({{size}})',
    resume: '이어 받기 ({{size}} 남음)',
    cancel: '취소',
    progress: '{{total}}개 중 {{done}}개',
    done: '모든 이야기가 이 기기에 있습니다.',
    offline: '다운로드가 멈췄습니다. 인터넷 연결을 확인한 뒤 이어 받으세요.',
    full: '기기에 공간이 없습니다. 공간을 비운 뒤 이어 받으세요.',
  },
};
