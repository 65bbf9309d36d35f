import { useEffect, useState } from 'react';
import { usePorts } from '@/ports/use-ports';

/** Undefined until the device has answered. Asked again on each return, as a face may have been enrolled meanwhile. */
export function useFaceAvailable(): boolean | undefined {
  const { biometrics, appState } = usePorts();
  const [available, setAvailable] = useState<boolean>();
  useEffect(() => {
    const ask = (): void => void biometrics.isAvailable().then(setAvailable, () => setAvailable(false));
    ask();
    return appState.subscribe((presence) => presence === 'active' && ask());
  }, [biometrics, appState]);
  return available;
}
