import { useLayoutEffect, type ReactNode } from 'react';
import type { LayoutRootProps } from '@/ports/layout';

export function LayoutRoot({ language, direction, children }: LayoutRootProps): ReactNode {
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);
  return children;
}
