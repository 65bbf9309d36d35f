import { Check, CircleAlert, Copy, Printer } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { Template } from '@/db/schema';
import { headingLine, noteHtml } from '@/documents/note-html';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { bedAndName } from '@/patients/describe';
import { DEFAULT_TEMPLATES, inLanguage } from '@/templates/default-templates';
import { exportText, type TemplateSource } from '@/templates/fill-template';
import { choiceAmong, chosenNote, noteOptions } from '@/templates/note-choice';
import { calendarDate } from '@/time/calendar';
import { madeAt, type Chart, type Contents } from '../contents';
import { markCopied } from '../copied-patients';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Choices } from '../kit/Choices';
import { Notice } from '../kit/Notice';
import { Paragraphs } from '../kit/Paragraphs';
import { usePrint } from '../use-print';
import { useShortcut } from '../use-shortcut';

interface Props {
  contents: Contents;
  record: Omit<TemplateSource, 'note'> & { patient: Chart };
  now: Date;
  templateId: string | undefined;
  onTemplate(id: string): void;
}

/** A share file has no templates, so the defaults stand in. */
function templatesIn({ templates }: Contents, words: Words): Pick<Template, 'id' | 'name' | 'body' | 'headed'>[] {
  return templates.length > 0
    ? templates.map((template) => inLanguage(template, words))
    : DEFAULT_TEMPLATES.map(({ id, kind }) => ({ id, headed: true, ...words.templates.defaults[kind] }));
}

export function TemplateFiller({ contents, record, now, templateId, onTemplate }: Props): ReactNode {
  const { patient } = record;
  const words = useWords();
  const labels = words.templates.export;
  const print = usePrint(contents);
  const [chosen, choose] = useState<string>();
  const [headings, setHeadings] = useState<Record<string, boolean>>({});
  const [lastCopy, setLastCopy] = useState<{ text: string; worked: boolean }>();

  const templates = templatesIn(contents, words);
  const template = templates.find(({ id }) => id === templateId) ?? templates[0]!;
  const options = noteOptions(patient.notes, calendarDate(now), words);
  const noteChoice = choiceAmong(options, chosen);
  const note = chosenNote(patient.notes, noteChoice, calendarDate(now), words);
  const text = exportText(template.body, { ...record, note }, madeAt(contents), words);
  const headed = headings[template.id] ?? template.headed;
  const filled = { patient, areaName: patient.areaName, templateName: template.name, headed, text };

  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(text).then(
      () => {
        markCopied(patient.id);
        setLastCopy({ text, worked: true });
      },
      () => setLastCopy({ text, worked: false }),
    );
  useShortcut(({ key, ctrlKey, metaKey }) => key === 'Enter' && (ctrlKey || metaKey), copy);

  return (
    <div className="flex max-w-wide flex-col gap-2.5">
      <Choices
        label={labels.template}
        options={templates.map(({ id, name }) => ({ value: id, label: name.trim() || words.templates.untitled }))}
        value={template.id}
        onChange={onTemplate}
      />
      <div className="flex flex-wrap gap-2">
        <select
          aria-label={labels.note}
          autoComplete="off"
          value={noteChoice}
          onChange={({ target }) => choose(target.value)}
          className="min-h-11 min-w-0 flex-1 basis-48 rounded-chip border border-line bg-raised px-3"
        >
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
        <Button
          icon={Printer}
          label={words.companion.print.text}
          onClick={() => print((context) => noteHtml(filled, context))}
        />
        <Button
          look="primary"
          icon={Copy}
          label={labels.copy}
          title={words.companion.page.copyShortcut}
          aria-keyshortcuts="Control+Enter Meta+Enter"
          onClick={copy}
        />
      </div>
      {lastCopy?.text === text &&
        (lastCopy.worked ? (
          <Notice tint="accent" icon={Check} text={labels.copied(bedAndName(patient, words))} />
        ) : (
          <Notice tint="danger" icon={CircleAlert} text={words.companion.page.notCopied} />
        ))}
      <label className="flex min-h-11 cursor-pointer items-center gap-3 px-1">
        <input
          type="checkbox"
          checked={headed}
          onChange={() => setHeadings({ ...headings, [template.id]: !headed })}
          className="h-5 w-5 shrink-0 accent-accent"
        />
        <span>
          <span className="block font-strong text-label">{labels.heading}</span>
          <span className="block text-caption text-soft">
            {headed ? headingLine(filled, { words, now }) : labels.noHeading}
          </span>
        </span>
      </label>
      <Card data-testid="template-preview" className="p-card">
        <Paragraphs text={text} />
      </Card>
    </div>
  );
}
