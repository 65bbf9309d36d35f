import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Drafts } from '@/autosave/drafts';
import { DraftsContext } from '@/autosave/use-drafts';
import { NotebookProvider } from '@/db/NotebookProvider';
import { openNotebook, type Opening } from '@/db/open-notebook';
import { usePorts } from '@/ports/use-ports';
import { Loading } from '@/ui/Loaded';
import { Overlays } from '@/ui/Overlays';
import { TapShield } from '@/ui/TapShield';
import { ThemeRoot } from '@/ui/theme';
import { CrashBoundary } from './CrashBoundary';
import { FONTS } from './fonts';
import { SessionContext } from './session';

export function RootLayout(): ReactNode {
  const ports = usePorts();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [drafts] = useState(() => new Drafts());
  const [opening, enter] = useState<Opening>();
  const session = useMemo(() => opening && { opening, enter }, [opening]);

  useEffect(() => void openNotebook(ports).then(enter), [ports]);

  useEffect(() => {
    // A leftover that can't be deleted now is tried again at the next return.
    const sweep = (): unknown => ports.files.sweep().catch(() => undefined);
    sweep();
    return ports.appState.subscribe((presence) => (presence === 'active' ? sweep() : drafts.flush()));
  }, [ports, drafts]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeRoot>
          {session && (fontsLoaded || fontError) ? (
            <SessionContext value={session}>
              <DraftsContext value={drafts}>
                <NotebookProvider notebook={opening?.phase === 'ready' ? opening.notebook : null}>
                  <CrashBoundary>
                    <Overlays>
                      <Slot />
                    </Overlays>
                  </CrashBoundary>
                </NotebookProvider>
              </DraftsContext>
            </SessionContext>
          ) : (
            <Loading />
          )}
        </ThemeRoot>
      </KeyboardProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
