import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import type { ColorRole } from './palette';
import { usePalette } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: ColorRole;
  size?: number;
  bold?: boolean;
  /** For a glyph that points along the line of text, such as an arrow. */
  mirrored?: boolean;
}

export function Icon({ glyph: Drawing, tone = 'ink', size = 20, bold, mirrored }: Props): ReactNode {
  const { direction } = useWords();
  const drawing = <Drawing aria-hidden color={usePalette()[tone]} size={size} strokeWidth={bold ? 2.75 : 2} />;
  return mirrored && direction === 'rtl' ? <View style={{ transform: [{ scaleX: -1 }] }}>{drawing}</View> : drawing;
}
