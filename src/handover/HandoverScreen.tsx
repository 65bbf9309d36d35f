import Columns3 from 'lucide-react-native/icons/columns-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import type { Views } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { ALL_AREAS, rostersOf, type PatientFilter } from '@/patients/list-scope';
import type { Roster } from '@/patients/roster';
import { useRosters } from '@/patients/use-patient';
import { useSettings } from '@/preferences/use-settings';
import { joinFields } from '@/text/direction';
import { Button, IconButton } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { allOf, Gone, Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { openMenu } from '@/ui/overlays/menu';
import { Screen, ScreenFooter } from '@/ui/Screen';
import { BlockList } from './BlockList';
import { readEscalatedIds } from './handover-queries';
import { HandoverTools } from './HandoverTools';
import { applyScope, type Scope } from './scope';
import { ScopeNotice } from './ScopeNotice';
import { shareScoped } from './share-actions';
import { useHandoverCommands } from './use-handover-commands';
import { usePrintedList } from './use-printed-list';

interface Props {
  areaId: string;
  /** The filter that it opens with. */
  filter: PatientFilter;
}

export function HandoverScreen(props: Props): ReactNode {
  const settings = useSettings();
  const rosters = useRosters();
  // It names no topic, since any patient's severity can change who counts as flagged.
  const escalated = useLiveQuery({ key: ['escalated'], read: readEscalatedIds });
  return (
    <Screen width="wide">
      <Loaded alone query={allOf({ settings, rosters, escalated })}>
        {(read) =>
          rostersOf(read.rosters, props.areaId).length > 0 ? (
            <HandoverView {...props} all={read.rosters} views={read.settings.views} escalatedIds={read.escalated} />
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Screen>
  );
}

function HandoverView({
  areaId,
  filter,
  all,
  views,
  escalatedIds,
}: Props & { all: Roster[]; views: Views; escalatedIds: string[] }): ReactNode {
  const words = useWords();
  const { handover } = words;
  const own = rostersOf(all, areaId);
  const others = all.filter((roster) => !own.includes(roster)).map(({ area }) => area);
  const addedIds = others.map(({ id }) => id).filter((id) => views.handoverAreas?.[areaId]?.includes(id));
  const [filters, setFilters] = useState<Omit<Scope, 'areaIds'>>({ ...filter, flaggedOnly: false });
  const scope = { ...filters, areaIds: [...own.map(({ area }) => area.id), ...addedIds] };
  const scoped = applyScope(all, scope, escalatedIds, words);
  const commands = useHandoverCommands(scope);
  const { printList, chooseColumns } = usePrintedList(() => scope);
  const shown = scoped.rosters.reduce((sum, { entries }) => sum + entries.length, 0);
  const ready = shown > 0;

  const showOptions = (): Promise<void> =>
    openMenu({
      title: handover.options,
      actions: [
        { label: handover.insertEvents, icon: ListPlus, run: commands.insertAllEvents },
        { label: words.documents.list.print, icon: Printer, run: printList },
        { label: words.documents.list.chooseColumns, icon: Columns3, run: chooseColumns },
        {
          label: words.backup.share.title,
          icon: Users,
          run: () => shareScoped(scoped),
        },
        { label: handover.regenerate.all, icon: RotateCcw, run: commands.regenerateAll },
      ],
    });

  return (
    <>
      <Header
        title={areaId === ALL_AREAS ? words.areas.allPatients : own[0]!.area.name}
        eyebrow={joinFields([words.patients.list.handover, words.areas.patients(shown)], words.direction)}
        onBack={() => goBack(`/area/${areaId}`)}
        actions={ready && <IconButton icon={Ellipsis} label={handover.options} onPress={showOptions} />}
      />
      <HandoverTools
        areaId={areaId}
        others={others}
        addedIds={addedIds}
        patients={all.flatMap(({ area, entries }) => (scope.areaIds.includes(area.id) ? entries : []))}
        filters={filters}
        onChange={setFilters}
      />
      <BlockList rosters={scoped.rosters} filtered={scoped.conditions.length > 0} />
      {ready && (
        <ScreenFooter atEnd>
          <ScopeNotice scoped={scoped} />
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
