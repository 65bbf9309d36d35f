import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePorts } from '@/ports/use-ports';
import { classes } from '@/ui/classes';
import { Concealable } from '@/ui/Concealable';
import { LockScreen } from './LockScreen';
import { PinGuard } from './pin-guard';
import { useLock } from './use-lock';
import { PinGuardContext } from './use-pin-guard';
import { usePrompt } from './use-prompt';

/** From the bottom: the app with its sheets and toasts, a PIN prompt, the lock. What is covered stays mounted. */
export function LockLayer({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [guard] = useState(() => new PinGuard(ports));
  useEffect(() => guard.keepSavingWait(), [guard]);
  const locked = useLock((state) => state.locked);
  const everUnlocked = useLock((state) => state.everUnlocked);
  const { prompt } = usePrompt();
  const hidden = locked || !!prompt;
  return (
    <PinGuardContext value={guard}>
      <Concealable concealed={hidden} className={classes('flex-1', hidden && 'invisible')}>
        {everUnlocked && children}
      </Concealable>
      {prompt && (
        <Concealable concealed={locked} className={classes('absolute inset-0 bg-page', locked && 'invisible')}>
          {prompt.content}
        </Concealable>
      )}
      {locked && (
        <View testID="lock-screen" className="absolute inset-0 bg-page">
          <LockScreen />
        </View>
      )}
    </PinGuardContext>
  );
}
