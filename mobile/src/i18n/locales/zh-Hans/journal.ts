import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: '访客',
      fact: '知识',
      sticker: '贴纸',
    },
    records: '我的访客之最',
    record: { biggest: '最大', nearest: '最近', fastest: '最快' },
    following: '我的关注',
    showAll: '看全部{{total, number}}位',
    showFewer: '收起',
    days: {
      today: '今天',
      yesterday: '昨天',
      monday: '星期一',
      tuesday: '星期二',
      wednesday: '星期三',
      thursday: '星期四',
      friday: '星期五',
      saturday: '星期六',
      sunday: '星期日',
    },
    empty: {
      visitor: {
        title: '还没有访客',
        note: '在雷达上点一位访客，它就会留在这里。',
      },
      fact: {
        title: '还没有小知识',
        note: '完成一个任务就能学到。',
      },
      sticker: {
        title: '还没有贴纸',
        note: '过一关地球护盾，或者读完一本书，就能得到。',
      },
    },
    line: '你找到的东西都在日记里。',
    unreadable: '现在打不开你的日记。',
    decorate: '装饰',
    done: '好了',
    howToDecorate: '选一个，再点一张卡片。',
    lockedNote: '你还可以收集访客、知识和贴纸！',
    decorations: {
      heart: '爱心',
      crown: '王冠',
      bow: '蝴蝶结',
      flower: '小花',
      rainbow: '彩虹',
      balloon: '气球',
    },
  },
};
