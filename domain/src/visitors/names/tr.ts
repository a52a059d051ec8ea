import { LATIN_HERO_NAMES, type NameList } from './nameList';

export const tr: NameList = {
  // prettier-ignore
  nicknames: [
    'Çakıl', 'Işıltı', 'Düğme', 'Baloncuk', 'Kurabiye', 'Fıstık', 'Bal', 'Bulut',
    'Kuyrukluyıldız', 'Roket', 'Erişte', 'Gofret', 'Mango', 'Kivi', 'Kiraz', 'Limon',
    'Zeytin', 'Erik', 'Kayısı', 'Koko', 'Balkabağı', 'Palamut', 'Yonca', 'Papatya',
    'Lale', 'Gelincik', 'Akçaağaç', 'Söğüt', 'Filiz', 'Nane', 'Tarçın', 'Vanilya',
    'Karamel', 'Kakao', 'Puding', 'Jöle', 'Kek', 'Simit', 'Mısır', 'Krep',
    'Mantı', 'Lokum', 'Susam', 'Badem', 'Fındık', 'Fasulye', 'Havuç', 'Çilek',
    'Damla', 'Kar Tanesi', 'Gökkuşağı', 'Meltem', 'Günışığı', 'Mehtap', 'Pırıltı', 'Yıldız',
    'Şafak', 'Gölcük', 'Dalga', 'Mercan', 'İnci', 'Sedef', 'Kehribar', 'Yakut',
    'Yeşim', 'Kristal', 'Misket', 'Kurdele', 'Tüy', 'Eldiven', 'Çorap', 'Cep',
    'Ponpon', 'Kadife', 'Pamuk', 'Benek', 'Zikzak', 'Çizgi', 'Domino', 'Yoyo',
    'Uçurtma', 'Balon', 'Topaç', 'Çıngırak', 'Banço', 'Darbuka', 'Kaval', 'Melodi',
    'Tango', 'Yankı', 'Kıkır', 'Zıpzıp', 'Vınvın', 'Pusula', 'Fener', 'Piksel',
  ],
  animals: {
    mouse: 'Fare',
    rabbit: 'Tavşan',
    fox: 'Tilki',
    tiger: 'Kaplan',
    bear: 'Ayı',
    elephant: 'Fil',
    dino: 'Dinozor',
    whale: 'Balina',
  },
  heroes: LATIN_HERO_NAMES,
  fullName: (name, animal) => `${animal} ${name}`,
};
