import { ar as pluralCategory } from 'make-plural/cardinals';

/** A noun as it is counted. One and two need no numeral: مريض واحد، مريضان، 3 مرضى، 11 مريضًا، 100 مريض. */
export type Noun = readonly [one: string, two: string, few: string, many: string, other: string];

/** Western digits, so that figures match the doses, beds and MRNs that are typed. */
export function numeral(amount: number): string {
  return amount < 1000 ? String(amount) : amount.toLocaleString('en');
}

/** For a count that stands alone or is its sentence's subject. */
export function count(amount: number, [one, two, few, many, other]: Noun): string {
  const digits = numeral(amount);
  return {
    zero: `لا ${few}`,
    one,
    two,
    few: `${digits} ${few}`,
    many: `${digits} ${many}`,
    other: `${digits} ${other}`,
  }[pluralCategory(amount)];
}

/** For a count after a preposition or a verbal noun, where the dual changes its ending: حذف مريضين. */
export function genitive(amount: number, noun: Noun): string {
  if (amount === 0) return `0 ${noun[4]}`;
  return amount === 2 ? noun[1].replace(/ان(?= |$)/g, 'ين') : count(amount, noun);
}
