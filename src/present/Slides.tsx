import Presentation from 'lucide-react-native/icons/presentation';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { describeFilter, type PatientFilter } from '@/patients/list-scope';
import type { Roster } from '@/patients/roster';
import { listingOf, placeFrom } from '@/patients/round-place';
import { useRoundPlace } from '@/patients/use-round-place';
import { joinFields } from '@/text/direction';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Pager } from '@/ui/pager/Pager';
import { Slide } from './Slide';
import { RAIL_WIDTH, SlideControls } from './SlideControls';
import { useStage } from './use-stage';

interface Props {
  rosters: Roster[];
  areaId: string;
  filter: PatientFilter;
  firstId?: string;
  onClose(): void;
}

export function Slides({ rosters, areaId, filter, firstId, onClose }: Props): ReactNode {
  const words = useWords();
  const { tablet, landscape } = useStage();
  const { left, right } = useSafeAreaInsets();
  // A phone on its side has width to spare and no height.
  const rail = landscape && !tablet;
  const width = useWindowDimensions().width - 2 * Math.max(left, right) - (rail ? RAIL_WIDTH : 0);

  const listing = useMemo(() => listingOf(rosters, areaId), [rosters, areaId]);
  const { current, order, turnTo } = useRoundPlace(listing, () => placeFrom(listing, filter, firstId));

  if (!current) {
    return (
      <EmptyState alone icon={Presentation} {...words.present.empty}>
        <Button label={words.common.close} onPress={onClose} />
      </EmptyState>
    );
  }
  const areaName = rosters.find(({ area }) => area.id === current.areaId)!.area.name;
  return (
    <View className={rail ? 'flex-1 flex-row' : 'flex-1'}>
      <View className="flex-1">
        <Pager
          ids={order}
          currentId={current.id}
          onTurn={turnTo}
          width={width}
          renderPage={(id, shown) => <Slide patientId={id} current={shown} />}
        />
      </View>
      <SlideControls
        rail={rail}
        scope={joinFields([areaName, ...describeFilter(filter, [current], words)], words.direction)}
        filter={filter}
        order={order}
        patient={current}
        onTurn={turnTo}
        onClose={onClose}
      />
    </View>
  );
}
