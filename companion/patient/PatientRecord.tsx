import { useEffect, type ReactNode } from 'react';
import { SECTIONS } from '@/documents/record-html';
import { safetyFacts, sectionText } from '@/documents/record-text';
import type { PagePlace } from '@/finding/record-parts';
import { useWords } from '@/i18n/use-words';
import { noteHeading, passagesOf } from '@/notes/note-reading';
import { resultText, setHeading, type ResultSet } from '@/results/latest';
import { calendarDate, noonOn } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';
import { openFirst, type Chart } from '../contents';
import { Card } from '../kit/Card';
import { Paragraphs } from '../kit/Paragraphs';
import { FollowUpTags } from './PatientTags';

const COLUMN = 'flex min-w-0 flex-1 basis-[20rem] flex-col gap-2.5';
const PAIR = 'grid grid-cols-2 *:border-line first:*:border-e';

const anchor = (place: string): string => `place-${place}`;

function Section({ title, id, children }: { title: string; id?: string; children: ReactNode }): ReactNode {
  return (
    <div id={id} className="scroll-mt-4 px-card py-3">
      <h3 className="mb-0.5 font-strong text-label text-soft">{title}</h3>
      {children}
    </div>
  );
}

function LatestResults({ sets, today }: { sets: readonly ResultSet[]; today: string }): ReactNode {
  const words = useWords();
  return (
    <dl data-testid="latest-results" className="mb-1.5 flex flex-col gap-1">
      {sets.map((set, index) => (
        <div key={index}>
          <dt className="text-caption text-soft">
            {setHeading(set, (time) => describeTime(time, today, words), words)}
          </dt>
          <dd className="flex flex-wrap gap-x-3.5 font-strong">
            {set.results.map((result) => (
              <bdi key={result.id}>{resultText(result)}</bdi>
            ))}
          </dd>
        </div>
      ))}
    </dl>
  );
}

interface Props {
  patient: Chart;
  latestResults: readonly ResultSet[];
  /** Is scrolled into sight. */
  place: PagePlace | undefined;
  now: Date;
}

/** The record in the phone's order, with every note beside it. */
export function PatientRecord({ patient, latestResults, place, now }: Props): ReactNode {
  const words = useWords();
  const { details, fields, notRecorded } = words.patients;
  const { notes, followUps } = patient;
  const today = calendarDate(now);

  const sought = place?.itemId ?? place?.section;
  useEffect(() => {
    if (sought) document.getElementById(anchor(sought))?.scrollIntoView();
  }, [sought]);

  const field = (title: string, text: string | null, id?: string, above?: ReactNode): ReactNode => (
    <Section key={title} id={id} title={title}>
      {above}
      {text ? <Paragraphs text={text} /> : !above && <p className="text-faint">{notRecorded}</p>}
    </Section>
  );
  const date = (name: 'dob' | 'admittedOn'): ReactNode =>
    field(details[name], patient[name] && words.dates.date(noonOn(patient[name])));
  const results = latestResults.length > 0 && <LatestResults sets={latestResults} today={today} />;

  return (
    <div className="flex flex-wrap items-start gap-2.5">
      <div className={COLUMN}>
        <Card className="divide-y divide-line">
          {field(details.diagnosis, patient.diagnosis)}
          <div className={PAIR}>{safetyFacts(patient, words).map(({ label, text }) => field(label, text))}</div>
          <div className={PAIR}>{[date('dob'), date('admittedOn')]}</div>
        </Card>
        <Card className="divide-y divide-line">
          {SECTIONS.map((name) =>
            field(fields[name], sectionText(patient, name, words), anchor(name), name === 'investigations' && results),
          )}
        </Card>
      </div>
      <div className={COLUMN}>
        {followUps.length > 0 && (
          <Card>
            <Section title={words.followUps.title}>
              <ul className="flex flex-col gap-1.5">
                {openFirst(patient).map((followUp) => (
                  <li
                    key={followUp.id}
                    id={anchor(followUp.id)}
                    className="flex scroll-mt-16 flex-wrap items-center gap-1"
                  >
                    <span className="grow">
                      <bdi>{followUp.text}</bdi>
                    </span>
                    <FollowUpTags followUp={followUp} now={now} />
                  </li>
                ))}
              </ul>
            </Section>
          </Card>
        )}
        {notes.map((note) => (
          <Card key={note.id} data-testid="note">
            <Section id={anchor(note.id)} title={noteHeading(note, today, words)}>
              {passagesOf(note, notes, words.direction).map(({ carried, ...passage }, index) => (
                <Paragraphs key={index} {...passage} className={carried ? 'text-faint' : undefined} />
              ))}
            </Section>
          </Card>
        ))}
        {notes.length === 0 && <Card className="p-card text-soft">{words.companion.page.noNotes}</Card>}
      </div>
    </div>
  );
}
