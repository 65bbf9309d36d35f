import type { Words } from '../words';
import { count, genitive, numeral } from './count';
import { CHARACTER, COLUMN, FOLLOW_UP, LINE, OPEN_FOLLOW_UP, PATIENT, ROW, WARNING } from './nouns';

type ListImport = Words['listImport'];

const labelled =
  (label: string) =>
  (amount: number): string =>
    `${label}: ${numeral(amount)}`;

const changes: ListImport['confirm'] = ({ added, updated, readmitted, discharged }) =>
  [
    added && `إضافة ${updated + readmitted + discharged > 0 ? added : genitive(added, PATIENT)}`,
    updated && `تحديث ${updated}`,
    readmitted && `إعادة إدخال ${readmitted}`,
    discharged && `تخريج ${discharged}`,
  ]
    .filter(Boolean)
    .join(' و');

export const listImport: ListImport = {
  field: 'القائمة',
  placeholder:
    'الصق جدولًا، أو أسطرًا مثل هذه:\n\nسرير 2 سامي خالد 67 ذكر، التهاب رئوي\nسرير 3 منى عادل 45 أنثى، حماض كيتوني',
  paste: 'لصق',
  pick: 'اختيار ملف',
  hint: 'انسخ الصفوف من جدول بيانات أو نظام المستشفى أو رسالة، أو اختر ملف xlsx أو CSV أو TSV أو ملفًا نصيًا. سترى كل تغيير قبل تنفيذه، ولا يغادر شيء هذا الجهاز.',
  emptyClipboard: 'لا نص في الحافظة. انسخ القائمة أولًا.',
  waiting: { title: 'تظهر التغييرات هنا', message: 'الصق قائمة أو اختر ملفًا لترى ما سيتغير.' },
  sheet: 'الورقة المراد استيرادها',
  hiddenSheets: {
    title: (names) => `لا تُقرأ الأوراق المخفية: ${names}`,
    message: 'لاستيراد ورقة مخفية، أظهرها واحفظ المصنّف ثم اختره من جديد.',
  },

  refused: 'تعذّرت قراءة هذه القائمة',
  refusals: {
    rows: (limit) => `فيها أكثر من ${genitive(limit, ROW)}. استوردها على دفعات.`,
    columns: (limit) => `فيها أكثر من ${genitive(limit, COLUMN)}. انسخ ما تحتاج إليه فقط.`,
    megabytes: (limit) => `حجم القائمة يتجاوز ${limit} ميغابايت. انسخ الصفوف التي تحتاج إليها فقط.`,
    unpackedMegabytes: (limit) =>
      `حجم المصنّف بعد فك ضغطه يتجاوز ${limit} ميغابايت. احفظ ورقة القائمة وحدها، أو انسخ صفوفها.`,
    empty: () => 'ليس فيها شيء.',
    encoding: () =>
      'الملف ليس نصًا بترميز UTF-8، وقد تتشوه الأسماء. احفظه بصيغة CSV UTF-8 أو xlsx، أو انسخ صفوفه والصقها.',
    notAList: () => 'الملف ليس قائمة بصيغة xlsx أو CSV أو TSV أو نص عادي. افتحه وانسخ الصفوف والصقها.',
    oldWorkbook: () => 'هذا ملف Office قديم أو محمي بكلمة مرور. احفظه بصيغة xlsx دون كلمة مرور، أو انسخ صفوفه والصقها.',
    damagedWorkbook: () => 'الملف تالف أو ليس مصنّف xlsx. احفظه من جديد بصيغة xlsx أو CSV UTF-8.',
    hiddenSheet: () => 'كل الأوراق التي فيها بيانات مخفية. أظهر ورقة القائمة واحفظ المصنّف ثم اختره من جديد.',
    brokenQuote: (line) => `في السطر ${line} علامة اقتباس غير مغلقة، وقد تتداخل الصفوف. أغلقها أو احذفها.`,
    sideBySide: () => 'فيها قائمتان متجاورتان. انسخ كل واحدة والصقها على حدة.',
    sideways: () => 'عناوينها مرتبة عموديًا. اجعل لكل مريض صفًا واحدًا، تحت صف العناوين.',
  },
  noHeadings: { title: 'لم يتم التعرف على العناوين', message: 'تحقق من محتوى كل عمود، واضغط عليه لتغييره.' },
  nobody: { title: 'لم يُعثر على مرضى', message: 'اختر عمود الأسماء، أو اجعل لكل مريض سطرًا فيه السرير والاسم.' },

  questions: { order: 'أيهما يأتي أولًا: اليوم أم الشهر؟', century: 'في أي قرن كان الميلاد؟' },
  readsTwoWays: (date) => `يمكن قراءة ${date} بطريقتين. تسري إجابتك على القائمة كلها.`,
  answers: {
    dayFirst: (date) => `اليوم أولًا: ${date}`,
    monthFirst: (date) => `الشهر أولًا: ${date}`,
    earlier: (date) => `القرن الماضي: ${date}`,
    later: (date) => `هذا القرن: ${date}`,
  },

  columns: {
    title: 'الأعمدة',
    numbered: (position) => `العمود ${position}`,
    unused: 'غير مستخدم',
    allUsed: 'كلها مستخدمة',
    someUnused: (headings) => `لم تُستخدم لأنها لا تطابق أي حقل: ${headings}`,
  },
  roles: {
    firstName: 'الاسم الأول',
    middleName: 'الاسم الأوسط',
    lastName: 'اسم العائلة',
    room: 'الغرفة',
    ward: 'الجناح',
    admittedOn: 'تاريخ الدخول',
    diagnosis: 'التشخيص',
    jobs: 'المهام',
  },
  wards: {
    title: 'وجهة كل جناح',
    question: 'إلى أي قسم يُضاف هؤلاء المرضى؟',
    newArea: 'قسم جديد',
    keepTogether: (area) => `وضع الجميع في ${area}`,
  },

  sections: {
    unsure: 'للمراجعة · لن تُستورد حتى تقرر',
    back: 'عودة بعد التخريج · حدّد لإعادة الإدخال',
    changed: 'سجلات تغيّرت',
    moved: 'سجلات نُقلت',
    new: 'سجلات جديدة',
    same: 'دون تغيير',
    unlisted: 'خارج القائمة الآن · حدّد للتخريج',
    skipped: 'أسطر متروكة',
  },
  counts: {
    unsure: labelled('للمراجعة'),
    back: labelled('عودة'),
    changed: labelled('تغيير'),
    moved: labelled('نقل'),
    new: labelled('جديد'),
    same: labelled('دون تغيير'),
    unlisted: labelled('خارج القائمة'),
    skipped: (lines) => `تم ترك ${genitive(lines, LINE)}`,
    remarks: (warnings) => count(warnings, WARNING),
  },
  include: (name) => `ضم ${name}`,
  readmit: (name) => `إعادة إدخال ${name}`,
  discharge: (name) => `تخريج ${name}`,
  looseEnds: (open, texts) => `يؤدي التخريج إلى إغلاق ${genitive(open, OPEN_FOLLOW_UP)}: ${texts}`,
  move: 'نقل',
  fromTo: (from, to) => `من ${from} إلى ${to}`,
  repeatedJobs: (jobs) => `تم ترك ${genitive(jobs, FOLLOW_UP)} منعًا للتكرار`,
  difference: { held: (value) => `لديك: ${value}`, listed: (value) => `تغيير إلى: ${value}` },
  match: {
    byName: (patient) => `تطابق بالاسم فقط مع ${patient}`,
    byMrn: (patient) => `يختلف الاسم أو تاريخ الميلاد لهذا الرقم الطبي. لديك ${patient}`,
    question: (name) => `هل سجل ${name} للشخص نفسه؟`,
    same: 'الشخص نفسه',
    other: 'شخص آخر',
  },
  namesake: (patient) => `هذا الاسم موجود لديك، برقم طبي أو عمر مختلف: ${patient}`,
  line: (line) => `السطر ${line}`,
  doubts: {
    hidden: 'هذا الصف مخفي في المصنّف.',
    struck: 'هذا الصف مشطوب كله أو بعضه.',
    gone: 'يبدو من القائمة أن هذه الحالة غادرت.',
    shifted: 'خلايا هذا الصف لا تطابق الأعمدة، وقد يقع بعضها في غير مكانه أو لا يُستخدم.',
    unclear: 'قد لا يخص هذا السطر مريضًا، أو قد يتضمن الاسم كلمات أخرى.',
    sharedMrn: 'هذا الرقم الطبي مذكور لشخص مختلف في صف آخر.',
  },
  skipped: (line, reason) => `السطر ${line}: ${reason}`,
  skipReasons: {
    title: 'عنوان',
    headings: 'عناوين الأعمدة',
    ward: 'عنوان جناح',
    footer: 'مجموع أو تذييل',
    emptyBed: 'سرير شاغر',
    noName: 'دون اسم',
    notAPatient: 'لا يبدو أنه يخص مريضًا',
    garbled: 'الاسم مشوّه. احفظ القائمة بصيغة CSV UTF-8 أو xlsx.',
    tooLong: 'يزيد الاسم على 120 حرفًا، أو السطر على 5,000 حرف',
    repeat: 'سجل مكرر، فيظهر مرة واحدة',
  },
  remark: (field, value, sentence) => `${field} «${value}»: ${sentence}`,
  remarks: {
    unreadable: 'تعذّرت قراءة هذه القيمة، فلن تُحفظ.',
    tooLong: (limit) => `تزيد هذه القيمة على ${genitive(limit, CHARACTER)}، فلن تُحفظ.`,
    inTheFuture: 'هذا التاريخ في المستقبل، فلن يُحفظ.',
    beforeBirth: 'هذا التاريخ يسبق تاريخ الميلاد، فلن يُحفظ.',
    hijri: 'لا تُحوَّل التواريخ الهجرية، فلن يُحفظ هذا التاريخ.',
    rounded: 'قرّب برنامج الجداول هذا الرقم، فلن يُحفظ. اجعل تنسيق العمود نصًا، أو اختر ملف xlsx.',
    monthsOrMale: 'قد تعني هذه القيمة «أشهر» أو «ذكر»، فلن تُحفظ.',
    infant: 'يُحفظ العمر بالسنوات الكاملة. أضف تاريخ الميلاد ليظهر بالأشهر أو الأيام.',
    ageDisagrees: 'لا يتفق هذا مع تاريخ الميلاد، وتاريخ الميلاد هو ما سيُحفظ.',
    maybeSwapped: 'ربما بدّل برنامج الجداول بين اليوم والشهر. تحقق من هذا التاريخ.',
    maybeAdmission: 'تأكد من أن هذا ليس تاريخ الدخول.',
    mrnTaken: 'هذا الرقم لمريض آخر، فلن يُحفظ.',
    repeated: 'وردت هذه القيمة في صف آخر للشخص نفسه، ولن تُحفظ.',
  },

  allergiesUnticked: (patients) => `تختلف الحساسية لدى ${genitive(patients, PATIENT)}.`,
  leftOut: (patients) => `تم استبعاد ${genitive(patients, PATIENT)}.`,
  answerFirst: 'أجب عن السؤال أعلاه',
  upToDate: 'لا تغييرات',
  confirm: changes,
  done: (tally) => `اكتمل الاستيراد: ${changes(tally)}`,
  keep: 'إبقاء الاستيراد',
  undone: 'تم التراجع عن الاستيراد',
};
