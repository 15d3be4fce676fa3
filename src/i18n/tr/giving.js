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
    unpayable: 'Artık bağış alamıyor',
    offlineTitle: 'Kuruluş araması için bağlantı gerekli',
    offlineBody:
      'O zamana kadar daha önce seçtiğin kuruluşlardan birini seçebilirsin.',
    failedTitle: 'Kuruluşlar yüklenemedi',
    failedBody: 'Bağlantını kontrol edip tekrar dene.',
    noResultsTitle: 'Kuruluş bulunamadı',
    noResultsBody:
      'Daha az kelime, başka bir ülke ya da kayıt numarasını dene.',
    noSavedTitle: 'Gösterilecek kayıtlı kuruluş yok',
    noSavedBody: 'Alarmların yine çalar; bağış sözlerin seçimini bekler.',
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
    unpayableCharity: '{{charity}} artık bağış alamıyor',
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
