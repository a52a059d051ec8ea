import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Ein sehr guter Zuhörer',
    pages: [
      'Jede Nacht sang Oona, das Walmädchen, für die Sterne. So lange und so laut, dass die Fische Ohrenschützer trugen. Doch von oben sang nie jemand zurück.',
      '„Der Roboter Voyager hat mein schönstes Lied ins All mitgenommen“, sagte Opa. „Nun weiß ich das Ende nicht mehr.“\n„Ich finde ihn“, rief Oona, „und werde seine Freundin!“',
      'Opa schenkte ihr einen Funkhelm. „Voyager ist weit, weit weg“, sagte er. „Schwimm, bis die Sonne winzig aussieht.“',
      '„Also, ich rühre mich nicht vom Fleck“, sagte Benno, die Seepocke. Aber Benno klebte auf Oonas Kopf. PLATSCH! Also kam er mit.',
      'Bald trafen sie jemanden, grau und still.\n„Voyager!“, rief Oona und sang in ihr Funkgerät.\n„Oona, ich glaube …“, sagte Benno. Doch das Lied hatte zwölf Strophen.',
      '„Du kannst aber gut zuhören!“, sagte Oona. Aber die Sonne war noch immer groß und warm. Oje, sie hatte einem Stein vorgesungen.',
      'Also schwamm sie weiter und weiter. Die Sonne schrumpfte nicht, aber sie SAH immer kleiner aus. Brr, an Oonas Flosse wuchsen Eiszapfen!',
      'Ping, machte ihr Funkgerät. Das kam von noch weiter weg.\n„Steine machen nicht ping!“, rief Oona. „Halt dich fest, Benno!“\n„Ich tu nie etwas anderes“, sagte Benno.',
    ],
  },
  {
    title: 'Der Kullerplanet',
    pages: [
      'Oona schwamm schon seit Wochen, und ihre Flosse war müde. „Ich will mich hinlegen“, gähnte sie. „Aber weiter will ich auch!“',
      'Sie versuchte es mit Hinlegen. Das war herrlich, aber schnell war es nicht. Ein Stein überholte sie.',
      '„Planeten kommen voran, und die drehen sich bloß“, sagte Oona. Also stellte sie sich auf und drehte sich wie ein Kreisel. Nun war sie müde UND ihr war schwindlig.',
      'Da kam der Uranus vorbei.\n„Oona, ich glaube …“, sagte Benno.\n„Schau!“, rief Oona. „Der Planet liegt ja. Und er kommt TROTZDEM voran!“',
      'Der Uranus dreht sich im Liegen, wie ein Ball, der rollt. So zieht er ganz um die Sonne herum und steht kein einziges Mal auf.',
      'Oona plumpste auf die Seite und gab sich einen winzigen Schubs. Bauch oben, Bauch unten, Bauch oben, Bauch unten. Sie kullerte!',
      'Zusammen kullerten sie dahin, und Oona sang sich in den Schlaf.\n„Ich rühre mich nicht vom Fleck“, sagte Benno und sauste rundherum und rundherum.',
      'Ping! Oona wachte putzmunter auf und winkte zum Abschied.\n„Ein kleiner blauer Planet!“, sagte Benno, dem noch schwindlig war. „Da ist es bestimmt schön ruhig.“',
    ],
  },
  {
    title: 'Lauter als der Wind',
    pages: [
      'Auf dem Neptun war es gar nicht schön ruhig. Von allen Planeten der Sonne hat er die schnellsten Winde. WUSCH! Weg war Oonas Glücksball.',
      '„Gib ihn her!“, sang Oona.\n„HUUU“, machte der Wind.\n„Ja, genau, DUUU!“, sang Oona, denn sie war gern die Lauteste.',
      'Sie sang hoch, und der Wind heulte höher. Sie sang tief, und der Wind brummte tiefer. Zum Glück hatte Benno Ohrenschützer eingepackt.',
      'Oona holte so tief Luft wie noch nie und riss das Maul auf. Heraus kam ein winzig kleines „Piep“. Ihre Stimme war weg!',
      'Ganz ohne Lied hörte sie etwas Neues. „Oona, ich glaube …“, sagte Benno und stockte. Er hatte noch nie ausreden dürfen.',
      '„Ich glaube, dieser Wind ist schneller als ein Flugzeug. Also streite nicht mit ihm. Steig auf! Ich reite schon mein Leben lang auf einem Wal.“',
      '„Flossen raus! Etwas nach links! Und Schwung!“, rief Benno, und Oona hörte auf jedes Wort. Hui, sie ritten auf dem Wind, und stups, da hatte sie den Ball!',
      '„Seit wann bist du so schlau?“, flüsterte Oona.\n„Schon immer“, sagte Benno. Das Ping war verstummt, doch er lächelte. „Zusammen finden wir es wieder.“',
    ],
  },
  {
    title: 'Zu nah zum Sehen',
    pages: [
      'Ohne Ping trieben sie hinab zum kleinen Pluto. Hier war es sogar mittags dämmrig. Oona plumpste auf ein weites, weißes Eisfeld.',
      '„So weit bin ich geschwommen, um einen Freund zu finden“, schniefte sie, „und ich habe immer noch keinen.“\n„Oh“, sagte Benno ganz leise.',
      'Doch Benno mochte Oona nicht traurig sehen. „Pluto soll ein Herz haben. Suchen wir es?“ Oona schaute hinter Berge aus Eis und in tiefe Spalten.',
      'Sie rutschte einmal rund um das Eisfeld. Ein großer Bogen, noch ein großer Bogen und eine Spitze. „Kein Herz“, seufzte sie. „Nur Eis.“',
      'Oona klatschte mit der Schwanzflosse aufs Eis. Aber auf Pluto ist sogar ein Wal leicht! Sie hüpfte hoch und schwamm weiter, höher und höher.',
      '„Oona, ich glaube, du solltest mal runterschauen.“ Das Eisfeld war ein riesiges Herz!\n„Wir saßen ja mittendrauf“, sagte sie. „Es war zu nah zum Sehen.“',
      'Ein spiegelblankes Stück Eis schwebte vorbei. Darin sah Oona, wer den ganzen Weg mitgekommen war. „Ach, Benno! Ich habe ja einen Freund. Du warst zu nah zum Sehen!“',
      '„Bleibst du bei mir?“, fragte sie.\n„Ich rühre mich nicht vom Fleck“, sagte Benno und wurde ganz rosa. Und mitten in die frohe Stille machte es ping.',
    ],
  },
  {
    title: 'Das goldene Lied',
    pages: [
      'Sie schwammen weiter, bis die Sonne nur noch der hellste Stern war. Und da war Voyager, sein großes Ohr zur Erde gedreht.',
      'Oona hatte sich ein Hallo-Lied mit neunundneunzig Strophen ausgedacht. Sie holte tief Luft. Doch dann sagte sie nur ins Funkgerät: „Hallo. Wie geht es dir?“',
      '„Ping! Das fragt mich sonst keiner“, sagte Voyager. „Ich habe eine goldene Schallplatte voller Klänge der Erde. Aber ich kann sie nicht drehen und habe sie nie gehört.“',
      '„Oona, ich glaube …“, sagte Benno.\n„Sprich weiter“, sagte Oona.\n„Ich glaube, im Drehen bist du richtig gut!“ Da gab sie der Platte Schwung, rundherum.',
      'Aus dem Funkgerät kamen Regen, Vögel und viele Hallos. Und dann, tief und langsam, das Lied eines Wals. „Opa!“ Oona hörte zu, bis ganz zum Ende.',
      'Voyager musste weiter zu den Sternen, also schenkte Oona ihm den Glücksball.\n„Bald sehe ich ganz klein aus“, sagte er.\n„Das SIEHT nur so aus“, sagte Oona.',
      'Zu Hause war die Sonne wieder groß und warm. Oona sang Opa das Ende seines Liedes vor. So sanft, dass die Fische die Ohrenschützer abnahmen.',
      'Nun singt Oona jede Nacht eine Strophe für ihren fernen Freund. Dann lauscht sie mit ihrem ganz nahen Freund. Ping! „Ich glaube“, sagt Benno, „das ist die schönste Stelle.“',
    ],
  },
];
