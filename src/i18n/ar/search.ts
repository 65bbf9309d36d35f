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
    message: (days) => `اكتب بداية أي اسم أو رقم طبي أو سرير. يشمل البحث من تم تخريجهم في آخر ${genitive(days, DAY)}.`,
  },
  noMatch: { title: 'لا نتائج مطابقة', message: 'تحقق من كتابة الاسم، أو جرّب الرقم الطبي أو السرير.' },
  more: (shown) => `تظهر أول ${shown} من النتائج. اكتب المزيد لتضييق البحث.`,
};
