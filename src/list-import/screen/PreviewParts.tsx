import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { Nameplate } from '@/patients/Nameplate';
import { classes } from '@/ui/classes';
import { Checkbox } from '@/ui/forms/Checkbox';
import { Icon } from '@/ui/Icon';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text, type Tone } from '@/ui/Text';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import type { Tick } from '../plan/plan';
import type { Preview } from '../plan/read-preview';
import type { Source } from '../read/listed-patient';
import { excerpt } from './describe-list';
import type { ListDraft } from './use-list-draft';

export interface CardContext {
  draft: ListDraft;
  preview: Preview;
  areaId: string;
}

interface HeadProps {
  bed: string | null;
  name: string;
  details: (string | null | undefined | false)[];
  muted: boolean;
  tick?: Tick & { label: string };
  draft: ListDraft;
}

export function CardHead({ bed, name, details, muted, tick, draft }: HeadProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <BedBadge bed={bed} muted={muted} />
      <Nameplate facts={details}>
        <Text variant="row">{name}</Text>
      </Nameplate>
      {tick && (
        <Checkbox label={tick.label} checked={tick.on} onChange={(on) => draft.decide({ ticks: { [tick.key]: on } })} />
      )}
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
      <Paragraphs variant="caption">{children}</Paragraphs>
    </View>
  );
}

interface SourceProps extends TouchableProps {
  source: Source;
  title?: string;
}

/** The text that a row came from, and the way in to correcting it. */
export function SourceLine({ source, title, className, ...touchable }: SourceProps): ReactNode {
  const words = useWords();
  return (
    <Touchable
      testID="list-import-source"
      {...touchable}
      className={classes('min-h-11 flex-row items-center gap-2 py-1.5', className)}
    >
      <View className="flex-1">
        {!!title && (
          <Text variant="label" tone="soft">
            {title}
          </Text>
        )}
        <Text variant="caption" tone="soft" numberOfLines={2}>
          {excerpt(source.text, words)}
        </Text>
      </View>
      <Icon glyph={Pencil} tone="accent-ink" size={15} />
      <Text variant="label" tone="accent-ink">
        {words.listImport.correct.action}
      </Text>
    </Touchable>
  );
}
