import type { Words } from '../words';
import { count, genitive, numeral } from './count';
import { DELETED_TEMPLATE, EARLIER_VERSION, FOLLOW_UP, NOTE, PATIENT } from './nouns';

export const fileImport: Words['fileImport'] = {
  title: 'استيراد ملف',
  kinds: { full: 'نسخة احتياطية كاملة', share: 'ملف مشاركة مرضى' },
  pick: {
    title: 'استعد نسخة احتياطية، أو افتح ملفًا من زميل',
    message: 'سترى محتوى الملف قبل أن يتغير أي شيء.',
    action: 'اختيار ملف',
  },
  secret: {
    madeAt: (time) => `تاريخ الإنشاء: ${time}`,
    labels: { full: 'عبارة المرور أو مفتاح الاسترداد', share: 'عبارة مرور لمرة واحدة' },
    hints: {
      full: 'استخدم عبارة مرور النسخة، أو مفتاح الاسترداد الذي كان لديك عند إنشائها.',
      share: 'اكتب الكلمات الست التي أعطاك إياها زميلك.',
    },
    changeFile: 'تغيير',
    open: 'فتح الملف',
  },
  reading: 'جارٍ فحص الملف',
  importing: 'جارٍ الاستيراد',
  failed: 'فشل الاستيراد، ولم يتغير شيء. تحقق من مساحة التخزين وحاول مرة أخرى.',
  unsavedText: 'بعض النص لم يُحفظ بعد. استورد الملف بعد حفظه.',
  outdated: 'تغيّر الدفتر في هذه الأثناء، فلم يُستورد شيء. راجع التغييرات مرة أخرى.',
  preview: {
    holds: (patients, notes, followUps) =>
      `محتوى الملف: ${count(patients, PATIENT)}، و${count(notes, NOTE)}، و${count(followUps, FOLLOW_UP)}.`,
    amount: numeral,
    groups: { new: 'جديد', matched: 'مطابق', unchanged: 'دون تغيير', deleted: 'محذوف هنا' },
    toCheck: 'للمراجعة',
    nothingNew: { title: 'لا جديد', message: 'كل ما في هذا الملف عن مرضاه موجود لديك.' },
    confirm: 'استيراد',
    unsettled: (patients) => `${count(patients, PATIENT)} بانتظار قرارك`,
    forAll: 'اختيار للجميع',
    forAllHint: 'لا يشمل ذلك أي تطابق قد يكون لشخصين مختلفين.',
    undeleteTemplates: (templates) => `استعادة ${genitive(templates, DELETED_TEMPLATE)}`,
  },
  areas: {
    title: 'وجهة المرضى',
    from: (area, patients) => `${count(patients, PATIENT)} من ${area}`,
    create: (area) => `قسم جديد: ${area}`,
  },
  match: {
    sides: { mine: 'على هذا الجهاز', theirs: 'في الملف' },
    bothAllergies: 'كلاهما صحيح',
    byNameOnly: 'تطابق بالاسم فقط',
    byNameQuestion: (patients) => `دمج بيانات ${genitive(patients, PATIENT)} مع أن التطابق بالاسم فقط؟`,
    differs: 'اختلاف في الاسم أو تاريخ الميلاد',
    wayFor: (patient) => `ما العمل بسجل ${patient}`,
    ways: { merge: 'دمج', replace: 'استبدال', keepBoth: 'إبقاء الاثنين' },
    meanings: {
      merge: 'تبقى ملاحظات السجلين، ويُعتمد التعديل الأحدث في كل حقل.',
      replace: 'يُعتمد سجل الملف، وتُحذف الملاحظات التي ليست فيه.',
      keepBoth: 'يُضاف ما في الملف سجلًا منفصلًا.',
    },
    samePerson: 'تأكد من أن السجلين للشخص نفسه، وإلا فأبقِ الاثنين.',
    replaceLoss: (notes, followUps) =>
      `سيتم حذف ${genitive(notes, NOTE)}${followUps > 0 ? ` و${genitive(followUps, FOLLOW_UP)}` : ''} من هذا الجهاز.`,
    replaceQuestion: (patients) => `استبدال بيانات ${genitive(patients, PATIENT)}؟`,
    movesTo: (area) => `سيُنقل السجل إلى ${area}`,
    vitals: { allergies: 'الحساسية مختلفة. أيهما الصحيح؟', resusStatus: 'حالة الإنعاش مختلفة. أيهما الصحيح؟' },
    statuses: {
      active: { label: 'إعادة الإدخال', detail: 'تم التخريج هنا، لكن التنويم مستمر في الملف.' },
      discharged: { label: 'تخريج', detail: 'تم التخريج في الملف. سيغلق ذلك المتابعات المفتوحة.' },
    },
    undelete: { label: 'استعادة', detail: 'سبق أن حذفت هذا السجل.' },
    undeleteEntries: (entries) => `استعادة المحذوف من الملاحظات والمتابعات (${numeral(entries)})`,
  },
  done: {
    title: 'اكتمل الاستيراد',
    message(added, updated) {
      if (updated === 0) return added === 0 ? 'لم تتغير بيانات أي مريض.' : `تمت إضافة ${genitive(added, PATIENT)}.`;
      return added === 0
        ? `تم تحديث بيانات ${genitive(updated, PATIENT)}.`
        : `تمت إضافة ${genitive(added, PATIENT)} وتحديث بيانات ${genitive(updated, PATIENT)}.`;
    },
    action: 'الانتقال إلى الأقسام',
  },
  earlier: {
    title: 'الصيغ السابقة',
    open: (versions) => count(versions, EARLIER_VERSION),
    explanation: 'نص حلّت محله صيغة أخرى عند الاستيراد.',
    copy: 'نسخ',
    copied: 'تم النسخ',
    template: (name) => `صيغة سابقة من ${name}`,
    fields: {
      unstableReason: 'علامة عدم الاستقرار',
      followReason: 'علامة المتابعة',
      title: 'عنوان الملاحظة',
      body: 'الملاحظة',
      text: 'المتابعة',
      summary: 'التسليم: ملخص الحالة',
      actionList: 'التسليم: قائمة المهام',
      situationAwareness: 'التسليم: التوقعات والاحتياطات',
      synthesis: 'التسليم: تلخيص المستلم',
    },
  },
};
