import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '@/ui/Button';
import { useBottomClearance } from '@/ui/layout';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export const RAIL_WIDTH = 76;

interface Props {
  /** Runs down the side of the screen, not along its foot. */
  rail: boolean;
  areaName: string;
  order: readonly string[];
  currentId: string;
  onTurn(id: string): void;
  onClose(): void;
}

export function SlideControls({ rail, areaName, order, currentId, onTurn, onClose }: Props): ReactNode {
  const { common, patients } = useWords();
  const paddingBottom = useBottomClearance();
  const index = order.indexOf(currentId);
  const turns = [
    { id: order[index - 1], label: patients.page.previous, icon: ChevronLeft, look: 'secondary' },
    { id: order[index + 1], label: patients.page.next, icon: ChevronRight, look: 'primary' },
  ] as const;

  const controls = (
    <>
      <IconButton icon={X} label={common.close} onPress={onClose} />
      <View className="flex-1 justify-center px-1">
        {!rail && (
          <Text variant="label" tone="accent-ink" numberOfLines={1}>
            {areaName}
          </Text>
        )}
        <Text testID="slide-position" weight="strong" tone="soft" align={rail ? 'center' : 'start'}>
          {patients.page.position(index + 1, order.length)}
        </Text>
      </View>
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
    <View className="items-center gap-2 border-s border-line pt-4" style={{ width: RAIL_WIDTH, paddingBottom }}>
      {controls}
    </View>
  );
}
