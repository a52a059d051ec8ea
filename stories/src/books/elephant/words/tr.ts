import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Kırıntılar Kime Kaldı?',
    pages: [
      'Ela her şeyi biriktirirdi: düğmeleri, kaşıkları, tek kalmış çorapları, hatta simitlerin deliklerini! “Hop, torbaya!” diye şarkı söylerdi.',
      'Bir gün torbasına çizgili bir kabuk attı. “Öhöm,” dedi kabuk. Bu, keşiş yengeci Kıskaç’tı; tek bir eşyası vardı, o da sırtındaydı.',
      'O gece Ela göğe baktı ve bağırdı: “Benim hiç gezegenim yok!”\n“Torbaya sığmaz,” dedi Kıskaç.',
      'Çörek günü geldi ama Ela hâlâ üzgündü. Hipo Teyze hamur parçalarından sekiz çörek yaptı. “Gezegenler de böyle oluştu, parçalar birbirine yapışa yapışa.”',
      'Ela artan kırıntıları topladı, tabii ki saklamak için. Sonra birden durdu. “Teyze, gezegenler oluşunca kırıntılar kime kaldı?”',
      '“Kimseye!” diye güldü teyzesi. “Birçoğu Mars ile Jüpiter’in arasında, hâlâ Güneş’in çevresinde dönüyor. Bu artan kayalara asteroit denir.”',
      'Gezegen kırıntıları! Hem de kimse toplamamış! Ela boyalarını, teyzesinin merdanesini ve yüz yedek torba aldı, roket VUUUŞ diye havalandı.',
      'Mars’ın çok ötesinde, gezegenler kadar yaşlı, minicik bir kırıntı buldu. “Hop, torbaya!” diye fısıldadı.\n“Öhöm,” dedi torba.',
    ],
  },
  {
    title: 'Buldum Seni!',
    pages: [
      'Ela evde saklambacı hep kazanırdı. O kadar çok eşyası vardı ki onu kimse bulamazdı. Bir keresinde kendi doğum günü pastasını bile kaçırdı.',
      '“Asteroit kuşağı saklanacak kayalarla DOLU,” dedi Kıskaç’a. “Posterimde öyle. Ona kadar say, sakın bakma!”',
      'İpini bağlayıp dışarı süzüldü. Solda kaya yok, sağda kaya yok, hiçbir yerde kaya yok!\n“Buldum seni,” dedi Kıskaç telsizden.',
      'Ela gezegen kırıntısının arkasına saklandı.\n“Öhöm,” dedi Kıskaç. “Bu kırıntının kulakları var.”',
      'Ela tortop olup kaya taklidi yaptı.\n“Ela’yı gördünüz mü?” diye sordu Kıskaç.\n“Görmedim,” dedi asteroit.',
      'Sonunda teleskopla bir benek buldu. Ay Dünya’ya ne kadar uzaksa, ondan da uzaktı! “Kuşak neredeyse bomboş! Kıskaç, bir milyona kadar sayabilir misin?”',
      '“Hayır,” dedi Kıskaç. “Buldum seni.”\nEla yine kaybetmişti. Peki içi neden sıcacıktı? “Beni daha önce kimse bulmamıştı,” dedi. “Bir daha!”',
      'Ela yeni bir poster yaptı: tek bir benek, bol bol boşluk. Günlerce uçtular. Gerçek benek büyüdü, büyüdü ve dev bir… kemik mi oldu?',
    ],
  },
  {
    title: 'Gezegen Nasıl Yapılır?',
    pages: [
      'O kemik, dağ kadar bir asteroitti. “Gezegenler yuvarlak olur, demek ki bu daha bitmemiş,” dedi Ela. “Ben bitiririm, sonra da BENİM olur!”',
      'Onu hamur gibi yoğurdu. Teyzesinin merdanesiyle üstünden geçti. “Çörek oldu mu?” diye sordu soluk soluğa.\n“Hâlâ kemik,” dedi Kıskaç.',
      '“YUVARLAK olsana!” diye bağırdı Ela ve ayağını yere vurdu. Bir anda ipinin ta ucuna kadar yükseldi. Asteroit onu neredeyse hiç çekmiyordu.',
      'Öyle yavaş indi ki Kıskaç o arada yemeğini yedi. “Dünya çok daha güçlü çekiyor,” diye söylendi Ela. “Bu kaya bir üzümü bile ezemez.”',
      'Birden gözleri parladı. “Gezegenleri kimse yoğurmuyor! Öyle güçlü çekiyorlar ki kendiliğinden top oluyorlar. Küçüklerin gücü yetmiyor, yamru yumru kalıyorlar!”',
      'Ela tam ortadaki çukura kondu. Burası hamak gibi rahattı. “Sakın hiçbir yerini değiştirme,” dedi.\n“Öyle bir niyetim yoktu,” dedi Kıskaç.',
      'Ela kemiği olduğu gibi bıraktı ve boyalarını çıkardı. Koca dağ tek sayfaya sığdı! “Hop, torbaya!” dedi neşeyle.',
      'Haftalarca asteroit çizdi: bir patates, bir yer fıstığı, bir topaç.\n“Öhöm, kâğıt lekelenmiş,” dedi Kıskaç.\n“Hayır, bak! Yanında gerçekten bir nokta var!”',
    ],
  },
  {
    title: 'Kıskaç Nerede?',
    pages: [
      'O nokta, büyük kayanın yanındaki küçük bir kayaydı. Ela ikisini üç kez çizdi, Kıskaç da küçüğünün üstüne yattı. “Sakın beni toplama,” diye esnedi.',
      'Ela büyük asteroitte çakıl aramaya başladı. “Hop, torbaya! Hop, torbaya!” Saatlerce başını kaldırmadı.',
      'Bir de baktı ki küçük kaya yok. Kıskaç da yok! “Kıskaç?” diye seslendi ama telsizden çıt çıkmadı.',
      'Torbayı ters çevirdi, çünkü Kıskaç hep oradan çıkardı. Bütün hazineleri ortalığa saçıldı. Tek bir “Öhöm” için hepsini verirdi.',
      'Derken resimlerini gördü: Nokta önce burada, sonra şurada, sonra oradaydı. “Asteroidin çevresinde dönüyor! Bu bir uydu, uydular da geri gelir!”',
      'Ela arkasını dönüp bekledi. Küçük uydu öbür yandan yavaş yavaş doğdu. “Öhöm,” dedi telsiz, “ben yokken bir şey kayboldu mu?”',
      '“Evet, sen!” dedi Ela ve ona sarıldı. Hep bir uydusu olsun isterdi ama bunu asteroidinin yanında bıraktı. Çünkü dostlar ayrılmaz.',
    ],
  },
  {
    title: 'Bir Tek Sen',
    pages: [
      'En sonda kuşağın en büyüğü Ceres vardı. Çörek gibi yusyuvarlaktı!\n“Bir cüce gezegen,” dedi Kıskaç.\n“GEZEGEN Mİ?” dedi Ela, hortumu kıpır kıpır.',
      'Bir kraterde bembeyaz tuzlar elmas gibi parlıyordu. Ela haftalardır torbaya tek taş atmamıştı. “Yalnızca bir kaşık,” diye fısıldadı.',
      'Yüz torba sonra durdu.\n“Kaşık da büyükmüş,” dedi Kıskaç.',
      'Ağır roket pıf dedi ve yerine oturdu. “Eyvah,” dedi Ela. “Ceres top olacak kadar güçlü çekiyor. Şimdi de o BİZİ biriktiriyor!”',
      'Ela kazdığı gri, sönük çukura baktı. Tuz, onun olmadan önce ne güzeldi! Bir torba, on torba derken doksan dokuz torbayı geri boşalttı.',
      'En son torbayı kaldırdı.\n“Öhöm,” dedi torba.\nEla ona sımsıkı sarıldı. “Bu benimle geliyor.” Onlar eve uçarken Ceres herkes için parlıyordu.',
      'Ela bütün eşyalarını dağıttı, kırıntı da teyzesine kaldı. Artık resimlere yer vardı ama saklanacak yer yoktu.\n“Buldum seni!” dedi teyzesi. “Pasta ister misin?”',
      'Gün batarken torba bomboştu. Ela ilk kez izin istedi: “Hep benimle kalır mısın?”\n“Öhöm,” dedi Kıskaç torbaya tırmanarak. “Ben SENİ koleksiyonuma çoktan kattım.”',
    ],
  },
];
