import { useState, type ReactNode } from 'react';
import type { Area } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { RowGroup, TickRow } from '@/ui/lists/Rows';

interface Props {
  areas: readonly Area[];
  initialIds: readonly string[];
  onChange(ids: string[]): void;
  onDone(): void;
}

/** A sheet's content. Each tick applies at once, so closing the sheet in any way keeps it. */
export function AreaPicker({ areas, initialIds, onChange, onDone }: Props): ReactNode {
  const { done } = useWords().common;
  const [chosenIds, setChosenIds] = useState(initialIds);

  function toggle(toggledId: string): void {
    const ids = areas.map(({ id }) => id).filter((id) => chosenIds.includes(id) !== (id === toggledId));
    setChosenIds(ids);
    onChange(ids);
  }

  return (
    <>
      <RowGroup>
        {areas.map(({ id, name }) => (
          <TickRow key={id} label={name} checked={chosenIds.includes(id)} onPress={() => toggle(id)} />
        ))}
      </RowGroup>
      <Button label={done} onPress={onDone} />
    </>
  );
}
