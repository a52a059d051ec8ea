import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Güneş’i Kim Küçülttü?',
    pages: [
      'Oona her gece uzaktaki bir dost için şarkı söylerdi. Ama hiç cevap gelmezdi.',
      '“Voyager adlı bir robot, balina şarkılarını uzaya götürdü,” dedi ninesi. “Onu bulacağım!” dedi Oona.',
      'Oona yanına bir telsiz ve kırmızı topunu aldı. Kocaman bir şapırtıyla havalandı.',
      'Jüpiter’in yanında arkasına baktı. “Eyvah, Güneş çekmiş! Biri onu yıkadı mı?”',
      'Şaşkınlıktan topunu bırakıverdi. Top uzaklaştı, bir kiraz kadar küçük göründü.',
      'Oona topu yakaladı, yine kocamandı. “Uzaktakiler yalnızca küçük görünür!” O sırada telsiz bip dedi.',
    ],
  },
  {
    title: 'Yuvarlanan Gezegen',
    pages: [
      'Oona bip sesinin peşinden açık mavi bir gezegene vardı. Halkaları tekerlek gibi dimdikti.',
      '“Zavallı Uranüs devrilmiş!” dedi. “Onu kaldırayım.”',
      'Var gücüyle itti. Puf! Burnu bulutla doldu.',
      'Oona durup izledi. Uranüs takılıp kalmamıştı. Top gibi yan yatmış dönüyordu.',
      '“Demek sen böylesin!” Oona da yuvarlandı, gülmekten hıçkırık tuttu.',
      'Ters dönünce telsizi başka yöne baktı. Bip! Ses, uzaktaki mavi noktanın ötesinden geliyordu.',
    ],
  },
  {
    title: 'Rüzgârdan Daha Gür',
    pages: [
      'Mavi nokta Neptün’dü. Oona şarkı söylemek için bulutlarına daldı.',
      'Vuuu! Güneş’in gezegenleri içinde en hızlı rüzgâr Neptün’dedir. Kırmızı top uçup gitti!',
      '“Geri ver!” diye bağırdı Oona avazı çıktığı kadar. Rüzgâr daha gürdü.',
      'Oona ilk kez susup dinledi. Rüzgâr gezegenin çevresinde hep aynı yöne esiyordu.',
      'Arkasını dönüp uzun uzun bekledi. Hop! Top öbür taraftan geri geldi.',
      '“Dinlemek işe yarıyor!” diye fısıldadı Oona. Yine dinledi ama bip sesi yoktu.',
    ],
  },
  {
    title: 'Buzdan Bir Kalp',
    pages: [
      'Burası karanlık ve soğuktu. Oona tek bir merhaba duymak istiyordu.',
      'Küçük Plüton’a uzanıverdi. “Burada kimse beni umursamıyor,” dedi.',
      'Soluk buz kaygandı. Viii! Kuyruğu önde kayıp gitti.',
      'Buzun kenarı kıvrılıp duruyordu. “Bu ne şekli?” Anlamak için fazla yakındı.',
      'Oona yükselip aşağı baktı. Meğer dev bir kalbin üstünde yatıyormuş!',
      '“Teşekkürler, Plüton,” dedi, içi ısınmıştı. Sonra hafif bir bip duyuldu.',
    ],
  },
  {
    title: 'Altın Şarkı',
    pages: [
      'Oona, Güneş parlak bir yıldız gibi görünene dek uçtu. İşte Voyager oradaydı!',
      'Telsizden en güzel şarkısını söyledi. “Bip,” dedi Voyager.',
      '“Bunca yol bir bip için mi?” dedi Oona. Sonra yanındaki altın plağı gördü.',
      'Plağı çalıp dinledi. İçinde Dünya’dan yağmur, kuş ve kahkaha vardı. Bir de balina şarkısı!',
      '“Şarkımızı hep yanında taşımışsın,” dedi Oona. Uzun yol için topunu ona verdi.',
      'Oona artık her gece ninesiyle şarkı söylüyor. Sonra dinliyor, çünkü uzaktaki dost da dosttur. Bip!',
    ],
  },
];
