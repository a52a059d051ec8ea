import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Bitte lächeln, Jupiter!',
    pages: [
      'Tiger Tavi hatte die schönsten Streifen der Welt und sogar einen Orden dafür. „Punkte sind auch schön“, sagte Marienkäferin Polka.',
      'Eines Nachts guckte Polka durch ihr Fernrohr. „Der Planet da hat Streifen“, sagte sie.\n„WAS hat der?“, rief Tavi und ließ den Kamm fallen.',
      'Schon sausten sie mit der Rakete los. „Mach ein Foto von Jupiter und mir“, sagte Tavi. „Dann sehen alle, wer die schönsten Streifen hat!“',
      'Klick! Auf dem Foto waren ein Tiger und eine orange Wand. „Jupiter passt nicht drauf“, funkte Polka.',
      'Polka flog zurück, weiter zurück und NOCH weiter. „Er ist der größte Planet von allen“, rief sie. „Quer über seinen Bauch passen elf Erden!“',
      '„Groß sein kann ich auch!“, sagte Tavi. Er holte tief Luft und streckte sich, so lang er nur konnte. Klick!',
      'Endlich war der ganze Jupiter im Bild. „Und wo bin ich?“, fragte Tavi.\n„Du bist der winzige Punkt da, und Punkte sind auch schön“, sagte Polka.',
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
      'Polka zog ihn hoch. Er war weiß vor Frost, von den Ohren bis zu den Tatzen. „Hallo, Eisbär“, sagte sie. „Hast du meinen Tiger gesehen?“',
      'Tavi sah in seinen Spiegel. „Ohne Streifen bin ich niemand“, schniefte er.\n„Du bist Tavi, denn so ein Theater macht sonst keiner“, sagte Polka.',
      'Polka bürstete ihn ab und strickte ihm einen echten Schal. „Der hat ja PUNKTE“, sagte Tavi.\n„Punkte sind auch schön“, sagte Polka.',
      'Tavi stopfte den Schal in eine Kiste. „Wenigstens hat Jupiter keine Punkte“, sagte er. Hinter ihm tauchte etwas Rundes, Rotes auf, und Polka musste kichern.',
    ],
  },
  {
    title: 'Der große rote Klecks',
    pages: [
      '„Oje, Jupiter hat mit Marmelade gekleckert!“, rief Tavi beim Frühstück. „Das muss ich wegputzen. Punkte verderben alles!“',
      'Polka sah ihre sieben Punkte an. Sie sagte nicht: „Punkte sind auch schön.“ Sie sagte überhaupt nichts.',
      'Tavi flog mit Mopp und Eimer los. Der Fleck wurde groß und größer und RIESIG. „Vielleicht brauche ich zwei Eimer“, sagte er.',
      'Rundherum flog der Mopp, rundherum der Eimer, rundherum Tavi! Der Große Rote Fleck war ein Wirbelsturm, breiter als die ganze Erde.',
      'Tavi düste hoch und sah hinab. Der Sturm tanzte, und die Streifen kringelten sich darum. „Polka, ist das schön!“, rief er, doch das Funkgerät blieb still.',
      'In der Rakete fand er Polka unter einer Tasse. „Verderben meine Punkte auch alles?“, fragte ein dünnes Stimmchen. Da wurde Tavi das Herz ganz schwer.',
      'Er lief zur Kiste und band sich den Schal um. „Das war falsch, und es tut mir leid“, sagte er. „Punkte sind auch schön.“',
      '„Lauter, bitte“, sagte Polka.\n„PUNKTE SIND AUCH SCHÖN!“, brüllte Tavi, und sie lachten, bis das Funkgerät knisterte. Da draußen schnarchte jemand.',
    ],
  },
  {
    title: 'Das Schaf, das Monde zählte',
    pages: [
      'Das Schnarchen kam von Frau Wolle, einem Schaf. „Ich möchte so gern ALLE Monde von Jupiter zählen“, gähnte sie. „Eins, zwei, drei, vier… chrrr.“',
      '„Die Arme kommt nie bis fünf“, sagte Polka.\n„Ich halte sie wach“, sagte Tavi. „Bei Fotos von MIR schläft keiner ein!“',
      'Er zeigte Tavi von links. Er zeigte Tavi von rechts. Als er bei Baby Tavi ankam, schnarchte auch Polka.',
      'Weil ihn keiner ansah, sah Tavi in den Himmel. „Komisch, der Mond da sieht aus wie eine Pizza.“\n„Pizza?“, fragte Frau Wolle und klappte ein Auge auf.',
      '„Mit Vulkanen drauf! Und da ist ein Riesenmond, einer mit Punkten und ein weißer.“\n„Vier“, murmelte Frau Wolle, und ihre Augen wurden schwer.',
      '„Halt, da kommt eine zerquetschte TOMATE!“, rief Tavi.\n„FÜNF!“, jubelte Frau Wolle, zum ersten Mal in ihrem Leben.',
      'Sie zählten über neunzig Monde, und an jedem fand Tavi etwas Tolles. Manche kreisten sogar andersherum!\n„Welcher ist der schönste?“, fragte Polka.\n„Alle“, gähnte er.',
      '„Du hast gar nicht von dir geredet“, flüsterte Polka. Doch Tavi schlief schon.\n„Morgen besuchen wir den weißen Mond“, sagte Frau Wolle. „Der hat ein Geheimnis.“',
    ],
  },
  {
    title: 'Der Mond mit dem Geheimnis',
    pages: [
      'Der weiße Mond hieß Europa und war ganz mit Eis bedeckt. Seine Streifen waren nur Gekritzel. „Suchen wir das Geheimnis!“, sagte Tavi.',
      'Tavi schaute in jeden blanken Eisbuckel, fand aber nur einen sehr schönen Tiger. Die Freunde suchten sogar unter Frau Wolle. Kein Geheimnis!',
      'Tavi setzte sich und dachte nach. Das Eis war hart wie Stein und zwei Berge dick. Da fing sein Spiegel an zu zittern.\n„Ganz tief unten bewegt sich was!“, rief Tavi.',
      'Polkas Maschine konnte durch Eis gucken, doch ihr fehlte ein glänzendes Teil. Tavi sah ein letztes Mal in seinen Spiegel. „Nimm den“, sagte er.',
      'Ping! Tief unter dem Eis lag ein dunkler, salziger Ozean. Darin war mehr Wasser als in allen Meeren der Erde!',
      '„Wohnt da jemand?“, fragte Tavi.\n„Das weiß noch keiner“, sagte Frau Wolle, nun wieder hellwach. Also winkte Tavi, für alle Fälle.',
      '„Das Schönste war innen drin“, sagte Tavi.\n„Wie bei einem Tiger, den ich kenne“, sagte Polka. Da schenkte Tavi seinen Orden der besten Freundin der Welt.',
      'Auf dem letzten Foto machte Tavi allen so viel Platz, dass von ihm nur ein paar Streifen blieben. Polka hängte es über ihr Bett. „Streifen sind auch schön“, sagte sie.',
    ],
  },
];
