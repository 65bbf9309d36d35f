import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { classes } from '@/ui/classes';

const LOOKS = {
  primary: 'border-accent bg-accent text-on-accent hover:border-accent-ink hover:bg-accent-ink',
  secondary: 'border-line bg-card hover:bg-well',
};

interface Props extends ComponentProps<'button'> {
  label: string;
  icon?: LucideIcon;
  look?: keyof typeof LOOKS;
  large?: boolean;
}

export function Button({ label, icon: Icon, look = 'secondary', large, className, ...button }: Props): ReactNode {
  return (
    <button
      type="button"
      {...button}
      className={classes(
        'flex shrink-0 items-center justify-center gap-1.5 rounded-full border px-4 font-strong active:opacity-60',
        large ? 'min-h-button' : 'min-h-11 text-label',
        LOOKS[look],
        className,
      )}
    >
      {Icon && <Icon size={17} />}
      {label}
    </button>
  );
}
