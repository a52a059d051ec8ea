import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Rumi Satürn’ü Kırdı mı?',
    pages: [
      'Rumi kocamandı, kalbi de kocamandı. Ama nereye gitse kuyruğu da peşinden gelirdi. Fışt! “Pardon,” dedi Rumi. “Kuyruğum yaptı.”',
      '“Gitti demliğim,” dedi ördek Badi. “Üzülme! Haydi Satürn’ün halkalarını görmeye gidelim.” Rumi hiçbir şeyi kırmayacağına söz verdi.',
      'Halkalar uzaktan porselen bir tabak gibi pürüzsüzdü. “Eyvah,” dedi Rumi. “Tabaklarla aram hiç iyi değil.”',
      'Kaskını taktı, roketten geri geri çıktı. Yavaş yavaş, iki gözü de kapalı. Fışt!',
      'Gözünü bir açtı ki her yer paramparça! “Badi!” diye bağırdı telsize. “Satürn’ü kırdım!”',
      'Rumi hemen bandı çıkardı. Buzu buza, buzu kuyruğuna, kuyruğunu da kendine yapıştırdı. “Az kaldı,” diye burnunu çekti. “Bir zilyon tane.”',
      '“Rumi, onlar zaten böyleydi!” dedi Badi. “Halkalar buz parçalarından oluşur. Kimi şeker tanesi kadar, kimi ev kadar.”',
      '“Parça parça ama yine de çok güzel,” diye fısıldadı Rumi.\nO sırada telsiz şakıdı: “Kar Dansı’na buyurun!” Rumi yutkundu ama kuyruğu oynamaya başlamıştı bile.',
    ],
  },
  {
    title: 'Rumi’ye Yer Açın',
    pages: [
      'Rumi’nin dans öğrenmesi gerekiyordu. Bir, iki, fışt! “Pardon, kuyruğum yaptı.”\n“Fark ettim,” dedi çorap sepeti.',
      'Dışarısı da farksızdı. “Pardon, buz. Pardon, öbür buz.” Rumi içini çekti: “Hiçbir yere sığmıyorum.”',
      'Badi halkaların üstünden uçtu. “Şu koyu çizgi bir aralık. Buzu da çok az. Orada dans et!”\n“Orada mı?” dedi Rumi. “Ama o erişte kadar ince!”',
      'Rumi de küçülmeyi denedi. Göbeğini içine çekti, kuyruğunu kurdeleyle bağladı. “Nasıl olmuşum?”\n“Endişeli bir hediye paketi gibi,” dedi Badi.',
      'Badi onu iple aşağı çekti. Erişte önce yol kadar, sonra deniz kadar genişledi. “Dar yere gelince haber ver,” dedi Rumi incecik bir sesle.',
      '“Geldik bile!” diye güldü Badi telsizden. “Yalnızca uzaktan ince görünüyor. Bu aralığa bizim koca Ay bile sığar!”',
      'Kurdele uçtu gitti! Buzlar öyle seyrekti ki Rumi döndü, kuyruğunu savurdu ve yalnızca bir kez pardon dedi. “Fazla büyük değilmişim. Yerim darmış!”',
      'Ayakları yorulana kadar dans ettiler. Derken telsizden tuhaf bir ses geldi. “Badi,” dedi Rumi, “Satürn az önce mee mi dedi?”',
    ],
  },
  {
    title: 'Dalgaların Peşinde',
    pages: [
      '“Mee! Ben Kınalı Kuzu, kayboldum,” dedi telsiz. “Küçük, beyaz ve yusyuvarlağım.” Rumi çevresine baktı. Her şey küçük, beyaz ve yusyuvarlaktı.',
      'Rumi tam on bir kez “Buldum seni!” dedi. On biri de buz çıktı.\n“Olduğun yerde kal, Kınalı,” dedi Badi. “Neredesin?”\n“Bir mantının üstünde,” diye burnunu çekti Kınalı.',
      'Mantı falan yoktu. Yalnızca kenarı kıvır kıvır, uzun, karanlık bir yol vardı. “Pardon,” dedi Rumi. “Kuyruğum yaptı.”\n“Olamaz,” dedi Badi. “Daha yeni geldik.”',
      'Rumi dağınıklıktan iyi anlardı. “Buradan kocaman bir şey geçmiş,” dedi. “Az dağınıksa uzakta, çok dağınıksa yakında. Dağınıklığı izleyelim!”',
      'Kıvrımların peşine düştüler. Kıvrımlar küçük dalgalara, küçük dalgalar da kocaman dalgalara dönüştü.',
      'Meğer mantı, Pan adında küçük bir uyduymuş! Kütle çekimiyle buzları yolundan uzaklaştırıyor, ardında dalgalar bırakıyordu. Tepesinde küçük, beyaz bir yumak vardı.',
      '“Buldum mu seni?” diye fısıldadı Rumi.\n“Mee!” dedi yumak, kuyruğuna sarılarak. “İyi ki bu uydu ortalığı dağıtıyor!”\n“En iyilerimiz bile dağıtır,” dedi Rumi.',
      'Yaşlı çoban köpeği Karabaş, Kınalı’yı almaya geldi. “Kar Dansı’nda görüşürüz!” Rumi el salladı ama Badi sallamadı. Sessizce turuncu bir uyduya bakıyordu.',
    ],
  },
  {
    title: 'Badi’ye Bir Gölet',
    pages: [
      'Badi göletini özlemişti. “Şu turuncu uydu Titan. Orada göller var,” diye içini çekti.\n“O zaman haydi yüzmeye!” dedi Rumi.',
      'Turuncu pusun içinden aşağı indiler. Karşılarında ayna gibi bir göl vardı. “Sona kalan dona kalır!” diye bağırdı Badi.',
      'Rumi onu tam zamanında tuttu. “Asıl giren donar! Bu su değil, metan. Dondurmadan çok ama çok daha soğuk.”',
      'İri damlalar ağır ağır düşmeye başladı. Yağmur bile metandı. “Bunca göl var,” diye burnunu çekti Badi, “biri bile ördeğe göre değil.”',
      'Rumi ona sarılmaya koşarken tökezledi. Pat! Bir çakılla burun buruna geldi. “Merhaba,” dedi. “Sen taş değil, buzsun. Yani donmuş su!”',
      '“Kuyruk,” dedi Rumi, “sana ihtiyacım var.” Fışt, fışt, fışt! Küvet çakılla doldu. Rumi hepsini sıcacık rokette fırçaladı.',
      'Şıp, şıp, çakıllar eridi. “Bir gölet! Kim yaptı bunu?” diye sevindi Badi.\n“Kuyruğumla ben,” dedi Rumi. “Hem de bilerek!”',
      'O gece Badi göletinin yanında uyudu. Rumi’nin ise gözüne uyku girmedi. “Kar Dansı yarın,” diye fısıldadı. “Hazır mısın, kuyruk?”',
    ],
  },
  {
    title: 'Kar Dansı',
    pages: [
      'Kar Dansı, krema gibi bembeyaz küçük uydu Enceladus’taydı. “Karnım pır pır ediyor,” dedi Rumi.\n“Ne güzel,” dedi Badi. “Dansa başlamış bile.”',
      'Bu kadar küçük bir uyduda her adım dev bir zıplayıştır. Rumi uçtu, uçtu, poposunun üstüne kondu. Arkasındaki buzdan dev, beyaz bir fıskiye yükseliyordu.',
      'Rumi’nin eli banda gitti. Ama durdu, bu kez önce sordu: “Karabaş, bu uyduyu ben mi deldim?”',
      '“Yok, evlat!” diye güldü Karabaş telsizden. “Buzun altında bir deniz var. Çatlaklardan hep fışkırır, sonra kar olup yağar.”',
      'Telsizlerde müzik başladı ama minik Kınalı saklandı. “Ben hep düşerim,” diye fısıldadı.\n“Ben de,” dedi Rumi. “Bu işin ustasıyım. Kuyruğuma tutun.”',
      'Bir, iki, fışt! Bir, iki, pardon! Az sonra herkes halaya katılmış, pırıl pırıl karda hoplayıp yuvarlanıyordu.',
      'Dönüşte baktılar ki serpintinin bir kısmı uçup Satürn’ün çevresinde puslu bir halka oluyor. “Döküp saçmaktan koca bir halka doğmuş!” dedi Rumi.',
      'Rumi demliği onardı, Badi çayları koydu. “En güzel dans buydu! Kim yaptı bu dansı?” diye sordu Kınalı.\nRumi gülümsedi: “Kuyruğum yaptı.”',
    ],
  },
];
