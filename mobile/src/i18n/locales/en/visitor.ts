export const visitor = {
  catch: {
    caught: 'You caught a hero!',
    newChapter: 'A new chapter for {{hero}}',
    tomorrow: 'New story tomorrow',
    tomorrowNote: 'You found today’s story. You can still say hello to everyone!',
    tomorrowPlusNote: 'You found this hero’s story for today. You can still say hello!',
    sayHello: 'Say hello',
  },
  visitor: {
    size: {
      mouse: 'A mouse visitor is the smallest kind of all!',
      rabbit: 'Bigger than a mouse visitor, smaller than a fox visitor',
      fox: 'Bigger than a rabbit visitor, smaller than a tiger visitor',
      tiger: 'Bigger than a fox visitor, smaller than a bear visitor',
      bear: 'Bigger than a tiger visitor, smaller than an elephant visitor',
      elephant: 'Bigger than a bear visitor, smaller than a dino visitor',
      dino: 'Bigger than an elephant visitor, smaller than a whale visitor',
      whale: 'A whale visitor is the biggest kind of all!',
    },
    oneMoon: 'One Moon is the trip from Earth to the Moon.',
    speed_one: 'As fast as a car',
    speed_other: '{{count, number}} times as fast as a car',
    safe: {
      flyingPast: '{{name}} is flying safely past Earth.',
      wavingHello: '{{name}} waves hello and zooms safely by.',
      plentyOfRoom: '{{name}} has lots of room to pass Earth safely.',
    },
    flownOn: '{{name}} passed Earth safely and is flying on around the Sun.',
    // Each count is two or more.
    own: {
      children: '{{name}} is about as long as {{amount, number}} children lying in a row.',
      buses: '{{name}} is about as long as {{amount, number}} buses.',
      fields: '{{name}} is about as long as {{amount, number}} football fields.',
      hoursToMoon: '{{name}} could fly from Earth to the Moon in about {{amount, number}} hours.',
      minutesRoundEarth: '{{name}} could zoom all the way around Earth in about {{amount, number}} minutes.',
      lightSeconds: 'A flash of light from Earth would need about {{amount, number}} seconds to reach {{name}}.',
    },
    circlesSun: '{{name}} goes around the Sun, just like Earth does.',
    follow: 'Follow',
    unfollow: 'Unfollow',
  },
};
