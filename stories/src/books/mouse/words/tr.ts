import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Ay’ı Kim Kemirdi?',
    pages: [
      'Pip o kadar küçüktü ki bir fincanda uyurdu. “Küçücüğüm, önemsizim,” diye iç çekerdi. Ama uğur böceği Benek’le Ay’ı izlemeye bayılırdı.',
      'Ay her gece biraz daha inceldi, incecik kaldı. “Eyvah, Benek!” dedi Pip. “Biri Ay’ı kemiriyor!”',
      'GÜM, GÜM, komşuları Kaptan Geyik feneri ve peyniriyle çıkageldi. “İşte kemirgeni buldum!” diye gürledi.\n“Ben mi?” dedi Pip. Daha bir bezelyeyi bile bitiremiyordu!',
      'Kaptan bir adım daha attı ve tökezledi. Top gibi peyniri karanlık kulübeye yuvarlandı. “Bilerek yaptım,” dedi.',
      'Pip usulca içeri girdi. Fener peynirin arkasında parlıyordu, yalnızca ince bir dilim görünüyordu. “Olamaz, bunu da kemirmişler!”',
      'Parmak ucunda çevresini dolaştı: ince, yarım, yusyuvarlak! “Hepsi buradaymış!” dedi Pip. “Ben yalnızca aydınlık yerini görüyormuşum.”',
      'Pip hemen Kaptan’ın boynuzuna tırmandı. “Ay’ın feneri de Güneş! Ay çevremizde dönerken aydınlık yanını bazen az, bazen çok görüyoruz.”',
      '“Gidip bakalım mı?” dedi Kaptan. Pip koşup annesine sordu, annesi de izin verdi. Roket VUUU diye havalandı, en küçük koltukta da Pip vardı!',
    ],
  },
  {
    title: 'Kocaman Bir Zıplayış',
    pages: [
      'Ay sapasağlamdı, tek bir diş izi bile yoktu. Pip minik kaskını takıp aşağı indi.\n“Ünlü ilk adımımı izle!” dedi Kaptan telsizden.',
      'HOOP! Havalandı, takla attı, boynuzlarının üstüne toza saplandı. “Bilerek yaptım,” dedi.',
      'Üstelik merdiveni de devirmişti. “Zıpla da ipi getir, Pip!”\n“Yapamam,” dedi Pip, “ben saksıya bile zıplayamam ki!”',
      'Göstermek için azıcık sıçradı. Yükseldi, yükseldi, sonra yavaş yavaş indi. “Bunu kim yaptı?” diye ciyakladı.',
      '“Sen yaptın!” dedi Kaptan. “Ay bizi Dünya kadar güçlü çekmez. Burada altı kat yükseğe zıplarsın!”',
      'Pip dizlerini büktü, kuyruğunu salladı. Kaptan’ın çizmelerini aşıp ta kapıya kadar uçtu. “YUPPİİİ!”',
      'İp aşağı indi, Pip düğmeye bastı, Kaptan PIT diye çıkıverdi! “Küçük bir fare için hiç fena değil,” diye düşündü Pip.',
      'Akşam yemeğinde koca bir bezelyeyi bitirdi. Sonra pencereden baktı. “Kaptan, Ay neden çorba kâseleriyle dolu?”',
    ],
  },
  {
    title: 'Dev Kayanın Peşinde',
    pages: [
      '“O kâselere krater denir,” dedi Kaptan. “Onları çok çok eskiden uzaydan gelen kayalar açtı. Haydi en büyük kayayı eve götürelim!”',
      'Görebildikleri en geniş kratere gittiler. “Dev çukurun kayası da dev olur,” dedi Kaptan. Yanında dev bir römork getirmişti.',
      'Bakmak için kenardan eğildi. Biraz daha eğildi. “Bile-e-erek yaptı-ı-ım!”',
      'Dipte sağa baktı, sola baktı, çizmesinin altına baktı. Dev kaya hiçbir yerde yoktu. Kaptan’ın kulakları bile sarktı.',
      'Pip bir toz topağını hızla yere attı. Topak dağıldı, kendinden çok daha büyük bir çukur bıraktı. “Kaptan, küçük bir şey aramalıyız!”',
      'İyice eğildi, ancak bir farenin bakacağı yere baktı. Tozun içinde bir şey parladı. Bu bir uzay kayası kırıntısıydı!',
      '“Kaya, kraterinden çok küçükmüş ama öyle hızlıymış ki ufalanmış,” dedi Pip.\n“Demek küçükler de büyük iz bırakıyor,” dedi Kaptan.',
      'Minicik kırıntıyı dev römorka koyup yola çıktılar. HOP! Kaptan’ın kaskında sallanan şeyi kimse görmedi.',
    ],
  },
  {
    title: 'En Sessiz Çığlık',
    pages: [
      'Kaptan Geyik bağıra bağıra Bezelye Şarkısı’nı söylüyordu. Birden Pip’in telsizi sustu. Kaptan’ın ağzı oynuyor ama ses gelmiyordu!',
      '“Antenin düştü!” diye bağırdı Pip. Kaptan çıt bile duymadı. Sesi taşıyacak bir şey gerekir, Ay’da ise hava yoktur.',
      'Pip kaşıkla çorba tenceresine vurdu. Ne bir tangırtı çıktı, ne bir tıngırtı.',
      'Parmağıyla gösterdi, el salladı, kulaklarını oynattı. Kaptan bunu dans sandı. O da oynamaya başladı.',
      'Sonunda sessizliği fark etti. Seslendi, seslendi ama yanıt gelmedi. Koskoca Kaptan yere oturdu, kendini küçücük hissetti.',
      'Pip bu duyguyu çok iyi bilirdi. Zıpladı, kaskını onun kaskına dayadı. TIK!',
      'Ses, kaskları titretip içeri geçmişti! “Ben buradayım,” dedi Pip. Kaptan bu minik sesten güzelini hiç duymamıştı.',
      'Pip telsizi kaşıkla onardı. “Bunu bilerek yapmadım,” dedi Kaptan usulca. “Tepeye gel Pip, sana bir sürprizim var.”',
    ],
  },
  {
    title: 'Küçük Mavi Misket',
    pages: [
      'Pip tepeye çıkınca kara gökte mavi bir şey gördü. “Bu misketi kim düşürmüş?” diye sordu.\n“O, bizim Dünyamız,” dedi Kaptan.',
      'Pip bir patisini kaldırdı, koca Dünya arkasına saklandı. Bütün denizler, bütün dağlar, biri hariç bütün geyikler!',
      '“Buradan ne kadar küçük görünüyor,” diye fısıldadı. “O da benim gibi önemsiz mi?”',
      'Tam o sırada telsiz cızırdadı. “Pip, ben Benek! Fincanın bomboş, bütün bahçe seni özledi.”',
      'Pip bir daha baktı. Benek de sevdiği her şey de o misketin üstündeydi. “Küçücük,” dedi, “ama her şeyden önemli!”',
      'Eve doğru uçtular, misket büyüdükçe büyüdü. “Beni tozdan çıkardın, kayamı buldun, telsizimi onardın,” dedi Kaptan.',
      'Kendi altın yıldızını ona verdi. “Pip, bütün yolculuğu sen kurtardın!”\nPip dimdik durdu. “Eh,” dedi, “bilerek yaptım.”',
      'O gece Pip, incecik ama sapasağlam Ay’ın altında Benek’e sokuldu. Yine eskisi kadar küçüktü. Ve bu boy ona tam geliyordu.',
    ],
  },
];
