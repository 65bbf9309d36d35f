import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Note } from '@/db/schema';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { useWords } from '@/i18n/use-words';
import { describeTime } from '@/time/describe-time';
import { CARD } from '@/ui/Card';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { noteTitle, passagesOf } from './note-reading';

const NOTE_TEXTS = ['title', 'body'];

export function NoteCard({ note, notes, today }: { note: Note; notes: Note[]; today: string }): ReactNode {
  const words = useWords();
  const passages = useMemo(() => passagesOf(note, notes, words.direction), [note, notes, words]);
  return (
    <View testID="note-card" className={`${CARD} overflow-hidden`}>
      <Touchable className="px-card py-3" onPress={() => router.push(`/patient/${note.patientId}/note/${note.id}`)}>
        <View className="mb-1 flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" tone="accent-ink" className="shrink">
            {noteTitle(note, words)}
          </Text>
          <Text variant="caption" tone="faint">
            {describeTime(note.createdAt, today, words)}
          </Text>
        </View>
        {passages.map(({ text, carried, continuing }, index) => (
          <Paragraphs
            key={index}
            continuing={continuing}
            testID={carried ? 'carried-lines' : 'new-lines'}
            tone={carried ? 'faint' : 'ink'}
          >
            {text}
          </Paragraphs>
        ))}
      </Touchable>
      <EarlierVersionsButton patientId={note.patientId} ownerId={note.id} fields={NOTE_TEXTS} />
    </View>
  );
}
