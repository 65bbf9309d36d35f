import type { Words } from '../words';

// A line that starts with a placeholder would run left to right in the editor, so each starts with its label.
const IDENTITY = `الاسم: {name} · الرقم الطبي: {mrn}
العمر: {age} · الجنس: {sex}`;

const DAILY = `ملاحظة سير الحالة {date}
${IDENTITY}
القسم: {area} · السرير: {bed}
الحساسية: {allergies}
حالة الإنعاش: {resus}
التشخيص: {diagnosis}

{note}

المشكلات:
{problems}

الأدوية:
{medications}

الفحوصات:
{investigations}

المتابعات المفتوحة:
{followups}`;

const BRIEF = `السرير: {bed}
${IDENTITY}
التشخيص: {diagnosis}
الحساسية: {allergies}

ملاحظة {date}:
{note}`;

const DISCHARGE = `ملخص التخريج
${IDENTITY}
تاريخ الميلاد: {dob}
القسم: {area}
تاريخ الدخول: {admitted}
التخريج المتوقع: {expected}
تاريخ التخريج: {discharged}
الحساسية: {allergies}
حالة الإنعاش: {resus}
تشخيص الدخول: {diagnosis}

المشكلات:
{problems}

التاريخ المرضي:
{pmh}

التاريخ الجراحي:
{psh}

سير الحالة في المستشفى:
{course}

أحدث النتائج:
{results}

الفحوصات:
{reports}

الإجراءات:
{procedures}

الاستشارات:
{consultations}

الأدوية أثناء التنويم:
{medications}

ملاحظة {date}:
{note}

المتابعات المفتوحة:
{followups}`;

export const templates: Words['templates'] = {
  title: 'القوالب',
  eyebrow: 'لتصدير الملاحظات',
  defaults: {
    daily: { name: 'السير اليومي', body: DAILY },
    brief: { name: 'موجز', body: BRIEF },
    discharge: { name: 'ملخص التخريج', body: DISCHARGE },
  },
  new: 'قالب جديد',
  untitled: 'قالب دون اسم',
  noText: 'لا نص بعد',
  duplicate: 'إنشاء نسخة',
  copyName: (name) => `نسخة من ${name}`,
  deleted: 'حُذف القالب',
  empty: { title: 'لا قوالب', message: 'أضف قالبًا خاصًا بك، أو استعد القوالب الافتراضية الثلاثة.' },
  restore: {
    action: 'استعادة القوالب الافتراضية',
    question: {
      title: 'استعادة القوالب الافتراضية؟',
      message: 'ستفقد تعديلاتك على القوالب الافتراضية الثلاثة، وتبقى القوالب التي أضفتها كما هي.',
      confirm: 'استعادة',
    },
    done: 'تمت استعادة القوالب الافتراضية',
  },
  editor: {
    title: 'تعديل القالب',
    name: 'اسم القالب',
    body: 'نص القالب',
    bodyHint: 'اكتب عناوينك، واضغط متغيّرًا لإدراجه',
    insert: 'إدراج متغيّر',
    insertLabel: (placeholder) => `إدراج ${placeholder}`,
    preview: 'مثال ببيانات وهمية',
    unknown: (typed) => `ليس من المتغيّرات، فيبقى كما كُتب: ${typed.join(' ')}`,
  },
  placeholders: {
    name: 'الاسم',
    dob: 'تاريخ الميلاد',
    age: 'العمر',
    sex: 'الجنس',
    mrn: 'الرقم الطبي',
    bed: 'السرير',
    area: 'القسم',
    date: 'التاريخ',
    note: 'الملاحظة',
    admitted: 'تاريخ الدخول',
    discharged: 'تاريخ التخريج',
    expected: 'التخريج المتوقع',
    diagnosis: 'التشخيص',
    allergies: 'الحساسية',
    resus: 'حالة الإنعاش',
    pmh: 'التاريخ المرضي',
    psh: 'التاريخ الجراحي',
    problems: 'المشكلات',
    medications: 'الأدوية',
    investigations: 'الفحوصات',
    results: 'أحدث النتائج',
    reports: 'الفحوصات دون النتائج',
    procedures: 'الإجراءات',
    consultations: 'الاستشارات',
    course: 'سير الحالة',
    followups: 'المتابعات',
  },
  example: {
    name: 'فلان الفلاني',
    dob: '3 مارس 1959',
    age: '67 سنة',
    sex: 'ذكر',
    mrn: '000000',
    bed: '1',
    area: 'جناح الباطنة',
    date: '7 يناير 2027',
    note: 'نام جيدًا. يمشي في الممر.',
    admitted: '4 يناير 2027',
    discharged: '7 يناير 2027',
    expected: '8 يناير 2027',
    diagnosis: 'التهاب رئوي',
    allergies: 'اللاتكس',
    resus: 'إنعاش كامل',
    pmh: 'ارتفاع ضغط الدم',
    psh: 'استئصال الزائدة الدودية',
    problems: '1. سعال\n2. ضعف الشهية',
    medications: 'حسب جدول الأدوية',
    investigations: '7 يناير 2027، 06:00: هيموغلوبين 121\nأشعة للصدر عند الدخول',
    results: '7 يناير 2027، 06:00: هيموغلوبين 121',
    reports: 'أشعة للصدر عند الدخول',
    procedures: 'قنية وريدية',
    consultations: 'العلاج الطبيعي',
    course: 'أُدخل بسبب سعال منذ ثلاثة أيام.',
    followups: 'الاتصال بالأسرة',
  },
  export: {
    title: 'تصدير',
    template: 'القالب',
    note: 'الملاحظة',
    noNote: 'دون ملاحظة',
    allToday: (notes) => `كل ملاحظات اليوم (${notes})`,
    previous: 'المريض السابق',
    next: (patient) => `التالي: ${patient}`,
    last: 'هذا آخر سجل',
    manage: 'تعديل القوالب',
    preview: 'النص الناتج',
    heading: 'ترويسة على كل صفحة PDF',
    noHeading: 'لا يحوي ملف PDF إلا النص أدناه.',
    olderNote: (noteDate, recordDate) => `الملاحظة بتاريخ ${noteDate}، وأقسام السجل كما هي في ${recordDate}.`,
    copy: 'نسخ',
    copied: (patient) => `تم النسخ من سجل ${patient}`,
    share: 'مشاركة',
    pdf: 'PDF',
    pdfLabel: 'طباعة إلى PDF',
  },
};
