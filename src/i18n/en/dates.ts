import { lightFormat } from 'date-fns/lightFormat';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

const month = (moment: Date): string => MONTHS[moment.getMonth()]!;
const weekday = (moment: Date): string => WEEKDAYS[moment.getDay()]!;

const dayAndMonth = (moment: Date): string => `${moment.getDate()} ${month(moment).slice(0, 3)}`;

export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  /** 14:05 */
  time: (moment: Date): string => lightFormat(moment, 'HH:mm'),
  /** 7 Jan 2027 */
  date: (moment: Date): string => `${dayAndMonth(moment)} ${moment.getFullYear()}`,
  /** Thu 7 Jan */
  day: (moment: Date): string => `${weekday(moment).slice(0, 3)} ${dayAndMonth(moment)}`,
  /** 7 Jan */
  dayAndMonth,
  /** Thu */
  weekday: (moment: Date): string => weekday(moment).slice(0, 3),
  since: (day: string): string => `since ${day}`,
  /** Thursday 7 January */
  longDay: (moment: Date): string => `${weekday(moment)} ${moment.getDate()} ${month(moment)}`,
  dayAndTime: (day: string, time: string): string => `${day}, ${time}`,
};
