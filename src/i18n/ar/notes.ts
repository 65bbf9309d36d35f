import type { Words } from '../words';

export const notes: Words['notes'] = {
  today: 'ملاحظات اليوم',
  none: 'لا ملاحظة اليوم بعد. اضغط للكتابة.',
  earlier: (earlier) => `الملاحظات السابقة (${earlier})`,
  showMore: 'إظهار ملاحظات أقدم',
  new: 'ملاحظة',
  newLabel: 'ملاحظة جديدة',
  body: 'نص الملاحظة',
  bodyHint: 'اكتب، أو استخدم ميكروفون لوحة المفاتيح للإملاء',
  kind: 'نوع الملاحظة',
  kinds: { round: 'جولة', event: 'حدث', followup: 'متابعة', custom: 'أخرى' },
  titles: { round: 'ملاحظة جولة', event: 'ملاحظة حدث', followup: 'ملاحظة متابعة', custom: 'ملاحظة' },
  customTitle: 'عنوان الملاحظة',
  copiedFrom: (note) => `منسوخة من ${note}`,
  copyNotFiled: 'تُحفظ حين تعدّلها أو تضغط «تم».',
  needsText: 'لا تُحفظ ملاحظة بلا نص.',
  startBlank: 'ملاحظة فارغة',
  delete: 'حذف الملاحظة',
  deleted: 'حُذفت الملاحظة',
  emptyDiscarded: 'تم تجاهل الملاحظة الفارغة',
};
