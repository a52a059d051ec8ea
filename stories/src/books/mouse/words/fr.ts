import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Qui a grignoté la Lune ?',
    pages: [
      'Pip était si petite qu’elle dormait dans une tasse. « Trop petite pour être importante », soupirait-elle. Mais elle adorait regarder la Lune avec Coxi la coccinelle.',
      'Nuit après nuit, la Lune devint mince, mince, toute mince. « Oh, Coxi ! » s’écria Pip. « Quelqu’un la grignote ! »',
      'BOUM, BOUM, voilà le voisin, le capitaine Élan, avec sa lampe et son fromage. « Ah ah, une grignoteuse ! »\n« Moi ? » dit Pip, qui ne finissait même pas un petit pois.',
      'Le capitaine fit un pas de plus et trébucha. Son gros fromage rond roula dans la cabane toute noire. « Je l’ai fait exprès », dit-il.',
      'Pip se glissa dans la cabane. La lampe brillait derrière le fromage, et on n’en voyait qu’une fine tranche. « Oh non, lui aussi est grignoté ! »',
      'Elle en fit le tour à petits pas : une tranche, une moitié, un rond ! « Il est entier ! » dit Pip. « Je ne voyais que la partie éclairée. »',
      'Pip grimpa sur les bois du capitaine. « Le Soleil fait comme ta lampe ! La Lune tourne autour de nous, et on voit un peu ou beaucoup de son côté éclairé. »',
      '« On va vérifier ? » dit le capitaine. Pip courut demander à Maman, et Maman dit oui. VROUF, la fusée décolla, avec Pip sur le plus petit siège !',
    ],
  },
  {
    title: 'Le très grand saut',
    pages: [
      'La Lune était entière, sans une trace de dent. Pip descendit avec son casque taille souris.\n« Admire mon célèbre premier pas ! » dit le capitaine par radio.',
      'BOING ! Il s’envola, fit la culbute et se planta dans la poussière, les bois en premier. « Je l’ai fait exprès », dit-il.',
      'En plus, il avait renversé l’échelle. « Saute chercher la corde, Pip ! »\n« Impossible », dit Pip, « je n’arrive même pas à sauter sur un pot de fleurs ! »',
      'Elle fit un tout petit bond, juste pour lui montrer. Elle monta, monta, puis redescendit tout doucement. « Qui a fait ça ? » couina-t-elle.',
      '« C’est toi ! » dit le capitaine. « La Lune nous attire moins fort que la Terre. Ici, tu sautes six fois plus haut ! »',
      'Pip plia les genoux et prit son élan (pas le capitaine, l’autre). Elle vola par-dessus les bottes, jusqu’à la porte. « YOUPIII ! »',
      'La corde descendit, Pip appuya sur le bouton, et PLOP, voilà le capitaine ! « Pas mal, pour une petite souris », pensa Pip.',
      'Au dîner, elle mangea un petit pois tout entier. Puis elle regarda par le hublot. « Capitaine, pourquoi la Lune est-elle pleine de bols à soupe ? »',
    ],
  },
  {
    title: 'La chasse au rocher géant',
    pages: [
      '« Ces bols sont des cratères », dit le capitaine. « Des rochers de l’espace les ont creusés, il y a très longtemps. Rapportons le plus gros ! »',
      'Ils roulèrent jusqu’au plus large cratère. « À trou géant, rocher géant », dit le capitaine. Il avait pris une remorque géante.',
      'Il se pencha au bord pour regarder. Il se pencha encore un peu. « Je l’ai fait exprè-è-è-ès ! »',
      'Au fond, il chercha à gauche, à droite, et sous sa botte. Pas le moindre rocher géant. Même ses oreilles étaient tristes.',
      'Pip lança très fort une motte de poussière. La motte s’émietta et laissa un bol bien plus grand qu’elle. « Capitaine, il faut chercher plus petit ! »',
      'Elle se pencha tout bas, là où seule une souris regarde. Quelque chose brillait dans la poussière. Une miette de rocher de l’espace !',
      '« Le rocher était bien plus petit que son cratère, et si rapide qu’il a fini en miettes », dit Pip.\n« Un petit peut donc laisser une grande trace », dit le capitaine.',
      'Ils repartirent, la miette minuscule sur la remorque géante. BADABOUM ! Personne ne vit ce qui tremblotait sur le casque du capitaine.',
    ],
  },
  {
    title: 'Un cri sans bruit',
    pages: [
      'Le capitaine Élan chantait à tue-tête sa Chanson du petit pois. Soudain, la radio de Pip se tut. Il ouvrait grand la bouche, mais on n’entendait rien !',
      '« Ton antenne est tombée ! » cria Pip. Il n’entendit rien du tout. Il faut quelque chose pour porter le son, et sur la Lune, il n’y a pas d’air.',
      'Pip tapa sur la marmite avec la cuillère. Pas un bong. Pas même un ding.',
      'Elle montra du doigt, agita les bras, remua les oreilles. Le capitaine crut que c’était une danse. Il dansa aussi.',
      'Enfin, il remarqua le silence. Il appela, appela, mais pas de réponse. Le grand capitaine s’assit et se sentit tout petit.',
      'Pip savait bien ce que ça faisait. D’un bond, elle vint poser son casque contre le sien. TING !',
      'Le son était passé à travers leurs casques ! « Je suis là », dit Pip. Il n’avait jamais rien entendu de plus beau que cette petite voix.',
      'Pip répara l’antenne avec la cuillère. « Ça, je ne l’ai pas fait exprès », dit-il tout bas. « Viens sur la colline, Pip, j’ai une surprise pour toi. »',
    ],
  },
  {
    title: 'La petite bille bleue',
    pages: [
      'Du haut de la colline, Pip vit du bleu dans le ciel noir. « Qui a perdu cette bille ? » demanda-t-elle.\n« Ça, c’est la Terre », dit le capitaine.',
      'Pip leva une patte, et la Terre entière se cacha derrière. Toutes les mers, toutes les montagnes, tous les élans sauf un !',
      '« D’ici, elle a l’air si petite », murmura Pip. « Trop petite pour être importante, comme moi ? »',
      'À cet instant, la radio grésilla. « Pip, c’est Coxi ! Ta tasse est vide, et tu manques à tout le jardin. »',
      'Pip regarda encore. Sur cette bille, il y avait Coxi et tout ce qu’elle aimait. « Elle est petite, et rien n’est plus important ! »',
      'Sur le chemin du retour, la bille grossit, grossit. « Tu m’as sorti du trou, tu as trouvé mon rocher et réparé ma radio », dit le capitaine.',
      'Il lui offrit son étoile dorée. « Pip, tu as sauvé tout le voyage ! »\n« Eh oui », dit Pip, toute fière. « Je l’ai fait exprès. »',
      'Ce soir-là, Pip se blottit contre Coxi, sous une Lune toute mince à qui il ne manquait rien. Elle était toujours aussi petite. C’était juste la bonne taille.',
    ],
  },
];
