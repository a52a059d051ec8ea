export const talk = {
  talk: {
    title: 'Son okunanlar',
    about:
      'Birlikte konuşmanız için, sonuna kadar okunan son üç bölüm. Bu liste cihazda hazırlanır ve hiçbir yere gönderilmez.',
    none: 'Henüz bitirilen bir bölüm yok.',
    unreadable: 'Bu kâşifin okudukları şu anda açılamıyor.',
    ask: 'Çocuğunuza sorun',
  },
  ideas: {
    mouse: {
      '1': {
        idea: 'Ay her zaman bütündür. Dünya’nın çevresinde dolanırken aydınlık yüzünün bazen azını, bazen çoğunu görürüz.',
        question: 'Ay’ı son gördüğünde şekli nasıldı? Geri kalanı neredeydi?',
      },
      '2': {
        idea: 'Ay, Dünya’dan daha az çeker. Aynı zıplayış orada yaklaşık altı kat yükseğe çıkar.',
        question: 'Ay’da olsan neyin üstünden atlayabilirdin?',
      },
      '3': {
        idea: 'Ay’ın kraterlerini çok eskiden uzaydan gelen hızlı kayalar açtı. Krater, onu açan kayadan çok daha geniştir.',
        question: 'Kuma bıraktığın bir çakıl nasıl bir iz yapar?',
      },
      '4': {
        idea: 'Ses, yayılmak için bir ortama ihtiyaç duyar; Ay’da ise hava yoktur.',
        question: 'Hiç ses çıkarmadan bana bir şeyi nasıl anlatırsın?',
      },
      '5': {
        idea: 'Ay’dan bakınca bütün Dünya, tek elle örtülebilen küçük mavi bir toptur.',
        question: 'Dünya’ya Ay’dan baksan en çok neyi özlerdin?',
      },
    },
    rabbit: {
      '1': {
        idea: 'Roket sıcak gazı aşağı iter, gaz da roketi yukarı iter.',
        question: 'Havasını bıraktığın balon ne yöne uçar?',
      },
      '2': {
        idea: 'Yörüngede uzay istasyonu ve içindekiler Dünya’nın çevresinde birlikte düşer. Bu yüzden her şey süzülür.',
        question: 'Yemeğin havada süzülse onu nasıl yerdin?',
      },
      '3': {
        idea: 'Uzay istasyonu Dünya’yı bir buçuk saatte dolanır. Orada Güneş günde yaklaşık 16 kez doğar.',
        question: 'Güneş günde 16 kez doğsa uyku vaktini nasıl anlardın?',
      },
      '4': {
        idea: 'Kuyrukluyıldızın kuyruğu Güneş’in tersine savrulur. Güneş’ten uzaklaşırken kuyruğu önde gider.',
        question: 'Rüzgâr arkandan esince atkın ne yöne uçar?',
      },
      '5': {
        idea: 'Işıktan hızlı hiçbir şey yoktur. Işık, Ay’dan Dünya’ya bir saniyeden biraz uzun sürede gelir.',
        question: 'Sence neden şimşeği gök gürültüsünden önce görürüz?',
      },
    },
    fox: {
      '1': {
        idea: 'Mars kızıldır, çünkü tozunda paslı demir vardır ve rüzgâr bu tozu her yere yayar.',
        question: 'Paslı bir şeyi nerede bulabiliriz? Ne renk?',
      },
      '2': {
        idea: 'Mars’taki Olimpos Dağı, Everest’in iki katından yüksektir; ama öyle geniştir ki yamaçlarının çoğu hafif eğimlidir.',
        question: 'Yerin eğimli olup olmadığını bir topla nasıl anlarsın?',
      },
      '3': {
        idea: 'Mars’ın iki küçük, yamru yumru uydusu vardır. Phobos gökyüzünden hızlı, Deimos yavaş geçer.',
        question: 'Dünya’nın ikinci bir uydusu olsa adını ne koyardın?',
      },
      '4': {
        idea: 'Mars’ta ince toz, batan Güneş’in çevresini mavi gösterir.',
        question: 'Bizim gün batımımızda hangi renkleri bulabilirsin?',
      },
      '5': {
        idea: 'Mars’ın tozunun altında su buzu vardır. Üstü açılınca doğrudan buhara dönüşür.',
        question: 'Tadına bakmadan buzu tuzdan nasıl ayırırsın?',
      },
    },
    tiger: {
      '1': {
        idea: 'Jüpiter en büyük gezegendir. Enine on bir Dünya sığar.',
        question: 'Dünya bir üzüm tanesi olsa Jüpiter hangi meyve olurdu?',
      },
      '2': {
        idea: 'Jüpiter’in katı bir yüzeyi yoktur. Çizgileri, ters yönlerde esen rüzgârların uzattığı bulutlardır.',
        question: 'Bugün bizim bulutlar ne yöne gidiyor?',
      },
      '3': {
        idea: 'Jüpiter’in Büyük Kırmızı Lekesi, Dünya’dan geniş, dönen bir fırtınadır.',
        question: 'Suyun ya da yaprakların fırıl fırıl döndüğünü nerede gördün?',
      },
      '4': {
        idea: 'Jüpiter’in doksandan fazla uydusu vardır ve hiçbiri ötekine benzemez.',
        question: 'Yeni bir uydu bulsan neye benzerdi?',
      },
      '5': {
        idea: 'Jüpiter’in uydusu Europa’nın buzunun altında büyük olasılıkla tuzlu bir okyanus vardır. Orada canlı olup olmadığı henüz bilinmiyor.',
        question: 'Karanlık bir denizde yaşayan hayvana ne gerekir?',
      },
    },
    bear: {
      '1': {
        idea: 'Dünya dönüp bizim tarafımızı Güneş’ten çevirince gece olur. Güneş hep parlamaya devam eder.',
        question: 'Sen yatarken kimler yeni uyanıyor olabilir?',
      },
      '2': {
        idea: 'Yıldızlar birer güneştir. Çok uzakta oldukları için minicik görünürler.',
        question: 'Başparmağının arkasına hangi büyük şeyi saklayabilirsin?',
      },
      '3': {
        idea: 'Büyük Ayı gibi takımyıldızları, insanlar yıldızları birleştirerek hayal etmiştir.',
        question: 'Sen yıldızlardan ne resmi yapardın?',
      },
      '4': {
        idea: 'Kutup Yıldızı, Kuzey Kutbu’nun neredeyse tam üstündedir. Bu yüzden Dünya dönerken yerinde duruyor gibidir.',
        question: 'Tam yukarı bakıp yavaşça dönersen ne yerinde kalır?',
      },
      '5': {
        idea: 'Kutup ışıkları, Güneş’ten gelen minik parçacıklar yüksekteki havayı parlatınca oluşur.',
        question: 'Yalnızca karanlıkta neleri görebilirsin?',
      },
    },
    elephant: {
      '1': {
        idea: 'Asteroitler, gezegenler oluşurken artan kayalardır. Çoğu Mars ile Jüpiter arasında Güneş’in çevresinde dolanır.',
        question: 'Kek ya da el işi yapınca geriye ne kalır?',
      },
      '2': {
        idea: 'Asteroit kuşağı neredeyse bomboştur. Kayaların arası genellikle Dünya ile Ay’ın arasından daha açıktır.',
        question: 'Gittiğin en boş yer neresiydi?',
      },
      '3': {
        idea: 'Büyük gök cisimlerini kendi çekimleri yuvarlar. Küçük asteroitlerin çekimi zayıftır, bu yüzden tuhaf biçimde kalırlar.',
        question: 'Başka bir şeye benzeyen bir taş bulabilir misin?',
      },
      '4': {
        idea: 'Bazı asteroitlerin, çevrelerinde dolanan küçük bir uydusu vardır.',
        question: 'Benim uydum olur musun? Seni ne zaman göremem?',
      },
      '5': {
        idea: 'Asteroit kuşağının en büyüğü Ceres, parlak tuz lekeleri olan yuvarlak bir cüce gezegendir.',
        question: 'Sence tuzlu su kuruyunca geriye ne kalır?',
      },
    },
    dino: {
      '1': {
        idea: 'Satürn’ün halkaları, minik tanelerden ev kadar parçalara, sayısız buzdan oluşur.',
        question: 'Uzaktan dümdüz görünen ama küçük parçalardan oluşan ne var?',
      },
      '2': {
        idea: 'Satürn’ün halkalarında buzun çok az olduğu boşluklar vardır. En büyüğü ince bir çizgi gibidir, ama içine Ay sığar.',
        question: 'Uzaktan ince görünen ama yanına gidince geniş olan ne var?',
      },
      '3': {
        idea: 'Pan gibi küçük uydular, çekimleriyle Satürn’ün halkalarında yol açar ve kenarlarda dalgalar bırakır.',
        question: 'Az önce bir ördeğin ya da teknenin geçtiğini nereden anlarsın?',
      },
      '4': {
        idea: 'Satürn’ün uydusu Titan’da metan yağmurları ve gölleri vardır. Orası öyle soğuktur ki su kaya gibi serttir.',
        question: 'Isınınca eriyen neler biliyorsun?',
      },
      '5': {
        idea: 'Satürn’ün uydusu Enceladus, buzunun altındaki denizden su püskürtür. Birazı kar olup yağar, birazı halka oluşturur.',
        question: 'Fıskiyeden çıkan su nereye gider?',
      },
    },
    whale: {
      '1': {
        idea: 'Güneş’ten uzaklaştıkça Güneş daha küçük görünür ve daha az ısıtır.',
        question: 'Kaloriferden uzaklaşınca ne hissedersin?',
      },
      '2': {
        idea: 'Uranüs, yuvarlanan bir top gibi yan yatarak döner.',
        question: 'Önce Dünya gibi dönüp sonra Uranüs gibi yuvarlanabilir misin?',
      },
      '3': {
        idea: 'Güneş’in gezegenleri içinde en hızlı rüzgârlar Neptün’dedir. Yolcu uçağından bile hızlı eserler.',
        question: 'Dışarı çıkmadan rüzgâr estiğini nasıl anlarsın?',
      },
      '4': {
        idea: 'Plüton’da kalp biçiminde, kocaman, parlak bir buz ovası vardır.',
        question: 'Üstünden uçan bir kuş evimizi hangi şekilde görür?',
      },
      '5': {
        idea: 'İki Voyager aracı da Dünya’nın seslerini taşıyan birer altın plak götürür. İçinde balina şarkısı da vardır.',
        question: 'Sen yıldızlara hangi sesi gönderirdin?',
      },
    },
  },
};
