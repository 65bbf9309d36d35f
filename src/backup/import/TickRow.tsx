import type { ReactNode } from 'react';
import { Tick } from '@/ui/Checkbox';
import { Row, type RowProps } from '@/ui/Rows';

export function TickRow({ checked = false, ...row }: RowProps & { checked?: boolean }): ReactNode {
  return <Row repeatable role="checkbox" aria-checked={checked} trailing={<Tick checked={checked} />} {...row} />;
}
