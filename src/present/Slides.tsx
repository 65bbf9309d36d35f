import Presentation from 'lucide-react-native/icons/presentation';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { sortPatients } from '@/patients/order';
import type { Roster } from '@/patients/roster';
import { followList, type RoundPlace } from '@/patients/round/round-place';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Pager } from '@/ui/Pager';
import { useAnnouncement } from '@/ui/use-announcement';
import { Slide } from './Slide';
import { RAIL_WIDTH, SlideControls } from './SlideControls';
import { useStage } from './use-stage';

interface Props {
  roster: Roster;
  firstId?: string;
  onClose(): void;
}

export function Slides({ roster: { area, entries }, firstId, onClose }: Props): ReactNode {
  const words = useWords();
  const { tablet, landscape } = useStage();
  const { left, right } = useSafeAreaInsets();
  // A phone on its side has width to spare and no height.
  const rail = landscape && !tablet;
  const width = useWindowDimensions().width - 2 * Math.max(left, right) - (rail ? RAIL_WIDTH : 0);

  const listed = useMemo(() => sortPatients(entries, area.sort).map(({ id }) => id), [entries, area.sort]);
  const [turnedTo, setTurnedTo] = useState<RoundPlace | null>(() => {
    const currentId = listed.find((id) => id === firstId) ?? listed[0];
    return currentId ? { sort: area.sort, order: listed, currentId } : null;
  });
  const place = useMemo(() => turnedTo && followList(turnedTo, area.sort, listed), [turnedTo, area.sort, listed]);
  const shown = entries.find(({ id }) => id === place?.currentId);
  useAnnouncement(shown && bedAndName(shown, words));

  if (!place) {
    return (
      <EmptyState alone icon={Presentation} {...words.present.empty}>
        <Button label={words.common.close} onPress={onClose} />
      </EmptyState>
    );
  }
  const turn = (currentId: string): void => setTurnedTo({ ...place, currentId });
  return (
    <View className={rail ? 'flex-1 flex-row' : 'flex-1'}>
      <View className="flex-1">
        <Pager
          ids={place.order}
          currentId={place.currentId}
          onTurn={turn}
          width={width}
          renderPage={(id, current) => <Slide patientId={id} current={current} />}
        />
      </View>
      <SlideControls rail={rail} areaName={area.name} place={place} onTurn={turn} onClose={onClose} />
    </View>
  );
}
