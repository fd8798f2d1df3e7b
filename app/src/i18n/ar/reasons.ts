/** What staff can say with one tap. Buyers read these too, each in their own language. */
export default {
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
} as const;
