export const talk = {
  talk: {
    title: 'Zuletzt gelesen',
    about:
      'Die letzten drei zu Ende gelesenen Kapitel, zum gemeinsamen Besprechen. Die Liste entsteht auf diesem Gerät und wird nirgendwohin gesendet.',
    none: 'Noch wurde kein Kapitel zu Ende gelesen.',
    unreadable: 'Was dieses Kind gelesen hat, lässt sich gerade nicht öffnen.',
    ask: 'Eine Frage ans Kind',
  },
  ideas: {
    mouse: {
      '1': {
        idea: 'Der Mond ist immer ganz. Während er die Erde umrundet, sehen wir mal mehr, mal weniger von seiner Sonnenseite.',
        question: 'Welche Form hatte der Mond, als du ihn zuletzt gesehen hast? Wo war der Rest?',
      },
      '2': {
        idea: 'Der Mond zieht schwächer als die Erde. Derselbe Sprung geht dort etwa sechsmal so hoch.',
        question: 'Worüber könntest du auf dem Mond springen?',
      },
      '3': {
        idea: 'Schnelle Brocken aus dem All schufen vor langer Zeit die Mondkrater. Ein Krater ist viel breiter als sein Brocken.',
        question: 'Welche Spur macht ein Kiesel, den du in den Sand fallen lässt?',
      },
      '4': {
        idea: 'Schall braucht etwas, das ihn trägt, und auf dem Mond gibt es keine Luft.',
        question: 'Wie kannst du mir etwas sagen, ohne ein Geräusch zu machen?',
      },
      '5': {
        idea: 'Vom Mond aus ist die ganze Erde eine kleine blaue Kugel, die hinter eine Hand passt.',
        question: 'Wenn du die Erde vom Mond aus siehst: Was würde dir am meisten fehlen?',
      },
    },
    rabbit: {
      '1': {
        idea: 'Eine Rakete drückt heißes Gas nach unten, und das Gas drückt die Rakete nach oben.',
        question: 'Wohin fliegt ein Luftballon, wenn du die Luft herauslässt?',
      },
      '2': {
        idea: 'Eine Raumstation fällt mit allem darin um die Erde herum. Deshalb schwebt dort alles.',
        question: 'Wie würdest du essen, wenn dein Essen schwebt?',
      },
      '3': {
        idea: 'Die Raumstation umrundet die Erde in anderthalb Stunden. Dort geht die Sonne etwa 16-mal am Tag auf.',
        question: 'Woher wüsstest du bei 16 Sonnenaufgängen, wann Schlafenszeit ist?',
      },
      '4': {
        idea: 'Ein Kometenschweif wird von der Sonne weggeweht. Entfernt sich der Komet, fliegt der Schweif voran.',
        question: 'Wohin weht dein Schal, wenn der Wind von hinten kommt?',
      },
      '5': {
        idea: 'Nichts ist schneller als Licht. Vom Mond zur Erde braucht es nur gut eine Sekunde.',
        question: 'Was meinst du: Warum sehen wir den Blitz, bevor es donnert?',
      },
    },
    fox: {
      '1': {
        idea: 'Der Mars ist rot, weil sein Staub rostiges Eisen enthält. Der Wind verteilt ihn überall.',
        question: 'Wo könnten wir etwas Rostiges finden? Welche Farbe hat es?',
      },
      '2': {
        idea: 'Der Olympus Mons auf dem Mars ist über doppelt so hoch wie der Everest, aber so breit, dass er meist sanft ansteigt.',
        question: 'Wie kann dir ein Ball verraten, ob der Boden schief ist?',
      },
      '3': {
        idea: 'Der Mars hat zwei kleine, knollige Monde. Phobos zieht schnell über den Himmel, Deimos langsam.',
        question: 'Wie würdest du einen zweiten Mond der Erde nennen?',
      },
      '4': {
        idea: 'Auf dem Mars lässt feiner Staub den Himmel um die untergehende Sonne blau leuchten.',
        question: 'Welche Farben findest du in unserem Sonnenuntergang?',
      },
      '5': {
        idea: 'Unter dem Staub des Mars liegt Wassereis. Freigelegt wird es direkt zu Dampf.',
        question: 'Wie kannst du Eis von Salz unterscheiden, ohne zu probieren?',
      },
    },
    tiger: {
      '1': {
        idea: 'Jupiter ist der größte Planet. Er ist so breit wie elf Erden nebeneinander.',
        question: 'Wenn die Erde eine Traube wäre: Welche Frucht wäre Jupiter?',
      },
      '2': {
        idea: 'Jupiter hat keinen festen Boden. Seine Streifen sind Wolken, die gegenläufige Winde in die Länge ziehen.',
        question: 'Wohin ziehen unsere Wolken heute?',
      },
      '3': {
        idea: 'Jupiters Großer Roter Fleck ist ein Wirbelsturm, breiter als die Erde.',
        question: 'Wo hast du schon Wasser oder Blätter wirbeln sehen?',
      },
      '4': {
        idea: 'Jupiter hat mehr als neunzig Monde, und keiner gleicht dem anderen.',
        question: 'Wie sähe ein Mond aus, den du entdeckst?',
      },
      '5': {
        idea: 'Unter dem Eis des Jupitermonds Europa liegt sehr wahrscheinlich ein salziger Ozean. Ob dort etwas lebt, weiß noch niemand.',
        question: 'Was braucht wohl ein Tier, das in einem dunklen Meer lebt?',
      },
    },
    bear: {
      '1': {
        idea: 'Nacht wird es, wenn die Erde unsere Seite von der Sonne wegdreht. Die Sonne scheint immer weiter.',
        question: 'Wer wacht wohl gerade auf, wenn du ins Bett gehst?',
      },
      '2': {
        idea: 'Sterne sind Sonnen. Sie sehen nur winzig aus, weil sie so weit weg sind.',
        question: 'Welches große Ding kannst du hinter deinem Daumen verstecken?',
      },
      '3': {
        idea: 'Sternbilder wie den Großen Bären haben sich Menschen ausgedacht, indem sie Sterne verbanden.',
        question: 'Welches Bild würdest du aus den Sternen machen?',
      },
      '4': {
        idea: 'Der Polarstern steht fast genau über dem Nordpol. Darum scheint er stillzustehen, während die Erde sich dreht.',
        question: 'Schau nach oben und dreh dich langsam: Was bleibt an seinem Platz?',
      },
      '5': {
        idea: 'Polarlichter entstehen, wenn winzige Teilchen von der Sonne die hohe Luft zum Leuchten bringen.',
        question: 'Was kannst du nur sehen, wenn es dunkel ist?',
      },
    },
    elephant: {
      '1': {
        idea: 'Asteroiden sind felsige Reste aus der Entstehung der Planeten. Die meisten umkreisen die Sonne zwischen Mars und Jupiter.',
        question: 'Was bleibt übrig, wenn wir etwas backen oder basteln?',
      },
      '2': {
        idea: 'Der Asteroidengürtel ist fast leer. Seine Brocken liegen meist weiter auseinander als Erde und Mond.',
        question: 'Was war der leerste Ort, an dem du je warst?',
      },
      '3': {
        idea: 'Große Himmelskörper zieht die eigene Schwerkraft rund. Kleine Asteroiden sind dafür zu schwach und bleiben krumm.',
        question: 'Findest du einen Stein, der wie etwas anderes aussieht?',
      },
      '4': {
        idea: 'Manche Asteroiden haben einen eigenen kleinen Mond, der sie umkreist.',
        question: 'Spielst du meinen Mond? Wann kann ich dich nicht sehen?',
      },
      '5': {
        idea: 'Ceres, der größte Körper im Asteroidengürtel, ist ein runder Zwergplanet mit hellen Salzflecken.',
        question: 'Was bleibt wohl übrig, wenn Salzwasser trocknet?',
      },
    },
    dino: {
      '1': {
        idea: 'Saturns Ringe bestehen aus unzähligen Eisstücken, von Körnchen bis zu hausgroßen Brocken.',
        question: 'Was sieht von Weitem glatt aus, besteht aber aus kleinen Teilen?',
      },
      '2': {
        idea: 'Saturns Ringe haben Lücken mit viel weniger Eis. Die größte wirkt wie ein Strich, doch unser Mond passt hinein.',
        question: 'Was sieht von Weitem schmal aus und ist aus der Nähe breit?',
      },
      '3': {
        idea: 'Kleine Monde wie Pan räumen mit ihrer Schwerkraft Gassen in Saturns Ringe und hinterlassen Wellen am Rand.',
        question: 'Woran siehst du, dass gerade eine Ente oder ein Boot vorbeikam?',
      },
      '4': {
        idea: 'Auf dem Saturnmond Titan gibt es Regen und Seen aus Methan. Wasser ist dort vor Kälte hart wie Stein.',
        question: 'Was kennst du, das schmilzt, wenn es warm wird?',
      },
      '5': {
        idea: 'Der Saturnmond Enceladus sprüht Wasser aus einem Meer unter dem Eis. Ein Teil fällt als Schnee, ein Teil bildet einen Ring.',
        question: 'Wo bleibt das Wasser aus einem Springbrunnen?',
      },
    },
    whale: {
      '1': {
        idea: 'Je weiter man von der Sonne weg ist, desto kleiner sieht sie aus und desto weniger wärmt sie.',
        question: 'Wie fühlt sich eine Heizung an, wenn du von ihr weggehst?',
      },
      '2': {
        idea: 'Uranus dreht sich auf der Seite liegend, wie ein rollender Ball.',
        question: 'Kannst du dich drehen wie die Erde und dann rollen wie Uranus?',
      },
      '3': {
        idea: 'Neptun hat die schnellsten Winde aller Planeten der Sonne. Sie sind schneller als ein Verkehrsflugzeug.',
        question: 'Woran merkst du von drinnen, dass es windig ist?',
      },
      '4': {
        idea: 'Auf Pluto liegt ein riesiges, helles Eisfeld in Form eines Herzens.',
        question: 'Welche Form hat unser Zuhause für einen Vogel, der darüber fliegt?',
      },
      '5': {
        idea: 'Beide Voyager-Sonden tragen eine goldene Schallplatte mit Klängen der Erde, auch mit Walgesang.',
        question: 'Welches Geräusch würdest du zu den Sternen schicken?',
      },
    },
  },
};
