import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Hospital from 'lucide-react-native/icons/hospital';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { moveArea, readAreaProgress, type AreaProgress } from '@/areas/area-queries';
import { BackupNudge } from '@/backup/BackupNudge';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { LockNowButton } from '@/lock/LockNowButton';
import { useReadListsAhead } from '@/patients/use-seen';
import { noonOn } from '@/time/calendar';
import { useToday } from '@/time/use-now';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { ReorderList } from '@/ui/lists/ReorderList';
import { RowGroup } from '@/ui/lists/Rows';
import { Loaded } from '@/ui/Loaded';
import { useHardwareBack } from '@/ui/navigation';
import { openMenu } from '@/ui/overlays/menu';
import { Rise } from '@/ui/Rise';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { askAreaName, askToDeleteArea } from './area-actions';
import { AllPatientsRow, AreaRow } from './AreaRow';

export function AreasScreen(): ReactNode {
  const words = useWords();
  const notebook = useNotebook();

  const today = useToday();
  const query = useLiveQuery({ key: ['area-progress'], read: readAreaProgress, topics: ['roster', 'ticks'] });
  const [reordering, setReordering] = useState(false);
  useReadListsAhead(query.isSuccess);
  useHardwareBack(reordering, () => setReordering(false));
  const add = (): Promise<void> => askAreaName(notebook);

  const showOptions = (area: AreaProgress, canReorder: boolean): Promise<void> =>
    openMenu({
      title: area.name,
      actions: [
        { label: words.areas.rename, icon: Pencil, run: () => askAreaName(notebook, area) },
        canReorder && { label: words.areas.reorder, icon: ArrowUpDown, run: () => setReordering(true) },
        { label: words.areas.delete, icon: Trash, danger: true, run: () => askToDeleteArea(notebook, area) },
      ],
    });

  function content(areas: AreaProgress[]): ReactNode {
    if (reordering) {
      return (
        <ReorderList
          underTabs
          groups={[{ key: 'areas', items: areas }]}
          renderItem={({ name }) => (
            <Text variant="row" className="shrink ps-2">
              {name}
            </Text>
          )}
          onMove={(id, passedId) => moveArea(notebook, id, passedId)}
        />
      );
    }
    return (
      <ScreenBody underTabs>
        {areas.length === 0 ? (
          <EmptyState icon={Hospital} {...words.areas.empty}>
            <Button icon={Plus} label={words.areas.add} onPress={add} />
          </EmptyState>
        ) : (
          <>
            <Rise>
              <View className="gap-2.5">
                <RowGroup>
                  <AllPatientsRow areas={areas} />
                </RowGroup>
                <RowGroup>
                  {areas.map((area) => (
                    <AreaRow key={area.id} area={area} onOptions={() => showOptions(area, areas.length > 1)} />
                  ))}
                </RowGroup>
              </View>
            </Rise>
            <BackupNudge />
            <Button
              small
              look="quiet"
              icon={Archive}
              label={words.patients.discharge.listTitle}
              onPress={() => router.push('/discharged')}
              className="self-center"
            />
          </>
        )}
      </ScreenBody>
    );
  }

  const action = reordering ? (
    <Button small label={words.common.done} onPress={() => setReordering(false)} />
  ) : (
    <>
      <LockNowButton round />
      {!!query.data?.length && <IconButton look="primary" icon={Plus} label={words.areas.add} onPress={add} />}
    </>
  );
  return (
    <Screen>
      <Header eyebrow={words.dates.longDay(noonOn(today))} title={words.areas.title} actions={action} />
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}
