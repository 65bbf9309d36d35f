import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Note } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { noteHeading } from '@/notes/note-reading';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { choose } from '@/ui/overlays/menu';
import { Text } from '@/ui/Text';
import { readNoteStarts } from './note-starts';
import type { NoteEditing } from './use-note-editing';

interface Props {
  editing: NoteEditing;
  notes: Note[];
  /** Whether other ways to start are offered. */
  offering: boolean;
}

/** Says why the text isn't a note yet. Until it is one, nothing is lost by starting from something else. */
export function NoteStarts({ editing: { draft, unfiled, prefill, startFrom }, notes, offering }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const notebook = useNotebook();
  const copied = unfiled === 'untouchedCopy' ? prefill : undefined;
  const source = copied?.note;
  const lastRound = notes.find(({ id, kind }) => kind === 'round' && id !== draft.opened.id);

  async function chooseTemplate(): Promise<void> {
    const starts = await notebook.read((reader) => readNoteStarts(reader, draft.opened.patientId, words));
    const chosen = await choose({
      title: words.notes.fromTemplate,
      options: starts.map((value) => ({ value, label: value.name })),
    });
    if (chosen) startFrom({ body: chosen.body });
  }

  return (
    <View>
      {copied && (
        <Text variant="label" tone="accent-ink" numberOfLines={offering ? undefined : 1}>
          {source ? words.notes.copiedFrom(noteHeading(source, today, words)) : words.notes.filledIn}
        </Text>
      )}
      {(offering || !copied) && (
        <Text variant="caption" tone="soft">
          {copied ? words.notes.copyNotFiled : words.notes.needsText}
        </Text>
      )}
      {offering && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {copied && <Button small look="secondary" label={words.notes.startBlank} onPress={() => startFrom()} />}
          {lastRound && lastRound.id !== source?.id && (
            <Button
              small
              look="tinted"
              label={words.notes.lastRound}
              aria-label={words.notes.useLastRound}
              onPress={() => startFrom({ body: lastRound.body, note: lastRound })}
            />
          )}
          <Button small look="secondary" label={words.notes.template} onPress={chooseTemplate} />
        </View>
      )}
    </View>
  );
}
