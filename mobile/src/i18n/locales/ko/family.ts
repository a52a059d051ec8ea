import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: '이야기는 안전하지만 지금은 열 수 없어요.',
    newer: '이야기는 안전해요. 어른에게 앱 업데이트를 부탁해요.',
    failing: '지금은 저장할 수 없어요. 어른에게 저장 공간을 비워 달라고 해요.',
  },
  explorers: {
    names: {
      '1': '로켓',
      '2': '로봇',
      '3': '비행접시',
      '4': '행성',
    },
    who: '누구 차례예요?',
    switch: '{{name}} 차례예요. 탐험가 바꾸기',
    title: '탐험가',
    about: '이 기기를 여러 아이가 함께 쓰나요? 네 명까지 각자의 이야기와 일기를 가질 수 있습니다.',
    howToSwitch: '시작할 때 자기 그림을 고릅니다. 바꿀 때는 레이더 위쪽의 그림을 누르면 됩니다.',
    add: '탐험가 추가',
    remove: '{{name}} 삭제',
    warning:
      '{{name}} 탐험가를 삭제할까요? 이 탐험가의 이야기, 일기, 스티커가 이 기기에서 지워집니다. 백업이 있어야만 되돌릴 수 있습니다.',
    keep: '그대로 두기',
    removeForGood: '완전히 삭제',
    failed: '저장하지 못했습니다. 기기의 공간을 비우고 다시 시도해 주세요.',
  },
  backup: {
    title: '백업',
    about:
      '파일 하나에 모든 탐험가와 설정이 담깁니다. 다른 휴대폰, 태블릿, 브라우저로 옮길 때 쓰세요. Plus는 담기지 않습니다.',
    browserMayErase:
      '이 브라우저는 일주일 동안 쓰지 않거나 공간이 부족하면 앱의 데이터를 지울 수 있습니다. 가끔 백업해 두세요.',
    saveDamaged:
      '이 기기의 기록 일부가 손상되었습니다. 읽을 수 있는 것은 모두 남겨 두었습니다. 나머지는 백업으로 되돌릴 수 있습니다.',
    save: '백업 저장',
    restore: '백업 복원',
    savedAt: '{{date}} 백업',
    chapters: '열린 이야기: {{total, number}}',
    entries: '일기 기록: {{total, number}}',
    howRestored: '같은 그림의 탐험가에게 더해지고, 지금의 기록은 사라지지 않습니다. 설정은 백업의 것으로 바뀝니다.',
    confirm: '복원하기',
    cancel: '취소',
    notes: {
      handedOver: '백업을 만들었습니다. 파일이 잘 보관되었는지 확인해 주세요.',
      notSaved: '백업을 만들지 못했습니다. 공간을 비우고 다시 시도해 주세요.',
      restored: '백업을 복원했습니다.',
      noRoom: '이 기기에 백업을 저장하지 못했습니다. 공간을 비우고 다시 시도해 주세요. 바뀐 것은 없습니다.',
      notBackup: '이 앱의 백업 파일이 아닙니다. 바뀐 것은 없습니다.',
      cutOff: '파일이 비어 있거나 중간에 잘렸습니다. 다시 복사하거나 내려받으세요. 바뀐 것은 없습니다.',
      damaged: '손상되었거나 수정된 백업입니다. 바뀐 것은 없습니다.',
      newer: '더 새로운 버전의 백업입니다. 앱을 먼저 업데이트해 주세요. 바뀐 것은 없습니다.',
      tooBig: '파일이 너무 큽니다. 한도는 {{megabytes}} MB입니다. 바뀐 것은 없습니다.',
      unreadable: '파일을 읽지 못했습니다. 이 기기에 복사한 뒤 다시 시도해 주세요. 바뀐 것은 없습니다.',
    },
  },
};
