import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Wer bekam die Krümel?',
    pages: [
      'Ela sammelte alles: Knöpfe, Löffel, einzelne Socken und sogar die Löcher aus dem Käse. „Zack, in den Sack!“, sang sie.',
      'Eines Tages steckte sie ein gestreiftes Schneckenhaus ein. „Ähem“, sagte das Haus. Es war Zwick, der Einsiedlerkrebs. Er besaß nur eine Sache, und die hatte er an.',
      'Am Abend sah Ela zum Himmel und erschrak. „Ich habe ja noch gar keinen Planeten!“ „Der passt nicht in den Sack“, sagte Zwick.',
      'Am Backtag war Ela immer noch traurig. Tante Nilpferd knetete Teigbröckchen zu acht Kugeln. „So sind auch die Planeten entstanden: Viele Bröckchen klumpten zusammen.“',
      'Ela fegte die Krümel zusammen, für ihre Sammlung. Plötzlich stutzte sie. „Tante, als die Planeten fertig waren, wer bekam da die Krümel?“',
      '„Niemand!“, lachte die Tante. „Viele kreisen noch heute um die Sonne, zwischen Mars und Jupiter. Diese Reste aus Stein heißen Asteroiden.“',
      'Planetenkrümel, und keiner hatte sie gesammelt! Ela packte ihren Kescher, ihre Stifte und hundert Ersatzsäcke ein. WUSCH, machte die Rakete!',
      'Weit hinter dem Mars fand sie einen winzigen Krümel, so alt wie die Planeten. „Zack, in den Sack!“, flüsterte sie. „Ähem“, sagte der Sack.',
    ],
  },
  {
    title: 'Ein Sack voll Nichts',
    pages: [
      'Auf Elas Poster war der Asteroidengürtel so voll wie ein Topf Erbsen. „Millionen Steine!“, rief sie. „Bis zum Mittagessen habe ich alle.“',
      'Sie setzte den Helm auf, band ihr Seil fest und hob den Kescher. „Auf die Plätze, fertig, FANG!“, rief sie über Funk.',
      'Links fing sie nichts. Rechts und kopfüber fing sie noch mehr Nichts. „Eine prächtige Nichts-Sammlung“, sagte Zwick.',
      'Endlich fing sie ein kleines, gestreiftes Etwas! „Zack, in den Sack!“, jubelte Ela. „Ähem“, sagte das Etwas.',
      '„Jemand hat alle weggenommen“, schniefte Ela. „Nein, dein Poster stimmt nicht“, sagte Zwick. „Der Gürtel ist so riesig, dass die Steine weit, weit auseinander sind.“',
      'Ela streckte ein Bein aus, und nichts fiel um. Zu Hause war dafür nie Platz! Da drehte sie sich und wirbelte herum: ihr allererster Tanz.',
      'Der Tanz wollte nicht in den Sack. „Den musst du dir eben merken“, sagte Zwick. Viele Tage später schwebte etwas vorbei: ein riesiger … Knochen?',
    ],
  },
  {
    title: 'Klein und knubbelig',
    pages: [
      'Der Knochen war ein Asteroid, größer als ein Berg! „Falsche Form“, sagte Ela. Ihre Steinkiste hatte runde Löcher, also wollte sie runde Steine.',
      'Wochen vergingen. Sie fanden eine Kartoffel, eine Erdnuss und einen Kreisel, lauter Asteroiden. „Falsch, falsch, FALSCH!“, rief Ela.',
      '„Große Brocken haben viel Schwerkraft, die drückt sie rund“, sagte Zwick. „Kleine haben nur wenig davon, darum bleiben sie knubbelig.“',
      '„Ich will aber nichts, was klein und knubbelig ist!“, schrie Ela. „Ähem“, sagte Zwick ganz leise. Er kroch in sein kleines, knubbeliges Haus.',
      'Ela klopfte, doch er kam nicht heraus. Als Entschuldigung malte sie ihn, schön rund. Das Bild sah ihm kein bisschen ähnlich.',
      'Sie malte ihn noch mal, mit jedem Knubbel. „Ich mag deine Knubbel, ohne sie wärst du nicht Zwick.“ Zwei Augen guckten heraus: „Du hast einen vergessen.“',
      'Dann malten sie alle Asteroiden, und jeder sah anders aus. Sogar der Knochen passte auf ein Blatt! „Guck mal“, sagte Ela, „was ist das für ein Punkt da?“',
    ],
  },
  {
    title: 'Wo ist Zwick?',
    pages: [
      'Der Punkt war ein kleiner Fels neben einem großen. Ela malte die beiden dreimal, und Zwick döste auf dem kleinen. „Sammle mich nicht ein“, gähnte er.',
      'Ela suchte auf dem großen Asteroiden nach Kieseln. „Zack, in den Sack! Zack, in den Sack!“ Stundenlang sah sie nicht hoch.',
      'Als sie es endlich tat, war der kleine Fels weg. Und Zwick auch! „Zwick?“, rief sie, doch das Funkgerät blieb still.',
      'Sie kippte den Sack aus, denn meistens steckte er ja darin. Alle ihre Schätze schwebten heraus. Für ein einziges „Ähem“ hätte sie alle hergegeben.',
      'Da sah sie ihre Bilder: Der Punkt war erst hier, dann da, dann dort. „Er kreist um den Asteroiden! Er ist ein Mond, und Monde kommen wieder!“',
      'Ela drehte sich um und wartete. Langsam ging auf der anderen Seite der kleine Mond auf. „Ähem“, sagte das Funkgerät, „fehlt dir was?“',
      '„Jetzt nicht mehr“, sagte Ela. Einen Mond hatte sie sich immer gewünscht, doch diesen ließ sie bei seinem Asteroiden. Manche gehören einfach zusammen.',
    ],
  },
  {
    title: 'Was Ela behält',
    pages: [
      'Zuletzt kam Ceres, die Größte im Gürtel, so groß, dass sie rund war. „Das ist ein Zwergplanet“, sagte Zwick. „Ein PLANET?“, quietschte Ela.',
      'Auch ein Zwergplanet passte nicht in den Sack. Aber unten in einem Krater glänzte etwas strahlend weiß. „Diamanten!“, rief Ela, und ihr Rüssel zuckte schon.',
      'Zwick sah genau hin. „Das ist Salz! Tief aus Ceres stieg Salzwasser auf. Das Wasser verschwand, und das Salz blieb liegen.“',
      '„Salzwasser“, sagte er noch einmal, „wie an meinem Strand.“ Vor lauter Heimweh sagte er nicht einmal „Ähem“.',
      'Hundert Säcke zu füllen würde Wochen dauern. Ela sah das Salz an, sah Zwick an und legte die Schaufel weg. „Es soll hier glänzen. Wir fliegen heim.“',
      'Daheim verschenkte Ela ihre Schätze, und die Tante bekam den Krümel. „Und was bleibt dir?“, fragte die Tante. „Geschichten!“, sagte Ela und erzählte sie alle.',
      'Am Abend war der Sack leer. „Eins würde ich so gern behalten“, sagte Ela. „Ähem“, sagte Zwick und kletterte hinein. „Freunde darf man behalten.“',
    ],
  },
];
