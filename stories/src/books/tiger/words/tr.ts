import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Gülümse, Jüpiter!',
    pages: [
      'Kaplan Tavi’nin çizgileri dünyanın en güzel çizgileriydi. Madalyası bile vardı! “Benekler de güzeldir,” dedi uğur böceği Polka.',
      'Bir gece Polka teleskobundan baktı. “Şu gezegenin çizgileri var,” dedi. “NESİ var?” dedi Tavi ve tarağı elinden düştü.',
      'Hemen rokete atlayıp uçtular. “Jüpiter’le fotoğrafımı çek,” dedi Tavi. “Kimin çizgileri daha güzelmiş, herkes görsün!”',
      'Çıt! Fotoğrafta bir kaplan, bir de turuncu duvar vardı. “Jüpiter sığmıyor,” dedi Polka telsizden.',
      'Polka geri gitti, geri gitti, ÇOK geri gitti. “Bu, gezegenlerin en büyüğü,” diye seslendi. “Göbeğine yan yana on bir Dünya dizilir!”',
      '“Ben de büyük olabilirim!” dedi Tavi. Göğsünü şişirdi, patisinden kuyruğuna kadar gerindi. Çıt!',
      'Sonunda Jüpiter fotoğrafa sığdı. “Peki ben neredeyim?” diye sordu Tavi. “Şu minik benek sensin, benekler de güzeldir,” dedi Polka.',
      'Tavi kendini hiç bu kadar küçük hissetmemişti. “Gördüğüm en güzel ikinci çizgiler,” diye fısıldadı hayranlıkla. Tam o sırada çizgilerden biri kıpırdadı.',
    ],
  },
  {
    title: 'Bir Çizgi de Bana',
    pages: [
      '“Jüpiter’in bir sürü çizgisi var, birini alsam anlamaz,” dedi Tavi. “Şu kıpır kıpır turuncudan ne güzel atkı olur!”',
      'Polka alçaldı, alçaldı, inecek bir yer aradı. Ama Jüpiter’de basacak yer yoktu ki! Tavi de iple aşağı sarktı.',
      'Makas kırt dedi, hiçbir şey kesilmedi. Kepçe hop dedi, içine hiçbir şey girmedi. “Kıpırdama, çizgi!”',
      'Bir rüzgâr onu sola savurdu, öbürü sağa. “Bunlar BULUT!” diye bağırdı Tavi. “Rüzgâr onları çekip çizgi yapıyor!”',
      'Polka ipi çekti; Tavi tepeden kuyruğa bembeyaz buz tutmuştu. “Merhaba, kutup ayısı,” dedi Polka. “Kaplanımı gördün mü?”',
      'Tavi aynasına baktı. “Çizgilerim yoksa ben bir hiçim,” diye sızlandı. “Sen yine Tavi’sin, başka kimse bu kadar mızmızlanmaz,” dedi Polka.',
      'Polka onu fırçaladı, sonra ona gerçek bir atkı ördü. “Ama bu BENEKLİ,” dedi Tavi. “Benekler de güzeldir,” dedi Polka.',
      'Tavi atkıyı bir kutuya tıktı. “Neyse ki Jüpiter’in beneği yok,” dedi. Arkasındaki pencerede kocaman, kırmızı bir şey belirdi.',
    ],
  },
  {
    title: 'Büyük Kırmızı Eyvah',
    pages: [
      '“Eyvah, Jüpiter çizgilerine reçel dökmüş!” diye bağırdı Tavi kahvaltıda. “Hemen silmeliyim. Benekler her şeyi bozar!”',
      'Polka kendi yedi beneğine baktı. “Benekler de güzeldir,” demedi. Hiçbir şey demedi.',
      'Tavi paspasla kovayı alıp aşağı uçtu. Leke büyüdü, büyüdü, KOCAMAN oldu. “Galiba iki kova gerekecek,” dedi Tavi.',
      'Paspas döndü, kova döndü, Tavi döndü! Büyük Kırmızı Leke, Dünya’dan bile geniş, fırıl fırıl bir fırtınaydı.',
      'Tavi yükselip aşağı baktı. Fırtına dans ediyor, çizgiler çevresinde kıvrılıyordu. “Polka, bu çok güzel!” diye seslendi ama telsizden ses gelmedi.',
      'Rokete dönünce Polka’yı bir fincanın altında buldu. “Benim beneklerim de her şeyi bozuyor mu?” diye sordu incecik bir ses. Tavi’nin içi cız etti.',
      'Kutuya koşup atkıyı boynuna doladı. “Yanılmışım, özür dilerim,” dedi. “Benekler de güzeldir.”',
      '“Duyamadım,” dedi Polka. “BENEKLER DE GÜZELDİR!” diye kükredi Tavi. Onlar gülerken telsiz cızırdadı: Uzaklarda biri horluyordu.',
    ],
  },
  {
    title: 'Uydu Sayan Koyun',
    pages: [
      'Horultunun peşinden gidip koyun Pamuk Teyze’yi buldular. “Jüpiter’in uydularını sayıyorum,” dedi esneyerek. “Ama sayınca hep uykum… horrr.”',
      '“Dünya’nın bir tanecik Ay’ı var, saymakta ne var?” dedi Tavi. Sonra arkasına döndü. Büyük uydular, küçük uydular, patates gibi uydular!',
      '“Bir, iki, üç… hey, geri gel!” Uydular Jüpiter’in çevresinde döndükçe Tavi onları karıştırıyordu. “Onu dört kez saydın,” dedi Polka.',
      'Tavi’nin bir yığın resmi vardı, hepsi de kendi resmiydi. Derin bir nefes alıp arkalarını çevirdi. “Her uyduyu çizersem karıştırmayız!”',
      'Çizmek için dikkatle bakması gerekti. Ganimet en büyükleriydi, İo’nun yanardağları vardı. “Kallisto da benekli,” dedi Polka gururla.',
      '“Doksandan fazla uydu var, hepsi de başka!” dedi Tavi. “En güzeli hangisi?” diye sordu Polka. Tavi düşündü taşındı ama hepsini sevmişti.',
      '“Bugün aynana hiç bakmadın,” diye fısıldadı Polka. Pamuk Teyze tek gözünü açtı. “Şu pürüzsüz, beyaz uydunun bir sırrı var,” diye mırıldandı.',
    ],
  },
  {
    title: 'Sır Saklayan Uydu',
    pages: [
      'Beyaz uydunun adı Europa’ydı ve her yanı buzdu. Çizgileri karalamaya benziyordu. “Haydi, şu sırrı bulalım!” dedi Tavi.',
      'Tümseklerin arkasına, çatlakların içine baktılar. Pamuk Teyze’nin altına bile baktılar. Sır mır yoktu!',
      'Derken Tavi’nin ayağı takıldı, kaskı buza değdi. Buzdan bir ses geldi: gıcııır. “Şşş, aşağıda bir şey kıpırdıyor!” diye fısıldadı.',
      'Polka’nın buzun altını gösteren bir makinesi vardı ama parlak bir parçası eksikti. Tavi aynasına son kez baktı. “Bunu kullan,” dedi.',
      'Bip! Buzun çok altında karanlık, tuzlu bir okyanus vardı. Suyu, Dünya’nın bütün denizlerinden daha çoktu!',
      '“Orada yaşayan var mı?” diye sordu Tavi. “Henüz kimse bilmiyor,” dedi Pamuk Teyze, sonunda uykusu kaçmıştı. Tavi ne olur ne olmaz diye el salladı.',
      '“En güzel yanı içindeymiş,” dedi Tavi. “Tanıdığım bir kaplan gibi,” dedi Polka. Tavi madalyasını ona verdi, çünkü o dünyanın en iyi arkadaşıydı.',
      'Son fotoğrafta Tavi herkese öyle çok yer açtı ki yalnız kuyruğu çıktı. Polka fotoğrafı başucuna astı. “Çizgiler de güzeldir,” dedi.',
    ],
  },
];
