import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Öykülerin güvende ama şu an açamıyoruz.',
    newer: 'Öykülerin güvende. Bir büyüğünden uygulamayı güncellemesini iste.',
    failing: 'Şu an kaydedemiyoruz. Bir büyüğünden cihazda yer açmasını iste.',
  },
  explorers: {
    names: {
      '1': 'Roket',
      '2': 'Robot',
      '3': 'Uçan Daire',
      '4': 'Gezegen',
    },
    who: 'Sıra kimde?',
    switch: 'Sıradaki kâşif: {{name}}. Kâşifi değiştir',
    title: 'Kâşifler',
    about:
      'Bu cihazı birkaç çocuk mu kullanıyor? Her biri kendi öyküleri ve günlüğü olan bir kâşif olabilir. Dört kişilik yer var.',
    howToSwitch: 'Çocuklar başlarken kendi resmini seçer. Değiştirmek için Radar’ın üstündeki resme dokunur.',
    add: 'Kâşif ekle',
    remove: 'Kaldır: {{name}}',
    warning:
      '{{name}} kaldırılsın mı? Bu kâşifin bölümleri, günlüğü ve çıkartmaları bu cihazdan silinir. Yalnızca bir yedek geri getirebilir.',
    keep: 'Kalsın',
    removeForGood: 'Kalıcı olarak kaldır',
    failed: 'Kaydedilemedi. Bu cihazda yer açıp yeniden deneyin.',
  },
  backup: {
    title: 'Yedek',
    about:
      'Tek bir dosya bütün kâşifleri ve ayarlarınızı saklar. Başka bir telefona, tablete ya da tarayıcıya geçerken kullanın. Plus dosyada yer almaz.',
    browserMayErase:
      'Bu tarayıcı, bir hafta kullanılmazsa ya da yer azalırsa uygulamanın verilerini silebilir. Ara sıra yedek alın.',
    saveDamaged:
      'Bu cihazdaki ilerlemenin bir kısmı bozulmuştu. Okunabilen her şey korundu. Bir yedek, kalanını geri getirebilir.',
    save: 'Yedek al',
    restore: 'Yedeği geri yükle',
    savedAt: 'Yedeğin tarihi: {{date}}',
    chapters: 'Açık bölümler: {{total, number}}',
    entries: 'Günlük kayıtları: {{total, number}}',
    howRestored:
      'Her şey aynı resimli kâşife eklenir, hiçbir ilerleme silinmez. Yedekteki ayarlar bu cihazdakilerin yerini alır.',
    confirm: 'Geri yükle',
    cancel: 'Vazgeç',
    notes: {
      handedOver: 'Yedek hazır. Dosyanın güvenli bir yerde olduğunu kontrol edin.',
      notSaved: 'Yedek alınamadı. Yer açıp yeniden deneyin.',
      restored: 'Yedek geri yüklendi.',
      noRoom: 'Bu cihaz yedeği kaydedemedi. Yer açıp yeniden deneyin. Hiçbir şey değişmedi.',
      notBackup: 'Bu dosya bu uygulamanın yedeği değil. Hiçbir şey değişmedi.',
      cutOff: 'Bu dosya boş ya da eksik. Yeniden kopyalayın ya da indirin. Hiçbir şey değişmedi.',
      damaged: 'Bu yedek bozulmuş ya da düzenlenmiş. Hiçbir şey değişmedi.',
      newer: 'Bu yedek daha yeni bir sürümden. Uygulamayı güncelleyip yeniden deneyin. Hiçbir şey değişmedi.',
      tooBig: 'Bu dosya bir yedek için fazla büyük: sınır {{megabytes}} MB. Hiçbir şey değişmedi.',
      unreadable: 'Bu dosya okunamadı. Bu cihaza kopyalayıp yeniden deneyin. Hiçbir şey değişmedi.',
    },
  },
};
