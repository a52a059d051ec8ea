export const talk = {
  talk: {
    title: 'Dernières lectures',
    about:
      'Les trois derniers chapitres lus jusqu’au bout, pour en parler ensemble. Cette liste est établie sur l’appareil et n’est envoyée nulle part.',
    none: 'Aucun chapitre n’a encore été terminé.',
    unreadable: 'Impossible d’ouvrir les lectures de cet explorateur pour le moment.',
    ask: 'À demander à votre enfant',
  },
  ideas: {
    mouse: {
      '1': {
        idea: 'La Lune est toujours entière. Pendant qu’elle tourne autour de la Terre, nous voyons plus ou moins son côté éclairé.',
        question: 'Quelle forme avait la Lune la dernière fois que tu l’as vue ? Où était le reste ?',
      },
      '2': {
        idea: 'La Lune attire moins fort que la Terre : le même saut y monte environ six fois plus haut.',
        question: 'Par-dessus quoi pourrais-tu sauter sur la Lune ?',
      },
      '3': {
        idea: 'Des roches rapides venues de l’espace ont creusé les cratères de la Lune il y a longtemps. Un cratère est bien plus large que sa roche.',
        question: 'Quelle trace laisse un caillou que tu lâches dans le sable ?',
      },
      '4': {
        idea: 'Le son a besoin de matière pour voyager, et il n’y a pas d’air sur la Lune.',
        question: 'Comment pourrais-tu me dire quelque chose sans faire de bruit ?',
      },
      '5': {
        idea: 'Vue de la Lune, la Terre entière est une petite boule bleue qu’une main peut cacher.',
        question: 'Si tu voyais la Terre depuis la Lune, qu’est-ce qui te manquerait le plus ?',
      },
    },
    rabbit: {
      '1': {
        idea: 'Une fusée pousse du gaz chaud vers le bas, et le gaz pousse la fusée vers le haut.',
        question: 'De quel côté part un ballon quand tu laisses sortir l’air ?',
      },
      '2': {
        idea: 'En orbite, la station spatiale et tout ce qu’elle contient tombent ensemble autour de la Terre : tout flotte.',
        question: 'Comment mangerais-tu si ton repas flottait ?',
      },
      '3': {
        idea: 'La station spatiale fait le tour de la Terre en une heure et demie. Le Soleil s’y lève environ 16 fois par jour.',
        question: 'Avec 16 levers de soleil par jour, comment saurais-tu qu’il faut dormir ?',
      },
      '4': {
        idea: 'La queue d’une comète est soufflée à l’opposé du Soleil. Quand la comète s’en éloigne, sa queue passe devant.',
        question: 'Quand tu as le vent dans le dos, de quel côté vole ton écharpe ?',
      },
      '5': {
        idea: 'Rien ne va plus vite que la lumière. Elle va de la Lune à la Terre en un peu plus d’une seconde.',
        question: 'À ton avis, pourquoi voit-on l’éclair avant d’entendre le tonnerre ?',
      },
    },
    fox: {
      '1': {
        idea: 'Mars est rouge parce que sa poussière contient du fer rouillé, que le vent répand partout.',
        question: 'Où pourrait-on trouver un objet rouillé ? De quelle couleur est-il ?',
      },
      '2': {
        idea: 'Sur Mars, Olympus Mons est plus de deux fois plus haut que l’Everest, mais si large que ses pentes sont surtout douces.',
        question: 'Comment une balle peut-elle te dire si le sol est en pente ?',
      },
      '3': {
        idea: 'Mars a deux petites lunes bosselées. Phobos traverse vite son ciel, et Déimos lentement.',
        question: 'Si la Terre avait une deuxième lune, comment l’appellerais-tu ?',
      },
      '4': {
        idea: 'Sur Mars, une fine poussière rend le ciel bleu autour du Soleil couchant.',
        question: 'Quelles couleurs trouves-tu dans notre coucher de soleil ?',
      },
      '5': {
        idea: 'Il y a de la glace d’eau sous la poussière de Mars. Mise à nu, elle se change directement en vapeur.',
        question: 'Comment distinguer la glace du sel sans y goûter ?',
      },
    },
    tiger: {
      '1': {
        idea: 'Jupiter est la plus grande planète. Elle est large comme onze Terres.',
        question: 'Si la Terre était un grain de raisin, quel fruit serait Jupiter ?',
      },
      '2': {
        idea: 'Jupiter n’a pas de sol. Ses rayures sont des nuages, étirés par des vents de sens opposés.',
        question: 'De quel côté vont nos nuages aujourd’hui ?',
      },
      '3': {
        idea: 'La Grande Tache rouge de Jupiter est une tempête tourbillonnante, plus large que la Terre.',
        question: 'Où as-tu vu tourbillonner de l’eau ou des feuilles ?',
      },
      '4': {
        idea: 'Jupiter a plus de quatre-vingt-dix lunes, toutes différentes.',
        question: 'Si tu découvrais une lune, à quoi ressemblerait-elle ?',
      },
      '5': {
        idea: 'Europe, une lune de Jupiter, cache très probablement un océan salé sous sa glace. On ignore encore s’il abrite de la vie.',
        question: 'De quoi un animal aurait-il besoin pour vivre dans une mer toute noire ?',
      },
    },
    bear: {
      '1': {
        idea: 'La nuit vient quand la Terre, en tournant, nous met dos au Soleil, qui brille toujours.',
        question: 'Quand tu vas te coucher, qui est peut-être en train de se réveiller ?',
      },
      '2': {
        idea: 'Les étoiles sont des soleils. Elles paraissent minuscules parce qu’elles sont très loin.',
        question: 'Quelle grande chose peux-tu cacher derrière ton pouce ?',
      },
      '3': {
        idea: 'Les humains ont inventé les constellations, comme la Grande Ourse, en reliant des étoiles.',
        question: 'Quel dessin ferais-tu avec les étoiles ?',
      },
      '4': {
        idea: 'L’étoile Polaire est presque au-dessus du pôle Nord. Elle semble donc immobile pendant que la Terre tourne.',
        question: 'Regarde en l’air et tourne doucement : qu’est-ce qui reste en place ?',
      },
      '5': {
        idea: 'Les aurores naissent quand de minuscules particules du Soleil font briller l’air en altitude.',
        question: 'Que peux-tu voir seulement quand il fait noir ?',
      },
    },
    elephant: {
      '1': {
        idea: 'Les astéroïdes sont des restes rocheux de la formation des planètes. La plupart tournent autour du Soleil entre Mars et Jupiter.',
        question: 'Que reste-t-il quand on a fait un gâteau ou un bricolage ?',
      },
      '2': {
        idea: 'La ceinture d’astéroïdes est presque vide. Ses roches sont en général plus éloignées entre elles que la Terre et la Lune.',
        question: 'Quel est l’endroit le plus vide que tu connaisses ?',
      },
      '3': {
        idea: 'Les grands mondes sont arrondis par leur propre gravité. Celle d’un petit astéroïde est trop faible : il reste biscornu.',
        question: 'Peux-tu trouver un caillou qui ressemble à autre chose ?',
      },
      '4': {
        idea: 'Certains astéroïdes ont leur propre petite lune, qui tourne autour d’eux.',
        question: 'Tu veux être ma lune ? Quand est-ce que je ne te vois pas ?',
      },
      '5': {
        idea: 'Cérès, le plus gros objet de la ceinture d’astéroïdes, est une planète naine ronde, avec de brillantes taches de sel.',
        question: 'À ton avis, que reste-t-il quand de l’eau salée sèche ?',
      },
    },
    dino: {
      '1': {
        idea: 'Les anneaux de Saturne sont faits d’innombrables morceaux de glace, du petit grain au bloc grand comme une maison.',
        question: 'Qu’est-ce qui paraît lisse de loin, mais est fait de petits morceaux ?',
      },
      '2': {
        idea: 'Les anneaux de Saturne ont des zones avec bien moins de glace. La plus large semble un simple trait, mais notre Lune y tiendrait.',
        question: 'Qu’est-ce qui paraît fin de loin, mais large quand on y arrive ?',
      },
      '3': {
        idea: 'De petites lunes comme Pan dégagent un couloir dans les anneaux de Saturne par leur gravité, et laissent des vagues sur ses bords.',
        question: 'Comment sais-tu qu’un canard ou un bateau vient de passer ?',
      },
      '4': {
        idea: 'Titan, une lune de Saturne, a de la pluie et des lacs de méthane. Il y fait si froid que l’eau est dure comme la pierre.',
        question: 'Que connais-tu qui fond à la chaleur ?',
      },
      '5': {
        idea: 'Encelade, une lune de Saturne, projette l’eau d’une mer cachée sous sa glace. Une partie retombe en neige, une autre forme un anneau.',
        question: 'Où va l’eau d’une fontaine ?',
      },
    },
    whale: {
      '1': {
        idea: 'Plus on s’éloigne du Soleil, plus il paraît petit et moins il réchauffe.',
        question: 'Que sens-tu quand tu t’éloignes d’un radiateur ?',
      },
      '2': {
        idea: 'Uranus tourne couchée sur le côté, comme une balle qui roule.',
        question: 'Peux-tu tourner comme la Terre, puis rouler comme Uranus ?',
      },
      '3': {
        idea: 'Neptune a les vents les plus rapides de toutes les planètes du Soleil. Ils vont plus vite qu’un avion de ligne.',
        question: 'Comment sais-tu qu’il y a du vent sans sortir ?',
      },
      '4': {
        idea: 'Pluton a une immense plaine de glace claire en forme de cœur.',
        question: 'Quelle forme a notre maison pour un oiseau qui passe au-dessus ?',
      },
      '5': {
        idea: 'Les deux sondes Voyager portent chacune un disque doré avec des sons de la Terre, dont un chant de baleine.',
        question: 'Quel son enverrais-tu vers les étoiles ?',
      },
    },
  },
};
