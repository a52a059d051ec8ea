import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: '第{{index}}章',
    state: { locked: '未解锁', unlocked: '可以读了', read: '读完了' },
    notMet: '还没见过',
    summary: '5章里打开了{{unlocked}}章，读完了{{read}}章',
    lookFor: {
      mouse: '在雷达上抓到老鼠，就能打开下一章。',
      rabbit: '在雷达上抓到兔子，就能打开下一章。',
      fox: '在雷达上抓到狐狸，就能打开下一章。',
      tiger: '在雷达上抓到老虎，就能打开下一章。',
      bear: '在雷达上抓到小熊，就能打开下一章。',
      elephant: '在雷达上抓到大象，就能打开下一章。',
      dino: '在雷达上抓到恐龙，就能打开下一章。',
      whale: '在雷达上抓到鲸鱼，就能打开下一章。',
    },
    hereNow: '{{animal}}现在就在雷达上！',
    allOpen: '五章都找到啦！',
  },
  reader: {
    downloading: '故事马上就到',
    downloaded: '故事到啦',
    offline: '需要网络，请稍后再试',
    previousPage: '上一页',
    nextPage: '下一页',
    page: '第{{page}}页，共{{pages}}页',
    theEnd: '这一章读完啦！',
    readOn: '读第{{index}}章',
    bookFinished: '整本书读完啦！',
    sticker: '这张贴纸贴在你的日记里啦！',
    toLibrary: '去书架',
  },
};
