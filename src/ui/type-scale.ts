/** In points. */
export const TYPE_SCALE = {
  display: { size: 40, line: 48, tracking: -1 },
  title: { size: 30, line: 36, tracking: -0.9 },
  large: { size: 22, line: 29, tracking: -0.3 },
  heading: { size: 17, line: 23, tracking: -0.2 },
  row: { size: 16, line: 22, tracking: 0 },
  body: { size: 15, line: 21, tracking: 0 },
  label: { size: 13, line: 18, tracking: 0 },
  caption: { size: 12.5, line: 18, tracking: 0 },
};

export type Variant = keyof typeof TYPE_SCALE;

/** IBM Plex Sans Arabic is this tall, and a phone cuts off the dots and vowel marks that leave a shorter line. */
const ARABIC_EMS = 1.5;
const ROUNDING_ROOM = 0.002;

export function lineHeightOf(variant: Variant, arabic: boolean): number {
  const { size, line } = TYPE_SCALE[variant];
  return arabic ? Math.ceil(size * ARABIC_EMS) : line;
}

/**
 * The line height that comes to just under a whole number of points once a phone has scaled it. Between whole points
 * Yoga can give 63 points of text a box of 62.99994, and iOS then leaves out the last line.
 */
export function phoneLineHeight(line: number, scale = 1): number {
  return (Math.ceil(line * scale) - ROUNDING_ROOM) / scale;
}
