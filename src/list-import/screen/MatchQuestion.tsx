import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import type { PatientSummary } from '@/patients/roster';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/forms/Choices';
import type { PlannedPatient } from '../plan/plan';
import { knownInFull } from './describe-list';
import { Caution, type CardContext } from './PreviewParts';
import { chooseRecord } from './row-actions';

/** Which record a row is, wherever that isn't plain. */
export function MatchQuestion({ entry, draft, preview }: CardContext & { entry: PlannedPatient }): ReactNode {
  const words = useWords();
  const { match: said } = words.listImport;
  const { match, samePerson, namesakes, listed } = entry;
  const inFull = (known: PatientSummary): string => knownInFull(known, preview, words);
  const another = (
    <Button small look="secondary" label={words.listImport.correct.record} onPress={() => chooseRecord(draft, entry)} />
  );

  if (match?.by === 'choice') return <Caution>{said.chosen(inFull(match.record))}</Caution>;
  if (!match && namesakes[0]) {
    return (
      <>
        <Caution>{said.namesake(inFull(namesakes[0]))}</Caution>
        {another}
      </>
    );
  }
  if (!match || !samePerson) return null;

  const others = match.doubt === 'namesakes' ? namesakes : [];
  return (
    <>
      <Caution>{said[match.doubt ?? 'byName'](inFull(match.record))}</Caution>
      <Choices
        fill
        label={said.question(listed.values.name)}
        options={[
          { value: 'same', label: said.same },
          { value: 'other', label: said.other },
          ...others.map((each) => ({ value: each.id, label: inFull(each) })),
        ]}
        value={samePerson.on === null ? null : samePerson.on ? 'same' : 'other'}
        onChange={(answer) =>
          answer === 'same' || answer === 'other'
            ? draft.decide({ ticks: { [samePerson.key]: answer === 'same' } })
            : draft.correct(listed.line, { recordId: answer })
        }
      />
    </>
  );
}
