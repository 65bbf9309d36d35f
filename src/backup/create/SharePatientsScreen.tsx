import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { markExchanged } from '@/patients/patient-row';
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
import { idsInAreas, readShareablePatients } from './shareable-patients';
import { useOutgoingFile } from './use-outgoing-file';

/** It opens with these areas and these patients chosen. */
export function SharePatientsScreen({ areaIds, patientIds }: Record<'areaIds' | 'patientIds', string[]>): ReactNode {
  const { title, share } = useWords().backup;
  const ports = usePorts();
  const notebook = useNotebook();
  const query = useLiveQuery({ key: ['shareable-patients'], read: readShareablePatients, topics: ['roster'] });
  const [picked, setChosen] = useState<ReadonlySet<string>>();
  if (!picked && query.data)
    setChosen(
      new Set([
        ...idsInAreas(query.data, areaIds),
        ...query.data.flatMap(({ id }) => (patientIds.includes(id) ? id : [])),
      ]),
    );
  const chosen = picked ?? new Set<string>();
  // From the tap until the file is made the choice can't change, so the file holds just whom the screen says.
  const [settled, setSettled] = useState(false);
  const outgoing = useOutgoingFile({
    make: (passphrase, report) => makeShareFile(ports, notebook, [...chosen], passphrase, report),
    onOffered: () => notebook.write((writer) => markExchanged(writer, [...chosen]), ['roster']),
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
            {(patients) =>
              patients.length === 0 ? (
                <EmptyState icon={Users} {...share.empty} />
              ) : (
                <PatientPicker patients={patients} chosen={chosen} onChange={setChosen} />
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
