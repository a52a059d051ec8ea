import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Bitte lächeln, Jupiter!',
    pages: [
      'Tiger Tavi hatte die schönsten Streifen der Welt und sogar einen Orden dafür. „Punkte sind auch schön“, sagte Marienkäferin Polka.',
      'Eines Nachts guckte Polka durch ihr Fernrohr. „Der Planet da hat Streifen“, sagte sie. „WAS hat der?“, rief Tavi und ließ den Kamm fallen.',
      'Schon sausten sie mit der Rakete los. „Mach ein Foto von Jupiter und mir“, sagte Tavi. „Dann sehen alle, wer die schönsten Streifen hat!“',
      'Klick! Auf dem Foto waren ein Tiger und eine orange Wand. „Jupiter passt nicht drauf“, funkte Polka.',
      'Polka flog zurück, weiter zurück und NOCH weiter. „Er ist der größte Planet von allen“, rief sie. „Quer über seinen Bauch passen elf Erden!“',
      '„Groß sein kann ich auch!“, sagte Tavi. Er holte tief Luft und streckte sich bis zur Schwanzspitze. Klick!',
      'Endlich war der ganze Jupiter im Bild. „Und wo bin ich?“, fragte Tavi. „Du bist der winzige Punkt da, und Punkte sind auch schön“, sagte Polka.',
      'Noch nie hatte Tavi sich so klein gefühlt und so gestaunt. „Die zweitschönsten Streifen der Welt“, flüsterte er. Da wackelte einer der Streifen.',
    ],
  },
  {
    title: 'Ein Streifen zum Mitnehmen',
    pages: [
      '„Jupiter hat so viele Streifen, einen vermisst er nicht“, sagte Tavi. „Der orange Wackelstreifen wäre ein toller Schal.“',
      'Polka flog tiefer und tiefer und suchte einen Landeplatz. Doch Jupiter hat gar keinen Boden! Also kletterte Tavi an einem Seil hinab.',
      'Schnipp, machte die Schere, doch nichts war ab. Wusch, machte das Netz, doch nichts war drin. „Halt still, Streifen!“',
      'Ein Wind blies ihn nach links, der nächste nach rechts. „Das sind ja WOLKEN!“, schrie Tavi. „Der Wind zieht sie zu Streifen!“',
      'Polka zog ihn hoch, weiß vor Frost von den Ohren bis zum Schwanz. „Hallo, Eisbär“, sagte sie. „Hast du meinen Tiger gesehen?“',
      'Tavi sah in seinen Spiegel. „Ohne Streifen bin ich niemand“, schniefte er. „Du bist Tavi, denn so ein Theater macht sonst keiner“, sagte Polka.',
      'Polka bürstete ihn ab und strickte ihm einen echten Schal. „Der hat ja PUNKTE“, sagte Tavi. „Punkte sind auch schön“, sagte Polka.',
      'Tavi stopfte den Schal in eine Kiste. „Wenigstens hat Jupiter keine Punkte“, sagte er. Hinter ihm schob sich etwas Großes, Rotes ins Fenster.',
    ],
  },
  {
    title: 'Der große rote Klecks',
    pages: [
      '„Oje, Jupiter hat mit Marmelade gekleckert!“, rief Tavi beim Frühstück. „Das muss ich wegputzen. Punkte verderben alles!“',
      'Polka sah ihre sieben Punkte an. Sie sagte nicht: „Punkte sind auch schön.“ Sie sagte überhaupt nichts.',
      'Tavi flog mit Mopp und Eimer los. Der Fleck wurde groß und größer und RIESIG. „Vielleicht brauche ich zwei Eimer“, sagte er.',
      'Rundherum flog der Mopp, rundherum der Eimer, rundherum Tavi! Der Große Rote Fleck war ein Wirbelsturm, breiter als die ganze Erde.',
      'Tavi düste hoch und sah hinab. Der Sturm tanzte, und die Streifen kringelten sich um ihn. „Polka, ist das schön!“, rief er, doch der Funk blieb still.',
      'In der Rakete fand er Polka unter einer Tasse. „Verderben meine Punkte auch alles?“, fragte ein dünnes Stimmchen. Da wurde Tavi das Herz ganz schwer.',
      'Er lief zur Kiste und band sich den Schal um. „Das war falsch, und es tut mir leid“, sagte er. „Punkte sind auch schön.“',
      '„Lauter, bitte“, sagte Polka. „PUNKTE SIND AUCH SCHÖN!“, brüllte Tavi, und sie lachten, bis das Funkgerät knisterte. Da draußen schnarchte jemand.',
    ],
  },
  {
    title: 'Das Schaf, das Monde zählte',
    pages: [
      'Das Schnarchen kam von Frau Wolle, einem Schaf. „Ich zähle Jupiters Monde“, gähnte sie. „Aber beim Zählen schlafe ich immer… chrrr.“',
      '„Die Erde hat nur einen, das ist doch leicht!“, sagte Tavi. Dann drehte er sich um. Da waren große Monde, kleine Monde und Monde wie Kartoffeln!',
      '„Eins, zwei, drei… he, komm zurück!“ Die Monde kreisten um Jupiter, und Tavi kam ganz durcheinander. „Den hast du schon viermal gezählt“, sagte Polka.',
      'Tavi hatte einen Stapel Fotos, alle von Tavi. Er holte tief Luft und drehte sie um. „Ich male jeden Mond, dann wissen wir, wer wer ist!“',
      'Zum Malen musste er ganz genau hinsehen. Ganymed war der größte, und Io hatte Vulkane. „Und Kallisto hat Punkte“, sagte Polka stolz.',
      '„Mehr als neunzig Monde, und jeder ist anders!“, sagte Tavi. „Welcher ist der schönste?“, fragte Polka. Tavi überlegte lange, aber er mochte sie alle.',
      '„Du hast heute deinen Spiegel ganz vergessen“, flüsterte Polka. Frau Wolle öffnete ein Auge. „Der glatte weiße Mond hat ein Geheimnis“, murmelte sie.',
    ],
  },
  {
    title: 'Der Mond mit dem Geheimnis',
    pages: [
      'Der weiße Mond hieß Europa und war ganz mit Eis bedeckt. Seine Streifen waren nur Krickelkrakel. „Suchen wir das Geheimnis!“, sagte Tavi.',
      'Sie suchten hinter den Buckeln und in den Ritzen. Sie suchten sogar unter Frau Wolle. Kein Geheimnis!',
      'Da stolperte Tavi und lag mit dem Helm auf dem Eis. Knaaarz, machte das Eis. „Pst, da unten bewegt sich was!“, flüsterte er.',
      'Polkas Maschine konnte durch Eis gucken, doch ihr fehlte ein blankes Teil. Tavi sah ein letztes Mal in seinen Spiegel. „Nimm den“, sagte er.',
      'Ping! Tief unter dem Eis lag ein dunkler, salziger Ozean. Darin war mehr Wasser als in allen Meeren der Erde!',
      '„Wohnt da jemand?“, fragte Tavi. „Das weiß noch keiner“, sagte Frau Wolle, endlich hellwach. Also winkte Tavi, für alle Fälle.',
      '„Das Schönste war innen drin“, sagte Tavi. „Wie bei einem Tiger, den ich kenne“, sagte Polka. Da schenkte Tavi seinen Orden der besten Freundin der Welt.',
      'Auf dem letzten Foto machte Tavi allen so viel Platz, dass nur sein Schwanz zu sehen war. Polka hängte es über ihr Bett. „Streifen sind auch schön“, sagte sie.',
    ],
  },
];
