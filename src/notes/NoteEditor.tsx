import { useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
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
import { Button, IconButton } from '@/ui/Button';
import { useDiscardQuestion } from '@/ui/forms/use-discard-question';
import { BackButton } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { showToast } from '@/ui/overlays/toast';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { NoteDraft } from './note-draft';
import { noteHeading } from './note-reading';
import { NoteKindPicker } from './NoteKindPicker';

/** With less height than this above the keyboard, everything but the heading gives way to the text. */
const CRAMPED_HEIGHT = 280;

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
  const [startedBlank, setStartedBlank] = useState(false);
  const [unfiled, setUnfiled] = useState(() => draft.unfiled());
  const [titleAlone, setTitleAlone] = useState(false);
  const followDraft = useCallback(() => {
    setUnfiled(draft.unfiled());
    setTitleAlone(draft.hasTitleAlone());
  }, [draft]);
  const [cramped, setCramped] = useState(false);
  const [writing, setWriting] = useState(true);
  const { fontScale } = useWindowDimensions();
  const { target, source } = draft;
  const stored = notes.find(({ id }) => id === noteId);
  const close = (): void => goBack(`/patient/${patient.id}`);

  const tooLong = useStore(drafts.statuses, (statuses) => statuses[target.key] === 'tooLong');
  const liftGuard = useDiscardQuestion(tooLong || titleAlone, () => tooLong && drafts.discard(target.key));

  // Losing the focus is the one thing that every way out has in common.
  useFocusEffect(
    useCallback(
      () => () =>
        void attempt(async () => {
          const undo = await draft.leave();
          if (undo) showToast(currentWords().notes.emptyDiscarded, { undo });
        }),
      [draft],
    ),
  );

  async function finish(): Promise<void> {
    if (!(await draft.confirm())) return;
    if (!draft.hasTitleAlone()) liftGuard();
    close();
  }

  function startBlank(): void {
    draft.startBlank();
    setStartedBlank(true);
    followDraft();
  }

  async function remove(): Promise<void> {
    const undo = await draft.delete();
    close();
    if (undo) showToast(words.notes.deleted, { undo });
  }

  const copied = !!source && unfiled === 'untouchedCopy';
  const done = { testID: 'note-done', label: words.common.done, onPress: finish };

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED_HEIGHT * Math.min(fontScale, 1.8))}
    >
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
        {stored && !cramped && <IconButton look="caution" icon={Trash} label={words.notes.delete} onPress={remove} />}
        {cramped && (
          <IconButton icon={KeyboardOff} label={words.common.hideKeyboard} onPress={() => Keyboard.dismiss()} />
        )}
        {cramped && <IconButton look="primary" icon={Check} {...done} />}
      </View>
      <View className="flex-1 gap-2 px-gutter pb-2.5">
        <View className={cramped && writing ? 'hidden' : undefined}>
          <NoteKindPicker draft={draft} onChange={followDraft} />
        </View>
        <AutosaveInput
          key={String(startedBlank)}
          testID="note-body"
          multiline
          autoFocus
          aria-label={words.notes.body}
          placeholder={words.notes.bodyHint}
          target={target}
          stored={startedBlank ? '' : draft.opened.body}
          onFocus={() => setWriting(true)}
          onBlur={() => setWriting(false)}
          onChangeText={(body) => {
            draft.noteTyping(body);
            followDraft();
          }}
          className="flex-1"
        />
        {copied && (
          <View className="px-1">
            <Text variant="label" tone="accent-ink" numberOfLines={cramped ? 1 : undefined}>
              {words.notes.copiedFrom(noteHeading(source, today, words))}
            </Text>
            {!cramped && (
              <Text variant="caption" tone="soft">
                {words.notes.copyNotFiled}
              </Text>
            )}
          </View>
        )}
      </View>
      {!cramped && (
        <ScreenFooter>
          {copied ? (
            <Button look="secondary" label={words.notes.startBlank} onPress={startBlank} className="w-1/2" />
          ) : (
            <View className="w-1/2">
              {unfiled ? (
                <Text variant="caption" tone="soft">
                  {words.notes.needsText}
                </Text>
              ) : (
                <SaveStatusLabel draftKey={target.key} />
              )}
            </View>
          )}
          <Button {...done} className="flex-1" />
        </ScreenFooter>
      )}
    </View>
  );
}
