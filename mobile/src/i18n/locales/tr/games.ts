import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  "games": {
    "title": "Oyunlar",
    "more": "Başka oyunlar",
    "names": {
      "distance-map": "Uzaklık Haritası",
      "flyby-snap": "Hızı Yakala",
      "space-memory": "Uzay Hafızası",
      "size-stack": "Boy Kulesi",
      "speed-race": "Hız Yarışı",
      "moon-hops": "Ay Zıplaması",
      "shadow-match": "Gölgeyi Bul",
      "star-patterns": "Yıldız Örüntüsü"
    },
    "askGrownUp": "Bir büyüğüne sor",
    "othersOpen": "Hemen oynayabileceğin başka oyunlar da var!",
    "pickGame": "Oyun seç",
    "playAgain": "Yine oyna",
    "won": "Başardın!",
    "rounds": "{{all}} yıldızdan {{done}} tanesi",
    "right": "Doğru!",
    "cheers": {
      "goodTry": "İyi denemeydi!",
      "keepGoing": "Yapabilirsin!"
    },
    "tasks": {
      "biggest": "En büyük hangisi?",
      "smallest": "En küçük hangisi?",
      "sameSize": "Hangisi bununla aynı büyüklükte?",
      "stack": "Kule yap! Önce en büyüğe dokun.",
      "nearest": "Dünya’ya en yakın hangisi?",
      "farthest": "Dünya’ya en uzak hangisi?",
      "ring": "Ay halkasının içinde mi, dışında mı?",
      "map": "Haritayı doldur! Önce en yakına dokun.",
      "fastest": "En hızlı hangisi?",
      "slowest": "En yavaş hangisi?",
      "faster": "Hangisi bundan daha hızlı?",
      "slower": "Hangisi bundan daha yavaş?",
      "podium": "Sıraya diz! Önce en hızlıya dokun.",
      "snap": "Aynı hızdaki kartı yakala!",
      "race": "Yarışı kim kazanacak?",
      "memory": "İki kart çevir. Eşleri bul!",
      "shadows": "Bir misafire, sonra gölgesine dokun.",
      "hops": "Tam misafire kadar zıpla!",
      "pattern": "Sırada ne var?"
    },
    "hints": {
      "bigger": "Büyük misafirin sarı basamağı daha çoktur.",
      "smaller": "Küçük misafirin sarı basamağı daha azdır.",
      "sameSize": "Aynı hayvanı ara.",
      "nearer": "Yakın olanın Ay’ı az, çubuğu kısadır.",
      "farther": "Uzak olanın Ay’ı çok, çubuğu uzundur.",
      "ring": "Yalnızca Ay’dan yakın olanlar içeridedir.",
      "faster": "Hızlı olanın sayısı büyük, çubuğu uzundur.",
      "slower": "Yavaş olanın sayısı küçük, çubuğu kısadır.",
      "snap": "Aynı sayıyı ara.",
      "memory": "Bu ikisinin yerini aklında tut.",
      "shadows": "Kulaklara ve şekle bak.",
      "hops": "Bu fazla uzağa gider. Daha küçüğünü dene.",
      "grows": "Yıldızları say. Her seferinde kaç artıyor?",
      "shrinks": "Yıldızları say. Her seferinde kaç azalıyor?",
      "repeats": "Hayvanları sesli söyle. Sırayla geliyorlar!"
    },
    "cards": {
      "size": "Büyüklük: {{steps}} üzerinden {{step}}",
      "faceDown": "Kart {{number}}",
      "shadow": "Gölge: {{animal}}",
      "stars_one": "{{count, number}} yıldız",
      "stars_other": "{{count, number}} yıldız",
      "hop": "{{moons}} zıpla",
      "inside": "İçinde",
      "outside": "Dışında"
    },
    "carsLegend": "Arabanın kaç katı hızlı",
    "toGo": "{{moons}} kaldı"
  },
  "missions": {
    "title": "Görevler",
    "count": "{{done}}/{{all}} tamam",
    "states": {
      "done": "Tamam",
      "available": "Hazır",
      "tomorrow": "Yarın",
      "locked": "Kilitli"
    },
    "tomorrow": "Yeni görev yarın",
    "locked": "Görevler sırayla!",
    "lockedNote": "Bunu açmak için öncekileri bitir.",
    "complete": "Görev tamam!",
    "toJournal": "Günlüğümü aç",
    "toMissions": "Görevlere git",
    "names": {
      "size-1": "En büyük",
      "size-2": "En küçük",
      "size-3": "Aynı boyda",
      "size-4": "Büyükten küçüğe",
      "distance-1": "En yakın",
      "distance-2": "En uzak",
      "distance-3": "Ay halkası",
      "distance-4": "Yakından uzağa",
      "speed-1": "En hızlı",
      "speed-2": "En yavaş",
      "speed-3": "Hızlı mı, yavaş mı",
      "speed-4": "Hızlıdan yavaşa"
    },
    "themes": {
      "size": "Büyüklük",
      "distance": "Uzaklık",
      "speed": "Hız"
    },
    "facts": {
      "size-1": "En büyük misafir balinadır. Bir dağ kadar büyüktür!",
      "size-2": "En küçük misafir faredir. Bazıları yalnızca bir araba kadardır.",
      "size-3": "Hayvanı, misafirin büyüklüğünü gösterir. İki tilkinin büyüklüğü birbirine yakındır.",
      "size-4": "Her boyda uzay taşı vardır. Küçükler büyüklerden çok daha fazladır.",
      "distance-1": "Ay sayısı ne kadar azsa misafir Dünya’ya o kadar yakındır.",
      "distance-2": "Bazı misafirler 100 Ay’dan daha uzaktan geçer. Güneş daha da uzaktadır!",
      "distance-3": "Çok az misafir Ay’dan daha yakına gelir. Onlar da güvenle geçer.",
      "distance-4": "Uzay çok geniş! Dünya ile Ay’ın arasına yaklaşık 30 Dünya sığar.",
      "speed-1": "Çoğu misafir bir arabadan yüzlerce kat hızlı uçar.",
      "speed-2": "Yavaş bir misafir bile uçaktan hızlıdır.",
      "speed-3": "Büyük olan hep hızlı değildir. Bir fare, bir balinadan hızlı olabilir!",
      "speed-4": "Dünya da hızlı! Güneş’in çevresinde arabanın yaklaşık 1000 katı hızla döner."
    }
  }
};
