import type { ReactNode } from 'react';
import { SECTIONS } from '@/documents/record-html';
import { safetyFacts, sectionText } from '@/documents/record-text';
import { sortByDue } from '@/follow-ups/due';
import { useWords } from '@/i18n/use-words';
import { noteHeading, passagesOf } from '@/notes/note-reading';
import { calendarDate, noonOn } from '@/time/calendar';
import type { Chart } from '../contents';
import { Card } from '../kit/Card';
import { Paragraphs } from '../kit/Paragraphs';
import { DueTag } from './PatientTags';

const COLUMN = 'flex min-w-0 flex-1 basis-[20rem] flex-col gap-2.5';
const PAIR = 'grid grid-cols-2 *:border-line first:*:border-e';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div className="px-card py-3">
      <h3 className="mb-0.5 font-strong text-label text-soft">{title}</h3>
      {children}
    </div>
  );
}

/** The record in the phone's order, with every note beside it. */
export function PatientRecord({ patient, now }: { patient: Chart; now: Date }): ReactNode {
  const words = useWords();
  const { details, fields, notRecorded } = words.patients;
  const { notes, followUps } = patient;
  const openFirst = ['open', 'done'].flatMap((state) => sortByDue(followUps).filter(({ status }) => status === state));

  const field = (title: string, text: string | null): ReactNode => (
    <Section key={title} title={title}>
      {text ? <Paragraphs text={text} /> : <p className="text-faint">{notRecorded}</p>}
    </Section>
  );
  const date = (name: 'dob' | 'admittedOn'): ReactNode =>
    field(details[name], patient[name] && words.dates.date(noonOn(patient[name])));

  return (
    <div className="flex flex-wrap items-start gap-2.5">
      <div className={COLUMN}>
        <Card className="divide-y divide-line">
          {field(details.diagnosis, patient.diagnosis)}
          <div className={PAIR}>{safetyFacts(patient, words).map(({ label, text }) => field(label, text))}</div>
          <div className={PAIR}>{[date('dob'), date('admittedOn')]}</div>
        </Card>
        <Card className="divide-y divide-line">
          {SECTIONS.map((name) => field(fields[name], sectionText(patient, name, words)))}
        </Card>
      </div>
      <div className={COLUMN}>
        {followUps.length > 0 && (
          <Card>
            <Section title={words.followUps.title}>
              <ul className="flex flex-col gap-1.5">
                {openFirst.map((followUp) => (
                  <li key={followUp.id} className="flex flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
                    <bdi>{followUp.text}</bdi>
                    <DueTag followUp={followUp} now={now} />
                  </li>
                ))}
              </ul>
            </Section>
          </Card>
        )}
        {notes.map((note) => (
          <Card key={note.id} data-testid="note">
            <Section title={noteHeading(note, calendarDate(now), words)}>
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
