export default {
  settings: {
    title: 'Ayarlar',
    language: 'Dil',
    currency: 'Para birimi',
    limit: 'Aylık sınır',
    limitHint: 'Sınırı aşan ertelemeler kaydedilir, ödemeye eklenmez.',
    changeCurrency: 'Yeni para birimi: {{currency}}',
    laterSnoozesOnly:
      'Bu, sonraki ertelemeler için geçerlidir. Kaydedilenlerin tutarı ve para birimi değişmez.',
    alarmsToSwitch: '{{currency}} birimine geçecek alarmlar',
    keepsPledge:
      'Erteleme başına {{amount}} olarak kalır, sınırı {{limit}} olur',
    previousPledge: 'Önceden erteleme başına {{amount}}',
    newPledge: 'Yeni bağış sözü: {{alarm}}',
  },
  readiness: {
    title: 'Çalacak mı?',
    rowHint: 'Telefonunu kontrol et, alarmı dene',
    status: {
      ready: {
        title: 'Çalmaya hazır',
        body: 'Dawnate’in kontrol edebildiği her şey yolunda.',
      },
      uncertain: {
        title: 'Büyük olasılıkla çalacak',
        body: 'Emin olmak için aşağıdakileri düzelt.',
      },
      blocked: {
        title: 'Alarmın çalamaz',
        body: 'Uyumadan önce aşağıdakileri düzelt.',
      },
    },
    ok: 'Tamam',
    fix: 'Düzelt',
    fixNow: 'Şimdi düzelt',
    fixCheck: 'Düzelt: {{check}}',
    check: {
      notifications: {
        title: 'Bildirimler',
        problem: 'Dawnate’in bildirimleri kapalı.',
      },
      exactAlarms: {
        title: 'Alarmlar ve hatırlatıcılar',
        problem: 'Dawnate’in alarm kurma izni yok.',
      },
      fullScreen: {
        title: 'Tam ekran alarm',
        problem: 'Alarm kilit ekranının üzerinde açılamıyor.',
      },
      battery: {
        title: 'Pil optimizasyonu',
        problem: 'Bazı telefonlar optimize edilen uygulamaları gece durdurur.',
      },
      alarmVolume: {
        title: 'Alarm ses düzeyi',
        problem: 'Alarm sesi seni uyandıramayacak kadar kısık.',
      },
      silentSwitch: {
        title: 'Sessiz anahtarı',
        problem:
          'Sessizdeki kilitli bir iPhone ses çıkarmaz. Sessizi kapat ya da başucu modunu kullan.',
      },
      scheduler: {
        title: 'Alarm kurulumu',
        problem: 'Telefonun alarmı kurmayı reddetti.',
      },
    },
    testRing: '10 saniye sonra dene',
    testRingStarted:
      '10 saniye sonra çalacak. Gerçek bir deneme için telefonunu kilitle.',
    limits:
      'Telefon kapalıyken, Android ayarlarındaki “Durmaya zorla”dan sonra, bir pil tasarrufu aracı uygulamayı kapattığında ya da başucu modu dışında kilitli ve sessiz bir iPhone’da alarm çalamaz.',
    permissionTitle: 'Dawnate seni uyandırabilsin',
    permissionBody:
      'Alarmın bir bildirimle çalar; bunun için iznin gerekiyor. Dawnate başka bildirim göndermez.',
    allow: 'Bildirimlere izin ver',
    notNow: 'Şimdi değil',
  },
  subscription: {
    title: 'Abonelik',
    plus: 'Dawnate Plus',
    freePlan: 'Ücretsiz plan',
    tagline: 'Daha çok alarm, daha kesin uyanış',
    alarmsTitle: 'Sınırsız alarm',
    alarmsHint: 'Ücretsiz planda bir tane var',
    photoHint: 'Yatak odası dışında bir noktayı çek',
    stepsHint: 'Uyanana kadar yürü',
    donatingIsFree:
      'Bağış yapmak herkes için ücretsizdir. Plus, bağışlarının nereye gittiğini değiştirmez.',
    subscribe: 'Abone ol · ayda {{price}}',
    loadingPrice: 'Fiyat alınıyor…',
    renewal: 'Mağazadan iptal edene kadar her ay yenilenir.',
    terms: 'Koşullar ve gizlilik',
    restore: 'Satın alımı geri yükle',
    manage: 'Yönet',
    welcome: 'Dawnate Plus’a hoş geldin.',
    status: {
      active: {
        title: 'Dawnate Plus abonesisin',
        body: 'Uygulamayı desteklediğin için teşekkürler.',
      },
      pending: {
        title: 'Satın alımın beklemede',
        body: 'Mağaza onaylar onaylamaz Plus başlar.',
      },
      failed: {
        title: 'Mağaza işlemi tamamlamadı',
        body: 'Planın değişmedi. Lütfen tekrar dene.',
      },
      notFound: {
        title: 'Geri yüklenecek abonelik yok',
        body: 'Mağazada, abone olduğun hesabın açık olduğundan emin ol.',
      },
      unavailable: {
        title: 'Mağazaya ulaşılamıyor',
        body: 'Planın değişmedi. Bağlantını kontrol edip tekrar dene.',
      },
    },
  },
  about: {
    title: 'Hakkında',
    version: 'Sürüm {{version}}',
    privacy: {
      title: 'Gizlilik',
      local:
        'Hesap, reklam, analiz ya da takip yoktur. Alarmların, sabahların, fotoğrafların ve adımların bu telefonda kalır. Yalnızca aşağıdakiler dışarı çıkar.',
      search:
        'Kuruluş aradığında sunucumuza arama sözcüklerin ve ülke filtresi gider. İkisi de saklanmaz.',
      donations:
        'Bağış gönderdiğinde sunucumuza ve bağış ortağımıza kuruluşlar, tutarlar, para birimi ve dilin iletilir. Ödeme bilgilerini yalnızca iş ortağının sayfasına girersin.',
      installId:
        'Sunucumuza giden her istekte, yalnızca bağışlarınla birlikte saklanan rastgele bir kurulum kimliği ve kaydı tutulmayan IP adresin bulunur.',
      store:
        'Dawnate, abone olup olmadığını telefonunun uygulama mağazasına sorar.',
    },
    terms: {
      title: 'Koşullar',
      pledges:
        'Bağış sözü, yapmayı düşündüğün bir bağıştır. İş ortağının sayfasında, onun koşullarıyla ödeme yapana kadar para çekilmez. Pay almayız, parayı asla elimizde tutmayız.',
      plus: 'Dawnate Plus, uygulama mağazan tarafından aylık ücretlendirilir ve orada iptal edene kadar yenilenir. Uygulamanın ücretidir, bağış değildir.',
      alarms:
        'Alarmın çalması telefonuna ve ayarlarına bağlıdır. Kaçıramayacağın bir sabah için önce “Çalacak mı?” ekranına bak.',
    },
    credits: {
      title: 'Kaynaklar',
      unitedKingdom:
        'İngiltere ve Galler ile Kuzey İrlanda Hayır Kurumları Komisyonları. Open Government Licence v3.0 ile lisanslanmış kamu sektörü bilgileri içerir.',
      canada:
        'Kanada Gelir İdaresi. Open Government Licence – Canada ile lisanslanmış bilgiler içerir.',
      unitedStates: 'ABD Gelir İdaresi (kamu malı).',
      fonts:
        'Inter ve Vazirmatn yazı tipleri (SIL Open Font License 1.1) ile Material Design Icons (Apache License 2.0).',
    },
  },
};
