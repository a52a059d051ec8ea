import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Who Got the Crumbs?',
    pages: [
      'Ela collected everything: buttons, spoons, odd socks, even the holes from doughnuts. “Into the bag!” she would sing.',
      'One day, she bagged a stripy shell. “Ahem,” said the shell. It was Pinch the hermit crab, who owned just one thing and was wearing it.',
      'That night, Ela looked up and gasped. “I haven’t got a planet!”\n“It won’t fit in the bag,” said Pinch.',
      'Ela was still sad on baking day. Auntie Hippo squished sticky bits into eight round buns. “Planets were made like this, from bits that clumped together.”',
      'Ela swept up the leftover crumbs, to keep. Then she stopped. “Auntie, when the planets were made, who got the crumbs?”',
      '“Nobody!” laughed Auntie. “Lots are between Mars and Jupiter, still going around the Sun. Those rocky leftovers are called asteroids.”',
      'Planet crumbs, and nobody had collected them! Ela packed crayons, a telescope and a hundred bags, and Pinch packed himself. WHOOSH went the rocket!',
      'Far past Mars, she found one tiny crumb, as old as the planets. “Into the bag!” she whispered.\n“Ahem,” said the bag.',
    ],
  },
  {
    title: 'Found You!',
    pages: [
      'At home, Ela always won at hide-and-seek. She had so many heaps that nobody ever found her. Once, she missed her own birthday cake.',
      '“The asteroid belt is FULL of rocks to hide behind,” she told Pinch. “My poster says so. Count to ten, and no peeking!”',
      'Out she floated on her rope. No rock to the left, no rock to the right, no rock anywhere.\n“Found you,” said Pinch over the radio.',
      'She hid behind her planet crumb.\n“Ahem,” said Pinch. “That crumb has ears.”',
      'She curled up tight and tried to look rocky.\n“Have you seen Ela?” asked Pinch.\n“No,” said the asteroid.',
      'At last, her telescope found one speck, farther off than the Moon is from Earth. “The belt is nearly all empty! Pinch, can you count to a million?”',
      '“No,” said Pinch. “Found you.”\nEla had lost again, so why did she feel warm all over? “Nobody ever found me before,” she said. “Do it again!”',
      'She made a new poster, with one speck and lots of room. They flew for days, and the real speck grew into a giant… bone?',
    ],
  },
  {
    title: 'Guess What, Auntie!',
    pages: [
      'The bone was an asteroid, as big as a mountain. “Auntie has to see this!” said Ela. “Into the bag!”',
      'She tugged and she tugged. The bag fit over one small bump.\n“Now it has a hat,” said Pinch.',
      'So Ela called home on the radio. “Auntie, I found a giant bone!”\n“Put it back, dear,” said Auntie. “Think of the poor giant dog.”',
      'Weeks later, Ela called again. “Now I’ve found a potato and a peanut!”\n“Lovely,” said Auntie. “Are you at the market?”',
      '“They’re ROCKS, Auntie!”\n“Round ones, like my buns?”\n“No, only big worlds can pull themselves round. Little ones come in all sorts of shapes!”',
      '“Like THIS!” said Ela, and she did her very best peanut.\n“Ahem, she can’t see you,” said Pinch. He passed her a crayon.',
      'A whole mountain fit on one page, and the page fit in the bag! “Auntie, I’m bringing them ALL home!”\n“Oh my,” said Auntie. “I’ll move the sofa.”',
      'Ela drew every odd rock, and left it where it was.\n“Ahem, you made a smudge,” said Pinch.\n“No, look! That one really has a dot!”',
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
      'Last came Ceres, the biggest in the belt, and as round as a bun.\n“A dwarf planet,” said Pinch.\n“A PLANET?” squeaked Ela, and her trunk began to twitch.',
      'In a crater, white salt sparkled like diamonds. Ela had bagged nothing since the little moon. “Just one spoonful,” she whispered.',
      'A hundred bags later, she stopped.\n“Big spoon,” said Pinch, and he climbed into the last one for a nap.',
      'Pfft, went the heavy rocket, and it sat back down. “Oh no,” groaned Ela. “Ceres pulls hard enough to be round, and hard enough to keep US!”',
      'She looked at the dull, gray hole. It had been so pretty before it was hers. So she poured back one bag, ten bags, ninety-nine bags.',
      '“Ahem,” said the very last bag.\nEla hugged it tight. “This one is coming home.” And home they flew, while Ceres sparkled for everyone.',
      'Ela gave all her heaps away, and Auntie got the planet crumb. Now there was room for drawings, and nowhere to hide.\n“Found you!” said Auntie. “Cake?”',
      'At sunset, the bag was empty. For the first time ever, Ela asked first: “May I keep you?”\n“Ahem,” said Pinch, climbing in. “I collected YOU ages ago.”',
    ],
  },
];
