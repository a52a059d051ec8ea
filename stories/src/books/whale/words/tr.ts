import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Ne Güzel Dinliyorsun!',
    pages: [
      'Balina Oona her gece yıldızlara şarkı söylerdi. Öyle uzun, öyle yüksek sesle söylerdi ki balıklar kulaklık takardı. Ama yukarıdan hiç cevap gelmezdi.',
      '“Voyager adlı bir robot en güzel şarkımı uzaya götürdü,” dedi Dede. “Şimdi sonunu hatırlamıyorum.”\n“Onu bulacağım,” diye bağırdı Oona, “arkadaşı olacağım!”',
      'Dede ona telsizli bir başlık verdi. “Voyager çok ama çok uzakta,” dedi. “Güneş minicik görünene kadar yüz.”',
      '“Ben hiçbir yere gitmiyorum,” dedi minik deniz kabuklusu Bıcır. Ama Bıcır, Oona’nın başına yapışmış yaşıyordu. FOŞ! O da gitmiş oldu.',
      'Çok geçmeden gri, sessiz birine rastladılar.\n“Voyager!” diye bağırdı Oona ve telsizden şarkıya başladı.\n“Oona, bence…” dedi Bıcır, ama şarkı tam on iki kıtaydı.',
      '“Ne güzel dinliyorsun!” dedi Oona. Ama Güneş hâlâ kocaman ve sıcacıktı. Eyvah, meğer bir kayaya şarkı söylüyormuş.',
      'Oona yüzdü de yüzdü. Güneş küçülmüyordu, ama gitgide daha küçük GÖRÜNÜYORDU. Bırr, kuyruğu buz tuttu!',
      'Ping! Telsize daha da uzaklardan bir ses geldi.\n“Kayalar ping demez!” diye bağırdı Oona. “Sıkı tutun, Bıcır!”\n“Başka ne yapıyorum ki?” dedi Bıcır.',
    ],
  },
  {
    title: 'Yuvarlanan Gezegen',
    pages: [
      'Oona haftalardır yüzüyordu, kuyruğu çok yorulmuştu. “Uzanmak istiyorum,” diye esnedi. “Ama yola devam etmek de istiyorum!”',
      'Uzanmayı denedi. Çok rahattı, ama pek hızlı değildi. Bir kaya bile onu geçti.',
      '“Gezegenler döne döne ne güzel gidiyor,” dedi Oona. Kuyruğunun üstüne dikilip topaç gibi döndü. Şimdi hem yorgundu HEM DE başı dönüyordu.',
      'Derken Uranüs çıkageldi.\n“Oona, bence…” dedi Bıcır.\n“Bak!” diye bağırdı Oona. “Şu gezegen yatıyor. Ama yine de GİDİYOR!”',
      'Uranüs, yuvarlanan bir top gibi yan yatarak döner. Bir kez bile kalkmadan Güneş’in çevresini dolaşır.',
      'Oona kendini yana bıraktı, kuyruğunu azıcık oynattı. Göbek yukarı, göbek aşağı, göbek yukarı, göbek aşağı. Yuvarlanıyordu!',
      'Yan yana yuvarlandılar. Oona kendi ninnisiyle uyuyakaldı.\n“Ben hiçbir yere gitmiyorum,” dedi Bıcır, fırıl fırıl dönerken.',
      'Ping! Oona dipdiri uyandı ve Uranüs’e hoşça kal dedi.\n“Küçük, mavi bir gezegen!” dedi başı dönen Bıcır. “Ne güzel, sakin bir yere benziyor.”',
    ],
  },
  {
    title: 'Rüzgârdan da Gür',
    pages: [
      'Neptün hiç de sakin bir yer değildi. Güneş’in gezegenleri içinde en hızlı rüzgârlar orada eser. VUUU! Oona’nın uğurlu topu uçup gitti.',
      '“Topumu geri ver!” dedi Oona.\n“BUUU mu?” diye uğuldadı rüzgâr.\n“Evet, O!” diye bağırdı Oona. En gür ses hep onunki olsun isterdi.',
      'Oona ince sesle söyledi, rüzgâr daha ince uludu. Kalın sesle söyledi, rüzgâr daha kalın gürledi. İyi ki Bıcır kulaklığını getirmişti.',
      'Oona hayatının en derin nefesini aldı, ağzını kocaman açtı. Çıka çıka minicik bir “cik” çıktı. Sesi kısılmıştı!',
      'Şarkı susunca yepyeni bir şey duydu. “Oona, bence…” dedi Bıcır ve durdu. Daha önce sözünü hiç bitirememişti ki.',
      '“Bence bu rüzgâr uçaktan bile hızlı,” dedi. “Onunla kavga etme, sırtına atla! Ben doğduğumdan beri balina sırtında geziyorum.”',
      '“Yüzgeçleri aç! Biraz sola! Şimdi atıl!” diye seslendi Bıcır. Oona her sözünü dinledi. VINN, rüzgârın sırtında uçtular ve hop, Oona topu yakaladı!',
      '“Sen ne zamandan beri böyle akıllısın?” diye fısıldadı Oona.\n“Hep böyleydim,” dedi Bıcır. Ping sesi kesilmişti, ama Bıcır gülümsedi. “Onu birlikte buluruz.”',
    ],
  },
  {
    title: 'Burnunun Dibinde',
    pages: [
      'Ping sesi olmayınca küçük Plüton’a süzüldüler. Burada öğle vakti bile akşam gibi loştu. Oona kendini geniş, bembeyaz bir buz ovasına bıraktı.',
      '“Bunca yolu bir arkadaş için geldim,” dedi burnunu çekerek, “ama hâlâ arkadaşım yok.”\n“Ya,” dedi Bıcır, usulca.',
      'Yine de onun üzülmesine dayanamadı. “Plüton’un bir kalbi varmış. Arayalım mı?” Oona buzdan tepelerin ardına, derin çatlakların içine baktı.',
      'Ovanın kenarı boyunca kaydı. Büyük bir kıvrım, bir büyük kıvrım daha, bir de sivri uç. “Burada kalp yok,” diye iç çekti. “Sadece buz var.”',
      'Oona kuyruğunu yere vurdu. Ama Plüton’da balinalar bile hafiftir! Havalandı, sonra yüze yüze yükseldi, yükseldi.',
      '“Oona, bence aşağı bakmalısın.” Ova dev bir kalpti!\n“Hep üstündeymişiz,” dedi Oona. “Göremeyeceğimiz kadar yakınmış.”',
      'Yanlarından ayna gibi parlak bir buz geçti. Oona buzda, bunca yolu onunla kimin geldiğini gördü. “Ah, Bıcır! Benim arkadaşım varmış. Göremeyeceğim kadar yakınmışsın!”',
      '“Hep yanımda kalır mısın?” diye sordu.\n“Ben hiçbir yere gitmiyorum,” dedi Bıcır ve pespembe oldu. O mutlu sessizlikte telsiz öttü: Ping!',
    ],
  },
  {
    title: 'Altın Şarkı',
    pages: [
      'Öyle uzağa yüzdüler ki Güneş artık yalnızca en parlak yıldızdı. İşte Voyager oradaydı! Kocaman kulağını Dünya’ya çevirmişti.',
      'Oona doksan dokuz kıtalık bir merhaba şarkısı hazırlamıştı. Derin bir nefes aldı. Ama telsizden yalnızca “Merhaba, nasılsın?” dedi.',
      '“Ping! Bunu bana kimse sormaz,” dedi Voyager. “Dünya’nın sesleriyle dolu altın bir plak taşıyorum. Ama döndüremediğim için hiç dinleyemedim.”',
      '“Oona, bence…” dedi Bıcır.\n“Seni dinliyorum,” dedi Oona.\n“Bence dönme işinde üstüne yok!” Oona da plağı fırıl fırıl döndürdü.',
      'Telsizden yağmur sesi, kuş cıvıltıları ve merhabalar duyuldu. Sonra ağır ağır, derinden bir balina şarkısı geldi. “Dede!” Oona ta sonuna kadar dinledi.',
      'Voyager yıldızlara gitmeliydi. Oona uğurlu topu ona verdi.\n“Birazdan küçücük görüneceğim,” dedi Voyager.\n“Sadece GÖRÜNECEKSİN,” dedi Oona.',
      'Evde Güneş yine kocaman ve sıcacıktı. Oona, Dede’ye şarkısının sonunu söyledi. Öyle yumuşak söyledi ki balıklar kulaklıklarını çıkardı.',
      'Artık Oona her gece uzaktaki arkadaşına tek bir kıta söylüyor. Sonra yakındaki arkadaşıyla birlikte dinliyor. Ping! “Bence,” diyor Bıcır, “en güzel yeri burası.”',
    ],
  },
];
