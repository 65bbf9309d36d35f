import { Clock } from 'lucide-react';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { BrowseScreen } from './browse/BrowseScreen';
import type { Contents } from './contents';
import { CrashBoundary } from './CrashBoundary';
import { Notice } from './kit/Notice';
import { OpenScreen } from './open/OpenScreen';
import { useIdleLimit } from './use-idle-limit';

interface Props {
  /** Whether the last file was closed for lack of use. */
  wasIdle: boolean;
  forget(wasIdle: boolean): void;
}

export function Companion({ wasIdle, forget }: Props): ReactNode {
  const { language, direction, companion } = useWords();
  const [file, setFile] = useState<File | null>(null);
  const [contents, setContents] = useState<Contents | null>(null);
  // From the moment of choosing, since a file with its passphrase typed is as good as open.
  const closingSoon = useIdleLimit(file !== null, () => forget(true));

  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);

  return (
    <>
      {/* A browser keeps the title in its history, so it never names a patient. */}
      <title>{companion.name}</title>
      {contents ? (
        <CrashBoundary>
          <BrowseScreen contents={contents} onClose={() => forget(false)} />
        </CrashBoundary>
      ) : (
        <OpenScreen file={file} wasIdle={wasIdle} onChoose={setFile} onOpen={setContents} />
      )}
      {closingSoon && (
        <div className="fixed inset-x-0 bottom-6 mx-auto w-fit rounded-card border border-line bg-raised">
          <Notice tint="warn" icon={Clock} text={companion.idle.soon} />
        </div>
      )}
    </>
  );
}
