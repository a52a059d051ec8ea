import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Who Shrank the Sun?',
    pages: [
      'Every night, Oona sang for a friend far away. Nobody ever sang back.',
      '“A robot named Voyager took whale songs to space,” said Grandma. “Then I will find him!” said Oona.',
      'Oona packed a radio and her red ball. Up she went, with the biggest splash ever.',
      'Near Jupiter, she looked back. “Oh no, who shrank the Sun? Did somebody wash it?”',
      'She was so surprised that she let go of her ball. It drifted off until it looked as small as a berry.',
      'Oona caught it, and it was big again. “Far things only look small!” Just then, her radio went beep.',
    ],
  },
  {
    title: 'The Rolling Planet',
    pages: [
      'Oona followed the beep to a pale blue planet. Its rings stood straight up, like a wheel.',
      '“Poor Uranus has tipped over!” she said. “I will help him up.”',
      'She pushed with all her might. Poof! She got a nose full of cloud.',
      'Oona stopped and watched. Uranus was not stuck at all. He was spinning on his side, like a rolling ball.',
      '“That is just your way!” Oona rolled over too, and laughed until she had hiccups.',
      'Upside down, her radio pointed a new way. Beep! It came from beyond a faraway blue dot.',
    ],
  },
  {
    title: 'Louder Than the Wind',
    pages: [
      'The blue dot was Neptune. Oona dived into its clouds to sing a song.',
      'Whoosh! Neptune has the fastest winds of any planet around the Sun. Away went the red ball!',
      '“Give that back!” sang Oona, as loud as she could. The wind was louder.',
      'For once, Oona was quiet and listened. The wind kept blowing one way, all around the planet.',
      'So she turned around and waited a long, long time. Boing! Her ball came back from the other side.',
      '“Listening works!” whispered Oona. She listened again, but now the beep was gone.',
    ],
  },
  {
    title: 'A Heart of Ice',
    pages: [
      'It was dark and cold out here. Oona wished for just one hello.',
      'She flopped down on little Pluto. “Nobody out here cares,” she sniffed.',
      'The pale ice was slippery. Whee! Off she slid, tail first.',
      'The edge of the ice curved round and round. “What shape is this?” She was too close to tell.',
      'Oona flew up high and looked down. She had been lying on a giant heart!',
      '“Thank you, Pluto,” she said, warm inside. Then, very softly, came a beep.',
    ],
  },
  {
    title: 'The Golden Song',
    pages: [
      'Oona flew on until the Sun looked like a bright star. There was Voyager at last!',
      'She sang her very best song over the radio. “Beep,” said Voyager.',
      '“All this way for a beep?” said Oona. Then she saw the golden record on his side.',
      'She played it and listened. It held rain, birds and laughter from Earth. And whales, singing!',
      '“You have been carrying our song all along,” said Oona. She gave him her ball for the long trip.',
      'Now Oona sings with Grandma every night. Then she listens, because far friends are still friends. Beep!',
    ],
  },
];
