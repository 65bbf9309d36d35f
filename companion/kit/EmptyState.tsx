import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyState({ icon: Icon, title, message }: EmptyStateProps): ReactNode {
  return (
    <div className="m-auto flex max-w-dialog flex-col items-center gap-2 px-gutter py-10 text-center">
      <span className="mb-2 grid size-16 place-items-center rounded-full bg-accent-tint text-accent-ink">
        <Icon size={28} />
      </span>
      <h2 className="font-heavy text-heading">{title}</h2>
      <p className="text-soft">{message}</p>
    </div>
  );
}
