import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Gülümse, Jüpiter!',
    pages: [
      'Kaplan Tavi’nin çizgileri dünyanın en güzel çizgileriydi. Madalyası bile vardı! “Benekler de güzeldir,” dedi uğur böceği Polka.',
      'Bir gece Polka teleskobundan baktı. “Şu gezegenin çizgileri var,” dedi.\n“NESİ var?” dedi Tavi ve tarağı elinden düştü.',
      'Hemen rokete atlayıp uçtular. “Jüpiter’le fotoğrafımı çek,” dedi Tavi. “Kimin çizgileri daha güzelmiş, herkes görsün!”',
      'Çıt! Fotoğrafta bir kaplan, bir de turuncu duvar vardı. “Jüpiter sığmıyor,” dedi Polka telsizden.',
      'Polka geri gitti, geri gitti, ÇOK geri gitti. “Bu, gezegenlerin en büyüğü,” diye seslendi. “Göbeğine yan yana on bir Dünya dizilir!”',
      '“Ben de büyük olabilirim!” dedi Tavi. Göğsünü şişirdi, patisinden kuyruğuna kadar gerindi. Çıt!',
      'Sonunda Jüpiter fotoğrafa sığdı. “Peki ben neredeyim?” diye sordu Tavi.\n“Şu minik benek sensin, benekler de güzeldir,” dedi Polka.',
      'Tavi kendini hiç bu kadar küçük hissetmemişti. “Benimkilerden sonra en güzel çizgiler,” diye fısıldadı hayranlıkla. Tam o sırada çizgilerden biri kıpırdadı.',
    ],
  },
  {
    title: 'Bir Çizgi de Bana',
    pages: [
      '“Jüpiter’in bir sürü çizgisi var, birini alsam anlamaz,” dedi Tavi. “Şu kıpır kıpır turuncudan ne güzel atkı olur!”',
      'Polka alçaldı, alçaldı, inecek bir yer aradı. Ama Jüpiter’de basacak yer yoktu ki! Tavi de iple aşağı sarktı.',
      'Makas kırt dedi, hiçbir şey kesilmedi. Ağ hop dedi, içine hiçbir şey girmedi. “Kıpırdama, çizgi!”',
      'Bir rüzgâr onu sola savurdu, öbürü sağa. “Bunlar BULUT!” diye bağırdı Tavi. “Rüzgâr onları çekip çizgi yapıyor!”',
      'Polka ipi çekti; Tavi tepeden kuyruğa bembeyaz buz tutmuştu. “Merhaba, kutup ayısı,” dedi Polka. “Kaplanımı gördün mü?”',
      'Tavi aynasına baktı. “Çizgilerim yoksa ben bir hiçim,” diye sızlandı.\n“Sen yine Tavi’sin, başka kimse bu kadar mızmızlanmaz,” dedi Polka.',
      'Polka onu fırçaladı, sonra ona gerçek bir atkı ördü. “Ama bu BENEKLİ,” dedi Tavi.\n“Benekler de güzeldir,” dedi Polka.',
      'Tavi atkıyı bir kutuya tıktı. “Neyse ki Jüpiter’in beneği yok,” dedi. Arkasındaki pencerede yuvarlak, kırmızı bir şey belirdi. Polka kıkır kıkır güldü.',
    ],
  },
  {
    title: 'Eyvah, Kırmızı Leke!',
    pages: [
      '“Eyvah, Jüpiter çizgilerine reçel dökmüş!” diye bağırdı Tavi kahvaltıda. “Hemen silmeliyim. Benekler her şeyi bozar!”',
      'Polka kendi yedi beneğine baktı. “Benekler de güzeldir,” demedi. Hiçbir şey demedi.',
      'Tavi paspasla kovayı alıp aşağı uçtu. Leke büyüdü, büyüdü, KOCAMAN oldu. “Galiba iki kova gerekecek,” dedi Tavi.',
      'Paspas döndü, kova döndü, Tavi döndü! Büyük Kırmızı Leke, Dünya’dan bile geniş, fırıl fırıl bir fırtınaydı.',
      'Tavi yükselip aşağı baktı. Fırtına dans ediyor, çizgiler çevresinde kıvrılıyordu. “Polka, bu çok güzel!” diye seslendi ama telsizden ses gelmedi.',
      'Rokete dönünce Polka’yı bir fincanın altında buldu. “Benim beneklerim de her şeyi bozuyor mu?” diye sordu incecik bir ses. Tavi’nin içi cız etti.',
      'Kutuya koşup atkıyı boynuna doladı. “Yanılmışım, özür dilerim,” dedi. “Benekler de güzeldir.”',
      '“Duyamadım,” dedi Polka.\n“BENEKLER DE GÜZELDİR!” diye kükredi Tavi. Onlar gülerken telsiz cızırdadı: Uzaklarda biri horluyordu.',
    ],
  },
  {
    title: 'Uydu Sayan Koyun',
    pages: [
      'Horlayan, koyun Yumak Teyze’ydi. “Hayalim, Jüpiter’in BÜTÜN uydularını saymak,” dedi esneyerek. “Bir, iki, üç, dört… horrr.”',
      '“Zavallıcık, beşe hiç gelemiyor,” dedi Polka.\n“Ben onu uyanık tutarım,” dedi Tavi. “BENİM fotoğraflarıma bakarken kimse uyuyamaz!”',
      'Önce soldan Tavi’yi gösterdi. Sonra sağdan Tavi’yi gösterdi. Sıra bebek Tavi’ye geldiğinde Polka da horluyordu.',
      'Kimse ona bakmayınca Tavi de gökyüzüne baktı. “Ne tuhaf, şu uydu tıpkı pizza gibi.”\n“Pizza mı?” dedi Yumak Teyze ve tek gözünü açtı.',
      '“Hem de yanardağlı! Şurada dev bir uydu var, şurada benekli, şurada da beyaz bir tane.”\n“Dört,” diye mırıldandı Yumak Teyze. Gözleri kapanıyordu.',
      '“Durun, ezik bir DOMATES geliyor!” diye seslendi Tavi.\n“BEŞ!” diye bağırdı Yumak Teyze, hayatında ilk kez.',
      'Doksanı bile geçtiler. Tavi her uyduda sevecek bir şey buldu. Bazıları ters yöne dönüyordu!\n“En güzeli hangisi?” diye sordu Polka.\n“Hepsi,” dedi Tavi esneyerek.',
      '“Kendini anlatmayı unuttun,” diye fısıldadı Polka. Ama Tavi çoktan uyumuştu.\n“Yarın beyaz uyduya gideriz,” dedi Yumak Teyze. “Onun bir sırrı var.”',
    ],
  },
  {
    title: 'Sır Saklayan Uydu',
    pages: [
      'Beyaz uydunun adı Europa’ydı ve her yanı buzdu. Çizgileri karalamaya benziyordu. “Haydi, şu sırrı bulalım!” dedi Tavi.',
      'Tavi her parlak buza baktı ama yalnızca çok yakışıklı bir kaplan buldu. Yumak Teyze’nin altına bile baktılar. Sır mır yoktu!',
      'Tavi oturup düşündü. Buz, kaya kadar sert ve üst üste iki dağ kadar kalındı. Derken aynası titremeye başladı.\n“Ta aşağıda bir şey kıpırdıyor!” dedi Tavi.',
      'Polka’nın buzun altını gösteren bir makinesi vardı ama parlak bir parçası eksikti. Tavi aynasına son kez baktı. “Bunu kullan,” dedi.',
      'Bip! Buzun çok altında karanlık, tuzlu bir okyanus vardı. Suyu, Dünya’nın bütün denizlerinden daha çoktu!',
      '“Orada yaşayan var mı?” diye sordu Tavi.\n“Henüz kimse bilmiyor,” dedi Yumak Teyze. Uykusu yine kaçmıştı. Tavi, belki biri vardır diye el salladı.',
      '“En güzel yanı içindeymiş,” dedi Tavi.\n“Tanıdığım bir kaplan gibi,” dedi Polka. Tavi madalyasını ona verdi, çünkü o dünyanın en iyi arkadaşıydı.',
      'Son fotoğrafta Tavi herkese öyle çok yer açtı ki yalnız kuyruğu çıktı. Polka fotoğrafı başucuna astı. “Çizgiler de güzeldir,” dedi.',
    ],
  },
];
