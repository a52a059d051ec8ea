import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: '你抓到主角啦！',
    tomorrow: '明天有新故事',
    tomorrowNote: '今天的故事找到啦。你还可以和大家打招呼！',
    tomorrowPlusNote: '这位主角今天的故事找到啦。你还可以打个招呼！',
    sayHello: '打招呼',
  },
  special: {
    first: {
      mouse: '你的第一只老鼠！',
      rabbit: '你的第一只兔子！',
      fox: '你的第一只狐狸！',
      tiger: '你的第一只老虎！',
      bear: '你的第一只小熊！',
      elephant: '你的第一头大象！',
      dino: '你的第一只恐龙！',
      whale: '你的第一头鲸鱼！',
    },
    oldFriend: '老朋友回来啦！',
    rare: '少见的大个子！',
    closerThanMoon: '比月亮还近！',
    biggest: '你见过最大的！',
    nearest: '你见过最近的！',
    fastest: '你见过最快的！',
    justSpotted: '刚刚被发现！',
  },
  gift: {
    brought: '{{name}}给你带来了{{hero}}的一章故事。',
    startsAtOne: '这本书从第1章开始。',
    readFirst: '先读第{{index}}章吧。',
  },
  report: {
    everyone: '大家都见到啦！',
    handful: '新朋友真多呀！',
    soFar: '今天见到的访客',
    nobodyYet: '大家还在睡觉。点一位访客吧！',
    biggest: '最大：{{name}}',
    nearest: '最近：{{name}}',
    fastest: '最快：{{name}}',
    tonight: '今晚的月亮',
    moon: {
      new: '它今晚躲起来了，很快就回来！',
      evening: '弯弯的月牙。太阳下山后找找看！',
      half: '半个月亮。你能找到吗？',
      nearlyFull: '快要圆啦。你能找到吗？',
      full: '又大又圆。你能找到吗？',
      late: '没那么圆了，很晚才出来。',
      morningHalf: '半个月亮。早上找找看！',
      morning: '弯弯的月牙，天快亮时才出来。',
    },
    close: '回到天空',
  },
};
