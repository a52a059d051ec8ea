import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Who Got the Crumbs?',
    pages: [
      'Ela collected everything: buttons, spoons, odd socks, even the holes from doughnuts. “Into the bag!” she would sing.',
      'One day, she bagged a stripy shell. “Ahem,” said the shell. It was Pinch the hermit crab, who owned just one thing and was wearing it.',
      'That night, Ela looked up and gasped. “I haven’t got a planet!” “It won’t fit in the bag,” said Pinch.',
      'Ela was still sad on baking day. Auntie Hippo squished sticky bits into eight round buns. “Planets were made like this, from bits that clumped together.”',
      'Ela swept up the leftover crumbs, to keep. Then she stopped. “Auntie, when the planets were made, who got the crumbs?”',
      '“Nobody!” laughed Auntie. “Lots are between Mars and Jupiter, still going around the Sun. Those rocky leftovers are called asteroids.”',
      'Planet crumbs, and nobody had collected them! Ela packed her net, her crayons and a hundred spare bags. WHOOSH went the rocket!',
      'Far past Mars, she found one tiny crumb, as old as the planets. “Into the bag!” she whispered. “Ahem,” said the bag.',
    ],
  },
  {
    title: 'A Bag Full of Nothing',
    pages: [
      'On Ela’s poster, the asteroid belt was as full as a pot of peas. “Millions of rocks!” she said. “I’ll have them all by lunch.”',
      'She put on her helmet, tied on her rope and held out her net. “Ready, steady, SCOOP!” she called over the radio.',
      'She scooped left and got nothing. She scooped right and upside down, and got more nothing. “What a fine collection of nothing,” said Pinch.',
      'At last, she caught something small and stripy! “Into the bag!” cheered Ela. “Ahem,” said the something.',
      '“Somebody took them all,” sniffed Ela. “No, your poster is wrong,” said Pinch. “The belt is so huge that its rocks are far, far apart.”',
      'Ela stretched one leg, and nothing fell over. At home, there was never room to do that! So she twirled and whirled her very first dance.',
      'The dance would not go into the bag. “You’ll just have to remember it,” said Pinch. Many days later, something floated by: a giant… bone?',
    ],
  },
  {
    title: 'Little and Lumpy',
    pages: [
      'The bone was an asteroid, bigger than a mountain! “Wrong shape,” said Ela. Her rock box had round holes, so she wanted round rocks.',
      'Weeks went by, and they found a potato, a peanut and a spinning top. They were all asteroids. “Wrong, wrong, WRONG!” said Ela.',
      '“Big worlds pull so hard that they squeeze themselves round,” said Pinch. “Little ones have only a little pull, so they stay lumpy.”',
      '“Well, I don’t want anything little and lumpy!” shouted Ela. “Ahem,” said Pinch, very quietly. He crept into his little, lumpy shell.',
      'Ela knocked, but he would not come out. To say sorry, she drew him, nice and round. It looked like nobody at all.',
      'She tried again, with every bump. “I love your lumps, and you wouldn’t be you without them.” Out came two eyes: “You forgot one.”',
      'Then they drew all the asteroids, and no two were alike. Even the bone fit on one page! “Look,” said Ela, “what is that dot beside that rock?”',
    ],
  },
  {
    title: 'Where Is Pinch?',
    pages: [
      'The dot was a little rock beside a big one. Ela drew the pair three times, and Pinch took a nap on the little one. “Don’t collect me,” he yawned.',
      'Ela went hunting for pebbles on the big asteroid. “Into the bag, into the bag!” She did not look up for hours.',
      'When she did, the little rock was gone. So was Pinch! “Pinch?” she called, but the radio said nothing.',
      'She tipped out the bag, because he was usually in there. Out drifted all her treasures. She would have swapped the lot for one “Ahem.”',
      'Then she saw her drawings: the dot was here, then here, then there. “It goes around the asteroid! It’s a moon, and moons come back!”',
      'Ela turned around and waited. Slowly, on the other side, up came the little moon. “Ahem,” said the radio, “did I miss anything?”',
      '“No, but I missed you,” said Ela. She had always wanted a moon, but she left this one with its asteroid. Some things belong together.',
    ],
  },
  {
    title: 'One Thing to Keep',
    pages: [
      'Last came Ceres, the biggest in the belt, so big that it was round. “It’s a dwarf planet,” said Pinch. “A PLANET?” squeaked Ela.',
      'Even a dwarf planet would not fit in the bag. But down in a crater, something shone bright white. “Diamonds!” cried Ela, and her trunk began to twitch.',
      'Pinch took a close look. “It’s salt! Salty water came up from deep inside Ceres, dried away and left this behind.”',
      '“Salty water,” he said again, “just like at my beach.” He missed home so much that he did not even say “Ahem.”',
      'Filling a hundred bags would take weeks. Ela looked at the salt, looked at Pinch, and put down her spade. “Let it shine here. We’re going home.”',
      'Back home, Ela gave her treasures away, and Auntie got the planet crumb. “But what is left for you?” asked Auntie. “Stories!” said Ela, and told them all.',
      'At sunset, the bag was empty. “I do wish I could keep just one thing,” said Ela. “Ahem,” said Pinch, climbing in, “you can keep a friend.”',
    ],
  },
];
