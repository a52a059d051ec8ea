import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  "games": {
    "title": "小游戏",
    "more": "更多游戏",
    "names": {
      "distance-map": "太空距离图",
      "flyby-snap": "速度对对碰",
      "space-memory": "太空翻翻乐",
      "size-stack": "大小叠叠高",
      "speed-race": "速度大赛",
      "moon-hops": "月亮跳跳跳",
      "shadow-match": "影子配对",
      "star-patterns": "星星找规律"
    },
    "askGrownUp": "问问大人吧",
    "othersOpen": "还有好多游戏现在就能玩！",
    "pickGame": "选个游戏",
    "playAgain": "再玩一次",
    "won": "你做到啦！",
    "rounds": "{{all}}颗星里有{{done}}颗",
    "right": "答对啦！",
    "cheers": {
      "goodTry": "试得好！",
      "keepGoing": "你一定行！"
    },
    "tasks": {
      "biggest": "谁最大？",
      "smallest": "谁最小？",
      "sameSize": "谁和它一样大？",
      "stack": "从大到小点一点，叠起来！",
      "nearest": "谁离地球最近？",
      "farthest": "谁离地球最远？",
      "ring": "在月亮圈里面，还是外面？",
      "map": "从近到远点一点，放上地图！",
      "fastest": "谁最快？",
      "slowest": "谁最慢？",
      "faster": "谁比它快？",
      "slower": "谁比它慢？",
      "podium": "从快到慢点一点，排好队！",
      "snap": "拍一拍速度一样的卡片！",
      "race": "谁会赢得比赛？",
      "memory": "翻两张卡片，找出一样的！",
      "shadows": "先点访客，再点它的影子。",
      "hops": "正好跳到访客那里！",
      "pattern": "下一个是什么？"
    },
    "hints": {
      "bigger": "访客越大，金色台阶越多。",
      "smaller": "访客越小，金色台阶越少。",
      "sameSize": "找找一样的动物。",
      "nearer": "越近，数字越小，横条越短。",
      "farther": "越远，数字越大，横条越长。",
      "ring": "比月亮近的才在圈里面。",
      "faster": "越快，数字越大，横条越长。",
      "slower": "越慢，数字越小，横条越短。",
      "snap": "找找一样的数字。",
      "memory": "记住这两张在哪里。",
      "shadows": "看看耳朵和形状。",
      "hops": "这一跳太远啦，试试小一点的。",
      "grows": "数一数，每次多几颗星？",
      "shrinks": "数一数，每次少几颗星？",
      "repeats": "按顺序念一念，它们在轮流出现！"
    },
    "cards": {
      "size": "大小：{{steps}}级里的第{{step}}级",
      "faceDown": "卡片{{number}}",
      "shadow": "影子：{{animal}}",
      "stars_other": "{{count, number}}颗星",
      "hop": "跳{{moons}}",
      "inside": "里面",
      "outside": "外面"
    },
    "carsLegend": "速度是汽车的几倍",
    "toGo": "还差{{moons}}"
  },
  "missions": {
    "title": "探索任务",
    "count": "完成{{done}}个，共{{all}}个",
    "states": {
      "done": "完成啦",
      "available": "可以玩",
      "tomorrow": "明天",
      "locked": "未解锁"
    },
    "tomorrow": "明天有新任务",
    "locked": "一个一个来！",
    "lockedNote": "完成前面的任务就能打开。",
    "complete": "任务完成！",
    "toJournal": "打开日记",
    "toMissions": "看看任务",
    "names": {
      "size-1": "谁最大",
      "size-2": "谁最小",
      "size-3": "一样大",
      "size-4": "从大到小",
      "distance-1": "谁最近",
      "distance-2": "谁最远",
      "distance-3": "月亮圈",
      "distance-4": "从近到远",
      "speed-1": "谁最快",
      "speed-2": "谁最慢",
      "speed-3": "更快还是更慢",
      "speed-4": "从快到慢"
    },
    "themes": {
      "size": "大小",
      "distance": "远近",
      "speed": "快慢"
    },
    "facts": {
      "size-1": "鲸鱼访客最大，有一座山那么大！",
      "size-2": "老鼠访客最小，有的只有汽车那么大。",
      "size-3": "同一种动物的访客，大小也差不多。",
      "size-4": "太空石头有大有小，小的比大的多得多。",
      "distance-1": "月亮数越少，访客离地球越近。",
      "distance-2": "有的访客比100个月亮还远。太阳就更远啦！",
      "distance-3": "只有很少的访客比月亮还近。它们也会安全地飞过。",
      "distance-4": "太空真大！地球和月亮之间能放下大约30个地球。",
      "speed-1": "大多数访客的速度是汽车的几百倍。",
      "speed-2": "就连飞得慢的访客，也比飞机快。",
      "speed-3": "个头大不一定飞得快。老鼠访客也可能比鲸鱼访客快！",
      "speed-4": "地球也很快！它绕太阳的速度大约是汽车的1000倍。"
    }
  }
};
