import { useWindowDimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;

const PHONE_TYPE = { name: 'title', text: 'large', label: 'heading' } as const;
const TABLET_TYPE = { name: 'display', text: 'title', label: 'large' } as const;

interface Stage {
  tablet: boolean;
  landscape: boolean;
  /** The text variants that can be read at arm's length on this screen. */
  type: typeof PHONE_TYPE | typeof TABLET_TYPE;
}

/** Goes by the short side, as a phone on its side is as wide as a tablet but has no room for a tablet's type. */
export function useStage(): Stage {
  const { width, height } = useWindowDimensions();
  const tablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
  return { tablet, landscape: width > height, type: tablet ? TABLET_TYPE : PHONE_TYPE };
}
