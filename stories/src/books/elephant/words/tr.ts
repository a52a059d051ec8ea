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
      'Gezegen kırıntıları! Hem de kimse toplamamış! Ela boyalarını, teleskobunu ve yüz torba aldı. Kıskaç da atladı, roket VUUUŞ diye havalandı.',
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
    title: 'Bil Bakalım, Teyze!',
    pages: [
      'O kemik, dağ kadar bir asteroitti. “Teyzem bunu mutlaka görmeli!” dedi Ela. “Hop, torbaya!”',
      'Çekti, çekiştirdi. Torba ancak küçücük bir tümseğe geçti.\n“Artık bir şapkası var,” dedi Kıskaç.',
      'Ela da telsizle evi aradı. “Teyze, dev bir kemik buldum!”\n“Yerine bırak, canım,” dedi teyzesi. “Zavallı dev köpek onu arıyordur.”',
      'Haftalar sonra Ela yine aradı. “Şimdi de bir patatesle bir yer fıstığı buldum!”\n“Ne güzel,” dedi teyzesi. “Pazarda mısın?”',
      '“Bunlar KAYA, teyze!”\n“Çöreklerim gibi yuvarlak mı?”\n“Hayır, yalnızca büyük gök cisimleri kendini çekip top yapabilir. Küçükler şekil şekil olur!”',
      '“Bak, BÖYLE!” dedi Ela ve eğilip bükülüp yer fıstığı oldu.\n“Öhöm, seni göremiyor,” dedi Kıskaç. Ona bir boya kalemi uzattı.',
      'Koca dağ tek sayfaya, sayfa da torbaya sığdı! “Teyze, HEPSİNİ eve getiriyorum!”\n“Aman aman,” dedi teyzesi. “Ben kanepeyi çekeyim.”',
      'Ela her tuhaf kayayı çizdi, hepsini de yerinde bıraktı.\n“Öhöm, kâğıt lekelenmiş,” dedi Kıskaç.\n“Hayır, bak! Yanında gerçekten bir nokta var!”',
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
      'Bir kraterde bembeyaz tuzlar elmas gibi parlıyordu. Ela küçük uydudan beri torbaya hiçbir şey atmamıştı. “Yalnızca bir kaşık,” diye fısıldadı.',
      'Yüz torba sonra durdu.\n“Kaşık da büyükmüş,” dedi Kıskaç ve kestirmek için son torbaya girdi.',
      'Ağır roket pıf dedi ve yerine oturdu. “Eyvah,” dedi Ela. “Ceres top olacak kadar güçlü çekiyor. Şimdi de o BİZİ biriktiriyor!”',
      'Ela kazdığı gri, sönük çukura baktı. Tuz, onun olmadan önce ne güzeldi! Bir torba, on torba derken doksan dokuz torbayı geri boşalttı.',
      'En son torbayı kaldırdı.\n“Öhöm,” dedi torba.\nEla ona sımsıkı sarıldı. “Bu benimle geliyor.” Onlar eve uçarken Ceres herkes için parlıyordu.',
      'Ela bütün eşyalarını dağıttı, kırıntı da teyzesine kaldı. Artık resimlere yer vardı ama saklanacak yer yoktu.\n“Buldum seni!” dedi teyzesi. “Pasta ister misin?”',
      'Gün batarken torba bomboştu. Ela ilk kez izin istedi: “Hep benimle kalır mısın?”\n“Öhöm,” dedi Kıskaç torbaya tırmanarak. “Ben SENİ koleksiyonuma çoktan kattım.”',
    ],
  },
];
