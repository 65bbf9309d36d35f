import { Printer } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { recordHtml } from '@/documents/record-html';
import { identityFacts } from '@/documents/record-text';
import type { PagePlace } from '@/finding/record-parts';
import { useWords } from '@/i18n/use-words';
import { latestSets } from '@/results/latest';
import { joinFields } from '@/text/direction';
import { calendarDate } from '@/time/calendar';
import { madeAt, type Chart, type Contents } from '../contents';
import { Button } from '../kit/Button';
import { Choices } from '../kit/Choices';
import { usePrint } from '../use-print';
import { BedBadge } from './BedBadge';
import { PatientRecord } from './PatientRecord';
import { PatientTags } from './PatientTags';
import { TemplateFiller } from './TemplateFiller';

const TABS = ['record', 'template'] as const;

export interface PaneChoices {
  tab: (typeof TABS)[number];
  templateId?: string;
}

interface Props {
  contents: Contents;
  patient: Chart;
  /** Where a search found them. */
  place: PagePlace | undefined;
  now: Date;
  choices: PaneChoices;
  onChoices(choices: PaneChoices): void;
}

export function PatientPane({ contents, patient, place, now, choices, onChoices }: Props): ReactNode {
  const words = useWords();
  const { page, print: printing } = words.companion;
  const print = usePrint(contents);
  const record = useMemo(
    () => ({ ...patient, patient, latestResults: latestSets(patient.rows.result, patient, madeAt(contents)) }),
    [patient, contents],
  );
  const facts = [patient.areaName, ...identityFacts(patient, calendarDate(now), words)];

  return (
    <article data-testid="patient-page" className="flex min-h-0 flex-col">
      <header className="flex flex-col gap-3 border-b border-line px-gutter pb-3 pt-5">
        <div className="flex flex-wrap items-center gap-3">
          <BedBadge patient={patient} />
          <div className="flex-1 basis-48">
            <h2 data-testid="page-name" className="font-heavy text-large">
              <bdi>{patient.name}</bdi>
            </h2>
            <p className="text-label text-soft">{joinFields(facts, words.direction)}</p>
          </div>
          <div className="flex flex-wrap gap-1.5 empty:hidden">
            <PatientTags patient={patient} now={now} />
          </div>
        </div>
        <div className="flex flex-wrap justify-between gap-2">
          <Choices
            label={page.show}
            options={TABS.map((value) => ({ value, label: page.tabs[value] }))}
            value={choices.tab}
            onChange={(tab) => onChoices({ ...choices, tab })}
          />
          <Button
            icon={Printer}
            label={printing.patient}
            onClick={() => print((context) => recordHtml(record, context))}
          />
        </div>
      </header>
      <section
        tabIndex={0}
        aria-label={page.tabs[choices.tab]}
        className="flex-1 overflow-y-auto px-gutter pb-6 pt-4 focus-visible:-outline-offset-2"
      >
        {choices.tab === 'record' ? (
          <PatientRecord patient={patient} latestResults={record.latestResults} place={place} now={now} />
        ) : (
          <TemplateFiller
            {...{ contents, record, now }}
            templateId={choices.templateId}
            onTemplate={(templateId) => onChoices({ ...choices, templateId })}
          />
        )}
      </section>
    </article>
  );
}
