import Archive from 'lucide-react-native/icons/archive';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import type { OpenProblem } from '@/db/open-notebook';
import { useSession } from '@/db/use-session';
import { useWords } from '@/i18n/use-words';
import { StepScreen } from '@/lock/StepScreen';
import { usePorts } from '@/ports/use-ports';
import { LanguageSwitch } from '@/preferences/LanguageSwitch';
import { SetupScreen, type SetupPurpose } from '@/setup/SetupScreen';
import { Button } from '@/ui/Button';
import type { Glyph } from '@/ui/Icon';
import { confirm } from '@/ui/overlays/confirm';
import { PointList } from '@/ui/PointList';

const ICONS: Record<OpenProblem, Glyph> = {
  'missing-key': KeyRound,
  unreadable: FileX,
  unavailable: Hourglass,
  'newer-version': CircleArrowUp,
  'half-deleted': Trash,
};

/** A store that has failed again this often may never answer. */
const LASTING_AFTER_RETRIES = 3;

export function RecoveryScreen(): ReactNode {
  const { opening } = useSession();
  return opening.phase === 'recovery' && <Problem problem={opening.problem} />;
}

function Problem({ problem }: { problem: OpenProblem }): ReactNode {
  const { recovery, setup, common } = useWords();
  const { appState } = usePorts();
  const { restart, retries } = useSession();
  const [purpose, setPurpose] = useState<SetupPurpose>();

  useEffect(() => {
    // The key store answers again once the device is unlocked.
    if (problem === 'unavailable' && !purpose)
      return appState.subscribe((presence) => presence === 'active' && restart());
  }, [problem, purpose, appState, restart]);

  if (purpose) return <SetupScreen purpose={purpose} onBack={() => setPurpose(undefined)} />;

  // A notebook that is sound, and only out of reach for now, must never be set aside.
  const lost = problem === 'missing-key' || problem === 'unreadable';
  const lasting = problem === 'unavailable' && retries >= LASTING_AFTER_RETRIES;
  async function restoreAnyway(): Promise<void> {
    if (await confirm({ ...recovery.giveUp, danger: true })) setPurpose('restore');
  }

  const { title, message, remedy } = recovery.problems[problem];
  const advice = { icon: LifeBuoy, title: recovery.whatToDo, message: remedy };
  const actions = lost ? (
    <>
      <Button label={setup.restore} onPress={() => setPurpose('restore')} />
      <Button look="secondary" label={recovery.startEmpty} onPress={() => setPurpose('start-empty')} />
      <Button small look="plain" label={common.retry} onPress={restart} />
    </>
  ) : (
    <>
      <Button label={common.retry} onPress={restart} />
      {lasting && <Button look="secondary" label={setup.restore} onPress={restoreAnyway} />}
    </>
  );
  return (
    <StepScreen
      icon={ICONS[problem]}
      tint="warn"
      title={title}
      message={message}
      corner={lost && <LanguageSwitch />}
      actions={actions}
    >
      <PointList
        points={lost || lasting ? [advice, { icon: Archive, ...recovery[lost ? 'setAside' : 'lasting'] }] : [advice]}
      />
    </StepScreen>
  );
}
