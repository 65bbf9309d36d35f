import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TWO_PANE_WIDTH = 740;
const SHORT_HEIGHT = 480;
const TAB_BAR_CLEARANCE = 116;

/** Whether there is room for two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_PANE_WIDTH;
}

/** Whether height is scarce, as on a phone on its side. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_HEIGHT;
}

/** The space to leave below scrolling content, so that its end clears the home bar and the floating tab bar. */
export function useBottomClearance(underTabs = false): number {
  return useSafeAreaInsets().bottom + (underTabs ? TAB_BAR_CLEARANCE : 24);
}
