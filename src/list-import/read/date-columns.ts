import { subDays } from 'date-fns/subDays';
import { calendarDate, noonOn } from '@/time/calendar';
import type { Column, Written } from '../table';
import { spellingsOf, type DateOrder, type DateParts, type Spellings } from './date-spellings';

export const DATE_ROLES = ['dob', 'admittedOn', 'expectedDischargeOn'] as const;

export type DateRole = (typeof DATE_ROLES)[number];

/** A two-digit year of birth is in doubt while someone born in the earlier century could be alive. */
const OLDEST_LIKELY = 110;
/** Among results, "5/5" with no year is a date only if it is this recent. */
const RECENT_DAYS = 90;

export interface DateAnswers {
  order?: 'dayFirst' | 'monthFirst';
  century?: 'earlier' | 'later';
}

/** For each answer that the list itself can't give: a value as written, and the date that each choice makes of it. */
export type DateQuestions = {
  [Topic in keyof DateAnswers]?: { written: string; choices: [NonNullable<DateAnswers[Topic]>, string][] };
};

function onlyOrder({ dayFirst, monthFirst, yearFirst }: Spellings): DateOrder | undefined {
  if (dayFirst) return monthFirst ? undefined : 'dayFirst';
  if (monthFirst) return 'monthFirst';
  return (yearFirst?.year ?? 0) > 31 ? 'yearFirst' : undefined;
}

/** The orders that a column's heading and its values insist on. More than one means that it is mixed. */
function ordersShown(heading: string, values: readonly Spellings[]): DateOrder[] {
  const orders = new Set(values.flatMap((spellings) => onlyOrder(spellings) ?? []));
  if (/(^|[ (])dd?\W?mm?\W?y/i.test(heading)) orders.add('dayFirst');
  if (/(^|[ (])mm?\W?dd?\W?y/i.test(heading)) orders.add('monthFirst');
  return [...orders];
}

/** A spreadsheet set to another region converts the dates that it can, wrongly, and leaves the others as text. */
function halfConverted(values: readonly Spellings[]): boolean {
  const left = values.filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst);
  return left.length > 0 && left.every(onlyOrder) && values.every(({ certain }) => !certain || certain.day <= 12);
}

/** Reads each date in the light of its whole column, and collects what only the user can settle. */
export class DateColumns {
  readonly questions: DateQuestions = {};
  readonly orderShown: DateAnswers['order'];
  private readonly orders: Partial<Record<DateRole, DateOrder>> = {};
  private readonly suspect = new Set<DateRole>();
  private readonly spellings = new Map<string, Spellings>();

  constructor(
    columns: readonly Column[],
    rows: readonly Written[],
    private readonly answers: DateAnswers,
    readonly today: string,
  ) {
    const shown = DATE_ROLES.map((role) => {
      const index = columns.findIndex((column) => column.role === role);
      const values = rows.flatMap((row) => (row[role] ? this.spell(row[role]) : []));
      if (halfConverted(values)) this.suspect.add(role);
      return ordersShown(columns[index]?.heading ?? '', values);
    });
    for (const [index, role] of DATE_ROLES.entries()) {
      const orders = shown[index]!.length > 0 ? shown[index]! : shown.flat();
      if (orders.length === 1) this.orders[role] = orders[0];
    }
    const [order, ...others] = new Set(shown.flat());
    this.orderShown = order !== 'yearFirst' && others.length === 0 ? order : undefined;
  }

  private spell(written: string): Spellings {
    if (!this.spellings.has(written)) this.spellings.set(written, spellingsOf(written));
    return this.spellings.get(written)!;
  }

  /** The day on which a result was taken, if `written` can be one. */
  readTaken(written: string): string | null | undefined {
    const { certain, dayFirst, monthFirst } = this.spell(written);
    const earliest = calendarDate(subDays(noonOn(this.today), RECENT_DAYS));
    const order = this.orderShown ?? this.answers.order;
    const days = [certain, order !== 'monthFirst' && dayFirst, order !== 'dayFirst' && monthFirst].flatMap((parts) => {
      const day = parts && this.latest('admittedOn', parts);
      return day && day <= this.today && (parts.year !== undefined || day >= earliest) ? day : [];
    });
    return new Set(days).size > 1 ? this.read('admittedOn', written) : days[0];
  }

  mayBeSwapped(role: DateRole, written: string): boolean {
    return this.suspect.has(role) && /^\d{4}-(\d\d)-(?!\1)/.test(written);
  }

  /** Null if it is no date, and undefined while it waits for an answer. */
  read(role: DateRole, written: string, age?: number): string | null | undefined {
    const spellings = this.spell(written);
    const { certain, dayFirst, monthFirst } = spellings;
    const settled = this.orders[role];
    let parts = certain ?? (settled && spellings[settled]) ?? dayFirst ?? monthFirst;
    if (!parts || (role === 'dob' && parts.year === undefined)) return null;

    if (!settled && dayFirst && monthFirst && dayFirst.day !== monthFirst.day) {
      this.questions.order ??= {
        written,
        choices: [
          ['dayFirst', this.latest(role, dayFirst)],
          ['monthFirst', this.latest(role, monthFirst)],
        ],
      };
      if (!this.answers.order) return undefined;
      parts = this.answers.order === 'dayFirst' ? dayFirst : monthFirst;
    }
    const date = this.latest(role, parts);
    return role === 'dob' && parts.year! < 100 ? this.inItsCentury(written, date, age) : date;
  }

  /** Completes a missing or two-digit year with the latest one that fits, or for a discharge the nearest. */
  private latest(role: DateRole, { year, month, day }: DateParts): string {
    const thisYear = Number(this.today.slice(0, 4));
    const inYear = (full: number): string => [full, month, day].map((part) => String(part).padStart(2, '0')).join('-');
    if (year === undefined && role === 'expectedDischargeOn') {
      return inYear(thisYear + Math.round((Number(this.today.slice(5, 7)) - month) / 12));
    }
    if (year === undefined) return inYear(inYear(thisYear) > this.today ? thisYear - 1 : thisYear);
    if (year >= 100) return inYear(year);
    const recent = thisYear - (thisYear % 100) + year;
    return inYear(role === 'dob' && inYear(recent) > this.today ? recent - 100 : recent);
  }

  private inItsCentury(written: string, later: string, age?: number): string | undefined {
    const year = Number(later.slice(0, 4));
    const earlier = `${year - 100}${later.slice(4)}`;
    const youngerAge = Number(this.today.slice(0, 4)) - year;
    if (youngerAge + 100 > OLDEST_LIKELY) return later;
    if (age !== undefined) return age > youngerAge + 50 ? earlier : later;
    this.questions.century ??= {
      written,
      choices: [
        ['earlier', earlier],
        ['later', later],
      ],
    };
    return this.answers.century && { earlier, later }[this.answers.century];
  }
}
