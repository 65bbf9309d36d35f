import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { Button } from '@/ui/Button';
import { Concealable } from '@/ui/Concealable';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { makeShareFile } from './make-files';
import { OneTimeWords } from './OneTimeWords';
import { OutgoingFooter } from './OutgoingFooter';
import { PatientPicker } from './PatientPicker';
import { readShareablePatients } from './shareable-patients';
import { useOutgoingFile } from './use-outgoing-file';

export function SharePatientsScreen(): ReactNode {
  const { title, share } = useWords().backup;
  const ports = usePorts();
  const notebook = useNotebook();
  const query = useLiveQuery({ key: ['shareable-patients'], read: readShareablePatients, topics: ['roster'] });
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  // From the tap until the file is made the choice can't change, so the file holds just whom the screen says.
  const [settled, setSettled] = useState(false);
  const outgoing = useOutgoingFile({
    make: (passphrase, report) => makeShareFile(ports, notebook, [...chosen], passphrase, report),
    leaving: { offered: share.leaving },
  });

  async function make(): Promise<void> {
    setSettled(true);
    try {
      // Its word list is large, and is kept out of start-up.
      const { newOneTimePassphrase } = await import('./one-time-passphrase');
      await outgoing.prepare(await newOneTimePassphrase(ports));
    } finally {
      setSettled(false);
    }
  }

  return (
    <Screen aboveKeyboard>
      <Header eyebrow={title} title={share.title} onBack={() => goBack('/backup')} />
      {outgoing.stage === 'choosing' ? (
        <Concealable concealed={settled} className="flex-1">
          <Loaded query={query}>
            {(rosters) =>
              rosters.length === 0 ? (
                <EmptyState icon={Users} {...share.empty} />
              ) : (
                <PatientPicker rosters={rosters} chosen={chosen} onChange={setChosen} />
              )
            }
          </Loaded>
        </Concealable>
      ) : (
        <OneTimeWords passphrase={outgoing.passphrase} patients={chosen.size} />
      )}
      <OutgoingFooter outgoing={outgoing} offerLabel={share.offer}>
        <Button
          testID="share-make"
          label={chosen.size === 0 ? share.choose : share.make(chosen.size)}
          disabled={chosen.size === 0}
          onPress={make}
          className="grow"
        />
      </OutgoingFooter>
    </Screen>
  );
}
