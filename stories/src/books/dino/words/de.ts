import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi macht den Saturn kaputt',
    pages: [
      'Rumi war groß, und Rumi war lieb. Doch wohin er auch ging, sein Dinoschwanz kam mit. Wusch! „Hoppla“, sagte Rumi. „Das war mein Dinoschwanz.“',
      '„Und das war meine Teekanne“, sagte Ente Dilli. „Kopf hoch! Wir fliegen zu den Ringen des Saturn.“ Rumi versprach, nichts kaputt zu machen.',
      'Von Weitem sahen die Ringe so glatt aus wie ein Porzellanteller. „Oje“, sagte Rumi. „Mit Tellern habe ich kein Glück.“',
      'Er setzte den Helm auf und stieg rückwärts aus der Rakete. Langsam, ganz langsam, beide Augen fest zu. Wusch!',
      'Als er hinsah, waren überall Scherben. „Dilli!“, rief er ins Funkgerät. „Ich habe den Saturn kaputt gemacht!“',
      'Rumi holte das Klebeband. Er klebte Eis an Eis und Eis an Zacken und Zacken an Rumi. „Nur noch zig Millionen“, schniefte er.',
      '„Rumi, die waren schon vorher so!“, sagte Dilli. „Die Ringe bestehen aus Eisstücken. Manche sind klein wie Zuckerkörner, manche groß wie Häuser.“',
      '„Lauter Stücke, und trotzdem schön“, flüsterte Rumi. Da sang das Funkgerät: „Kommt zum Schneetanz!“ Rumi schluckte, doch sein Dinoschwanz wedelte schon.',
    ],
  },
  {
    title: 'Platz für Rumi',
    pages: [
      'Rumi musste tanzen lernen. Eins, zwei, wusch! „Hoppla, das war mein Dinoschwanz.“ „Hab ich gemerkt“, sagte der Sockenkorb.',
      'Draußen ging es nicht besser. „Verzeihung, Eis. Verzeihung, anderes Eis.“ Rumi seufzte: „Ich bin für überall zu groß.“',
      'Dilli flog die Rakete über die Ringe. „Siehst du den schwarzen Strich? Das ist eine Lücke. Tanz dort!“ „Dort?“, fragte Rumi. „Die ist dünn wie eine Nudel!“',
      'Also machte Rumi sich klein. Er zog den Bauch ein und verschnürte sich mit einer Schleife. „Wie sehe ich aus?“ „Wie ein besorgtes Päckchen“, sagte Dilli.',
      'Sie flogen hinab. Die Nudel wurde breit wie eine Straße, dann breit wie ein Meer. „Sag Bescheid, wenn die enge Stelle kommt“, piepste Rumi.',
      '„Wir sind mittendrin!“, lachte Dilli über Funk. „Sie sieht nur von Weitem dünn aus. In diese Lücke passt unser ganzer Mond!“',
      'Weg mit der Schleife! Rumi streckte sich, drehte sich, wirbelte herum und stieß nirgends an. „Ich bin gar nicht zu groß. Ich brauche nur Platz!“',
      'Sie tanzten, bis die Zehen müde waren. Da kam ein seltsamer Ton aus dem Funkgerät. „Dilli“, fragte Rumi, „hat der Saturn gerade Mäh gesagt?“',
    ],
  },
  {
    title: 'Der sanfte Hirte',
    pages: [
      'Es war Hütehund Zottel, mit drei Lämmern auf dem Weg zum Schneetanz. „Hat den ganzen Tag gedauert, sie aufzureihen“, brummte er. Rumi drehte sich zum Winken um.',
      'Wusch! Ein Lamm flog rauf, ein Lamm flog runter, und das kleine Knöpfchen flog rundherum. „Hoppla“, sagte Rumi. „Das war mein Dinoschwanz.“',
      '„Ich hole sie!“ Rumi sauste, Rumi schnappte. Doch je schneller er sie jagte, desto schneller flogen sie davon.',
      '„Sachte, Junge. Schau dir einen echten Hirten an“, sagte Zottel. „Die Maultasche da?“, fragte Rumi. „Die Maultasche ist ein Mond und heißt Pan.“',
      '„Pan schnappt nie zu. Seine Schwerkraft zupft nur ein bisschen am Eis, wenn er vorbeizieht. So bleibt sein Weg frei und der Rand ordentlich.“',
      'Also spielte Rumi Mond. Langsam und sanft schwebte er vorbei, wieder und wieder. Ein Lamm folgte ihm, dann zwei, dann drei.',
      '„Ich habe Schwerkraft!“, flüsterte Rumi. „Du bist grün“, sagte Zottel. „Sie halten dich für Salat.“',
      '„Du bist ein sanfter Hirte“, sagte Knöpfchen. Das wollte Rumi gleich Dilli erzählen. Doch Dilli schaute ganz still zu einem orangen Mond.',
    ],
  },
  {
    title: 'Ein Teich für Dilli',
    pages: [
      'Dilli vermisste ihren Teich. „Der orange Mond ist Titan. Dort gibt es Seen“, seufzte sie. „Dann gehen wir schwimmen!“, sagte Rumi.',
      'Sie sanken durch den orangen Dunst. Da lag ein See, glatt wie ein Spiegel. „Wer zuletzt drin ist, ist eine lahme Ente!“, rief Dilli.',
      'Rumi erwischte sie gerade noch. „Schau, das ist kein Wasser! Das ist Methan, und es ist viel, viel kälter als Eiscreme.“',
      'Dicke Tropfen fielen langsam herab. Sogar der Regen war aus Methan. „So viele Seen“, schniefte Dilli, „und keiner für Enten.“',
      'Rumi wollte sie trösten und stolperte. Plumps! Direkt vor seiner Nase lag ein Kiesel. „Hallo“, sagte er. „Du bist ja gar kein Stein. Du bist gefrorenes Wasser!“',
      '„Dinoschwanz“, sagte Rumi, „ich brauche dich.“ Wusch, wusch, wusch! Der fegte die Wanne voller Kiesel, und Rumi schrubbte sie in der warmen Rakete blank.',
      'Tropf, tropf, die Kiesel schmolzen. „Ein Teich! Wer war das?“, rief Dilli. „Mein Dinoschwanz und ich“, sagte Rumi. „Mit Absicht!“',
      'In dieser Nacht schlief Dilli in ihrem Teich. Nur Rumi war noch wach. „Morgen ist der Schneetanz“, flüsterte er. „Bist du bereit, da hinten?“',
    ],
  },
  {
    title: 'Der Schneetanz',
    pages: [
      'Getanzt wurde auf Enceladus, einem kleinen Mond, weiß wie Zuckerguss. „Mein Bauch ist ganz wackelig“, sagte Rumi. „Prima“, sagte Dilli. „Der tanzt schon.“',
      'Auf so einem kleinen Mond wird jeder Schritt zum Riesensprung. Rumi flog hoch und landete auf dem Po. Hinter ihm stieg eine riesige weiße Fontäne aus dem Eis.',
      'Rumi griff zum Klebeband. Dann hielt er inne und fragte lieber erst. „Zottel, habe ich ein Loch in den Mond gemacht?“',
      '„Nein, Junge!“, lachte Zottel über Funk. „Unter dem Eis liegt ein Meer. Es sprüht immerzu aus den Spalten und fällt als Schnee herab.“',
      'Aus den Funkgeräten kam Musik, doch Knöpfchen versteckte sich. „Ich falle immer hin“, wisperte es. „Ich auch“, sagte Rumi. „Das kann ich richtig gut. Halt dich fest!“',
      'Eins, zwei, wusch! Eins, zwei, hoppla! Bald hingen alle aneinander und hüpften und purzelten durch den Glitzerschnee.',
      'Auf dem Heimweg sahen sie, wie etwas Schnee davontrieb und einen zarten Ring um den Saturn bildete. „Ein ganzer Ring“, staunte Rumi, „nur vom Kleckern!“',
      'Rumi klebte die Teekanne, und Dilli schenkte ein. „Der schönste Tanz der Welt! Wer hat ihn erfunden?“, fragte Knöpfchen. Rumi lächelte. „Das war mein Dinoschwanz.“',
    ],
  },
];
