import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Trois, deux, partez !',
    pages: [
      'Kiko le lapin était toujours pressé. Il se brossait même les dents en mangeant ses tartines. Et aujourd’hui, c’était la Grande Course de la Comète !',
      'Vite, vite, vite, il fabriqua une fusée-carotte. « Kiko, dit tout lentement Margot l’escargot, ta fusée est… »\n« La plus belle, je sais ! » dit Kiko.',
      '« Trois, deux, PARTEZ ! » cria Kiko, trop pressé pour dire un. Le feu jaillit vers le haut. Et la fusée partit… vers le bas.',
      '« … à l’envers », dit Margot.\nGigi l’oie passa en riant aux éclats. « Regardez, Kiko a planté une carotte ! »',
      'Kiko baissa les oreilles.\n« Regarde », dit Margot, et elle lâcha un ballon. Pfffuit, l’air fila vers le bas, et le ballon vers le haut !',
      '« La fusée pousse le feu en bas, et le feu la pousse en haut ! » cria Kiko. Il tira, tira, et PLOP, la fusée sortit. Margot l’aida en regardant.',
      'Cette fois, la pointe visait le ciel, et il y avait un siège pour Margot. « Trois, deux… » dit Kiko.\n« … un », dit Margot.',
      'Le feu gronda vers le bas, et la fusée monta, monta jusqu’aux étoiles ! Ils étaient derniers, mais ils volaient. La course commençait !',
    ],
  },
  {
    title: 'Doublé par un escargot',
    pages: [
      'Première étape : la station spatiale, tout là-haut. Chaque pilote devait y entrer et sonner la cloche. « Facile ! » dit Kiko.',
      '« Kiko, dit Margot, tiens-toi… »\n« Bien droit, je sais ! » dit Kiko. Et il fit un énorme bond.',
      '« … à la poignée », dit Margot. Boing au plafond, boing sur le mur ! Et splatch, Kiko traversa les spaghettis de Gigi !',
      'Le voilà coincé en l’air. Il courait, courait, mais ses pattes ne touchaient rien. « Qui a éteint le plancher ? » cria-t-il.',
      '« Nous tombons tous ensemble autour de la Terre, alors nous flottons », dit Margot. Elle passa sur son pied collant. « Tut, tut », fit-elle.',
      'Doublé par un escargot ! Kiko était encore tout rouge quand Margot lui envoya le bout d’un long, long spaghetti. « Doucement », dit-elle.',
      'Kiko tira à peine, du bout de la patte. Il traversa la pièce, lent comme une bulle. DING, fit son oreille sur la cloche !',
      '« Lentement, ça va plus vite, c’est drôle ! » dit Kiko.\n« La course reprend demain, dit Gigi. Tu me rends mon spaghetti ? »',
    ],
  },
  {
    title: 'Trop de petits déjeuners',
    pages: [
      'Les pilotes avaient un jour entier pour se reposer. Kiko se glissa dans son lit accroché au mur. « Au lever du Soleil, je sors le premier ! »',
      'Hop, voilà déjà le Soleil. « Kiko, dit Margot, ici, le Soleil… »\n« Est levé, je sais ! » dit Kiko, et il avala son petit déjeuner.',
      'Mais la porte resta fermée, et la nuit tomba. Puis hop, revoilà le Soleil ! « Quelle courte nuit », dit Kiko, et il avala un autre petit déjeuner.',
      'Soleil, tartines, Soleil, tartines ! « Bonjour, Gigi ! » criait Kiko à chaque fois.\n« Encore un bonjour, dit Gigi, et j’en perds mes plumes. »',
      'Après quinze petits déjeuners, Kiko ne pouvait plus bouger.\n« … se lève seize fois par jour, dit Margot. On fait le tour de la Terre en une heure et demie. »',
      '« Quinze levers de Soleil, et j’étais toujours trop pressé », dit Kiko. Il n’en restait qu’un. Il flotta jusqu’au hublot tout noir et ne bougea plus.',
      'Un fin trait brilla dans le noir : bleu, orange, doré. Avant que le Soleil ne l’éblouisse, Kiko se retourna et se laissa chauffer les oreilles. « Oh », murmura-t-il.',
      'Enfin, la porte s’ouvrit : en route pour la comète ! « Un petit déjeuner, d’abord ? » demanda Margot. Kiko devint vert comme une laitue.',
    ],
  },
  {
    title: 'La comète à l’envers',
    pages: [
      'Enfin, la comète ! Sa traîne était si longue que personne ne voyait sa tête. Or, sur cette tête, il y avait un drapeau : le premier à le toucher gagnerait.',
      '« Kiko, dit Margot sur le siège arrière, je n’ai jamais… »\n« Volé si vite, je sais ! dit Kiko. Une traîne, c’est derrière, donc la tête est devant ! »',
      'Il fonça tout devant avec Gigi. Pas de tête ! Rien que le bout de la traîne.\n« Qui donc porte sa traîne DEVANT ? » s’écria Gigi.',
      'Kiko s’arrêta pour réfléchir. C’était nouveau. « Quand j’ai le vent dans le dos, mes oreilles passent devant. »',
      '« Le Soleil aussi fait du vent ! cria-t-il. Il pousse la traîne devant. Alors la tête est DERRIÈRE ! »',
      'Kiko n’avait jamais reculé : il y avait une toile d’araignée sur le bouton.\n« Tut, tut », fit Margot, et en marche arrière !',
      'Le drapeau était là ! Kiko plia les genoux pour le bond de la victoire.\n« Je n’ai jamais… gagné de course », dit Margot par radio.\nKiko déplia les genoux.',
      'Margot mit tout l’après-midi, et Kiko l’encouragea jusqu’au bout.\n« Battue par un escargot ! rit Gigi, bonne dernière. Je ne connais qu’une chose plus rapide ! »',
    ],
  },
  {
    title: 'Le chemin des escargots',
    pages: [
      '« Rien ne va plus vite que la lumière », dit Gigi par radio, sa grosse lampe tournée vers la Terre.\n« Alors, on fait la course ! dit Kiko. Mamie m’attend. »',
      'Trois, deux, un, CLIC ! Kiko n’avait pas bougé une moustache que la lumière était déjà loin, très loin. « Je n’étais pas prêt », dit-il.',
      'Il essaya avec les oreilles à plat. Il essaya encore, poussé par Gigi. La lumière gagnait à tous les coups, sans même être essoufflée.',
      '« Personne ne double la lumière, dit Margot. À côté d’elle, toi et moi, on est deux escargots. » Kiko rit à s’en nouer les oreilles.',
      'Alors Kiko laissa la lumière se dépêcher pour lui. Clic, clic, il envoya un message, et Mamie le vit en quelques minutes. « On rentre sans se presser ! »',
      'Pendant des semaines, ils admirèrent tout. « Kiko, dit un jour Margot, tu es… » Kiko ouvrit la bouche, la referma et attendit.',
      'Il attendit en passant devant la Lune. Il attendit en traversant les nuages.\n« … mon meilleur ami », dit Margot.',
      'Kiko monta chez Mamie aussi lentement qu’un lapin le peut, Margot entre les oreilles.\n« Youhou ! cria Margot. Pas si vite ! »',
    ],
  },
];
