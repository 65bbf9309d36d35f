import type { Words } from '../words';
import { genitive } from './count';
import { DAY } from './nouns';

export const search: Words['search'] = {
  title: 'البحث عن مريض',
  eyebrow: 'كل الأقسام',
  field: 'الاسم أو الرقم الطبي أو السرير',
  label: 'البحث بالاسم أو الرقم الطبي أو السرير',
  prompt: {
    title: 'ابحث في كل الأقسام',
    message: (days) =>
      `اكتب الاسم كما يُنطق، أو السرير وقسمه، أو آخر الرقم الطبي، أو كلمات من السجل. يشمل البحث من تم تخريجهم في آخر ${genitive(days, DAY)}.`,
  },
  similar: 'أسماء مشابهة',
  inRecord: 'في السجل',
  sectionEdited: (day) => `آخر تعديل للقسم: ${day}`,
  noMatch: { title: 'لا نتائج مطابقة', message: 'تحقق من كتابة الاسم، أو جرّب الرقم الطبي أو السرير.' },
  shortWord: 'للبحث في السجلات عن كلمة من حرفين، أضف مسافة بعدها.',
  failed: { title: 'تعذّر البحث في السجلات', message: 'قد توجد نتائج أخرى غير المعروضة.' },
  more: (shown) => `تظهر أول ${shown} من النتائج. اكتب المزيد لتضييق البحث.`,
};
