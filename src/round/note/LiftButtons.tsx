import ListPlus from 'lucide-react-native/icons/list-plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import type { Undo } from '@/db/notebook';
import { useNotebook } from '@/db/use-notebook';
import { typedTime } from '@/follow-ups/due-choices';
import { reportSaved } from '@/follow-ups/follow-up-actions';
import type { FollowUpContent } from '@/follow-ups/follow-up-content';
import { addFollowUps } from '@/follow-ups/follow-up-queries';
import { isOpen } from '@/follow-ups/follow-up-reading';
import { useWords } from '@/i18n/use-words';
import type { ReadNote } from '@/notes/note-queries';
import { bedAndName } from '@/patients/describe';
import { addLines } from '@/patients/record';
import { isolate, joinFields } from '@/text/direction';
import { fold } from '@/text/fold';
import { asTask, liftLines, withHeadings, type LiftedLine } from '@/text/lifted-lines';
import { LIMITS } from '@/text/limits';
import { withoutDictationMark } from '@/text/typed-text';
import { calendarDate, noonOn } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';
import { useMinute } from '@/time/use-now';
import { BarButton } from '@/ui/BarButton';
import { Button } from '@/ui/Button';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import type { OpenRecord } from '../page/use-page-content';
import { LinePicker } from './LinePicker';

interface Props {
  record: OpenRecord;
  noteDate: string;
  /** The note that this one was copied from. */
  source: ReadNote['source'];
  text(): string;
}

function AddButtons({ lines, onAdd }: { lines: string[]; onAdd(items: FollowUpContent[]): Promise<void> }): ReactNode {
  const words = useWords();
  const { lifting } = words.notes;
  const now = useMinute();
  const timed = lines.map((text) => ({ text, dueAt: typedTime(text, now)?.toISOString() ?? null }));
  const times = timed.flatMap(({ dueAt }) => (dueAt ? describeTime(dueAt, calendarDate(now), words) : []));
  return (
    <>
      {times.length > 0 && (
        <Button
          look="tinted"
          label={lifting.addTimed(joinFields(times, words.direction))}
          onPress={() => onAdd(timed)}
        />
      )}
      <Button
        testID="lines-add"
        disabled={lines.length === 0}
        label={lifting.add(lines.length)}
        onPress={() => onAdd(lines.map((text) => ({ text, dueAt: null })))}
      />
    </>
  );
}

/** Copy a note's lines to where else they are needed, so that nothing is typed twice. */
export function LiftButtons({ record: { patient, followUps }, noteDate, source, text }: Props): ReactNode {
  const words = useWords();
  const { lifting } = words.notes;
  const notebook = useNotebook();

  function pick<Outcome>(
    title: string,
    render: (lines: LiftedLine[], close: (outcome: Outcome) => void) => ReactNode,
  ): Promise<Outcome | undefined> | void {
    const lines = liftLines(withoutDictationMark(text()));
    if (lines.length === 0) return showToast(lifting.noLines);
    return openSheet<Outcome>({ title, subtitle: bedAndName(patient, words), render: (close) => render(lines, close) });
  }

  async function makeFollowUps(): Promise<void> {
    const open = new Set(followUps.current.filter(isOpen).map((item) => fold(item.text)));
    const added = await pick<FollowUpContent[]>(lifting.followUps, (lines, close) => (
      <LinePicker
        lines={lines.map(asTask)}
        limit={LIMITS.followUp}
        remarkOn={(line) => (open.has(fold(line)) ? lifting.alreadyOpen : undefined)}
      >
        {(chosen, submit) => (
          <AddButtons
            lines={chosen}
            onAdd={(items) => submit(() => addFollowUps(notebook, patient.id, items).then(() => close(items)))}
          />
        )}
      </LinePicker>
    ));
    if (added) reportSaved(words.followUps.added(added.length), added);
  }

  async function addToCourse(): Promise<void> {
    const carried = new Set(liftLines(source?.body ?? '').map(withHeadings));
    // A line that was carried over unchanged says what was found on its own day.
    const dated = (line: string): string =>
      words.documents.labelled(
        words.dates.date(noonOn(source && carried.has(line) ? source.noteDate : noteDate)),
        isolate(line, words.direction),
      );
    const undo = await pick<Undo>(lifting.course, (lines, close) => (
      <LinePicker
        lines={lines.map(withHeadings).map(dated)}
        limit={LIMITS.longText}
        remarkOn={(line) => (patient.hospitalCourse.includes(line) ? lifting.alreadyThere : undefined)}
      >
        {(chosen, submit) => (
          <Button
            testID="lines-add"
            disabled={chosen.length === 0}
            label={lifting.add(chosen.length)}
            onPress={() =>
              submit(() => addLines(notebook, patient.id, 'hospitalCourse', chosen.join('\n')).then(close))
            }
          />
        )}
      </LinePicker>
    ));
    if (undo) showToast(lifting.addedToCourse, { undo });
  }

  return (
    <>
      {patient.status === 'active' && (
        <BarButton
          quiet
          icon={ListPlus}
          label={words.followUps.title}
          aria-label={lifting.followUps}
          onPress={makeFollowUps}
        />
      )}
      <BarButton
        quiet
        icon={ScrollText}
        label={words.patients.page.briefly.hospitalCourse}
        aria-label={lifting.course}
        onPress={addToCourse}
      />
    </>
  );
}
