import type { ComponentType, ReactNode } from 'react';
import type { Direction } from '@/text/direction';

export interface LayoutRootProps {
  /** An ISO 639 code. */
  language: string;
  direction: Direction;
  children: ReactNode;
}

export interface LayoutPort {
  /** Fills its parent, and lays out all that is in it in `direction`, whichever way the device itself runs. */
  Root: ComponentType<LayoutRootProps>;
}
