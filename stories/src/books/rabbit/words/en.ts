import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Three, Two, Go!',
    pages: [
      'Kiko the Rabbit was always in a hurry. He even brushed his teeth while he ate his breakfast. And today was the Great Comet Race!',
      'He built a carrot rocket, quick, quick, quick. “Kiko,” said Mo the Snail, very slowly, “your rocket is…” “The best, I know!” said Kiko.',
      '“Three, two, GO!” shouted Kiko, who had no time to say “one.” The fire whooshed up. And the rocket went… down.',
      '“…upside down,” said Mo. Gertie Goose zoomed by, honking with laughter. “Look, Kiko has planted a carrot!”',
      'Kiko’s ears drooped. “Watch,” said Mo, and she let go of a balloon. Pffft, the air rushed down, and the balloon shot up!',
      '“A rocket pushes fire down, and the fire pushes it up!” cried Kiko. He pulled and pulled until, POP, out came the rocket. Mo helped by watching.',
      'This time, the pointy end faced the sky, and there was a seat for Mo. “Three, two…” said Kiko. “…one,” said Mo.',
      'Down roared the fire, and up went the rocket, through the clouds to the stars! They were last, but they were flying. The race was on!',
    ],
  },
  {
    title: 'Passed by a Snail',
    pages: [
      'The first stop was the space station, high above Earth. Every racer had to go inside and ring the bell. “Easy!” said Kiko.',
      '“Kiko,” said Mo, “hold on to your…” “My hat? I don’t have one!” said Kiko. And he gave one great big hop.',
      '“…handle,” said Mo. Boing off the ceiling went Kiko, and boing off the wall. Then, splat, he went through Gertie’s noodles!',
      'Now he was stuck in the middle of the air. He ran and ran, but his feet had nothing to push on. “Who turned off the floor?” he cried.',
      '“We are all falling around Earth together, so we float,” said Mo. She slid by on her one sticky foot. “Beep, beep,” she said.',
      'Passed by a snail! Kiko was still blushing when Mo sent him the end of a long, long noodle. “Gently,” she said.',
      'Kiko gave the tiniest tug of his life. He sailed across the room, as slow as a bubble. DING went his ear on the bell!',
      '“Slow was quicker, how odd!” said Kiko. “The race goes on tomorrow,” said Gertie. “Now, may I have my noodle back?”',
    ],
  },
  {
    title: 'Too Many Breakfasts',
    pages: [
      'The racers had one whole day to rest. Kiko zipped himself into his bed on the wall. “At sunrise, I’ll be first out of the door!”',
      'Very soon, up popped the Sun. “Kiko,” said Mo, “up here, the Sun…” “Is up, I know!” said Kiko, and he gobbled his breakfast.',
      'But the door stayed shut, and soon it was dark. Then up popped the Sun again! “What a short night,” said Kiko, and he gobbled another breakfast.',
      'Sunrise, breakfast, sunrise, breakfast! “Good morning, Gertie!” shouted Kiko, every single time. “One more good morning,” said Gertie, “and I will HONK.”',
      'After fifteen breakfasts, Kiko was too full to hurry. “…rises sixteen times a day,” said Mo. “We zoom around Earth every hour and a half.”',
      '“Fifteen sunrises, and I didn’t really look at one,” said Kiko. There was just one left. He floated to the window and kept very still.',
      'A thin blue line curved across the dark. It glowed orange, then gold, and then out blazed the Sun. “Oh,” whispered Kiko.',
      'At last the door opened: next stop, the comet! “Breakfast first?” asked Mo. Kiko turned as green as a lettuce.',
    ],
  },
  {
    title: 'The Back-to-Front Comet',
    pages: [
      'Far from Earth, the racers flew into the comet’s long, glowing tail. Somewhere on its icy head stood a flag. The first to touch it would win!',
      '“Kiko,” said Mo, “a comet’s tail is…” “At the back like mine, I know!” said Kiko. He raced Gertie to the front.',
      'But at the front there was no head and no flag. There was only more tail, as thin as a breath. “Who wears a tail in FRONT?” cried Kiko.',
      'Gertie zoomed on, and Kiko’s paw itched for the GO button. But he did something new. “Mo,” he asked, “what were you going to say?”',
      '“…always blown away from the Sun,” said Mo. “So a comet leaving the Sun goes tail first!” cried Kiko. He swung the rocket around.',
      'There was the icy head, and there was the flag, just one hop away! Then a tiny voice came over the radio. “Honk… I’m lost.”',
      'Kiko looked at the flag for a long, long moment. Then he flew all the way back. “Follow me, Gertie, I’ll wait for you!”',
      'They reached for the flag together, and Gertie won by a beak. “We’ll share the cup,” she said over the radio. “Only one thing is faster than you, Kiko!”',
    ],
  },
  {
    title: 'The Slow Way Home',
    pages: [
      '“Light is the fastest thing there is,” Gertie radioed, pointing her big lamp at Earth. “Then I’ll race it home!” said Kiko. “Grandma is waiting.”',
      'Three, two, one, CLICK! Before Kiko could twitch a whisker, the light was far, far ahead. “I wasn’t ready,” he said.',
      'He tried with his ears tucked flat. He tried with Gertie pushing. Light won every time, and it wasn’t even out of breath.',
      '“Nothing can outrun light,” said Mo. “Next to light, you and I are both snails.” Kiko laughed until his ears were in a knot.',
      'So Kiko let the light do the hurrying. Blink, blink, he flashed a message, and in minutes Grandma saw it. It said, “Coming home the slow way!”',
      'For weeks and weeks, they looked at everything. “Kiko,” said Mo one day, “you are…” Kiko opened his mouth, shut it again, and waited.',
      'He waited past the Moon. He waited all the way down through the clouds. “…my best friend,” said Mo.',
      'Kiko walked up Grandma’s path as slowly as a rabbit can, with Mo between his ears. “Wheee!” said Mo. “Not so fast!”',
    ],
  },
];
