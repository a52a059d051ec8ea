import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Un sourire, Jupiter !',
    pages: [
      'Tavi le tigre avait les plus belles rayures du monde, et même une médaille. « Les pois aussi, c’est joli », disait Polka la coccinelle.',
      'Un soir, Polka regarda dans son télescope. « Cette planète a des rayures », dit-elle. « Des QUOI ? » fit Tavi en lâchant son peigne.',
      'Et zou, en fusée ! « Prends-moi en photo avec Jupiter », dit Tavi. « On verra bien qui a les plus belles rayures ! »',
      'Clic ! Sur la photo, il y avait un tigre et un mur orange. « Jupiter ne tient pas dans le cadre », dit Polka à la radio.',
      'Polka recula, recula, RECULA. « C’est la plus grosse des planètes », cria-t-elle. « On pourrait aligner onze Terres sur son ventre ! »',
      '« Moi aussi, je peux être grand ! » dit Tavi. Il gonfla la poitrine et s’étira jusqu’au bout de la queue. Clic !',
      'Enfin, Jupiter tenait sur la photo. « Et moi, je suis où ? » demanda Tavi. « Ce pois minuscule, c’est toi, et les pois aussi, c’est joli », dit Polka.',
      'Jamais Tavi ne s’était senti si petit devant quelque chose de si beau. « Les plus belles rayures… après les miennes », souffla-t-il. Soudain, une rayure gigota.',
    ],
  },
  {
    title: 'Une rayure à emporter',
    pages: [
      '« Jupiter a tant de rayures, une de moins ne se verra pas », dit Tavi. « Celle qui gigote ferait une superbe écharpe. »',
      'Polka descendit, descendit, pour se poser quelque part. Mais sur Jupiter, il n’y a pas de sol ! Alors Tavi glissa le long d’une corde.',
      'Clac, firent les ciseaux, sans rien couper. Hop, fit le filet, sans rien attraper. « Tiens-toi tranquille, rayure ! »',
      'Un vent le poussa à gauche, un autre le poussa à droite. « Ce sont des NUAGES ! » cria Tavi. « Le vent les étire en rayures ! »',
      'Polka le remonta, blanc de givre des oreilles à la queue. « Bonjour, l’ours polaire », dit-elle. « Tu n’as pas vu mon tigre ? »',
      'Tavi se vit dans son miroir. « Sans mes rayures, je ne suis personne », renifla-t-il. « Mais si, il n’y a que Tavi pour faire tant d’histoires », dit Polka.',
      'Elle le brossa, puis lui tricota une vraie écharpe. « Mais elle est à POIS », dit Tavi. « Les pois aussi, c’est joli », dit Polka.',
      'Tavi fourra l’écharpe dans une boîte. « Au moins, Jupiter n’a pas de pois », dit-il. Derrière lui, une grosse chose rouge apparut au hublot.',
    ],
  },
  {
    title: 'La grande gaffe rouge',
    pages: [
      '« Oh non, Jupiter s’est mis de la confiture ! » s’écria Tavi au petit déjeuner. « Je vais nettoyer ce gros pois. Les pois, ça gâche tout ! »',
      'Polka regarda ses sept pois. Elle ne dit pas : « Les pois aussi, c’est joli. » Elle ne dit rien du tout.',
      'Tavi descendit avec un balai et un seau. La tache devint grande, très grande, IMMENSE. « Il me faudra peut-être deux seaux », dit-il.',
      'Et tourne le balai, et tourne le seau, et tourne Tavi ! La Grande Tache rouge était une tempête, plus large que la Terre entière.',
      'Tavi remonta très haut et regarda. La tempête dansait, les rayures ondulaient autour. « Que c’est beau ! » cria-t-il, mais la radio resta muette.',
      'Dans la fusée, il trouva Polka sous une tasse. « Mes pois à moi, ils gâchent tout ? » demanda une toute petite voix. Tavi en eut le cœur serré.',
      'Il courut à la boîte et mit l’écharpe. « J’ai eu tort, pardon », dit-il. « Les pois aussi, c’est joli. »',
      '« Plus fort, s’il te plaît », dit Polka. « LES POIS AUSSI, C’EST JOLI ! » rugit Tavi. Ils riaient encore quand la radio grésilla : quelqu’un ronflait.',
    ],
  },
  {
    title: 'La brebis qui compte les lunes',
    pages: [
      'C’était une brebis, madame Bouclette. « Je compte les lunes de Jupiter », bâilla-t-elle. « Mais dès que je compte, je m’end… rrron. »',
      '« La Terre n’en a qu’une, ça doit être facile ! » dit Tavi. Puis il se retourna. Des grosses lunes, des petites lunes, des lunes en forme de patate !',
      '« Une, deux, trois… hé, reviens ! » Les lunes tournaient autour de Jupiter, et Tavi mélangeait tout. « Celle-là, tu l’as comptée quatre fois », dit Polka.',
      'Tavi avait une pile de photos, toutes de Tavi. Il respira un grand coup et les retourna. « Je vais dessiner chaque lune, pour savoir qui est qui ! »',
      'Pour dessiner, il fallait bien regarder. Ganymède était la plus grosse, et Io avait des volcans. « Et Callisto a des pois », dit Polka, très fière.',
      '« Plus de quatre-vingt-dix lunes, et pas deux pareilles ! » dit Tavi. « Ta préférée ? » demanda Polka. Il réfléchit longtemps, mais il les aimait toutes.',
      '« Tu as oublié ton miroir toute la journée », chuchota Polka. Madame Bouclette ouvrit un œil. « Cette lune blanche a un secret », marmonna-t-elle.',
    ],
  },
  {
    title: 'Le secret de la lune blanche',
    pages: [
      'La lune blanche s’appelait Europe, et elle était couverte de glace. Ses rayures n’étaient que des gribouillis. « Trouvons ce secret ! » dit Tavi.',
      'Ils cherchèrent derrière les bosses et au fond des fissures. Ils cherchèrent même sous madame Bouclette. Pas de secret !',
      'Soudain, Tavi trébucha et se retrouva le casque contre la glace. Criiic, fit la glace. « Chut, quelque chose bouge là-dessous ! »',
      'Polka avait une machine à voir sous la glace, mais il manquait une pièce brillante. Tavi regarda son miroir une dernière fois. « Prends-le », dit-il.',
      'Ding ! Tout au fond, sous la glace, dormait un océan sombre et salé. Il avait plus d’eau que toutes les mers de la Terre !',
      '« Quelqu’un habite là ? » demanda Tavi. « Personne ne le sait encore », dit madame Bouclette, enfin bien réveillée. Alors Tavi fit coucou, au cas où.',
      '« Le plus beau était à l’intérieur », dit Tavi. « Comme chez un tigre que je connais », dit Polka. Tavi donna sa médaille à la meilleure amie du monde.',
      'Sur la dernière photo, Tavi laissa tant de place aux autres qu’on ne vit que sa queue. Polka mit la photo au-dessus de son lit. « Les rayures aussi, c’est joli. »',
    ],
  },
];
