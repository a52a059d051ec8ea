import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Come Back, Sun!',
    pages: [
      'Bo the Bear could not sleep in the dark. “I’m not scared,” he always said. “But my pillow is.”',
      'So one evening, Bo took his wagon and his papa, and set off to fetch the Sun home. “Wait!” he puffed. “You can have half my bed!”',
      'He ran up a hill, and up a higher hill, and up on his tiptoes. Still the Sun slipped away. “Was it something I said?”',
      '“Good morning!” said an upside-down voice. It was Flit the Bat, who had just woken up. “The Sun didn’t leave, silly, the Earth turned us away!”',
      'Flit hung Bo’s lamp on a branch. “This is the Sun, and your head is the Earth. Now turn around, slowly.”',
      'First it was day on Bo’s nose. Then it was night on Bo’s nose. But the lamp was still there, warming the backs of his ears!',
      '“So night is just Earth’s shadow,” Bo told his pillow. “We only have to keep turning.” All night they sat and rode the big, round world.',
      'And there was the Sun! “Good night,” yawned Flit. “Bring Papa back after dark, and I’ll show you the other suns.”',
    ],
  },
  {
    title: 'The Other Suns',
    pages: [
      'That night, Bo brought a jam jar, a net and Papa. “One small sun, please, to go by my bed. It’s for my pillow.”',
      '“Good morning, take your pick!” said Flit, and she pointed at the stars.\n“Those crumbs?” said Bo. “Even my lamp is bigger!”',
      'Still, a crumb was better than nothing. Swish, swish, swish went the net. Bo caught one leaf, one sock and one bear.',
      '“Stars are huge, hot suns,” said Flit.\n“Suns are not teeny,” said Bo.\nSo Flit picked up Bo’s lamp and flew off with it!',
      'Away over the meadow it went. It looked as small as an apple, then a pea, then a crumb. “You shrank it!” howled Bo.',
      'He puffed along the path with Papa, and there was his lamp, as big as ever. “It wasn’t small,” he said slowly. “It was just far away.”',
      'Bo looked up. Thousands of faraway suns had been shining there every night of his life. “Look, Pillow, somebody left the lights on for us.”',
      'At home, he put the jar where the stars shone through it. “Three suns, just for you,” he told his pillow. Then he smiled, and shut one whole eye.',
    ],
  },
  {
    title: 'The Thing with the Tail',
    pages: [
      'The next night, Bo saw a shape in the stars. It had a tail! “Flit, my pillow would like that monster to leave,” he called from under the bed.',
      '“Good morning, what does it look like?” asked Flit. Bo drew seven stars and joined them up. Then he added teeth, lots of teeth.',
      'He put a saucepan on his head and marched outside, with Papa right behind. “Shoo!” squeaked Bo. The monster did not shoo.',
      '“Funny, I see a duck,” said Flit. “There are no lines up there, Bo, only stars. You put the teeth in yourself!”',
      'Bo looked up so hard that the saucepan fell off, and he held it up to the stars. Four stars for the pan, three for the handle. It fit!',
      '“I’ve been hiding from a saucepan!” They laughed until they fell over. Then they joined up a swan, a crown and a very good sandwich.',
      '“People call your pan the Big Dipper,” said Flit. “Add paws and a nose, and it’s the Great Bear!” Bo waved, as one bear to another.',
      'That night he shut both eyes for nearly a minute. Then came a polite little honk. It was the mail goose, with a snowy letter just for Bo!',
    ],
  },
  {
    title: 'The Star That Stayed',
    pages: [
      'The letter was from Nuka, Bo’s little cousin in the far north. “Please come, the nights here are so long!” Bo asked Papa, and they packed the sled together.',
      '“Good morning, which way is north?” asked Flit.\n“Easy, we’ll follow a star,” said Bo. He picked the brightest one, and Papa let him lead.',
      'They walked for hours. But the star slid slowly across the sky, and their tracks bent like a banana. Then the lamp went out.',
      '“Bo, I think we’re lost,” said Flit in a very small voice. Bo’s knees wobbled. But he tucked her in on his pillow, and he looked up.',
      'He watched for a long, long time. As Earth turned, all the stars seemed to wheel around. All but one, and it wasn’t even the brightest!',
      '“Look, the end of my saucepan points right at it!”\n“The North Star!” cried Flit. “It’s over the top of the world, so it stays put while we spin.”',
      'Night after night, Bo led the way. Now their tracks were as straight as spaghetti. “The lamp is still out,” said Flit, but Bo did not need it.',
      'At last they found a little house, with light bursting out of every crack. “Somebody in there is scared of the dark,” said Bo. “I can help.”',
    ],
  },
  {
    title: 'Good Night, Bo',
    pages: [
      'Little Nuka sat in the middle of twelve lamps. “I’m not scared,” she said. “But my mitten is.”',
      '“I know a pillow like that,” said Bo. He told the mitten about the turning Earth, the faraway suns and the saucepan. Nuka listened too.',
      '“Grandma says the sky dances here, but I’ve never seen it,” she said. They peered at the window. With so many lamps, they saw only their own noses.',
      'Bo took a big breath. “It was never really my pillow who was scared, it was me.”\n“Really?” gasped Flit, politely pretending to be surprised.',
      '“Me too,” whispered Nuka. So, paw in paw, they put out the lamps, click, click, click. They stepped into the dark and waited.',
      'A green ribbon rippled over the snow. Then came a pink one. Then the whole sky danced!',
      '“The northern lights!” said Flit. “Tiny bits fly here from the Sun and make the high air glow.”\nBo yawned, “So the Sun came to tuck us in.”',
      'Soon two bears were fast asleep in the soft, friendly dark. Flit nearly said good morning. “Good night, Bo,” she whispered instead.',
    ],
  },
];
