import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import { SaveStatusLabel } from '@/autosave/SaveStatusLabel';
import { useWords } from '@/i18n/use-words';
import type { ReadNote } from '@/notes/note-queries';
import { noteHeading } from '@/notes/note-reading';
import { NoteKindPicker } from '@/notes/NoteKindPicker';
import { PatientBar } from '@/patients/PatientBar';
import { useToday } from '@/time/use-now';
import { BarButton } from '@/ui/BarButton';
import { Button, IconButton } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { useIsWide } from '@/ui/layout';
import { ScreenFooter } from '@/ui/Screen';
import type { OpenRecord } from '../page/use-page-content';
import { LiftButtons } from './LiftButtons';
import { NoteStarts } from './NoteStarts';
import { RecordPanel } from './RecordPanel';
import { useNoteEditing } from './use-note-editing';

/** With less height than this above the keyboard, everything but the heading gives way to the text. */
const CRAMPED_HEIGHT = 280;

export function NoteEditor({
  record,
  noteId,
  notes,
}: {
  record: OpenRecord;
  noteId: string;
  notes: ReadNote[];
}): ReactNode {
  const { patient } = record;
  const words = useWords();
  const today = useToday();
  const wide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const editing = useNoteEditing({ id: noteId, patientId: patient.id }, notes);
  const { draft, body, unfiled, prefill } = editing;
  const [cramped, setCramped] = useState(false);
  const [writing, setWriting] = useState(true);
  const [consulting, setConsulting] = useState(false);
  const stored = notes.find(({ id }) => id === noteId);
  const [isNew] = useState(!stored);

  const done = { testID: 'note-done', label: words.common.done, onPress: editing.finish };

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED_HEIGHT * Math.min(fontScale, 1.8))}
    >
      <PatientBar
        patient={patient}
        caption={stored ? noteHeading(stored, today, words) : words.notes.newLabel}
        onBack={editing.close}
      >
        {stored && !cramped && (
          <IconButton look="caution" icon={Trash} label={words.notes.delete} onPress={editing.remove} />
        )}
        {cramped && (
          <IconButton icon={KeyboardOff} label={words.common.hideKeyboard} onPress={() => Keyboard.dismiss()} />
        )}
        {cramped && <IconButton look="primary" icon={Check} {...done} />}
      </PatientBar>
      <View className={classes('flex-1 gap-2 px-gutter pb-1.5', wide && 'flex-row')}>
        <View className="flex-[4] gap-1.5">
          <View className={(cramped && writing) || (consulting && !wide) ? 'hidden' : undefined}>
            <NoteKindPicker draft={draft} onChange={editing.follow} />
          </View>
          <AutosaveInput
            key={body.edition}
            {...body.input}
            testID="note-body"
            multiline
            autoFocus
            aria-label={words.notes.body}
            placeholder={words.notes.bodyHint}
            onFocus={(event) => {
              body.input.onFocus?.(event);
              setWriting(true);
            }}
            onBlur={() => setWriting(false)}
            className="flex-1"
          />
          {unfiled ? (
            <NoteStarts editing={editing} notes={notes} offering={isNew && !cramped && !consulting} />
          ) : (
            !cramped && <SaveStatusLabel draftKey={draft.target.key} />
          )}
        </View>
        {(wide || consulting) && <RecordPanel record={record} onInsert={body.insertLine} />}
      </View>
      {!cramped && (
        <ScreenFooter>
          {!wide && (
            <BarButton
              quiet
              icon={BookOpen}
              label={words.notes.record}
              active={consulting}
              aria-expanded={consulting}
              onPress={() => setConsulting(!consulting)}
            />
          )}
          <LiftButtons
            record={record}
            noteDate={stored?.noteDate ?? today}
            source={prefill?.note ?? stored?.source ?? null}
            text={body.text}
          />
          <Button {...done} className="grow-[4]" />
        </ScreenFooter>
      )}
    </View>
  );
}
