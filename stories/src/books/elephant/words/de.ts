import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Wer bekam die Krümel?',
    pages: [
      'Ela sammelte alles: Knöpfe, Löffel, einzelne Socken und sogar die Löcher aus dem Käse. „Zack, in den Sack!“, sang sie.',
      'Eines Tages steckte sie ein gestreiftes Schneckenhaus ein. „Ähem“, sagte das Haus. Es war Zwick, der Einsiedlerkrebs. Er besaß nur eine Sache, und die hatte er an.',
      'Am Abend sah Ela zum Himmel und erschrak. „Ich habe ja noch gar keinen Planeten!“\n„Der passt nicht in den Sack“, sagte Zwick.',
      'Am Backtag war Ela immer noch traurig. Tante Nilpferd knetete Teigbröckchen zu acht Kugeln. „So sind auch die Planeten entstanden: Viele Bröckchen klumpten zusammen.“',
      'Ela fegte die Krümel zusammen, für ihre Sammlung. Plötzlich stutzte sie. „Tante, als die Planeten fertig waren, wer bekam da die Krümel?“',
      '„Niemand!“, lachte die Tante. „Viele kreisen noch heute um die Sonne, zwischen Mars und Jupiter. Diese Reste aus Stein heißen Asteroiden.“',
      'Planetenkrümel, und keiner hatte sie gesammelt! Ela packte Stifte, ein Fernrohr und hundert Säcke ein. Zwick packte sich selbst ein. WUSCH, machte die Rakete!',
      'Weit hinter dem Mars fand sie einen winzigen Krümel, so alt wie die Planeten. „Zack, in den Sack!“, flüsterte sie.\n„Ähem“, sagte der Sack.',
    ],
  },
  {
    title: 'Hab dich!',
    pages: [
      'Zu Hause gewann Ela immer beim Verstecken. Hinter all ihrem Kram fand sie nie jemand. Einmal verpasste sie sogar ihre eigene Geburtstagstorte.',
      '„Der Asteroidengürtel ist VOLLER Verstecke“, sagte sie zu Zwick. „Lauter Felsen, wie auf meinem Poster! Zähl bis zehn, und nicht gucken!“',
      'An ihrem Seil schwebte sie hinaus. Links kein Fels, rechts kein Fels, nirgends ein Fels.\n„Hab dich“, sagte Zwick über Funk.',
      'Sie versteckte sich hinter ihrem Planetenkrümel.\n„Ähem“, sagte Zwick. „Der Krümel hat Ohren.“',
      'Sie rollte sich ein und guckte wie ein Stein.\n„Hast du Ela gesehen?“, fragte Zwick.\n„Nein“, sagte der Asteroid.',
      'Im Fernrohr fand sie endlich ein Pünktchen, weiter weg als der Mond von der Erde. „Der Gürtel ist ja fast leer! Zwick, kannst du bis eine Million zählen?“',
      '„Nein“, sagte Zwick. „Hab dich.“\nSchon wieder verloren! Warum wurde Ela dann so warm ums Herz? „Mich hat noch nie jemand gefunden“, sagte sie. „Noch mal!“',
      'Sie malte ein neues Poster, mit einem Pünktchen und viel Platz. Tagelang flogen sie, und aus dem echten Pünktchen wurde ein riesiger … Knochen?',
    ],
  },
  {
    title: 'Rate mal, Tante!',
    pages: [
      'Der Knochen war ein Asteroid, so groß wie ein Berg. „Den muss die Tante sehen!“, rief Ela. „Zack, in den Sack!“',
      'Sie zog und zerrte. Der Sack passte gerade über einen kleinen Buckel.\n„Jetzt hat er eine Mütze“, sagte Zwick.',
      'Also funkte Ela nach Hause. „Tante, ich habe einen Riesenknochen gefunden!“\n„Leg ihn zurück, Schatz“, sagte die Tante. „Denk an den armen Riesenhund.“',
      'Wochen später funkte Ela wieder. „Jetzt habe ich eine Kartoffel und eine Erdnuss gefunden!“\n„Wie schön“, sagte die Tante. „Bist du auf dem Markt?“',
      '„Das sind FELSEN, Tante!“\n„Runde, wie meine Brötchen?“\n„Nein, nur große Welten ziehen sich selbst rund. Die kleinen haben alle möglichen Formen!“',
      '„Guck, SO!“, rief Ela und machte sich krumm wie eine Erdnuss.\n„Ähem, sie kann dich nicht sehen“, sagte Zwick. Er reichte ihr einen Buntstift.',
      'Ein ganzer Berg passte auf ein Blatt, und das Blatt passte in den Sack! „Tante, ich bringe sie ALLE mit!“\n„Ach du liebe Zeit“, sagte die Tante. „Ich rücke das Sofa weg.“',
      'Ela malte jeden krummen Felsen und ließ ihn, wo er war.\n„Ähem, da ist ein Klecks“, sagte Zwick.\n„Nein, guck! Der hat wirklich einen Punkt!“',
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
      'Zuletzt kam Ceres, die Größte im Gürtel und rund wie ein Brötchen.\n„Ein Zwergplanet“, sagte Zwick.\n„Ein PLANET?“, quietschte Ela, und ihr Rüssel zuckte.',
      'In einem Krater funkelte weißes Salz wie Diamanten. Seit dem kleinen Mond hatte Ela nichts mehr eingesteckt. „Nur ein Löffelchen“, flüsterte sie.',
      'Hundert Säcke später hörte sie auf.\n„Großer Löffel“, sagte Zwick und kroch für ein Nickerchen in den letzten Sack.',
      'Pfft, machte die schwere Rakete und plumpste zurück. „O nein“, stöhnte Ela. „Ceres zieht so stark, dass sie rund ist. Und so stark, dass sie UNS behält!“',
      'Ela sah das trübe, graue Loch an. Wie schön war das Salz gewesen, bevor es ihr gehörte! Da leerte sie einen Sack aus, zehn Säcke, neunundneunzig Säcke.',
      'Sie hob den allerletzten hoch.\n„Ähem“, sagte der Sack.\nEla drückte ihn fest. „Der hier kommt mit.“ So flogen sie heim, und Ceres funkelte für alle.',
      'Ela verschenkte ihren ganzen Kram, und die Tante bekam den Krümel. Nun gab es Platz für Bilder, aber kein Versteck mehr.\n„Hab dich!“, rief die Tante. „Torte?“',
      'Am Abend war der Sack leer. Zum ersten Mal fragte Ela vorher: „Darf ich dich behalten?“\n„Ähem“, sagte Zwick und kletterte hinein. „Ich habe DICH doch längst gesammelt.“',
    ],
  },
];
