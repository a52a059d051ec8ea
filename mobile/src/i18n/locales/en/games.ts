export const games = {
  missions: {
    themes: {
      size: 'Size',
      distance: 'Distance',
      speed: 'Speed',
    },
    facts: {
      'size-1': 'A whale visitor is the biggest kind. It is as big as a mountain!',
      'size-2': 'A mouse visitor is the smallest kind. Some are no bigger than a car.',
      'size-3': 'A visitor’s animal shows its size, so two foxes are close in size.',
      'size-4': 'Space rocks come in all sizes. There are many more small ones than big ones.',
      'distance-1': 'The fewer Moons away a visitor is, the nearer it is to Earth.',
      'distance-2': 'Some visitors pass more than 100 Moons away. The Sun is even farther!',
      'distance-3': 'Only a few visitors come closer than the Moon. They pass safely too.',
      'distance-4': 'Space is roomy! About 30 Earths would fit between Earth and the Moon.',
      'speed-1': 'Most visitors fly hundreds of times as fast as a car.',
      'speed-2': 'Even a slow visitor is faster than an airplane.',
      'speed-3': 'Big does not mean fast. A mouse visitor can be faster than a whale visitor!',
      'speed-4': 'Earth is fast too! It goes around the Sun about 1,000 times as fast as a car.',
    },
  },
};
