import type { Words } from '../words';
import { count } from './count';
import { OPEN_FOLLOW_UP } from './nouns';

export const followUps: Words['followUps'] = {
  title: 'المتابعات',
  scope: (open) => (open === 0 ? 'كل الأقسام' : `${count(open, OPEN_FOLLOW_UP)} في كل الأقسام`),
  overdue: (overdue) => `${overdue} منها متأخرة`,
  groups: { overdue: 'متأخرة', today: 'اليوم', later: 'لاحقًا', undated: 'دون موعد' },
  overdueSince: (time) => `متأخرة · ${time}`,
  empty: { title: 'لا متابعات مفتوحة', message: 'أضف متابعة من صفحة المريض، وحدّد لها موعدًا ليذكّرك راوندبوك.' },
  showAll: (all) => `إظهار الكل (${all})`,
  new: 'متابعة',
  newLabel: 'إضافة متابعة',
  editLabel: (text) => `تعديل: ${text}`,
  form: {
    newTitle: 'متابعة جديدة',
    editTitle: 'تعديل المتابعة',
    text: 'المطلوب',
    textHint: 'نتيجة تنتظرها، اتصال تجريه…',
    choose: 'اضغط موعدًا للحفظ',
    choices: {
      inOneHour: 'بعد ساعة',
      inFourHours: 'بعد 4 ساعات',
      thisMorning: 'هذا الصباح',
      thisEvening: 'هذا المساء',
      tomorrowMorning: 'صباح الغد',
      noTime: 'دون موعد',
    },
    pick: 'موعد آخر',
    due: 'الموعد',
    notAhead: 'اختر موعدًا لم يحن بعد.',
  },
  added: 'أُضيفت المتابعة',
  saved: 'حُفظت المتابعة',
  savedWithoutReminder: {
    inexact: 'تم الحفظ. قد يتأخر التذكير ساعة ما لم تسمح بالمنبّهات.',
    off: 'تم الحفظ. التذكيرات متوقفة، فلن يصلك تنبيه.',
    failed: 'تم الحفظ، لكن تعذّر ضبط التذكير. حاول مرة أخرى من «المتابعات».',
  },
  done: 'أُنجزت المتابعة',
  doneAt: (time) => `أُنجزت ${time}`,
  waiting: 'قيد الانتظار',
  closedByDischarge: 'أُغلقت بالتخريج',
  deleted: 'حُذفت المتابعة',
  reminders: {
    title: 'حان موعد متابعة',
    channel: 'تذكيرات المتابعات',
    gone: 'حُذفت تلك المتابعة.',
    off: { title: 'التذكيرات متوقفة', message: 'تظهر المتابعات في القائمة، لكن دون تنبيه.', action: 'تشغيل' },
    inexact: {
      title: 'قد تتأخر التذكيرات',
      message: 'اسمح بالمنبّهات والتذكيرات لتصلك في موعدها.',
      action: 'سماح',
    },
    failed: { title: 'تعذّر ضبط التذكيرات', message: 'متابعاتك محفوظة.', action: 'إعادة المحاولة' },
  },
};
