import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName, bedText } from '@/patients/describe';
import { LookalikeTags } from '@/patients/LookalikeTags';
import { isolate } from '@/text/direction';
import { IconButton } from '@/ui/Button';
import { cardRow, type CardPlace } from '@/ui/Card';
import { classes } from '@/ui/classes';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { DueGroup } from '../due';
import { askNewFollowUp } from '../follow-up-actions';
import type { ListedFollowUp } from '../follow-up-reading';
import { FollowUpLine } from '../FollowUpLine';
import type { TabGroup } from './tab-lines';

const openPatient = (id: string): void => router.push(`/patient/${id}`);

export function GroupHeading({ group, total }: { group: DueGroup; total: number }): ReactNode {
  const { groups } = useWords().followUps;
  return (
    <View testID={`group-${group}`} className="flex-row items-center gap-2 pb-1">
      <Text level={2} variant="label" tone={group === 'overdue' ? 'danger' : 'soft'}>
        {groups[group]}
      </Text>
      <Tag tint={group === 'overdue' ? 'danger' : 'neutral'} label={String(total)} />
    </View>
  );
}

const surface = (place: CardPlace): string => classes(cardRow(place), 'bg-card', place.last && 'mb-1.5');

function BedTag({ bed }: { bed: string | null }): ReactNode {
  const words = useWords();
  return <Tag tint="accent" label={bed ? isolate(bed, words.direction) : '–'} spoken={bedText({ bed }, words)} />;
}

export function OwnerRow({ patient, ...place }: CardPlace & Required<Pick<TabGroup, 'patient'>>): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  return (
    <View testID="follow-up-patient" className={classes(surface(place), 'flex-row items-center')}>
      <Touchable
        onPress={() => openPatient(patient.id)}
        className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-2 py-1 ps-2.5"
      >
        <BedTag bed={patient.bed} />
        <Text weight="strong" className="shrink">
          {patient.name}
        </Text>
        <Text variant="caption" tone="soft" className="shrink">
          {patient.areaName}
        </Text>
        <LookalikeTags kinds={patient.lookalikes} />
      </Touchable>
      <IconButton
        look="plain"
        icon={Plus}
        label={words.followUps.newFor(bedAndName(patient, words))}
        onPress={() => askNewFollowUp(notebook, patient)}
      />
    </View>
  );
}

interface ItemProps extends CardPlace {
  item: ListedFollowUp;
  now: Date;
  /** Whether the row itself has to name its patient. */
  named: boolean;
}

export const ItemRow = memo(function ItemRow({ item, now, named, ...place }: ItemProps): ReactNode {
  const words = useWords();
  return (
    <FollowUpLine item={item} now={now} owner={named ? [item.name, item.areaName] : []} className={surface(place)}>
      {named && (
        <Touchable
          aria-label={words.followUps.openPatient(bedAndName(item, words))}
          onPress={() => openPatient(item.patientId)}
          className="min-h-11 min-w-12 max-w-24 items-end justify-center self-stretch pe-2.5"
        >
          <BedTag bed={item.bed} />
        </Touchable>
      )}
    </FollowUpLine>
  );
});
