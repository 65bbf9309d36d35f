import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useEffect, useMemo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { AddFollowUpButton } from '@/follow-ups/AddFollowUpButton';
import { useWords } from '@/i18n/use-words';
import { NewNoteButton } from '@/notes/NewNoteButton';
import { Button, IconButton } from '@/ui/Button';
import { Pager } from '@/ui/Pager';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { PageBar } from '../page/PageBar';
import { PatientPage } from '../page/PatientPage';
import { useReadPagesAhead } from '../page/use-page-content';
import type { Roster } from '../roster';
import { useTick } from '../use-seen';
import { showEndOfRound } from './round-actions';

export interface PagerProps {
  roster: Roster;
  order: readonly string[];
  currentId: string;
  /** Leaves the pages out, and keeps what surrounds them. */
  blank: boolean;
  /** Where a screen reader starts. */
  startRef: Ref<View>;
  seenIds: ReadonlySet<string>;
  width: number;
  onTurn(id: string): void;
  /** Absent where the list is already in view. */
  onClose?(): void;
}

export const PatientPager = memo(function PatientPager({
  roster,
  order,
  currentId,
  blank,
  startRef,
  seenIds,
  width,
  onTurn,
  onClose,
}: PagerProps): ReactNode {
  const words = useWords();
  const { page } = words.patients;
  const tick = useTick();
  const entries = useMemo(() => new Map(roster.entries.map((entry) => [entry.id, entry])), [roster.entries]);
  const current = entries.get(currentId)!;
  const index = order.indexOf(currentId);
  const [previousId, nextId] = [order[index - 1], order[index + 1]];
  const lastUnseen = !seenIds.has(currentId) && seenIds.size === order.length - 1;
  const onwardId = lastUnseen ? undefined : nextId;

  const readPagesAhead = useReadPagesAhead();
  useEffect(
    () => void readPagesAhead([nextId, previousId].filter((id) => id !== undefined)),
    [readPagesAhead, nextId, previousId],
  );

  async function tickAndTurn(): Promise<void> {
    if (onwardId) onTurn(onwardId);
    await tick(current, true);
    if (onwardId) return;
    const unseen = order.filter((id) => id !== currentId && !seenIds.has(id)).map((id) => entries.get(id)!);
    await showEndOfRound(unseen, onTurn, onClose);
  }

  return (
    <>
      <PageBar patient={current} onBack={onClose}>
        <IconButton
          repeatable
          look="quiet"
          icon={ChevronLeft}
          mirrored
          label={page.previous}
          disabled={!previousId}
          onPress={() => previousId && onTurn(previousId)}
        />
        <View ref={startRef} accessible tabIndex={-1} className="shrink">
          <Text variant="label" tone="accent-ink" align="center" numberOfLines={1}>
            {roster.area.name}
          </Text>
          <Text testID="page-position" variant="caption" tone="soft" align="center">
            {page.position(index + 1, order.length)}
          </Text>
        </View>
        <IconButton
          repeatable
          look="quiet"
          icon={ChevronRight}
          mirrored
          label={page.next}
          disabled={!nextId}
          onPress={() => nextId && onTurn(nextId)}
        />
      </PageBar>
      <Pager
        ids={order}
        currentId={currentId}
        onTurn={onTurn}
        onSwipeBack={onClose}
        width={width}
        renderPage={(id, shown) =>
          !blank && <PatientPage patientId={id} entry={entries.get(id)} seen={seenIds.has(id)} current={shown} />
        }
      />
      <ScreenFooter>
        <NewNoteButton patientId={currentId} />
        <AddFollowUpButton patient={current} />
        <Button
          testID="seen-next"
          icon={Check}
          label={onwardId ? page.seenNext : page.seenLast}
          onPress={tickAndTurn}
          className="grow-[3]"
        />
      </ScreenFooter>
    </>
  );
});
