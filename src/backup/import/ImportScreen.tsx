import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, type ReactNode } from 'react';
import { RemindersBanner } from '@/follow-ups/RemindersBanner';
import { useHasUpcoming } from '@/follow-ups/use-follow-ups';
import { useReminders } from '@/follow-ups/use-reminders';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/use-announcement';
import { PreviewStep } from './PreviewStep';
import { SecretStep } from './SecretStep';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
  const { title, kinds, pick, done } = useWords().fileImport;
  const flow = useImport();
  const { step, problem, work } = flow;
  useAnnouncement(step.name === 'done' && done.title);
  return (
    <Screen aboveKeyboard>
      <Header
        title={title}
        eyebrow={'header' in step ? kinds[step.header.kind] : undefined}
        onBack={work.running ? work.cancel : goBack}
      />
      {step.name === 'pick' && (
        <>
          <ScreenBody>
            <EmptyState icon={FileDown} title={pick.title} message={pick.message} />
            {!!problem && <Banner tint="danger" icon={CircleAlert} title={problem} />}
          </ScreenBody>
          <ScreenFooter>
            <Button testID="import-pick" icon={FolderOpen} label={pick.action} onPress={flow.pick} className="grow" />
          </ScreenFooter>
        </>
      )}
      {step.name === 'secret' && (
        <SecretStep key={step.header.salt} flow={flow} file={step.file} header={step.header} />
      )}
      {step.name === 'preview' && <PreviewStep flow={flow} preview={step.preview} laterTurn={!!step.turn} />}
      {step.name === 'done' && (
        <>
          <ScreenBody>
            <ImportedReminders />
            <EmptyState
              icon={CircleCheck}
              title={done.title}
              message={done.message(step.result.added, step.result.updated)}
            />
          </ScreenBody>
          <ScreenFooter>
            <Button label={done.action} onPress={() => router.dismissTo('/')} className="grow" />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

/** On a new phone, nothing has asked for permission to remind yet. */
function ImportedReminders(): ReactNode {
  const expected = useHasUpcoming();
  const scheduler = useReminders((reminders) => reminders.scheduler);
  useEffect(() => void (expected && scheduler?.requestPermission()), [expected, scheduler]);
  return expected && <RemindersBanner expected />;
}
