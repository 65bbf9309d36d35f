import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a couple of lines between the caret and the keyboard. */
export const CARET_CLEARANCE = 56;

const TWO_PANE_WIDTH = 740;
const PHONE_SIDES = { short: 480, long: 600 };
const TAB_BAR_CLEARANCE = 116;

/** Whether there is room for two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_PANE_WIDTH;
}

/** Whether this is a phone on its side, with width to spare and no height. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < PHONE_SIDES.short && width > PHONE_SIDES.long;
}

/** The space to leave below scrolling content, so that its end clears the home bar and the floating tab bar. */
export function useBottomClearance(underTabs = false): number {
  return useSafeAreaInsets().bottom + (underTabs ? TAB_BAR_CLEARANCE : 24);
}
