// Each chapter's science idea, and a question that needs no knowledge of its plot.
export const talk = {
  talk: {
    title: 'Lately read',
    about:
      'The last three chapters read to the end, to talk about together. This is worked out on this device and goes nowhere.',
    none: 'No chapter has been finished yet.',
    unreadable: 'This explorer’s reading could not be opened just now.',
    ask: 'Ask your child',
  },
  ideas: {
    mouse: {
      '1': {
        idea: 'The Moon is always whole. As it goes around Earth, we see more or less of its sunlit side.',
        question: 'What shape was the Moon when you last saw it? Where was the rest?',
      },
      '2': {
        idea: 'The Moon pulls more gently than Earth, so the same jump goes about six times as high.',
        question: 'What could you jump over on the Moon?',
      },
      '3': {
        idea: 'Fast rocks from space made the Moon’s craters long ago. A crater is far wider than the rock that made it.',
        question: 'What mark does a pebble leave when you drop it in sand?',
      },
      '4': {
        idea: 'Sound needs something to travel through, and the Moon has no air.',
        question: 'How could you tell me something without making a sound?',
      },
      '5': {
        idea: 'From the Moon, all of Earth is a small blue ball that one hand can hide.',
        question: 'If you saw Earth from the Moon, what would you miss most?',
      },
    },
    rabbit: {
      '1': {
        idea: 'A rocket pushes hot gas down, and the gas pushes the rocket up.',
        question: 'Which way does a balloon fly when you let the air out?',
      },
      '2': {
        idea: 'In orbit, a space station and all that is in it fall around Earth together, so everything floats.',
        question: 'How would you eat your dinner if it floated?',
      },
      '3': {
        idea: 'The space station circles Earth every hour and a half, so its crew sees about 16 sunrises a day.',
        question: 'With 16 sunrises a day, how would you know that it was bedtime?',
      },
      '4': {
        idea: 'A comet’s tail is blown away from the Sun, so a comet leaving the Sun goes tail first.',
        question: 'When the wind is behind you, which way does your scarf blow?',
      },
      '5': {
        idea: 'Nothing is faster than light. It gets from the Moon to Earth in just over a second.',
        question: 'Why do you think we see lightning before we hear the thunder?',
      },
    },
    fox: {
      '1': {
        idea: 'Mars is red because its dust has rusty iron in it, and wind spreads the dust everywhere.',
        question: 'Where could we find something rusty? What color is it?',
      },
      '2': {
        idea: 'Olympus Mons on Mars is over twice as tall as Everest, but so wide that most of its slopes are gentle.',
        question: 'How could a ball tell you whether the ground slopes?',
      },
      '3': {
        idea: 'Mars has two small, lumpy moons. Phobos crosses its sky quickly, and Deimos slowly.',
        question: 'If Earth had a second moon, what would you call it?',
      },
      '4': {
        idea: 'On Mars, fine dust makes the sky around the setting Sun glow blue.',
        question: 'Which colors can you find in our sunset?',
      },
      '5': {
        idea: 'Water ice lies under the dust of Mars. Uncovered, it turns straight into vapor.',
        question: 'How could you tell ice from salt without tasting it?',
      },
    },
    tiger: {
      '1': {
        idea: 'Jupiter is the biggest planet. Eleven Earths would fit across it.',
        question: 'If Earth were a grape, which fruit would Jupiter be?',
      },
      '2': {
        idea: 'Jupiter has no solid ground. Its stripes are clouds, drawn out by winds that blow in opposite directions.',
        question: 'Which way are our clouds moving today?',
      },
      '3': {
        idea: 'Jupiter’s Great Red Spot is a whirling storm, wider than Earth.',
        question: 'Where have you seen water or leaves whirl around?',
      },
      '4': {
        idea: 'Jupiter has more than ninety moons, and no two are alike.',
        question: 'If you found a new moon, what would it look like?',
      },
      '5': {
        idea: 'Jupiter’s moon Europa very likely hides a salty ocean under its ice. Nobody knows yet if anything lives there.',
        question: 'What might an animal need to live in a dark sea?',
      },
    },
    bear: {
      '1': {
        idea: 'Night comes when Earth turns our side away from the Sun, which never stops shining.',
        question: 'When you go to bed, who might be just waking up?',
      },
      '2': {
        idea: 'Stars are suns. They look tiny only because they are so far away.',
        question: 'What big thing can you hide behind your thumb?',
      },
      '3': {
        idea: 'People made up the constellations by joining stars into pictures, such as the Great Bear.',
        question: 'What picture would you make out of the stars?',
      },
      '4': {
        idea: 'The North Star is almost over the North Pole, so it seems to stay put while Earth turns.',
        question: 'If you look straight up and turn around slowly, what stays still?',
      },
      '5': {
        idea: 'Auroras appear when tiny particles from the Sun make the high air glow.',
        question: 'What can you see only when it is dark?',
      },
    },
    elephant: {
      '1': {
        idea: 'Asteroids are rocky leftovers from the making of the planets. Most circle the Sun between Mars and Jupiter.',
        question: 'What is left over when we bake or build something?',
      },
      '2': {
        idea: 'The asteroid belt is nearly all empty. Its rocks are usually farther apart than Earth and the Moon.',
        question: 'Where is the emptiest place that you have ever been?',
      },
      '3': {
        idea: 'Big worlds are pulled round by their own gravity. Small asteroids pull too weakly, so they keep odd shapes.',
        question: 'Can you find a stone that looks like something else?',
      },
      '4': {
        idea: 'Some asteroids have a little moon of their own that goes around them.',
        question: 'Can you be my moon? When can’t I see you?',
      },
      '5': {
        idea: 'Ceres, the biggest body in the asteroid belt, is a round dwarf planet with bright patches of salt.',
        question: 'What do you think is left when salty water dries up?',
      },
    },
    dino: {
      '1': {
        idea: 'Saturn’s rings are countless bits of ice, from grains to chunks as big as houses.',
        question: 'What looks smooth from far away, but is made of little bits?',
      },
      '2': {
        idea: 'Saturn’s rings have gaps with far less ice. The biggest looks like a thin line, but our Moon would fit in it.',
        question: 'What looks thin from far away, but is wide when you get there?',
      },
      '3': {
        idea: 'Small moons such as Pan clear lanes in Saturn’s rings with their gravity, and leave waves along the edges.',
        question: 'How can you tell that a duck or a boat has just gone by?',
      },
      '4': {
        idea: 'Saturn’s moon Titan has rain and lakes of methane. It is so cold that water there is as hard as rock.',
        question: 'What can you think of that melts when it gets warm?',
      },
      '5': {
        idea: 'Saturn’s moon Enceladus sprays water from a sea under its ice. Some falls as snow, and some makes a ring.',
        question: 'Where does the water from a fountain go?',
      },
    },
    whale: {
      '1': {
        idea: 'The farther you go from the Sun, the smaller it looks and the less it warms you.',
        question: 'How does a heater feel when you walk away from it?',
      },
      '2': {
        idea: 'Uranus spins lying on its side, like a rolling ball.',
        question: 'Can you spin like Earth, and then roll like Uranus?',
      },
      '3': {
        idea: 'Neptune has the fastest winds of all the Sun’s planets. They are faster than a jumbo jet.',
        question: 'How can you tell that it is windy without going outside?',
      },
      '4': {
        idea: 'Pluto has a huge, bright field of ice in the shape of a heart.',
        question: 'What shape would our home be to a bird flying over it?',
      },
      '5': {
        idea: 'The two Voyager probes each carry a golden record of Earth’s sounds, whale song among them.',
        question: 'Which sound would you send to the stars?',
      },
    },
  },
};
