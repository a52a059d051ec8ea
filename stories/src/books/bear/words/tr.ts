import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Geri Dön, Güneş!',
    pages: [
      'Ayı Bo karanlıkta uyuyamazdı. “Ben korkmuyorum ki,” derdi hep. “Yastığım korkuyor.”',
      'Bir akşam Bo, Güneş’i eve getirmek için el arabasını ve babasını alıp yola çıktı. “Bekle!” dedi nefes nefese. “Yatağımın yarısı senin olsun!”',
      'Bir tepeye çıktı, daha yüksek bir tepeye çıktı, sonra da parmak uçlarında yükseldi. Güneş yine de kayboldu. “Yanlış bir şey mi dedim?”',
      '“Günaydın!” dedi baş aşağı bir ses. Bu, yeni uyanan yarasa Pırpır’dı. “Güneş gitmedi ki şaşkın, Dünya dönünce arkamızda kaldı!”',
      'Pırpır, Bo’nun lambasını bir dala astı. “Bu Güneş, senin kafan da Dünya. Şimdi yavaş yavaş dön.”',
      'Önce Bo’nun burnunda gündüz oldu. Sonra Bo’nun burnunda gece oldu. Ama lamba hâlâ oradaydı, kulaklarının arkasını ısıtıyordu!',
      '“Demek gece, Dünya’nın gölgesiymiş,” dedi Bo yastığına. “Dönmeye devam etsek yeter.” Bütün gece koca Dünya’yla birlikte döndüler.',
      'Ve işte Güneş! “İyi geceler,” diye esnedi Pırpır. “Hava kararınca babanla gel, sana öteki güneşleri göstereyim.”',
    ],
  },
  {
    title: 'Öteki Güneşler',
    pages: [
      'O gece Bo, bir reçel kavanozu, bir ağ, bir de babasını getirdi. “Başucuma küçük bir güneş lütfen. Yastığım için.”',
      '“Günaydın, seç beğen!” dedi Pırpır, yıldızları göstererek.\n“Şu kırıntılar mı?” dedi Bo. “Benim lambam bile daha büyük!”',
      'Yine de bir kırıntı, hiç yoktan iyiydi. Vın, vın, vın etti ağ. Bo bir yaprak, bir çorap, bir de ayı yakaladı.',
      '“Yıldızlar kocaman, çok sıcak güneşlerdir,” dedi Pırpır.\n“Güneş minicik olmaz,” dedi Bo.\nPırpır da Bo’nun lambasını kaptığı gibi uçtu!',
      'Lamba çayırın üstünde uzaklaştı. Önce elma kadar göründü, sonra bezelye, sonra kırıntı kadar. “Onu küçülttün!” diye bağırdı Bo.',
      'Babasıyla patikada koştu, koştu, bir de baktı ki lambası eskisi kadar büyük. “Küçük değilmiş,” dedi yavaşça. “Sadece uzaktaymış.”',
      'Bo başını kaldırdı. Binlerce uzak güneş, doğduğundan beri her gece orada parlıyordu. “Bak Yastık, biri ışıkları bizim için açık bırakmış.”',
      'Evde kavanozu pencereye koydu, yıldızlar içinde parladı. “Üç güneş, hepsi senin,” dedi yastığına. Sonra gülümsedi ve bir gözünü tamamen kapadı.',
    ],
  },
  {
    title: 'Gökteki Canavar',
    pages: [
      'Ertesi gece Bo, yıldızlarda bir şekil gördü. Kuyruğu da vardı! “Pırpır, yastığım şu canavarın gitmesini rica ediyor,” diye seslendi yatağın altından.',
      '“Günaydın, neye benziyor?” diye sordu Pırpır. Bo yedi yıldız çizip birleştirdi. Sonra diş ekledi, bir sürü diş.',
      'Kafasına koca bir cezve geçirip dışarı yürüdü, babası da peşinden. “Kışt!” dedi Bo incecik bir sesle. Canavar hiç oralı olmadı.',
      '“Tuhaf, ben ördek görüyorum,” dedi Pırpır. “Yukarıda çizgi yok Bo, yalnız yıldızlar var. Dişleri sen ekledin!”',
      'Bo yukarı bakarken cezve başından düştü, o da alıp göğe tuttu. Dört yıldız cezveye, üç yıldız sapına. Tıpatıp uydu!',
      '“Meğer bir cezveden saklanıyormuşum!” Gülmekten yerlere yattılar. Sonra bir kuğu, bir taç, bir de nefis bir sandviç çizdiler.',
      '“Senin cezvene Büyük Kepçe de derler,” dedi Pırpır. “Pati ve burun eklersen Büyük Ayı olur!” Bo, ayıdan ayıya bir selam yolladı.',
      'O gece iki gözünü de neredeyse bir dakika kapadı. Derken biri camı kibarca tıklattı. Postacı kaz, Bo’ya karlı bir mektup getirmişti!',
    ],
  },
  {
    title: 'Yerinde Duran Yıldız',
    pages: [
      'Mektup, Bo’nun ta kuzeydeki küçük kuzeni Pamuk’tandı. “Ne olur gel, burada geceler çok uzun!” Bo babasına sordu, kızağı birlikte yüklediler.',
      '“Günaydın, kuzey ne tarafta?” diye sordu Pırpır.\n“Kolay, bir yıldızı izleriz,” dedi Bo. En parlağını seçip öne geçti, babası da arkasından yürüdü.',
      'Saatlerce yürüdüler. Ama yıldız gökte yavaş yavaş yer değiştirdi, izleri de muz gibi kıvrıldı. Sonra lamba söndü.',
      '“Bo, galiba kaybolduk,” dedi Pırpır kısık bir sesle. Bo’nun dizleri titriyordu. Yine de onu yastığına yatırıp üstünü örttü ve göğe baktı.',
      'Uzun uzun seyretti. Dünya döndükçe bütün yıldızlar halka olmuş dönüyor gibiydi. Biri hariç, üstelik en parlakları bile değildi!',
      '“Bak, cezvemin kenarı tam onu gösteriyor!”\n“Kutup Yıldızı!” diye bağırdı Pırpır. “Dünya’nın tam tepesinde, o yüzden biz dönerken yerinde duruyor.”',
      'Geceler boyu Bo önden yürüdü. Artık izleri çubuk makarna gibi dümdüzdü. “Lamba hâlâ sönük,” dedi Pırpır, ama Bo ona hiç ihtiyaç duymuyordu.',
      'Sonunda her aralığından ışık fışkıran küçük bir ev buldular. “İçeride biri karanlıktan korkuyor,” dedi Bo. “Ben ona yardım edebilirim.”',
    ],
  },
  {
    title: 'İyi Geceler, Bo',
    pages: [
      'Küçük Pamuk, on iki lambanın ortasında oturuyordu. “Ben korkmuyorum ki,” dedi. “Eldivenim korkuyor.”',
      '“Ben de böyle bir yastık tanıyorum,” dedi Bo. Dünya’nın dönüşünü, uzak güneşleri ve cezveyi eldivene anlattı. Pamuk da dinledi.',
      '“Ninem anlatır, burada gökyüzü dans edermiş ama ben hiç görmedim,” dedi Pamuk. Pencereye baktılar. Onca ışıkta yalnız kendi burunlarını gördüler.',
      'Bo derin bir nefes aldı. “Aslında korkan yastığım değildi, bendim.”\n“Yok canım!” dedi Pırpır, kibarca şaşırarak.',
      '“Ben de korkuyorum,” diye fısıldadı Pamuk. Pati patiye verip lambaları söndürdüler, çıt, çıt, çıt. Karanlığa çıkıp beklediler.',
      'Karların üstünde yeşil bir kurdele dalgalandı. Ardından pembe bir kurdele belirdi. Sonra bütün gökyüzü dans etti!',
      '“Kuzey ışıkları!” dedi Pırpır. “Güneş’ten gelen minicik parçalar yüksekteki havayı parlatıyor.”\nBo esnedi: “Demek Güneş üstümüzü örtmeye gelmiş.”',
      'Az sonra iki ayı, yumuşacık karanlıkta mışıl mışıl uyuyordu. Pırpır az kalsın günaydın diyecekti. Ama “İyi geceler, Bo,” diye fısıldadı.',
    ],
  },
];
