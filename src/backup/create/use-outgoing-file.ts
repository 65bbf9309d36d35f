import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDrafts } from '@/autosave/use-drafts';
import { BackupError, problemOf } from '@/backup-file/backup-error';
import type { ReportProgress } from '@/backup-file/progress';
import { useWords } from '@/i18n/use-words';
import { useRequirePin } from '@/lock/use-require-pin';
import type { TemporaryFile } from '@/ports/files';
import { usePorts } from '@/ports/use-ports';
import { confirm, type Question } from '@/ui/overlays/confirm';
import { useLongWork, type LongWork } from '../use-long-work';

/** A share sheet doesn't report whether anything was sent, so only the user can say that an offered file arrived. */
type Stage = 'choosing' | 'ready' | 'offered';

interface Recipe {
  make(passphrase: string, report: ReportProgress): Promise<TemporaryFile>;
  onOffered?(): Promise<void>;
  /** What to ask before the screen is left at each stage. */
  leaving: Partial<Record<Stage, Question>>;
}

export interface OutgoingFile {
  stage: Stage;
  /** Held only while the screen is open. */
  passphrase: string;
  /** When the file that was last offered was made. */
  madeAt: string | null;
  work: LongWork;
  failure: string | null;
  prepare(passphrase: string): Promise<void>;
  offer(): Promise<void>;
}

/** The steps that a backup and a share file have in common: the PIN, making the file, and the share sheet. */
export function useOutgoingFile({ make, onOffered, leaving }: Recipe): OutgoingFile {
  const { backup } = useWords();
  const { clock, share } = usePorts();
  const navigation = useNavigation();
  const drafts = useDrafts();
  const requirePin = useRequirePin();
  const work = useLongWork();
  const [stage, setStage] = useState<Stage>('choosing');
  const [passphrase, setPassphrase] = useState('');
  const [madeAt, setMadeAt] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const waiting = useRef<{ file: TemporaryFile; madeAt: string }>(undefined);

  // A file that can't be removed now is encrypted, and is swept at the next launch.
  useEffect(() => () => void waiting.current?.file.remove().catch(() => undefined), []);

  const question = leaving[stage];
  usePreventRemove(!!question, async ({ data }) => {
    if (!question || (await confirm(question))) navigation.dispatch(data.action);
  });

  async function write(secret: string): Promise<typeof waiting.current> {
    try {
      return await work.run(backup.making, async (report) => {
        if (!(await drafts.flush())) throw new BackupError('unsavedText');
        return { madeAt: clock.now().toISOString(), file: await make(secret, report) };
      });
    } catch (error) {
      setFailure(backup.problems[problemOf(error, 'notWritten')]);
      return undefined;
    }
  }

  async function prepare(secret: string): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    // The keyboard and the button can both ask, and only the first makes a file.
    const made = (await requirePin()) && !waiting.current && (await write(secret));
    if (!made) return;
    waiting.current = made;
    setPassphrase(secret);
    setStage('ready');
  }

  async function offer(): Promise<void> {
    setFailure(null);
    // The share sheet takes the file over and deletes it, so offering it again means making it again.
    const made = waiting.current ?? (await write(passphrase));
    waiting.current = undefined;
    if (!made) return;
    try {
      await share.file(made.file, 'application/octet-stream');
    } catch {
      return setFailure(backup.notOffered);
    }
    setStage('offered');
    setMadeAt(made.madeAt);
    await onOffered?.();
  }

  return { stage, passphrase, madeAt, work, failure, prepare, offer };
}
