import type { ReactNode } from 'react';
import { TINTS, type TagProps } from './Tag';

export function Notice({ text, tint, icon: Icon }: Required<TagProps>): ReactNode {
  return (
    <p
      role="alert"
      className={`flex items-center gap-2.5 rounded-card px-4 py-3 font-strong text-label ${TINTS[tint]}`}
    >
      <Icon size={18} className="shrink-0" />
      {text}
    </p>
  );
}
