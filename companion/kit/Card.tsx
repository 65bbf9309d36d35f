import type { ComponentProps, ReactNode } from 'react';
import { classes } from '@/ui/classes';

export function Card({ className, ...div }: ComponentProps<'div'>): ReactNode {
  return <div {...div} className={classes('rounded-card border border-line bg-card', className)} />;
}
