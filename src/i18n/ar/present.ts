import type { Words } from '../words';

export const present: Words['present'] = {
  openRecord: 'فتح السجل',
  latestNote: 'آخر ملاحظة',
  newLines: 'الأسطر الغامقة جديدة منذ الملاحظة السابقة.',
  followUps: 'المتابعات المفتوحة',
  noProblems: 'لم تُسجَّل مشكلات',
  noNote: 'لا ملاحظات بعد',
  noFollowUps: 'لا توجد',
  empty: { title: 'لا حالات للعرض', message: 'أضف مرضى إلى هذه القائمة أولًا.' },
};
