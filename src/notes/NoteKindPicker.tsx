import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NOTE_KINDS } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { LIMITS } from '@/text/limits';
import { Choices } from '@/ui/forms/Choices';
import { TextField } from '@/ui/forms/Field';
import type { NoteDraft } from './note-draft';

export function NoteKindPicker({ draft, onChange }: { draft: NoteDraft; onChange(): void }): ReactNode {
  const { notes, common } = useWords();
  const [kind, setKind] = useState(draft.opened.kind);
  const [tooLong, setTooLong] = useState(false);
  return (
    <View className="gap-2">
      <Choices
        fill
        label={notes.kind}
        options={NOTE_KINDS.map((value) => ({ value, label: notes.kinds[value] }))}
        value={kind}
        onChange={(chosen) => {
          setKind(chosen);
          draft.setKind(chosen);
          onChange();
        }}
      />
      {/* Hidden and not removed, so that trying another type doesn't lose the title. */}
      <TextField
        label={notes.customTitle}
        autoFocus={kind === 'custom' && !draft.opened.title}
        defaultValue={draft.opened.title ?? ''}
        error={tooLong ? common.input.tooLong(LIMITS.noteTitle) : undefined}
        onChangeText={(title) => {
          setTooLong(!draft.setTitle(title));
          onChange();
        }}
        className={kind === 'custom' ? undefined : 'hidden'}
      />
    </View>
  );
}
