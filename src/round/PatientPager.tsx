import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddFollowUpButton } from '@/follow-ups/AddFollowUpButton';
import { useWords } from '@/i18n/use-words';
import { NewNoteButton } from '@/notes/NewNoteButton';
import type { PatientFilter } from '@/patients/list-scope';
import type { RosterEntry } from '@/patients/roster';
import { useTick } from '@/patients/use-seen';
import { Button, IconButton } from '@/ui/Button';
import { useFooterMeasure } from '@/ui/overlays/footer-heights';
import { useOverlayFocus } from '@/ui/overlays/use-overlay-focus';
import { Pager } from '@/ui/pager/Pager';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { PageBar } from './page/PageBar';
import { PatientPage } from './page/PatientPage';
import { SectionBar } from './page/SectionBar';
import { useReadPagesAhead } from './page/use-page-content';
import { useSectionInView } from './page/use-section-scroll';
import type { PageSpot } from './round-start';

interface Props {
  current: RosterEntry;
  round: PatientFilter & { areaId: string };
  areaName: string;
  entries: ReadonlyMap<string, RosterEntry>;
  order: readonly string[];
  seenIds: ReadonlySet<string>;
  width: number;
  /** Where the current page opens. */
  spot?: PageSpot;
  onTurn(id: string): void;
  onEnd(unseen: RosterEntry[]): Promise<void>;
  /** Absent where the list is already in view. */
  onClose?(): void;
  onDeleted?(): void;
}

export function PatientPager({
  current,
  round,
  areaName,
  entries,
  order,
  seenIds,
  width,
  spot,
  onTurn,
  onEnd,
  onClose,
  onDeleted,
}: Props): ReactNode {
  const words = useWords();
  const { page } = words.patients;
  const tick = useTick();
  const inView = useSectionInView();
  const start = useOverlayFocus(!!onClose);
  const currentId = current.id;
  const index = order.indexOf(currentId);
  const [previousId, nextId] = [order[index - 1], order[index + 1]];
  const unseenIds = order.filter((id) => id !== currentId && !seenIds.has(id));
  const lastUnseen = !seenIds.has(currentId) && unseenIds.length === 0;
  const onwardId = lastUnseen ? undefined : nextId;

  const readPagesAhead = useReadPagesAhead();
  useEffect(
    () => void readPagesAhead([nextId, previousId].filter((id) => id !== undefined)),
    [readPagesAhead, nextId, previousId],
  );

  async function tickAndTurn(): Promise<void> {
    if (onwardId) onTurn(onwardId);
    await tick(current, true);
    if (!onwardId) await onEnd(unseenIds.map((id) => entries.get(id)!));
  }

  return (
    <>
      <PageBar patient={current} round={round} onBack={onClose} onDeleted={onDeleted}>
        <IconButton
          repeatable
          look="quiet"
          icon={ChevronLeft}
          mirrored
          label={page.previous}
          disabled={!previousId}
          onPress={() => previousId && onTurn(previousId)}
        />
        <View ref={start} accessible tabIndex={-1} className="shrink">
          <Text variant="label" tone="accent-ink" align="center" numberOfLines={1}>
            {areaName}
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
        width={width}
        renderPage={(id, shown) => (
          <PatientPage
            patientId={id}
            entry={entries.get(id)}
            seen={seenIds.has(id)}
            current={shown}
            inView={inView}
            spot={shown && spot?.section ? spot : undefined}
          />
        )}
      />
      <View onLayout={useFooterMeasure()}>
        <SectionBar inView={inView} />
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
      </View>
    </>
  );
}
