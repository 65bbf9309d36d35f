import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { attempt } from '@/ui/attempt';
import { IconButton } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { Tick } from '@/ui/forms/Checkbox';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { shownFacts } from './describe-follow-up';
import { isOverdue } from './due';
import { askToEditFollowUp, markDone } from './follow-up-actions';
import { reopenFollowUp, setWaiting } from './follow-up-queries';
import { isOpen, type ShownFollowUp } from './follow-up-reading';

interface Props {
  item: ShownFollowUp;
  now: Date;
  /** Whose it is, in a list that is headed by time. */
  owner?: string[];
  /** For a discharged patient, who can have no open item. */
  fixed?: boolean;
  className?: string;
  /** Follows the pencil. */
  children?: ReactNode;
}

/** A tap marks an item done or reopens it, a long press marks it as waiting, and the pencil edits it. */
export function FollowUpLine({ item, now, owner = [], fixed, className, children }: Props): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const open = isOpen(item);
  const overdue = open && isOverdue(item.dueAt, now);
  const facts = joinFields(shownFacts(item, now, words, owner.length === 0), words.direction);
  return (
    <View testID={open ? 'follow-up' : 'done-follow-up'} className={classes('flex-row items-center', className)}>
      <Touchable
        role="checkbox"
        aria-checked={!open}
        onPress={() => (open ? markDone(notebook, item) : fixed || reopenFollowUp(notebook, item))}
        onLongPress={() => open && attempt(() => setWaiting(notebook, item, !item.waiting))}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1 ps-3.5"
      >
        <Tick square checked={!open} half={item.waiting} />
        <View
          className={classes(
            'flex-1 flex-row flex-wrap items-baseline gap-x-2',
            owner.length === 0 && 'justify-between',
            !open && !children && 'pe-3.5',
          )}
        >
          <Text
            tone={open ? 'ink' : 'soft'}
            className={classes(owner.length > 0 ? 'w-full' : 'max-w-full', !open && 'line-through')}
          >
            {item.text}
          </Text>
          {!!facts && (
            <Text
              variant="caption"
              weight={overdue ? 'strong' : 'regular'}
              tone={overdue ? 'danger' : 'soft'}
              className="max-w-full"
            >
              {facts}
            </Text>
          )}
          {owner.length > 0 && (
            <Text variant="caption" tone="soft" className="max-w-full">
              {joinFields(owner, words.direction)}
            </Text>
          )}
        </View>
      </Touchable>
      {open && (
        <IconButton
          look="quiet"
          icon={Pencil}
          size={16}
          label={words.followUps.editLabel(item.text)}
          onPress={() => askToEditFollowUp(notebook, item)}
        />
      )}
      {children}
    </View>
  );
}
