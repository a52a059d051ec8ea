import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Drei, zwei, los!',
    pages: [
      'Kiko, der Hase, hatte es immer eilig. Er putzte sich sogar beim Frühstücken die Zähne. Und heute war das Große Kometenrennen!',
      'Zack, zack, zack baute er eine Möhrenrakete. „Kiko“, sagte Schnecke Trudi ganz langsam, „deine Rakete steht …“ „Bereit, weiß ich doch!“, rief Kiko.',
      '„Drei, zwei, LOS!“, rief Kiko, denn für die Eins hatte er keine Zeit. Das Feuer zischte nach oben. Und die Rakete sauste … nach unten.',
      '„… auf dem Kopf“, sagte Trudi. Gerda Gans flog vorbei und schnatterte vor Lachen. „Guckt mal, Kiko hat eine Möhre gepflanzt!“',
      'Kiko ließ die Ohren hängen. „Schau“, sagte Trudi und ließ einen Luftballon los. Pffft, die Luft zischte nach unten, und der Ballon flitzte nach oben!',
      '„Die Rakete drückt das Feuer nach unten, und es drückt sie nach oben!“, rief Kiko. Er zog und zog, und PLOPP, war sie draußen. Trudi half durch Zugucken.',
      'Diesmal zeigte die Spitze zum Himmel, und für Trudi gab es auch einen Sitz. „Drei, zwei …“, sagte Kiko. „… eins“, sagte Trudi.',
      'Das Feuer brauste hinab, die Rakete sauste hinauf, durch die Wolken zu den Sternen! Sie waren die Letzten, aber sie flogen. Das Rennen ging los!',
    ],
  },
  {
    title: 'Von einer Schnecke überholt',
    pages: [
      'Der erste Halt war die Raumstation, hoch über der Erde. Dort musste jeder die Glocke läuten. „Hasenleicht!“, sagte Kiko.',
      '„Kiko“, sagte Trudi, „halt dich …“ „Ran? Mach ich doch!“, rief Kiko. Und er machte einen Riesenhopser.',
      '„… fest“, sagte Trudi. Boing, flog Kiko an die Decke, und boing, an die Wand. Und dann, platsch, mitten durch Gerdas Nudeln!',
      'Nun hing er mitten in der Luft. Er rannte und rannte, aber seine Füße traten ins Leere. „Wer hat den Boden ausgeschaltet?“, rief er.',
      '„Wir fallen alle zusammen um die Erde herum, darum schweben wir“, sagte Trudi. Auf ihrem Klebefuß glitt sie vorbei. „Tüt, tüt“, sagte sie.',
      'Von einer Schnecke überholt! Kiko war noch ganz rot, da schickte ihm Trudi das Ende einer langen, langen Nudel. „Sachte“, sagte sie.',
      'Kiko zupfte so zart wie noch nie. Langsam wie eine Seifenblase segelte er durch den Raum. BIM, stupste sein Ohr an die Glocke!',
      '„Langsam ging schneller, komisch!“, sagte Kiko. „Morgen geht das Rennen weiter“, sagte Gerda. „Kriege ich jetzt meine Nudel wieder?“',
    ],
  },
  {
    title: 'Schon wieder Frühstück!',
    pages: [
      'Einen ganzen Tag lang war Pause. Kiko schlüpfte in seinen Schlafsack an der Wand. „Bei Sonnenaufgang bin ich als Erster draußen!“',
      'Schwups, schon war die Sonne da. „Kiko“, sagte Trudi, „hier oben geht die Sonne …“ „Auf, weiß ich doch!“, rief Kiko und verputzte sein Frühstück.',
      'Aber die Tür blieb zu, und bald war es dunkel. Schwups, war die Sonne wieder da! „Was für eine kurze Nacht“, sagte Kiko und verputzte noch ein Frühstück.',
      'Sonne, Frühstück, Sonne, Frühstück! „Guten Morgen, Gerda!“, rief Kiko jedes Mal. „Noch ein einziger guter Morgen“, sagte Gerda, „und ich werde GANS wild.“',
      'Nach dem fünfzehnten Frühstück war Kiko zu satt zum Flitzen. „… sechzehnmal am Tag auf“, sagte Trudi. „Wir sausen in anderthalb Stunden um die Erde.“',
      '„Fünfzehn Sonnenaufgänge, und keinen habe ich richtig angeschaut“, sagte Kiko. Einer war noch übrig. Er schwebte zum Fenster und hielt ganz still.',
      'Ein feiner blauer Bogen zog sich durchs Dunkel. Er wurde orange, dann golden, und dann strahlte die Sonne hervor. „Oh“, flüsterte Kiko.',
      'Endlich ging die Tür auf: ab zum Kometen! „Erst noch frühstücken?“, fragte Trudi. Kiko wurde grün wie ein Salatblatt.',
    ],
  },
  {
    title: 'Der verkehrte Komet',
    pages: [
      'Weit weg von der Erde flogen sie in den langen, leuchtenden Schweif des Kometen. Irgendwo auf seinem Eiskopf stand eine Fahne. Wer sie zuerst berührte, gewann!',
      '„Kiko“, sagte Trudi, „ein Kometenschweif zeigt …“ „Nach hinten wie mein Puschel, weiß ich doch!“, rief Kiko. Er raste mit Gerda nach vorn.',
      'Aber vorn war kein Kopf und keine Fahne. Da war nur noch mehr Schweif, dünn wie ein Hauch. „Seit wann ist ein Schweif denn VORN?“, rief Kiko.',
      'Gerda sauste weiter, und Kiko juckte es in der Pfote. Doch dann tat er etwas ganz Neues. „Trudi“, fragte er, „was wolltest du sagen?“',
      '„… immer von der Sonne weg“, sagte Trudi. „Fliegt der Komet von ihr fort, ist der Schweif also vorn!“, rief Kiko. Er wendete die Rakete.',
      'Da war der Eiskopf, und da war die Fahne, nur einen Hopser entfernt! Da piepste es leise aus dem Funkgerät. „Gaak … ich habe mich verflogen.“',
      'Kiko sah die Fahne lange, lange an. Dann flog er den ganzen Weg zurück. „Mir nach, Gerda, ich warte auf dich!“',
      'Sie streckten sich beide nach der Fahne, und Gerda gewann um eine Schnabellänge. „Den Pokal teilen wir“, funkte sie. „Nur eins ist schneller als du, Kiko!“',
    ],
  },
  {
    title: 'Ganz gemütlich nach Hause',
    pages: [
      '„Nichts ist so schnell wie das Licht“, funkte Gerda und drehte ihre große Lampe zur Erde. „Dann fliegen wir um die Wette!“, rief Kiko. „Oma wartet schon.“',
      'Drei, zwei, eins, KLICK! Bevor Kiko mit der Nase zucken konnte, war das Licht weit, weit voraus. „Ich war noch nicht so weit“, sagte er.',
      'Er versuchte es mit angelegten Ohren. Er ließ sich von Gerda anschieben. Das Licht gewann jedes Mal und schnaufte nicht einmal.',
      '„Niemand überholt das Licht“, sagte Trudi. „Neben dem Licht sind wir beide Schnecken.“ Kiko lachte, bis er einen Knoten in den Ohren hatte.',
      'Sollte sich doch das Licht beeilen! Blink, blink, schickte Kiko eine Nachricht, und Minuten später sah Oma sie. „Wir kommen ganz gemütlich heim!“',
      'Viele Wochen lang schauten sie sich alles an. „Kiko“, sagte Trudi eines Tages, „du bist …“ Kiko machte den Mund auf, machte ihn wieder zu und wartete.',
      'Er wartete, bis sie am Mond vorbei waren. Er wartete den ganzen Weg durch die Wolken hinab. „… mein bester Freund“, sagte Trudi.',
      'Kiko ging zu Omas Haus, so langsam ein Hase nur kann, mit Trudi zwischen den Ohren. „Huiii!“, rief Trudi. „Nicht so schnell!“',
    ],
  },
];
