import { LATIN_HERO_NAMES, type NameList } from './nameList';

export const de: NameList = {
  // prettier-ignore
  nicknames: [
    'Kiesel', 'Funkel', 'Knöpfchen', 'Blubber', 'Keks', 'Erdnuss', 'Honig', 'Wolke',
    'Komet', 'Rakete', 'Nudel', 'Waffel', 'Mango', 'Kiwi', 'Kirsche', 'Zitrone',
    'Olive', 'Mirabelle', 'Aprikose', 'Kokos', 'Kürbis', 'Kastanie', 'Klee', 'Blümchen',
    'Tulpe', 'Mohn', 'Ahorn', 'Weide', 'Knospe', 'Minze', 'Zimt', 'Vanille',
    'Karamell', 'Kakao', 'Pudding', 'Gummibär', 'Muffin', 'Brezel', 'Popcorn', 'Pfannkuchen',
    'Knödel', 'Marzipan', 'Sesam', 'Mandel', 'Nüsschen', 'Böhnchen', 'Möhre', 'Beere',
    'Tröpfchen', 'Flocke', 'Regenbogen', 'Brise', 'Sonni', 'Mondschein', 'Glitzer', 'Sternchen',
    'Morgenrot', 'Platsch', 'Welle', 'Koralle', 'Perle', 'Muschel', 'Bernstein', 'Rubin',
    'Jade', 'Kristall', 'Murmel', 'Schleife', 'Feder', 'Fäustling', 'Socke', 'Täschchen',
    'Bommel', 'Samt', 'Watte', 'Tupfen', 'Zickzack', 'Kritzel', 'Domino', 'Jojo',
    'Windrad', 'Ballon', 'Kreisel', 'Glöckchen', 'Banjo', 'Bongo', 'Pikkolo', 'Melodie',
    'Tango', 'Echo', 'Kicher', 'Hopser', 'Sausewind', 'Kompass', 'Laterne', 'Pixel',
  ],
  animals: {
    mouse: 'Maus',
    rabbit: 'Hase',
    fox: 'Fuchs',
    tiger: 'Tiger',
    bear: 'Bär',
    elephant: 'Elefant',
    dino: 'Dino',
    whale: 'Wal',
  },
  heroes: LATIN_HERO_NAMES,
  heroTitles: { fox: 'Füchsin', elephant: 'Elefantin', whale: 'Walmädchen' },
  fullName: (name, animal) => `${animal} ${name}`,
};
