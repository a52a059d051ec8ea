import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Comme tu écoutes bien !',
    pages: [
      'Chaque nuit, Oona la baleine chantait pour les étoiles. Si longtemps et si fort que les poissons portaient des cache-oreilles. Mais là-haut, personne ne répondait.',
      '« Un robot nommé Voyager a emporté ma plus belle chanson dans l’espace, dit Papi. Et j’en ai oublié la fin. »\n« Je vais le trouver, cria Oona, et je serai son amie ! »',
      'Papi lui donna un casque radio. « Voyager est très, très loin, dit-il. Nage jusqu’à ce que le Soleil ait l’air minuscule. »',
      '« Moi, je ne bouge pas d’ici », dit Barnabé le coquillage. Mais Barnabé était collé sur la tête d’Oona. PLOUF ! Il partit donc aussi.',
      'Bientôt, ils virent quelqu’un de gris et de très calme.\n« Voyager ! » cria Oona, et elle chanta dans sa radio.\n« Oona, je crois… » dit Barnabé, mais il y avait douze couplets.',
      '« Comme tu écoutes bien ! » dit Oona. Mais le Soleil était encore tout gros et tout chaud. Oh là là, elle avait chanté pour un caillou.',
      'Alors elle nagea, encore et encore. Le Soleil ne rétrécissait pas, mais il avait L’AIR de plus en plus petit. Brrr, des glaçons lui poussèrent aux nageoires !',
      'Ping, fit sa radio. Cela venait d’encore plus loin.\n« Un caillou ne fait pas ping ! cria Oona. Accroche-toi, Barnabé ! »\n« Je ne fais que ça », dit Barnabé.',
    ],
  },
  {
    title: 'La planète qui roule',
    pages: [
      'Oona nageait depuis des semaines, et ses nageoires n’en pouvaient plus. « Je veux m’allonger, bâilla-t-elle. Mais je veux aussi avancer ! »',
      'Elle essaya de s’allonger. C’était bien agréable, mais pas très rapide. Un caillou la doubla.',
      '« Les planètes avancent, et elles ne font que tourner », dit Oona. Elle se mit debout et fit la toupie. La voilà fatiguée ET tout étourdie.',
      'C’est alors qu’Uranus arriva.\n« Oona, je crois… » dit Barnabé.\n« Regarde ! cria Oona. Cette planète est couchée. Et elle AVANCE quand même ! »',
      'Uranus tourne sur le côté, comme un ballon qui roule. Elle fait tout le tour du Soleil sans se lever une seule fois.',
      'Oona se laissa tomber sur le côté et donna un tout petit coup de nageoire. Sur le dos, sur le ventre, sur le dos, sur le ventre. Elle roulait !',
      'Elles roulèrent côte à côte, et Oona s’endormit en chantant.\n« Moi, je ne bouge pas d’ici », dit Barnabé, qui tournait, tournait, tournait.',
      'Ping ! Oona se réveilla en pleine forme et dit au revoir à Uranus.\n« Une petite planète bleue ! dit Barnabé, encore étourdi. Voilà un coin bien tranquille. »',
    ],
  },
  {
    title: 'Plus fort que le vent',
    pages: [
      'Neptune n’était pas un coin bien tranquille. De toutes les planètes du Soleil, c’est elle qui a les vents les plus rapides. FIOU ! Adieu, le ballon porte-bonheur d’Oona.',
      '« Rends-le-moi ! » chanta Oona.\n« OUUU », fit le vent.\n« Où ? ICI ! » chanta Oona, qui voulait toujours chanter le plus fort.',
      'Elle chanta aigu, et le vent siffla plus aigu. Elle chanta grave, et le vent gronda plus grave. Heureusement, Barnabé avait son cache-oreilles.',
      'Oona prit la plus grande inspiration de sa vie et ouvrit la bouche. Il en sortit un tout petit « couic ». Elle n’avait plus de voix !',
      'Sans sa chanson, elle entendit quelque chose de nouveau. « Oona, je crois… » dit Barnabé, et il s’arrêta. On ne l’avait encore jamais laissé finir.',
      '« Je crois que ce vent va plus vite qu’un avion, dit-il. Alors ne te bats pas contre lui. Grimpe dessus ! Moi, je voyage à dos de baleine depuis toujours. »',
      '« Ouvre les nageoires ! Un peu à gauche ! Fonce ! » cria Barnabé, et Oona écouta chaque mot. ZOU, ils filèrent sur le dos du vent, et hop, elle attrapa le ballon !',
      '« Depuis quand es-tu si malin ? » chuchota Oona.\n« Depuis toujours », dit Barnabé. Le ping s’était tu, mais Barnabé sourit. « On le retrouvera ensemble. »',
    ],
  },
  {
    title: 'Trop près pour le voir',
    pages: [
      'Sans ping à suivre, ils descendirent sur la petite Pluton. Même à midi, on se croyait le soir. Oona se laissa tomber sur une grande plaine de glace.',
      '« J’ai fait tout ce chemin pour avoir un ami, renifla-t-elle, et je n’en ai toujours pas. »\n« Ah », dit Barnabé, tout bas.',
      'Mais il n’aimait pas la voir triste. « Il paraît que Pluton a un cœur. On le cherche ? » Oona regarda derrière les montagnes de glace et au fond des fissures.',
      'Elle glissa tout autour de la plaine. Un grand virage, un autre grand virage, et un bout pointu. « Pas de cœur ici, soupira-t-elle. Juste de la glace. »',
      'Oona tapa la glace d’un coup de nageoire. Mais sur Pluton, même une baleine est légère ! Elle rebondit, puis nagea plus haut, toujours plus haut.',
      '« Oona, je crois que tu devrais regarder en bas. » La plaine était un cœur géant !\n« On était dessus depuis le début, dit-elle. Trop près pour le voir. »',
      'Un glaçon passa, brillant comme un miroir. Oona y vit celui qui était là depuis le début. « Oh, Barnabé ! Mais si, j’ai un ami. J’étais trop près pour te voir ! »',
      '« Tu restes avec moi ? » demanda-t-elle.\n« Je ne bouge pas d’ici », dit Barnabé, qui devint tout rose. Et dans ce doux silence, la radio fit ping.',
    ],
  },
  {
    title: 'La chanson d’or',
    pages: [
      'Ils nagèrent si loin que le Soleil n’était plus que la plus brillante des étoiles. Et là, sa grande oreille tournée vers la Terre, il y avait Voyager.',
      'Oona avait préparé une chanson de quatre-vingt-dix-neuf couplets. Elle respira très fort. Mais dans sa radio, elle dit seulement : « Bonjour. Comment vas-tu ? »',
      '« Ping ! On ne me demande jamais ça, dit Voyager. Je porte un disque d’or, plein de sons de la Terre. Mais je ne peux pas le faire tourner, alors je ne l’ai jamais entendu. »',
      '« Oona, je crois… » dit Barnabé.\n« Continue », dit Oona.\n« Je crois que pour tourner, tu es la championne ! » Alors elle lança le disque, qui tourna, tourna.',
      'Dans la radio, il y eut la pluie, des oiseaux, des bonjours. Puis, grave et lent, le chant d’une baleine. « Papi ! » Oona écouta jusqu’à la toute fin.',
      'Voyager devait continuer vers les étoiles, alors Oona lui offrit le ballon.\n« Bientôt, j’aurai l’air tout petit », dit-il.\n« Juste L’AIR », dit Oona.',
      'À la maison, le Soleil était de nouveau grand et chaud. Oona chanta à Papi la fin de sa chanson. Si doucement que les poissons ôtèrent leurs cache-oreilles.',
      'Depuis, chaque nuit, Oona chante un couplet pour son ami lointain. Puis elle écoute, avec son ami tout proche. Ping ! « Je crois, dit Barnabé, que c’est le meilleur moment. »',
    ],
  },
];
