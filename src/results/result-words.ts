// The shapes of what doctors type around a number. None of this knows what any result means.

const anyOf = (words: string): RegExp => new RegExp(`^(${words.trim().split(/\s+/).join('|')})$`, 'iu');

const NUMBER = String.raw`\d*[.٫]?\d+(?:[.,٫٬]\d+)*`;

/** A unit that could never be a label. */
const SURE_UNIT =
  /^(%|°[cf]?|[x×*]?10[\^*e]?[\d⁰¹²³⁶⁹]+\/\p{L}+|[\p{L}]*\/([dmuµμ]?l|min|h|hr|kg|m?mol|mm3|m2|day|hpf|لتر|دل)(\/[\p{L}\d.²]+)*)$/iu;
const LIKELY_UNIT =
  anyOf(`mmhg kpa bpm mmol [uµμ]mol meq k?g mg mcg [uµμ]g ng pg fl m?l dl i?u units? s secs? ms mm cm c f
  ملغ مغ غ مل لتر كغ ملمول درجة`);
const REMARK =
  anyOf(`h l hh ll \\*+ [↑↓]+ high low ha?emolys?z?ed clotted fasting random corrected adjusted ra air room nc np o2 fio2
  مرتفع منخفض صائم`);
/** These carry a further number into the same value: "94% on 2 L", "84 was 96". */
const LINK = anyOf('on @ was from prev baseline على كان');
/** These make a sentence of what would otherwise look like a label. */
const PROSE =
  anyOf(`an the is are was were to of in at on for from by with and or but if then than no not after before until
  shows? showed gave given? aim target keep repeat check start stop day bed today yesterday tomorrow
  في من إلى على إذا ثم بعد قبل مع لا تم يوم اليوم أمس غدا`);

const QUANTITY = new RegExp(String.raw`^[<>≤≥~]?=? ?[+\-−]?${NUMBER}(?:/${NUMBER})?(\D.*)?$`, 'u');
const QUALITY = anyOf('neg negative pos positive nil trace \\++ [+-]ve سلبي إيجابي ايجابي');
const SPAN = new RegExp(String.raw`^[([]?-?${NUMBER} ?[-–] ?[+-]?${NUMBER}[^\s\d]*[)\]]?$`, 'u');
const BOUND = new RegExp(String.raw`^[([]?[<>≤≥]=? ?${NUMBER}[)\]]?$`, 'u');

export const isSureUnit = (token: string): boolean => SURE_UNIT.test(token);
export const isUnit = (token: string): boolean => isSureUnit(token) || LIKELY_UNIT.test(token);
export const isRemark = (token: string): boolean => REMARK.test(token);
export const isLink = (token: string): boolean => LINK.test(token);
export const isRange = (token: string): boolean => SPAN.test(token) || BOUND.test(token);
export const isLabelWord = (token: string): boolean =>
  /^\p{L}/u.test(token) && !PROSE.test(token) && !isSureUnit(token) && !QUALITY.test(token);

/** A number, alone or with its unit joined to it, or a word such as "negative". */
export function isValue(token: string): boolean {
  const [quantity, unit] = QUANTITY.exec(token) ?? [];
  return QUALITY.test(token) || (!!quantity && (!unit || unit === '+' || isUnit(unit) || isRemark(unit)));
}
