import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { Text } from '@/ui/Text';
import { useLock } from './use-lock';

/** What the app switcher shows, whether or not the lock is on. The system's own cover is only a blur. */
export function PrivacyCover(): ReactNode {
  const { appName } = useWords().common;
  const { privacy } = usePorts();
  const covered = useLock((state) => state.covered);
  const blocking = useRef(false);

  useEffect(() => {
    if (blocking.current) return;
    blocking.current = true;
    // Both systems refuse while the app has no window, so a failure is tried again as the app comes and goes.
    privacy.blockCapture().catch(() => (blocking.current = false));
  }, [privacy, covered]);

  if (!covered) return null;
  return (
    <View testID="privacy-cover" className="absolute inset-0 items-center justify-center bg-page">
      <Text variant="title" tone="accent-ink">
        {appName}
      </Text>
    </View>
  );
}
