import type { Words } from '../words';
import { genitive } from './count';
import { CHARACTER } from './nouns';

export const common: Words['common'] = {
  appName: 'راوندبوك',
  add: 'إضافة',
  back: 'رجوع',
  cancel: 'إلغاء',
  clear: 'مسح',
  close: 'إغلاق',
  continue: 'استمرار',
  delete: 'حذف',
  dismiss: 'إخفاء',
  done: 'تم',
  edit: 'تعديل',
  loading: 'جارٍ التحميل',
  retry: 'إعادة المحاولة',
  save: 'حفظ',
  undo: 'تراجع',
  optional: 'اختياري',
  clearSearch: 'مسح البحث',
  optionsFor: (subject) => `خيارات ${subject}`,
  tabs: { areas: 'الأقسام', followUps: 'المتابعات', search: 'البحث', settings: 'الإعدادات' },
  actionFailed: 'لم ينجح ذلك، ولم يُفقد شيء. حاول مرة أخرى.',
  loadFailed: { title: 'تعذّرت القراءة', message: 'لم يتغير شيء. حاول مرة أخرى.' },
  crashed: { title: 'حدث خطأ', message: 'ملاحظاتك محفوظة. أعد فتح الشاشة لتكمل عملك.', action: 'إعادة الفتح' },
  gone: { title: 'لم يعد هذا موجودًا', message: 'ربما حُذف أو نُقل.', action: 'الانتقال إلى الأقسام' },
  discard: { title: 'تجاهل ما كتبته؟', message: 'لم يُحفظ بعد.', confirm: 'تجاهل', cancel: 'مواصلة الكتابة' },
  reorder: {
    moveUp: (subject) => `نقل ${subject} إلى أعلى`,
    moveDown: (subject) => `نقل ${subject} إلى أسفل`,
  },
  input: {
    required: 'هذا الحقل مطلوب.',
    tooLong: (limit) => `استخدم ما لا يزيد على ${genitive(limit, CHARACTER)}.`,
    notADate: 'تحقق من هذا التاريخ.',
    inTheFuture: 'هذا التاريخ في المستقبل.',
    beforeBirth: 'هذا التاريخ يسبق تاريخ الميلاد.',
    notAnAge: 'اكتب سنوات كاملة، من 0 إلى 130.',
    mrnTaken: 'هذا الرقم الطبي لمريض منوَّم آخر.',
    notSet: 'غير محدد',
  },
  autosave: {
    saving: 'جارٍ الحفظ…',
    saved: 'تم الحفظ',
    failed: 'لم يُحفظ بعد. تجري إعادة المحاولة…',
    tooLong: (limit) => `لم يُحفظ: يزيد على ${genitive(limit, CHARACTER)}.`,
    notice: {
      failed: 'آخر ما كتبته لم يُحفظ بعد. أبقِ راوندبوك مفتوحًا ريثما يعيد المحاولة، وتحقق من مساحة التخزين.',
      tooLong: 'أحد النصوص أطول من أن يُحفظ، وسيبقى هنا حتى تختصره.',
    },
  },
};
