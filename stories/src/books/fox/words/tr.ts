import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Mars’ı Kim Boyadı?',
    pages: [
      'Tilki Juno, uzayın en hızlı dedektifiydi. Çoğu zaman daha soruyu duymadan cevabı yapıştırırdı.',
      'Mars’ta taşlar kırmızıydı, tepeler kırmızıydı, az sonra çizmeleri de kıpkırmızıydı. “Biri koca gezegeni boyamış, onu bulacağım!”',
      'İki uzun iz, kocaman kırmızı bir tümseğe gidiyordu. “Buldum, ejderha!” diye bağırdı Juno. “Fırçanı bırak ve dışarı çık!”',
      'Tümsekten çıt çıkmayınca Juno onu kuyruğuyla gıdıkladı. Fış fış, kırmızılar döküldü. Güneş, sapsarı bir şeyi aydınlattı.',
      '“Bip, ejderha değil,” dedi telsizden bir ses. “Ben gezgin robot Bıdık, güneşle çalışırım. Tozumu aldığın için sağ ol!”',
      '“Toz mu?” dedi Juno.\nBıdık bir mıknatıs uzattı, kırmızılar ona yapıştı. “Boya değil, toz bu; içinde eski bisikletlerdeki gibi paslı demir var.”',
      'Vuuu, bir rüzgâr Juno’yu kulağından kuyruğuna toza buladı. “Buldum, boyacı rüzgârmış!” dedi Juno.\n“Bip,” dedi Bıdık, “hem de hiç boş yer bırakmadı.”',
      'Olay çözülmüştü! Peki tepeye doğru giden bu küçük, yassı ayak izleri kimindi? “Benim değil,” dedi Bıdık, tekerleklerini göstererek.',
    ],
  },
  {
    title: 'Kayıp Yanardağ',
    pages: [
      'İzler, bilinen en yüksek yanardağa gidiyordu. “Buldum, ejderhalar yanardağa bayılır!” dedi Juno. “Sivri bir şey arayalım, yeter.”',
      'Az gittiler, uz gittiler, günlerce yol gittiler. Yer birazcık yükseliyordu. Ama ortada Juno’nun kulaklarından başka sivri bir şey yoktu.',
      '“Yanardağı ejderha çalmış!” diye bağırdı Juno.\n“Bip, ejderha değil,” dedi Bıdık. Ama Juno kayıp ilanı asmakla meşguldü.',
      'Bir taşın arkasına baktı, sonra Bıdık’ın altına baktı. “Bip,” dedi Bıdık, “orada olsa fark ederdim.”',
      'Juno yemek için oturdu ama bezelye konservesi yuvarlanıp gitti. “Durun, bezelyeler!” diye seslendi.\n“Duramazlar,” dedi Bıdık, “yokuş aşağı gidiyorlar.”',
      '“Ne yokuşu?” dedi Juno. İlk kez dönüp arkasına baktı. Bulutlar ta aşağıda kalmıştı!',
      '“Yanardağın üstündeyiz!” Bu dağ, Dünya’nın en yüksek dağının iki katından bile yüksekti. Ama öyle genişti ki dümdüz sanılıyordu.',
      'Tepeye vardılar; yanardağ buz gibiydi, mışıl mışıl uyuyordu. Ejderha yoktu, yalnızca küçük, kara bir tüy vardı. “Buldum,” diye fısıldadı Juno, “tavuk kılığında bir ejderha.”',
    ],
  },
  {
    title: 'Gökteki Patates',
    pages: [
      'Bir gece Juno ile Bıdık sırt sırta verip ejderhayı beklediler. Bıdık hiç bu kadar geç yatmamıştı. “Ne görürsen söyle,” diye fısıldadı Juno.',
      'Yamru yumru bir şey hızla yükseldi. “Buldum, ejderha yumurtası!” dedi Juno. “Yok, dur, ay doğuyor, hem de tıpkı patates gibi!”',
      '“Bip, ay bu tarafta,” dedi Bıdık. “Minicik, çok yavaş ve tıpkı yıldız gibi.”',
      '“Patates!” dedi Juno.\n“Yıldız!” dedi Bıdık.\n“Ay bir tane olur,” diye bağırdı Juno, “demek ki sen bozuksun!”',
      'Bıdık bir bip bile demeden uzaklaştı. Juno kazanmıştı. Ama içinden hiç sevinmek gelmiyordu.',
      'Sonunda usulca yaklaşıp Bıdık’ın baktığı yere baktı. Minik ışık oradaydı, patates de yanından koşa koşa geçiyordu. Mars’ın göğünde iki tane ay vardı!',
      '“İkimiz de haklıymışız, özür dilerim,” dedi Juno.\n“Biri hızlı, biri yavaş,” dedi Bıdık, “gökte ikisine de yer var.”',
      'Sabah yeni bir ipucu buldular: boş bir balık konservesi. “Ejderhalar sardalya yer mi?” diye sordu Juno. İlk kez cevap vermeden önce soru sormuştu.',
    ],
  },
  {
    title: 'Yanlış Renkli İpucu',
    pages: [
      'Vuuu, rüzgâr bütün izleri süpürdü! Geriye tek bir resim kaldı: iki kayanın arasında mavi bir gün batımı.',
      '“Buldum, ejderha turuncu boyasını kaybetmiş!” dedi Juno. “Gün batımı mavi olmaz, bu ipucu işe yaramaz.” Bıdık resmi yine de sakladı.',
      'Juno sağa koştu, sola koştu, fır fır döndü. Yüzlerce ayak izi buldu! Hepsi de kendisinindi.',
      '“Hep ilk ben söylüyorum, hep de yanılıyorum,” diye burnunu çekti Juno.\n“Bip, bir dedektif numarası biliyorum,” dedi Bıdık. “Adı, oturmak.”',
      'Oturmak zor işti. Juno’nun kulakları oynadı, kuyruğu kıpırdadı. Yine de oturup bekledi; küçük Güneş ağır ağır indi, indi, indi.',
      '“Aaa,” diye fısıldadı Juno, “gün batımı mavi!”\n“Bip, incecik tozlar yüzünden,” dedi Bıdık. “Güneş’in çevresini mavi mavi parlatıyorlar.”',
      'Bıdık resmi kaldırdı: aynı mavi ışık, aynı iki kaya. “Resim yanlış değilmiş,” dedi Juno. “Bize yolu gösteriyormuş!”',
      'Kayaların arasında izleri ve küçük bir buz pateni buldular. Juno “Buldum!” demek için ağzını açtı. Sonra kapattı ve “Hımm,” dedi.',
    ],
  },
  {
    title: 'Acele Etme, Juno',
    pages: [
      'Juno ipuçlarını dizdi: yassı ayak izleri, kara tüy, balık konservesi ve paten. Uzun uzun düşündü. Sen de bulabilir misin?',
      '“Bir penguen,” dedi Juno ve işte oradaydı!\n“Paten kayacak yer bulmak için bütün Mars’ı dolaştım,” diye içini çekti penguen. “Ama her yer toz, toz, toz.”',
      '“Bip, burada buz yok, olay kapandı,” dedi Bıdık ve yeri kazıyarak döndü.\n“Acele etme,” dedi Juno; bunu hayatında ilk kez söylüyordu.',
      'Tekerleğin kazıdığı yerde beyaz kırıntılar parlıyordu. “Buz da olabilir, tuz da,” dedi Juno. “Bekleyip görelim.”',
      'Tam dört gün beklediler ve kırıntılar yok oldu. “Tuz olsa kalırdı, Mars’ta buz ise havaya karışır,” dedi Juno. “Buldum, bunlar BUZMUŞ!”',
      'Kazdılar, kürediler, süpürdüler. Kırmızı tozun altından buz çıktı, hem de ne çok buz! Meğer penguen baştan beri üstünde oturuyormuş!',
      'Döne döne kaydılar. “Sağ ol, büyük dedektif!” diye seslendi penguen. “Bu arada, benim adım Ejderha.”',
      'Juno Bıdık’a baktı, Bıdık Juno’ya baktı. “Bip,” dedi Bıdık, “bu sefer sahiden Ejderha.” Üç arkadaş, gün batımı mavi olana dek güldüler.',
    ],
  },
];
