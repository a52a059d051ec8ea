import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: '简体中文',
  common: {
    back: '返回',
    next: '下一步',
    read: '阅读',
    tryAgain: '再试一次',
    readToMe: '读给我听',
    stopReading: '停止朗读',
    toRadar: '去看雷达',
  },
  title: { name: '太空访客', start: '开始' },
  tabs: { radar: '雷达', library: '书架', play: '游戏', journal: '日记' },
  animals: {
    mouse: '老鼠',
    rabbit: '兔子',
    fox: '狐狸',
    tiger: '老虎',
    bear: '小熊',
    elephant: '大象',
    dino: '恐龙',
    whale: '鲸鱼',
  },
  when: {
    tomorrow: '明天',
    monday: '星期一',
    tuesday: '星期二',
    wednesday: '星期三',
    thursday: '星期四',
    friday: '星期五',
    saturday: '星期六',
    sunday: '星期天',
  },
  distance: {
    moons_other: '{{count, number}}个月亮远',
    moonsAway_other: '离我们{{count, number}}个月亮远',
    closer: '比月亮还近',
  },
  lost: { page: '哎呀，这里空空的！', visitor: '这位访客飞走了。看看今天谁来了！', chapter: '这一章还没解锁。' },
};
