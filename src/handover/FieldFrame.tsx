import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { SaveStatusLabel } from '@/autosave/SaveStatusLabel';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { Text } from '@/ui/Text';
import type { BlockField } from './blocks';
import { keepEdits } from './edits';
import { askToRegenerate, draftKeyOf } from './handover-actions';
import { OutdatedNotice, SetAsideNotice } from './Outdated';

export function FieldHeading({ entry, active }: { entry: BlockField; active?: boolean }): ReactNode {
  const { handover, direction } = useWords();
  return (
    <View className="mb-0.5 flex-row flex-wrap justify-between gap-x-2">
      <Text variant="label" tone={active ? 'accent-ink' : 'faint'}>
        {joinFields(
          [handover.fields[entry.field], (entry.state === 'edited' || entry.state === 'outdated') && handover.edited],
          direction,
        )}
      </Text>
      <SaveStatusLabel draftKey={draftKeyOf(entry)} />
    </View>
  );
}

/** A field's place in its block, with the mark that an outdated edit carries. */
export function FieldFrame({ entry, children }: { entry: BlockField; children: ReactNode }): ReactNode {
  const notebook = useNotebook();
  const drafts = useDrafts();
  const keep = (): Promise<void> => keepEdits(notebook, [entry]);
  return (
    <View testID={`handover-${entry.field}`} className="grow border-t border-line">
      {children}
      {entry.state === 'outdated' && (
        <OutdatedNotice entry={entry} onKeep={keep} onRegenerate={() => askToRegenerate(notebook, drafts, [entry])} />
      )}
      {entry.state === 'setAside' && <SetAsideNotice entry={entry} onUndo={() => (Keyboard.dismiss(), keep())} />}
    </View>
  );
}
