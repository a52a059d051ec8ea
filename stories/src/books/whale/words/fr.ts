import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Le Soleil a rétréci !',
    pages: [
      'Chaque nuit, Oona la baleine chantait pour les étoiles. Si longtemps et si fort que les poissons portaient des cache-oreilles. Mais là-haut, personne ne répondait.',
      '« Un robot nommé Voyager a emporté ma plus belle chanson dans l’espace, dit Papi. Et j’en ai oublié la fin. » « Je vais le trouver, cria Oona, et je serai son amie ! »',
      '« Moi, je ne bouge pas d’ici », dit Barnabé le coquillage. Mais Barnabé était collé sur la tête d’Oona. PLOUF ! Il partit donc aussi.',
      'Ils dépassèrent Mars et Jupiter, avec le ballon porte-bonheur de Papi. Puis Oona se retourna. « Oh non ! Ma chanson a fait rétrécir le Soleil ! »',
      'Elle lui chanta un air qui fait grandir. Elle le chanta très, très FORT. « Oona, je crois… » dit Barnabé, mais Oona en était au douzième couplet.',
      'Elle ouvrit grand les nageoires, et le ballon s’envola. Bientôt, on aurait dit une orange, puis un petit pois. « Lui aussi, je l’ai rétréci ! »',
      'Oona le rattrapa et, boing, il était aussi gros qu’avant. « Ah ! Ce qui est loin a juste L’AIR petit ! Le Soleil va bien. C’est nous qui sommes loin de la maison. »',
      'Soudain, sa radio fit ping. Cela venait de très, très loin. « C’est Voyager ! Accroche-toi, Barnabé ! » « Je ne fais que ça », dit Barnabé.',
    ],
  },
  {
    title: 'La planète qui roule',
    pages: [
      'Le ping les mena vers Uranus, une planète pâle comme un bonbon à la menthe. Ses anneaux étaient debout, comme une roue. « La pauvre, s’écria Oona, elle est tombée ! »',
      '« Oona, je crois… » dit Barnabé. Mais Oona chantait déjà « Oh, hisse ! » Pour relever Uranus, elle poussa de toutes ses forces.',
      'Pouf ! Pas de sol à pousser, rien que des nuages. Oona ressortit avec une barbe toute douce. Barnabé aussi.',
      '« Alors j’attendrai le coucher du Soleil pour lui chanter une berceuse », dit Oona. Ils attendirent, attendirent. Le petit Soleil tournait en rond.',
      '« De ce côté d’Uranus, bâilla Barnabé, le Soleil reste levé quarante-deux ans. » « Quarante-deux ANS ? dit Oona. Mais je n’ai pris qu’un sandwich ! »',
      'Oona fit tourner son ballon couché sur le côté. Un bout restait toujours au soleil. « Comme Uranus ! Elle n’a pas mal du tout. Elle roule à sa façon ! »',
      'Oona essaya à son tour. Elle roula, roula, jusqu’au fou rire. « Je ne bouge pas d’ici », dit Barnabé, qui tournait comme une toupie.',
      'Sa radio pointait maintenant ailleurs. Ping ! Cela venait de derrière un petit point bleu. « Voilà un coin bien tranquille », dit Barnabé.',
    ],
  },
  {
    title: 'Plus fort que le vent',
    pages: [
      'Neptune n’était pas un coin bien tranquille. De toutes les planètes du Soleil, c’est elle qui a les vents les plus rapides. FIOU ! Adieu, le ballon de Papi.',
      '« Rends-le-moi ! » chanta Oona. « OUUU », fit le vent. « Où ? ICI ! » chanta Oona, car personne n’avait jamais fait plus de bruit qu’elle.',
      'Elle chanta aigu, et le vent siffla plus aigu. Elle chanta grave, et le vent gronda plus grave. Heureusement, Barnabé avait son cache-oreilles.',
      'Oona prit la plus grande inspiration de sa vie et ouvrit la bouche. Il en sortit un tout petit « couic ». Elle n’avait plus de voix !',
      'Sans sa chanson, elle entendit quelque chose de nouveau. « Oona, je crois… » dit Barnabé, et il s’arrêta. On ne l’avait encore jamais laissé finir.',
      '« Je crois que ce vent fait tout le tour de la planète, dit-il. Alors ne cours pas après le ballon. Ne bouge pas d’ici. Je vais t’apprendre. »',
      'Ils attendirent des jours, et Oona écouta toutes les blagues de Barnabé. Certaines étaient même drôles. Et boing, le ballon revint de l’autre côté !',
      '« Depuis quand es-tu si malin ? » chuchota Oona. « Depuis toujours », dit Barnabé. Puis ils guettèrent le ping, mais le ping avait disparu.',
    ],
  },
  {
    title: 'Trop près pour le voir',
    pages: [
      'Sans ping à suivre, ils descendirent sur la petite Pluton. Même à midi, on se croyait le soir. Oona se laissa tomber sur une grande plaine de glace.',
      '« J’ai fait tout ce chemin pour avoir un ami, renifla-t-elle, et je n’en ai toujours pas. » « Ah », dit Barnabé, tout bas.',
      'Mais il n’aimait pas la voir triste. « Il paraît que Pluton a un cœur. On le cherche ? » Oona regarda derrière les montagnes de glace et au fond des fissures.',
      'Elle glissa tout autour de la plaine. Un grand virage, un autre grand virage, et un bout pointu. « Pas de cœur ici, soupira-t-elle. Juste de la glace. »',
      'Oona donna un coup de queue. Mais sur Pluton, même une baleine est légère ! Elle rebondit, puis nagea plus haut, toujours plus haut.',
      '« Oona, je crois que tu devrais regarder en bas. » La plaine était un cœur géant ! « On était dessus depuis le début, dit-elle. Trop près pour le voir. »',
      'Un glaçon passa, brillant comme un miroir. Oona y vit celui qui était là depuis le début. « Oh, Barnabé ! Mais si, j’ai un ami. J’étais trop près pour te voir ! »',
      '« Tu restes avec moi ? » demanda-t-elle. « Je ne bouge pas d’ici », dit Barnabé, qui devint tout rose. Et dans ce doux silence, la radio fit ping.',
    ],
  },
  {
    title: 'La chanson d’or',
    pages: [
      'Ils nagèrent si loin que le Soleil n’était plus que la plus brillante des étoiles. Et là, sa grande oreille tournée vers la Terre, il y avait Voyager.',
      'Oona avait préparé une chanson de quatre-vingt-dix-neuf couplets. Elle respira très fort. Mais dans sa radio, elle dit seulement : « Bonjour. Comment vas-tu ? »',
      '« Ping ! On ne me demande jamais ça, dit Voyager. Je porte un disque d’or, plein de sons de la Terre. Mais je ne peux pas le faire tourner, alors je ne l’ai jamais entendu. »',
      '« Oona, je crois… » dit Barnabé. « Continue », dit Oona. « Je crois que tu sais très bien faire tourner les choses ! » Alors elle lança le disque, qui tourna, tourna.',
      'Dans la radio, il y eut la pluie, des oiseaux, des bonjours. Puis, grave et lent, le chant d’une baleine. « Papi ! » Oona écouta jusqu’à la toute fin.',
      'Voyager devait continuer vers les étoiles, alors Oona lui offrit le ballon. « Bientôt, j’aurai l’air tout petit », dit-il. « Juste L’AIR », dit Oona.',
      'À la maison, le Soleil était de nouveau grand et chaud. Oona chanta à Papi la fin de sa chanson. Si doucement que les poissons ôtèrent leurs cache-oreilles.',
      'Depuis, chaque nuit, Oona chante un couplet pour son ami lointain. Puis elle écoute, avec son ami tout proche. Ping ! « Je crois, dit Barnabé, que c’est le meilleur moment. »',
    ],
  },
];
