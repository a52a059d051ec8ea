import type { BookWords } from '../../book';

export const words: BookWords = [
  {
    title: 'Üç, İki, Fırla!',
    pages: [
      'Tavşan Kiko’nun hep acelesi vardı. Dişlerini bile kahvaltı ederken fırçalardı. Üstelik bugün Büyük Kuyruklu Yıldız Yarışı vardı!',
      'Çabuk çabuk bir havuç roket yaptı. Salyangoz Tıngır ağır ağır, “Kiko, senin roketin…” dedi. “Harika, biliyorum!” dedi Kiko.',
      '“Üç, iki, FIRLA!” diye bağırdı Kiko, çünkü “bir” demeye vakti yoktu. Ateş yukarı püskürdü. Roket de… aşağı gitti.',
      '“…ters duruyor,” dedi Tıngır. Kaz Naz kahkahalarla yanlarından geçti. “Bakın, Kiko havuç ekmiş!”',
      'Kiko’nun kulakları sarktı. Tıngır, “İzle,” dedi ve bir balonu bıraktı. Pırrr, hava aşağı kaçtı, balon yukarı uçtu!',
      '“Roket ateşi aşağı iter, ateş de roketi yukarı!” dedi Kiko. Çekti, çekti ve roket PAT diye çıktı. Tıngır da bakarak yardım etti.',
      'Bu kez sivri uç göğe bakıyordu, Tıngır’a da bir koltuk vardı. “Üç, iki…” dedi Kiko. “…bir,” dedi Tıngır.',
      'Ateş aşağı kükredi, roket bulutları aşıp yıldızlara yükseldi! Sonuncuydular ama uçuyorlardı. Yarış başlamıştı!',
    ],
  },
  {
    title: 'Salyangoz Beni Geçti!',
    pages: [
      'İlk durak, Dünya’nın çok üstündeki uzay istasyonuydu. Her yarışçı içeri girip çanı çalacaktı. “Çocuk oyuncağı!” dedi Kiko.',
      '“Kiko, sakın…” dedi Tıngır. “Geç kalma, biliyorum!” dedi Kiko. Sonra da kocaman zıpladı.',
      '“…tutamağı bırakma,” dedi Tıngır. Kiko boing diye tavandan, boing diye duvardan sekti. Sonra şap diye Naz’ın makarnasına daldı!',
      'Şimdi havada asılı kalmıştı. Koştu, koştu ama ayakları hiçbir yere değmiyordu. “Yerin fişini kim çekti?” diye bağırdı.',
      '“Hep birlikte Dünya’nın çevresinde düşüyoruz, o yüzden süzülüyoruz,” dedi Tıngır. Yapışkan ayağıyla kayıp geçti. “Düt, düt,” dedi.',
      'Bir salyangoz onu geçmişti! Kiko hâlâ kıpkırmızıyken Tıngır ona upuzun bir makarnanın ucunu yolladı. “Yavaşça,” dedi.',
      'Kiko makarnayı azıcık, azıcık çekti. Bir baloncuk gibi ağır ağır süzüldü. Kulağı çana değdi: ÇIN!',
      '“Yavaş gidince daha çabuk vardım, ne tuhaf!” dedi Kiko. “Yarış yarın sürecek,” dedi Naz. “Makarnamı geri alabilir miyim?”',
    ],
  },
  {
    title: 'Yine mi Kahvaltı?',
    pages: [
      'Yarışçılar tam bir gün dinlenecekti. Kiko duvardaki yatağına girip fermuarı çekti. “Güneş doğunca kapıdan ilk ben çıkacağım!”',
      'Az sonra Güneş göründü. “Kiko, burada Güneş…” dedi Tıngır. “Doğdu, biliyorum!” dedi Kiko ve kahvaltısını silip süpürdü.',
      'Ama kapı açılmadı, ortalık da hemen karardı. Derken Güneş yine göründü! Kiko, “Ne kısa geceydi,” dedi ve bir kahvaltı daha etti.',
      'Güneş, kahvaltı, Güneş, kahvaltı! Kiko her seferinde, “Günaydın Naz!” diye bağırdı. “Bir günaydın daha dersen tüylerim dökülecek,” dedi Naz.',
      'On beş kahvaltıdan sonra Kiko’da acele edecek hâl kalmadı. “…günde on altı kez doğar,” dedi Tıngır. “Dünya’yı bir buçuk saatte dolaşıyoruz.”',
      '“Güneş on beş kez doğdu, birine bile bakmadım,” dedi Kiko. Geriye bir tane kalmıştı. Pencereye süzüldü ve hiç kıpırdamadı.',
      'Karanlıkta incecik, mavi bir yay belirdi. Önce turuncu, sonra altın rengi oldu ve Güneş parlayıverdi. “Vay,” diye fısıldadı Kiko.',
      'Sonunda kapı açıldı: sıradaki durak kuyruklu yıldız! “Önce kahvaltı etsek mi?” diye sordu Tıngır. Kiko marul gibi yemyeşil oldu.',
    ],
  },
  {
    title: 'Önden Giden Kuyruk',
    pages: [
      'Yarışçılar Dünya’dan çok uzakta, kuyruklu yıldızın ışıl ışıl kuyruğuna daldı. Buzdan başını bulup bayrağa ilk dokunan kazanacaktı!',
      '“Kiko, onun kuyruğu…” dedi Tıngır. “Benimki gibi arkada, biliyorum!” dedi Kiko. Naz’la yarışa yarışa en öne uçtu.',
      'Ama önde ne baş vardı ne bayrak. Yalnızca nefes kadar ince bir kuyruk vardı. “Kuyruk hiç ÖNDE olur mu?” diye bağırdı Kiko.',
      'Naz uçup gitti, Kiko’nun patisi de düğmeye uzandı. Ama Kiko yepyeni bir şey yaptı. “Tıngır, sen ne diyecektin?” diye sordu.',
      '“…hep Güneş’in ters yönüne savrulur,” dedi Tıngır. “Demek Güneş’ten uzaklaşırken kuyruğu önden gidiyor!” dedi Kiko. Roketi hemen çevirdi.',
      'İşte buzdan baş, işte bayrak, hem de bir zıplama ötede! Tam o sırada telsizden cılız bir ses geldi. “Gak… kayboldum.”',
      'Kiko bayrağa uzun uzun baktı. Sonra bütün yolu geri uçtu. “Peşimden gel Naz, seni beklerim!”',
      'Bayrağa birlikte uzandılar, Naz gaga farkıyla kazandı. “Kupa hepimizin,” dedi telsizden. “Senden hızlı tek bir şey var Kiko!”',
    ],
  },
  {
    title: 'Tıngır Mıngır Eve',
    pages: [
      'Naz koca lambasını Dünya’ya çevirip telsizden, “En hızlı şey ışıktır,” dedi. “Öyleyse onunla eve kadar yarışırım!” dedi Kiko. “Ninem bekliyor.”',
      'Üç, iki, bir, ÇIT! Kiko daha bıyığını oynatamadan ışık çok uzaklara varmıştı. “Hazır değildim ki,” dedi Kiko.',
      'Kulaklarını yatırıp denedi. Naz arkadan iterken denedi. Hep ışık kazandı, üstelik hiç yorulmadı.',
      '“Işığı hiçbir şey geçemez,” dedi Tıngır. “Onun yanında ikimiz de salyangozuz.” Kiko öyle güldü ki kulakları düğüm oldu.',
      'Kiko da acele etme işini ışığa bıraktı. Lambayı yakıp söndürdü, ninesi haberi birkaç dakikada aldı. “Tıngır mıngır geliyoruz!”',
      'Haftalarca her şeyi seyrettiler. Bir gün Tıngır, “Kiko, sen benim…” dedi. Kiko ağzını açtı, sonra kapattı ve bekledi.',
      'Ay’ın yanından geçerken bekledi. Bulutların arasından inerken bekledi. “…en iyi arkadaşımsın,” dedi Tıngır.',
      'Kiko, kulaklarının arasında Tıngır’la, ninesinin evine yavaş mı yavaş yürüdü. “Yihuuu!” dedi Tıngır. “Bu ne hız böyle!”',
    ],
  },
];
