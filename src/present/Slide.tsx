import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isOpen } from '@/follow-ups/follow-up-reading';
import { usePageContent } from '@/round/page/use-page-content';
import { classes } from '@/ui/classes';
import { useBottomClearance } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { SlideHeading } from './SlideHeading';
import { Flags, LatestNote, PendingFollowUps, Problems, Results, Safety } from './SlideSections';
import { useStage } from './use-stage';

export const Slide = memo(function Slide({ patientId, current }: { patientId: string; current: boolean }): ReactNode {
  const content = usePageContent(patientId);
  const { tablet, landscape } = useStage();
  const paddingBottom = useBottomClearance();
  const [margin, gap] = tablet ? ['px-10', 'gap-4'] : ['px-gutter', 'gap-2.5'];
  const column = classes(gap, landscape && 'flex-1');

  return (
    <Loaded query={content}>
      {({ patient, notes, followUps, results }) => (
        <View testID={current ? 'slide' : 'neighbour-slide'} className="flex-1">
          <View className={classes(margin, tablet ? 'py-6' : 'py-3')}>
            <SlideHeading patient={patient} />
          </View>
          <ScrollView tabIndex={0}>
            <View className={classes(margin, gap, landscape && 'flex-row')} style={{ paddingBottom }}>
              <View className={column}>
                <Flags patient={patient} />
                <Safety patient={patient} />
                <Problems patient={patient} />
                {landscape && <PendingFollowUps items={followUps.current.filter(isOpen)} />}
              </View>
              <View className={column}>
                <LatestNote latest={notes.newest[0]} />
                {results.length > 0 && <Results patient={patient} results={results} />}
                {!landscape && <PendingFollowUps items={followUps.current.filter(isOpen)} />}
              </View>
            </View>
          </ScrollView>
        </View>
      )}
    </Loaded>
  );
});
