import { westernDigits } from '@/text/fold';

const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?(?:[ap]\.?m\.?|[صم]))?`;
const DAY = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?`;
const MOMENT = `(?:${DAY}[ ,،;]{1,3}${TIME}|${TIME}(?:[ ,،;]{1,3}${DAY})?)`;
const SENDER = String.raw`(?:[^:\d]{1,40}(?:\b(?:fy?|st|ct|r)\d)?|\+[\d ()-]{7,20}):`;
/** What chat apps put before a copied message. A time with no sender is part of the text: "14:00 repeat Hb". */
const CHAT_STAMP = new RegExp(
  String.raw`^(?:\[${MOMENT}\] (?:${SENDER})?|${MOMENT}(?: -)? ${SENDER}|[^\d]{1,40}, \[${MOMENT}\]$)`,
  'i',
);
const STAMP_DAY = new RegExp(String.raw`(?<!\+.*)${DAY}`);
/** A query or an arrow changes what a line means, so neither is a bullet. */
const BULLET = /^(?:\[x\]|[^\p{L}\p{N}(#?؟↑↓<])+/iu;
const TICK = /\[x\]|[✓✔✅☑☒]/iu;
const NUMBERING = /^[(#]?(\d{1,4})(?:\)|\.(?!\d)|- |\ufe0f?\u20e3)/;

export interface Undecorated {
  /** Without its stamp, marker and emphasis. */
  body: string;
  /** Its indent with its bullet, or with "1" for any numbering. Empty if it has neither. */
  marker: string;
  number?: string;
  stamped: boolean;
  /** Its stamp's date, as written. */
  sentOn?: string;
  ticked: boolean;
}

/** A picture, such as a pill, says something of its own about its line. A dot or a box doesn't. */
export const isPlainMarker = (marker: string): boolean => /[-–—*•·●○◦▪■□☐⬜>→➡🔹🔸[1]/u.test(marker);

export function undecorated(raw: string): Undecorated {
  const text = raw.trim();
  const stamp = CHAT_STAMP.exec(westernDigits(text.slice(0, 100)))?.[0] ?? '';
  const said = text
    .slice(stamp.length)
    .replace(/(?<!\w)([*_])\1?(\S[^*_]*)\1\1?(?!\w)/g, '$2')
    .trim();
  const bullet = BULLET.exec(said)?.[0] ?? '';
  const entry = said.slice(bullet.length);
  const [numbering = '', number] = NUMBERING.exec(westernDigits(entry.slice(0, 8))) ?? [];
  const [sign] = number ? '1' : bullet.replace(/[✓✔✅☑☒☐⬜]/u, '□');
  return {
    body: entry.slice(numbering.length).trim(),
    marker: sign ? (/^\s{2}|^\t/.test(raw) ? ' ' : '') + sign : '',
    number,
    stamped: !!stamp,
    sentOn: STAMP_DAY.exec(stamp)?.[0],
    ticked: TICK.test(bullet),
  };
}
