import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Kırıntılar Kime Kaldı?',
    pages: [
      'Ela her şeyi biriktirirdi: düğmeleri, kaşıkları, tek kalmış çorapları, hatta simitlerin deliklerini! “Hop, torbaya!” diye şarkı söylerdi.',
      'Bir gün torbasına çizgili bir kabuk attı. “Öhöm,” dedi kabuk. Bu, keşiş yengeci Kıskaç’tı; tek bir eşyası vardı, o da sırtındaydı.',
      'O gece Ela göğe baktı ve bağırdı: “Benim hiç gezegenim yok!” “Torbaya sığmaz,” dedi Kıskaç.',
      'Çörek günü geldi ama Ela hâlâ üzgündü. Hipo Teyze hamur parçalarından sekiz çörek yaptı. “Gezegenler de böyle oluştu, parçalar birbirine yapışa yapışa.”',
      'Ela artan kırıntıları topladı, tabii ki saklamak için. Sonra birden durdu. “Teyze, gezegenler oluşunca kırıntılar kime kaldı?”',
      '“Kimseye!” diye güldü teyzesi. “Birçoğu Mars ile Jüpiter’in arasında, hâlâ Güneş’in çevresinde dönüyor. Bu artan kayalara asteroit denir.”',
      'Gezegen kırıntıları! Hem de kimse toplamamış! Ela kepçesini, boyalarını ve yüz yedek torbasını aldı, roket VUUUŞ diye havalandı.',
      'Mars’ın çok ötesinde, gezegenler kadar yaşlı, minicik bir kırıntı buldu. “Hop, torbaya!” diye fısıldadı. “Öhöm,” dedi torba.',
    ],
  },
  {
    title: 'Bir Torba Dolusu Hiç',
    pages: [
      'Ela’nın posterinde asteroit kuşağı, bezelye tenceresi gibi tıklım tıklımdı. “Milyonlarca kaya!” dedi Ela. “Öğlene kadar hepsini toplarım.”',
      'Kaskını taktı, ipini bağladı, kepçesini uzattı. “Bir, iki, üç, YAKALA!” diye seslendi telsizden.',
      'Sola salladı: hiç. Sağa salladı, baş aşağı salladı: biraz daha hiç. “Ne güzel bir hiç koleksiyonun oldu,” dedi Kıskaç.',
      'Sonunda küçük, çizgili bir şey yakaladı! “Hop, torbaya!” diye sevindi Ela. “Öhöm,” dedi o şey.',
      '“Biri hepsini almış,” diye burnunu çekti Ela. “Hayır, posterin yanlış,” dedi Kıskaç. “Kuşak öyle büyük ki kayalar birbirinden çok ama çok uzakta.”',
      'Ela bir bacağını uzattı ve hiçbir şey devrilmedi. Evde buna hiç yer olmazdı! Döne döne, hayatının ilk dansını yaptı.',
      'Dans bir türlü torbaya girmedi. “Onu aklında saklayacaksın,” dedi Kıskaç. Günler sonra pencerenin önünden bir şey geçti: dev bir… kemik mi?',
    ],
  },
  {
    title: 'Küçük ve Yamru Yumru',
    pages: [
      'O kemik, dağdan bile büyük bir asteroitti! “Şekli yanlış,” dedi Ela. Taş kutusunun delikleri yuvarlaktı, o da yuvarlak taş istiyordu.',
      'Haftalar geçti; bir patates, bir yer fıstığı, bir de topaç buldular. Hepsi asteroitti. “Olmaz, olmaz, OLMAZ!” dedi Ela.',
      '“Büyük gök cisimleri güçlü çekimleriyle kendilerini sıkıştırıp yuvarlaklaşır,” dedi Kıskaç. “Küçüklerin çekimi azdır, onlar yamru yumru kalır.”',
      '“Ben küçük, yamru yumru şeyleri istemiyorum!” diye bağırdı Ela. “Öhöm,” dedi Kıskaç usulca. Küçük, yamru yumru kabuğuna çekildi.',
      'Ela kabuğu tıklattı ama Kıskaç çıkmadı. Özür dilemek için onun yusyuvarlak bir resmini çizdi. Resim hiç kimseye benzemedi.',
      'Bu kez her çıkıntıyı tek tek çizdi. “Yumrularını seviyorum, seni Kıskaç yapan onlar.” Kabuktan iki göz uzandı: “Birini unutmuşsun.”',
      'Sonra bütün asteroitleri çizdiler, hiçbiri ötekine benzemiyordu. Kemik bile tek sayfaya sığdı! “Bak,” dedi Ela, “şunun yanındaki nokta ne?”',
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
    title: 'Saklanacak Tek Şey',
    pages: [
      'En sonda Ceres vardı: kuşağın en büyüğü, öyle büyük ki yusyuvarlak. “O bir cüce gezegen,” dedi Kıskaç. “GEZEGEN Mİ?” diye bağırdı Ela.',
      'Cüce gezegen bile torbaya sığmazdı. Ama bir kraterin içinde bembeyaz bir şey parlıyordu. “Elmaslar!” dedi Ela ve hortumu kıpır kıpır oldu.',
      'Kıskaç yakından baktı. “Bu tuz! Ceres’in derinlerinden tuzlu su çıkmış, su uçup gitmiş, geriye bu kalmış.”',
      '“Tuzlu su,” dedi yeniden, “tıpkı benim kumsalımdaki gibi.” Evini öyle özlemişti ki “Öhöm” bile demedi.',
      'Yüz torbayı doldurmak haftalar sürerdi. Ela bir tuza baktı, bir Kıskaç’a, sonra küreğini bıraktı. “Tuz burada parlasın. Biz eve dönüyoruz.”',
      'Ela evde hazinelerini dağıttı, gezegen kırıntısı da teyzesine kaldı. “Peki sana ne kaldı?” diye sordu teyzesi. “Hikâyeler!” dedi Ela ve hepsini anlattı.',
      'Gün batarken torba bomboştu. “Keşke tek bir şey hep benimle kalsa,” dedi Ela. “Öhöm,” dedi Kıskaç torbaya tırmanarak, “dostlar hep kalır.”',
    ],
  },
];
