import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi a cassé Saturne',
    pages: [
      'Rumi était grand, Rumi était gentil. Mais partout le suivait Patatras, sa queue de dinosaure. Zoum ! « Oups, dit Rumi. C’est un coup de Patatras. »',
      '« Et ça, c’était ma théière, dit Canelle la cane. Allez, courage ! On va voir les anneaux de Saturne. » Rumi promit de ne rien casser.',
      'De loin, les anneaux semblaient lisses comme une assiette en porcelaine. « Aïe, dit Rumi. Les assiettes et moi, ça fait deux. »',
      'Il mit son casque et sortit de la fusée à reculons. Tout doux, tout doux, les yeux fermés. Zoum !',
      'Quand il regarda, il y avait des morceaux partout. « Canelle ! cria-t-il dans sa radio. J’ai cassé Saturne ! »',
      'Rumi sortit le ruban adhésif. Il colla la glace à la glace, la glace à Patatras, et Patatras à Rumi. « Plus que mille milliards », renifla-t-il.',
      '« Rumi, ils étaient déjà comme ça ! dit Canelle. Les anneaux sont faits de bouts de glace, petits comme des grains de sucre ou gros comme des maisons. »',
      '« Tout en miettes, et si beaux », murmura Rumi.\nAlors la radio chanta : « Venez au Bal des Neiges ! » Rumi avait le trac, mais Patatras dansait déjà.',
    ],
  },
  {
    title: 'De la place pour Rumi',
    pages: [
      'Rumi devait apprendre à danser. Un, deux, zoum ! « Oups, c’est un coup de Patatras. »\n« J’avais remarqué », dit le panier à chaussettes.',
      'Dehors, ce n’était pas mieux. « Pardon, glaçon. Pardon, autre glaçon. » Rumi soupira : « Je suis trop grand pour partout. »',
      'Canelle survola les anneaux. « Tu vois ce trait sombre ? C’est un passage, avec bien moins de glace. Va danser là ! »\n« Là ? dit Rumi. C’est fin comme un spaghetti ! »',
      'Alors Rumi se fit tout petit. Il rentra le ventre et se ficela avec un ruban. « J’ai l’air de quoi ? »\n« D’un colis inquiet », dit Canelle.',
      'Canelle le remorqua jusqu’en bas. Le spaghetti devint large comme une route, puis comme une mer. « Préviens-moi quand ça coince », couina Rumi.',
      '« On y est ! rit Canelle dans la radio. C’est seulement de loin que ça paraît fin. Notre Lune tout entière tiendrait ici ! »',
      'Adieu, ruban ! Il y avait si peu de glaçons que Rumi tourna, virevolta, et ne dit pardon qu’une fois. « Je ne suis pas trop grand. Il me fallait juste de la place ! »',
      'Ils dansèrent à en avoir mal aux orteils. Soudain, la radio fit un drôle de bruit. « Canelle, dit Rumi, est-ce que Saturne vient de dire bêêê ? »',
    ],
  },
  {
    title: 'Suivez ces vagues !',
    pages: [
      '« Bêêê ! Je suis Lainette l’agnelle, et je suis perdue, dit la radio. Je suis petite, blanche et toute ronde. » Rumi regarda autour de lui. Tout était petit, blanc et rond.',
      '« Trouvée ! » cria Rumi, onze fois. Onze fois, c’était un glaçon.\n« Reste où tu es, Lainette ! dit Canelle. Mais où es-tu ? »\n« Sur un ravioli », renifla Lainette.',
      'Pas de ravioli en vue. Juste un long chemin sombre, au bord tout frisé. « Oups, dit Rumi. C’est un coup de Patatras. »\n« Impossible, dit Canelle. On vient d’arriver ! »',
      '« Quelque chose de gros est passé par là, dit Rumi, expert en désordre. Petit désordre, c’est loin. Grand désordre, c’est tout près. Suivons le désordre ! »',
      'Alors ils suivirent le bord frisé. Les frisettes devinrent des vaguelettes, et les vaguelettes, des vagues énormes.',
      'Le ravioli était une petite lune nommée Pan ! Sa gravité écartait la glace de son chemin et laissait des vagues. Tout en haut, il y avait une petite boule blanche.',
      '« Trouvée ? » chuchota Rumi.\n« Bêêê ! fit la boule en se blottissant contre lui. Heureusement que cette lune met du désordre ! »\n« Ça arrive à des gens très bien », dit Rumi.',
      'Mousse, le vieux chien de berger, vint chercher Lainette. « On se voit au bal ! » Rumi fit coucou, mais pas Canelle. Sans un mot, elle regardait une lune orange.',
    ],
  },
  {
    title: 'Une mare pour Canelle',
    pages: [
      'Canelle rêvait de sa mare. « Cette lune orange, c’est Titan. Là-bas, il y a des lacs », soupira-t-elle.\n« Alors, allons nager ! » dit Rumi.',
      'Ils plongèrent dans la brume orange. Un lac les attendait, lisse comme un miroir. « Le dernier à l’eau est une poule mouillée ! » cria Canelle.',
      'Rumi la rattrapa juste à temps. « Regarde, ce n’est pas de l’eau ! C’est du méthane, et c’est bien, bien plus froid qu’un sorbet. »',
      'De grosses gouttes se mirent à tomber, très lentement. Même la pluie était en méthane. « Tant de lacs, renifla Canelle, et pas un pour les canards. »',
      'Rumi courut la consoler et trébucha. Boum ! Le voilà nez à nez avec un galet. « Bonjour, dit-il. Tu n’es pas en pierre, toi. Tu es de l’eau gelée ! »',
      '« Patatras, j’ai besoin de toi ! » dit Rumi. Zoum, zoum, zoum ! La baignoire se remplit de galets, et il les brossa dans la fusée bien chaude.',
      'Plic, ploc, les galets fondirent. « Une mare ! Qui a fait ça ? » s’écria Canelle.\n« C’est Patatras et moi, dit Rumi. Et on l’a fait exprès ! »',
      'Cette nuit-là, Canelle dormit à côté de sa mare. Rumi, lui, ne fermait pas l’œil. « Le bal, c’est demain, chuchota-t-il. On y va, Patatras ? »',
    ],
  },
  {
    title: 'Le Bal des Neiges',
    pages: [
      'Le bal avait lieu sur Encelade, une petite lune blanche comme du sucre glace. « J’ai le ventre qui gigote », dit Rumi.\n« Parfait, dit Canelle. Il danse déjà. »',
      'Sur une si petite lune, chaque pas est un bond géant. Rumi monta, monta, et retomba sur les fesses. Derrière lui, un immense jet blanc sortait de la glace.',
      'Rumi prit son ruban adhésif. Puis il s’arrêta et, cette fois, il demanda : « Mousse, c’est moi qui ai percé cette lune ? »',
      '« Mais non, mon gars ! rit Mousse dans la radio. Sous la glace, il y a une mer. Elle jaillit sans cesse par les fentes et retombe en neige. »',
      'Les radios jouèrent un air, mais Lainette se cacha. « Je tombe tout le temps », souffla-t-elle.\n« Moi aussi, dit Rumi. Je suis champion. Accroche-toi ! »',
      'Un, deux, zoum ! Un, deux, oups ! Bientôt, tout le monde faisait la chenille et roulait dans la neige qui brillait.',
      'Au retour, ils virent un peu de neige s’envoler et former un anneau de brume autour de Saturne. « Tout un anneau, dit Rumi, grâce à une fuite ! »',
      'Rumi recolla la théière, et Canelle servit le thé. « Quelle belle danse ! Qui l’a inventée ? » demanda Lainette.\nRumi sourit : « Ça, c’est un coup de Patatras. »',
    ],
  },
];
