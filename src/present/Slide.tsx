import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePatientFollowUps } from '@/follow-ups/use-follow-ups';
import { useNotes } from '@/notes/use-notes';
import { usePatient } from '@/patients/use-patient';
import { classes } from '@/ui/classes';
import { useBottomClearance } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { SlideHeading } from './SlideHeading';
import { Flags, LatestNote, PendingFollowUps, Problems } from './SlideSections';
import { useStage } from './use-stage';

export const Slide = memo(function Slide({ patientId, current }: { patientId: string; current: boolean }): ReactNode {
  // Reads finish in order, so with the record last the slide arrives whole.
  const notes = useNotes(patientId);
  const followUps = usePatientFollowUps(patientId);
  const record = usePatient(patientId);
  const { tablet, landscape } = useStage();
  const paddingBottom = useBottomClearance();
  const [margin, gap] = tablet ? ['px-10', 'gap-4'] : ['px-gutter', 'gap-2.5'];
  const column = classes(gap, landscape && 'flex-1');
  const pending = <Loaded query={followUps}>{(items) => <PendingFollowUps items={items} />}</Loaded>;

  return (
    <Loaded query={record}>
      {(patient) => (
        <View testID={current ? 'slide' : 'neighbour-slide'} className="flex-1">
          <View className={classes(margin, tablet ? 'py-6' : 'py-3')}>
            <SlideHeading patient={patient} />
          </View>
          <ScrollView tabIndex={0}>
            <View className={classes(margin, gap, landscape && 'flex-row')} style={{ paddingBottom }}>
              <View className={column}>
                <Flags patient={patient} />
                <Problems patient={patient} />
                {landscape && pending}
              </View>
              <View className={column}>
                <Loaded query={notes}>{(all) => <LatestNote notes={all} />}</Loaded>
                {!landscape && pending}
              </View>
            </View>
          </ScrollView>
        </View>
      )}
    </Loaded>
  );
});
