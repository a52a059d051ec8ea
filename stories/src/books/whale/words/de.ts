import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Hilfe, die Sonne schrumpft!',
    pages: [
      'Jede Nacht sang Oona, das Walmädchen, für die Sterne. So lange und so laut, dass die Fische Ohrenschützer trugen. Doch von oben sang nie jemand zurück.',
      '„Ein Roboter namens Voyager hat mein schönstes Lied ins All mitgenommen“, sagte Opa. „Nun weiß ich das Ende nicht mehr.“ „Ich finde ihn“, rief Oona, „und werde seine Freundin!“',
      '„Also, ich rühre mich nicht vom Fleck“, sagte Pocki, die Seepocke. Aber Pocki klebte auf Oonas Kopf. PLATSCH! Also kam Pocki mit.',
      'Sie schwammen an Mars und Jupiter vorbei, mit Opas Glücksball. Da schaute Oona zurück. „O nein! Ich habe die Sonne klein gesungen!“',
      'Sie sang ihr ein Werd-groß-Lied. Ein sehr LAUTES Werd-groß-Lied. „Oona, ich glaube …“, sagte Pocki, doch Oona war schon bei Strophe zwölf.',
      'Sie breitete die Flossen aus, und der Ball flog davon. Bald sah er aus wie eine Orange, dann wie eine Erbse. „Jetzt schrumpft der auch noch!“',
      'Oona sauste hinterher, und boing, war er so groß wie immer. „Ach so! Was weit weg ist, SIEHT nur klein aus! Der Sonne geht es gut. Wir sind bloß weit weg von zu Hause.“',
      'Da machte ihr Funkgerät ping, von ganz weit vorn. „Das ist Voyager! Halt dich fest, Pocki!“ „Ich tu nie etwas anderes“, sagte Pocki.',
    ],
  },
  {
    title: 'Der Kullerplanet',
    pages: [
      'Das Ping führte zum Uranus, einem Planeten so blass wie Pfefferminz. Seine Ringe standen aufrecht wie ein Rad. „Der Arme“, rief Oona, „er ist umgefallen!“',
      '„Oona, ich glaube …“, sagte Pocki. Doch Oona sang schon ihr Hau-ruck-Lied. Sie wollte den Uranus wieder aufstellen und schob mit aller Kraft.',
      'Fluff! Da war gar kein Boden zum Schieben, nur Wolken. Oona kam mit einem Wattebart wieder heraus. Pocki hatte auch einen.',
      '„Dann warte ich, bis die Sonne untergeht, und singe ihm ein Schlaflied“, sagte Oona. Sie warteten und warteten. Die kleine Sonne lief nur im Kreis.',
      '„An diesem Ende vom Uranus“, gähnte Pocki, „bleibt die Sonne zweiundvierzig Jahre lang auf.“ „Zweiundvierzig JAHRE? Ich habe doch nur ein Butterbrot mit!“',
      'Oona legte ihren Ball auf die Seite und drehte ihn. Ein Ende blieb immer in der Sonne. „Wie beim Uranus! Ihm fehlt gar nichts. Er kullert eben auf seine Art!“',
      'Das probierte Oona auch. Sie kullerte und kullerte, bis sie kichern musste. „Ich rühre mich nicht vom Fleck“, sagte Pocki und sauste im Kreis.',
      'Nun zeigte ihr Funkgerät in eine neue Richtung. Ping! Es kam von einem fernen blauen Pünktchen her. „Da ist es bestimmt schön ruhig“, sagte Pocki.',
    ],
  },
  {
    title: 'Lauter als der Wind',
    pages: [
      'Auf dem Neptun war es nicht schön ruhig. Von allen Planeten der Sonne hat er die schnellsten Winde. WUSCH! Weg war Opas Ball.',
      '„Gib ihn her!“, sang Oona. „HUUU“, machte der Wind. „Ja, genau, DUUU!“, sang Oona, denn noch nie war jemand lauter gewesen als sie.',
      'Sie sang hoch, und der Wind heulte höher. Sie sang tief, und der Wind brummte tiefer. Zum Glück hatte Pocki Ohrenschützer eingepackt.',
      'Oona holte so tief Luft wie noch nie und riss das Maul auf. Heraus kam ein winzig kleines „Piep“. Ihre Stimme war weg!',
      'Ganz ohne Lied hörte sie etwas Neues. „Oona, ich glaube …“, sagte Pocki und stockte. Pocki hatte noch nie ausreden dürfen.',
      '„Ich glaube, dieser Wind weht einmal ganz um den Planeten. Also jag dem Ball nicht nach. Rühr dich einfach nicht vom Fleck. Ich zeige dir, wie das geht.“',
      'Sie warteten tagelang, und Oona hörte sich alle Witze von Pocki an. Manche waren sogar gut. Und boing, da kam der Ball von der anderen Seite zurück!',
      '„Seit wann bist du so schlau?“, flüsterte Oona. „Schon immer“, sagte Pocki. Dann lauschten sie auf das Ping, doch das Ping war fort.',
    ],
  },
  {
    title: 'Zu nah zum Sehen',
    pages: [
      'Ohne Ping trieben sie hinab zum kleinen Pluto. Hier war es sogar mittags dämmrig. Oona plumpste auf ein weites, weißes Eisfeld.',
      '„So weit bin ich geschwommen, um einen Freund zu finden“, schniefte sie, „und ich habe immer noch keinen.“ „Oh“, sagte Pocki ganz leise.',
      'Doch Pocki mochte Oona nicht traurig sehen. „Pluto soll ein Herz haben. Suchen wir es?“ Oona schaute hinter Berge aus Eis und in tiefe Spalten.',
      'Sie rutschte einmal rund um das Eisfeld. Ein großer Bogen, noch ein großer Bogen und eine Spitze. „Kein Herz“, seufzte sie. „Nur Eis.“',
      'Oona klatschte mit der Schwanzflosse aufs Eis. Aber auf Pluto ist sogar ein Wal leicht! Sie hüpfte hoch und schwamm weiter, höher und höher.',
      '„Oona, ich glaube, du solltest mal runterschauen.“ Das Eisfeld war ein riesiges Herz! „Wir saßen ja mittendrauf“, sagte sie. „Es war zu nah zum Sehen.“',
      'Ein spiegelblankes Stück Eis schwebte vorbei. Darin sah Oona, wer den ganzen Weg mitgekommen war. „Ach, Pocki! Ich habe ja einen Freund. Du warst zu nah zum Sehen!“',
      '„Bleibst du bei mir?“, fragte sie. „Ich rühre mich nicht vom Fleck“, sagte Pocki und wurde ganz rosa. Und mitten in die frohe Stille machte es ping.',
    ],
  },
  {
    title: 'Das goldene Lied',
    pages: [
      'Sie schwammen weiter, bis die Sonne nur noch der hellste Stern war. Und da war Voyager, sein großes Ohr zur Erde gedreht.',
      'Oona hatte sich ein Hallo-Lied mit neunundneunzig Strophen ausgedacht. Sie holte tief Luft. Doch dann sagte sie nur ins Funkgerät: „Hallo. Wie geht es dir?“',
      '„Ping! Das fragt mich sonst keiner“, sagte Voyager. „Ich habe eine goldene Schallplatte voller Klänge der Erde. Aber ich kann sie nicht drehen und habe sie nie gehört.“',
      '„Oona, ich glaube …“, sagte Pocki. „Sprich weiter“, sagte Oona. „Ich glaube, im Drehen bist du richtig gut!“ Da gab sie der Platte Schwung, rundherum.',
      'Aus dem Funkgerät kamen Regen, Vögel und viele Hallos. Und dann, tief und langsam, das Lied eines Wals. „Opa!“ Oona hörte zu, bis ganz zum Ende.',
      'Voyager musste weiter zu den Sternen, also schenkte Oona ihm den Glücksball. „Bald sehe ich ganz klein aus“, sagte er. „Das SIEHT nur so aus“, sagte Oona.',
      'Zu Hause war die Sonne wieder groß und warm. Oona sang Opa das Ende seines Liedes vor. So sanft, dass die Fische die Ohrenschützer abnahmen.',
      'Nun singt Oona jede Nacht eine Strophe für ihren fernen Freund. Dann lauscht sie mit ihrem ganz nahen Freund. Ping! „Ich glaube“, sagt Pocki, „das ist die schönste Stelle.“',
    ],
  },
];
