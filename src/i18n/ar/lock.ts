import type { Words } from '../words';
import { count, genitive } from './count';
import { DIGIT, MINUTE, SECOND, TRY } from './nouns';

function duration(seconds: number): string {
  if (seconds <= 60) return genitive(seconds, SECOND);
  const minutes = genitive(Math.floor(seconds / 60), MINUTE);
  return seconds % 60 === 0 ? minutes : `${minutes} و${genitive(seconds % 60, SECOND)}`;
}

export const lock: Words['lock'] = {
  lockNow: 'القفل الآن',
  locked: { title: 'راوندبوك مقفل', message: 'أدخل رمزك السري.' },
  prompt: { title: 'تأكيد هويتك', message: 'أدخل رمزك السري للاستمرار.' },
  pad: { label: 'الرمز السري', delete: 'حذف آخر رقم' },
  wrongPin: (triesLeft) => `الرمز السري خاطئ. المتبقي قبل الانتظار: ${count(triesLeft, TRY)}.`,
  wait: (seconds) => `محاولات خاطئة كثيرة. حاول بعد ${duration(seconds)}.`,
  waitsWhileOpen: 'لا تُحتسب المهلة إلا والتطبيق مفتوح.',
  failed: 'لم ينجح ذلك. تحقق من مساحة التخزين على الجهاز، ثم حاول مرة أخرى.',
  face: {
    label: 'الفتح بالوجه',
    detail: 'أو ببصمة الإصبع',
    needsPin: 'يتطلب رمزًا سريًا أولًا',
    unavailable: 'غير مُعدّ على هذا الجهاز',
    action: 'استخدام الفتح بالوجه',
    prompt: 'فتح قفل راوندبوك',
    notRecognised: 'لم يتم التعرف عليك، فبقي الفتح بالوجه متوقفًا.',
  },
  newPin: {
    title: 'اختر رمزًا سريًا جديدًا',
    message: (fewest, most) => `استخدم من ${fewest} إلى ${genitive(most, DIGIT)}.`,
    repeat: { title: 'أكّد الرمز السري', message: 'أدخل الأرقام نفسها مرة أخرى.' },
    differed: 'الرمزان غير متطابقين. ابدأ من جديد.',
  },
  forgot: {
    action: 'نسيت الرمز السري',
    title: 'استخدم مفتاح الاسترداد',
    message: 'أدخل المفتاح المكوّن من 24 حرفًا، ثم اختر رمزًا سريًا جديدًا. لا تهم المسافات ولا حالة الأحرف.',
    wrongKey: 'هذا ليس مفتاح الاسترداد الحالي لهذا الدفتر. تحقق من كل حرف.',
    withoutKey:
      'من دون الرمز السري أو المفتاح، لا سبيل إلا إعادة تثبيت راوندبوك، فيُمحى هذا الدفتر، ثم استعادة نسخة احتياطية.',
  },
  recoveryKey: {
    label: 'مفتاح الاسترداد',
    title: 'مفتاح الاسترداد',
    message: 'يفتح لك الدفتر إن نسيت رمزك السري، ويفتح نسخك الاحتياطية إن نسيت عبارة مرورها.',
    shownOnce: { title: 'يظهر هذه المرة فقط', message: 'احتفظ به في مكان خاص، بعيدًا عن هذا الجهاز.' },
    copy: 'نسخ',
    copied: 'تم النسخ',
    copyExpires: 'الصقه في مكان آمن خلال دقيقتين.',
    copyFailed: 'تعذّر نسخ المفتاح. حاول مرة أخرى، أو دوّنه.',
    kept: 'نسختُ المفتاح أو دوّنتُه',
  },
};
