import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Say Cheese, Jupiter!',
    pages: [
      'Tavi the Tiger had the best stripes in the world, and a medal to prove it. “Spots are nice, too,” said Polka the Ladybug.',
      'One night, Polka peeked through her telescope. “That planet has stripes,” she said.\n“It has WHAT?” said Tavi, and he dropped his comb.',
      'Off they zoomed in her rocket. “Take a picture of Jupiter and me,” said Tavi. “Then everyone can see whose stripes are best!”',
      'Click! The picture showed one tiger and one orange wall. “Jupiter doesn’t fit,” said Polka over the radio.',
      'Polka flew back, and back, and BACK. “It’s the biggest planet of all,” she called. “Eleven Earths could line up across its tummy!”',
      '“I can be big, too!” said Tavi. He puffed out his chest and stretched from his toes to his tail. Click!',
      'At last, all of Jupiter fit in the picture. “But where am I?” asked Tavi.\n“You’re that tiny spot,” said Polka, “and spots are nice, too.”',
      'Tavi had never felt so small, or seen anything so grand. “Second-best stripes I ever saw,” he whispered. Just then, one of the stripes wiggled.',
    ],
  },
  {
    title: 'A Stripe to Take Home',
    pages: [
      '“Jupiter has so many stripes, it won’t miss one,” said Tavi. “That wiggly orange one would make a lovely scarf.”',
      'Polka flew lower and lower, looking for a place to land. But Jupiter has no ground at all! So Tavi went down on a rope.',
      'Snip went his scissors, but nothing was cut. Swish went his net, but nothing was caught. “Hold still, stripe!”',
      'One wind blew him left, and the next wind blew him right. “They’re CLOUDS!” yelled Tavi. “The wind pulls them into stripes!”',
      'Polka pulled him back in, white with frost from ears to tail. “Hello, polar bear,” she said. “Have you seen my tiger?”',
      'Tavi looked in his mirror. “Without my stripes, I’m nobody,” he sniffed.\n“You’re still Tavi,” said Polka, “because nobody else makes such a fuss.”',
      'Polka brushed him clean and knitted him a real scarf. “But it has SPOTS,” said Tavi.\n“Spots are nice, too,” said Polka.',
      'Tavi stuffed the scarf in a box. “At least Jupiter has no spots,” he said. Behind him, something round and red slid into view, and Polka got the giggles.',
    ],
  },
  {
    title: 'The Great Red Oops',
    pages: [
      '“Oh no, Jupiter has spilled jam on its stripes!” cried Tavi at breakfast. “I must clean it up. Spots spoil everything!”',
      'Polka looked at her own seven spots. She did not say, “Spots are nice, too.” She did not say anything at all.',
      'Tavi flew down with a mop and a bucket. The spot got bigger, and bigger, and BIGGER. “I may need two buckets,” he said.',
      'Round went the mop, round went the bucket, and round went Tavi! The Great Red Spot was a whirling storm, wider than the whole Earth.',
      'Tavi zoomed up high and looked down. The storm danced, and the stripes curled all around it. “Polka, it’s beautiful!” he called, but the radio was quiet.',
      'Back in the rocket, he found Polka under a teacup. “Do my spots spoil everything?” asked a very small voice. Tavi’s heart sank to his toes.',
      'He ran to the box and put on the scarf. “I was wrong, and I’m sorry,” he said. “Spots are nice, too.”',
      '“Louder, please,” said Polka.\n“SPOTS ARE NICE, TOO!” roared Tavi, and they laughed until the radio crackled. Somebody out there was snoring.',
    ],
  },
  {
    title: 'The Sheep Who Counted Moons',
    pages: [
      'The snore was a sheep named Mrs. Woolly. “My dream is to count ALL of Jupiter’s moons,” she yawned. “One, two, three, four… zzz.”',
      '“Poor thing, she never gets to five,” said Polka.\n“I’ll keep her awake,” said Tavi. “Nobody could sleep through pictures of ME!”',
      'He showed Tavi from the left. He showed Tavi from the right. By the time he got to Baby Tavi, Polka was snoring, too.',
      'With nobody looking at him, Tavi looked at the sky. “Funny, that moon is just like a pizza.”\n“Pizza?” said Mrs. Woolly, and one eye popped open.',
      '“With volcanoes on top! And there’s a giant moon, and a spotty one, and a white one.”\n“Four,” mumbled Mrs. Woolly, and her eyes began to close.',
      '“Wait, here comes a squashed TOMATO!” cried Tavi.\n“FIVE!” shouted Mrs. Woolly, for the first time in her life.',
      'They counted past ninety, and Tavi loved something about every moon, even the ones going backward.\n“Which is best?” asked Polka.\n“All of them,” he yawned.',
      '“You forgot to talk about you,” whispered Polka, but Tavi was fast asleep.\n“Tomorrow we’ll visit the white moon,” said Mrs. Woolly. “It has a secret.”',
    ],
  },
  {
    title: 'The Moon with a Secret',
    pages: [
      'The white moon was called Europa, and it was covered in ice. Its stripes were only scribbles. “Let’s find that secret!” said Tavi.',
      'Tavi checked every shiny bump, but found only a very handsome tiger. Polka even looked under Mrs. Woolly. No secret!',
      'The ice was rock hard and two mountains thick. Tavi sat down to think, and his mirror began to jiggle.\n“Something is moving, way down there!” said Tavi.',
      'Polka had a machine that could peek through ice, but it needed one shiny part. Tavi took a last look in his mirror. “Use this,” he said.',
      'Ping! Deep under the ice lay a dark, salty ocean. It held more water than all the seas on Earth!',
      '“Does anyone live there?” asked Tavi.\n“Nobody knows yet,” said Mrs. Woolly, wide awake again. So Tavi waved, just in case.',
      '“The best part was on the inside,” said Tavi.\n“Like a tiger I know,” said Polka. Tavi gave her his medal, for being the best friend in the world.',
      'In their last picture, Tavi made so much room for everyone that only his tail got in. Polka hung it over her bed. “Stripes are nice, too,” she said.',
    ],
  },
];
