const light = {
  page: '#F5F2EB',
  card: '#FFFFFF',
  /** Sheets, dialogs and floating bars, which must hide what is beneath them. */
  raised: '#FFFFFF',
  well: '#EFECE4',
  line: '#EAE8E2',
  /** The edge of a control that has nothing else to show its shape. */
  outline: '#8A8A82',
  ink: '#141414',
  soft: '#5A5A52',
  faint: '#6F6F68',
  accent: '#128069',
  'on-accent': '#FFFFFF',
  'accent-tint': '#E7F0EC',
  /** The accent as text: the fill is only 4.35:1 on the page. */
  'accent-ink': '#0C5B4B',
  danger: '#BE123C',
  'on-danger': '#FFFFFF',
  'danger-tint': '#FFE4E6',
  warn: '#B45309',
  'warn-tint': '#FEF3C7',
  toast: '#1B2420',
  'on-toast': '#FFFFFF',
  'toast-action': '#7FD9C0',
  scrim: 'rgba(20, 20, 20, 0.4)',
  shadow: 'rgba(20, 20, 20, 0.12)',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  page: '#0E1512',
  card: 'rgba(255, 255, 255, 0.055)',
  raised: '#141A17',
  well: 'rgba(255, 255, 255, 0.07)',
  line: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.4)',
  ink: '#FFFFFF',
  soft: 'rgba(255, 255, 255, 0.68)',
  faint: 'rgba(255, 255, 255, 0.47)',
  accent: '#7FD9C0',
  'on-accent': '#0E1512',
  'accent-tint': 'rgba(127, 217, 192, 0.14)',
  'accent-ink': '#7FD9C0',
  danger: '#E5837B',
  'on-danger': '#0E1512',
  'danger-tint': 'rgba(229, 131, 123, 0.14)',
  warn: '#E9C46A',
  'warn-tint': 'rgba(233, 196, 106, 0.14)',
  toast: '#2B3631',
  'on-toast': '#FFFFFF',
  'toast-action': '#7FD9C0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const PALETTES = { light, dark };
