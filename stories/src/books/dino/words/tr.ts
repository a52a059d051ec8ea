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
      '“Parça parça ama yine de çok güzel,” diye fısıldadı Rumi. O sırada telsiz şakıdı: “Kar Dansı’na buyurun!” Rumi yutkundu ama kuyruğu oynamaya başlamıştı bile.',
    ],
  },
  {
    title: 'Rumi’ye Yer Açın',
    pages: [
      'Rumi’nin dans öğrenmesi gerekiyordu. Bir, iki, fışt! “Pardon, kuyruğum yaptı.” “Fark ettim,” dedi çorap sepeti.',
      'Dışarısı da farksızdı. “Pardon, buz. Pardon, öbür buz.” Rumi içini çekti: “Hiçbir yere sığmıyorum.”',
      'Badi, roketi halkaların tepesine çıkardı. “Şu siyah çizgi bir boşluk. Orada dans et!” “Orada mı?” dedi Rumi. “Ama o erişte kadar ince!”',
      'Rumi de küçülmeyi denedi. Göbeğini içine çekti, kuyruğunu kurdeleyle bağladı. “Nasıl olmuşum?” “Endişeli bir hediye paketi gibi,” dedi Badi.',
      'Aşağı süzüldüler. Erişte önce yol kadar, sonra deniz kadar genişledi. “Dar yere gelince haber ver,” dedi Rumi incecik bir sesle.',
      '“Geldik bile!” diye güldü Badi telsizden. “Yalnızca uzaktan ince görünüyor. Bu boşluğa bizim koca Ay bile sığar!”',
      'Kurdele uçtu gitti! Rumi gerindi, döndü, kuyruğunu savurdu ve hiçbir şeye çarpmadı. “Fazla büyük değilmişim. Yerim darmış!”',
      'Ayakları yorulana kadar dans ettiler. Derken telsizden tuhaf bir ses geldi. “Badi,” dedi Rumi, “Satürn az önce mee mi dedi?”',
    ],
  },
  {
    title: 'Nazik Çoban',
    pages: [
      'Gelen, çoban köpeği Karabaş’tı. Üç kuzuyu Kar Dansı’na götürüyordu. “Sıraya sokmak bütün günümü aldı,” dedi. Rumi el sallamak için döndü.',
      'Fışt! Bir kuzu yukarı uçtu, bir kuzu aşağı. Minik Düğme de fırıl fırıl döndü. “Pardon,” dedi Rumi. “Kuyruğum yaptı.”',
      '“Ben yakalarım!” Rumi bir oraya atıldı, bir buraya. Ama o kovaladıkça kuzular daha hızlı kaçtı.',
      '“Yavaş, evlat. Gerçek bir çobanı izle,” dedi Karabaş. “Şu mantıyı mı?” diye sordu Rumi. “O mantı bir uydu. Adı da Pan.”',
      '“Pan kimseyi yakalamaz. Her geçişinde kütle çekimiyle buzları azıcık çeker. Böylece yolu açık, kenarları düzgün kalır.”',
      'Rumi de uydu olmayı denedi. Usul usul, tekrar tekrar yanlarından süzüldü. Peşine bir kuzu takıldı, sonra iki, sonra üç.',
      '“Benim de çekimim var!” diye fısıldadı Rumi. “Senin yeşil bir kuyruğun var,” dedi Karabaş. “Onu marul sandılar.”',
      '“Sen nazik bir çobansın,” dedi Düğme. Rumi, Badi’ye anlatmak için döndü. Ama Badi sessizce turuncu bir uyduya bakıyordu.',
    ],
  },
  {
    title: 'Badi’ye Bir Gölet',
    pages: [
      'Badi göletini özlemişti. “Şu turuncu uydu Titan. Orada göller var,” diye içini çekti. “O zaman haydi yüzmeye!” dedi Rumi.',
      'Turuncu pusun içinden aşağı indiler. Karşılarında ayna gibi bir göl vardı. “Sona kalan dona kalır!” diye bağırdı Badi.',
      'Rumi onu tam zamanında tuttu. “Asıl giren donar! Bu su değil, metan. Dondurmadan çok ama çok daha soğuk.”',
      'İri damlalar ağır ağır düşmeye başladı. Yağmur bile metandı. “Bunca göl var,” diye burnunu çekti Badi, “biri bile ördeğe göre değil.”',
      'Rumi ona sarılmaya koşarken tökezledi. Pat! Bir çakılla burun buruna geldi. “Merhaba,” dedi. “Sen taş değil, buzsun. Yani donmuş su!”',
      '“Kuyruk,” dedi Rumi, “sana ihtiyacım var.” Fışt, fışt, fışt! Küvet çakılla doldu. Rumi hepsini sıcacık rokette fırçaladı.',
      'Şıp, şıp, çakıllar eridi. “Bir gölet! Kim yaptı bunu?” diye sevindi Badi. “Kuyruğumla ben,” dedi Rumi. “Hem de bilerek!”',
      'O gece Badi göletinde uyudu. Rumi’nin ise gözüne uyku girmedi. “Kar Dansı yarın,” diye fısıldadı. “Hazır mısın, kuyruk?”',
    ],
  },
  {
    title: 'Kar Dansı',
    pages: [
      'Kar Dansı, krema gibi bembeyaz küçük uydu Enceladus’taydı. “Karnım pır pır ediyor,” dedi Rumi. “Ne güzel,” dedi Badi. “Dansa başlamış bile.”',
      'Bu kadar küçük bir uyduda her adım dev bir zıplayıştır. Rumi uçtu, uçtu, poposunun üstüne kondu. Arkasındaki buzdan dev, beyaz bir fıskiye yükseliyordu.',
      'Rumi’nin eli banda gitti. Ama durdu, bu kez önce sordu: “Karabaş, bu uyduyu ben mi deldim?”',
      '“Yok, evlat!” diye güldü Karabaş telsizden. “Buzun altında bir deniz var. Çatlaklardan hep fışkırır, sonra kar olup yağar.”',
      'Telsizlerde müzik başladı ama minik Düğme saklandı. “Ben hep düşerim,” diye fısıldadı. “Ben de,” dedi Rumi. “Bu işin ustasıyım. Kuyruğuma tutun.”',
      'Bir, iki, fışt! Bir, iki, pardon! Az sonra herkes halaya katılmış, pırıl pırıl karda hoplayıp yuvarlanıyordu.',
      'Dönüşte baktılar ki serpintinin bir kısmı uçup Satürn’ün çevresinde puslu bir halka oluyor. “Döküp saçmaktan koca bir halka doğmuş!” dedi Rumi.',
      'Rumi demliği onardı, Badi çayları koydu. “En güzel dans buydu! Kim yaptı bu dansı?” diye sordu Düğme. Rumi gülümsedi: “Kuyruğum yaptı.”',
    ],
  },
];
