import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Die geschrumpfte Sonne',
    pages: [
      'Jede Nacht sang Oona für einen Freund in der Ferne. Doch niemand sang zurück.',
      '„Der Roboter Voyager hat Wallieder ins All gebracht“, sagte Oma. „Den finde ich!“, rief Oona.',
      'Oona packte ein Funkgerät und ihren roten Ball ein. Mit einem Riesenplatsch ging es los.',
      'Beim Jupiter sah sie zurück. „Die Sonne ist eingelaufen! Wer hat sie gewaschen?“',
      'Vor Schreck ließ sie den Ball los. Er trieb davon, bis er klein wie eine Beere aussah.',
      'Oona fing ihn, und er war groß wie immer. „Fernes sieht nur klein aus!“ Da piepte das Funkgerät.',
    ],
  },
  {
    title: 'Der rollende Planet',
    pages: [
      'Oona folgte dem Piepen zu einem hellblauen Planeten. Seine Ringe standen aufrecht wie ein Rad.',
      '„Der arme Uranus ist umgekippt!“, sagte sie. „Ich helfe ihm auf.“',
      'Sie schob mit aller Kraft. Puff! Ihre Nase steckte in den Wolken.',
      'Oona sah genau hin. Uranus steckte gar nicht fest. Er drehte sich auf der Seite wie ein rollender Ball.',
      '„Das ist eben deine Art!“ Oona rollte mit und lachte, bis sie Schluckauf hatte.',
      'Kopfüber hatte sie wieder Empfang. Piep! Es kam von weit hinter einem blauen Punkt.',
    ],
  },
  {
    title: 'Lauter als der Wind',
    pages: [
      'Der blaue Punkt war Neptun. Oona tauchte in seine Wolken, um zu singen.',
      'Huiii! Neptun hat die schnellsten Winde im Sonnensystem. Weg war der Ball!',
      '„Gib ihn her!“, sang Oona, so laut sie konnte. Der Wind war lauter.',
      'Da wurde Oona einmal still und lauschte. Der Wind blies rund um den ganzen Planeten.',
      'Also drehte sie sich um und wartete lange. Boing! Der Ball kam von der anderen Seite zurück.',
      '„Zuhören hilft!“, flüsterte Oona. Doch nun war das Piepen weg.',
    ],
  },
  {
    title: 'Ein Herz aus Eis',
    pages: [
      'Hier draußen war es dunkel und kalt. Oona wünschte sich ein einziges Hallo.',
      'Sie plumpste auf den kleinen Pluto. „Hier mag mich keiner“, schniefte sie.',
      'Das helle Eis war glatt. Hui! Rückwärts sauste sie davon.',
      'Der Rand des Eises machte einen Bogen. „Was ist das für eine Form?“ Sie war zu nah dran.',
      'Oona flog hoch und sah hinab. Sie hatte auf einem riesigen Herzen gelegen!',
      '„Danke, Pluto“, sagte sie, und ihr wurde warm. Da piepte es ganz leise.',
    ],
  },
  {
    title: 'Das goldene Lied',
    pages: [
      'Oona flog, bis die Sonne wie ein heller Stern aussah. Da war Voyager endlich!',
      'Sie sang ihr schönstes Lied ins Funkgerät. „Piep“, sagte Voyager.',
      '„So weit für ein Piep?“, fragte Oona. Da sah sie die goldene Schallplatte.',
      'Sie spielte sie ab und lauschte. Regen, Vögel und Lachen von der Erde. Und singende Wale!',
      '„Du hattest unser Lied immer dabei“, sagte Oona. Sie schenkte ihm ihren Ball für die Reise.',
      'Nun singt Oona jede Nacht mit Oma. Dann lauscht sie, denn ferne Freunde bleiben Freunde. Piep!',
    ],
  },
];
