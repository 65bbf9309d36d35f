import { endOfMinute } from 'date-fns/endOfMinute';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDrafts } from '@/autosave/use-drafts';
import { HANDOVER_FIELDS } from '@/db/schema';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { EarlierVersionsOf } from '@/earlier-versions/EarlierVersionsButton';
import { useWords } from '@/i18n/use-words';
import { useRecentEvents } from '@/notes/use-recent-events';
import { bedAndName } from '@/patients/describe';
import { flagGroup } from '@/patients/order';
import type { RosterEntry } from '@/patients/roster';
import { isBlank } from '@/text/typed-text';
import { useMinute } from '@/time/use-now';
import { Button, IconButton } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { classes } from '@/ui/classes';
import { Loaded } from '@/ui/Loaded';
import { BlockHeading } from './BlockHeading';
import { blockFieldsOf, handoverBlocks, type Block, type HandoverField } from './blocks';
import { missingEvents } from './event-notes';
import { askToRegenerate, insertEvents } from './handover-actions';
import { readBlockRows } from './handover-queries';
import { SeverityField } from './SeverityField';
import { WrittenFieldView } from './WrittenFieldView';

interface Props {
  listed: RosterEntry;
  wide: boolean;
}

/** Each block reads its own patient, so opening a handover costs the same however long the list is. */
export const BlockCard = memo(function BlockCard({ listed, wide }: Props): ReactNode {
  const words = useWords();
  const { id } = listed;
  // An edit grows old while it is on screen, and one that was made within this minute isn't in the future.
  const now = endOfMinute(useMinute());
  const query = useLiveQuery({
    key: ['handover', id],
    read: (reader) => readBlockRows(reader, id),
    select: (rows) => handoverBlocks(rows, { words, now })[0] ?? null,
    topics: [`record:${id}`, `handover:${id}`, `notes:${id}`],
  });

  return (
    // A block that is loading holds about its own height. Otherwise the list would mount dozens to fill the screen.
    <View
      testID="handover-block"
      className={classes(
        CARD,
        'mb-2.5 overflow-hidden',
        query.isPending && (flagGroup(listed) < 2 ? 'h-[400px]' : 'h-40'),
      )}
    >
      <Loaded query={query}>
        {(block) => (
          <EarlierVersionsOf patient={listed}>
            <BlockBody block={block} listed={listed} wide={wide} />
          </EarlierVersionsOf>
        )}
      </Loaded>
    </View>
  );
});

function BlockBody({ block, listed, wide }: Props & { block: Block }): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const drafts = useDrafts();
  const { patient, entries } = block;
  const [first, second] = wide ? ['w-1/2', 'w-1/2 border-s border-line'] : [];
  const [unfolded, setUnfolded] = useState(false);
  const edited = blockFieldsOf(block).filter(({ state }) => state !== 'generated');
  const { value, generated } = entries.illnessSeverity;
  const stable = value === 'stable' && generated === 'stable';
  const folded = stable && !unfolded;
  // A field that has shown stays, or emptying an edit would fold it away under the caret.
  const [kept, keep] = useState<HandoverField[]>([]);
  const needed = [...edited, ...(isBlank(entries.actionList.value) ? [] : [entries.actionList])].map(
    ({ field }) => field,
  );
  if (needed.some((field) => !kept.includes(field))) keep([...kept, ...needed]);
  const shows = (field: HandoverField): boolean => !folded || kept.includes(field);
  const cells = HANDOVER_FIELDS.filter(shows);
  const events = missingEvents(entries.summary.value, useRecentEvents(patient.id), words);

  return (
    <View className={wide ? '-mt-px flex-row flex-wrap' : undefined}>
      <View className={classes('flex-row', first)}>
        <BlockHeading patient={patient} listed={listed} folded={!shows('summary')} />
        {stable && (
          <IconButton
            testID="handover-fold"
            look="quiet"
            icon={folded ? ChevronDown : ChevronUp}
            label={words.handover.allFields(bedAndName(patient, words))}
            aria-expanded={!folded}
            onPress={() => setUnfolded(folded)}
            className="absolute end-1.5 top-2.5"
          />
        )}
      </View>
      {cells.map((field, index) => (
        <View key={field} className={index % 2 ? first : second}>
          {field === 'illnessSeverity' ? (
            <SeverityField entry={entries[field]} />
          ) : (
            <WrittenFieldView entry={entries[field]} />
          )}
        </View>
      ))}
      {(events.length > 0 || (edited.length > 0 && !folded)) && (
        <View className="w-full flex-row flex-wrap justify-between border-t border-line">
          {events.length > 0 && (
            <Button
              small
              look="plain"
              icon={ListPlus}
              label={words.handover.insertEvents}
              onPress={() => insertEvents(notebook, drafts, [patient.id])}
            />
          )}
          {edited.length > 0 && !folded && (
            <Button
              small
              look="quiet"
              icon={RotateCcw}
              label={words.handover.regenerate.action}
              aria-label={words.handover.regenerate.onePatient(bedAndName(patient, words))}
              onPress={() => askToRegenerate(notebook, drafts, blockFieldsOf(block))}
            />
          )}
        </View>
      )}
    </View>
  );
}
