import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Trois, deux, partez !',
    pages: [
      'Kiko le lapin était toujours pressé. Il se brossait même les dents en mangeant ses tartines. Et aujourd’hui, c’était la Grande Course de la Comète !',
      'Vite, vite, vite, il fabriqua une fusée-carotte. « Kiko, dit tout lentement Margot l’escargot, ta fusée est… » « La plus belle, je sais ! » dit Kiko.',
      '« Trois, deux, PARTEZ ! » cria Kiko, trop pressé pour dire un. Le feu jaillit vers le haut. Et la fusée partit… vers le bas.',
      '« … à l’envers », dit Margot. Gigi l’oie passa en riant aux éclats. « Regardez, Kiko a planté une carotte ! »',
      'Kiko baissa les oreilles. « Regarde », dit Margot, et elle lâcha un ballon. Pfffuit, l’air fila vers le bas, et le ballon vers le haut !',
      '« La fusée pousse le feu en bas, et le feu la pousse en haut ! » cria Kiko. Il tira, tira, et PLOP, elle sortit de terre. Margot l’aida en regardant.',
      'Cette fois, la pointe visait le ciel, et il y avait un siège pour Margot. « Trois, deux… » dit Kiko. « … un », dit Margot.',
      'Le feu gronda vers le bas, et la fusée monta, monta jusqu’aux étoiles ! Ils étaient derniers, mais ils volaient. La course commençait !',
    ],
  },
  {
    title: 'Doublé par un escargot',
    pages: [
      'Première étape : la station spatiale, tout là-haut. Chaque pilote devait y entrer et sonner la cloche. « Facile ! » dit Kiko.',
      '« Kiko, dit Margot, tiens-toi… » « Bien droit, je sais ! » dit Kiko. Et il fit un énorme bond.',
      '« … à la poignée », dit Margot. Boing au plafond, boing sur le mur ! Et splatch, Kiko traversa les spaghettis de Gigi !',
      'Le voilà coincé en l’air. Il courait, courait, mais ses pattes ne touchaient rien. « Qui a éteint le plancher ? » cria-t-il.',
      '« Nous tombons tous ensemble autour de la Terre, alors nous flottons », dit Margot. Elle passa sur son pied collant. « Tut, tut », fit-elle.',
      'Doublé par un escargot ! Kiko était encore tout rouge quand Margot lui envoya le bout d’un long, long spaghetti. « Doucement », dit-elle.',
      'Kiko tira à peine, du bout de la patte. Il traversa la pièce, lent comme une bulle. DING, fit son oreille sur la cloche !',
      '« Lentement, ça va plus vite, c’est drôle ! » dit Kiko. « La course reprend demain, dit Gigi. Tu me rends mon spaghetti ? »',
    ],
  },
  {
    title: 'Trop de petits déjeuners',
    pages: [
      'Les pilotes avaient un jour entier pour se reposer. Kiko se glissa dans son lit accroché au mur. « Au lever du Soleil, je sors le premier ! »',
      'Hop, voilà déjà le Soleil. « Kiko, dit Margot, ici, le Soleil… » « Est levé, je sais ! » dit Kiko, et il avala son petit déjeuner.',
      'Mais la porte resta fermée, et la nuit tomba. Puis hop, revoilà le Soleil ! « Quelle courte nuit », dit Kiko, et il avala un autre petit déjeuner.',
      'Soleil, tartines, Soleil, tartines ! « Bonjour, Gigi ! » criait Kiko à chaque fois. « Encore un bonjour, dit Gigi, et je te pince les oreilles. »',
      'Après quinze petits déjeuners, Kiko ne pouvait plus bouger. « … se lève seize fois par jour, dit Margot. On fait le tour de la Terre en une heure et demie. »',
      '« Quinze levers de Soleil, et je n’en ai pas regardé un seul », dit Kiko. Il n’en restait qu’un. Il flotta jusqu’au hublot et ne bougea plus.',
      'Un fin trait bleu se courba dans le noir. Il devint orange, puis doré, et le Soleil jaillit. « Oh », murmura Kiko.',
      'Enfin, la porte s’ouvrit : en route pour la comète ! « Un petit déjeuner, d’abord ? » demanda Margot. Kiko devint vert comme une laitue.',
    ],
  },
  {
    title: 'La comète à l’envers',
    pages: [
      'Très loin de la Terre, les fusées entrèrent dans la queue brillante de la comète. Pour gagner, il fallait trouver sa tête de glace et toucher le drapeau !',
      '« Kiko, dit Margot, la queue d’une comète est… » « Derrière, comme mon pompon, je sais ! » dit Kiko. Il fonça vers l’avant avec Gigi.',
      'Mais à l’avant, pas de tête et pas de drapeau. Rien qu’une traînée, légère comme un souffle. « Elle vole en MARCHE ARRIÈRE ? » cria Kiko.',
      'Gigi fila plus loin, et Kiko mourait d’envie de foncer. Mais il fit une chose toute nouvelle. « Margot, demanda-t-il, que voulais-tu dire ? »',
      '« … toujours à l’opposé du Soleil », dit Margot. « Alors, quand la comète s’en éloigne, sa queue passe devant ! » cria Kiko. Il fit demi-tour.',
      'La tête de glace était là, et le drapeau aussi, à un bond à peine ! Soudain, une petite voix sortit de la radio. « Couac… je suis perdue. »',
      'Kiko regarda le drapeau longtemps, longtemps. Puis il refit tout le chemin. « Suis-moi, Gigi, je t’attends ! »',
      'Ils s’élancèrent ensemble vers le drapeau, et Gigi gagna d’un bec. « On partage la coupe, dit-elle par radio. Une seule chose va plus vite que toi, Kiko ! »',
    ],
  },
  {
    title: 'Le chemin des escargots',
    pages: [
      '« Rien ne va plus vite que la lumière », dit Gigi par radio, sa grosse lampe tournée vers la Terre. « Alors, on fait la course ! dit Kiko. Mamie m’attend. »',
      'Trois, deux, un, CLIC ! Kiko n’avait pas bougé une moustache que la lumière était déjà loin, très loin. « Je n’étais pas prêt », dit-il.',
      'Il essaya avec les oreilles à plat. Il essaya encore, poussé par Gigi. La lumière gagnait à tous les coups, sans même être essoufflée.',
      '« Personne ne double la lumière, dit Margot. À côté d’elle, toi et moi, on est deux escargots. » Kiko rit à s’en nouer les oreilles.',
      'Alors Kiko laissa la lumière se dépêcher pour lui. Clic, clic, il envoya un message, et Mamie le vit en quelques minutes. « On rentre sans se presser ! »',
      'Pendant des semaines, ils admirèrent tout. « Kiko, dit un jour Margot, tu es… » Kiko ouvrit la bouche, la referma et attendit.',
      'Il attendit en passant devant la Lune. Il attendit en traversant les nuages. « … mon meilleur ami », dit Margot.',
      'Kiko monta chez Mamie aussi lentement qu’un lapin le peut, Margot entre les oreilles. « Youhou ! cria Margot. Pas si vite ! »',
    ],
  },
];
