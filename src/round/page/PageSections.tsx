import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { PatientFollowUps } from '@/follow-ups/PatientFollowUps';
import { useWords } from '@/i18n/use-words';
import { NotesSection } from '@/notes/NotesSection';
import { LookalikeTags } from '@/patients/LookalikeTags';
import type { RosterEntry } from '@/patients/roster';
import { SAFETY_FIELDS, type TextField } from '@/tables/patient-fields';
import { CARD } from '@/ui/Card';
import { CARET_CLEARANCE } from '@/ui/layout';
import { SectionLabel } from '@/ui/lists/Rows';
import { Paragraphs } from '@/ui/Paragraphs';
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
/** Two of these fit side by side on a tablet's page, and one on a phone's. */
const TABLET_COLUMN = 'min-w-[45%] basis-[290px]';

export const PageSections = memo(function PageSections({
  patient,
  notes,
  followUps,
  entry,
}: Omit<PageContent, 'versions'> & { entry?: RosterEntry }): ReactNode {
  const words = useWords().patients;
  // What lies below the history is mostly off screen, so it follows a moment later.
  const whole = useDeferredValue(true, false);
  const { id, diagnosis, carriedOver, status } = patient;
  const lookalikes = entry?.lookalikes ?? [];
  const field = (name: TextField): ReactNode => (
    <RecordField key={name} patientId={id} field={name} stored={patient[name]} carried={carriedOver.includes(name)} />
  );
  /** Two fields in one card, side by side where they fit. The card clips whichever hairline isn't between them. */
  const pair = (names: readonly TextField[], width: string): ReactNode => (
    <View className={`${CARD} overflow-hidden`}>
      <View className="-ms-px -mt-px flex-row flex-wrap">
        {names.map((name) => (
          <View key={name} className={`max-w-full grow border-s border-t border-line ${width}`}>
            {field(name)}
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <KeyboardAwareScrollView bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View className="gap-2.5 px-gutter pb-6">
        {lookalikes.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            <LookalikeTags kinds={lookalikes} />
          </View>
        )}
        {!!diagnosis && (
          <View>
            <Paragraphs weight="strong" align="start">
              {diagnosis}
            </Paragraphs>
          </View>
        )}
        {status === 'active' && <FlagToggles patient={patient} />}
        <EarlierVersionsButton patientId={id} fields={HEADER_FIELDS} />
        {pair(SAFETY_FIELDS, 'min-w-[45%]')}
        {followUps.length > 0 && <PatientFollowUps items={followUps} />}
        <View className="mt-2 gap-2">
          <SectionLabel>{words.page.history}</SectionLabel>
          {pair(['pmh', 'psh'], TABLET_COLUMN)}
        </View>
        {whole && <NotesSection patientId={id} notes={notes} />}
        <View className="flex-row flex-wrap gap-2.5">
          {whole &&
            LATER_SECTIONS.map((name) => (
              <View key={name} className={`${CARD} max-w-full grow overflow-hidden ${TABLET_COLUMN}`}>
                {field(name)}
              </View>
            ))}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
});
