import { isBlank } from './typed-text';

/** A line of a text, with the headings that it stands under, the outermost first. */
export interface LiftedLine {
  text: string;
  headings: string[];
}

interface Heading {
  title: string;
  depth: number;
  /** Whether lines that aren't indented belong to it too. */
  overLevelLines: boolean;
  firstChildDepth?: number;
}

/** A dash or a bracket with no space after it may be a minus sign or part of a value. */
const BULLET = /^(?:[-–*•·▪☐]+(?:\s+|(?=\p{L}))|\[ ?\]\s*|\(?[\d٠-٩]{1,2}[.)](?:\s+|(?=\p{L})))/u;
/** These say only that something is to be done, which a follow-up says by itself. */
const PLAN =
  /^(p|plan|a ?[/&] ?p|(assessment|impression) (and|&) plan|to ?do|jobs?|tasks?|actions?|الخطة|خطة|المهام)$/i;
/** Headings even without a colon. */
const INSTRUCTION =
  /^(stop(ped)?|hold|held|withhold|avoid|discontinue|start(ed)?|restart|continue|increase|reduce|do not give|أوقف|إيقاف|ايقاف|تجنب|ابدأ|بدء|استمر|استمرار)$/i;

const isKnownHeading = (title: string): boolean => PLAN.test(title) || INSTRUCTION.test(title);

export const withoutBullet = (line: string): string => line.trim().replace(BULLET, '');

function covers(heading: Heading, depth: number, startsAnother: boolean): boolean {
  if (depth !== heading.depth) return depth > heading.depth;
  if (!heading.overLevelLines) return false;
  return heading.firstChildDepth === undefined || (heading.firstChildDepth === depth && !startsAnother);
}

/** Each line that says something. A heading is a line that ends in a colon, or has bullets or indented lines below it. */
export function liftLines(body: string): LiftedLine[] {
  const lifted: LiftedLine[] = [];
  const above: Heading[] = [];
  let afterGap = false;
  for (const line of body.split('\n')) {
    const text = withoutBullet(line);
    if (isBlank(text)) {
      afterGap = true;
      continue;
    }
    const depth = 2 * (line.length - line.trimStart().length) + Number(text !== line.trim());
    const [lead = ''] = text.split(/:(?:\s|$)/, 1);
    const headingAlone = text.endsWith(':') || isKnownHeading(text);
    const numberSign = text.startsWith('# ');
    const startsAnother = afterGap || headingAlone || numberSign || isKnownHeading(lead);
    while (above.length > 0 && !covers(above.at(-1)!, depth, startsAnother)) above.pop();
    if (above.length > 0) above.at(-1)!.firstChildDepth ??= depth;

    const plain = numberSign ? text.slice(2) : text;
    if (!headingAlone) lifted.push({ text: plain, headings: above.map(({ title }) => title) });
    const title = !headingAlone && isKnownHeading(lead) ? lead : plain.replace(/\s*:$/, '');
    above.push({ title, depth, overLevelLines: headingAlone || numberSign });
    afterGap = false;
  }
  return lifted;
}

/** "Stop: warfarin". */
export const withHeadings = ({ text, headings }: LiftedLine): string => [...headings, text].join(': ');

/** The same, but for a heading such as "Plan". */
export function asTask({ text, headings }: LiftedLine): string {
  const [lead = '', ...rest] = text.split(': ');
  const own = PLAN.test(lead) && rest.length > 0 ? rest.join(': ') : text;
  return withHeadings({ text: own.trim(), headings: headings.filter((title) => !PLAN.test(title)) });
}
