import { LATIN_HERO_NAMES, type NameList } from './nameList';

export const fr: NameList = {
  // prettier-ignore
  nicknames: [
    'Caillou', 'Étincelle', 'Bouton', 'Bulle', 'Biscuit', 'Cacahuète', 'Miel', 'Nuage',
    'Comète', 'Fusée', 'Macaroni', 'Gaufre', 'Mangue', 'Kiwi', 'Cerise', 'Citron',
    'Olive', 'Prune', 'Abricot', 'Coco', 'Potiron', 'Châtaigne', 'Trèfle', 'Pâquerette',
    'Tulipe', 'Coquelicot', 'Érable', 'Saule', 'Bourgeon', 'Menthe', 'Cannelle', 'Vanille',
    'Caramel', 'Cacao', 'Praline', 'Confiture', 'Muffin', 'Bretzel', 'Popcorn', 'Crêpe',
    'Ravioli', 'Guimauve', 'Sésame', 'Amande', 'Noisette', 'Haricot', 'Carotte', 'Fraise',
    'Gouttelette', 'Flocon', 'Arc-en-ciel', 'Brise', 'Rayon', 'Croissant', 'Paillette', 'Étoile',
    'Aurore', 'Plouf', 'Vague', 'Corail', 'Perle', 'Coquillage', 'Ambre', 'Rubis',
    'Jade', 'Cristal', 'Bille', 'Ruban', 'Plume', 'Moufle', 'Chaussette', 'Pochette',
    'Pompon', 'Velours', 'Coton', 'Confetti', 'Zigzag', 'Gribouille', 'Domino', 'Yoyo',
    'Cerf-volant', 'Ballon', 'Toupie', 'Grelot', 'Banjo', 'Tamtam', 'Piccolo', 'Mélodie',
    'Tango', 'Écho', 'Risette', 'Cabriole', 'Tourbillon', 'Boussole', 'Lampion', 'Pixel',
  ],
  animals: {
    mouse: 'la souris',
    rabbit: 'le lapin',
    fox: 'le renard',
    tiger: 'le tigre',
    bear: 'l’ours',
    elephant: 'l’éléphant',
    dino: 'le dino',
    whale: 'la baleine',
  },
  heroes: LATIN_HERO_NAMES,
  heroTitles: { fox: 'la renarde', elephant: 'l’éléphante' },
  fullName: (name, animal) => `${name} ${animal}`,
};
