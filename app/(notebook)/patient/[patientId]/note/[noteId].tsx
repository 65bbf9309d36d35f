import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NoteEditorScreen } from '@/round/note/NoteEditorScreen';

export default function NoteEditorRoute(): ReactNode {
  const { patientId, noteId } = useLocalSearchParams<{ patientId: string; noteId: string }>();
  return <NoteEditorScreen key={noteId} patientId={patientId} noteId={noteId} />;
}
