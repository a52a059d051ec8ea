import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Qui a peint Mars en rouge ?',
    pages: [
      'Juno la renarde était la détective la plus rapide de l’espace. Souvent, elle avait la réponse avant d’avoir la question.',
      'Sur Mars, les cailloux étaient rouges, les collines étaient rouges, et bientôt ses bottes aussi. « Quelqu’un a peint toute la planète, et je saurai qui ! »',
      'Deux longues traces menaient à une grosse bosse rouge. « Ah ah, un dragon ! » cria Juno. « Sors de là, le pinceau en l’air ! »',
      'La bosse ne dit rien, alors Juno la chatouilla avec sa queue de renarde. Frou, frou, le rouge s’envola. Le soleil éclaira quelque chose de jaune.',
      '« Bip, pas un dragon », dit une voix dans sa radio. « Je suis Boulon le robot, et le soleil me recharge. Merci de m’avoir dépoussiéré ! »',
      '« Dépoussiéré ? » dit Juno.\nBoulon tendit un aimant, et le rouge s’y colla. « Pas de la peinture : de la poussière avec du fer rouillé, comme un vieux vélo. »',
      'Fiou, un tourbillon poudra Juno des oreilles aux bottes. « Ah ah, le peintre, c’est le vent ! » cria-t-elle.\n« Bip », dit Boulon, « et il a mis deux couches. »',
      'Affaire classée ! Mais à qui étaient ces petites empreintes plates qui filaient vers la colline ? « Pas à moi », dit Boulon, qui avait des roues.',
    ],
  },
  {
    title: 'Le volcan a disparu',
    pages: [
      'Les empreintes allaient vers le plus haut volcan jamais découvert. « Ah ah, les dragons adorent les volcans ! » dit Juno. « Cherchons quelque chose de pointu. »',
      'Ils marchèrent des jours, des jours et des jours. Le sol penchait un tout petit peu. Mais rien n’était pointu, sauf les oreilles de Juno.',
      '« Un dragon a volé le volcan ! » cria Juno.\n« Bip, pas un dragon », dit Boulon. Mais Juno posait déjà des affiches.',
      'Elle regarda derrière un rocher, puis elle regarda sous Boulon. « Bip », dit Boulon, « je crois que je l’aurais remarqué. »',
      'Juno s’assit pour déjeuner, mais sa boîte de petits pois se mit à rouler. « Halte, les petits pois ! » cria-t-elle.\n« Impossible », dit Boulon, « ils dévalent la pente. »',
      '« Quelle pente ? » dit Juno. Pour la toute première fois, elle se retourna. Il y avait des nuages, loin sous ses bottes !',
      '« Nous sommes sur le volcan ! » Il faisait plus de deux fois la plus haute montagne de la Terre. Mais il était si large qu’il semblait plat.',
      'Tout en haut, le volcan était froid et dormait bien. Pas de dragon, juste une petite plume noire. « Ah ah », chuchota Juno, « un dragon déguisé en poule. »',
    ],
  },
  {
    title: 'Une patate dans le ciel',
    pages: [
      'Une nuit, Juno et Boulon guettaient le dragon, dos à dos. Boulon n’avait jamais veillé si tard. « Dis-moi tout ce que tu vois », chuchota Juno.',
      'Une chose toute cabossée monta très vite. « Ah ah, un œuf de dragon ! » cria Juno. « Non, attends, c’est la lune, et on dirait une patate ! »',
      '« Bip, la lune est par ici », dit Boulon. « Elle est minuscule, elle est lente, et on dirait une étoile. »',
      '« Une patate ! » dit Juno.\n« Une étoile ! » dit Boulon.\n« Il n’y a qu’une lune », hurla Juno, « alors tu es cassé ! »',
      'Boulon s’éloigna sans un seul bip. Juno avait gagné. Pourtant, elle n’était pas contente du tout.',
      'Enfin, elle s’approcha doucement et regarda où Boulon regardait. La petite lumière était là, et la patate passait devant, toute pressée. Mars avait deux lunes !',
      '« Nous avions raison tous les deux, pardon », dit Juno.\n« Une rapide, une lente », dit Boulon, « et de la place pour deux dans le ciel. »',
      'Au matin, nouvel indice : une boîte de poisson vide. « Ça mange des sardines, un dragon ? » demanda Juno. Pour la première fois, elle commençait par la question.',
    ],
  },
  {
    title: 'L’indice tout bleu',
    pages: [
      'Fiou, le vent balaya toutes les empreintes ! Il ne laissa qu’un dessin : un coucher de soleil bleu entre deux rochers.',
      '« Ah ah, le dragon a perdu son crayon orange ! » dit Juno. « Un coucher de soleil, ce n’est pas bleu : cet indice ne vaut rien. » Boulon le garda quand même.',
      'Juno courut à gauche, à droite, et tout en rond. Elle trouva des centaines d’empreintes ! C’étaient les siennes.',
      '« Je réponds toujours la première, et j’ai toujours tort », renifla-t-elle.\n« Bip, je connais un truc de détective », dit Boulon. « Ça s’appelle s’asseoir. »',
      'Rester assise, c’était dur. Ses oreilles frétillaient, ses pieds gigotaient. Mais Juno attendit, et le petit Soleil descendit, descendit, descendit.',
      '« Oh », souffla Juno, « le coucher de soleil est bleu ! »\n« Bip, c’est la poussière fine », dit Boulon. « Elle fait briller du bleu autour du Soleil. »',
      'Boulon leva le dessin : le même bleu, les deux mêmes rochers. « Il n’était pas raté », dit Juno. « Il nous montrait le chemin ! »',
      'Entre les rochers, il y avait les empreintes, et un petit patin. Juno ouvrit la bouche pour dire « Ah ah ! » Puis elle la referma et fit : « Hum. »',
    ],
  },
  {
    title: 'Pas si vite, Juno',
    pages: [
      'Juno aligna ses indices : des empreintes plates, une plume noire, une boîte de sardines et un patin. Elle réfléchit longtemps, lentement. Et toi, tu devines ?',
      '« Un manchot », dit Juno, et il était bien là !\n« J’ai fait le tour de Mars pour patiner », soupira-t-il. « Mais il n’y a que de la poussière. »',
      '« Bip, pas de glace, affaire classée », dit Boulon, et sa roue racla le sol.\n« Pas si vite », dit Juno, qui n’avait jamais dit ça de sa vie.',
      'Dans la trace de la roue brillaient des miettes blanches. « C’est peut-être de la glace, ou peut-être du sel », dit Juno. « Attendons pour voir. »',
      'Ils guettèrent quatre jours, et les miettes disparurent. « Le sel resterait, mais sur Mars, la glace s’en va dans l’air », dit Juno. « Ah ah, c’était de la GLACE ! »',
      'Et on creuse, et on gratte, et on balaie ! Sous la poussière rouge, de la glace, encore de la glace. Le manchot était assis dessus depuis le début !',
      'Ils tournèrent, tournèrent, tournèrent. « Merci, grande détective ! » lança le manchot. « Au fait, je m’appelle Dragon. »',
      'Juno regarda Boulon, et Boulon regarda Juno. « Bip », dit Boulon, « c’est bien un Dragon. » Et les trois amis rirent jusqu’à ce que le soir devienne bleu.',
    ],
  },
];
