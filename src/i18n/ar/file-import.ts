import type { Words } from '../words';
import { count, genitive, numeral } from './count';
import { AREA, DELETED_TEMPLATE, EARLIER_VERSION, EDITED_HANDOVER, FOLLOW_UP, NOTE, PATIENT, TEMPLATE } from './nouns';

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
  rows: {
    area: (areas) => count(areas, AREA),
    patient: (patients) => count(patients, PATIENT),
    note: (notes) => count(notes, NOTE),
    followUp: (followUps) => count(followUps, FOLLOW_UP),
    handover: (handovers) => count(handovers, EDITED_HANDOVER),
    template: (templates) => count(templates, TEMPLATE),
  },
  changes: {
    changed: (what) => `تغيير: ${what}`,
    done: (followUps) => `إنجاز ${genitive(followUps, FOLLOW_UP)}`,
  },
  preview: {
    holds: (contents) => `محتوى الملف: ${contents}`,
    skipped: (patients) => `تم تخطي ${genitive(patients, PATIENT)} ممن تم تخريجهم وليسوا لديك.`,
    everyClash: { mine: 'إبقاء ما لديّ في كل تعارض', theirs: 'اعتماد ما في الملف في كل تعارض' },
    undeleteArea: (area) => `استعادة ${area}`,
    amount: numeral,
    groups: { new: 'جديد', matched: 'مطابق', unchanged: 'دون تغيير', deleted: 'محذوف هنا' },
    toCheck: 'للمراجعة',
    nothingNew: { title: 'لا جديد', message: 'كل ما في هذا الملف عن مرضاه موجود لديك.' },
    confirm: 'استيراد',
    unsettled: (patients) => `${count(patients, PATIENT)} بانتظار قرارك`,
    forAll: 'اختيار للجميع',
    forAllHint: 'لا يشمل ذلك الحساسية وحالة الإنعاش، ولا أي تطابق قد يكون لشخصين مختلفين.',
    undeleteTemplates: (templates) => `استعادة ${genitive(templates, DELETED_TEMPLATE)}`,
  },
  areas: {
    title: 'وجهة المرضى',
    from: (area, patients) => `${count(patients, PATIENT)} من ${area}`,
    create: (area) => `قسم جديد: ${area}`,
  },
  clash: {
    question: (field) => `${field}: أيهما الصحيح؟`,
    onlyDiffering: 'تظهر الأسطر المختلفة فقط.',
    edited: (time) => `آخر تعديل: ${time}`,
    nothing: 'لا شيء',
    nothingMore: 'لا أسطر أخرى',
    open: 'مفتوحة',
    both: 'كلاهما',
    joined: 'راجع النص المدمج',
  },
  join: {
    title: 'دمج سجلين',
    choose: 'اختر السجل الآخر للشخص نفسه. سترى ما سيتغير قبل أن يتغير أي شيء.',
    sides: { mine: 'السجل الباقي', theirs: 'السجل المضموم إليه' },
    refusals: { births: 'لا يمكن الدمج: تاريخا الميلاد مختلفان.', mrns: 'لا يمكن الدمج: الرقمان الطبيان مختلفان.' },
    correctFirst: 'إن كان أحدهما خاطئًا فصحّحه أولًا من «تعديل البيانات».',
    action: 'دمج',
    answerFirst: 'أجب عن كل سؤال للدمج',
    done: 'تم دمج السجلين',
  },
  match: {
    sides: { mine: 'على هذا الجهاز', theirs: 'في الملف' },

    byNameOnly: 'تطابق بالاسم فقط',
    byNameQuestion: (patients) => `دمج بيانات ${genitive(patients, PATIENT)} مع أن التطابق بالاسم فقط؟`,
    doubts: { differs: 'اختلاف في الاسم أو تاريخ الميلاد', near: 'تطابق تقريبي', namesakes: 'أكثر من مريض بهذا الاسم' },
    wayFor: (patient) => `ما العمل بسجل ${patient}`,
    ways: { merge: 'دمج', replace: 'استبدال', keepBoth: 'إبقاء الاثنين' },
    meanings: {
      merge: 'تبقى ملاحظات السجلين، وتُسأل عن كل حقل تغيّر في كليهما.',
      replace: 'يُعتمد سجل الملف، وتُحذف الملاحظات التي ليست فيه.',
      keepBoth: 'يُضاف ما في الملف سجلًا منفصلًا.',
    },
    samePerson: 'تأكد من أن السجلين للشخص نفسه، وإلا فأبقِ الاثنين.',
    deletes: (what) => `سيُحذف: ${what}`,
    overwrites: (what) => `سيُستبدل: ${what}`,
    replaceQuestion: (patients) => `استبدال بيانات ${genitive(patients, PATIENT)}؟`,
    movesTo: (area) => `سيُنقل السجل إلى ${area}`,
    statuses: {
      readmit: { label: 'إعادة الإدخال', detail: 'تم التخريج هنا، لكن التنويم مستمر هناك.' },
      discharge: { label: 'تخريج', detail: 'تم التخريج هناك. سيغلق ذلك المتابعات المفتوحة.' },
      newStay: {
        label: 'بدء التنويم الجديد',
        detail: 'أُعيد الإدخال هناك. ستُزال علامات التنويم السابق وتعديلات تسليمه.',
      },
    },
    offers: { delete: 'الحذف هنا أيضًا', undelete: 'استعادة ما حذفته', reopen: 'إعادة فتح ما أغلقه التخريج' },
    undelete: { label: 'استعادة', detail: 'سبق أن حذفت هذا السجل.' },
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
      kind: 'نوع الملاحظة',
      dueAt: 'موعد المتابعة',
      state: 'حالة المتابعة',
      illnessSeverity: 'التسليم: شدة الحالة',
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
