import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EarlierVersionsButton } from '@/backup/EarlierVersionsButton';
import { PatientFollowUps } from '@/follow-ups/PatientFollowUps';
import { useWords } from '@/i18n/use-words';
import { NotesSection } from '@/notes/NotesSection';
import { CARD } from '@/ui/Card';
import { Paragraphs } from '@/ui/Paragraphs';
import { RowGroup } from '@/ui/Rows';
import { Tag } from '@/ui/Tag';
import type { TextField } from '../fields';
import { LOOKALIKES, type RosterEntry } from '../roster';
import { FlagToggles } from './FlagToggles';
import { RecordField } from './RecordField';
import type { PageContent } from './use-page-content';

const LATER_SECTIONS = [
  'problems',
  'medications',
  'investigations',
  'procedures',
  'consultations',
  'hospitalCourse',
] as const;
/** Fields with no button of their own: the details, flag reasons, follow-ups and handover. */
const HEADER_FIELDS = [
  'name',
  'mrn',
  'bed',
  'dob',
  'diagnosis',
  'unstableReason',
  'followReason',
  'text',
  'summary',
  'actionList',
  'situationAwareness',
  'synthesis',
];
/** Keeps a couple of lines between the caret and the keyboard. */
const CARET_CLEARANCE = 56;

export const PageSections = memo(function PageSections({
  patient,
  notes,
  followUps,
  entry,
  opening,
}: Omit<PageContent, 'versions'> & { entry?: RosterEntry; opening?: boolean }): ReactNode {
  const words = useWords().patients;
  const { id, diagnosis, carriedOver, status } = patient;
  const lookalikes = LOOKALIKES.filter((kind) => entry?.[kind]);
  const field = (name: TextField): ReactNode => (
    <RecordField key={name} patientId={id} field={name} stored={patient[name]} carried={carriedOver.includes(name)} />
  );
  const Scroller = opening ? ScrollView : KeyboardAwareScrollView;

  return (
    <Scroller bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View className="gap-2.5 px-gutter pb-6">
        {lookalikes.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {lookalikes.map((kind) => (
              <Tag key={kind} icon={Users} label={words.lookalikes[kind]} />
            ))}
          </View>
        )}
        {!!diagnosis && (
          <View>
            <Paragraphs weight="strong">{diagnosis}</Paragraphs>
          </View>
        )}
        {status === 'active' && <FlagToggles patient={patient} />}
        <EarlierVersionsButton patientId={id} fields={HEADER_FIELDS} />
        <View className={`${CARD} flex-row overflow-hidden`}>
          <View className="flex-1 border-e border-line">{field('allergies')}</View>
          <View className="flex-1">{field('resusStatus')}</View>
        </View>
        {followUps.length > 0 && <PatientFollowUps items={followUps} />}
        <View className="mt-2">
          <RowGroup title={words.page.history}>
            {field('pmh')}
            {field('psh')}
          </RowGroup>
        </View>
        <NotesSection patientId={id} notes={notes} />
        {!opening &&
          LATER_SECTIONS.map((name) => (
            <View key={name} className={`${CARD} overflow-hidden`}>
              {field(name)}
            </View>
          ))}
      </View>
    </Scroller>
  );
});
