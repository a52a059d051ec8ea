import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Qui a eu les miettes ?',
    pages: [
      'Ela collectionnait tout : les boutons, les cuillères, les chaussettes perdues et même les trous du gruyère. « Hop, dans le sac ! » chantait-elle.',
      'Un jour, elle ramassa un coquillage rayé. « Hum, hum », fit le coquillage. C’était Bernard, le bernard-l’ermite. Il n’avait qu’une chose, et il habitait dedans.',
      'Ce soir-là, Ela leva les yeux. « Oh ! Je n’ai pas de planète ! » « Ça ne rentre pas dans le sac », dit Bernard.',
      'Le jour des brioches, Ela était encore triste. Tata Hippo fit huit boules avec des bouts de pâte. « Les planètes sont nées comme ça, de petits bouts collés ensemble. »',
      'Ela ramassa les miettes, pour sa collection. Soudain, elle s’arrêta. « Tata, quand les planètes sont nées, qui a eu les miettes ? »',
      '« Personne ! dit Tata en riant. Beaucoup tournent encore autour du Soleil, entre Mars et Jupiter. Ces restes de roche s’appellent des astéroïdes. »',
      'Des miettes de planète que personne n’avait ramassées ! Ela prit son filet, ses crayons et cent sacs de rechange. VROUM, fit la fusée !',
      'Bien après Mars, elle trouva une toute petite miette, aussi vieille que les planètes. « Hop, dans le sac ! » murmura-t-elle. « Hum, hum », fit le sac.',
    ],
  },
  {
    title: 'Un sac plein de rien',
    pages: [
      'Sur l’affiche d’Ela, la ceinture d’astéroïdes était pleine comme un œuf. « Des millions de cailloux ! dit-elle. Je les aurai tous avant midi. »',
      'Elle mit son casque, attacha sa corde et tendit son filet. « À vos marques, prêts, PÊCHEZ ! » cria-t-elle dans la radio.',
      'À gauche, elle pêcha du rien. À droite et la tête en bas, encore du rien. « Quelle belle collection de rien ! » dit Bernard.',
      'Enfin, elle attrapa un petit truc rayé ! « Hop, dans le sac ! » cria Ela. « Hum, hum », fit le truc.',
      '« Quelqu’un a tout pris », renifla Ela. « Non, ton affiche se trompe, dit Bernard. La ceinture est si grande que ses rochers sont très, très loin les uns des autres. »',
      'Ela tendit une jambe, et rien ne tomba. Chez elle, il n’y avait jamais la place ! Alors elle tourna, tourbillonna : c’était sa toute première danse.',
      'La danse ne voulut pas entrer dans le sac. « Il faudra t’en souvenir », dit Bernard. Bien des jours plus tard, quelque chose passa : un os… géant ?',
    ],
  },
  {
    title: 'Petit et cabossé',
    pages: [
      'L’os était un astéroïde, plus gros qu’une montagne ! « Mauvaise forme », dit Ela. Sa boîte avait des trous ronds, alors elle voulait des cailloux ronds.',
      'Au fil des semaines, ils trouvèrent une patate, une cacahuète et une toupie. Rien que des astéroïdes. « Non, non et NON ! » dit Ela.',
      '« Les gros astres attirent si fort qu’ils se serrent en boule, dit Bernard. Les petits attirent à peine, alors ils restent cabossés. »',
      '« Moi, je ne veux rien de petit ni de cabossé ! » cria Ela. « Hum, hum », fit Bernard tout bas. Et il rentra dans sa petite coquille cabossée.',
      'Ela fit toc, toc, mais il ne sortit pas. Pour s’excuser, elle le dessina, bien rond. Ça ne ressemblait à personne.',
      'Elle recommença, avec toutes les bosses. « J’aime tes bosses : sans elles, tu ne serais pas Bernard. » Deux yeux sortirent : « Tu en as oublié une. »',
      'Puis ils dessinèrent les astéroïdes, tous différents. Même l’os tenait sur une feuille ! « Regarde, dit Ela, c’est quoi, ce point, là-bas ? »',
    ],
  },
  {
    title: 'Où est Bernard ?',
    pages: [
      'Le point était un petit rocher à côté d’un gros. Ela les dessina trois fois, et Bernard fit la sieste sur le petit. « Ne me ramasse pas », bâilla-t-il.',
      'Ela partit chercher des cailloux sur le gros astéroïde. « Hop, dans le sac ! Hop, dans le sac ! » Pendant des heures, elle ne leva pas la trompe.',
      'Quand elle regarda enfin, le petit rocher avait disparu. Bernard aussi ! « Bernard ? » appela-t-elle, mais la radio resta muette.',
      'Elle vida son sac, car d’habitude il était dedans. Tous ses trésors s’envolèrent. Elle les aurait tous donnés pour un seul « Hum, hum ».',
      'Alors elle vit ses dessins : le point était ici, puis là, puis là-bas. « Il tourne autour de l’astéroïde ! C’est une lune, et les lunes reviennent ! »',
      'Ela se retourna et attendit. Tout doucement, de l’autre côté, la petite lune se leva. « Hum, hum, fit la radio. J’ai manqué quelque chose ? »',
      '« Non, mais toi, tu m’as manqué », dit Ela. Elle avait toujours rêvé d’une lune, mais elle laissa celle-ci à son astéroïde. On ne sépare pas les amis.',
    ],
  },
  {
    title: 'Une seule chose à garder',
    pages: [
      'Enfin, voici Cérès, la plus grosse de la ceinture, si grosse qu’elle est ronde. « C’est une planète naine », dit Bernard. « Une PLANÈTE ? » couina Ela.',
      'Même naine, elle ne rentrait pas dans le sac. Mais au fond d’un cratère brillait une tache blanche. « Des diamants ! » cria Ela, la trompe frétillante.',
      'Bernard regarda de près. « C’est du sel ! De l’eau salée est montée des profondeurs de Cérès. L’eau est partie, le sel est resté. »',
      '« De l’eau salée, répéta-t-il, comme sur ma plage. » La mer lui manquait tant qu’il ne fit même pas « Hum, hum ».',
      'Remplir cent sacs prendrait des semaines. Ela regarda le sel, regarda Bernard et posa sa pelle. « Laissons-le briller ici. On rentre à la maison. »',
      'Au retour, Ela offrit ses trésors, et c’est Tata qui eut la miette. « Et toi, que te reste-t-il ? » demanda Tata. « Des histoires ! » dit Ela, et elle les raconta toutes.',
      'Le soir, le sac était vide. « J’aimerais tant garder une seule chose », dit Ela. « Hum, hum, fit Bernard en grimpant dedans. Un ami, ça se garde. »',
    ],
  },
];
