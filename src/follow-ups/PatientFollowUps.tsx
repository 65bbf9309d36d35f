import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/lists/Rows';
import type { OpenFollowUp } from './follow-up-queries';
import { FollowUpLine } from './FollowUpLine';
import { useMinute } from './use-follow-ups';

/** More would push the history and today's notes off the screen. */
const SHOWN_AT_FIRST = 4;

export const PatientFollowUps = memo(function PatientFollowUps({ items }: { items: OpenFollowUp[] }): ReactNode {
  const { followUps } = useWords();
  const now = useMinute();
  const [expanded, setExpanded] = useState(false);
  // The button takes as much room as one item, so it never hides just one.
  const shown = expanded || items.length <= SHOWN_AT_FIRST + 1 ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="mt-2">
      <RowGroup title={followUps.title}>
        {shown.map((item) => (
          <FollowUpLine key={item.id} item={item} now={now} />
        ))}
        {shown !== items && (
          <Button small look="plain" label={followUps.showAll(items.length)} onPress={() => setExpanded(true)} />
        )}
      </RowGroup>
    </View>
  );
});
