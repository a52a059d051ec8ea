import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  missions: {
    themes: {
      size: '大小',
      distance: '远近',
      speed: '快慢',
    },
    facts: {
      'size-1': '鲸鱼访客最大，有一座山那么大！',
      'size-2': '老鼠访客最小，有的只有汽车那么大。',
      'size-3': '同一种动物的访客，大小也差不多。',
      'size-4': '太空石头有大有小，小的比大的多得多。',
      'distance-1': '月亮数越少，访客离地球越近。',
      'distance-2': '有的访客比100个月亮还远。太阳就更远啦！',
      'distance-3': '只有很少的访客比月亮还近。它们也会安全地飞过。',
      'distance-4': '太空真大！地球和月亮之间能放下大约30个地球。',
      'speed-1': '大多数访客的速度是汽车的几百倍。',
      'speed-2': '就连飞得慢的访客，也比飞机快。',
      'speed-3': '个头大不一定飞得快。老鼠访客也可能比鲸鱼访客快！',
      'speed-4': '地球也很快！它绕太阳的速度大约是汽车的1000倍。',
    },
  },
};
