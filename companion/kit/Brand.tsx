import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import mark from '../../assets/mark.svg';

const MASK = `url(${JSON.stringify(mark)}) center / 72% no-repeat`;

export function Brand(): ReactNode {
  const { common, companion } = useWords();
  return (
    <div className="flex items-center gap-2.5">
      <span className="size-10 shrink-0 rounded-chip bg-accent">
        <span className="block size-full bg-on-accent" style={{ mask: MASK, WebkitMask: MASK }} />
      </span>
      <div>
        <p className="font-heavy text-heading">{common.appName}</p>
        <p className="font-strong text-label text-accent-ink">{companion.edition}</p>
      </div>
    </div>
  );
}
