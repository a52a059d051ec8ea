import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi Breaks Saturn',
    pages: [
      'Rumi was big, and Rumi was kind. But wherever he went, his tail went too. Swish! “Oops,” said Rumi. “That was my tail.”',
      '“That was my teapot,” said Dilly the duck. “Cheer up! Let’s go and see Saturn’s rings.” Rumi promised not to break a thing.',
      'From far away, the rings looked as smooth as a china plate. “Oh dear,” said Rumi. “I am not good with plates.”',
      'He put on his helmet and backed out of the rocket. Slowly, slowly, with both eyes shut. Swish!',
      'When he looked, there were pieces everywhere. “Dilly!” he cried into his radio. “I broke Saturn!”',
      'Rumi got out the sticky tape. He stuck ice to ice, and ice to tail, and tail to Rumi. “Only a zillion more,” he sniffed.',
      '“Rumi, they were like that already!” said Dilly. “The rings are made of bits of ice. Some are as small as sugar grains, some as big as houses.”',
      '“All in bits, and still beautiful,” whispered Rumi.\nThen the radio sang, “Come to the Snow Dance!” Rumi gulped, but his tail was already wiggling.',
    ],
  },
  {
    title: 'Room for Rumi',
    pages: [
      'Rumi had to learn to dance. One, two, swish! “Oops, that was my tail.”\n“I noticed,” said the sock basket.',
      'Outside was no better. “Sorry, ice. Sorry, other ice.” Rumi sighed, “I am too big for everywhere.”',
      'Dilly flew high above the rings. “See that dark line? It’s a gap, with much less ice. Dance there!”\n“There?” said Rumi. “It’s as thin as a noodle!”',
      'So Rumi tried to be small. He sucked in his tummy and tied up his tail with ribbon. “How do I look?”\n“Like a worried parcel,” said Dilly.',
      'Dilly towed him down. The noodle grew as wide as a road, then as wide as a sea. “Tell me when we get to the squeezy bit,” squeaked Rumi.',
      '“We’re in it!” Dilly laughed over the radio. “It only looks thin from far away. Earth’s whole Moon could fit in this gap!”',
      'Off came the ribbon! The ice was so spread out that Rumi twirled and swished and said sorry only once. “I’m not too big. I just needed room!”',
      'They danced until their toes were tired. Then the radio made a very odd noise. “Dilly,” said Rumi, “did Saturn just say baa?”',
    ],
  },
  {
    title: 'Follow That Wiggle!',
    pages: [
      '“Baa! I’m Bobbin the lamb, and I’m lost,” said the radio. “I’m small and white and lumpy.” Rumi looked around. So was everything else.',
      '“Found you!” cried Rumi eleven times, and eleven times it was ice.\n“Stay put, Bobbin,” called Dilly. “Where are you?”\n“On a dumpling,” sniffed Bobbin.',
      'They found no dumpling, only a long, dark lane with a wiggly edge. “Oops,” said Rumi. “That was my tail.”\n“It can’t be,” said Dilly. “We just got here.”',
      '“Something big went by,” said Rumi, who knew about messes. “Small mess, far away. Big mess, very near. Follow the mess!”',
      'So they followed the wiggles. The wiggles grew into ripples, and the ripples grew into great big waves.',
      'The dumpling was a little moon called Pan! Its gravity pushed the ice out of its lane and left waves behind. On top sat one small, white lump.',
      '“Found you?” whispered Rumi.\n“Baa!” said the lump, and she hugged his tail. “Lucky this moon makes such a mess!”\n“Some of the nicest people do,” said Rumi.',
      'Old Moss the sheepdog came to fetch Bobbin. “See you at the Snow Dance!” Rumi waved, but Dilly did not. She was gazing at an orange moon.',
    ],
  },
  {
    title: 'A Pond for Dilly',
    pages: [
      'Dilly missed her pond. “That orange moon is Titan, and it has lakes,” she sighed.\n“Then let’s go for a swim!” said Rumi.',
      'Down they went through the orange haze. There lay a lake, as smooth as a mirror. “Last one in is a rotten egg!” yelled Dilly.',
      'Rumi caught her just in time. “Look, it isn’t water! It’s methane, and it’s much, much colder than ice cream.”',
      'Fat, slow drops began to fall. Even the rain was methane. “All these lakes,” sniffed Dilly, “and not one for a duck.”',
      'Rumi hurried to hug her, and tripped. Bump! He lay nose to nose with a pebble. “Hello,” he said. “You’re not stone. You’re frozen water!”',
      '“Tail,” said Rumi, “I need you.” Swish, swish, swish! It swept up a whole tub of pebbles, and he scrubbed them clean in the warm rocket.',
      'Drip, drip, the pebbles melted. “A pond! Who did this?” cried Dilly.\n“Me and my tail,” said Rumi. “On purpose!”',
      'That night, Dilly slept beside her pond, but Rumi was wide awake. “The Snow Dance is tomorrow,” he whispered. “Are you ready, tail?”',
    ],
  },
  {
    title: 'The Snow Dance',
    pages: [
      'The Snow Dance was on Enceladus, a little moon as white as icing. “My tummy feels wobbly,” said Rumi.\n“Good,” said Dilly. “It’s dancing already.”',
      'On such a small moon, one step is a giant bounce. Rumi went up, over and down on his bottom. Behind him, a huge white spray rose from the ice.',
      'Rumi reached for the sticky tape. Then he stopped, and he asked instead. “Moss, did I make this moon leak?”',
      '“No, lad!” Moss chuckled over the radio. “There’s a sea under the ice. It sprays out of the cracks all the time, and comes down as snow.”',
      'The radios played a tune, but little Bobbin hid. “I always fall over,” she whispered.\n“Me too,” said Rumi. “I’m very good at it. Hold my tail.”',
      'One, two, swish! One, two, oops! Soon everyone was holding on, bouncing and tumbling through the sparkling snow.',
      'On the way home, they saw some spray drifting off to make a misty ring around Saturn. “A whole ring,” said Rumi, “made from a spill!”',
      'Rumi mended the teapot, and Dilly poured. “Best dance ever! Who made it up?” asked Bobbin.\n“That,” said Rumi proudly, “was my tail.”',
    ],
  },
];
