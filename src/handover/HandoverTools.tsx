import FlagIcon from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Area } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { FilterChips } from '@/patients/FilterChips';
import type { RosterEntry } from '@/patients/roster';
import { changeViews } from '@/preferences/settings-queries';
import { Button } from '@/ui/Button';
import { Chip, ChipStrip } from '@/ui/forms/Choices';
import { openSheet } from '@/ui/overlays/sheet';
import { TickList } from '@/ui/overlays/TickList';
import { Text } from '@/ui/Text';
import type { Scope } from './scope';
import { useTypingPatientId } from './use-typing';

interface Props {
  areaId: string;
  /** The areas that can be added to this one's handover, and those that are. */
  others: Area[];
  addedIds: string[];
  /** Everyone in its areas, whether they pass the filters or not. */
  patients: readonly RosterEntry[];
  filters: Omit<Scope, 'areaIds'>;
  onChange(filters: Omit<Scope, 'areaIds'>): void;
}

/** The filters. While a field has the keyboard they give way to its patient's bed and name, which can't scroll away. */
export function HandoverTools({ areaId, others, addedIds, patients, filters, onChange }: Props): ReactNode {
  const { handover, common } = useWords();
  const typingId = useTypingPatientId();
  const notebook = useNotebook();
  const typingFor = patients.find(({ id }) => id === typingId);

  const pickAreas = (): Promise<void> =>
    openSheet({
      title: handover.includeAreas,
      render: (close) => (
        <TickList
          options={others.map(({ id, name }) => ({ value: id, label: name }))}
          initial={addedIds}
          onChange={(ids) =>
            changeViews(notebook, ({ handoverAreas }) => ({ handoverAreas: { ...handoverAreas, [areaId]: ids } }))
          }
        >
          <Button label={common.done} onPress={close} />
        </TickList>
      ),
    });

  if (typingFor) {
    return (
      <View testID="handover-typing" className="flex-row items-center gap-2.5 px-gutter pb-2">
        <BedBadge bed={typingFor.bed} />
        <Text variant="row" numberOfLines={2} className="flex-1">
          {typingFor.name}
        </Text>
        <Button small look="tinted" label={common.done} onPress={() => Keyboard.dismiss()} />
      </View>
    );
  }
  return (
    <ChipStrip>
      {others.length > 0 && (
        <Button
          small
          look={addedIds.length > 0 ? 'primary' : 'secondary'}
          icon={Layers}
          label={addedIds.length > 0 ? handover.areas(addedIds.length + 1) : handover.otherAreas}
          aria-label={addedIds.length > 0 ? undefined : handover.includeAreas}
          onPress={pickAreas}
        />
      )}
      <Chip
        icon={FlagIcon}
        label={handover.flagged}
        aria-label={handover.flaggedOnly}
        selected={filters.flaggedOnly}
        onPress={() => onChange({ ...filters, flaggedOnly: !filters.flaggedOnly })}
      />
      <FilterChips patients={patients} filter={filters} onChange={(chosen) => onChange({ ...filters, ...chosen })} />
    </ChipStrip>
  );
}
