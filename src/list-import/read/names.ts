const MOST_NAME_WORDS = 7;
const NAME_PARTICLE =
  /^((al|el|d|l)['’-].+|al|el|bin|binti?|ibn|abu|abd|van|von|de[lnr]?|d[aiu]|d[ao]s|l[ae]|of|y|[bsdw]\/o)$/;

const anyWord = (words: string): RegExp =>
  new RegExp(`(?:^|[ ,/])(?:${words.trim().split(/\s+/).join('|')})(?=$|[ ,،:./!])`, 'i');

/** Greetings, and the words of titles. */
const CHATTER = anyWord(`good.(morning|afternoon|evening|night) hello dear thanks thank regards cheers ok okay noted
  list handover patients team round today (mon|tues|wednes|thurs|fri|satur|sun)day admissions discharges
  صباح.الخير مساء عليكم شكرا شكرًا قائمة مرضى المرضى`);

/** Words of the ward that are in nobody's name. They only ever lower trust in a line, so the list needn't be whole. */
const WARD_TALK =
  anyWord(`dr unit hospital medicine medical surgery surgical outliers wife husband daughter mother father
  nok bleep (of|from)$ call for on with await awaiting chase repeat check continue start stop needs review refer discuss transfer
  stable unstable improving sick pain failure acute chronic infection injury fracture disease syndrome bleed
  deficiency exacerbation obstruction pneumonia sepsis stroke catheter smoker temp \\S{3,}(itis|a?emia|ectomy|oscopy|ology)
  ct mri cxr ecg uss bp hr hb crp wcc inr news gcs التهاب فشل جلطة كسر الحالة مستقرة? متابعة تحليل أشعة`);

export const isNameWord = (word: string): boolean =>
  /^["“(']?[\p{Lu}\p{Lo}\p{N}ა-ჰ]/u.test(word) || NAME_PARTICLE.test(word);

/** Two or more words that start with a capital, in scripts that have them. */
export function looksLikeName(text: string): boolean {
  const words = text.split(/\s+/, MOST_NAME_WORDS + 1);
  return words.length > 1 && words.length <= MOST_NAME_WORDS && words.every(isNameWord) && !/[!?؟]/.test(text);
}

export const isChatter = (text: string): boolean => CHATTER.test(text);

/** Whether it holds a word that tells against its being a name. */
export const isOtherTalk = (text: string): boolean => isChatter(text) || WARD_TALK.test(text);

/** Enough, with no other evidence, to suspect a person. */
export function mayBeSomeone(name = ''): boolean {
  return looksLikeName(name) && !isOtherTalk(name) && !/\p{N}/u.test(name.replace(/(twin|triplet) \d/i, ''));
}
