import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderPort } from '@/ports/screen-reader';

/** VoiceOver and TalkBack place their focus afresh after a change of layout, overriding an earlier request. */
const LAYOUT_SETTLES_MS = 300;
let pendingFocus: ReturnType<typeof setTimeout> | undefined;

export const screenReader: ScreenReaderPort = {
  isOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focus(view) {
    clearTimeout(pendingFocus);
    pendingFocus = setTimeout(() => {
      if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    }, LAYOUT_SETTLES_MS);
  },
};
