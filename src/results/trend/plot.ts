import { westernDigits } from '@/text/fold';
import { lastCredibleTime, type ResultSet, type ShownResult } from '../latest';
import { isUnit } from '../result-words';

export interface PlotPoint {
  id: string;
  takenAt: string;
  /** One for each line: two for a blood pressure. */
  figures: { number: number; typed: string }[];
}

const PLAIN = /^([+-]?[\d.,]+)(?:\/([\d.,]+))? ?(\S*)$/u;

/** "11,200" is thousands and "2,15" a decimal. */
function numberOf(typed: string): number {
  return Number(
    /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(typed) ? typed.replaceAll(',', '') : typed.replace(',', '.'),
  );
}

function plainPoint({ id, takenAt, value }: ShownResult): (PlotPoint & { unit: string }) | null {
  const plain = westernDigits(value).replaceAll('٫', '.').replaceAll('٬', ',').replace('−', '-');
  const [, first, second, unit = ''] = PLAIN.exec(plain) ?? [];
  const figures = [first, second].flatMap((typed) => (typed ? { number: numberOf(typed), typed } : []));
  if (figures.length === 0 || figures.some(({ number }) => !Number.isFinite(number)) || (unit && !isUnit(unit)))
    return null;
  return { id, takenAt, figures, unit: unit.toLowerCase() };
}

/**
 * What can be drawn of one label over the present stay, oldest first. Only plain numbers of the latest one's form and
 * unit are. A number without a unit joins the others only if they all have the same.
 */
export function plotPoints(sets: readonly ResultSet[], now: Date): PlotPoint[] {
  const plain = sets
    .filter(({ caveat, takenAt }) => !caveat && takenAt <= lastCredibleTime(now))
    .flatMap(({ results }) => results.flatMap((each) => plainPoint(each) ?? []));
  const mixed = new Set(plain.map(({ unit }) => unit).filter(Boolean)).size > 1;
  return plain
    .filter(({ figures, unit }) => figures.length === plain[0]!.figures.length && (!mixed || unit === plain[0]!.unit))
    .reverse();
}
