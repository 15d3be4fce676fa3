export default {
  charities: {
    choose: 'Kuruluş seç',
    search: 'Ad ya da numarayla ara',
    clear: 'Aramayı temizle',
    country: 'Ülke',
    allCountries: 'Tüm ülkeler',
    default: 'Varsayılan',
    chosen: 'Seçili',
    defaultSet: 'Yeni alarmlar için varsayılan kuruluş: {{charity}}',
    pledgesMoved:
      'Bu bağış sözleri ve aynı alarmların sonrakileri artık {{charity}} için.',
    unpayable: 'Artık bağış alamıyor',
    offline: {
      title: 'Kuruluş araması için bağlantı gerekli',
      body: 'O zamana kadar daha önce seçtiğin kuruluşlardan birini seçebilirsin.',
    },
    failed: {
      title: 'Kuruluşlar yüklenemedi',
      body: 'Bağlantını kontrol edip tekrar dene.',
    },
    noResults: {
      title: 'Kuruluş bulunamadı',
      body: 'Daha az kelimeyle, başka bir ülkede ya da kayıt numarasıyla ara.',
    },
    noSaved: {
      title: 'Gösterilecek kayıtlı kuruluş yok',
      body: 'Alarmların yine çalar; bağış sözlerin seçimini bekler.',
    },
  },
  country: {
    AE: 'Birleşik Arap Emirlikleri',
    CA: 'Kanada',
    EG: 'Mısır',
    GB: 'Birleşik Krallık',
    MA: 'Fas',
    QA: 'Katar',
    SA: 'Suudi Arabistan',
    TR: 'Türkiye',
    US: 'ABD',
  },
  account: {
    unsent: 'Söz verildi, henüz gönderilmedi',
    nothingToSend: 'Gönderilecek bir şey yok. Ertelemelerin burada birikir.',
    waitingForCharity: 'Kuruluş bekliyor',
    unassigned: '{{amount}} nereye gitsin, karar ver',
    unpayableCharity:
      '{{charity}} artık bağış alamıyor. Biriken {{amount}} tutarını aktar.',
    send: 'Bağışları gönder',
    paymentNote:
      'İş ortağımızın güvenli sayfasında tek ödeme. Pay almayız, kartını asla görmeyiz.',
    monthLimit: '{{month}} sınırı',
    ofLimit: '/ {{limit}}',
    donationsMade: 'Yapılan bağışlar',
    givenSoFar: 'Şimdiye kadar: {{amount}}',
    noDonations: 'Henüz bağış yok',
    noDonationsHint: 'Bağış sözlerini gönderdiğinde makbuzlar burada görünür.',
    showMore: 'Eski bağışları göster',
    copy: 'Kopyala',
    copyReference: 'Kopyala: makbuz numarası {{reference}}',
    copied: 'Makbuz numarası kopyalandı.',
    verify: 'Doğrula',
    verifyReference: 'Doğrula: makbuz {{reference}}',
    linkFailed: 'Sayfa açılamadı.',
  },
  checkout: {
    stage: {
      open: {
        title: 'Onay bekleniyor',
        body: 'Bu bağış sözleri bu ödemeye ayrıldı; iki kez ödenemez.',
      },
      processing: {
        title: 'Banka ödemesi sürüyor',
        body: 'İki haftaya kadar sürebilir. Bir şey yapman gerekmiyor.',
      },
      cancelling: {
        title: 'İptal ediliyor',
        body: 'İş ortağımız onaylar onaylamaz bu bağış sözleri serbest kalır.',
      },
    },
    resume: 'Devam et',
    notice: {
      paid: {
        title: 'Teşekkürler!',
        body: 'Ertelemelerin {{amount}} tutarında bir bağışa dönüştü. Makbuzun aşağıda.',
      },
      cancelled: {
        title: 'Ödeme iptal edildi',
        body: 'Para çekilmedi. Bağış sözlerini istediğin zaman gönderebilirsin.',
      },
      failed: {
        title: 'Ödeme gerçekleşmedi',
        body: 'Para çekilmedi; bağış sözlerin yeniden ödenmemiş durumda.',
      },
      belowMinimum: {
        title: 'Göndermek için henüz yeterli değil',
        body: 'İş ortağımızın en düşük ödeme tutarı {{amount}}. Bağış sözlerin bu tutara ulaşana kadar bekler.',
      },
      charityUnavailable: {
        title: 'Bir kuruluş artık bağış alamıyor',
        body: 'Para çekilmedi. Bu bağış sözleri için başka bir kuruluş seç.',
      },
      currencyUnsupported: {
        title: 'İş ortağımız bu para birimini henüz kabul etmiyor',
        body: 'Para çekilmedi; bağış sözlerin saklanıyor.',
      },
      offline: {
        title: 'Çevrimdışısın',
        body: 'Ödeme için bağlantı gerekli. Yeniden bağlanana kadar bağış sözlerin güvende.',
      },
      unreachable: {
        title: 'Ödeme hizmetine ulaşılamadı',
        body: 'Birazdan tekrar dene. İki kez ödeme alınmaz.',
      },
      unsaved: {
        title: 'Ödeme beklemede',
        body: 'Telefonuna kaydedilemedi. Biraz yer açıp tekrar dene.',
      },
    },
  },
};
