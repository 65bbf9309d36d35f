// A name's sound is its consonants, whether it starts with a vowel, and the kind of vowel that ends it. Arabic writes
// little more than that, and Latin spellings of one name seldom differ in it. `x` stands for "sh".

/** A pattern, and each way in which it may be heard. The first pattern that fits a place in the word is taken. */
type Rule = [pattern: string, ...sounds: string[]];

const LATIN: Rule[] = [
  ['^(?:w|ou(?=[aei]))', 'w'],
  ['^y', 'y'],
  ['^v', 'v', 'w'],
  ['^[aeiou]', 'a'],
  ['[ae]h$', 'a', 'h'],
  ['(?:ie|[iy])$', 'i'],
  ['a$', 'a'],
  ['e$', '', 'a'],
  ['[ou]$', 'u'],
  // The article inside Abdul Rahman and Nour el Din takes on the next letter: Abdurrahman, Noureddine.
  ['(?<=^ab(?:d[aeiou]*|o?u[ae]?))l|(?<=.[aeu])l(?=d[ie]+ne?$)', 'l', ''],
  ['[aeiouwy]|(?<=o)h(?=n)', ''],
  ['t?s?ch', 'x', 'k'],
  ['^sh', 'x'],
  ['sh', 'x', 'sh'],
  ['th', 't', 's', 'd', 'th'],
  ['dh', 'd', 'z', 'dh'],
  ['gh', 'g'],
  ['ph', 'f', 'v'],
  ['dj', 'j'],
  ['s?c(?=[eiy])', 's'],
  ['kh|c?[kq]|c', 'k'],
  ['g', 'g', 'j', 'k'],
  ['x', 'ks'],
  ['v', 'v', ''],
  ['(?<=[aeiou])z(?=[aeiou])', 'z', 's'],
];

const ARABIC: Rule[] = [
  ['^[اع]', 'a'],
  ['^و', 'w'],
  ['^ي', 'y'],
  ['ه$', 'a', 'h'],
  ['اء?$', 'a'],
  // Folding has made one letter of ي and ى.
  ['ي$', 'i', 'a'],
  ['و$', 'u', ''],
  ['ع$', '', 'a', 'i'],
  ['لل(?=ه$)', 'l'],
  ['(?<=^(?:عبد|ابو)ا)ل|(?<=.ا)ل(?=دين$)', 'l', ''],
  ['[اويعء]', ''],
  ['[بپ]', 'b', 'p'],
  ['[تطٹ]', 't'],
  ['ث', 't', 's'],
  ['ج', 'j'],
  ['[حه]', 'h'],
  ['[خقك]', 'k'],
  ['[دڈ]', 'd'],
  ['[ذضظ]', 'd', 'z'],
  ['[رڑ]', 'r'],
  ['[زژ]', 'z'],
  ['[سص]', 's'],
  ['[شچ]', 'x'],
  ['[غگ]', 'g'],
  ['[فڤ]', 'f', 'v'],
  ['ل', 'l'],
  ['م', 'm'],
  ['[نں]', 'n'],
];

const MOST_SOUNDS = 12;
const ARTICLE = /^(?:ال(?=...)|[ae]l(?=[^aeiou]..))/;

function hearing(rules: Rule[]): (word: string) => string[] {
  const pattern = new RegExp(`${rules.map(([source]) => `(${source})`).join('|')}|.`, 'g');
  const options = rules.map((rule) => rule.slice(1));
  return (word) => {
    let sounds = [''];
    for (let match = pattern.exec(word); match; match = pattern.exec(word)) {
      const longer: string[] = [];
      for (const next of options[match.indexOf(match[0], 1) - 1] ?? [match[0]])
        for (const sound of sounds) if (longer.length < MOST_SOUNDS) longer.push(sound + next);
      sounds = longer;
    }
    return sounds;
  };
}

const [hearLatin, hearArabic] = [hearing(LATIN), hearing(ARABIC)];

function hear(word: string): string[] {
  if (/^[\u0621-\u06d3]+$/.test(word)) return hearArabic(word);
  // Arabic writes a doubled letter once.
  return /^[a-z]+$/.test(word) ? hearLatin(word.replaceAll('ee', 'i').replace(/([^aeiou]h|.)\1+/g, '$1')) : [];
}

/** How a folded word may sound. Two words are similar if they share one. Only Latin and Arabic words have any. */
export function soundsOf(word: string): string[] {
  return ARTICLE.test(word) ? [...hear(word), ...hear(word.slice(2))] : hear(word);
}
