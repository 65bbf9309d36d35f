import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '@/ui/Button';
import { Tick } from '@/ui/forms/Checkbox';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { describeDue, isOverdue } from './due';
import { askToEditFollowUp, markDone } from './follow-up-actions';
import type { OpenFollowUp } from './follow-up-queries';

/** An open item. A tap marks it done, and the pencil edits it. */
export function FollowUpLine({ item, now }: { item: OpenFollowUp; now: Date }): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const due = describeDue(item.dueAt, now, words);
  const overdue = isOverdue(item.dueAt, now);
  return (
    <View testID="follow-up" className="flex-row items-center pe-1.5">
      <Touchable
        role="checkbox"
        aria-checked={false}
        onPress={() => markDone(notebook, item)}
        className="min-h-button flex-1 flex-row items-center gap-3 py-2 ps-3.5"
      >
        <Tick checked={false} />
        <View className="flex-1 items-start">
          <Paragraphs weight="strong" className="max-w-full">
            {item.text}
          </Paragraphs>
          {due && (
            <Text variant="caption" weight={overdue ? 'strong' : 'regular'} tone={overdue ? 'danger' : 'soft'}>
              {due}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        look="quiet"
        icon={Pencil}
        label={words.followUps.editLabel(item.text)}
        onPress={() => askToEditFollowUp(notebook, item)}
      />
    </View>
  );
}
