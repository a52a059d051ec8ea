import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Wer hat den Mars angemalt?',
    pages: [
      'Juno, die Füchsin, war die schnellste Detektivin im All. Oft hatte sie die Antwort schon vor der Frage.',
      'Auf dem Mars waren die Steine rot, die Hügel rot und bald auch ihre Stiefel. „Jemand hat den ganzen Planeten angemalt, und ich finde heraus, wer!“',
      'Zwei lange Spuren führten zu einem dicken roten Klumpen. „Aha, ein Drache!“, rief Juno. „Pinsel hoch und rauskommen!“',
      'Der Klumpen schwieg, also kitzelte Juno ihn mit ihrem buschigen Schweif. Wisch, wisch, ging das Rot ab. Die Sonne schien auf etwas Gelbes.',
      '„Piep, kein Drache“, sagte eine Stimme im Funkgerät. „Ich bin Knopf, der Roboter, und ich fahre mit Sonnenlicht. Danke fürs Abstauben!“',
      '„Abstauben?“, fragte Juno.\nKnopf hielt einen Magneten hin, und das Rot blieb daran hängen. „Keine Farbe, nur Staub mit rostigem Eisen, wie bei einem alten Fahrrad.“',
      'Huiii, ein Wirbelwind puderte Juno von den Ohren bis zu den Stiefeln. „Aha, der Wind ist der Maler!“, rief sie.\n„Piep“, sagte Knopf, „und er malt sehr gründlich.“',
      'Fall gelöst! Aber wem gehörten die kleinen, platten Fußspuren, die über den Hügel führten? „Mir nicht“, sagte Knopf, denn er hatte Räder.',
    ],
  },
  {
    title: 'Der Vulkan ist weg',
    pages: [
      'Die Spur führte zum höchsten Vulkan, den man kennt. „Aha, Drachen lieben Vulkane!“, sagte Juno. „Wir suchen einfach etwas Spitzes.“',
      'Sie wanderten Tag für Tag für Tag. Der Boden war ein winziges bisschen schief. Aber spitz waren nur Junos Ohren.',
      '„Ein Drache hat den Vulkan geklaut!“, rief Juno.\n„Piep, kein Drache“, sagte Knopf. Doch Juno stellte schon Suchschilder auf.',
      'Sie guckte hinter einen Stein, und sie guckte unter Knopf. „Piep“, sagte Knopf, „das hätte ich wohl gemerkt.“',
      'Juno wollte Mittag essen, da rollte ihre Erbsendose davon. „Halt, Erbsen, stehen bleiben!“, rief sie.\n„Geht nicht“, sagte Knopf, „sie rollen den Berg hinunter.“',
      '„Welchen Berg?“, fragte Juno. Zum allerersten Mal drehte sie sich um. Da waren Wolken, tief unter ihren Stiefeln!',
      '„Wir stehen ja auf dem Vulkan!“ Er war mehr als doppelt so hoch wie der höchste Berg der Erde. Aber er war so breit, dass er flach aussah.',
      'Ganz oben war der Vulkan kalt und schlief fest. Da war kein Drache, nur eine kleine schwarze Feder. „Aha“, flüsterte Juno, „ein Drache im Hühnerkostüm.“',
    ],
  },
  {
    title: 'Die Kartoffel am Himmel',
    pages: [
      'Eines Nachts saßen Juno und Knopf Rücken an Rücken und warteten auf den Drachen. So lange war Knopf noch nie wach. „Sag mir alles, was du siehst“, flüsterte Juno.',
      'Etwas Knubbeliges stieg flink nach oben. „Aha, ein Drachenei!“, rief Juno. „Nein, warte, das ist der Mond, und er sieht aus wie eine Kartoffel!“',
      '„Piep, der Mond ist hier drüben“, sagte Knopf. „Er ist winzig und langsam, und er sieht aus wie ein Stern.“',
      '„Kartoffel!“, sagte Juno.\n„Stern!“, sagte Knopf.\n„Es gibt nur einen Mond“, schrie Juno, „also bist du kaputt!“',
      'Knopf rollte davon, ohne einen Piep zu sagen. Juno hatte gewonnen. Es fühlte sich nur gar nicht so an.',
      'Endlich schlich sie zu Knopf und schaute, wohin er schaute. Da war das winzige Licht, und da eilte die Kartoffel daran vorbei. Der Mars hatte zwei Monde!',
      '„Wir hatten beide recht, und es tut mir leid“, sagte Juno.\n„Einer schnell, einer langsam“, sagte Knopf, „und am Himmel ist Platz für beide.“',
      'Am Morgen fanden sie etwas Neues: eine leere Fischdose. „Fressen Drachen Sardinen?“, fragte Juno. Zum ersten Mal kam bei ihr die Frage vor der Antwort.',
    ],
  },
  {
    title: 'Das Bild mit der falschen Farbe',
    pages: [
      'Huiii, der Wind fegte alle Spuren weg! Nur ein Bild ließ er da: einen blauen Sonnenuntergang zwischen zwei Felsen.',
      '„Aha, der Drache hat seinen roten Stift verloren!“, sagte Juno. „Sonnenuntergänge sind nicht blau, das Bild taugt nichts.“ Knopf hob es trotzdem auf.',
      'Juno flitzte nach links, nach rechts und immer im Kreis. Sie fand Hunderte Fußspuren! Es waren alles ihre eigenen.',
      '„Immer antworte ich als Erste, und immer liege ich falsch“, schniefte sie.\n„Piep, ich kenne einen Detektivtrick“, sagte Knopf. „Er heißt Stillsitzen.“',
      'Stillsitzen war schwer. Junos Ohren zuckten, ihre Füße zappelten. Aber sie saß und wartete, und die kleine Sonne sank tiefer und tiefer.',
      '„Oh“, hauchte Juno, „der Sonnenuntergang ist blau!“\n„Piep, das macht der feine Staub“, sagte Knopf. „Er lässt es rund um die Sonne blau leuchten.“',
      'Knopf hielt das Bild hoch: dasselbe Blau, dieselben zwei Felsen. „Es war gar nicht falsch“, sagte Juno. „Es zeigt uns den Weg!“',
      'Zwischen den Felsen fanden sie die Spur und einen kleinen Schlittschuh. Juno machte den Mund auf, um „Aha!“ zu rufen. Dann machte sie ihn zu und sagte: „Hmm.“',
    ],
  },
  {
    title: 'Nicht so schnell, Juno',
    pages: [
      'Juno legte alles vor sich hin: platte Spuren, schwarze Feder, Fischdose, Schlittschuh. Sie dachte lange und langsam nach. Errätst du es auch?',
      '„Ein Pinguin“, sagte Juno, und da saß er!\n„Ich suche auf dem ganzen Mars einen Platz zum Eislaufen“, seufzte er. „Aber überall ist Staub, Staub, Staub.“',
      '„Piep, kein Eis, Fall erledigt“, sagte Knopf, und ein Rad machte KRATZ.\n„Nicht so schnell“, sagte Juno, und das hatte sie noch nie gesagt.',
      'Wo das Rad gekratzt hatte, glitzerten weiße Krümel. „Vielleicht ist es Eis, vielleicht ist es Salz“, sagte Juno. „Warten wir ab.“',
      'Vier Tage schauten sie zu, dann waren die Krümel weg. „Salz wäre noch da, aber Eis löst sich auf dem Mars in Luft auf“, sagte Juno. „Aha, es war EIS!“',
      'Sie gruben, sie schabten, sie fegten. Unter dem roten Staub lag Eis, Eis und noch mehr Eis. Der Pinguin hatte die ganze Zeit darauf gesessen!',
      'Runde um Runde sausten sie herum. „Danke, große Detektivin!“, rief der Pinguin. „Übrigens, ich heiße Drache.“',
      'Juno sah Knopf an, und Knopf sah Juno an. „Piep“, sagte Knopf, „doch ein Drache.“ Und drei Freunde lachten, bis der Abend blau wurde.',
    ],
  },
];
