// Beds and areas as people write and say them. Every text here is already folded.

const BED_WORD = '(?:bed|(?:ال)?سرير)';
const STATED_BED = new RegExp(
  `(?:^| )(?:(?:in|on|at|في) )?(${BED_WORD} ?(?:(?:no\\.?|number|رقم|#) ?)?((?:\\p{L}{1,2}[ -]?)?\\d\\S*|(?<= )\\p{L}))(?= |$)`,
  'u',
);
const LONE_BED_WORD = new RegExp(`(?<!\\p{L})${BED_WORD}(?!\\p{L})`, 'gu');
const ROOM = '(?<=^| )(?:bay|room|(?:ال)?غرفه) (\\d+|\\p{L})';
const BED = `${BED_WORD} (\\d+|\\p{L})`;
const ROOM_THEN_BED = new RegExp(`${ROOM}[,،]? ${BED}(?= |$)`, 'u');
const BED_THEN_ROOM = new RegExp(`${BED}[,،]? (?:in |في )?${ROOM}(?= |$)`, 'u');
const LONE_ROOM = new RegExp(`${ROOM}(?= |$)`, 'u');
const SEPARATORS = /[-./,،# ]+/g;

/** These lead up to an area's name, and don't say which area it is. */
const LEAD_IN = /^(on|in|at|the|ward|unit|في|(ال|ب)?(قسم|جناح|وحده|عنبر))$/;
const SHORTEST_ABBREVIATION = 4;

/** "C-7", "c 07" and "Bed C7" are all c7. A separator counts only between digits, since bed 3-2 is not bed 32. */
export function bedCode(bed: string): string {
  return bed
    .replace(LONE_BED_WORD, ' ')
    .replace(SEPARATORS, '-')
    .replace(/(?<!\d)-|-(?!\d)|(?<!\d)0+(?=\d)/g, '');
}

/** Words a bay or a room as beds are written: "bay C, bed 7" is bed c-7, and "side room 2" is bed sr2. */
export function roomsAsBeds(text: string): string {
  return text
    .replace(/\bside ?room ?(?=\d)/, 'bed sr')
    .replace(ROOM_THEN_BED, 'bed $1-$2')
    .replace(BED_THEN_ROOM, 'bed $2-$1')
    .replace(LONE_ROOM, 'bed $1');
}

/** Takes "bed 3" out of "bed 3 on AMU". */
export function statedBed(text: string): { phrase: string; code: string; rest: string } | null {
  const match = STATED_BED.exec(text);
  return match && { phrase: match[1]!, code: bedCode(match[2]!), rest: text.replace(STATED_BED, '').trim() };
}

const bare = (word: string): string => word.replace(/^ال(?=..)|[^\p{L}\p{N}]/gu, '');

/** The words that don't name this area, or lead up to its name. */
export function apartFromArea(words: readonly string[], areaName: string): string[] {
  const own = [...areaName.split(' '), ...areaName.split(/[^\p{L}\p{N}]+/u)].map(bare);
  const rest: string[] = [];
  const named = new Set<string>();
  let leadIn: string[] = [];
  let announced = false;
  for (const word of words) {
    if (LEAD_IN.test(word)) {
      leadIn.push(word);
      announced = true;
      continue;
    }
    const typed = bare(word);
    // By itself, "5" is a bed and "car" a name, even on Ward 5 or in Cardiology.
    const whole = announced || (typed.length > 1 && /\p{L}/u.test(typed));
    const begun = !/\d/.test(typed) && (leadIn.length > 0 || typed.length >= SHORTEST_ABBREVIATION);
    const meant: string[] = own.filter(
      (each) => !named.has(each) && (each === typed ? whole : begun && each.startsWith(typed)),
    );
    announced = typed !== '' && meant.length > 0;
    if (announced) for (const each of meant) named.add(each);
    else rest.push(...leadIn, word);
    leadIn = [];
  }
  return [...rest, ...leadIn];
}
