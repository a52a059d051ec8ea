import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: '地球护盾',
    level: '第{{number}}关',
    play: '开始',
    keepGoing: '继续玩',
    pause: '暂停',
    nextLevel: '下一关',
    nextSticker: '下一张贴纸',
    howToEarn: '过了第{{number}}关就能得到！',
    allStickers: '贴纸全都集齐啦！',
    replay: '点一张贴纸，再玩那一关。',
    instruction: '我们来假装玩一玩！把护盾移到访客的下面。',
    real: '真正的访客自己就会安全地飞过。',
    missed: '没关系！它绕一圈还会再来。',
    count: '{{done}}位安全飞过，共{{all}}位',
    won: '第{{number}}关完成啦！',
    wonAgain: '大家都安全飞过啦！',
    tomorrow: '明天再来吧',
    tomorrowNote: '护盾在休息。去玩别的游戏吧！',
    left: '护盾向左移',
    right: '护盾向右移',
  },
};
