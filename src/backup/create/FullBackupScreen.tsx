import FileLock from 'lucide-react-native/icons/file-lock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { changeSettings } from '@/preferences/settings-queries';
import { attempt } from '@/ui/attempt';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { PointList } from '@/ui/PointList';
import { Screen, ScreenBody } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/use-announcement';
import { makeFullBackup } from './make-files';
import { OutgoingFooter } from './OutgoingFooter';
import { SecretFields } from './SecretFields';
import { useOutgoingFile } from './use-outgoing-file';
import { useSecretForm } from './use-secret-form';

export function FullBackupScreen(): ReactNode {
  const { title, full, notKeptHere } = useWords().backup;
  const ports = usePorts();
  const notebook = useNotebook();
  const form = useSecretForm();
  const outgoing = useOutgoingFile({
    make: (passphrase, report) => makeFullBackup(ports, notebook, passphrase, report),

    leaving: { ready: { ...full.leaving, danger: true } },
  });
  const make = (): Promise<void> => attempt(() => form.submit(outgoing.prepare));
  useAnnouncement(outgoing.stage !== 'choosing' && full[outgoing.stage].title);

  async function recordArrival(): Promise<void> {
    await changeSettings(notebook, { lastBackupAt: outgoing.madeAt });
    goBack('/backup');
  }

  return (
    <Screen aboveKeyboard>
      <Header eyebrow={title} title={full.title} onBack={() => goBack('/backup')} />
      <ScreenBody>
        {outgoing.stage === 'choosing' ? (
          <>
            <SecretFields
              control={form.control}
              editable={!outgoing.work.running}
              onNext={form.focusRepeat}
              onSubmit={make}
            />
            <PointList
              points={[
                { icon: KeyRound, message: full.opensWith },
                { icon: HardDrive, message: notKeptHere },
              ]}
            />
          </>
        ) : (
          <EmptyState icon={outgoing.stage === 'ready' ? ShieldCheck : FileLock} {...full[outgoing.stage]} />
        )}
      </ScreenBody>
      <OutgoingFooter
        outgoing={outgoing}
        offerLabel={full.offer}
        closing={{ label: full.arrived, onPress: recordArrival }}
      >
        <Button label={full.make} onPress={make} className="grow" />
      </OutgoingFooter>
    </Screen>
  );
}
