import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Qui a eu les miettes ?',
    pages: [
      'Ela collectionnait tout : les boutons, les cuillères, les chaussettes perdues et même les trous du gruyère. « Hop, dans le sac ! » chantait-elle.',
      'Un jour, elle ramassa un coquillage rayé. « Hum, hum », fit le coquillage. C’était Bernard, le bernard-l’ermite. Il n’avait qu’une chose, et il habitait dedans.',
      'Ce soir-là, Ela leva les yeux. « Oh ! Je n’ai pas de planète ! »\n« Ça ne rentre pas dans le sac », dit Bernard.',
      'Le jour des brioches, Ela était encore triste. Tata Hippo fit huit boules avec des bouts de pâte. « Les planètes sont nées comme ça, de petits bouts collés ensemble. »',
      'Ela ramassa les miettes, pour sa collection. Soudain, elle s’arrêta. « Tata, quand les planètes sont nées, qui a eu les miettes ? »',
      '« Personne ! dit Tata en riant. Beaucoup tournent encore autour du Soleil, entre Mars et Jupiter. Ces restes de roche s’appellent des astéroïdes. »',
      'Des miettes de planète que personne n’avait ramassées ! Ela prit ses crayons, un télescope et cent sacs. Bernard grimpa à bord tout seul. VROUM, fit la fusée !',
      'Bien après Mars, elle trouva une toute petite miette, aussi vieille que les planètes. « Hop, dans le sac ! » murmura-t-elle.\n« Hum, hum », fit le sac.',
    ],
  },
  {
    title: 'Trouvée !',
    pages: [
      'À la maison, Ela gagnait toujours à cache-cache. Derrière tout son bazar, personne ne la trouvait. Un jour, elle rata même son gâteau d’anniversaire.',
      '« La ceinture d’astéroïdes est PLEINE de rochers pour se cacher, dit-elle à Bernard. C’est sur mon affiche. Compte jusqu’à dix, et ne triche pas ! »',
      'Elle sortit, au bout de sa corde. Pas de rocher à gauche, pas de rocher à droite, pas de rocher du tout.\n« Trouvée », dit Bernard dans la radio.',
      'Elle se cacha derrière sa miette de planète.\n« Hum, hum, fit Bernard. Cette miette a des oreilles. »',
      'Elle se roula en boule et prit un air de caillou.\n« Vous n’auriez pas vu Ela ? » demanda Bernard.\n« Non », dit l’astéroïde.',
      'Enfin, au télescope, elle vit un petit grain, plus loin que de la Terre à la Lune. « La ceinture est presque vide ! Bernard, tu sais compter jusqu’à un million ? »',
      '« Non, dit Bernard. Trouvée. »\nEncore perdu ! Alors pourquoi Ela avait-elle chaud au cœur ? « On ne m’avait jamais trouvée, dit-elle. Encore ! »',
      'Elle fit une nouvelle affiche, avec un seul grain et plein de place. Ils volèrent des jours, et le vrai grain devint un énorme… os ?',
    ],
  },
  {
    title: 'Devine, Tata !',
    pages: [
      'L’os était un astéroïde, gros comme une montagne. « Il faut que Tata voie ça ! dit Ela. Hop, dans le sac ! »',
      'Elle tira, tira encore. Le sac couvrait tout juste une petite bosse.\n« Maintenant, il a un bonnet », dit Bernard.',
      'Alors Ela appela la maison par radio. « Tata, j’ai trouvé un os géant ! »\n« Repose-le, ma chérie, dit Tata. Pense au pauvre chien géant. »',
      'Des semaines plus tard, Ela rappela. « Cette fois, j’ai trouvé une patate et une cacahuète ! »\n« Très bien, dit Tata. Tu es au marché ? »',
      '« Ce sont des ROCHERS, Tata ! »\n« Ronds comme mes brioches ? »\n« Non, seuls les gros astres ont la force de s’arrondir. Les petits ont toutes sortes de formes ! »',
      '« Comme ÇA ! » dit Ela, et elle imita la cacahuète de son mieux.\n« Hum, elle ne te voit pas », dit Bernard. Il lui tendit un crayon.',
      'Toute une montagne tenait sur une feuille, et la feuille tenait dans le sac ! « Tata, je les rapporte TOUS ! »\n« Oh là là, dit Tata. Je pousse le canapé. »',
      'Ela dessina chaque rocher biscornu, et le laissa à sa place.\n« Hum, tu as fait une tache », dit Bernard.\n« Non, regarde ! Il y a vraiment un point ! »',
    ],
  },
  {
    title: 'Où est Bernard ?',
    pages: [
      'Le point était un petit rocher à côté d’un gros. Ela les dessina trois fois, et Bernard fit la sieste sur le petit. « Ne me ramasse pas », bâilla-t-il.',
      'Ela partit chercher des cailloux sur le gros astéroïde. « Hop, dans le sac ! Hop, dans le sac ! » Pendant des heures, elle ne leva pas la trompe.',
      'Quand elle regarda enfin, le petit rocher avait disparu. Bernard aussi ! « Bernard ? » appela-t-elle, mais la radio resta muette.',
      'Elle retourna le sac, car d’habitude Bernard était dedans. Tous ses trésors s’envolèrent. Elle les aurait tous donnés pour un seul « Hum, hum ».',
      'Alors elle vit ses dessins : le point était ici, puis là, puis là-bas. « Il tourne autour de l’astéroïde ! C’est une lune, et les lunes reviennent ! »',
      'Ela se retourna et attendit. Tout doucement, de l’autre côté, la petite lune se leva. « Hum, hum, fit la radio. J’ai manqué quelque chose ? »',
      '« Non, mais toi, tu m’as manqué », dit Ela. Elle avait toujours rêvé d’une lune, mais elle laissa celle-ci à son astéroïde. On ne sépare pas les amis.',
    ],
  },
  {
    title: 'Une seule chose à garder',
    pages: [
      'Enfin, voici Cérès, la plus grosse de la ceinture, ronde comme une brioche.\n« Une planète naine », dit Bernard.\n« Une PLANÈTE ? » couina Ela, la trompe frétillante.',
      'Dans un cratère, du sel blanc brillait comme des diamants. Ela n’avait rien ramassé depuis la petite lune. « Juste une cuillerée », murmura-t-elle.',
      'Cent sacs plus tard, elle s’arrêta.\n« Grande cuillère », dit Bernard, et il grimpa dans le dernier sac pour faire la sieste.',
      'Pfft, fit la fusée trop lourde, et elle se rassit. « Oh non, gémit Ela. Cérès attire assez fort pour être ronde, et assez fort pour nous garder, NOUS ! »',
      'Ela regarda le trou, tout gris, tout triste. Le sel était si joli avant d’être à elle ! Alors elle vida un sac, dix sacs, quatre-vingt-dix-neuf sacs.',
      'Elle souleva le tout dernier.\n« Hum, hum », fit le sac.\nEla le serra fort. « Celui-là rentre avec moi. » Et ils s’envolèrent, laissant Cérès briller pour tout le monde.',
      'Ela donna tout son bazar, et c’est Tata qui eut la miette. Il y avait de la place pour les dessins, et plus une seule cachette.\n« Trouvée ! dit Tata. Du gâteau ? »',
      'Le soir, le sac était vide. Pour la première fois, Ela demanda d’abord : « Je peux te garder ? »\n« Hum, hum, fit Bernard en grimpant dedans. TOI, tu es déjà dans ma collection. »',
    ],
  },
];
