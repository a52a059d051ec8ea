import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Wer knabbert am Mond?',
    pages: [
      'Pip war so klein, dass sie in einer Teetasse schlief. „Zu klein, um wichtig zu sein“, seufzte sie oft. Doch mit Marienkäfer Pünktchen sah sie gern den Mond an.',
      'Nacht für Nacht wurde der Mond dünner und dünner. „Oje, Pünktchen!“, rief Pip. „Da knabbert jemand dran!“',
      'STAMPF, STAMPF, da kam Käpt’n Elch von nebenan, mit Lampe und Käse. „Aha, eine Knabbermaus!“, dröhnte er.\n„Ich?“, fragte Pip, die nicht mal eine Erbse schaffte.',
      'Der Käpt’n machte noch einen Schritt und stolperte. Sein kugelrunder Käse rollte in den dunklen Schuppen. „Das war Absicht“, sagte er.',
      'Pip schlich hinterher. Die Lampe leuchtete hinter dem Käse, und Pip sah nur eine dünne Sichel. „O nein, auch angeknabbert!“',
      'Sie tippelte um ihn herum: dünn, dann halb, dann rund! „Alles noch da!“, rief Pip. „Ich habe nur den hellen Teil gesehen.“',
      'Pip flitzte aufs Geweih. „Die Sonne ist die Lampe vom Mond! Er wandert um uns herum, und wir sehen mal mehr, mal weniger von seiner hellen Seite.“',
      '„Wollen wir nachsehen?“, fragte der Käpt’n. Pip lief zu Mama und fragte, und Mama sagte Ja. WUSCH, flog die Rakete los, mit Pip auf dem kleinsten Sitz!',
    ],
  },
  {
    title: 'Der Riesenhüpfer',
    pages: [
      'Der Mond war ganz, kein Krümel fehlte. Pip kletterte mit ihrem Mäusehelm hinunter.\n„Jetzt kommt mein berühmter erster Schritt!“, funkte der Käpt’n.',
      'BOING! Er flog hoch, er flog kopfüber, und dann steckte sein Geweih im Staub. „Das war Absicht“, sagte er.',
      'Die Leiter hatte er auch umgeworfen. „Spring hoch und hol das Seil, Pip!“\n„Geht nicht“, sagte Pip, „ich komme nicht mal auf einen Blumentopf!“',
      'Zum Beweis machte sie einen winzigen Hopser. Sie segelte hinauf und ganz, ganz langsam hinunter. „Wer war das?“, piepste sie.',
      '„Na, du!“, sagte der Käpt’n. „Der Mond zieht sanfter an dir als die Erde. Hier springst du sechsmal so hoch!“',
      'Pip ging in die Knie und wackelte mit den Ohren. Sie flog über seine Stiefel und hoch, hoch, hoch bis zur Tür. „JUHUUU!“',
      'Das Seil kam herunter, Pip drückte den Knopf, und PLOPP, war der Käpt’n frei! „Nicht schlecht für eine kleine Maus“, dachte Pip.',
      'Am Abend aß sie eine ganze Erbse. Dann schaute sie aus dem Fenster. „Käpt’n, warum ist der Mond voller Suppenschüsseln?“',
    ],
  },
  {
    title: 'Wo ist der Riesenstein?',
    pages: [
      '„Die Schüsseln heißen Krater“, sagte der Käpt’n. „Steine aus dem All haben sie vor langer, langer Zeit gemacht. Den größten nehmen wir mit!“',
      'Sie fuhren zum größten Krater weit und breit. „Riesenloch, Riesenstein, ist doch klar“, sagte der Käpt’n. Er hatte einen Riesenanhänger dabei.',
      'Er beugte sich über den Rand. Er beugte sich noch ein bisschen weiter. „Das war A-a-absi-i-icht!“',
      'Unten suchte er links, er suchte rechts, er suchte unter seinem Stiefel. Nirgends lag ein Riesenstein. Da ließ er die Ohren hängen.',
      'Pip warf mit Schwung einen Staubklumpen. Er zerfiel und machte eine Schüssel, viel größer als er selbst. „Käpt’n, wir müssen etwas Kleines suchen!“',
      'Sie bückte sich tief, dorthin, wo nur Mäuse nachsehen. Im Staub funkelte etwas. Ein Krümel von einem Stein aus dem All!',
      '„Der Stein war viel kleiner als sein Krater und so schnell, dass er zerkrümelt ist“, sagte Pip.\n„Auch Kleine hinterlassen große Spuren“, staunte der Käpt’n.',
      'Sie fuhren zurück, den winzigen Krümel auf dem Riesenanhänger. RUMS! Keiner sah, dass am Helm vom Käpt’n etwas wackelte.',
    ],
  },
  {
    title: 'Der leiseste Ruf',
    pages: [
      'Käpt’n Elch sang sein sehr lautes Erbsenlied. Plötzlich war Pips Funkgerät still. Der Käpt’n sang weiter, aber sie hörte keinen Ton!',
      '„Deine Antenne ist ab!“, schrie Pip. Er hörte keinen Pieps. Töne brauchen etwas, das sie trägt, und auf dem Mond gibt es keine Luft.',
      'Pip schlug mit dem Löffel auf den Suppentopf. Kein Dong. Nicht mal ein Pling.',
      'Sie zeigte und winkte und wackelte mit den Ohren. Der Käpt’n hielt das für einen Tanz. Er tanzte mit.',
      'Endlich merkte er, wie still es war. Er rief und rief, doch keine Antwort kam. Der große Käpt’n setzte sich und fühlte sich ganz klein.',
      'Das Gefühl kannte Pip gut. Sie hüpfte hinauf und lehnte ihren Helm an seinen. PLING!',
      'Der Ton war von Helm zu Helm gewandert! „Ich bin da“, sagte Pip. Etwas Schöneres als diese kleine Stimme hatte er nie gehört.',
      'Pip reparierte sein Funkgerät mit dem Löffel. „Das war keine Absicht“, sagte er leise. „Komm mit auf den Hügel, Pip, ich habe eine Überraschung.“',
    ],
  },
  {
    title: 'Die kleine blaue Murmel',
    pages: [
      'Oben auf dem Hügel sah Pip etwas Blaues am schwarzen Himmel. „Wer hat denn die Murmel verloren?“, fragte sie.\n„Das ist die Erde“, sagte der Käpt’n.',
      'Pip hob eine Pfote, und die ganze Erde verschwand dahinter. Alle Meere, alle Berge, alle Elche bis auf einen!',
      '„Von hier sieht sie so klein aus“, flüsterte Pip. „Ist sie zu klein, um wichtig zu sein, so wie ich?“',
      'Da knisterte das Funkgerät. „Pip, hier ist Pünktchen! Deine Tasse ist leer, und der ganze Garten vermisst dich.“',
      'Pip sah noch einmal hin. Auf dieser Murmel waren Pünktchen und alles, was sie lieb hatte. „Sie ist klein, und sie ist das Allerwichtigste!“',
      'Also flogen sie heim, und die Murmel wuchs und wuchs. „Du hast mich befreit, meinen Stein gefunden und mein Funkgerät repariert“, sagte der Käpt’n.',
      'Er schenkte ihr seinen goldenen Stern. „Pip, du hast die ganze Reise gerettet!“\nPip machte sich ganz groß. „Tja“, sagte sie, „das war Absicht.“',
      'Am Abend kuschelte Pip mit Pünktchen unter dem dünnen Mond, dem gar nichts fehlte. Sie war so klein wie immer. Und das war genau die richtige Größe.',
    ],
  },
];
