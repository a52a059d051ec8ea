import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Eyvah, Güneş Küçüldü!',
    pages: [
      'Balina Oona her gece yıldızlara şarkı söylerdi. Öyle uzun, öyle yüksek sesle söylerdi ki balıklar kulaklık takardı. Ama yukarıdan hiç cevap gelmezdi.',
      '“Voyager adlı bir robot en güzel şarkımı uzaya götürdü,” dedi Dede. “Şimdi sonunu hatırlamıyorum.” “Onu bulacağım,” diye bağırdı Oona, “arkadaşı olacağım!”',
      '“Ben hiçbir yere gitmiyorum,” dedi minik kabuklu Yapışık. Ama Yapışık, Oona’nın başına yapışıktı. FOŞ! O da gitmiş oldu.',
      'Dede’nin uğurlu topuyla Mars’ı ve Jüpiter’i geçtiler. Sonra Oona arkasına baktı. “Eyvah! Şarkılarım Güneş’i küçültmüş!”',
      'Ona bir büyüme şarkısı söyledi. Hem de BAĞIRA BAĞIRA söyledi. “Oona, bence…” dedi Yapışık, ama Oona şarkının on ikinci kıtasındaydı.',
      'Yüzgeçlerini iki yana açınca top kaçıverdi. Önce portakal kadar göründü, sonra bezelye kadar. “Şimdi de onu küçülttüm!”',
      'Oona topa yetişti. Boing, top yine kocamandı! “Aa! Uzaktaki şeyler sadece küçük GÖRÜNÜYOR! Güneş’e bir şey olmamış. Biz evden çok uzaktayız, o kadar.”',
      'Tam o sırada telsizine çok uzaklardan bir ses geldi: Ping! “Bu Voyager! Sıkı tutun, Yapışık!” “Başka ne yapıyorum ki?” dedi Yapışık.',
    ],
  },
  {
    title: 'Yuvarlanan Gezegen',
    pages: [
      'Ping sesi onları nane şekeri rengindeki Uranüs’e götürdü. Halkaları tekerlek gibi dik duruyordu. “Zavallıcık,” dedi Oona, “devrilmiş!”',
      '“Oona, bence…” dedi Yapışık. Ama Oona ha gayret şarkısına başlamıştı bile. Uranüs’ü ayağa kaldırmak için var gücüyle itti.',
      'Puf! İtecek bir yer yoktu, her taraf buluttu. Oona pamuk gibi bir sakalla dışarı çıktı. Yapışık da öyle.',
      '“O zaman Güneş batınca ona ninni söylerim,” dedi Oona. Beklediler, beklediler. Küçük Güneş gökte dönüp durdu.',
      '“Uranüs’ün bu ucunda,” diye esnedi Yapışık, “Güneş kırk iki yıl batmaz.” “Kırk iki YIL mı?” dedi Oona. “Ama ben tek bir sandviç getirdim!”',
      'Oona topunu yan yatırıp döndürdü. Top dönüyor, ama bir ucu hep güneşte kalıyordu. “Tıpkı Uranüs gibi! Canı yanmamış ki. Sadece kendince yuvarlanıyor!”',
      'Oona da denedi. Yuvarlandı, yuvarlandı, kıkır kıkır güldü. “Ben hiçbir yere gitmiyorum,” dedi Yapışık, fırıl fırıl dönerken.',
      'Telsizi şimdi başka bir yöne bakıyordu. Ping! Ses, uzaktaki mavi bir noktanın ardından geliyordu. “Ne güzel, sakin bir yere benziyor,” dedi Yapışık.',
    ],
  },
  {
    title: 'Rüzgârdan da Gür',
    pages: [
      'Neptün hiç de sakin bir yer değildi. Güneş’in gezegenleri içinde en hızlı rüzgârlar orada eser. VUUU! Dede’nin topu uçup gitti.',
      '“Topumu geri ver!” dedi Oona. “BUUU mu?” diye uğuldadı rüzgâr. “Evet, O!” diye bağırdı Oona. Şimdiye dek kimsenin sesi onunkini bastırmamıştı.',
      'Oona ince sesle söyledi, rüzgâr daha ince uludu. Kalın sesle söyledi, rüzgâr daha kalın gürledi. İyi ki Yapışık kulaklığını getirmişti.',
      'Oona hayatının en derin nefesini aldı, ağzını kocaman açtı. Çıka çıka minicik bir “cik” çıktı. Sesi kısılmıştı!',
      'Şarkı susunca yepyeni bir şey duydu. “Oona, bence…” dedi Yapışık ve durdu. Daha önce sözünü hiç bitirememişti ki.',
      '“Bence bu rüzgâr gezegenin çevresini dolaşıyor,” dedi. “Topu kovalama. Hiçbir yere gitme, yeter. Ben sana öğretirim.”',
      'Günlerce beklediler. Oona, Yapışık’ın bütün fıkralarını dinledi. Bazıları komikti bile. Derken, boing, top öbür taraftan geri geldi!',
      '“Sen ne zamandan beri böyle akıllısın?” diye fısıldadı Oona. “Hep böyleydim,” dedi Yapışık. Sonra ping sesine kulak verdiler, ama ses kesilmişti.',
    ],
  },
  {
    title: 'Burnunun Dibinde',
    pages: [
      'Ping sesi olmayınca küçük Plüton’a süzüldüler. Burada öğle vakti bile akşam gibi loştu. Oona kendini geniş, bembeyaz bir buz ovasına bıraktı.',
      '“Bunca yolu bir arkadaş için geldim,” dedi burnunu çekerek, “ama hâlâ arkadaşım yok.” “Ya,” dedi Yapışık, usulca.',
      'Yine de onun üzülmesine dayanamadı. “Plüton’un bir kalbi varmış. Arayalım mı?” Oona buz dağlarının ardına, buz çatlaklarının içine baktı.',
      'Ovanın kenarı boyunca kaydı. Büyük bir kıvrım, bir büyük kıvrım daha, bir de sivri uç. “Burada kalp yok,” diye iç çekti. “Sadece buz var.”',
      'Oona kuyruğunu yere vurdu. Ama Plüton’da balinalar bile hafiftir! Havalandı, sonra yüze yüze yükseldi, yükseldi.',
      '“Oona, bence aşağı bakmalısın.” Ova dev bir kalpti! “Hep üstündeymişiz,” dedi Oona. “Göremeyeceğimiz kadar yakınmış.”',
      'Yanlarından ayna gibi parlak bir buz geçti. Oona buzda, bunca yolu onunla kimin geldiğini gördü. “Ah, Yapışık! Benim arkadaşım varmış. Göremeyeceğim kadar yakınmışsın!”',
      '“Hep yanımda kalır mısın?” diye sordu. “Ben hiçbir yere gitmiyorum,” dedi Yapışık ve pespembe oldu. O mutlu sessizlikte telsiz öttü: Ping!',
    ],
  },
  {
    title: 'Altın Şarkı',
    pages: [
      'Öyle uzağa yüzdüler ki Güneş artık yalnızca en parlak yıldızdı. İşte Voyager oradaydı! Kocaman kulağını Dünya’ya çevirmişti.',
      'Oona doksan dokuz kıtalık bir merhaba şarkısı hazırlamıştı. Derin bir nefes aldı. Ama telsizden yalnızca “Merhaba, nasılsın?” dedi.',
      '“Ping! Bunu bana kimse sormaz,” dedi Voyager. “Dünya’nın sesleriyle dolu altın bir plak taşıyorum. Ama döndüremediğim için hiç dinleyemedim.”',
      '“Oona, bence…” dedi Yapışık. “Seni dinliyorum,” dedi Oona. “Bence sen döndürme işinde çok iyisin!” Oona da plağı fırıl fırıl döndürdü.',
      'Telsizden yağmur sesi, kuş cıvıltıları ve merhabalar duyuldu. Sonra ağır ağır, derinden bir balina şarkısı geldi. “Dede!” Oona ta sonuna kadar dinledi.',
      'Voyager yıldızlara gitmeliydi. Oona uğurlu topu ona verdi. “Birazdan küçücük görüneceğim,” dedi Voyager. “Sadece GÖRÜNECEKSİN,” dedi Oona.',
      'Evde Güneş yine kocaman ve sıcacıktı. Oona, Dede’ye şarkısının sonunu söyledi. Öyle yumuşak söyledi ki balıklar kulaklıklarını çıkardı.',
      'Artık Oona her gece uzaktaki arkadaşına tek bir kıta söylüyor. Sonra yakındaki arkadaşıyla birlikte dinliyor. Ping! “Bence,” diyor Yapışık, “en güzel yeri burası.”',
    ],
  },
];
