// The shapes of what doctors type around a number. None of this knows what any result means.

const anyOf = (words: string): RegExp => new RegExp(`^(${words.trim().split(/\s+/).join('|')})$`, 'iu');

const NUMBER = String.raw`\d*[.٫]?\d+(?:[.,٫٬]\d+)*`;

/** A unit that could never be a label. */
const SURE_UNIT =
  /^(%|°[cf]?|([x×*] ?)?10[\^*e]?[\d⁰¹²³⁶⁹]+\/\p{L}+|[\p{L}]*\/([dmuµμ]?l|min|h|hr|kg|m?mol|mm3|m2|day|hpf|لتر|دل)(\/[\p{L}\d.²]+)*)$/iu;
const LIKELY_UNIT =
  anyOf(`mmhg kpa bpm mmol [uµμ]mol meq k?g mg mcg [uµμ]g ng pg fl m?l dl i?u units? s secs? ms mm cm c f
  ملغ مغ غ مل لتر كغ ملمول درجة`);
const REMARK =
  anyOf(`h l hh ll \\*+ [↑↓]+ high low ha?emolys?z?ed clotted fasting random corrected adjusted ra air room nc np o2 fio2
  af sr sinus regular irregular stable rising falling improving مرتفع منخفض صائم`);
/** These say how something is, so they are part of no label: "K pending Cr 88". */
const STATE = anyOf(`ha?emolys?z?ed clotted pending awaited sent normal nad ok fine clear stable raised rising falling
  improving unchanged afebrile apyrexial febrile alert comfortable well طبيعي مستقر`);
/** Labels that start with what is otherwise a remark on the value before. */
const LED_BY_REMARK =
  /^((corrected|adjusted) (ca|calcium|na|sodium|qt)|(fasting|random) (glucose|sugar|b[gms]|cortisol)|o2 sat\w*)$/i;
const SPECIMEN = /^(urine(?! out)|urinary|csf|lp|pleural|ascit\w+|synovial|drain fluid|(ال)?بول)(?!\p{L})/iu;
/** What follows these is not what was measured now. */
const NOT_NOW =
  /(?<!\p{L})(yesterday|admission|previous(ly)?|baseline|last (week|month|year)|aims?|targets?|if|أمس|الهدف|إذا)(?!\p{L})/iu;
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
export const isState = (token: string): boolean => STATE.test(token);
export const isProse = (token: string): boolean => PROSE.test(token) || NOT_NOW.test(token);
export const isLedByRemark = (twoWords: string): boolean => LED_BY_REMARK.test(twoWords);
export const namesSpecimen = (text: string): boolean => SPECIMEN.test(text);
export const isNotNow = (text: string): boolean => NOT_NOW.test(text);
export const isBound = (token: string): boolean => /^[<>≤≥]/.test(token);
export const isLink = (token: string): boolean => LINK.test(token);
export const isRange = (token: string): boolean => SPAN.test(token) || BOUND.test(token);
export const isLabelWord = (token: string): boolean =>
  /^\p{L}/u.test(token) && !isProse(token) && !isState(token) && !isSureUnit(token) && !QUALITY.test(token);

/** A number, alone or with its unit joined to it, or a word such as "negative". */
export function isValue(token: string): boolean {
  const [quantity, unit] = QUANTITY.exec(token) ?? [];
  return QUALITY.test(token) || (!!quantity && (!unit || unit === '+' || isUnit(unit) || isRemark(unit)));
}
