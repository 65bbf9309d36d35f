import { roleOfHeading } from '../source/headings';
import { isProse, type Role, type Written } from '../table';
import { findMark, type Mark } from './marks';

/** After these, "allergic to" is in doubt, untrue or someone else's. */
const QUALIFIER =
  /\b(?:not?|never|longer|if|is|was|be|maybe|query|denies|being|\w{3,12}ly|\w{0,5}(?:mother|father|parents?)|mum|dad|sister|brother|twin|son|daughter|wife|husband|family|baby)|[:?]/;

/** An allergy needs only a space before it, as does a labelled MRN or date of birth that ends a clause. */
export const CLAUSES = new RegExp(
  String.raw`([,،;؛|\n]|\. | [-–—/] | (?=allergic to |nkda\b)(?<!(?:${QUALIFIER.source}) )| (?=(?:mrn|dob)[ .:#]{0,3}[\w/.-]{0,20}\d(?:$|[,;]| mrn| dob)))`,
  'i',
);

const NO_ALLERGY = /^(nkd?a|no (known )?(drug )?allergies|لا (توجد |يوجد )?حساسية)$/i;
const ALLERGIC_TO =
  /^(?:allerg(?:ic|y) to|allerg(?:y|ies)(?! ?[:/&]| (?:status|band|history|test|clinic|ref|and)|[^:]*:)|(?:لديها? |عندها? )?حساسي[ةه] (?:من|ضد|تجاه)) (.+)/i;
const NAMED_ALLERGY = /^(?!no |not |check |confirm |clarify |possible )[a-z-]+ allerg(y|ic)( \([^()]*\))?$/i;
const RESUS =
  /^(dna?cpr|dna?r(\/dni)?|(not )?for (full )?(cpr|resus(citation)?|escalation)|full (code|resus|escalation)|عدم الإنعاش|إنعاش كامل)( in (place|situ))?$/i;

/** Labels that no field takes. */
const OTHER_LABEL =
  /^ ?(consultant|attending|doctor|nurse|team|diet|status|nok|social|shx|family history|fhx|mobility|الطبيب) ?:/i;

export const hasOtherLabel = (text: string): boolean => OTHER_LABEL.test(text);

/** A clause that is, by itself, an allergy or a resuscitation status. */
export function safetyIn(clause: string): [Role, string] | undefined {
  const text = clause.trim().replace(/\.$/, '');
  const allergen = ALLERGIC_TO.exec(text)?.[1];
  if (allergen || NO_ALLERGY.test(text) || NAMED_ALLERGY.test(text)) return ['allergies', allergen ?? text];
  return RESUS.test(text) ? ['resusStatus', text] : undefined;
}

/** Finds "Plan:" or "Past medical history:" in a clause, and returns its role with the text on either side. */
export function labelIn(clause: string): [string, Role, string] | undefined {
  const colon = clause.indexOf(':');
  if (colon < 0) return undefined;
  const words = clause.slice(0, colon).split(' ');
  for (let count = Math.min(words.length, 3); count > 0; count -= 1) {
    const before = words.slice(0, -count).join(' ');
    const role = roleOfHeading(words.slice(-count).join(' '));
    // "Family history:" isn't the patient's, so within a clause only a capital letter starts a label.
    if (role && (!before.trim() || (isProse(role) && /^[A-Z]/.test(words.at(-count)!) && !/family$/i.test(before)))) {
      return [before, role, clause.slice(colon + 1)];
    }
  }
}

/** Files text under `first`, until a label says otherwise. A clause that is wholly one of `marks` takes its role. */
export function takeClauses(text: string, first: Role, written: Written = {}, marks: readonly Mark[] = []): Written {
  let prose = first;
  // What follows "allergic to penicillin," may be another allergen or something else.
  let afterAllergen = false;
  const add = (role: Role, separator: string, words: string): void => {
    if (words.trim()) written[role] = written[role] ? written[role] + separator + words : words.trimStart();
  };
  const take = (separator: string, clause: string): void => {
    afterAllergen &&= /[,،]/.test(separator);
    const marked = findMark(marks, clause.trim(), written);
    if (marked?.length === clause.trim().length) return add(marked.role, '', marked.value);
    const [safety, stated = ''] = safetyIn(clause) ?? [];
    // In a plan, "DNACPR" may be something still to decide.
    if (safety && !(safety === 'resusStatus' && prose === 'jobs')) {
      afterAllergen = prose !== 'allergies' && ALLERGIC_TO.test(clause.trim());
      return add(safety, ', ', stated);
    }
    if (hasOtherLabel(clause)) return add((prose = 'unplaced'), separator, clause);
    const [before = '', role, after = ''] = labelIn(clause) ?? [];
    const current = afterAllergen ? 'unplaced' : prose;
    if (!role || (!isProse(role) && written[role])) return add(current, separator, clause);
    add(current, separator, before);
    if (!isProse(role)) return add(role, '', after.trim());
    prose = role;
    take('\n', after);
  };
  const parts = text.split(CLAUSES);
  for (let at = 0; at < parts.length; at += 2) take(parts[at - 1] ?? '', parts[at]!);
  return written;
}
