import type { Words } from '../words';
import { genitive } from './count';
import { MINUTE } from './nouns';

export const companion: Words['companion'] = {
  name: 'راوندبوك للحاسوب',
  edition: 'للحاسوب',
  open: {
    title: 'جولتك على شاشة أكبر',
    lead: 'افتح نسخة احتياطية أو ملف مشاركة من راوندبوك للقراءة، ونسخ الملاحظات إلى سجل المستشفى، والطباعة.',
    promises: {
      offline: 'لا يتصل بأي شبكة.',
      readOnly: 'يقرأ فقط، ولا يحفظ شيئًا على هذا الحاسوب.',
      forgets: (minutes) => `ينسى الملف عند الإغلاق، أو بعد ${genitive(minutes, MINUTE)} دون استخدام.`,
    },
    file: 'نسخة احتياطية أو ملف مشاركة',
    drop: 'أفلت هنا نسخة احتياطية أو ملف مشاركة',
    choose: 'أو انقر لاختيار ملف',
    chooseAnother: 'انقر لاختيار ملف آخر',
    noFile: 'اختر ملفًا أولًا.',
    secrets: { full: 'عبارة المرور أو مفتاح الاسترداد', share: 'الكلمات الست' },
    action: 'فتح',
    working: 'جارٍ الفتح',
  },
  idle: {
    soon: 'سيُغلق الملف في أقل من دقيقة. حرّك الفأرة أو اضغط أي زر لإبقائه مفتوحًا.',
    closed: (minutes) => `أُغلق الملف بعد ${genitive(minutes, MINUTE)} دون استخدام.`,
  },
  lists: 'القوائم',
  readOnly: { full: 'نسخة احتياطية للقراءة فقط', share: 'ملف مشاركة للقراءة فقط' },
  madeAt: (time) => `تاريخ الإنشاء: ${time}`,
  emptyList: 'اختر قائمة أخرى، أو ابحث في كل الأقسام.',
  noneDischarged: 'لم يتم تخريج أحد',
  notesToday: { title: 'ملاحظات اليوم', none: 'ليس في الملف ملاحظات بتاريخ اليوم' },
  copied: 'تم النسخ',
  copiedOf: (copied, all) => `تم نسخ ${copied} من ${all}`,
  page: {
    show: 'إظهار',
    tabs: { record: 'السجل', template: 'تعبئة قالب' },
    noNotes: 'ليس في الملف ملاحظات لهذا السجل.',
    copyShortcut: 'Ctrl+Enter',
    notCopied: 'لم يتم النسخ، وما زال في الحافظة محتواها السابق. حدّد النص وانسخه يدويًا.',
  },
  print: { handover: 'طباعة التسليم', list: 'طباعة القائمة', patient: 'طباعة السجل', text: 'طباعة' },
};
