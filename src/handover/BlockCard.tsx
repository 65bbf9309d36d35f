import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDrafts } from '@/autosave/use-drafts';
import { WRITTEN_FIELDS } from '@/db/schema';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { EarlierVersionsOf } from '@/earlier-versions/EarlierVersionsButton';
import { readEarlierVersions } from '@/earlier-versions/version-queries';
import { useMinute } from '@/follow-ups/use-follow-ups';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import type { RosterEntry } from '@/patients/roster';
import { usePorts } from '@/ports/use-ports';
import { IconButton } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { classes } from '@/ui/classes';
import { Loaded } from '@/ui/Loaded';
import { BlockHeading } from './BlockHeading';
import { blockFieldsOf, handoverBlocks, type Block } from './blocks';
import { askToRegenerate } from './handover-actions';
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
  const { clock } = usePorts();
  // An edit grows old while it is on screen.
  useMinute();
  const query = useLiveQuery({
    key: ['handover', id],
    read: (reader) => readBlockRows(reader, id),
    select: (rows) => handoverBlocks(rows, { words, now: clock.now() })[0] ?? null,
    topics: [`record:${id}`, `handover:${id}`],
  });
  // Only an import or a deletion changes them, and those refresh every read.
  const { data: versions = [] } = useLiveQuery({
    key: ['earlier-versions', id],
    read: (reader) => readEarlierVersions(reader, [id]),
    topics: [],
  });
  return (
    // A block that is loading holds about its own height. Otherwise the list would mount dozens to fill the screen.
    <View testID="handover-block" className={classes(CARD, 'mb-2.5 overflow-hidden', query.isPending && 'h-[400px]')}>
      <Loaded query={query}>
        {(block) => (
          <EarlierVersionsOf patient={listed} versions={versions}>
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
  return (
    <View className={wide ? '-mt-px flex-row flex-wrap' : undefined}>
      <View className={classes('flex-row', first)}>
        <BlockHeading patient={patient} listed={listed} />
        {blockFieldsOf(block).some(({ state }) => state !== 'generated') && (
          <IconButton
            look="quiet"
            icon={RotateCcw}
            label={words.handover.regenerate.onePatient(bedAndName(patient, words))}
            onPress={() => askToRegenerate(notebook, drafts, blockFieldsOf(block))}
            className="absolute end-2 top-3.5"
          />
        )}
      </View>
      <View className={second}>
        <SeverityField entry={entries.illnessSeverity} />
      </View>
      {WRITTEN_FIELDS.map((field, index) => (
        <View key={field} className={index % 2 ? second : first}>
          <WrittenFieldView entry={entries[field]} />
        </View>
      ))}
    </View>
  );
}
