import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'The Incredible Shrinking Sun',
    pages: [
      'Every night, Oona the Whale sang to the stars. She sang so long and so loud that the fish wore earmuffs. But nobody up there ever sang back.',
      '“A robot called Voyager took my best song to space,” said Grandpa. “Now I forget how it ends.” “I’ll find him,” cried Oona, “and be his friend!”',
      '“Well, I’m not going anywhere,” said Barnaby the barnacle. But Barnaby was stuck to Oona’s head. SPLASH! So he went.',
      'They swam past Mars and Jupiter, with Grandpa’s ball for luck. Then Oona looked back. “Oh no! My singing has shrunk the Sun!”',
      'She sang it a growing song. She sang it a very LOUD growing song. “Oona, I think…” said Barnaby, but Oona was on verse twelve.',
      'She flung her fins wide, and off sailed the ball. Soon it looked like an orange, and then like a pea. “Now I’ve shrunk that, too!”',
      'Oona chased it. Boing! It was as big as ever. “Oh! Far things only LOOK small! The Sun is fine. We’re just a long way from home.”',
      'Just then, her radio went ping, from far, far ahead. “That’s Voyager! Hold on, Barnaby!” “It’s all I ever do,” said Barnaby.',
    ],
  },
  {
    title: 'The Rolling Planet',
    pages: [
      'The ping led to Uranus, a planet as pale as peppermint. Its rings stood up like a wheel. “Poor thing,” gasped Oona, “it has fallen over!”',
      '“Oona, I think…” said Barnaby. But Oona was singing her heave-ho song. To stand Uranus up again, she gave it a great big push.',
      'Floof! There was no ground to push, only cloud. Out came Oona with a fluffy beard. Barnaby had one, too.',
      '“Then I’ll wait for sunset and sing it a lullaby,” said Oona. They waited, and they waited. The little Sun just went round in circles.',
      '“At this end of Uranus,” yawned Barnaby, “the Sun stays up for forty-two years.” “Forty-two YEARS?” said Oona. “But I only brought one sandwich!”',
      'Oona spun her ball on its side. Round it went, but one end stayed sunny. “Just like Uranus! It isn’t hurt at all. It just rolls its own way!”',
      'So Oona tried it, too. Over and over she rolled, until she got the giggles. “I’m not going anywhere,” said Barnaby, going round and round.',
      'Now her radio was pointing a new way. Ping! It came from behind a far blue speck. “That looks like a nice calm place,” said Barnaby.',
    ],
  },
  {
    title: 'Louder Than the Wind',
    pages: [
      'Neptune was not a nice calm place. Of all the Sun’s planets, it has the fastest winds. WHOOSH! Away went Grandpa’s ball.',
      '“Give that back!” sang Oona. “WHOOO,” went the wind. “Who? YOU!” sang Oona, who liked to be the loudest.',
      'She sang high, and the wind howled higher. She sang low, and the wind roared lower. Barnaby was glad he had packed earmuffs.',
      'Oona took her biggest breath ever and opened wide. Out came a teeny, tiny “eep.” She had lost her voice!',
      'With no song in the way, she heard something new. “Oona, I think…” said Barnaby, and stopped. He had never been allowed to finish before.',
      '“I think this wind blows all the way around the planet,” he said. “So don’t chase the ball. Just don’t go anywhere. I’ll show you how.”',
      'They waited for days, and Oona listened to all of Barnaby’s jokes. Some were even good. Then, boing, the ball came back from the other side!',
      '“Since when are you so clever?” whispered Oona. “Since always,” said Barnaby. Then they listened for the ping, but the ping was gone.',
    ],
  },
  {
    title: 'Too Close to See',
    pages: [
      'With no ping to follow, they drifted down to little Pluto. Even at lunchtime, it was as dim as evening. Oona flopped onto a wide white field of ice.',
      '“I came all this way for a friend,” she sniffed, “and I still haven’t got one.” “Oh,” said Barnaby, very quietly.',
      'But he hated to see her sad. “They say Pluto has a heart. Shall we find it?” Oona looked behind icy mountains and down icy cracks.',
      'She slid all around the edge of the field. One big curve, another big curve, and a pointy bit. “No heart here,” she sighed. “Just ice.”',
      'Oona thumped her tail. But on Pluto, even a whale is light! Up she bounced, and on she swam, higher and higher.',
      '“Oona, I think you should look down.” The field was a giant heart! “We were right on top of it,” she said. “It was too close to see.”',
      'Ice floated by, shiny as a mirror. In it, Oona saw who had been there all along. “Oh, Barnaby! I do have a friend. You were too close to see!”',
      '“Will you stay with me?” she asked. “I’m not going anywhere,” said Barnaby, and he turned quite pink. And in that happy hush, the radio went ping.',
    ],
  },
  {
    title: 'The Golden Song',
    pages: [
      'On they swam, until the Sun was just the brightest star. And there, with one big ear turned toward home, was Voyager.',
      'Oona had made up a hello song with ninety-nine verses. She took a deep breath. But all she said into her radio was, “Hello. How are you?”',
      '“Ping! Nobody ever asks me that,” said Voyager. “I carry a golden record, full of sounds from Earth. But I can’t spin it, so I’ve never heard it.”',
      '“Oona, I think…” said Barnaby. “Go on,” said Oona. “I think you are very good at spinning things!” So she set the record going, round and round.',
      'Over the radio came rain, and birds, and hellos. Then, deep and slow, came the song of a whale. “Grandpa!” Oona listened to the very end.',
      'Voyager had to go on to the stars, so Oona gave him the lucky ball. “Soon I will look very small,” he said. “Only LOOK,” said Oona.',
      'Back home, the Sun was big and warm again. Oona sang Grandpa the end of his song. She sang so softly that the fish took off their earmuffs.',
      'Now, every night, Oona sings one verse for her faraway friend. Then she listens with her closest friend. Ping! “I think,” says Barnaby, “that’s the best part.”',
    ],
  },
];
