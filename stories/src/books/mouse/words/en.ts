import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Who Nibbled the Moon?',
    pages: [
      'Pip was so small that she slept in a teacup. “Too small to matter,” she would sigh. But she loved to watch the Moon with Dot the ladybug.',
      'Night after night, the Moon grew thinner and thinner. “Oh, Dot!” cried Pip. “Somebody is nibbling it!”',
      'STOMP, STOMP, came Captain Moose from next door, with lamp and cheese. “Aha, a nibbler!” he boomed.\n“Me?” said Pip, who could not even finish a pea.',
      'The Captain took one more step and tripped. His big round cheese rolled off into the dark shed. “I meant to do that,” he said.',
      'Pip crept in after it. The lamp was behind the cheese, so all she saw was one thin, bright slice. “Oh no, this is nibbled too!”',
      'She tiptoed around it: thin, then half, then round! “It’s all here!” said Pip. “I could only see the part that was lit.”',
      'Pip ran up his antler. “The Sun is the Moon’s lamp! As the Moon goes around us, we see more of its sunny side, then less.”',
      '“Shall we go and check?” said the Captain. Pip ran to ask Mama, and Mama said yes. WHOOSH went the rocket, with Pip in the smallest seat!',
    ],
  },
  {
    title: 'The Great Big Hop',
    pages: [
      'The Moon was all there, without one nibble. Pip climbed down in her mouse-sized helmet.\n“Watch my famous first step!” said the Captain over the radio.',
      'BOING! Up he went, over he went, and he stuck in the dust, antlers first. “I meant to do that,” he said.',
      'He had kicked the ladder down, too. “Jump up and get the rope, Pip!”\n“I can’t,” said Pip, “I can’t even jump onto a flowerpot!”',
      'She tried one tiny hop, just to show him. Up she sailed, and slowly, slowly down. “Who did that?” she squeaked.',
      '“You did!” said the Captain. “The Moon pulls more gently than Earth. Here you can jump six times as high!”',
      'Pip bent her knees and wiggled her tail. Over his boots she flew, and up, up, up to the door. “WHEEEE!”',
      'Down came the rope, Pip pressed the button, and POP, out came the Captain! “Not bad for a small mouse,” thought Pip.',
      'At supper, she ate a whole pea. Then she looked out of the window. “Captain, why is the Moon covered in soup bowls?”',
    ],
  },
  {
    title: 'The Giant Rock Hunt',
    pages: [
      '“Those bowls are craters,” said the Captain. “Rocks from space made them, long, long ago. Let’s take the biggest rock home!”',
      'They drove to the widest crater they could see. “A giant hole means a giant rock,” said the Captain. He had brought a giant wagon.',
      'He leaned over the edge to look. He leaned a little more. “I me-e-eant to do tha-a-at!”',
      'At the bottom, he looked left, he looked right, he looked under his boot. There was no giant rock anywhere. Even his ears drooped.',
      'Pip threw a lump of dust, hard. It fell to bits and left a bowl much bigger than itself. “Captain, let’s look for something small!”',
      'She got down low, where only a mouse would look. Something twinkled in the dust. It was a crumb of space rock!',
      '“The rock was much smaller than its crater, and so fast that it broke to bits,” said Pip.\n“So small things can make big marks,” said the Captain.',
      'They drove back with the tiny crumb on the giant wagon. BUMP! Something wobbled on the Captain’s helmet, but nobody saw.',
    ],
  },
  {
    title: 'The Quietest Shout',
    pages: [
      'Captain Moose was singing his very loud Pea Song. Then Pip’s radio went quiet. His mouth kept going, but she could not hear a note!',
      '“Your antenna fell off!” shouted Pip. He did not hear a squeak. Sound needs something to travel through, and the Moon has no air.',
      'Pip banged the soup pot with the spoon. Not a bong. Not even a ding.',
      'She pointed and waved and wiggled her ears. The Captain thought it was a dance. He joined in.',
      'At last he noticed the quiet. He called and called, but no answer came. The great big Captain sat down and felt very small.',
      'Pip knew just how that felt. She hopped up and leaned her helmet against his. TINK!',
      'The sound had buzzed right through their helmets! “I’m here,” said Pip. Her small voice was the best thing he had ever heard.',
      'Pip fixed his radio with the spoon.\n“I did not mean to do that,” he said softly. “Come up the hill, Pip, I have a surprise for you.”',
    ],
  },
  {
    title: 'The Little Blue Marble',
    pages: [
      'From the top of the hill, Pip saw something blue in the black sky. “Who lost that marble?” she asked.\n“That,” said the Captain, “is Earth.”',
      'Pip held up one paw, and the whole Earth hid behind it. Every sea, every mountain, every moose but one!',
      '“From here it looks so small,” she whispered. “Is it too small to matter, like me?”',
      'Just then, the radio crackled. “Pip, it’s Dot! Your teacup is empty, and the whole garden misses you.”',
      'Pip looked again. Dot was on that marble, and so was everything she loved. “It’s small,” she said, “and it matters most of all!”',
      'So home they flew, and the marble grew and grew. “You pulled me out, you found my rock, and you fixed my radio,” said the Captain.',
      'He gave her his own gold star. “Pip, you saved the whole trip!”\n“Well,” said Pip, standing tall, “I meant to do that.”',
      'That night, Pip curled up with Dot under a thin Moon that she knew was all there. She was just as small as ever. It was exactly the right size.',
    ],
  },
];
