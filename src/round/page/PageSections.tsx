import { useIsFocused } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { WRITTEN_FIELDS } from '@/db/schema';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { PatientFollowUps } from '@/follow-ups/PatientFollowUps';
import { NotesSection } from '@/notes/NotesSection';
import type { RosterEntry } from '@/patients/roster';
import { FLAG_REASONS, SAFETY_FIELDS, type TextField } from '@/tables/patient-fields';
import { CARD } from '@/ui/Card';
import { CARET_CLEARANCE } from '@/ui/layout';
import type { PageSpot } from '../round-start';
import { FlagToggles } from './FlagToggles';
import { Investigations } from './Investigations';
import { fieldOf, RecordField } from './RecordField';
import { StayFacts } from './StayFacts';
import type { PageContent } from './use-page-content';
import { LATER_SECTIONS, PAGE_SECTIONS, useSectionScroll, type SectionInView } from './use-section-scroll';

/** Fields with no button of their own: the details, flag reasons, follow-ups, results and handover. */
const HEADER_FIELDS = [
  'name',
  'mrn',
  'bed',
  'dob',
  'diagnosis',
  'labels',
  ...Object.values(FLAG_REASONS),
  'text',
  'value',
  ...WRITTEN_FIELDS,
];
/** Two of these fit side by side on a tablet's page, and one on a phone's. */
const COLUMN = `${CARD} min-w-[45%] max-w-full grow basis-[290px] overflow-hidden`;
const ROW = 'border-t border-line';
/** Where a field that is no section of its own is found. */
const SECTION_OF: Partial<Record<string, string>> = { pmh: 'history', psh: 'history' };

interface Props extends PageContent {
  entry?: RosterEntry;
  inView: SectionInView;
  spot?: PageSpot;
}

export const PageSections = memo(function PageSections({
  patient,
  notes,
  followUps,
  results,
  entry,
  inView,
  spot,
}: Props): ReactNode {
  const { id, status } = patient;
  const { scroller, anchor, show, reveal } = useSectionScroll(id, inView);
  const { section, itemId } = spot ?? {};

  const [laidOut, setLaidOut] = useState(!section && inView.getState().section === 'history');
  useEffect(() => {
    const start =
      section === 'notes' && itemId ? 'wanted' : (SECTION_OF[section ?? ''] ?? section ?? inView.getState().section);
    if (!laidOut || (!section && start === 'history')) return;
    void show(start);
    const opened = PAGE_SECTIONS.find((each) => each === section);
    if (opened) inView.setState({ section: opened, scrolledOn: id });
  }, [id, laidOut, section, itemId, inView, show]);

  // A note that has just been written is shown once its editor has gone.
  const focused = useIsFocused();
  const newestId = notes.newest[0]?.id;
  const knownId = useRef(newestId);
  useEffect(() => {
    if (!focused || knownId.current === newestId) return;
    knownId.current = newestId;
    void reveal('notes');
  }, [focused, newestId, reveal]);

  const field = (name: TextField, className?: string): ReactNode => (
    <RecordField key={name} {...fieldOf(patient, name)} className={className} />
  );
  return (
    <KeyboardAwareScrollView {...scroller} bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View
        ref={anchor('content')}
        collapsable={false}
        onLayout={laidOut ? undefined : () => setLaidOut(true)}
        className="flex-row flex-wrap items-start gap-x-2.5 gap-y-1.5 px-gutter pb-6"
      >
        <StayFacts patient={patient} lookalikes={entry?.lookalikes ?? []} />
        {status === 'active' && <FlagToggles patient={patient} />}
        <View className={COLUMN}>
          {/* The card clips whichever hairline isn't between the two. */}
          <View className="-ms-px -mt-px flex-row flex-wrap">
            {SAFETY_FIELDS.map((name) => field(name, 'min-w-[40%] max-w-full grow border-s border-t border-line'))}
          </View>
          <EarlierVersionsButton patientId={id} fields={HEADER_FIELDS} />
          <PatientFollowUps
            patientId={id}
            followUps={followUps}
            discharged={status !== 'active'}
            wantedId={section === 'followUps' ? itemId : undefined}
          />
          <RecordField ref={anchor('history')} {...fieldOf(patient, 'pmh')} className={ROW} />
          {field('psh', ROW)}
          <View ref={anchor('notes')} collapsable={false}>
            <NotesSection
              patientId={id}
              notes={notes}
              wanted={
                section === 'notes' && itemId
                  ? { id: itemId, ref: anchor('wanted'), onLayout: () => show('wanted') }
                  : undefined
              }
            />
          </View>
        </View>
        <View className={COLUMN}>
          {LATER_SECTIONS.map((name, index) =>
            name === 'investigations' ? (
              <Investigations key={name} ref={anchor(name)} patient={patient} results={results} />
            ) : (
              <RecordField
                key={name}
                ref={anchor(name)}
                {...fieldOf(patient, name)}
                className={index > 0 ? ROW : undefined}
              />
            ),
          )}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
});
