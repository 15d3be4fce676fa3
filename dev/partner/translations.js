const en = {
  partnerName: 'Local Partner',
  testNotice: 'Test page. It takes no card and moves no money.',
  total: 'Total',
  pay: amount => `Pay ${amount}`,
  startBankPayment: 'Pay later by bank',
  decline: 'Decline',
  leave: 'Cancel',
  settleBankPayment: 'Settle bank payment',
  failBankPayment: 'Fail bank payment',
  returnToApp: 'Return to Dawnate',
  receiptReference: 'Receipt reference',
  paidOn: 'Paid on',
  open: {
    title: 'Your donation',
    message: 'One payment covers every charity below.',
  },
  processing: {
    title: 'Waiting for the bank',
    message: 'A real bank takes up to 14 days. Here you choose how it ends.',
  },
  paid: { title: 'Receipt', message: 'This donation was paid.' },
  cancelled: {
    title: 'This payment was cancelled',
    message: 'It can no longer be paid.',
  },
  expired: {
    title: 'This page has expired',
    message: 'It can no longer be paid.',
  },
  failed: { title: 'This payment failed', message: 'Nothing was charged.' },
  notFound: {
    title: 'Not found',
    message: 'No payment or receipt has this address.',
  },
};

const tr = {
  partnerName: 'Yerel İş Ortağı',
  testNotice: 'Test sayfası. Kart istemez, para çekmez.',
  total: 'Toplam',
  pay: amount => `${amount} öde`,
  startBankPayment: 'Sonra havaleyle öde',
  decline: 'Reddet',
  leave: 'İptal',
  settleBankPayment: 'Havaleyi tamamla',
  failBankPayment: 'Havaleyi başarısız say',
  returnToApp: 'Dawnate’e geri dön',
  receiptReference: 'Makbuz numarası',
  paidOn: 'Ödeme tarihi',
  open: {
    title: 'Bağışın',
    message: 'Tek ödeme, aşağıdaki tüm kuruluşları kapsar.',
  },
  processing: {
    title: 'Banka bekleniyor',
    message:
      'Gerçek bir bankada işlem 14 güne kadar sürer. Burada sonucu sen seçersin.',
  },
  paid: { title: 'Makbuz', message: 'Bu bağış ödendi.' },
  cancelled: { title: 'Bu ödeme iptal edildi', message: 'Artık ödenemez.' },
  expired: { title: 'Bu sayfanın süresi doldu', message: 'Artık ödenemez.' },
  failed: { title: 'Bu ödeme başarısız oldu', message: 'Para çekilmedi.' },
};

const ar = {
  partnerName: 'الشريك المحلي',
  testNotice: 'صفحة تجريبية. لا تطلب بطاقة ولا تحوّل أي أموال.',
  total: 'الإجمالي',
  pay: amount => `ادفع ${amount}`,
  startBankPayment: 'الدفع لاحقًا عبر البنك',
  decline: 'رفض',
  leave: 'إلغاء',
  settleBankPayment: 'إتمام الدفع البنكي',
  failBankPayment: 'إفشال الدفع البنكي',
  returnToApp: 'الرجوع إلى Dawnate',
  receiptReference: 'رقم الإيصال',
  paidOn: 'تاريخ الدفع',
  open: { title: 'تبرّعك', message: 'دفعة واحدة تشمل كل الجمعيات أدناه.' },
  processing: {
    title: 'بانتظار البنك',
    message: 'يستغرق البنك الحقيقي حتى 14 يومًا. هنا تختار النتيجة بنفسك.',
  },
  paid: { title: 'إيصال', message: 'تم دفع هذا التبرع.' },
  cancelled: { title: 'أُلغيت هذه الدفعة', message: 'لم يعد الدفع ممكنًا.' },
  expired: { title: 'انتهت صلاحية هذه الصفحة', message: 'لم يعد الدفع ممكنًا.' },
  failed: { title: 'فشلت هذه الدفعة', message: 'لم يُخصم أي مبلغ.' },
};

export const TRANSLATIONS = { en, tr, ar };
