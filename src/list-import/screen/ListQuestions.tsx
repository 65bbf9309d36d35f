import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isolate, joinFields } from '@/text/direction';
import { noonOn } from '@/time/calendar';
import { Banner } from '@/ui/Banner';
import { Choices } from '@/ui/forms/Choices';
import { Field } from '@/ui/forms/Field';
import { Text } from '@/ui/Text';
import type { DateAnswers } from '../read/date-columns';
import { refusalText } from './describe-list';
import type { ListDraft } from './use-list-draft';

function DateQuestion({ draft, topic }: { draft: ListDraft; topic: keyof DateAnswers }): ReactNode {
  const { listImport, dates, direction } = useWords();
  const question = draft.preview.data?.questions[topic];
  if (!question) return null;
  const { answers } = draft.choices;
  return (
    <View className="gap-2.5 rounded-card bg-warn-tint p-card">
      <View>
        <Text level={2} variant="row">
          {listImport.questions[topic]}
        </Text>
        <Text variant="caption" tone="soft">
          {listImport.readsTwoWays(isolate(question.written, direction))}
        </Text>
      </View>
      <Choices
        fill
        label={listImport.questions[topic]}
        options={question.choices.map(([value, date]) => ({
          value,
          label: listImport.answers[value](dates.date(noonOn(date))),
        }))}
        value={answers[topic] ?? null}
        onChange={(answer) => draft.choose({ answers: { ...answers, [topic]: answer } })}
      />
    </View>
  );
}

function Problem({ draft: { table, preview, stale } }: { draft: ListDraft }): ReactNode {
  const words = useWords();
  const { listImport } = words;
  if (table?.refusal) {
    const message = refusalText(table.refusal, words);
    return <Banner tint="danger" icon={CircleAlert} title={listImport.refused} message={message} />;
  }
  if (table?.inferred) return <Banner tint="warn" icon={CircleAlert} {...listImport.noHeadings} />;
  if (!table || stale || preview.data?.patients.length !== 0) return null;
  return <Banner tint="warn" icon={CircleAlert} {...listImport.nobody} />;
}

/** What stands between a list and its import: which sheet, a refusal, or dates that read two ways. */
export function ListQuestions({ draft }: { draft: ListDraft }): ReactNode {
  const { listImport, direction } = useWords();
  const { source, setSource, tables, table } = draft;
  const hiddenSheets = joinFields(table?.hiddenSheets ?? [], direction);
  return (
    <>
      {tables.length > 1 && (
        <Field label={listImport.sheet}>
          <Choices
            label={listImport.sheet}
            options={tables.map(({ sheet = '' }, value) => ({ value, label: sheet }))}
            value={tables.findIndex(({ sheet }) => sheet === table?.sheet)}
            onChange={(sheet) => setSource(source, sheet)}
          />
        </Field>
      )}
      {!!hiddenSheets && (
        <Banner
          tint="warn"
          icon={EyeOff}
          title={listImport.hiddenSheets.title(hiddenSheets)}
          message={listImport.hiddenSheets.message}
        />
      )}
      <Problem draft={draft} />
      <DateQuestion draft={draft} topic="order" />
      <DateQuestion draft={draft} topic="century" />
    </>
  );
}
