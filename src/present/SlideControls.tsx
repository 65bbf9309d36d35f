import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListPlus from 'lucide-react-native/icons/list-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotebook } from '@/db/use-notebook';
import { askNewFollowUp } from '@/follow-ups/follow-up-actions';
import { useWords } from '@/i18n/use-words';
import type { PatientFilter } from '@/patients/list-scope';
import type { RosterEntry } from '@/patients/roster';
import { IconButton } from '@/ui/Button';
import { withParams } from '@/ui/navigation';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export const RAIL_WIDTH = 76;

interface Props {
  /** Runs down the side of the screen, not along its foot. */
  rail: boolean;
  /** The area, and any filter. */
  scope: string;
  filter: PatientFilter;
  order: readonly string[];
  patient: RosterEntry;
  onTurn(id: string): void;
  onClose(): void;
}

export function SlideControls({ rail, scope, filter, order, patient, onTurn, onClose }: Props): ReactNode {
  const { common, patients, present, followUps } = useWords();
  const notebook = useNotebook();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
  const index = order.indexOf(patient.id);
  const turns = [
    { id: order[index - 1], label: patients.page.previous, icon: ChevronLeft, look: 'secondary' },
    { id: order[index + 1], label: patients.page.next, icon: ChevronRight, look: 'primary' },
  ] as const;

  const controls = (
    <>
      <View className={rail ? 'flex-1 justify-center' : 'w-full flex-row items-baseline justify-between gap-2'}>
        {!rail && (
          <Text variant="label" tone="accent-ink" className="shrink">
            {scope}
          </Text>
        )}
        <Text testID="slide-position" variant="label" tone="soft" align="center">
          {patients.page.position(index + 1, order.length)}
        </Text>
      </View>
      <IconButton icon={X} label={common.close} onPress={onClose} />
      <IconButton
        icon={BookOpen}
        label={present.openRecord}
        onPress={() => router.push(withParams(`/patient/${patient.id}`, filter))}
      />
      <IconButton
        icon={ListPlus}
        label={followUps.newLabel}
        onPress={() => askNewFollowUp(notebook, patient)}
        className={rail ? undefined : 'me-auto'}
      />
      {turns.map(({ id, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          repeatable
          mirrored
          disabled={!id}
          onPress={() => id && onTurn(id)}
          className={rail ? 'min-h-button min-w-button' : 'min-h-button min-w-16'}
        />
      ))}
    </>
  );
  if (!rail) return <ScreenFooter>{controls}</ScreenFooter>;
  return (
    <View className="items-center gap-1.5 border-s border-line pt-2" style={{ width: RAIL_WIDTH, paddingBottom }}>
      {controls}
    </View>
  );
}
