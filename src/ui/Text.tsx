import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { hasArabic } from '@/text/direction';
import { classes } from './classes';
import { useScaledLines } from './theme';
import type { Variant } from './type-scale';

const VARIANTS = {
  display: ['text-display', 'text-display-arabic', 'heavy'],
  title: ['text-title', 'text-title-arabic', 'heavy'],
  large: ['text-large', 'text-large-arabic', 'heavy'],
  heading: ['text-heading', 'text-heading-arabic', 'heavy'],
  row: ['text-row', 'text-row-arabic', 'strong'],
  body: ['text-body', 'text-body-arabic', 'regular'],
  label: ['text-label', 'text-label-arabic', 'strong'],
  caption: ['text-caption', 'text-caption-arabic', 'regular'],
} as const;

/** Type that is large already grows less with the system's text size, as it does in the system's own apps. */
const MOST_GROWTH: Partial<Record<Variant, number>> = { display: 1.3, title: 1.3, large: 1.5 };

const LATIN_FONTS = { regular: 'font-regular', strong: 'font-strong', heavy: 'font-heavy' };
// Manrope has no Arabic, and a phone takes no list of fallback fonts.
const ARABIC_FONTS = { regular: 'font-arabic-regular', strong: 'font-arabic-strong', heavy: 'font-arabic-strong' };

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  faint: 'text-faint',
  'accent-ink': 'text-accent-ink',
  'on-accent': 'text-on-accent',
  danger: 'text-danger',
  'on-danger': 'text-on-danger',
  warn: 'text-warn',
  'on-toast': 'text-on-toast',
  'toast-action': 'text-toast-action',
};

// React Native swaps left and right in a right-to-left layout, so these mean start and end.
const ALIGNMENTS = { start: 'text-left', center: 'text-center', end: 'text-right' };

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: keyof typeof LATIN_FONTS;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  align = 'start',
  level,
  className,
  ...text
}: TextProps): ReactNode {
  const [latinSize, arabicSize, usualWeight] = VARIANTS[variant];
  const arabic = [text.children].flat().some((part) => typeof part === 'string' && hasArabic(part));
  const font = (arabic ? ARABIC_FONTS : LATIN_FONTS)[weight ?? usualWeight];
  const lines = useScaledLines(variant, arabic, text.maxFontSizeMultiplier ?? MOST_GROWTH[variant]);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...text}
      style={lines ? [lines, text.style] : text.style}
      className={classes(arabic ? arabicSize : latinSize, font, TONES[tone], ALIGNMENTS[align], className)}
    />
  );
}
