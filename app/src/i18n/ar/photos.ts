export default {
  camera: 'الكاميرا',
  gallery: 'من صوري',
  numbered: 'الصورة {{number}}',
  preparing: 'نجهّز الصورة…',
  uploading: 'جارٍ رفع الصورة…',
  uploaded: 'أُرفقت الصورة',
  failed: 'لم تُرفع الصورة',
  uploadAgain: 'ارفعها من جديد',
  denied: 'لا يملك التطبيق إذن الكاميرا. اسمح به من الإعدادات، أو اختر صورة من صورك.',
  openSettings: 'افتح الإعدادات',
  unreadable: 'تعذّرت قراءة هذه الصورة. جرّب غيرها، أو لقطة شاشة لها.',
} as const;
