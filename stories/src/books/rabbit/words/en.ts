import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Three, Two, Go!',
    pages: [
      'Kiko the Rabbit was always in a hurry. He even brushed his teeth while he ate his breakfast. And today was the Great Comet Race!',
      'He built a carrot rocket, quick, quick, quick. “Kiko,” said Mo the Snail, very slowly, “your rocket is…”\n“The best, I know!” said Kiko.',
      '“Three, two, GO!” shouted Kiko, who had no time to say “one.” The fire whooshed up. And the rocket went… down.',
      '“…upside down,” said Mo.\nGertie Goose zoomed by, honking with laughter. “Look, Kiko has planted a carrot!”',
      'Kiko’s ears drooped.\n“Watch,” said Mo, and she let go of a balloon. Pffft, the air rushed down, and the balloon shot up!',
      '“A rocket pushes fire down, and the fire pushes it up!” cried Kiko. He pulled and pulled until, POP, out came the rocket. Mo helped by watching.',
      'This time, the pointy end faced the sky, and there was a seat for Mo. “Three, two…” said Kiko.\n“…one,” said Mo.',
      'Down roared the fire, and up went the rocket, through the clouds to the stars! They were last, but they were flying. The race was on!',
    ],
  },
  {
    title: 'Passed by a Snail',
    pages: [
      'The first stop was the space station, high above Earth. Every racer had to go inside and ring the bell. “Easy!” said Kiko.',
      '“Kiko,” said Mo, “hold on to your…”\n“My hat? I don’t have one!” said Kiko. And he gave one great big hop.',
      '“…handle,” said Mo. Boing off the ceiling went Kiko, and boing off the wall. Then, splat, he went through Gertie’s noodles!',
      'Now he was stuck in the middle of the air. He ran and ran, but his feet had nothing to push on. “Who turned off the floor?” he cried.',
      '“We are all falling around Earth together, so we float,” said Mo. She slid by on her one sticky foot. “Beep, beep,” she said.',
      'Passed by a snail! Kiko was still blushing when Mo sent him the end of a long, long noodle. “Gently,” she said.',
      'Kiko gave the tiniest tug of his life. He sailed across the room, as slow as a bubble. DING went his ear on the bell!',
      '“Slow was quicker, how odd!” said Kiko.\n“The race goes on tomorrow,” said Gertie. “Now, may I have my noodle back?”',
    ],
  },
  {
    title: 'Too Many Breakfasts',
    pages: [
      'The racers had one whole day to rest. Kiko zipped himself into his bed on the wall. “At sunrise, I’ll be first out of the door!”',
      'Very soon, up popped the Sun. “Kiko,” said Mo, “up here, the Sun…”\n“Is up, I know!” said Kiko, and he gobbled his breakfast.',
      'But the door stayed shut, and soon it was dark. Then up popped the Sun again! “What a short night,” said Kiko, and he gobbled another breakfast.',
      'Sunrise, breakfast, sunrise, breakfast! “Good morning, Gertie!” shouted Kiko, every single time.\n“One more good morning,” said Gertie, “and I will HONK.”',
      'After fifteen breakfasts, Kiko was too full to hurry.\n“…rises sixteen times a day,” said Mo. “We zoom around Earth every hour and a half.”',
      '“Fifteen sunrises, and I hurried through them all,” said Kiko. There was just one left. He floated to the dark window and kept very still.',
      'A thin line glowed in the dark: blue, orange, gold. Before the Sun could dazzle him, Kiko turned around and let it warm his ears. “Oh,” he whispered.',
      'At last the door opened: next stop, the comet! “Breakfast first?” asked Mo. Kiko turned as green as a lettuce.',
    ],
  },
  {
    title: 'The Back-to-Front Comet',
    pages: [
      'At last, the comet’s tail! It was so long that nobody could see the head. But on that head stood a flag, and the first to touch it would win.',
      '“Kiko,” said Mo from the back seat, “I have never…”\n“Gone so fast, I know!” said Kiko. “Tails go behind, so the head is in front!”',
      'He raced Gertie to the very front. There was no head, only the tip of the tail.\n“Who wears a tail in FRONT?” honked Gertie.',
      'Kiko stopped to think, which was new. “When the wind is behind me, my ears blow in front.”',
      '“The Sun has a wind!” he cried. “It’s blowing the tail in front. So the head is at the BACK!”',
      'Kiko had never gone backward, and the button had a cobweb on it.\n“Beep, beep,” said Mo, and back they went.',
      'There was the flag, and Kiko bent his knees for the winning hop.\n“I have never… won a race,” Mo radioed.\nKiko unbent his knees.',
      'Mo took all afternoon to reach the flag, and Kiko cheered the whole way.\n“Beaten by a snail!” laughed Gertie, landing last. “I know only one thing faster!”',
    ],
  },
  {
    title: 'The Slow Way Home',
    pages: [
      '“Light is the fastest thing there is,” Gertie radioed, pointing her big lamp at Earth.\n“Then I’ll race it home!” said Kiko. “Grandma is waiting.”',
      'Three, two, one, CLICK! Before Kiko could twitch a whisker, the light was far, far ahead. “I wasn’t ready,” he said.',
      'He tried with his ears tucked flat. He tried with Gertie pushing. Light won every time, and it wasn’t even out of breath.',
      '“Nothing can outrun light,” said Mo. “Next to light, you and I are both snails.” Kiko laughed until his ears were in a knot.',
      'So Kiko let the light do the hurrying. Blink, blink, he flashed a message, and in minutes Grandma saw it. It said, “Coming home the slow way!”',
      'For weeks and weeks, they looked at everything. “Kiko,” said Mo one day, “you are…” Kiko opened his mouth, shut it again, and waited.',
      'He waited past the Moon. He waited all the way down through the clouds.\n“…my best friend,” said Mo.',
      'Kiko walked up Grandma’s path as slowly as a rabbit can, with Mo between his ears.\n“Wheee!” said Mo. “Not so fast!”',
    ],
  },
];
