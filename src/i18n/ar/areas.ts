import type { Words } from '../words';
import { count, genitive } from './count';
import { PATIENT } from './nouns';

export const areas: Words['areas'] = {
  title: 'أقسامك',
  allPatients: 'كل المرضى',
  add: 'إضافة قسم',
  name: 'اسم القسم',
  nameHint: 'الجناح 5، العناية المركزة، الطوارئ…',
  rename: 'إعادة التسمية',
  reorder: 'ترتيب الأقسام',
  delete: 'حذف القسم',
  empty: { title: 'أضف أول جناح أو وحدة', message: 'لكل قسم قائمة مرضى واحدة، بترتيب جولتك.' },
  patients: (patients) => count(patients, PATIENT),
  unseen: (patients) => `${patients} دون معاينة`,
  flagged: (patients) => `${patients} بعلامة`,
  allSeen: 'تمت معاينة الجميع',
  deleting: {
    title: (area) => `حذف ${area}؟`,
    empty: 'لا مرضى في هذا القسم.',
    holds: (all, discharged) =>
      `في هذا القسم ${count(all, PATIENT)}${discharged > 0 ? `، باحتساب من تم تخريجهم (${discharged})` : ''}.`,
    moveTo: (area) => `نقل المرضى إلى ${area}`,
    deleteAll: (all) => `حذف ${genitive(all, PATIENT)} أيضًا`,
    warning: 'ستُحذف سجلات المرضى بكل ملاحظاتها ومتابعاتها. لا يمكن التراجع عن ذلك.',
  },
};
