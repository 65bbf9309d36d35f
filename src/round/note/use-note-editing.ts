import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '@/autosave/use-drafts';
import { useInsertion, type Insertion } from '@/autosave/use-insertion';
import type { Note } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useReminderHold } from '@/follow-ups/use-reminder-taps';
import { currentWords } from '@/i18n/use-words';
import { NoteDraft, type Unfiled } from '@/notes/note-draft';
import { attempt } from '@/ui/attempt';
import { useDiscardQuestion } from '@/ui/forms/use-discard-question';
import { goBack } from '@/ui/navigation';
import { showToast } from '@/ui/overlays/toast';

export interface NoteEditing {
  draft: NoteDraft;
  body: Insertion;
  unfiled: Unfiled | null;
  prefill: NoteDraft['prefill'];
  /** Catches up with a change that was made on the draft itself. */
  follow(): void;
  startFrom(prefill?: NoteDraft['prefill']): void;
  close(): void;
  finish(): Promise<void>;
  remove(): Promise<void>;
}

const stateOf = (draft: NoteDraft) => ({
  unfiled: draft.unfiled(),
  titleAlone: draft.hasTitleAlone(),
  prefill: draft.prefill,
});

export function useNoteEditing(note: Pick<Note, 'id' | 'patientId'>, notes: Note[]): NoteEditing {
  const notebook = useNotebook();
  const drafts = useDrafts();
  const [draft] = useState(() => new NoteDraft(notebook, drafts, note, notes));
  const [state] = useState(() => createStore(() => stateOf(draft)));
  // A keystroke that changes none of these redraws nothing.
  const { titleAlone, ...shown } = useStore(
    state,
    useShallow((all) => all),
  );
  const follow = (): void => state.setState(stateOf(draft));
  const { target } = draft;
  const body = useInsertion(target, draft.opened.body, (text) => {
    draft.noteTyping(text);
    follow();
  });
  const close = (): void => goBack(`/patient/${note.patientId}`);

  const tooLong = useStore(drafts.statuses, (statuses) => statuses[target.key] === 'tooLong');
  const liftGuard = useDiscardQuestion(tooLong || titleAlone, () => tooLong && drafts.discard(target.key));

  useReminderHold(titleAlone);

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

  return {
    ...{ draft, body, follow, close },
    ...shown,
    startFrom(prefill) {
      draft.startFrom(prefill);
      body.replace(prefill?.body ?? '');
    },
    async finish() {
      if (!(await draft.confirm())) return;
      if (!draft.hasTitleAlone()) liftGuard();
      close();
    },
    async remove() {
      const undo = await draft.delete();
      close();
      if (undo) showToast(currentWords().notes.deleted, { undo });
    },
  };
}
