import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { ScreenFooter } from '@/ui/Screen';
import { LongWorkView } from '../LongWorkView';
import type { OutgoingFile } from './use-outgoing-file';

interface Props {
  outgoing: OutgoingFile;
  offerLabel: string;
  /** In place of Done, once the file has been offered. */
  closing?: { label: string; onPress(): unknown };
  /** The button that makes the file. */
  children: ReactNode;
}

/** The next step for a backup or a share file, with what went wrong in the last one. */
export function OutgoingFooter({ outgoing, offerLabel, closing, children }: Props): ReactNode {
  const { stage, work, failure, offer } = outgoing;
  const { backup, common } = useWords();
  const actions = {
    choosing: children,
    ready: <Button key="offer" icon={Share} label={offerLabel} onPress={offer} className="grow" />,
    offered: (
      <>
        <Button look="secondary" icon={Share} label={backup.offerAgain} onPress={offer} className="grow" />
        <Button label={common.done} onPress={() => goBack('/backup')} {...closing} className="grow" />
      </>
    ),
  };
  return (
    <ScreenFooter>
      {!!failure && (
        <View className="w-full">
          <Banner tint="danger" icon={CircleAlert} title={failure} />
        </View>
      )}
      {work.running ? <LongWorkView work={work} /> : actions[stage]}
    </ScreenFooter>
  );
}
