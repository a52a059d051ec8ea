import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_other: '今天有{{count, number}}位访客',
    visitors_other: '{{count, number}}位访客',
    looking: '正在寻找访客',
    practice: '练习星空',
    savedToday: '今天',
    savedYesterday: '昨天',
    savedOn: '{{date, dayAndMonth}}',
    comes: '{{animal}}{{when}}来！',
    zoomIn: '放大',
    zoomOut: '缩小',
    list: '访客，从近到远',
    followed: '你关注了这位访客',
    hasStory: '有新故事',
  },
  guide: {
    visitors: '每天都有真的太空石头安全地飞过地球。在这里，它们变成了动物！',
    spin: '拖动星空让它转起来。我们用月亮来数远近。',
    tap: '点一点访客，打个招呼。带书的访客有新故事！',
    skip: '跳过',
    done: '出发！',
  },
};
