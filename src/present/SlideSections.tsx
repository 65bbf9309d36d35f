import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shownFacts } from '@/follow-ups/describe-follow-up';
import { isOverdue } from '@/follow-ups/due';
import type { ShownFollowUp } from '@/follow-ups/follow-up-reading';
import { useWords } from '@/i18n/use-words';
import type { ReadNote } from '@/notes/note-queries';
import { noteHeading, ownPassages } from '@/notes/note-reading';
import { flagLines, safetyText } from '@/patients/describe';
import { FLAG_LOOKS } from '@/patients/flag-looks';
import type { PatientRecord } from '@/patients/use-patient';
import { LatestResults } from '@/results/LatestResults';
import type { OpenRecord } from '@/round/page/use-page-content';
import { SAFETY_FIELDS } from '@/tables/patient-fields';
import { joinFields, type Direction } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { useMinute, useToday } from '@/time/use-now';
import { CARD } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Paragraphs } from '@/ui/Paragraphs';
import { TINTS } from '@/ui/Tag';
import { Text, type TextProps } from '@/ui/Text';
import { useStage } from './use-stage';

type Wording = Pick<TextProps, 'tone' | 'weight' | 'testID'> & { children: string };

function Large(text: Wording & { continuing?: Direction }): ReactNode {
  return <Paragraphs variant={useStage().type.text} weight="regular" className="max-w-full" {...text} />;
}

function Aside(text: Wording): ReactNode {
  return <Text variant={useStage().type.label} weight="regular" tone="soft" {...text} />;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { type, tablet } = useStage();
  return (
    <View className={`${CARD} ${tablet ? 'gap-2.5 p-6' : 'gap-1.5 px-card py-3.5'}`}>
      <Text level={2} variant={type.label} tone="accent-ink">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Flags({ patient }: { patient: PatientRecord }): ReactNode {
  const words = useWords();
  const { type, tablet } = useStage();
  return flagLines(patient, useToday(), words).map(({ flag, text }) => {
    const { tint, icon } = FLAG_LOOKS[flag];
    const [surface, tone] = TINTS[tint];
    return (
      <View
        key={flag}
        className={`flex-row items-center gap-3 rounded-card ${surface} ${tablet ? 'px-6 py-4' : 'px-card py-3'}`}
      >
        <Icon glyph={icon} tone={tone} size={tablet ? 32 : 24} />
        <Text variant={type.text} weight="strong" tone={tone} className="flex-1">
          {text}
        </Text>
      </View>
    );
  });
}

export function Safety({ patient }: { patient: PatientRecord }): ReactNode {
  const words = useWords();
  const { type, tablet } = useStage();
  return (
    <View className={`${CARD} flex-row flex-wrap gap-x-6 gap-y-1 ${tablet ? 'px-6 py-4' : 'px-card py-2.5'}`}>
      {SAFETY_FIELDS.map((field) => (
        <View key={field} className="max-w-full grow">
          <Text variant={tablet ? 'heading' : 'label'} tone="accent-ink">
            {words.patients.fields[field]}
          </Text>
          <Paragraphs variant={type.label} align="start">
            {safetyText(patient, field, words)}
          </Paragraphs>
        </View>
      ))}
    </View>
  );
}

export function Results({ patient, results }: Omit<OpenRecord, 'followUps'>): ReactNode {
  const { type } = useStage();
  return (
    <Section title={useWords().results.latest}>
      <LatestResults patient={patient} results={results} variant={type.label} />
    </Section>
  );
}

export function Problems({ patient: { diagnosis, problems, carriedOver } }: { patient: PatientRecord }): ReactNode {
  const { patients, present } = useWords();
  const listed = !isBlank(problems);
  return (
    <Section title={patients.fields.problems}>
      {!!diagnosis && diagnosis !== problems.trim() && <Large weight="strong">{diagnosis}</Large>}
      {listed && carriedOver.includes('problems') && (
        <Aside tone="warn" weight="strong">
          {patients.fromLastAdmission}
        </Aside>
      )}
      {listed && <Large>{problems.trim()}</Large>}
      {!listed && !diagnosis && <Large tone="faint">{present.noProblems}</Large>}
    </Section>
  );
}

export function LatestNote({ latest }: { latest: ReadNote | undefined }): ReactNode {
  const words = useWords();
  const today = useToday();
  const passages = useMemo(() => (latest ? ownPassages(latest, words.direction) : []), [latest, words]);
  const mixed = passages.some(({ carried }) => carried);
  return (
    <Section title={words.present.latestNote}>
      {latest ? <Aside>{noteHeading(latest, today, words)}</Aside> : <Large tone="faint">{words.present.noNote}</Large>}
      <View testID="slide-note">
        {passages.map(({ text, carried, continuing }, index) => (
          <Large
            key={index}
            testID={carried ? 'slide-carried-lines' : 'slide-new-lines'}
            continuing={continuing}
            tone={carried ? 'soft' : 'ink'}
            weight={mixed && !carried ? 'heavy' : 'regular'}
          >
            {text}
          </Large>
        ))}
      </View>
      {mixed && (
        <Text variant="label" weight="regular" tone="soft">
          {words.present.newLines}
        </Text>
      )}
    </Section>
  );
}

export function PendingFollowUps({ items }: { items: ShownFollowUp[] }): ReactNode {
  const words = useWords();
  const now = useMinute();
  return (
    <Section title={words.present.followUps}>
      {items.length === 0 && <Large tone="faint">{words.present.noFollowUps}</Large>}
      {items.map((item) => {
        const { id, text, dueAt } = item;
        const due = joinFields(shownFacts(item, now, words), words.direction);
        return (
          <View key={id} className="items-start pb-1">
            <Large>{text}</Large>
            {!!due && <Aside {...(isOverdue(dueAt, now) && { tone: 'danger', weight: 'strong' })}>{due}</Aside>}
          </View>
        );
      })}
    </Section>
  );
}
