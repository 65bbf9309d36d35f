import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import { SaveStatusLabel } from '@/autosave/SaveStatusLabel';
import { useDrafts } from '@/autosave/use-drafts';
import type { Note } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { currentWords, useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import type { PatientRecord } from '@/patients/use-patient';
import { useToday } from '@/time/use-now';
import { attempt } from '@/ui/attempt';
import { Banner } from '@/ui/Banner';
import { Button, IconButton } from '@/ui/Button';
import { BackButton } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { useDiscardQuestion } from '@/ui/use-discard-question';
import { NoteDraft } from './note-draft';
import { noteHeading } from './note-reading';
import { NoteKindPicker } from './NoteKindPicker';

export function NoteEditor({
  patient,
  noteId,
  notes,
}: {
  patient: PatientRecord;
  noteId: string;
  notes: Note[];
}): ReactNode {
  const words = useWords();
  const today = useToday();
  const notebook = useNotebook();
  const drafts = useDrafts();
  const [draft] = useState(() => new NoteDraft(notebook, drafts, { id: noteId, patientId: patient.id }, notes));
  const [copy, setCopy] = useState<'untouched' | 'edited' | 'dropped'>('untouched');
  const { target, source } = draft;
  const stored = notes.find(({ id }) => id === noteId);
  const close = (): void => goBack(`/patient/${patient.id}`);

  const tooLong = useStore(drafts.statuses, (statuses) => statuses[target.key] === 'tooLong');
  useDiscardQuestion(tooLong, () => drafts.discard(target.key));

  // Unmounting is the one thing that every way out has in common.
  useEffect(
    () => () =>
      void attempt(async () => {
        const undo = await draft.leave();
        if (undo) showToast(currentWords().notes.emptyDiscarded, { undo });
      }),
    [draft],
  );

  function startBlank(): void {
    draft.startBlank();
    setCopy('dropped');
  }

  async function remove(): Promise<void> {
    const undo = await draft.delete();
    close();
    if (undo) showToast(words.notes.deleted, { undo });
  }

  return (
    <>
      <View className="flex-row items-center gap-2.5 px-gutter py-2">
        <BackButton onPress={close} />
        <BedBadge bed={patient.bed} />
        <View className="flex-1">
          <Text level={1} variant="heading" numberOfLines={2}>
            {patient.name}
          </Text>
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {stored ? noteHeading(stored, today, words) : words.notes.newLabel}
          </Text>
        </View>
        {stored && <IconButton look="caution" icon={Trash} label={words.notes.delete} onPress={remove} />}
      </View>
      <View className="flex-1 gap-2 px-gutter pb-2.5">
        <NoteKindPicker draft={draft} />
        <AutosaveInput
          key={String(copy === 'dropped')}
          testID="note-body"
          multiline
          autoFocus
          aria-label={words.notes.body}
          placeholder={words.notes.bodyHint}
          target={target}
          stored={copy === 'dropped' ? '' : draft.opened.body}
          onChangeText={(body) => {
            draft.noteTyping(body);
            if (copy === 'untouched') setCopy('edited');
          }}
          className="flex-1"
        />
        {source && copy === 'untouched' && (
          <Banner
            tint="accent"
            title={words.notes.copiedFrom(noteHeading(source, today, words))}
            message={words.notes.copyNotFiled}
            action={{ label: words.notes.startBlank, onPress: startBlank }}
          />
        )}
      </View>
      <ScreenFooter>
        <View className="flex-1">
          <SaveStatusLabel draftKey={target.key} />
        </View>
        <Button
          testID="note-done"
          label={words.common.done}
          onPress={async () => (await draft.confirm()) && close()}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
