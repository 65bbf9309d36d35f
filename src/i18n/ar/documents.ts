import type { Words } from '../words';
import { age } from './age';

export const documents: Words['documents'] = {
  confidential: 'معلومات سرية تخص المرضى. لا تشاركها إلا بما يسمح به مستشفاك، وتخلّص منها بطريقة آمنة.',
  printed: (time) => `طُبع في ${time}`,
  asOf: (time) => `السجلات حتى ${time}`,
  labelled: (label, value) => `${label}: ${value}`,
  due: (time) => `الموعد ${time}`,
  age,
  list: {
    title: 'قائمة المرضى',
    print: 'طباعة قائمة مختصرة',
    printAnyway: 'طباعة دونهم',
    chooseColumns: 'أعمدة الطباعة',
    columnsHint: 'إلى جانب المريض ومشكلاته ومتابعاته.',
    columns: { history: 'التاريخ الطبي', medications: 'الأدوية', results: 'آخر النتائج' },
    patient: 'المريض',
    problems: 'التشخيص والمشكلات',
    jobs: 'المتابعات والملاحظات',
  },
  record: { title: 'سجل المريض', flags: 'العلامات', followUps: 'المتابعات المفتوحة' },
  unsaved: 'آخر ما كتبته لم يُحفظ بعد، فلم تتم مشاركة شيء. حاول مرة أخرى بعد حفظه.',
  failed: {
    copy: 'تعذّر النسخ. حاول مرة أخرى.',
    text: 'تعذّر فتح نافذة المشاركة. حاول مرة أخرى، أو شارك ملف PDF.',
    pdf: 'تعذّر إنشاء ملف PDF أو مشاركته. تحقق من مساحة التخزين وحاول مرة أخرى.',
  },
};
