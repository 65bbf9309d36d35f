import { isBlank } from './typed-text';

/** A line of a text, with the headings that it stands under, the outermost first. */
export interface LiftedLine {
  text: string;
  headings: string[];
}

/** Lines that are set alike are on one level. */
interface Level {
  indent: number;
  /** The kind of bullet, if any. All numbers are one kind. */
  bullet: string;
}

interface Heading extends Level {
  title: string;
  /** Whether lines that are neither indented nor bulleted belong to it too. */
  overPlainLines: boolean;
  firstChild?: Level;
}

/** A dash or a bracket with no space after it may be a minus sign or part of a value. */
const BULLET = /^(?!-ve\b)(?:[-–*•·▪☐]+(?:\s+|(?=\p{L}))|\[ ?\]\s*|\(?[\d٠-٩]{1,2}[.)](?:\s+|(?=\p{L})))/u;
/** These say only that something is to be done, which a follow-up says by itself. */
const PLAN =
  /^(p|plan|a ?[/&] ?p|(assessment|impression) (and|&) plan|to ?do|jobs?|tasks?|actions?|الخطة|خطة|المهام)$/i;
/** Headings even without a colon. */
const INSTRUCTION =
  /^(stop|hold|withhold|avoid|discontinue|start|restart|continue|increase|reduce|do not give|regular|current|new|أوقف|إيقاف|ايقاف|تجنب|ابدأ|بدء|استمر|استمرار)$/i;
/** Below a drug these describe that drug, so without a colon they are headings only at the top of a block. */
const STATUS = /^(stopped|held|withheld|started|prn|موقوف)$/i;
const CONDITION = /^(if|when|once|unless|after|إذا|عند|بعد) /i;

const isKnownHeading = (title: string): boolean => PLAN.test(title) || INSTRUCTION.test(title);
const isLevelWith = (a: Level, b: Level): boolean => a.indent === b.indent && a.bullet === b.bullet;

export const withoutBullet = (line: string): string => line.trim().replace(BULLET, '').replace(/^# /, '');

function covers(heading: Heading, line: Level, afterGap: boolean, startsAnother: boolean): boolean {
  if (line.indent !== heading.indent) return line.indent > heading.indent;
  if (line.bullet) return true;
  if (!heading.overPlainLines) return false;
  if (!heading.firstChild) return true;
  return isLevelWith(heading.firstChild, line) && !afterGap && (!startsAnother || CONDITION.test(heading.title));
}

/** Each line that says something. A heading is a line that ends in a colon, or has bullets or indented lines below it. */
export function liftLines(body: string): LiftedLine[] {
  const lines: (LiftedLine & { onlyHeads(): boolean })[] = [];
  const above: Heading[] = [];
  let afterGap = true;
  for (const line of body.split('\n')) {
    const [bullet = ''] = BULLET.exec(line.trim()) ?? [];
    const text = withoutBullet(line);
    if (isBlank(text)) {
      afterGap = true;
      continue;
    }
    const level = {
      indent: line.length - line.trimStart().length,
      bullet: /\p{N}/u.test(bullet) ? '1' : bullet.trim(),
    };
    const [lead = ''] = text.split(/:(?:\s|$)/, 1);
    const known = isKnownHeading(lead) || (STATUS.test(lead) && (afterGap || lead !== text));
    const alone = text.endsWith(':') || (known && lead === text);
    const overPlainLines = alone || line.trim().startsWith('# ');

    const sibling = bullet ? above.findLastIndex((each) => isLevelWith(each, level)) : -1;
    if (sibling >= 0) above.length = sibling;
    while (above.length > 0 && !covers(above.at(-1)!, level, afterGap, known || overPlainLines)) above.pop();
    if (above.length > 0) above.at(-1)!.firstChild ??= level;

    const heading: Heading = { ...level, title: known && !alone ? lead : text.replace(/\s*:$/, ''), overPlainLines };
    const onlyHeads = (): boolean => alone && (!!heading.firstChild || PLAN.test(heading.title));
    lines.push({ text, headings: above.map(({ title }) => title), onlyHeads });
    above.push(heading);
    afterGap = false;
  }
  return lines.flatMap(({ onlyHeads, ...line }) => (onlyHeads() ? [] : line));
}

/** "Stop: warfarin". */
export const withHeadings = ({ text, headings }: LiftedLine): string => [...headings, text].join(': ');

/** The same, but for a heading such as "Plan". */
export function asTask({ text, headings }: LiftedLine): string {
  const [lead = '', ...rest] = text.split(': ');
  const own = PLAN.test(lead) && rest.length > 0 ? rest.join(': ') : text;
  return withHeadings({ text: own.trim(), headings: headings.filter((title) => !PLAN.test(title)) });
}
