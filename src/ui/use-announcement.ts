import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsConcealed } from './Concealable';

/** Has a screen reader speak a message when it appears, but never from beneath the lock. */
export function useAnnouncement(message: string | false | undefined): void {
  const concealed = useIsConcealed();
  useEffect(() => {
    if (message && !concealed) AccessibilityInfo.announceForAccessibility(message);
  }, [message, concealed]);
}
