import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Reviens, Soleil !',
    pages: [
      'Bo l’ours n’arrivait pas à dormir dans le noir. « Moi, je n’ai pas peur, disait-il toujours. C’est mon oreiller qui a peur. »',
      'Un soir, Bo partit donc chercher le Soleil avec son chariot et son papa. « Attends ! souffla-t-il. Je te prête la moitié de mon lit ! »',
      'Il grimpa sur une colline, sur une plus haute, puis sur la pointe des pieds. Mais le Soleil fila quand même. « J’ai dit une bêtise ? »',
      '« Bonjour ! » fit une voix à l’envers. C’était Zigzag la chauve-souris, à peine réveillée. « Le Soleil n’est pas parti, c’est la Terre qui a tourné ! »',
      'Zigzag accrocha la lampe de Bo à une branche. « Voici le Soleil, et ta tête, c’est la Terre. Maintenant, tourne tout doucement. »',
      'D’abord, il fit jour sur le nez de Bo. Puis il fit nuit sur le nez de Bo. Mais la lampe était toujours là, bien chaude derrière ses oreilles !',
      '« La nuit, c’est juste l’ombre de la Terre, dit Bo à son oreiller. Il suffit de tourner encore. » Toute la nuit, ils firent un tour de Terre, comme au manège.',
      'Et revoilà le Soleil ! « Bonne nuit, bâilla Zigzag. Reviens ce soir avec Papa, je te montrerai les autres soleils. »',
    ],
  },
  {
    title: 'Les autres soleils',
    pages: [
      'Le soir venu, Bo arriva avec un pot à confiture, un filet et Papa. « Un petit soleil, s’il te plaît, pour ma table de nuit. C’est pour mon oreiller. »',
      '« Bonjour, fais ton choix ! » dit Zigzag en montrant les étoiles.\n« Ces miettes ? dit Bo. Même ma lampe est plus grosse ! »',
      'Mais une miette, c’est mieux que rien. Zou, zou, zou, fit le filet. Bo attrapa une feuille, une chaussette et un ours.',
      '« Les étoiles sont d’énormes soleils brûlants », dit Zigzag.\n« Un soleil, ce n’est pas riquiqui », grogna Bo.\nAlors Zigzag s’envola avec la lampe de Bo !',
      'La lampe fila au-dessus du pré. Elle parut grosse comme une pomme, puis un petit pois, puis une miette. « Tu l’as rétrécie ! » hurla Bo.',
      'Il courut sur le chemin avec Papa, et retrouva sa lampe, aussi grosse qu’avant. « Elle n’était pas petite, dit-il lentement. Elle était juste loin. »',
      'Bo leva les yeux. Des milliers de soleils lointains brillaient là, chaque nuit, depuis sa naissance. « Regarde, Oreiller, on nous a laissé la lumière allumée. »',
      'Chez lui, il posa le pot à la fenêtre, et les étoiles brillèrent dedans. « Trois soleils, rien que pour toi », dit-il à son oreiller. Puis il sourit et ferma un œil tout entier.',
    ],
  },
  {
    title: 'Le monstre du ciel',
    pages: [
      'La nuit suivante, Bo vit une forme dans les étoiles. On aurait dit un monstre ! « Zigzag, mon oreiller aimerait qu’il s’en aille », cria-t-il, caché sous le lit.',
      '« Bonjour, il ressemble à quoi ? » demanda Zigzag. Bo dessina sept étoiles et les relia. Puis il ajouta des dents, plein de dents.',
      'Il se mit une casserole sur la tête et sortit d’un pas ferme, suivi de Papa. « Ouste ! » couina Bo. Le monstre ne bougea pas d’un poil.',
      '« Tiens, moi, je vois un canard, dit Zigzag. Il n’y a pas de traits là-haut, juste des étoiles. Les dents, c’est toi qui les as mises ! »',
      'Bo leva tant le nez que la casserole tomba, et il la tendit vers le ciel. Quatre étoiles pour la casserole, trois pour le manche. Tout pareil !',
      '« Je me cachais d’une casserole ! » Ils rirent à se rouler par terre. Puis ils tracèrent un cygne, une couronne et un très bon sandwich.',
      '« On l’appelle justement la Grande Casserole, dit Zigzag. Avec des pattes et un museau, c’est la Grande Ourse ! » Bo fit coucou, comme on fait entre ours.',
      'Cette nuit-là, il ferma les deux yeux presque une minute. Puis il entendit un petit toc-toc très poli. C’était l’oie de la poste, avec une lettre enneigée rien que pour lui !',
    ],
  },
  {
    title: 'L’étoile qui ne bouge pas',
    pages: [
      'La lettre venait de Nuka, sa petite cousine du Grand Nord. « Viens vite, ici les nuits sont si longues ! » Bo demanda à Papa, et ils chargèrent la luge ensemble.',
      '« Bonjour, c’est par où, le nord ? » demanda Zigzag.\n« Facile, on suit une étoile », dit Bo. Il choisit la plus brillante, et Papa le laissa passer devant.',
      'Ils marchèrent des heures. Mais l’étoile glissait dans le ciel, et leurs traces se courbaient comme une banane. Puis la lampe s’éteignit.',
      '« Bo, je crois qu’on est perdus », dit Zigzag d’une toute petite voix. Bo avait les genoux qui tremblaient. Mais il la borda sur son oreiller et leva les yeux.',
      'Il regarda longtemps, très longtemps. La Terre tournait, et toutes les étoiles semblaient faire la ronde. Toutes, sauf une, et ce n’était même pas la plus brillante !',
      '« Regarde, le bord de ma casserole pointe vers elle ! »\n« L’étoile Polaire ! cria Zigzag. Elle est au-dessus du pôle, alors elle ne bouge pas quand on tourne. »',
      'Nuit après nuit, Bo ouvrit la route. Leurs traces étaient droites comme des spaghettis. « La lampe est encore éteinte », dit Zigzag, mais Bo s’en passait bien.',
      'Enfin, ils virent une petite maison qui débordait de lumière. « Là-dedans, quelqu’un a peur du noir, dit Bo. Je peux l’aider. »',
    ],
  },
  {
    title: 'Bonne nuit, Bo',
    pages: [
      'La petite Nuka était assise au milieu de douze lampes. « Moi, je n’ai pas peur, dit-elle. C’est ma moufle qui a peur. »',
      '« Je connais un oreiller comme ça », dit Bo. Il raconta à la moufle la Terre qui tourne, les soleils lointains et la casserole. Nuka écoutait aussi.',
      '« Mamie dit qu’ici le ciel danse, mais je ne l’ai jamais vu », dit-elle. Ils regardèrent par la fenêtre. Avec tant de lampes, ils ne virent que leur propre nez.',
      'Bo respira un grand coup. « Ce n’était pas mon oreiller qui avait peur, c’était moi. »\n« Pas possible ! » fit Zigzag, très poliment.',
      '« Moi aussi », chuchota Nuka. Alors, patte dans la patte, ils éteignirent les lampes, clic, clic, clic. Ils sortirent dans le noir et attendirent.',
      'Un ruban vert ondula au-dessus de la neige. Puis un ruban rose. Puis le ciel entier se mit à danser !',
      '« Une aurore boréale ! dit Zigzag. De tout petits grains venus du Soleil font briller l’air, très haut. »\nBo bâilla : « Alors le Soleil est venu nous border. »',
      'Bientôt, deux ours dormaient dans la nuit toute douce. Zigzag faillit dire bonjour. Mais elle murmura : « Bonne nuit, Bo. »',
    ],
  },
];
