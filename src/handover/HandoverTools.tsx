import FlagIcon from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useAreas } from '@/areas/use-areas';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import type { RosterEntry } from '@/patients/roster';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/forms/Choices';
import { openSheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/Text';
import { AreaPicker } from './AreaPicker';
import type { Scope } from './handover-queries';
import { useTypingPatientId } from './use-typing';

interface Props {
  scope: Scope;
  patients: readonly RosterEntry[];
  onChange(scope: Scope): void;
}

/** The filters. While a field has the keyboard they give way to its patient's bed and name, which can't scroll away. */
export function HandoverTools({ scope, patients, onChange }: Props): ReactNode {
  const { handover, common } = useWords();
  const typingId = useTypingPatientId();
  const [ownId, ...addedIds] = scope.areaIds;
  const otherAreas = useAreas().data?.filter(({ id }) => id !== ownId) ?? [];
  const typingFor = patients.find(({ id }) => id === typingId);

  const pickAreas = (): Promise<void> =>
    openSheet({
      title: handover.includeAreas,
      render: (close) => (
        <AreaPicker
          areas={otherAreas}
          initialIds={addedIds}
          onChange={(ids) => onChange({ ...scope, areaIds: [ownId!, ...ids] })}
          onDone={close}
        />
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
    <View className="flex-row flex-wrap gap-1.5 px-gutter pb-2">
      <Chip
        icon={FlagIcon}
        label={handover.flagged}
        aria-label={handover.flaggedOnly}
        selected={scope.flaggedOnly}
        onPress={() => onChange({ ...scope, flaggedOnly: !scope.flaggedOnly })}
      />
      {otherAreas.length > 0 && (
        <Button
          small
          look={addedIds.length > 0 ? 'primary' : 'secondary'}
          icon={Layers}
          label={addedIds.length > 0 ? handover.areas(scope.areaIds.length) : handover.includeAreas}
          onPress={pickAreas}
        />
      )}
    </View>
  );
}
