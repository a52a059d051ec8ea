import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Un sourire, Jupiter !',
    pages: [
      'Tavi le tigre avait les plus belles rayures du monde, et même une médaille. « Les pois aussi, c’est joli », disait Polka la coccinelle.',
      'Un soir, Polka regarda dans son télescope. « Cette planète a des rayures », dit-elle.\n« Des QUOI ? » fit Tavi en lâchant son peigne.',
      'Et zou, en fusée ! « Prends-moi en photo avec Jupiter », dit Tavi. « On verra bien qui a les plus belles rayures ! »',
      'Clic ! Sur la photo, il y avait un tigre et un mur orange. « Jupiter ne tient pas dans le cadre », dit Polka à la radio.',
      'Polka recula, recula, RECULA. « C’est la plus grosse des planètes », cria-t-elle. « On pourrait aligner onze Terres sur son ventre ! »',
      '« Moi aussi, je peux être grand ! » dit Tavi. Il gonfla la poitrine et s’étira jusqu’au bout des griffes. Clic !',
      'Enfin, Jupiter tenait sur la photo. « Et moi, je suis où ? » demanda Tavi.\n« Ce pois minuscule, c’est toi, et les pois aussi, c’est joli », dit Polka.',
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
      'Polka le remonta, blanc de givre de la tête aux pattes. « Bonjour, l’ours polaire », dit-elle. « Tu n’as pas vu mon tigre ? »',
      'Tavi se vit dans son miroir. « Sans mes rayures, je ne suis plus moi », renifla-t-il.\n« Mais si, il n’y a que Tavi pour faire tant d’histoires », dit Polka.',
      'Polka le brossa, puis lui tricota une vraie écharpe. « Mais elle est à POIS ! » dit Tavi.\n« Les pois aussi, c’est joli », dit Polka.',
      'Tavi fourra l’écharpe dans une boîte. « Au moins, Jupiter n’a pas de pois », dit-il. Derrière lui, un gros rond rouge apparut au hublot, et Polka pouffa de rire.',
    ],
  },
  {
    title: 'La grande gaffe rouge',
    pages: [
      '« Oh non, Jupiter a une tache de confiture ! » s’écria Tavi au petit déjeuner. « Je vais nettoyer ce gros pois. Les pois, ça gâche tout ! »',
      'Polka regarda ses sept pois. Elle ne dit pas : « Les pois aussi, c’est joli. » Elle ne dit rien du tout.',
      'Tavi descendit avec un balai et un seau. La tache devint grande, très grande, IMMENSE. « Il me faudra peut-être deux seaux », dit-il.',
      'Et tourne le balai, et tourne le seau, et tourne Tavi ! La Grande Tache rouge était une tempête, plus large que la Terre entière.',
      'Tavi remonta très haut et regarda. La tempête dansait, les rayures ondulaient autour. « Que c’est beau ! » cria-t-il, mais la radio resta muette.',
      'Dans la fusée, il trouva Polka sous une tasse. « Mes pois à moi, ils gâchent tout ? » demanda une toute petite voix. Tavi en eut le cœur serré.',
      'Il courut à la boîte et mit l’écharpe. « J’ai eu tort, pardon », dit-il. « Les pois aussi, c’est joli. »',
      '« Plus fort, s’il te plaît », dit Polka.\n« LES POIS AUSSI, C’EST JOLI ! » rugit Tavi. Ils riaient encore quand la radio grésilla : quelqu’un ronflait.',
    ],
  },
  {
    title: 'La brebis qui compte les lunes',
    pages: [
      'Celle qui ronflait était une brebis, madame Bouclette. « Je rêve de compter TOUTES les lunes de Jupiter », bâilla-t-elle. « Une, deux, trois, quatre… rrron. »',
      '« La pauvre, elle n’arrive jamais à cinq », dit Polka.\n« Je vais la tenir éveillée », dit Tavi. « Personne ne s’endort devant MES photos ! »',
      'Il montra Tavi vu de gauche. Il montra Tavi vu de droite. Quand il arriva à Tavi bébé, Polka ronflait aussi.',
      'Comme personne ne le regardait, Tavi regarda le ciel. « Tiens, cette lune ressemble à une pizza. »\n« Une pizza ? » dit madame Bouclette en ouvrant un œil.',
      '« Avec des volcans dessus ! Et voilà une lune géante, une lune à pois et une lune blanche. »\n« Quatre », marmonna madame Bouclette, les paupières lourdes.',
      '« Attendez, voilà une TOMATE écrasée ! » cria Tavi.\n« CINQ ! » s’exclama madame Bouclette, pour la première fois de sa vie.',
      'Ils en comptèrent plus de quatre-vingt-dix, et Tavi admira chacune. Certaines tournaient même à l’envers !\n« Ta préférée ? » demanda Polka.\n« Toutes », bâilla-t-il.',
      '« Tu as oublié de parler de toi », chuchota Polka. Mais Tavi dormait déjà.\n« Demain, nous irons sur la lune blanche », dit madame Bouclette. « Elle a un secret. »',
    ],
  },
  {
    title: 'Le secret de la lune blanche',
    pages: [
      'La lune blanche s’appelait Europe, et elle était couverte de glace. Ses rayures n’étaient que des gribouillis. « Trouvons ce secret ! » dit Tavi.',
      'Tavi inspecta chaque bloc de glace, mais n’y trouva qu’un très beau tigre. On chercha même sous madame Bouclette. Pas de secret !',
      'Tavi s’assit pour réfléchir. La glace était dure comme la pierre et épaisse comme deux montagnes. Soudain, son miroir trembla.\n« Ça bouge, tout au fond ! » dit Tavi.',
      'Polka avait une machine à voir sous la glace, mais il manquait une pièce brillante. Tavi regarda son miroir une dernière fois. « Prends-le », dit-il.',
      'Ding ! Tout au fond, sous la glace, dormait un océan sombre et salé. Il avait plus d’eau que toutes les mers de la Terre !',
      '« Quelqu’un habite là ? » demanda Tavi.\n« Personne ne le sait encore », dit madame Bouclette, bien réveillée. Alors Tavi fit coucou, au cas où.',
      '« Le plus beau était à l’intérieur », dit Tavi.\n« Comme chez un tigre que je connais », dit Polka. Tavi donna sa médaille à la meilleure amie du monde.',
      'Sur la dernière photo, Tavi laissa tant de place qu’on ne vit de lui que quelques rayures. Polka l’accrocha au-dessus de son lit. « Les rayures aussi, c’est joli », dit-elle.',
    ],
  },
];
