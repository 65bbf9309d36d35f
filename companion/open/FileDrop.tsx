import { FileLock, FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { classes } from '@/ui/classes';

interface Props {
  file: File | null;
  /** What the chosen file says that it is. */
  description: string | null;
  /** Whether a file is being dragged over the page. */
  inviting: boolean;
  onChoose(file: File | undefined): void;
}

export function FileDrop({ file, description, inviting, onChoose }: Props): ReactNode {
  const { open } = useWords().companion;
  const Icon = file ? FileLock : FileUp;
  return (
    <div className="relative">
      <input
        type="file"
        data-testid="backup-file"
        aria-label={open.file}
        autoComplete="off"
        // Choosing the same file again must count, since it may have been replaced.
        onClick={({ currentTarget }) => (currentTarget.value = '')}
        onChange={({ target }) => onChoose(target.files?.[0])}
        className="peer absolute inset-0 size-full cursor-pointer opacity-0 file:cursor-pointer"
      />
      <div
        className={classes(
          'flex flex-col items-center gap-1 rounded-card border-[1.5px] px-card py-7 text-center outline-2 outline-offset-2 peer-hover:border-accent peer-focus-visible:outline',
          inviting ? 'border-accent bg-accent-tint' : 'bg-card',
          !inviting && (file ? 'border-line' : 'border-dashed border-outline'),
        )}
      >
        <span className="mb-2 grid size-14 place-items-center rounded-full bg-accent-tint text-accent-ink">
          <Icon size={24} />
        </span>
        <bdi className="font-strong text-row">{file?.name ?? open.drop}</bdi>
        <span className="text-caption text-soft">{description ?? (file ? open.chooseAnother : open.choose)}</span>
      </div>
    </div>
  );
}
