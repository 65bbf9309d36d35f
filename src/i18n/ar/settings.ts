import type { Words } from '../words';
import { genitive } from './count';
import { MINUTE } from './nouns';

export const settings: Words['settings'] = {
  groups: { notebook: 'الدفتر', security: 'الأمان', preferences: 'التفضيلات', about: 'حول التطبيق' },
  backup: {
    label: 'النسخ الاحتياطي والنقل',
    last: (when) => `آخر نسخة احتياطية: ${when}`,
    never: 'لم تُنشأ نسخة احتياطية بعد',
  },
  discharged: 'من تم تخريجهم',
  lock: {
    label: 'قفل التطبيق',
    on: 'يُفتح برمزك السري',
    off: 'يُفتح دون رمز سري',
    turnedOn: 'تم تشغيل القفل',
    turnedOff: 'تم إيقاف القفل وإزالة الرمز السري',
  },
  changePin: 'تغيير الرمز السري',
  pinChanged: 'تم تغيير الرمز السري',
  autoLock: {
    label: 'القفل التلقائي',
    hint: 'متى يُقفل راوندبوك بعد مغادرته.',
    delay: (minutes) => (minutes === 0 ? 'فورًا' : `بعد ${genitive(minutes, MINUTE)}`),
  },
  newKey: {
    label: 'مفتاح استرداد جديد',
    detail: 'إن فُقد مفتاحك أو اطّلع عليه أحد',
    olderBackups: {
      title: 'النسخ السابقة تظل تحتاج إلى المفتاح القديم',
      message: 'أو إلى عبارة مرورها. أنشئ نسخة احتياطية جديدة بعد اعتماد هذا المفتاح.',
    },
    confirm: 'استبدال المفتاح القديم',
    replaced: 'تم استبدال مفتاح الاسترداد',
    unchanged: 'ما زال مفتاح الاسترداد القديم هو المعتمد',
  },
  seenReset: {
    label: 'وقت مسح إشارات المعاينة',
    at: (time) => `تُمسح كل يوم الساعة ${time}`,
    hint: 'في المناوبات الليلية، اختر وقتًا بعد نهاية مناوبتك.',
    field: 'وقت المسح',
  },
  appearance: { label: 'المظهر', system: 'حسب الجهاز', light: 'فاتح', dark: 'داكن' },
  language: { label: 'اللغة', system: 'حسب الجهاز' },
  notice: { label: 'إشعار المسؤولية', accepted: (date) => `تمت الموافقة في ${date}` },
  about: {
    label: 'حول راوندبوك',
    version: (version) => `الإصدار ${version}`,
    offline: { title: 'يعمل دون اتصال تمامًا', message: 'لا شبكة ولا حساب ولا خادم ولا تحليلات ولا إعلانات.' },
    encrypted: {
      title: 'مشفّر على هذا الجهاز',
      message: 'بتقنية SQLCipher ومعيار AES-256، والمفتاح في المخزن الآمن للجهاز.',
    },
    noCloud: { title: 'مستثنى من النسخ السحابي', message: 'لا يعيد الدفتر إلا نسخة احتياطية تنشئها بنفسك.' },
    credits: {
      title: 'مع الشكر',
      message:
        'الخطان Manrope و IBM Plex Sans Arabic (برخصة SIL Open Font License)، وأيقونات Lucide (برخصة ISC)، وقائمة كلمات EFF (برخصة CC BY).',
    },
  },
  deleteAll: {
    label: 'حذف كل البيانات',
    warning:
      'سيُحذف من هذا الجهاز كل المرضى والملاحظات والمتابعات والقوالب والإعدادات والمفاتيح، وأي دفتر وُضع جانبًا. لا يمكن التراجع عن ذلك.',
    onlyBackups: 'لن يمكن استعادة شيء إلا من نسخة احتياطية محفوظة في مكان آخر.',
    word: 'حذف',
    typeWord: (word) => `اكتب «${word}» للتأكيد`,
    confirm: 'حذف كل شيء',
  },
};
