import { parseISO } from 'date-fns/parseISO';
import { westernDigits } from '@/text/fold';
import { noonOn } from '@/time/calendar';
import type { DateColumns } from './date-columns';
import type { ListedResults } from './listed-patient';
import { BETWEEN_CELLS } from './written-row';

const DATE = String.raw`\d{4}-\d\d-\d\d|\d{1,2}/\d{1,2}(?:/\d{2,4})?|\d{1,2}[.-]\d{1,2}[.-]\d{2,4}|\d{1,2}[ -](?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*(?:[ -]\d{4})?`;
const MOMENT = String.raw`(${DATE})(?:,? ((?:[01]?\d|2[0-3]):[0-5]\d))?`;
const LEADING = new RegExp(String.raw`^\(?${MOMENT}\)?(?: ?[:–-] ?| |$)`, 'i');
const TRAILING = new RegExp(String.raw` ?(?:\(| on )${MOMENT}\)?$`, 'i');
/** Several dates may share a line: "Hb 90 (6/1), Hb 84 (7/1)" or "6/1 Hb 90 7/1 Hb 84". */
const NEXT_DATE = new RegExp(
  String.raw`\n|(?<=\S \((?:${DATE})\))[,;]? |[,;] (?=(?:${DATE}):? )| (?=(?:${DATE}):? \D)(?<=^(?:${DATE}).{1,200}\d )`,
  'im',
);

/**
 * Splits a patient's results by cell and by date. A date that starts a line holds until the next. Results with no date
 * take that of their message, if it was sent before today.
 */
export function listedResults(cells: string, dates: DateColumns, now: Date, sentOn = ''): ListedResults[] {
  const sent = sentOn && dates.readTaken(sentOn);
  const sentAt = sent && sent < dates.today ? noonOn(sent).toISOString() : undefined;
  const momentOf = (match: RegExpExecArray | null): string | undefined => {
    const day = match && dates.readTaken(match[1]!);
    if (!day) return undefined;
    const moment = parseISO(`${day}T${(match[2] ?? '12:00').padStart(5, '0')}`);
    return (moment > now ? now : moment).toISOString();
  };

  return cells.split(BETWEEN_CELLS).flatMap((cell) => {
    let current: ListedResults = { text: '', written: '', takenAt: sentAt };
    const groups = [current];
    for (const line of cell.split(NEXT_DATE).map((each) => each.trim())) {
      const [leading = null, trailing = null] = [LEADING, TRAILING].map((pattern) => pattern.exec(westernDigits(line)));
      const [from, on] = [momentOf(leading), momentOf(trailing)];
      if (from) groups.push((current = { text: line.slice(leading![0].length), written: line, takenAt: from }));
      else if (on) groups.push({ text: line.slice(0, trailing!.index), written: line, takenAt: on });
      else for (const part of ['text', 'written'] as const) current[part] += (current[part] && '\n') + line;
    }
    return groups.filter(({ text }) => text);
  });
}
