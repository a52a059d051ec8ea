import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Le Soleil a rétréci',
    pages: [
      'Chaque nuit, Oona chantait pour un ami lointain. Personne ne répondait jamais.',
      '« Un robot, Voyager, a emporté nos chants dans l’espace », dit Mamie. « Je vais le trouver ! » dit Oona.',
      'Oona prit une radio et son ballon rouge. Elle décolla dans un énorme plouf.',
      'Près de Jupiter, elle se retourna. « Le Soleil a rétréci ! Qui l’a lavé ? »',
      'De surprise, elle lâcha son ballon. Il s’éloigna et parut petit comme une cerise.',
      'Oona le rattrapa : il était toujours gros. « De loin, tout paraît petit ! » Alors, sa radio fit bip.',
    ],
  },
  {
    title: 'La planète qui roule',
    pages: [
      'Oona suivit le bip jusqu’à une planète bleu pâle. Ses anneaux étaient debout, comme une roue.',
      '« Pauvre Uranus, il est tombé ! dit-elle. Je vais le relever. »',
      'Elle poussa de toutes ses forces. Pouf ! Le nez dans les nuages !',
      'Oona regarda mieux. Uranus n’était pas coincé. Il tournait sur le côté, comme une balle qui roule.',
      '« C’est ta façon à toi ! » Oona roula aussi et rit à en avoir le hoquet.',
      'La tête en bas, elle capta de nouveau. Bip ! Cela venait de derrière un point bleu.',
    ],
  },
  {
    title: 'Plus fort que le vent',
    pages: [
      'Le point bleu, c’était Neptune. Oona plongea dans ses nuages pour chanter.',
      'Zou ! Neptune a les vents les plus rapides du Système solaire. Le ballon s’envola !',
      '« Rends-le-moi ! » chanta Oona à tue-tête. Le vent chantait plus fort.',
      'Pour une fois, Oona se tut et écouta. Le vent faisait tout le tour de la planète.',
      'Elle se retourna et attendit très longtemps. Boing ! Le ballon revint par l’autre côté.',
      '« Écouter, ça marche ! » murmura Oona. Mais cette fois, plus de bip.',
    ],
  },
  {
    title: 'Un cœur de glace',
    pages: [
      'Il faisait noir et froid. Oona rêvait d’un simple bonjour.',
      'Elle s’affala sur la petite Pluton. « Ici, personne ne pense à moi », renifla-t-elle.',
      'La glace pâle glissait. Ziiip ! Elle fila à reculons.',
      'Le bord de la glace était tout arrondi. « Quelle est cette forme ? » Elle était trop près.',
      'Oona monta très haut et regarda. Elle s’était couchée sur un cœur géant !',
      '« Merci, Pluton », dit-elle, le cœur au chaud. Alors, tout bas, vint un bip.',
    ],
  },
  {
    title: 'La chanson dorée',
    pages: [
      'Oona vola jusqu’à ce que le Soleil semble une étoile brillante. Enfin, Voyager !',
      'Elle chanta sa plus belle chanson à la radio. « Bip », dit Voyager.',
      '« Tout ce chemin pour un bip ? » Puis Oona vit le disque d’or sur son flanc.',
      'Elle l’écouta. Il y avait la pluie, les oiseaux et les rires de la Terre. Et des chants de baleines !',
      '« Tu portais notre chant depuis toujours », dit Oona. Elle lui offrit son ballon pour la route.',
      'Le soir, Oona chante avec Mamie. Puis elle écoute, car un ami lointain reste un ami. Bip !',
    ],
  },
];
