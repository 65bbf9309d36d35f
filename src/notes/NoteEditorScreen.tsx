import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePatient } from '@/patients/use-patient';
import { useIsWide } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { NoteEditor } from './NoteEditor';
import { RecordGlance } from './RecordGlance';
import { useNotes } from './use-notes';

export function NoteEditorScreen({ patientId, noteId }: { patientId: string; noteId: string }): ReactNode {
  const wide = useIsWide();
  const notesQuery = useNotes(patientId);
  return (
    <Screen aboveKeyboard width="wide">
      <Loaded query={usePatient(patientId)}>
        {(patient) => (
          <View className="flex-1 flex-row">
            <View className="flex-[5]">
              <Loaded query={notesQuery}>
                {(notes) => <NoteEditor patient={patient} noteId={noteId} notes={notes} />}
              </Loaded>
            </View>
            {wide && <RecordGlance patient={patient} />}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
