import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Who Painted Mars Red?',
    pages: [
      'Juno the Fox was the fastest detective in space. She often had the answer before she had the question.',
      'On Mars, the rocks were red, the hills were red, and soon her boots were, too. “Somebody has painted this whole planet, and I will find out who!”',
      'Two long tracks led to a big red lump. “Aha, a dragon!” cried Juno. “Come out with your paintbrush up!”',
      'The lump said nothing, so Juno tickled it with her tail. Swish, swish, off came the red. Sunshine fell on something yellow.',
      '“Beep, not a dragon,” said a voice on her radio. “I am Bolt the rover, and I run on sunshine. Thank you for dusting me!”',
      '“Dusting?” said Juno.\nBolt held out a magnet, and the red stuck to it. “Not paint, just dust with rusty iron in it, like an old bike.”',
      'Whoosh, a whirl of wind dusted Juno from ears to tail. “Aha, the wind is the painter!” she cried.\n“Beep,” said Bolt, “and it did not miss a spot.”',
      'Case closed! But what were these flat little footprints, heading over the hill? “Not mine,” said Bolt, who had wheels.',
    ],
  },
  {
    title: 'The Missing Volcano',
    pages: [
      'The footprints led toward the tallest volcano ever found. “Aha, dragons love volcanoes!” said Juno. “Just look for something pointy.”',
      'They walked for days and days and days. The ground tipped up a teeny bit. But the only pointy things were Juno’s ears.',
      '“A dragon has stolen the volcano!” cried Juno.\n“Beep, not a dragon,” said Bolt. But Juno was busy putting up posters.',
      'She looked behind a rock, and she looked under Bolt. “Beep,” said Bolt, “I think I would have noticed.”',
      'Juno flopped down for lunch, but her can of peas rolled away. “Stop, peas!” she called.\n“They can’t,” said Bolt, “they are going downhill.”',
      '“Down what hill?” said Juno. For the very first time, she turned around. There were clouds, far below her boots!',
      '“We are standing on the volcano!” It was more than twice as tall as Earth’s highest mountain, but so wide that it felt flat.',
      'At the top, the volcano was cold and fast asleep. There was no dragon, only one black feather. “Aha,” whispered Juno, “a dragon dressed as a chicken.”',
    ],
  },
  {
    title: 'The Potato in the Sky',
    pages: [
      'One night, Juno and Bolt sat back to back, watching for the dragon. Bolt had never stayed up late before. “Tell me everything you see,” whispered Juno.',
      'Up came something lumpy and quick. “Aha, a dragon egg!” cried Juno. “No, wait, it’s the moon, and it looks like a potato!”',
      '“Beep, the moon is over here,” said Bolt. “It is tiny and slow, and it looks like a star.”',
      '“Potato!” said Juno.\n“Star!” said Bolt.\n“There is only one moon,” shouted Juno, “so you must be broken!”',
      'Bolt rolled away without a single beep. Juno had won. It did not feel like winning at all.',
      'At last she tiptoed over and looked where Bolt was looking. There was the tiny light, and here came the potato, hurrying past it. Mars had two moons!',
      '“We were both right, and I’m sorry,” said Juno.\n“One quick, one slow,” said Bolt, “and room in the sky for both.”',
      'In the morning they found a new clue: an empty fish can. “Do dragons eat sardines?” asked Juno. For once, the question came before the answer.',
    ],
  },
  {
    title: 'The Silly Blue Clue',
    pages: [
      'Whoosh, the wind swept every footprint away! It left just one thing behind: a drawing of a blue sunset between two rocks.',
      '“Aha, the dragon has lost his orange crayon!” said Juno. “Sunsets are not blue, so this clue is no good.” Bolt kept it anyway.',
      'Juno dashed left, and right, and round and round. She found hundreds of footprints! They were all her own.',
      '“I always answer first, and I am always wrong,” she sniffed.\n“Beep, I know a detective trick,” said Bolt. “It is called sitting.”',
      'Sitting was hard. Juno’s ears twitched, and her tail wiggled. But she sat, and she waited, while the small Sun slid down, down, down.',
      '“Oh,” breathed Juno, “the sunset is blue!”\n“Beep, the fine dust does that,” said Bolt. “It makes blue light glow around the Sun.”',
      'Bolt held up the drawing: the same blue glow, the same two rocks. “It was never wrong,” said Juno. “It was showing us the way!”',
      'Between the rocks they found the footprints, and one small skate. Juno opened her mouth to say “Aha!” Then she closed it and said, “Hmm.”',
    ],
  },
  {
    title: 'Not So Fast, Juno',
    pages: [
      'Juno laid out her clues: flat footprints, a black feather, a fish can and a skate. She had a long, slow think. Can you guess, too?',
      '“A penguin,” said Juno, and there he was!\n“I’ve walked all over Mars to find a place to skate,” he sighed. “But it’s dust, dust, dust.”',
      '“Beep, no ice here, case closed,” said Bolt, and one wheel went SCRAPE.\n“Not so fast,” said Juno, who had never said that in her life.',
      'Where Bolt’s wheel had scraped, white crumbs were shining. “It might be ice, or it might be salt,” said Juno. “Let’s wait and see.”',
      'They watched for four whole days, and the crumbs vanished. “Salt would stay, but Mars ice fades into thin air,” said Juno. “Aha, it was ICE!”',
      'They dug, they scraped, they swished. Under the red dust lay ice, ice and more ice. The penguin had been sitting on it all along!',
      'Round and round they twirled. “Thank you, great detective!” called the penguin. “By the way, my name is Dragon.”',
      'Juno looked at Bolt, and Bolt looked at Juno. “Beep,” said Bolt, “it IS a Dragon.” And three friends laughed until the sunset turned blue.',
    ],
  },
];
