import type { ReactNode } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { readNotesToEdit } from '@/notes/note-queries';
import { allOf, Loaded } from '@/ui/Loaded';
import { useVisit } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useRecord } from '../page/use-page-content';
import { NoteEditor } from './NoteEditor';

export function NoteEditorScreen({ patientId, noteId }: { patientId: string; noteId: string }): ReactNode {
  const visit = useVisit();
  const notes = useLiveQuery({
    key: ['notes-to-edit', patientId, noteId],
    read: (reader) => readNotesToEdit(reader, patientId, noteId),
    topics: [`notes:${patientId}`],
  });
  return (
    <Screen aboveKeyboard width="wide">
      <Loaded alone query={allOf({ record: useRecord(patientId), notes })}>
        {(read) => <NoteEditor key={visit} {...read} noteId={noteId} />}
      </Loaded>
    </Screen>
  );
}
