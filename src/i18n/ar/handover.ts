import type { Words } from '../words';
import { count, genitive, type Noun } from './count';
import { AREA, EDITED_FIELD, NOTE } from './nouns';

const UNSTABLE_CASE: Noun = [
  'حالة واحدة غير مستقرة',
  'حالتان غير مستقرتين',
  'حالات غير مستقرة',
  'حالة غير مستقرة',
  'حالة غير مستقرة',
];
const CASE: Noun = ['حالة واحدة', 'حالتان', 'حالات', 'حالة', 'حالة'];

export const handover: Words['handover'] = {
  title: 'تسليم المناوبة I-PASS',
  options: 'خيارات التسليم',
  fields: {
    illnessSeverity: 'شدة الحالة',
    summary: 'ملخص الحالة',
    actionList: 'قائمة المهام',
    situationAwareness: 'التوقعات والاحتياطات',
    synthesis: 'تلخيص المستلم',
  },
  hints: {
    summary: 'سبب الدخول، وما جرى، والخطة',
    actionList: 'ما المطلوب، ومتى، ومن يتولاه',
    situationAwareness: 'ما يجب مراقبته: إن حدث كذا فافعل كذا',
    synthesis: 'ما أعاده المستلم للتأكيد، وأسئلته',
  },
  severities: { stable: 'مستقرة', watcher: 'تحت المراقبة', unstable: 'غير مستقرة' },
  tally: {
    unstable: (patients) => count(patients, UNSTABLE_CASE),
    watcher: (patients) => `${count(patients, CASE)} تحت المراقبة`,
  },
  flagged: 'بعلامة',
  flaggedOnly: 'الحالات ذات العلامات فقط',
  areas: (areas) => count(areas, AREA),
  otherAreas: 'أقسام أخرى',
  includeAreas: 'ضم أقسام أخرى',
  edited: 'تم التعديل',
  textLabel: 'مشاركة نص',
  pdfLabel: 'مشاركة PDF',
  empty: { title: 'لا مرضى للتسليم', message: 'أضف مرضى إلى هذه القائمة، أو ضم قسمًا آخر.' },
  sends: (areas) => `يُرسل: ${areas}`,
  partial: (shown, all) => `قائمة جزئية (${shown} من ${all})`,
  leftOut: (flagged) => `حالات بعلامة خارج القائمة (${flagged})`,
  allFields: (patient) => `كل الحقول: ${patient}`,
  insertEvents: 'إدراج أحداث اليوم',
  eventsInserted: (notes) => (notes === 0 ? 'لا أحداث أخرى للإدراج.' : `تم إدراج ${genitive(notes, NOTE)}`),
  nobodyPasses: { title: 'لا أحد يطابق التصفية', message: 'أوقف التصفية لتسليم القائمة كاملة.' },
  outdated: {
    reasons: {
      flags: 'تغيّرت العلامات بعده',
      record: 'تغيّر السجل بعده',
      old: 'قد يكون هذا التعديل قديمًا',
      shared: 'خرج في تسليم سابق',
    },
    question: (edits) => `للمراجعة قبل المشاركة: ${count(edits, EDITED_FIELD)}`,
    hint: 'اختر ما ستتم مشاركته.',
    regenerateAll: 'تحديث الكل من السجل',
    answerEach: 'أجب عن كل حقل للمتابعة',
    yours: 'تعديلك',
    record: 'ما في السجل الآن',
    written: (time) => `كُتب في ${time}، وقد يكون قديمًا.`,
    recordSays: 'في السجل:',
    recordSilent: 'لا شيء في السجل هنا.',
    setAside: (time) => `تم استبعاد تلخيص سابق (${time}).`,
    nothing: 'لا شيء',
    keep: 'إبقاء',
  },
  regenerate: {
    action: 'تحديث من السجل',
    all: 'تحديث الكل من السجلات',
    onePatient: (patient) => `تحديث من السجل: ${patient}`,
    question: (fields) => `استبدال ${genitive(fields, EDITED_FIELD)}؟`,
    warning: 'سيحل ما في السجل الآن محل ما كتبته في التسليم.',
    done: 'تم التحديث من السجل',
    nothingEdited: 'لا تعديلات هنا، فهذا التسليم مطابق للسجلات.',
  },
};
