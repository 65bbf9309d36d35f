import { Eye, EyeOff } from 'lucide-react';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { useWords } from '@/i18n/use-words';
import { classes } from '@/ui/classes';

export function SecretField({ label, ref }: { label: string; ref: Ref<HTMLInputElement> }): ReactNode {
  const { show } = useWords().backup.full;
  const id = useId();
  const [shown, setShown] = useState(false);
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="font-strong text-label text-soft">
        {label}
      </label>
      <div dir="ltr" className="relative">
        {/* Masked text and not a password field, which a shared computer's browser would offer to remember. */}
        <input
          ref={ref}
          id={id}
          data-testid="backup-secret"
          autoComplete="off"
          autoCapitalize="off"
          autoCorrect="off"
          spellCheck={false}
          className={classes(
            'min-h-button w-full rounded-card border border-line bg-card pe-14 ps-4',
            !shown && '[-webkit-text-security:disc]',
          )}
        />
        <button
          type="button"
          aria-label={show}
          aria-pressed={shown}
          onClick={() => setShown(!shown)}
          className="absolute inset-y-0 end-1.5 my-auto grid size-11 place-items-center rounded-full text-soft hover:bg-well"
        >
          {shown ? <EyeOff size={18} /> : <Eye size={18} />}
        </button>
      </div>
    </div>
  );
}
