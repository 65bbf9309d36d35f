import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tint } from '@/ui/Tag';

export const TINTS: Record<Tint, string> = {
  neutral: 'bg-well text-soft',
  accent: 'bg-accent-tint text-accent-ink',
  warn: 'bg-warn-tint text-warn',
  danger: 'bg-danger-tint text-danger',
};

export interface TagProps {
  text: string;
  tint?: Tint;
  icon?: LucideIcon;
}

export function Tag({ text, tint = 'neutral', icon: Icon }: TagProps): ReactNode {
  return (
    <span className={`flex w-fit items-center gap-1 rounded-chip px-2 py-0.5 font-strong text-caption ${TINTS[tint]}`}>
      {Icon && <Icon size={13} className="shrink-0" />}
      {text}
    </span>
  );
}
