// Letters that Unicode doesn't decompose into the form that people type instead.
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ə: 'e',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla
  '\u0629': '\u0647', // teh marbuta
  '\u06c3': '\u0647', // Urdu teh marbuta
  '\u06c1': '\u0647', // heh goal
  '\u06be': '\u0647', // heh doachashmee
  '\u06d5': '\u0647', // what is left of heh with yeh above
  '\u0649': '\u064a', // alef maksura
  '\u06cc': '\u064a', // Farsi yeh
  '\u06d2': '\u064a', // yeh barree
  '\u06a9': '\u0643', // keheh
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Accents, harakat and hamza marks; zero-width and direction marks; tatweel. */
const UNSPOKEN = /[\p{M}\p{Cf}\u0640]/gu;

/** Both the Arabic-Indic and the Persian digits have their value in the low four bits. */
export function westernDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** The form in which two spellings of the same text are equal. For comparing only, never for showing. */
export function fold(text: string): string {
  return westernDigits(
    text
      .replace(/[‘’ʻʼʾʿ`´]/g, "'")
      .normalize('NFKD')
      .toLowerCase(),
  )
    .replace(UNSPOKEN, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter]!)
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** For MRNs and beds, where spacing means nothing. */
export function foldCode(code: string): string {
  return fold(code).replaceAll(' ', '');
}
