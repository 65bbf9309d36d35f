import { useEffect, useRef } from 'react';
import { usePorts } from '@/ports/use-ports';
import { useIsConcealed } from './Concealable';

/** Has a screen reader speak a message once when it appears, but never from beneath the lock or a sheet. */
export function useAnnouncement(message: string | false | undefined): void {
  const { screenReader } = usePorts();
  const concealed = useIsConcealed();
  const spoken = useRef<typeof message>(undefined);
  useEffect(() => {
    if (concealed || message === spoken.current) return;
    spoken.current = message;
    if (message) screenReader.announce(message);
  }, [screenReader, message, concealed]);
}
