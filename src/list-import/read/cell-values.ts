import { fold, foldCode, westernDigits } from '@/text/fold';
import type { Written } from '../table';

/** What is left of letters that an earlier program saved or opened in the wrong encoding. */
export function isGarbled(text: string): boolean {
  return /\ufffd|\?{3}|\p{L}\?\p{L}|[ÃÄÅØÙ][\u0080-\u00bf]/u.test(text);
}

/** 1, 2, 3, perhaps starting again under each heading. */
export function countsFromOne(values: readonly string[]): boolean {
  const numbers = values.map((value) => westernDigits(value).replace(/[.)]$/, ''));
  return numbers.every((number, at) => number === '1' || number === String(Number(numbers[at - 1]) + 1));
}

/** What people and programs write in a cell that has no value. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—_.?؟]*|n\/?a|nil|none|null|nan|unknown|not known|tb[acd]|pending|لا ?يوجد|غير معروف)$/i.test(text);
}

/** Undoes what spreadsheets do to a code: ="00123", '00123, 7789.0 and 1,234,567. */
export function plainCode(text: string): string {
  return text
    .replace(/^="(.*)"$|^'(.*)$/, '$1$2')
    .replace(/^([\d,]+)\.00?$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, (digits) => digits.replaceAll(',', ''));
}

/** Beside a "Surname" column, "Name" may hold the whole name or only the rest of it. */
export function wholeName({ name = '', firstName = '', middleName = '', lastName = '' }: Written): string {
  const within = (part: string): boolean => !part || ` ${fold(name).replace(',', '')} `.includes(` ${fold(part)} `);
  const complete = name && ((firstName && lastName) || [firstName, middleName, lastName].every(within));
  const parts = firstName ? [firstName, middleName, lastName || name] : [name, middleName, lastName];
  return (complete ? name : parts.join(' ')).replace(/\s+/g, ' ').trim();
}

/** Room 12 and bed A make "12-A", since "A" alone could be in any room. */
export function wholeBed(written: Written): string {
  const [room = '', bed = ''] = [written.room, written.bed].map((text = '') =>
    plainCode(text)
      .replace(/^(bed|bay|سرير) +/i, '')
      .replace(/\s+/g, ' '),
  );
  if (!room || !bed) return bed || (/^bay /i.test(written.room ?? '') ? written.room! : room);
  const [roomKey, bedKey] = [foldCode(room), foldCode(bed)];
  const boundary = bedKey.slice(roomKey.length - 1, roomKey.length + 1);
  return bedKey.startsWith(roomKey) && /\D/.test(boundary) ? bed : `${room}-${bed}`;
}

const LINE_NUMBER = /^ *\(?\p{N}{1,2}[.)] /gmu;
const INLINE_NUMBER = /(?:^|\s)\(?(\p{N}{1,2})[.)] /gu;

/** A number may also end a sentence ("if below 3. Then"), so it counts only at a line's start or next in sequence. */
function withoutNumbering(text: string): string {
  if (!/^\(?[1١][.)] /.test(text)) return text;
  if (text.match(LINE_NUMBER)!.length > 1) return text.replace(LINE_NUMBER, '');
  let next = 1;
  return text.replace(INLINE_NUMBER, (whole, number: string) => {
    if (Number(westernDigits(number)) !== next) return whole;
    next += 1;
    return '\n';
  });
}

/** Lines, semicolons, bullets, empty boxes and numbering separate jobs. A comma doesn't: "If K > 6, call". */
export function splitJobs(text: string): string[] {
  return withoutNumbering(text)
    .split(/[\n;؛•☐□]|\[ ?\]|(?=\[x\] \S|[☑☒] \S)/i)
    .map((job) => job.trim().replace(/^[-–*·]\s+/, ''))
    .filter((job) => !isPlaceholder(job));
}
