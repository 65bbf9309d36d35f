import { type ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { flagGroup } from '@/patients/order';
import { movePatient, type Roster } from '@/patients/roster';
import { Button } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { ReorderList } from '@/ui/lists/ReorderList';
import { useHardwareBack } from '@/ui/navigation';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function ReorderPatients({
  roster,
  startId,
  onDone,
}: {
  roster: Roster;
  startId?: string;
  onDone(): void;
}): ReactNode {
  const {
    patients: { flags, list },
    common,
  } = useWords();
  const notebook = useNotebook();
  useHardwareBack(true, onDone);
  const groups = [flags.unstable, flags.followFlag, list.sorts.round]
    .map((title, group) => ({
      key: String(group),
      title,
      items: roster.entries.filter((entry) => flagGroup(entry) === group),
    }))
    .filter(({ items }) => items.length > 0);
  return (
    <>
      <Header eyebrow={roster.area.name} title={list.reorder} onBack={onDone} />
      <Text variant="caption" tone="soft" className="px-gutter pb-1">
        {list.reorderHint}
      </Text>
      <ReorderList
        groups={groups}
        startId={startId}
        onMove={(id, passedId) => movePatient(notebook, id, passedId)}
        renderItem={({ bed, name }) => (
          <>
            <BedBadge bed={bed} />
            <Text weight="strong" className="flex-1">
              {name}
            </Text>
          </>
        )}
      />
      <ScreenFooter>
        <Button label={common.done} onPress={onDone} className="grow" />
      </ScreenFooter>
    </>
  );
}
