import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'A Very Good Listener',
    pages: [
      'Every night, Oona the Whale sang to the stars. She sang so long and so loud that the fish wore earmuffs. But nobody up there ever sang back.',
      '“A robot called Voyager took my best song to space,” said Grandpa. “Now I forget how it ends.”\n“I’ll find him,” cried Oona, “and be his friend!”',
      'Grandpa gave her his lucky ball. “Voyager is far, far away, where the Sun looks tiny,” he said. “If your tail still feels warm, keep swimming.”',
      '“Well, I’m not going anywhere,” said Barnaby the barnacle. But Barnaby was stuck to Oona’s head. SPLASH! So he went.',
      'Just past Mars, they met someone gray and quiet.\n“Voyager!” cried Oona, and she sang into her radio.\n“Oona, I think…” said Barnaby, but there were twelve verses.',
      '“What a good listener you are!” said Oona, wagging her tail. Her nice, sunny, WARM tail. Oh dear, she had been singing to a rock.',
      'So on she swam, past Jupiter and Saturn. The Sun never shrank, but it LOOKED smaller and smaller. Her tail grew cool, then cold, then it grew icicles!',
      'Ping, went her radio, from even farther away.\n“Rocks don’t ping!” cried Oona. “Hold on, Barnaby!”\n“It’s all I ever do,” said Barnaby.',
    ],
  },
  {
    title: 'The Rolling Planet',
    pages: [
      'But which way was the ping? “I’ll spin until my radio points at it,” said Oona. “Straight up, like a top, the way ALL planets spin!”',
      'She spun and spun, and she sang a spinning song. But her radio only ever pointed up.\n“Oona, I think…” said Barnaby, turning green.',
      'When the stars stopped whirling, there was Uranus, a planet as pale as peppermint. It was spinning, too. But it was doing it lying down!',
      '“No, no, that’s all wrong,” said Oona. “Sit up and watch me!” Uranus just rolled along on its side, as it had for ages and ages.',
      '“Nice and straight,” said Oona, spinning faster. “And never, ever wob… wob… WOBBLE!”',
      'Over she went, and over again, just like Uranus. Her radio pointed up, then sideways, then down. PING!',
      '“It was down there! Sorry, Uranus, yours is a very good way to spin.” Oona rolled again, just for fun.\n“I’m not going anywhere,” said Barnaby, going round and round.',
      'Then down they dived, after the ping. Far ahead was a tiny blue-green planet.\n“Oh, good,” said dizzy Barnaby. “That looks like a nice calm place.”',
    ],
  },
  {
    title: 'Louder Than the Wind',
    pages: [
      'Neptune was not a nice calm place. Of all the Sun’s planets, it has the fastest winds. WHOOSH! Away went Grandpa’s ball.',
      '“Give that back!” sang Oona.\n“WHOOO,” went the wind.\n“Who? YOU!” sang Oona, who liked to be the loudest.',
      'She sang high, and the wind howled higher. She sang low, and the wind roared lower. Barnaby was glad he had packed earmuffs.',
      'Oona took her biggest breath ever and opened wide. Out came a teeny, tiny “eep.” She had lost her voice!',
      'With no song in the way, she heard something new. “Oona, I think…” said Barnaby, and stopped. He had never been allowed to finish before.',
      '“I think this wind blows all the way around the planet,” he said. “So don’t chase the ball. Just don’t go anywhere. I’ll show you how.”',
      'They waited for days, and Oona listened to all of Barnaby’s jokes. Some were even good. Then, boing, the ball came back from the other side!',
      '“Since when are you so clever?” whispered Oona.\n“Since always,” said Barnaby. Then they listened for the ping, but the ping was gone.',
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
