import { fold } from '@/text/fold';
import { LIMITS } from '@/text/limits';
import type { SkipReason, Written } from '../table';
import { isGarbled } from './cell-values';
import { isChatter, isNameWord } from './names';

const EMPTY_BED =
  /^[^\p{L}]*((bed )?(empty|vacant|free|available|unoccupied|closed|blocked|reserved|cleaning|no patient|none|nil|tb[ac]|n\/a)( bed)?|(سرير )?(فارغ|شاغر|خالي?|فاضي)ه?|لا يوجد( مريض)?)[^\p{L}]*$/u;
const HELD_BED =
  /^[^\p{L}]*(bed |سرير )?(closed|blocked|reserved|booked|awaiting|empty|vacant|cleaning|out of (use|service)|محجوز|مغلق|فارغ|شاغر)(?!\p{L})/u;
const FOOTER =
  /^\W*((grand |sub)?totals?(\W*$|\W*\d|.*[:=]| (no|num|of|for|(in)?pa?t|bed|count|census|occ))|(count|census|patients|average|sum)\W*(\d|$)|(number|no\.?) of p|\d+ (patients?|pts|rows?|records?)\b|page \d+( of|\/|$)|(printed|generated|exported|last updated|confidential|sent from)\b|(prepared|updated) (by|on|at)\b|end of (list|report)|(source|notes?):)/;
const ARABIC_FOOTER = /^((ال)?(مجموع|اجمالي|عدد)|صفحه)( |:|$)/;

/** Ward is also a surname, so the word alone doesn't make a heading. */
const WARD =
  /^(ward|unit|floor|level) ?([a-z]?\d|[a-z]$)|^(fe)?male .*ward|(medical|surgical|renal|stroke|cardiac|respiratory|ortho|elderly|maternity|labour|ology|iatrics?|children's) ward| unit$|^(coronary|intensive|critical) care$|^\d{1,2} ?(north|south|east|west)$|^([mnps]?icu|ccu|hdu|itu|amu|sau)( ?\d+)?$|^(ال)?(جناح|قسم|عنبر|وحده|ردهه|عنايه) /;
const AFTER_WARD =
  /\s+[-–—(]|[,:،\t]|\s+(today|tonight|morning|evening|night|list|handover|round|patients|census|اليوم)(?![a-z])/i;
const WARD_LABEL = /^(?:ward|unit|location|area|department|الجناح|القسم) ?:\s*/i;
const BAY =
  /^(?:(?:bay|room|(?:ال)?غرف[ةه]):? ?(\p{L}?\p{N}{1,3}\p{L}?|(?<= )\p{L})|side ?rooms)(?: ?[(:–-] ?(?:fe)?males?\)?)?$/iu;
/** Words that head a group of patients, or start a job, and name no place. */
const NO_PLACE =
  /\b(dr|mr|mrs|ms|prof|consultant|new|jobs|sick|(un)?stable|(fe)?males?$|others?|overnight|repeat|chase|check|await\w*|for|home|nkda|dna?cpr|dna?r|nbm)\b|^د\.|[!?؟]|\.$/i;
const MOST_PLACE_WORDS = 4;

/** "Ward 5", "5", "W5" and "جناح ٥" are one ward. */
export function wardKey(name: string): string {
  const key = fold(name).replace(/\bward\b|^(ward|w)(?=\d)|(^| )(ال)?(جناح|قسم|عنبر)(?= )/g, '');
  return key.replace(/[^\p{L}\p{N}]/gu, '') || fold(name);
}

const unadorned = (text: string): string =>
  text
    .slice(0, LIMITS.patientName)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/[\s*_=#:-]+$/, '');

/** What a heading calls its place, without any label, count or date. */
export function placeName(text: string): string {
  const plain = unadorned(text);
  const name = unadorned(plain.replace(WARD_LABEL, '').split(AFTER_WARD, 1)[0]!);
  return /^\p{N}+\p{L}?$/u.test(name) && WARD_LABEL.test(plain) ? `${plain.split(/ ?:/, 1)[0]} ${name}` : name;
}

/** The ward that a line plainly announces. `mayBeName` says that a patient's name could stand there. */
export function wardAnnounced(text: string, mayBeName = true, isKnown?: (ward: string) => boolean): string | null {
  if (text.length > LIMITS.patientName) return null;
  const name = placeName(text);
  const plain = fold(name);
  const known = WARD_LABEL.test(unadorned(text)) || (/\p{L}{2}/u.test(name) && isKnown?.(name));
  return name && (known || WARD.test(plain) || (!mayBeName && /. ward$/.test(plain))) ? name : null;
}

/** "A" for "Bay A". Empty for a heading that only ends the bay before it, and null for any other line. */
export function bayAnnounced(text: string): string | null {
  const match = BAY.exec(unadorned(text));
  return match && (match[1] ?? '');
}

/** Whether a line could be the name of a ward that isn't known here. */
export function mayBePlace(text: string, inAnyCase = false): boolean {
  const name = placeName(text);
  const words = name.split(' ').filter((word) => !/^(and|&|ward|unit)$/.test(word));
  const short = text.length <= LIMITS.areaName && words.length <= MOST_PLACE_WORDS;
  return (
    short &&
    /\p{L}{2}/u.test(name) &&
    (inAnyCase || words.every(isNameWord)) &&
    !NO_PLACE.test(name) &&
    !isChatter(name)
  );
}

/** Whether a heading or a status cell says that its patients have left. */
export function saysGone(text: string): boolean {
  return /^[ *]*(discharged|discharges|transferred out|deceased|died|خروج|الخروج)( (patients|today|yesterday|this week))?( [-–(].{1,40})?[ :*]*$/i.test(
    text,
  );
}

export function isFooter(text: string): boolean {
  const plain = fold(text.slice(0, LIMITS.patientName));
  return (/^[ -~]*[a-z]/.test(plain) ? FOOTER : ARABIC_FOOTER).test(plain);
}

/** Why a row is no patient, if it isn't. */
export function reasonToSkip(name: string, firstCell: string, written: Written): SkipReason | null {
  if (name.length > LIMITS.patientName) return 'tooLong';
  const { mrn, dob, ageYears, sex } = written;
  const onlyPlace = Object.keys(written).every((role) => ['name', 'bed', 'room', 'ward'].includes(role));
  if (!dob && !sex && (isFooter(name) || isFooter(firstCell))) return 'footer';
  if (saysGone(name)) return 'notAPatient';
  if (isGarbled(name)) return 'garbled';
  // Nil and Free are also names.
  const occupied =
    /[1-9\u0661-\u0669]/.test(`${mrn}${dob}${ageYears}`) ||
    (/^nil$/i.test(name) && !onlyPlace && written.diagnosis !== name);
  if (!occupied && [EMPTY_BED, HELD_BED].some((words) => words.test(fold(name)))) return 'emptyBed';
  if (/\p{L}/u.test(name) && !/^#[A-Z/]+/.test(name)) return null;
  if (!onlyPlace || name) return 'noName';
  return /^(bed )?\S*\p{N}\S*$/iu.test((written.bed ?? written.room ?? '').slice(0, LIMITS.bed))
    ? 'emptyBed'
    : 'notAPatient';
}
