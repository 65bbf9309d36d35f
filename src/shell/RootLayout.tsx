import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Drafts } from '@/autosave/drafts';
import { DraftsContext } from '@/autosave/use-drafts';
import { NotebookProvider } from '@/db/NotebookProvider';
import { SessionContext, type Session } from '@/db/use-session';
import { followPresence } from '@/lock/lock-store';
import { LockLayer } from '@/lock/LockLayer';
import { PrivacyCover } from '@/lock/PrivacyCover';
import { usePorts } from '@/ports/use-ports';
import { Loading } from '@/ui/Loaded';
import { Overlays } from '@/ui/overlays/Overlays';
import { TapShield } from '@/ui/TapShield';
import { ThemeRoot } from '@/ui/theme';
import { CrashBoundary } from './CrashBoundary';
import { FONTS } from './fonts';
import { useStartUp } from './use-start-up';

export function RootLayout(): ReactNode {
  const ports = usePorts();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [drafts] = useState(() => new Drafts());
  const { session, displayKnown } = useStartUp(drafts);

  useEffect(() => followPresence(ports), [ports]);

  useEffect(() => {
    // A leftover that can't be deleted now is tried again at the next return.
    const sweep = (): unknown => ports.files.sweep().catch(() => undefined);
    sweep();
    return ports.appState.subscribe((presence) => (presence === 'active' ? sweep() : drafts.flush()));
  }, [ports, drafts]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {displayKnown && (
          <ThemeRoot>
            <DraftsContext value={drafts}>
              {session && (fontsLoaded || fontError) ? <Layers session={session} /> : <Loading />}
            </DraftsContext>
            <PrivacyCover />
          </ThemeRoot>
        )}
      </KeyboardProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}

/** The inner boundary keeps the lock standing when a screen beneath it fails. The outer one is for the lock itself. */
function Layers({ session }: { session: Session }): ReactNode {
  const { opening } = session;
  return (
    <SessionContext value={session}>
      <NotebookProvider notebook={opening.phase === 'ready' ? opening.notebook : null}>
        <CrashBoundary>
          <LockLayer>
            <CrashBoundary>
              <Overlays>
                <Slot />
              </Overlays>
            </CrashBoundary>
          </LockLayer>
        </CrashBoundary>
      </NotebookProvider>
    </SessionContext>
  );
}
