import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { isolate } from '@/text/direction';
import { noonOn, roundDay } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';
import { classes } from '@/ui/classes';
import { Choices } from '@/ui/forms/Choices';
import { DateField } from '@/ui/forms/Field';
import { Text } from '@/ui/Text';
import { hasUndatedResults, type Plan } from '../plan/plan';
import type { Preview } from '../plan/read-preview';
import type { DateAnswers } from '../read/date-columns';
import { valuesIn } from '../table';
import { excerpt, roleLabel } from './describe-list';
import type { ListDraft } from './use-list-draft';

interface Props {
  draft: ListDraft;
  preview: Preview;
}

const DATE_TOPICS = ['order', 'century'] as const;
const PLAN_ROLES = ['note', 'jobs', null] as const;
const MORNING = '06:00';

const askingColumns = ({ table: { columns, rows } }: Preview): number[] =>
  columns.flatMap(({ asks }, index) => (asks && valuesIn(rows, index).length > 0 ? index : []));

export function hasOpenQuestion(preview: Preview, plan: Plan): boolean {
  return (
    DATE_TOPICS.some((topic) => preview.questions[topic] && !preview.answers[topic]) ||
    askingColumns(preview).some((index) => !(index in preview.layout.roles)) ||
    (hasUndatedResults(plan) && !plan.takenAt)
  );
}

function Question({
  title,
  hint,
  answered,
  children,
}: {
  title: string;
  hint: string;
  answered: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={classes('gap-2.5 rounded-card p-card', answered ? 'bg-well' : 'bg-warn-tint')}>
      <View>
        <Text level={2} variant="row">
          {title}
        </Text>
        <Text variant="caption" tone="soft">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

function DateQuestion({ draft, preview, topic }: Props & { topic: keyof DateAnswers }): ReactNode {
  const { listImport, dates, direction } = useWords();
  const [question, answer = null] = [
    preview.questions[topic],
    draft.readings.answers?.[topic] ?? preview.answers[topic],
  ];
  if (!question) return null;
  const title = listImport.questions[topic];
  return (
    <Question title={title} hint={listImport.readsTwoWays(isolate(question.written, direction))} answered={!!answer}>
      <Choices
        fill
        label={title}
        options={question.choices.map(([value, date]) => ({
          value,
          label: listImport.answers[value](dates.date(noonOn(date))),
        }))}
        value={answer}
        onChange={(chosen) => draft.reread({ answers: { [topic]: chosen } })}
      />
    </Question>
  );
}

/** Once the answer is remembered, it is changed under Columns like any other. */
function ColumnQuestion({ draft, preview: { table, layout }, index }: Props & { index: number }): ReactNode {
  const words = useWords();
  const { listImport, direction } = words;
  const chosen = draft.readings.roles?.[index];
  if (chosen === undefined && index in layout.roles) return null;
  const title = listImport.columns.question(isolate(table.columns[index]!.heading, direction));
  return (
    <Question
      title={title}
      hint={excerpt(valuesIn(table.rows, index).slice(0, 3).join('\t'), words)}
      answered={chosen !== undefined}
    >
      <Choices
        fill
        label={title}
        options={PLAN_ROLES.map((role, value) => ({
          value,
          label: role ? roleLabel(role, words) : listImport.columns.unused,
        }))}
        value={PLAN_ROLES.findIndex((role) => role === chosen)}
        onChange={(value) => draft.reread({ roles: { [index]: PLAN_ROLES[value] ?? null } })}
      />
    </Question>
  );
}

function ResultsQuestion({ draft, preview, takenAt }: Props & { takenAt?: string }): ReactNode {
  const words = useWords();
  const { clock } = usePorts();
  const [now] = useState(() => clock.now());
  const [way, setWay] = useState<'now' | 'morning' | 'other' | null>(takenAt ? 'other' : null);
  const [typed, setTyped] = useState(takenAt ? lightFormat(new Date(takenAt), "yyyy-MM-dd'T'HH:mm") : null);
  const { title, hint, other } = words.listImport.taken;
  const moments = {
    now,
    morning: parseISO(`${roundDay(now, MORNING)}T${MORNING}`),
    other: typed ? parseISO(typed) : null,
  };
  const answer = (moment: Date | null): void =>
    draft.decide({ takenAt: moment && moment <= clock.now() ? moment.toISOString() : undefined });

  return (
    <Question title={title} hint={hint} answered={!!takenAt}>
      <Choices
        fill
        label={title}
        options={[
          { value: 'now', label: words.results.now },
          { value: 'morning', label: describeTime(moments.morning.toISOString(), preview.today, words) },
          { value: 'other', label: other },
        ]}
        value={takenAt || way === 'other' ? way : null}
        onChange={(chosen) => {
          setWay(chosen);
          answer(moments[chosen!]);
        }}
      />
      {way === 'other' && (
        <DateField
          mode="datetime"
          label={words.results.taken}
          value={typed}
          error={typed && !takenAt ? words.common.input.inTheFuture : undefined}
          onChange={(value) => {
            setTyped(value);
            answer(value ? parseISO(value) : null);
          }}
        />
      )}
    </Question>
  );
}

/** What only the user can say. The list can't be confirmed until they have. */
export function Questions({ plan, ...props }: Props & { plan: Plan }): ReactNode {
  return (
    <>
      {DATE_TOPICS.map((topic) => (
        <DateQuestion key={topic} topic={topic} {...props} />
      ))}
      {askingColumns(props.preview).map((index) => (
        <ColumnQuestion key={index} index={index} {...props} />
      ))}
      {hasUndatedResults(plan) && <ResultsQuestion takenAt={plan.takenAt} {...props} />}
    </>
  );
}
