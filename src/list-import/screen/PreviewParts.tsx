import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { Nameplate } from '@/patients/Nameplate';
import { isSafetyField } from '@/tables/patient-fields';
import { isolate } from '@/text/direction';
import { classes } from '@/ui/classes';
import { Checkbox, Tick as TickMark } from '@/ui/forms/Checkbox';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text, type Tone } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { PlannedPatient, Tick } from '../plan/plan-import';
import type { ListedValues } from '../read/listed-patient';
import { roleLabel, valueText } from './describe-list';

export type OnTick = (key: string, on: boolean) => void;

interface HeadProps {
  bed: string | null;
  name: string;
  details: (string | null | undefined | false)[];
  muted: boolean;
  tick?: Tick & { label: string };
  onTick: OnTick;
}

export function CardHead({ bed, name, details, muted, tick, onTick }: HeadProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <BedBadge bed={bed} muted={muted} />
      <Nameplate facts={details}>
        <Text variant="row">{name}</Text>
      </Nameplate>
      {tick && <Checkbox label={tick.label} checked={tick.on} onChange={(on) => onTick(tick.key, on)} />}
    </View>
  );
}

export function Value({ label, tone, children }: { label: string; tone?: Tone; children: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 px-1">
      <Text variant="caption" tone={tone ?? 'soft'} className="min-w-24 max-w-full">
        {label}
      </Text>
      <View className="min-w-40 flex-1">
        <Paragraphs variant="caption" weight="strong" tone={tone}>
          {children}
        </Paragraphs>
      </View>
    </View>
  );
}

export function Caution({ children }: { children: string }): ReactNode {
  return (
    <View className="rounded-chip bg-warn-tint px-2.5 py-1.5">
      <Text variant="caption">{children}</Text>
    </View>
  );
}

interface DifferenceProps {
  difference: PlannedPatient['differences'][number];
  record: Patient;
  values: ListedValues;
  onTick: OnTick;
}

/** A field on which the list and the record disagree. The record stands unless this is ticked. */
export function Difference({ difference: { field, key, on }, record, values, onTick }: DifferenceProps): ReactNode {
  const words = useWords();
  const { difference } = words.listImport;
  const grave = isSafetyField(field);
  const shown = (source: Partial<Patient>): string => isolate(valueText(field, source, words), words.direction);
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      onPress={() => onTick(key, !on)}
      className={classes('flex-row items-center gap-2 rounded-chip p-2.5', grave ? 'bg-danger-tint' : 'bg-well')}
    >
      <View className="flex-1">
        <Text variant="label" tone={grave ? 'danger' : 'ink'}>
          {roleLabel(field, words)}
        </Text>
        <Text variant="caption" tone="soft" className={classes(on && 'line-through')}>
          {difference.held(shown(record))}
        </Text>
        <Text variant="caption">{difference.listed(shown(values))}</Text>
      </View>
      <TickMark checked={on} />
    </Touchable>
  );
}
