import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import type { Roster } from '@/patients/roster';
import { useRoster } from '@/patients/use-patient';
import { joinFields } from '@/text/direction';
import { Button, IconButton } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { openMenu } from '@/ui/overlays/menu';
import { Screen, ScreenFooter } from '@/ui/Screen';
import { BlockList } from './BlockList';
import type { Scope } from './handover-queries';
import { HandoverTools } from './HandoverTools';
import { useHandoverCommands } from './use-handover-commands';
import { useScopedRosters } from './use-scoped-rosters';

export function HandoverScreen({ areaId }: { areaId: string }): ReactNode {
  return (
    <Screen width="wide">
      <Loaded alone query={useRoster(areaId)}>
        {(roster) => <AreaHandoverView roster={roster} />}
      </Loaded>
    </Screen>
  );
}

function AreaHandoverView({ roster }: { roster: Roster }): ReactNode {
  const words = useWords();
  const { handover } = words;
  const { area } = roster;
  const [scope, setScope] = useState<Scope>({ areaIds: [area.id], flaggedOnly: false });
  const { rosters, query } = useScopedRosters(scope);
  const commands = useHandoverCommands(scope);
  const patients = rosters.flatMap(({ entries }) => entries);
  const ready = patients.length > 0 && !query.isError;

  const showOptions = (): Promise<void> =>
    openMenu({
      title: handover.options,
      actions: [
        { label: words.documents.list.print, icon: Printer, run: commands.printList },
        {
          label: words.backup.share.title,
          icon: Users,
          run: () => router.push(`/backup/share?areaIds=${scope.areaIds.join()}`),
        },
        { label: handover.regenerate.all, icon: RotateCcw, run: commands.regenerateAll },
      ],
    });

  return (
    <>
      <Header
        title={area.name}
        eyebrow={joinFields([words.patients.list.handover, words.areas.patients(patients.length)], words.direction)}
        onBack={() => goBack(`/area/${area.id}`)}
        actions={ready && <IconButton icon={Ellipsis} label={handover.options} onPress={showOptions} />}
      />
      <HandoverTools scope={scope} patients={patients} onChange={setScope} />
      {query.isError ? (
        <Loaded query={query}>{() => null}</Loaded>
      ) : (
        <BlockList rosters={rosters} flaggedOnly={scope.flaggedOnly} />
      )}
      {ready && (
        <ScreenFooter atEnd>
          <Button
            look="secondary"
            label={handover.textLabel}
            busy={commands.busy === 'text'}
            onPress={commands.shareText}
            className="grow"
          />
          <Button
            label={handover.pdfLabel}
            busy={commands.busy === 'pdf'}
            onPress={commands.sharePdf}
            className="grow"
          />
        </ScreenFooter>
      )}
    </>
  );
}
