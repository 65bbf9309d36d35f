import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoteEditor } from '@/notes/NoteEditor';
import { useIsWide } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { useVisit } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { usePageContent } from '../page/use-page-content';
import { RecordGlance } from './RecordGlance';

export function NoteEditorScreen({ patientId, noteId }: { patientId: string; noteId: string }): ReactNode {
  const wide = useIsWide();
  const visit = useVisit();
  return (
    <Screen aboveKeyboard width="wide">
      <Loaded alone query={usePageContent(patientId)}>
        {({ patient, notes }) => (
          <View className="flex-1 flex-row">
            <View className="flex-[5]">
              <NoteEditor key={visit} patient={patient} noteId={noteId} notes={notes} />
            </View>
            {wide && <RecordGlance patient={patient} />}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
