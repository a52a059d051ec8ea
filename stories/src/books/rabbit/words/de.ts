import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Drei, zwei, los!',
    pages: [
      'Kiko, der Hase, hatte es immer eilig. Er putzte sich sogar beim Frühstücken die Zähne. Und heute war das Große Kometenrennen!',
      'Zack, zack, zack baute er eine Möhrenrakete. „Kiko“, sagte Schnecke Trudi ganz langsam, „deine Rakete steht …“\n„Bereit, weiß ich doch!“, rief Kiko.',
      '„Drei, zwei, LOS!“, rief Kiko, denn für die Eins hatte er keine Zeit. Das Feuer zischte nach oben. Und die Rakete sauste … nach unten.',
      '„… auf dem Kopf“, sagte Trudi.\nGerda Gans flog vorbei und schnatterte vor Lachen. „Guckt mal, Kiko hat eine Möhre gepflanzt!“',
      'Kiko ließ die Ohren hängen.\n„Schau“, sagte Trudi und ließ einen Luftballon los. Pffft, die Luft zischte nach unten, und der Ballon flitzte nach oben!',
      '„Die Rakete drückt das Feuer nach unten, und das Feuer drückt sie hoch!“, rief Kiko. Er zog und zog, und PLOPP, war die Rakete frei. Trudi half durch Zugucken.',
      'Diesmal zeigte die Spitze zum Himmel, und für Trudi gab es auch einen Sitz. „Drei, zwei …“, sagte Kiko.\n„… eins“, sagte Trudi.',
      'Das Feuer brauste hinab, die Rakete sauste hinauf, durch die Wolken zu den Sternen! Sie waren die Letzten, aber sie flogen. Das Rennen ging los!',
    ],
  },
  {
    title: 'Von einer Schnecke überholt',
    pages: [
      'Der erste Halt war die Raumstation, hoch über der Erde. Dort musste jeder die Glocke läuten. „Hasenleicht!“, sagte Kiko.',
      '„Kiko“, sagte Trudi, „halt dich …“\n„Ran? Mach ich doch!“, rief Kiko. Und er machte einen Riesenhopser.',
      '„… fest“, sagte Trudi. Boing, flog Kiko an die Decke, und boing, an die Wand. Und dann, platsch, mitten durch Gerdas Nudeln!',
      'Nun hing er mitten in der Luft. Er rannte und rannte, aber seine Füße traten ins Leere. „Wer hat den Boden ausgeschaltet?“, rief er.',
      '„Wir fallen alle zusammen um die Erde herum, darum schweben wir“, sagte Trudi. Auf ihrem Klebefuß glitt sie vorbei. „Tüt, tüt“, sagte sie.',
      'Von einer Schnecke überholt! Kiko war noch ganz rot, da schickte ihm Trudi das Ende einer langen, langen Nudel. „Sachte“, sagte sie.',
      'Kiko zupfte so zart wie noch nie. Langsam wie eine Seifenblase segelte er durch den Raum. BIM, stupste sein Ohr an die Glocke!',
      '„Langsam ging schneller, komisch!“, sagte Kiko.\n„Morgen geht das Rennen weiter“, sagte Gerda. „Kriege ich jetzt meine Nudel wieder?“',
    ],
  },
  {
    title: 'Schon wieder Frühstück!',
    pages: [
      'Einen ganzen Tag lang war Pause. Kiko schlüpfte in seinen Schlafsack an der Wand. „Bei Sonnenaufgang bin ich als Erster draußen!“',
      'Schwups, schon war die Sonne da. „Kiko“, sagte Trudi, „hier oben geht die Sonne …“\n„Auf, weiß ich doch!“, rief Kiko und verputzte sein Frühstück.',
      'Aber die Tür blieb zu, und bald war es dunkel. Schwups, war die Sonne wieder da! „Was für eine kurze Nacht“, sagte Kiko und verputzte noch ein Frühstück.',
      'Sonne, Frühstück, Sonne, Frühstück! „Guten Morgen, Gerda!“, rief Kiko jedes Mal.\n„Noch ein einziger guter Morgen“, sagte Gerda, „und ich werde GANS wild.“',
      'Nach dem fünfzehnten Frühstück war Kiko zu satt zum Flitzen.\n„… sechzehnmal am Tag auf“, sagte Trudi. „Wir sausen in anderthalb Stunden um die Erde.“',
      '„Fünfzehn Sonnenaufgänge, und für keinen hatte ich Zeit“, sagte Kiko. Einer war noch übrig. Er schwebte zum dunklen Fenster und hielt ganz still.',
      'Ein feiner Bogen leuchtete auf: blau, orange, golden. Bevor die Sonne ihn blenden konnte, drehte Kiko sich um und ließ sich die Ohren wärmen. „Oh“, flüsterte er.',
      'Endlich ging die Tür auf: ab zum Kometen! „Erst noch frühstücken?“, fragte Trudi. Kiko wurde grün wie ein Salatblatt.',
    ],
  },
  {
    title: 'Der verkehrte Komet',
    pages: [
      'Endlich, der Schweif des Kometen! Er war so lang, dass niemand den Kopf sah. Doch auf dem Kopf stand eine Fahne, und wer sie zuerst berührte, gewann.',
      '„Kiko“, sagte Trudi vom Rücksitz, „ich habe noch nie …“\n„So ein Tempo erlebt, weiß ich doch!“, rief Kiko. „Ein Schweif ist hinten, also ist der Kopf vorn!“',
      'Er raste mit Gerda ganz nach vorn. Da war kein Kopf, nur das Ende vom Schweif.\n„Seit wann ist ein Schweif denn VORN?“, schnatterte Gerda.',
      'Kiko hielt an und dachte nach. Das war neu. „Wenn der Wind von hinten kommt, wehen meine Ohren nach vorn.“',
      '„Die Sonne macht auch Wind!“, rief er. „Sie pustet den Schweif nach vorn. Also ist der Kopf HINTEN!“',
      'Kiko war noch nie rückwärts geflogen, am Knopf hingen schon Spinnweben.\n„Tüt, tüt“, sagte Trudi, und zurück ging es.',
      'Da war die Fahne! Kiko ging in die Knie, bereit zum Siegeshopser.\n„Ich habe noch nie … ein Rennen gewonnen“, funkte Trudi.\nKiko stand wieder auf.',
      'Trudi brauchte bis zum Abend, und Kiko feuerte sie die ganze Zeit an.\n„Eine Schnecke hat gewonnen!“, lachte Gerda, die als Letzte kam. „Ich kenne nur eins, was schneller ist!“',
    ],
  },
  {
    title: 'Ganz gemütlich nach Hause',
    pages: [
      '„Nichts ist so schnell wie das Licht“, funkte Gerda und drehte ihre große Lampe zur Erde.\n„Dann fliege ich mit ihm um die Wette!“, rief Kiko. „Oma wartet schon.“',
      'Drei, zwei, eins, KLICK! Bevor Kiko mit der Nase zucken konnte, war das Licht weit, weit voraus. „Ich war noch nicht so weit“, sagte er.',
      'Er versuchte es mit angelegten Ohren. Er ließ sich von Gerda anschieben. Das Licht gewann jedes Mal und schnaufte nicht einmal.',
      '„Niemand überholt das Licht“, sagte Trudi. „Neben dem Licht sind wir beide Schnecken.“ Kiko lachte, bis er einen Knoten in den Ohren hatte.',
      'Sollte sich doch das Licht beeilen! Blink, blink, schickte Kiko eine Nachricht, und Minuten später sah Oma sie. „Wir kommen ganz gemütlich heim!“',
      'Viele Wochen lang schauten sie sich alles an. „Kiko“, sagte Trudi eines Tages, „du bist …“ Kiko machte den Mund auf, machte ihn wieder zu und wartete.',
      'Er wartete, bis sie am Mond vorbei waren. Er wartete den ganzen Weg durch die Wolken hinab.\n„… mein bester Freund“, sagte Trudi.',
      'Kiko ging zu Omas Haus, so langsam ein Hase nur kann, mit Trudi zwischen den Ohren.\n„Huiii!“, rief Trudi. „Nicht so schnell!“',
    ],
  },
];
