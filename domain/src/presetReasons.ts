/** What staff can say with one tap. Buyers read these too, each in their own language. */
export const PRESET_REASONS = {
  ar: {
    proofRejected: {
      missing: 'لم تصل الحوالة إلى حسابنا',
      reference: 'رقم الحوالة غير صحيح',
      unclear: 'صورة الإيصال غير واضحة',
      used: 'الحوالة محتسبة لطلب آخر',
    },
    clear: {
      falseOrders: 'طلبات وهمية',
      falseProofs: 'إثباتات دفع غير صحيحة',
      unreachable: 'تعذّر التواصل مع صاحب الطلب',
    },
    returnApproved: {
      bring: 'أحضر القطع إلى الصالة من فضلك',
      collect: 'سنتصل بك لنستلم القطع من عندك',
    },
    returnRejected: {
      used: 'على القطعة آثار استعمال',
      damaged: 'حدث الضرر بعد التسليم',
      absent: 'لم تصلنا القطع',
    },
    contact: { mistyped: 'خطأ في الكتابة' },
    stepBack: { slip: 'سُجّلت الخطوة بالخطأ', failed: 'تعذّر التسليم' },
    extend: { asked: 'بناءً على طلبك', service: 'خدمة التحويل متوقفة' },
    reopen: { paid: 'وصلت حوالتك', mistake: 'أُلغي الطلب بالخطأ' },
    correct: { amount: 'سُجّل المبلغ خطأً', method: 'وصلت الحوالة عبر خدمة أخرى' },
    takeBack: { mistake: 'قُبلت الحوالة بالخطأ', never: 'لم يصل المبلغ' },
    give: {
      fee: 'اقتطعت خدمة التحويل عمولة',
      flaw: 'تعويض عن عيب في القطعة',
      late: 'تعويض عن التأخير',
    },
    withdraw: { mistake: 'مُنح الحسم بالخطأ' },
    unsend: { bounced: 'ارتدّت الحوالة إلينا', mistake: 'سُجّلت الإعادة بالخطأ' },
    cancel: {
      asked: 'بناءً على طلب الزبون',
      unavailable: 'القطعة لم تعد متوفرة',
      unreachable: 'تعذّر التواصل معك',
    },
  },
  en: {
    proofRejected: {
      missing: 'No transfer has reached our account',
      reference: 'The reference is wrong',
      unclear: 'The receipt is not readable',
      used: 'This transfer paid for another order',
    },
    clear: {
      falseOrders: 'False orders',
      falseProofs: 'False proofs of payment',
      unreachable: 'We could not reach the buyer',
    },
    returnApproved: {
      bring: 'Please bring the pieces to the showroom',
      collect: 'We will call you to collect the pieces',
    },
    returnRejected: {
      used: 'The piece shows signs of use',
      damaged: 'The damage happened after delivery',
      absent: 'The pieces never reached us',
    },
    contact: { mistyped: 'It was mistyped' },
    stepBack: { slip: 'It was marked by mistake', failed: 'The delivery could not be made' },
    extend: { asked: 'You asked for more time', service: 'The transfer service is down' },
    reopen: { paid: 'Your transfer has arrived', mistake: 'It was cancelled by mistake' },
    correct: { amount: 'The amount was entered wrongly', method: 'It arrived by another service' },
    takeBack: { mistake: 'Approved by mistake', never: 'The money never arrived' },
    give: {
      fee: 'The transfer service took a fee',
      flaw: 'For a flaw in the piece',
      late: 'For the delay',
    },
    withdraw: { mistake: 'It was given by mistake' },
    unsend: { bounced: 'The transfer came back to us', mistake: 'It was recorded by mistake' },
    cancel: {
      asked: 'At the buyer’s request',
      unavailable: 'The piece is no longer available',
      unreachable: 'We could not reach you',
    },
  },
} as const;
