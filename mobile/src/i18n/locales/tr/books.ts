import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'Bölüm {{index}}',
    state: { locked: 'Kilitli', unlocked: 'Okumaya hazır', read: 'Bitti' },
    notMet: 'Henüz tanışmadınız',
    summary: '5 bölümden {{unlocked}} tanesi açık, {{read}} tanesi bitti',
    lookFor: {
      mouse: 'Yeni bölüm için Radar’da bir fare yakala.',
      rabbit: 'Yeni bölüm için Radar’da bir tavşan yakala.',
      fox: 'Yeni bölüm için Radar’da bir tilki yakala.',
      tiger: 'Yeni bölüm için Radar’da bir kaplan yakala.',
      bear: 'Yeni bölüm için Radar’da bir ayı yakala.',
      elephant: 'Yeni bölüm için Radar’da bir fil yakala.',
      dino: 'Yeni bölüm için Radar’da bir dinozor yakala.',
      whale: 'Yeni bölüm için Radar’da bir balina yakala.',
    },
    anotherDay: 'Bugünün öyküsünü buldun. Yeni bölüm başka bir gün açılacak.',
    pickBook: 'Kitabını açmak için bir kahramana dokun.',
    pickChapter: 'Öyküsünü okumak için parlak bir resme dokun.',
    hereNow: '{{animal}} şimdi Radar’da!',
    allOpen: 'Beş bölümü de buldun!',
  },
  reader: {
    downloading: 'Öykün yolda',
    downloaded: 'Öykün hazır',
    offline: 'İnternet gerekli, sonra dene',
    previousPage: 'Önceki sayfa',
    nextPage: 'Sonraki sayfa',
    page: 'Sayfa {{page}}/{{pages}}',
    theEnd: 'Bölümü bitirdin!',
    readOn: '{{index}}. bölümü oku',
    bookFinished: 'Bütün kitabı bitirdin!',
    sticker: 'Bu çıkartma artık Günlüğünde!',
    toLibrary: 'Kitaplığa git',
    readHero: '{{hero}} ile oku',
    tapGreen: 'Başka bir öykü için yeşil düğmeye dokun.',
    turnForMe: 'Sayfaları sen çevir',
    more: 'Devamı',
    notKept: 'Bu öyküyü saklayacak yer yok. Bir büyüğüne söyle.',
  },
  readingHelp: {
    title: 'Okuma',
    pinyin: 'Pinyin',
    pinyinHint: 'Kitaplarda karakterlerin üstünde görünür',
    noVoice:
      'Bu cihazda çevrimdışı çalışan Türkçe ses yok, bu yüzden sesli okuma gizli. Bir ses ekleyip geri dönün. iPhone ve iPad: Ayarlar, Erişilebilirlik, Oku ve Seslendir (veya Seslendirilen İçerik), Sesler. Android: Ayarlar, Erişilebilirlik, Metin okuma. Bilgisayar: konuşma ayarları, ardından tarayıcıyı yeniden başlatın.',
    howTo:
      'Her ekranın sesli okunması için hoparlöre dokunun; kapatmak için konuşurken yine dokunun. Kitapta bir sözcüğe dokununca o sözcük okunur.',
  },
  trip: {
    title: 'Yolculuğa hazırlan',
    hint: 'İnternetsiz açılsınlar diye bütün bölümleri indirir. Hiçbir kilidi açmaz.',
    start: 'Hepsini indir ({{size}})',
    resume: 'Sürdür ({{size}} kaldı)',
    cancel: 'Vazgeç',
    progress: '{{done}}/{{total}} bölüm',
    done: 'Bütün bölümler bu cihazda.',
    offline: 'İndirme durdu. İnternet bağlantısını kontrol edip sürdürün.',
    full: 'Cihaz dolu. Yer açıp sürdürün.',
  },
};
