import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi a cassé Saturne',
    pages: [
      'Rumi était grand, Rumi était gentil. Mais partout où il allait, sa queue le suivait. Zoum ! « Oups, dit Rumi. Ça, c’est ma queue de dino. »',
      '« Et ça, c’était ma théière, dit Plume la cane. Allez, courage ! On va voir les anneaux de Saturne. » Rumi promit de ne rien casser.',
      'De loin, les anneaux semblaient lisses comme une assiette en porcelaine. « Aïe, dit Rumi. Les assiettes et moi, ça fait deux. »',
      'Il mit son casque et sortit de la fusée à reculons. Tout doux, tout doux, les yeux fermés. Zoum !',
      'Quand il regarda, il y avait des morceaux partout. « Plume ! cria-t-il dans sa radio. J’ai cassé Saturne ! »',
      'Rumi sortit le ruban adhésif. Il colla la glace à la glace, la glace à sa queue, et le tout à Rumi. « Plus que mille milliards », renifla-t-il.',
      '« Rumi, ils étaient déjà comme ça ! dit Plume. Les anneaux sont faits de bouts de glace, petits comme des grains de sucre ou gros comme des maisons. »',
      '« Tout en miettes, et si beaux », murmura Rumi. Alors la radio chanta : « Venez au Bal des Neiges ! » Rumi avait le trac, mais sa queue dansait déjà.',
    ],
  },
  {
    title: 'De la place pour Rumi',
    pages: [
      'Rumi devait apprendre à danser. Un, deux, zoum ! « Oups, ça, c’est ma queue de dino. » « J’avais remarqué », dit le panier à chaussettes.',
      'Dehors, ce n’était pas mieux. « Pardon, glaçon. Pardon, autre glaçon. » Rumi soupira : « Je suis trop grand pour partout. »',
      'Plume pilota la fusée au-dessus des anneaux. « Tu vois ce trait noir ? C’est un passage. Va danser là ! » « Là ? dit Rumi. C’est fin comme un spaghetti ! »',
      'Alors Rumi se fit tout petit. Il rentra le ventre et se ficela avec un ruban. « J’ai l’air de quoi ? » « D’un colis inquiet », dit Plume.',
      'Ils descendirent. Le spaghetti devint large comme une route, puis comme une mer. « Préviens-moi quand ça coince », couina Rumi.',
      '« On y est ! rit Plume dans la radio. C’est seulement de loin que ça paraît fin. Notre Lune tout entière tiendrait ici ! »',
      'Adieu, ruban ! Rumi s’étira, tourna, virevolta, et ne cogna rien du tout. « Je ne suis pas trop grand. Il me fallait juste de la place ! »',
      'Ils dansèrent à en avoir mal aux orteils. Soudain, la radio fit un drôle de bruit. « Plume, dit Rumi, est-ce que Saturne vient de dire bêêê ? »',
    ],
  },
  {
    title: 'Le berger tout doux',
    pages: [
      'C’était Mousse, le chien de berger, qui menait trois agneaux au bal. « Toute une journée pour les mettre en rang ! » dit-il. Rumi se tourna pour saluer.',
      'Zoum ! Un agneau en haut, un agneau en bas, et la petite Bouclette en toupie. « Oups, dit Rumi. Ça, c’est ma queue de dino. »',
      '« Je les rattrape ! » Rumi fonça par-ci, Rumi plongea par-là. Mais plus il allait vite, plus ils filaient.',
      '« Doucement, mon gars. Regarde un vrai berger », dit Mousse. « Ce ravioli ? » demanda Rumi. « Ce ravioli est une lune. Elle s’appelle Pan. »',
      '« Pan n’attrape personne. À chaque passage, sa gravité tire un tout petit peu la glace. Ainsi, son chemin reste libre et les bords bien nets. »',
      'Alors Rumi joua à être une lune. Il passa et repassa, lentement, doucement. Un agneau le suivit, puis deux, puis trois.',
      '« J’ai de la gravité ! » chuchota Rumi. « Tu es surtout tout vert, dit Mousse. Ils te prennent pour une salade. »',
      '« Tu es un berger tout doux », dit Bouclette. Rumi voulut le raconter à Plume. Mais Plume, sans un mot, regardait une lune orange.',
    ],
  },
  {
    title: 'Une mare pour Plume',
    pages: [
      'Sa mare manquait à Plume. « Cette lune orange, c’est Titan. Là-bas, il y a des lacs », soupira-t-elle. « Alors, allons nager ! » dit Rumi.',
      'Ils plongèrent dans la brume orange. Un lac les attendait, lisse comme un miroir. « Le dernier à l’eau est une poule mouillée ! » cria Plume.',
      'Rumi la rattrapa juste à temps. « Regarde, ce n’est pas de l’eau ! C’est du méthane, et c’est bien, bien plus froid qu’un sorbet. »',
      'De grosses gouttes se mirent à tomber, très lentement. Même la pluie était en méthane. « Tant de lacs, renifla Plume, et pas un pour les canards. »',
      'Rumi courut la consoler et trébucha. Boum ! Le voilà nez à nez avec un galet. « Bonjour, dit-il. Tu n’es pas en pierre, toi. Tu es de l’eau gelée ! »',
      '« Au travail, là derrière ! » dit Rumi. Zoum, zoum, zoum ! Sa queue remplit la baignoire de galets, et il les brossa dans la fusée bien chaude.',
      'Plic, ploc, les galets fondirent. « Une mare ! Qui a fait ça ? » s’écria Plume. « C’est nous deux, dit Rumi. Et on l’a fait exprès ! »',
      'Cette nuit-là, Plume dormit dans sa mare. Rumi, lui, ne fermait pas l’œil. « Le bal, c’est demain, chuchota-t-il. Prête, là derrière ? »',
    ],
  },
  {
    title: 'Le Bal des Neiges',
    pages: [
      'Le bal avait lieu sur Encelade, une petite lune blanche comme du sucre glace. « J’ai le ventre qui gigote », dit Rumi. « Parfait, dit Plume. Il danse déjà. »',
      'Sur une si petite lune, chaque pas est un bond géant. Rumi monta, monta, et retomba sur les fesses. Derrière lui, un immense jet blanc sortait de la glace.',
      'Rumi prit son ruban adhésif. Puis il s’arrêta et, cette fois, il demanda : « Mousse, c’est moi qui ai percé cette lune ? »',
      '« Mais non, mon gars ! rit Mousse dans la radio. Sous la glace, il y a une mer. Elle jaillit sans cesse par les fentes et retombe en neige. »',
      'Les radios jouèrent un air, mais Bouclette se cacha. « Je tombe tout le temps », souffla-t-elle. « Moi aussi, dit Rumi. Je suis champion. Accroche-toi ! »',
      'Un, deux, zoum ! Un, deux, oups ! Bientôt, tout le monde faisait la chenille et roulait dans la neige qui brillait.',
      'Au retour, ils virent un peu de neige s’envoler et former un anneau de brume autour de Saturne. « Tout un anneau, dit Rumi, grâce à une fuite ! »',
      'Rumi recolla la théière, et Plume servit le thé. « Quelle belle danse ! Qui l’a inventée ? » demanda Bouclette. Rumi sourit : « Ça, c’est ma queue de dino. »',
    ],
  },
];
