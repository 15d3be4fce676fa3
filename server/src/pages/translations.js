const en = {
  tagline: 'Get up, or give a little.',
  backToApp: 'Back to Dawnate',
  closeHint: 'Or close this page and open the app.',
  resumePayment: 'Continue to payment',
  total: 'Total',
  receiptReference: 'Receipt reference',
  verifyReceipt: 'Verify receipt',
  notice:
    'Dawnate is not affiliated with the listed charities and makes no claim about tax deductibility.',
  paid: {
    title: 'Thank you',
    message: 'Your snoozes became a gift. We take no cut.',
  },
  open: {
    title: 'Not paid yet',
    message: 'You can finish the payment now, or cancel it in the app.',
  },
  processing: {
    title: 'Bank payment under way',
    message:
      'It can take up to 14 days. Your receipt will appear in the app, so there is no need to pay again.',
  },
  cancelled: {
    title: 'Payment cancelled',
    message:
      'You weren’t charged. Your pledges stay in the app until you want to send them.',
  },
  expired: {
    title: 'The payment page expired',
    message: 'You weren’t charged. Send your pledges again from the app.',
  },
  failed: {
    title: 'Payment didn’t go through',
    message: 'You weren’t charged. You can try again from the app.',
  },
  unconfirmed: {
    title: 'Awaiting confirmation',
    message:
      'We couldn’t check this payment just now. Open the app to see how it ended, or to cancel it.',
  },
  notFound: {
    title: 'We can’t find this payment',
    message: 'The link may be incomplete. Your donations are in the app.',
  },
};

const tr = {
  tagline: 'Ya kalk ya da biraz bağışla.',
  backToApp: 'Dawnate’e dön',
  closeHint: 'Ya da bu sayfayı kapatıp uygulamayı aç.',
  resumePayment: 'Ödemeye devam et',
  total: 'Toplam',
  receiptReference: 'Makbuz numarası',
  verifyReceipt: 'Makbuzu doğrula',
  notice:
    'Dawnate, listelenen kuruluşlarla bağlantılı değildir ve vergi indirimi konusunda herhangi bir iddiada bulunmaz.',
  paid: {
    title: 'Teşekkürler',
    message: 'Ertelemelerin bağışa dönüştü. Biz hiç pay almıyoruz.',
  },
  open: {
    title: 'Henüz ödenmedi',
    message:
      'Ödemeyi şimdi tamamlayabilir ya da uygulamadan iptal edebilirsin.',
  },
  processing: {
    title: 'Banka ödemesi sürüyor',
    message:
      'İşlem 14 güne kadar sürebilir. Makbuzun uygulamada görünecek; yeniden ödemene gerek yok.',
  },
  cancelled: {
    title: 'Ödeme iptal edildi',
    message:
      'Senden para çekilmedi. Bağış sözlerin, sen gönderene kadar uygulamada kalır.',
  },
  expired: {
    title: 'Ödeme sayfasının süresi doldu',
    message:
      'Senden para çekilmedi. Bağış sözlerini uygulamadan yeniden gönder.',
  },
  failed: {
    title: 'Ödeme gerçekleşmedi',
    message: 'Senden para çekilmedi. Uygulamadan yeniden deneyebilirsin.',
  },
  unconfirmed: {
    title: 'Onay bekleniyor',
    message:
      'Bu ödemeyi şu anda kontrol edemedik. Sonucu görmek ya da iptal etmek için uygulamayı aç.',
  },
  notFound: {
    title: 'Bu ödemeyi bulamadık',
    message: 'Bağlantı eksik olabilir. Bağışlarını uygulamada görebilirsin.',
  },
};

const ar = {
  tagline: 'انهض، أو تبرّع بالقليل.',
  backToApp: 'العودة إلى Dawnate',
  closeHint: 'أو أغلق هذه الصفحة وافتح التطبيق.',
  resumePayment: 'متابعة الدفع',
  total: 'الإجمالي',
  receiptReference: 'رقم الإيصال',
  verifyReceipt: 'تحقّق من الإيصال',
  notice:
    'لا يرتبط Dawnate بالجمعيات المدرجة، ولا يقدّم أي ادعاء بشأن الخصم الضريبي.',
  paid: {
    title: 'شكرًا لك',
    message: 'تحوّلت غفواتك إلى عطاء. نحن لا نأخذ أي عمولة.',
  },
  open: {
    title: 'لم يتم الدفع بعد',
    message: 'يمكنك إكمال الدفع الآن أو إلغاؤه من التطبيق.',
  },
  processing: {
    title: 'الدفع البنكي قيد التنفيذ',
    message:
      'قد يستغرق ذلك حتى 14 يومًا. سيظهر إيصالك في التطبيق، فلا حاجة إلى الدفع مرة أخرى.',
  },
  cancelled: {
    title: 'تم إلغاء الدفع',
    message: 'لم يُخصم منك أي مبلغ. تبقى تعهّداتك في التطبيق حتى تقرّر إرسالها.',
  },
  expired: {
    title: 'انتهت صلاحية صفحة الدفع',
    message: 'لم يُخصم منك أي مبلغ. أرسل تعهّداتك من التطبيق مرة أخرى.',
  },
  failed: {
    title: 'لم تنجح عملية الدفع',
    message: 'لم يُخصم منك أي مبلغ. يمكنك المحاولة مجددًا من التطبيق.',
  },
  unconfirmed: {
    title: 'بانتظار التأكيد',
    message:
      'تعذّر التحقق من هذه الدفعة الآن. افتح التطبيق لمعرفة نتيجتها أو لإلغائها.',
  },
  notFound: {
    title: 'لم نعثر على هذه الدفعة',
    message: 'قد يكون الرابط ناقصًا. تجد تبرعاتك في التطبيق.',
  },
};

export const TRANSLATIONS = { en, tr, ar };
export const LANGUAGES = Object.keys(TRANSLATIONS);
