import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: '你抓到主角啦！',
    newChapter: '{{hero}}的新故事',
    tomorrow: '明天有新故事',
    tomorrowNote: '今天的故事找到啦。你还可以和大家打招呼！',
    tomorrowPlusNote: '这位主角今天的故事找到啦。你还可以打个招呼！',
    sayHello: '打招呼',
  },
  visitor: {
    size: {
      mouse: '老鼠访客是最小的！',
      rabbit: '比老鼠访客大，比狐狸访客小',
      fox: '比兔子访客大，比老虎访客小',
      tiger: '比狐狸访客大，比小熊访客小',
      bear: '比老虎访客大，比大象访客小',
      elephant: '比小熊访客大，比恐龙访客小',
      dino: '比大象访客大，比鲸鱼访客小',
      whale: '鲸鱼访客是最大的！',
    },
    oneMoon: '1个月亮远，就是从地球到月亮的路程。',
    speed_other: '速度是汽车的{{count, number}}倍',
    safe: {
      flyingPast: '{{name}}正安全地飞过地球。',
      wavingHello: '{{name}}挥挥手，安全地飞过。',
      plentyOfRoom: '{{name}}离地球远远的，安全地飞过。',
    },
    flownOn: '{{name}}安全地飞过了地球，继续绕着太阳飞。',
    own: {
      children: '{{name}}大约有{{amount, number}}个小朋友连起来那么长。',
      buses: '{{name}}大约有{{amount, number}}辆公交车那么长。',
      fields: '{{name}}大约有{{amount, number}}个足球场那么长。',
      hoursToMoon: '{{name}}从地球飞到月亮大约要{{amount, number}}小时。',
      minutesRoundEarth: '{{name}}绕地球一圈大约要{{amount, number}}分钟。',
      lightSeconds: '光从地球到{{name}}那里大约要{{amount, number}}秒。',
    },
    circlesSun: '{{name}}和地球一样绕着太阳转。',
    follow: '关注',
    unfollow: '取消关注',
  },
};
