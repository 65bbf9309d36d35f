import { fold } from '@/text/fold';
import { LIMITS } from '@/text/limits';
import type { SkipReason, Written } from '../table';
import { isGarbled } from './cell-values';

const EMPTY_BED =
  /^[^\p{L}]*((bed )?(empty|vacant|free|available|unoccupied|closed|blocked|reserved|cleaning|no patient|none|nil|tb[ac]|n\/a)( bed)?|(سرير )?(فارغ|شاغر|خالي?|فاضي)ه?|لا يوجد( مريض)?)[^\p{L}]*$/u;
const FOOTER =
  /^\W*((grand |sub)?totals?\b|(count|census|patients|average|sum)\W*(\d|$)|(number|no\.?) of p|\d+ (patients?|pts|rows?|records?)\b|page \d+( of|\/|$)|(printed|generated|exported|last updated|confidential)\b|(prepared|updated) (by|on|at)\b|end of |(source|notes?):)/;
const ARABIC_FOOTER = /^((ال)?(مجموع|اجمالي|عدد)|صفحه)( |:|$)/;

/** Ward is also a surname, so the word alone doesn't make a heading. */
const WARD =
  /^(ward|unit|floor) ?([a-z]?\d|[a-z]$)|^(fe)?male .*ward|(medical|surgical|maternity|labour|ology|iatrics?|children's) ward| unit$|^([mnps]?icu|ccu|hdu|itu|amu|sau)( ?\d+)?$|^(ال)?(جناح|قسم|عنبر|وحده|ردهه|عنايه) /;
const AFTER_WARD =
  /\s+[-–—(]|[,:،]|\s+(today|tonight|morning|evening|night|list|handover|round|patients|census|اليوم)(?![a-z])/i;

/** "Ward 5", "5", "W5" and "جناح ٥" are one ward. */
export function wardKey(name: string): string {
  const key = fold(name).replace(/\bward\b|^(ward|w)(?=\d)|(^| )(ال)?(جناح|قسم|عنبر)(?= )/g, '');
  return key.replace(/[^\p{L}\p{N}]/gu, '') || fold(name);
}

/** The ward that a row of one cell announces. `mayBeName` says that a patient's name could stand there. */
export function wardAnnounced(text: string, areaKeys: ReadonlySet<string>, mayBeName: boolean): string | null {
  if (text.length > LIMITS.patientName) return null;
  const name = text
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .split(AFTER_WARD, 1)[0]!
    .replace(/[\s*_=#-]+$/, '');
  const plain = fold(name);
  const known = /\p{L}{2}/u.test(name) && areaKeys.has(wardKey(name));
  return known || WARD.test(plain) || (!mayBeName && /. ward$/.test(plain)) ? name : null;
}

/** Whether a heading or a status cell says that its patients have left. */
export function saysGone(text: string): boolean {
  return /^[ *]*(discharged|discharges|transferred out|deceased|died|خروج|الخروج)( (patients|today|yesterday))?[ :*]*$/i.test(
    text,
  );
}

/** Why a row is no patient, if it isn't. */
export function reasonToSkip(name: string, firstCell: string, written: Written): SkipReason | null {
  if (name.length > LIMITS.patientName) return 'tooLong';
  const isFooter = (text: string): boolean => (/^[ -~]*[a-z]/.test(text) ? FOOTER : ARABIC_FOOTER).test(text);
  const plain = fold(name);
  const opening = fold(firstCell.slice(0, LIMITS.patientName));
  if (!written.dob && !written.sex && (isFooter(plain) || isFooter(opening))) return 'footer';
  if (saysGone(name)) return 'notAPatient';
  if (isGarbled(name)) return 'garbled';
  if (EMPTY_BED.test(plain)) return 'emptyBed';
  if (/\p{L}/u.test(name) && !/^#[A-Z/]+/.test(name)) return null;
  const onlyPlace = Object.keys(written).every((role) => ['bed', 'room', 'ward'].includes(role));
  if (!onlyPlace) return 'noName';
  return /^(bed )?\S*\p{N}\S*$/iu.test((written.bed ?? written.room ?? '').slice(0, LIMITS.bed))
    ? 'emptyBed'
    : 'notAPatient';
}
