import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'A Very Good Listener',
    pages: [
      'Every night, Oona the Whale sang to the stars. She sang so long and so loud that the fish wore earmuffs. But nobody up there ever sang back.',
      '“A robot called Voyager took my best song to space,” said Grandpa. “Now I forget how it ends.”\n“I’ll find him,” cried Oona, “and be his friend!”',
      'Grandpa gave her a radio hat. “Voyager is far, far away,” he said. “Swim until the Sun looks tiny.”',
      '“Well, I’m not going anywhere,” said Barnaby the barnacle. But Barnaby was stuck to Oona’s head. SPLASH! So he went.',
      'Soon they met someone gray and quiet.\n“Voyager!” cried Oona, and she sang into her radio.\n“Oona, I think…” said Barnaby, but there were twelve verses.',
      '“What a good listener you are!” said Oona. But the Sun was still big and warm. Oh dear, she had been singing to a rock.',
      'So on she swam, and on. The Sun never shrank, but it LOOKED smaller and smaller. Brr, her tail grew icicles!',
      'Ping, went her radio, from even farther away.\n“Rocks don’t ping!” cried Oona. “Hold on, Barnaby!”\n“It’s all I ever do,” said Barnaby.',
    ],
  },
  {
    title: 'The Rolling Planet',
    pages: [
      'Oona had been swimming for weeks, and her tail was tired. “I want to lie down,” she yawned. “But I want to keep going, too!”',
      'She tried lying down. It was lovely, but it was not fast. A rock went past her.',
      '“Planets keep going, and they just spin,” said Oona. So she stood on her tail and spun like a top. Now she was tired AND dizzy.',
      'Then along came Uranus.\n“Oona, I think…” said Barnaby.\n“Look!” cried Oona. “That planet is lying down. And it’s still GOING!”',
      'Uranus spins on its side, like a rolling ball. It goes all the way around the Sun, and it never once gets up.',
      'Oona flopped onto her side and gave one tiny flick. Tummy up, tummy down, tummy up, tummy down. She was rolling!',
      'They rolled along together, and Oona sang herself to sleep.\n“I’m not going anywhere,” said Barnaby, going round and round and round.',
      'Ping! Oona woke with a tail as good as new, and waved goodbye.\n“A little blue planet!” said dizzy Barnaby. “That looks like a nice calm place.”',
    ],
  },
  {
    title: 'Louder Than the Wind',
    pages: [
      'Neptune was not a nice calm place. Of all the Sun’s planets, it has the fastest winds. WHOOSH! Away went Oona’s lucky ball.',
      '“Give that back!” sang Oona.\n“WHOOO,” went the wind.\n“Who? YOU!” sang Oona, who liked to be the loudest.',
      'She sang high, and the wind howled higher. She sang low, and the wind roared lower. Barnaby was glad he had packed earmuffs.',
      'Oona took her biggest breath ever and opened wide. Out came a teeny, tiny “eep.” She had lost her voice!',
      'With no song in the way, she heard something new. “Oona, I think…” said Barnaby, and stopped. He had never been allowed to finish before.',
      '“I think this wind is faster than a jumbo jet,” he said. “So don’t fight it. Hop on! I’ve been riding a whale all my life.”',
      '“Flippers out! Left a bit! Now flick!” called Barnaby, and Oona listened to every word. ZOOM, they rode the wind, and boop, she caught the ball!',
      '“Since when are you so clever?” whispered Oona.\n“Since always,” said Barnaby. The ping had gone quiet, but he smiled. “We’ll find it together.”',
    ],
  },
  {
    title: 'Too Close to See',
    pages: [
      'With no ping to follow, they drifted down to little Pluto. Even at lunchtime, it was as dim as evening. Oona flopped onto a wide white field of ice.',
      '“I came all this way for a friend,” she sniffed, “and I still haven’t got one.”\n“Oh,” said Barnaby, very quietly.',
      'But he hated to see her sad. “They say Pluto has a heart. Shall we find it?” Oona looked behind icy mountains and down icy cracks.',
      'She slid all around the edge of the field. One big curve, another big curve, and a pointy bit. “No heart here,” she sighed. “Just ice.”',
      'Oona thumped her tail. But on Pluto, even a whale is light! Up she bounced, and on she swam, higher and higher.',
      '“Oona, I think you should look down.” The field was a giant heart!\n“We were right on top of it,” she said. “It was too close to see.”',
      'Ice floated by, shiny as a mirror. In it, Oona saw who had been there all along. “Oh, Barnaby! I do have a friend. You were too close to see!”',
      '“Will you stay with me?” she asked.\n“I’m not going anywhere,” said Barnaby, and he turned quite pink. And in that happy hush, the radio went ping.',
    ],
  },
  {
    title: 'The Golden Song',
    pages: [
      'On they swam, until the Sun was just the brightest star. And there, with one big ear turned toward home, was Voyager.',
      'Oona had made up a hello song with ninety-nine verses. She took a deep breath. But all she said into her radio was, “Hello. How are you?”',
      '“Ping! Nobody ever asks me that,” said Voyager. “I carry a golden record, full of sounds from Earth. But I can’t spin it, so I’ve never heard it.”',
      '“Oona, I think…” said Barnaby.\n“Go on,” said Oona.\n“I think you are very good at spinning!” So she set the record going, round and round.',
      'Over the radio came rain, and birds, and hellos. Then, deep and slow, came the song of a whale. “Grandpa!” Oona listened to the very end.',
      'Voyager had to go on to the stars, so Oona gave him the lucky ball.\n“Soon I will look very small,” he said.\n“Only LOOK,” said Oona.',
      'Back home, the Sun was big and warm again. Oona sang Grandpa the end of his song. She sang so softly that the fish took off their earmuffs.',
      'Now, every night, Oona sings one verse for her faraway friend. Then she listens with her closest friend. Ping! “I think,” says Barnaby, “that’s the best part.”',
    ],
  },
];
