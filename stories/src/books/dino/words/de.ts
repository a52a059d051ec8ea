import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi macht den Saturn kaputt',
    pages: [
      'Rumi war groß, und Rumi war lieb. Doch wohin er auch ging, sein grüner Schweif kam mit. Wusch! „Hoppla“, sagte Rumi. „Das war mein Schweif.“',
      '„Und das war meine Teekanne“, sagte Ente Dilli. „Kopf hoch! Wir fliegen zu den Ringen des Saturn.“ Rumi versprach, nichts kaputt zu machen.',
      'Von Weitem sahen die Ringe so glatt aus wie ein Porzellanteller. „Oje“, sagte Rumi. „Mit Tellern habe ich kein Glück.“',
      'Er setzte den Helm auf und stieg rückwärts aus der Rakete. Langsam, ganz langsam, beide Augen fest zu. Wusch!',
      'Als er hinsah, waren überall Scherben. „Dilli!“, rief er ins Funkgerät. „Ich habe den Saturn kaputt gemacht!“',
      'Rumi holte das Klebeband. Er klebte Eis an Eis und Eis an Zacken und Zacken an Rumi. „Nur noch zig Millionen“, schniefte er.',
      '„Rumi, die waren schon vorher so!“, sagte Dilli. „Die Ringe bestehen aus Eisstücken. Manche sind klein wie Zuckerkörner, manche groß wie Häuser.“',
      '„Lauter Stücke, und trotzdem schön“, flüsterte Rumi.\nDa sang das Funkgerät: „Kommt zum Schneetanz!“ Rumi schluckte, doch sein Schweif wedelte schon.',
    ],
  },
  {
    title: 'Platz für Rumi',
    pages: [
      'Rumi musste tanzen lernen. Eins, zwei, wusch! „Hoppla, das war mein Schweif.“\n„Hab ich gemerkt“, sagte der Sockenkorb.',
      'Draußen ging es nicht besser. „Verzeihung, Eis. Verzeihung, anderes Eis.“ Rumi seufzte: „Ich bin für überall zu groß.“',
      'Dilli flog hoch über die Ringe. „Siehst du den dunklen Strich? Das ist eine Lücke mit viel weniger Eis. Tanz dort!“\n„Dort?“, fragte Rumi. „Die ist dünn wie eine Nudel!“',
      'Also machte Rumi sich klein. Er zog den Bauch ein und verschnürte sich mit einer Schleife. „Wie sehe ich aus?“\n„Wie ein besorgtes Päckchen“, sagte Dilli.',
      'Dilli zog ihn am Seil hinab. Die Nudel wurde breit wie eine Straße, dann breit wie ein Meer. „Sag Bescheid, wenn die enge Stelle kommt“, piepste Rumi.',
      '„Wir sind mittendrin!“, lachte Dilli über Funk. „Sie sieht nur von Weitem dünn aus. In diese Lücke passt unser ganzer Mond!“',
      'Weg mit der Schleife! Hier gab es so wenig Eis, dass Rumi herumwirbelte und nur einmal Verzeihung sagen musste. „Ich bin gar nicht zu groß. Ich brauche nur Platz!“',
      'Sie tanzten, bis die Zehen müde waren. Da kam ein seltsamer Ton aus dem Funkgerät. „Dilli“, fragte Rumi, „hat der Saturn gerade Mäh gesagt?“',
    ],
  },
  {
    title: 'Immer den Wellen nach!',
    pages: [
      '„Mäh! Ich bin das Lamm Wollinchen und habe mich verirrt“, sagte das Funkgerät. „Ich bin klein, weiß und knubbelig.“ Rumi sah sich um. Genau wie alles andere hier.',
      '„Hab dich!“, rief Rumi elfmal. Elfmal war es Eis.\n„Bleib, wo du bist, Wollinchen!“, rief Dilli. „Wo bist du denn?“\n„Auf einer Maultasche“, schniefte Wollinchen.',
      'Sie fanden keine Maultasche, nur eine lange, dunkle Bahn mit krausem Rand. „Hoppla“, sagte Rumi. „Das war mein Schweif.“\n„Unmöglich“, sagte Dilli. „Wir sind doch eben erst gekommen.“',
      '„Hier kam etwas Großes vorbei“, sagte Rumi, der sich mit Unordnung auskannte. „Wenig Unordnung: weit weg. Viel Unordnung: ganz nah. Immer der Unordnung nach!“',
      'Also flogen sie am krausen Rand entlang. Aus Kräuseln wurden kleine Wellen, und aus kleinen Wellen wurden riesengroße.',
      'Die Maultasche war ein kleiner Mond namens Pan! Seine Schwerkraft schob das Eis aus seiner Bahn und machte dabei Wellen. Obendrauf saß ein kleiner, weißer Knubbel.',
      '„Hab dich?“, flüsterte Rumi.\n„Mäh!“, rief der Knubbel und kuschelte sich an ihn. „Zum Glück macht dieser Mond so viel Unordnung!“\n„Das tun die nettesten Leute“, sagte Rumi.',
      'Der alte Hütehund Zottel holte Wollinchen ab. „Bis bald beim Schneetanz!“ Rumi winkte, aber Dilli nicht. Sie schaute ganz still zu einem orangen Mond.',
    ],
  },
  {
    title: 'Ein Teich für Dilli',
    pages: [
      'Dilli vermisste ihren Teich. „Der orange Mond ist Titan. Dort gibt es Seen“, seufzte sie.\n„Dann gehen wir schwimmen!“, sagte Rumi.',
      'Sie sanken durch den orangen Dunst. Da lag ein See, glatt wie ein Spiegel. „Wer zuletzt drin ist, ist eine lahme Ente!“, rief Dilli.',
      'Rumi erwischte sie gerade noch. „Schau, das ist kein Wasser! Das ist Methan, und es ist viel, viel kälter als Eiscreme.“',
      'Dicke Tropfen fielen langsam herab. Sogar der Regen war aus Methan. „So viele Seen“, schniefte Dilli, „und keiner für Enten.“',
      'Rumi wollte sie trösten und stolperte. Plumps! Direkt vor seiner Nase lag ein Kiesel. „Hallo“, sagte er. „Du bist ja gar kein Stein. Du bist gefrorenes Wasser!“',
      '„Lieber Schweif“, sagte Rumi, „ich brauche dich.“ Wusch, wusch, wusch! Schon war die Wanne voller Kiesel, und Rumi schrubbte sie in der warmen Rakete blank.',
      'Tropf, tropf, die Kiesel schmolzen. „Ein Teich! Wer war das?“, rief Dilli.\n„Mein Schweif und ich“, sagte Rumi. „Mit Absicht!“',
      'In dieser Nacht schlief Dilli neben ihrem Teich. Nur Rumi war noch wach. „Morgen ist der Schneetanz“, flüsterte er. „Bist du bereit, Schweif?“',
    ],
  },
  {
    title: 'Der Schneetanz',
    pages: [
      'Getanzt wurde auf Enceladus, einem kleinen Mond, weiß wie Zuckerguss. „Mein Bauch ist ganz wackelig“, sagte Rumi.\n„Prima“, sagte Dilli. „Der tanzt schon.“',
      'Auf so einem kleinen Mond wird jeder Schritt zum Riesensprung. Rumi flog hoch und landete auf dem Po. Hinter ihm stieg eine riesige weiße Fontäne aus dem Eis.',
      'Rumi griff zum Klebeband. Dann hielt er inne und fragte lieber erst. „Zottel, habe ich ein Loch in den Mond gemacht?“',
      '„Nein, Junge!“, lachte Zottel über Funk. „Unter dem Eis liegt ein Meer. Es sprüht immerzu aus den Spalten und fällt als Schnee herab.“',
      'Aus den Funkgeräten kam Musik, doch Wollinchen versteckte sich. „Ich falle immer hin“, wisperte es.\n„Ich auch“, sagte Rumi. „Das kann ich richtig gut. Halt dich an mir fest!“',
      'Eins, zwei, wusch! Eins, zwei, hoppla! Bald hingen alle aneinander und hüpften und purzelten durch den Glitzerschnee.',
      'Auf dem Heimweg sahen sie, wie etwas Schnee davontrieb und einen zarten Ring um den Saturn bildete. „Ein ganzer Ring“, staunte Rumi, „nur vom Kleckern!“',
      'Rumi klebte die Teekanne, und Dilli schenkte ein. „Der schönste Tanz der Welt! Wer hat ihn erfunden?“, fragte Wollinchen.\nRumi lächelte. „Das war mein Schweif.“',
    ],
  },
];
