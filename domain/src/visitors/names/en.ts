import { LATIN_HERO_NAMES, type NameList } from './nameList';

export const en: NameList = {
  // prettier-ignore
  nicknames: [
    'Pebble', 'Sparkle', 'Button', 'Bubble', 'Cookie', 'Peanut', 'Honey', 'Cloud',
    'Comet', 'Rocket', 'Noodle', 'Waffle', 'Mango', 'Kiwi', 'Cherry', 'Lemon',
    'Olive', 'Plum', 'Apricot', 'Coconut', 'Pumpkin', 'Acorn', 'Clover', 'Daisy',
    'Tulip', 'Poppy', 'Maple', 'Willow', 'Sprout', 'Mint', 'Cinnamon', 'Vanilla',
    'Caramel', 'Cocoa', 'Pudding', 'Jelly', 'Muffin', 'Pretzel', 'Popcorn', 'Pancake',
    'Dumpling', 'Marshmallow', 'Sesame', 'Almond', 'Hazel', 'Bean', 'Carrot', 'Berry',
    'Raindrop', 'Snowflake', 'Rainbow', 'Breeze', 'Sunny', 'Moonbeam', 'Twinkle', 'Star',
    'Dawn', 'Puddle', 'Wave', 'Coral', 'Pearl', 'Seashell', 'Amber', 'Ruby',
    'Jade', 'Crystal', 'Marble', 'Ribbon', 'Feather', 'Mitten', 'Socks', 'Pocket',
    'Pompom', 'Velvet', 'Cotton', 'Patch', 'Zigzag', 'Doodle', 'Domino', 'Yoyo',
    'Kite', 'Balloon', 'Twirl', 'Jingle', 'Banjo', 'Bongo', 'Piccolo', 'Melody',
    'Tango', 'Echo', 'Giggle', 'Hop', 'Whoosh', 'Compass', 'Lantern', 'Pixel',
  ],
  animals: {
    mouse: 'Mouse',
    rabbit: 'Rabbit',
    fox: 'Fox',
    tiger: 'Tiger',
    bear: 'Bear',
    elephant: 'Elephant',
    dino: 'Dino',
    whale: 'Whale',
  },
  heroes: LATIN_HERO_NAMES,
  fullName: (name, animal) => `${name} the ${animal}`,
};
