import { lightFormat } from 'date-fns/lightFormat';
import type { Words } from '../words';

const MONTHS = 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');
const WEEKDAYS = 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' ');

const dayAndMonth = (moment: Date): string => `${moment.getDate()} ${MONTHS[moment.getMonth()]}`;
/** Arabic abbreviates neither days nor months. */
const day = (moment: Date): string => `${WEEKDAYS[moment.getDay()]} ${dayAndMonth(moment)}`;

export const dates: Words['dates'] = {
  today: 'اليوم',
  yesterday: 'أمس',
  tomorrow: 'غدًا',
  time: (moment) => lightFormat(moment, 'HH:mm'),
  date: (moment) => `${dayAndMonth(moment)} ${moment.getFullYear()}`,
  day,
  dayAndMonth,
  weekday: (moment) => WEEKDAYS[moment.getDay()]!,
  since: (start) => `منذ ${start}`,
  longDay: day,
  dayAndTime: (date, time) => `${date}، ${time}`,
};
