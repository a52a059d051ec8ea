import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Komm zurück, Sonne!',
    pages: [
      'Bo, der Bär, konnte im Dunkeln nicht schlafen. „Ich habe keine Angst“, sagte er immer. „Aber mein Kissen schon.“',
      'Eines Abends zog Bo mit Bollerwagen und Papa los, um die Sonne zu holen. „Warte!“, schnaufte er. „Du kriegst auch mein halbes Bett!“',
      'Er lief auf einen Hügel, auf einen höheren Hügel und stellte sich auf die Zehenspitzen. Die Sonne verschwand trotzdem. „Habe ich was Falsches gesagt?“',
      '„Guten Morgen!“, rief jemand kopfüber. Es war Flitzi, die Fledermaus, gerade aufgewacht. „Die Sonne ist nicht weg, die Erde hat sich nur gedreht!“',
      'Flitzi hängte Bos Lampe an einen Ast. „Das ist die Sonne, und dein Kopf ist die Erde. Jetzt dreh dich, ganz langsam.“',
      'Erst war es Tag auf Bos Nase. Dann war es Nacht auf Bos Nase. Aber die Lampe war noch da und wärmte ihm von hinten die Ohren!',
      '„Die Nacht ist nur der Schatten der Erde“, sagte Bo zum Kissen. „Wir müssen uns bloß weiterdrehen.“ Die ganze Nacht fuhren sie mit der Erde Karussell.',
      'Und da war die Sonne! „Gute Nacht“, gähnte Flitzi. „Komm heute Abend mit Papa wieder, dann zeige ich dir die anderen Sonnen.“',
    ],
  },
  {
    title: 'Die anderen Sonnen',
    pages: [
      'Am Abend kam Bo mit Marmeladenglas, Kescher und Papa. „Eine kleine Sonne für den Nachttisch, bitte. Sie ist für mein Kissen.“',
      '„Guten Morgen, such dir eine aus!“, sagte Flitzi und zeigte auf die Sterne.\n„Die Krümel da?“, fragte Bo. „Da ist ja meine Lampe größer!“',
      'Aber ein Krümel ist besser als nichts. Wusch, wusch, wusch machte der Kescher. Bo fing ein Blatt, eine Socke und einen Bären.',
      '„Sterne sind riesige, heiße Sonnen“, sagte Flitzi.\n„Sonnen sind nicht winzig“, brummte Bo.\nDa flog Flitzi mit Bos Lampe davon!',
      'Weit über die Wiese flog die Lampe. Sie sah so klein aus wie ein Apfel, eine Erbse, ein Krümel. „Du hast sie geschrumpft!“, heulte Bo.',
      'Er schnaufte mit Papa den Weg entlang, und da stand seine Lampe, so groß wie immer. „Sie war gar nicht klein“, sagte er langsam. „Sie war nur weit weg.“',
      'Bo sah nach oben. Tausende ferne Sonnen leuchteten dort, jede Nacht, schon sein Leben lang. „Schau, Kissen, jemand hat für uns das Licht angelassen.“',
      'Zu Hause stellte er das Glas so hin, dass die Sterne hindurchschienen. „Drei Sonnen, nur für dich“, sagte er zum Kissen. Dann lächelte er und machte ein ganzes Auge zu.',
    ],
  },
  {
    title: 'Das Monster am Himmel',
    pages: [
      'In der nächsten Nacht sah Bo etwas in den Sternen. Es sah aus wie ein Monster! „Flitzi, mein Kissen möchte, dass es geht“, rief er unter dem Bett hervor.',
      '„Guten Morgen, wie sieht es denn aus?“, fragte Flitzi. Bo malte sieben Sterne und verband sie. Dann malte er Zähne dazu, viele Zähne.',
      'Er setzte sich einen Topf auf den Kopf und marschierte hinaus, Papa gleich hinterher. „Husch!“, piepste Bo. Das Monster huschte nicht.',
      '„Komisch, ich sehe eine Ente“, sagte Flitzi. „Da oben sind keine Striche, nur Sterne. Die Zähne hast du selbst dazugemalt!“',
      'Bo guckte so steil hoch, dass der Topf herunterfiel, und er hielt ihn gegen den Himmel. Vier Sterne für den Topf, drei für den Stiel. Passt!',
      '„Ich habe mich vor einem Topf versteckt!“ Sie fielen um vor Lachen. Dann fanden sie einen Schwan, eine Krone und ein sehr gutes Käsebrot.',
      '„Deinen Topf nennt man den Großen Wagen“, sagte Flitzi. „Mit Tatzen und Nase wird daraus der Große Bär!“ Bo winkte, so von Bär zu Bär.',
      'In dieser Nacht machte er beide Augen zu, fast eine Minute lang. Da schnatterte es leise und höflich. Die Postgans brachte einen verschneiten Brief, nur für Bo!',
    ],
  },
  {
    title: 'Der Stern, der stehen blieb',
    pages: [
      'Der Brief war von Flocke, Bos kleiner Cousine im hohen Norden. „Bitte komm, die Nächte hier sind so lang!“ Bo fragte Papa, und sie packten zusammen den Schlitten.',
      '„Guten Morgen, wo ist denn Norden?“, fragte Flitzi.\n„Ganz einfach, wir folgen einem Stern“, sagte Bo. Er nahm den hellsten, und Papa ließ ihn vorangehen.',
      'Sie liefen stundenlang. Doch der Stern wanderte über den Himmel, und ihre Spur wurde krumm wie eine Banane. Dann ging die Lampe aus.',
      '„Bo, ich glaube, wir haben uns verlaufen“, sagte Flitzi ganz leise. Bos Knie zitterten. Aber er deckte sie auf seinem Kissen zu und sah nach oben.',
      'Er schaute lange, lange hin. Die Erde drehte sich, und alle Sterne schienen im Kreis zu ziehen. Alle bis auf einen, und der war nicht mal der hellste!',
      '„Schau, der Rand von meinem Topf zeigt genau auf ihn!“\n„Der Polarstern!“, rief Flitzi. „Er steht über dem Nordpol, darum bleibt er stehen, wenn wir uns drehen.“',
      'Nacht für Nacht ging Bo voran. Jetzt war ihre Spur so gerade wie Spaghetti. „Die Lampe ist immer noch aus“, sagte Flitzi, doch Bo brauchte sie gar nicht.',
      'Endlich fanden sie ein Häuschen, aus dem das Licht durch alle Ritzen quoll. „Da drin hat jemand Angst im Dunkeln“, sagte Bo. „Ich kann helfen.“',
    ],
  },
  {
    title: 'Gute Nacht, Bo',
    pages: [
      'Die kleine Flocke saß zwischen zwölf Lampen. „Ich habe keine Angst“, sagte sie. „Aber mein Handschuh schon.“',
      '„Ich kenne so ein Kissen“, sagte Bo. Er erzählte dem Handschuh, wie die Erde sich dreht, und von fernen Sonnen und vom Topf. Flocke hörte auch zu.',
      '„Oma sagt, hier tanzt der Himmel, aber ich habe es nie gesehen“, sagte sie. Sie gingen ans Fenster. Bei so vielen Lampen sahen sie nur ihre eigenen Nasen.',
      'Bo holte tief Luft. „Eigentlich hatte nie mein Kissen Angst, sondern ich.“\n„Nein, so was!“, staunte Flitzi, so höflich sie konnte.',
      '„Ich auch“, flüsterte Flocke. Tatze in Tatze machten sie die Lampen aus, klick, klick, klick. Sie gingen hinaus ins Dunkel und warteten.',
      'Ein grünes Band wehte über dem Schnee. Dann kam ein rosa Band. Dann tanzte der ganze Himmel!',
      '„Das Polarlicht!“, sagte Flitzi. „Winzige Teilchen von der Sonne lassen hoch oben die Luft leuchten.“\nBo gähnte: „Dann deckt uns also die Sonne zu.“',
      'Bald schliefen zwei Bären tief und fest im weichen, freundlichen Dunkel. Fast hätte Flitzi Guten Morgen gesagt. Doch sie flüsterte: „Gute Nacht, Bo.“',
    ],
  },
];
