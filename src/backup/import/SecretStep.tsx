import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import type { BackupHeader } from '@/backup-file/header';
import { useWords } from '@/i18n/use-words';
import type { TemporaryFile } from '@/ports/files';
import { ALWAYS_LTR } from '@/text/direction';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/forms/Choices';
import { TextField } from '@/ui/forms/Field';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { ScreenBody, ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { LongWorkView } from '../LongWorkView';
import type { ImportFlow } from './use-import';

interface Props {
  flow: ImportFlow;
  file: TemporaryFile;
  header: BackupHeader;
}

export function SecretStep({ flow, file, header: { kind, createdAt } }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const { secret } = words.fileImport;
  const [typed, setTyped] = useState('');
  // Six words that are being read out are hard to type blind, and they open nothing else.
  const [shown, setShown] = useState(kind === 'share');
  const working = !!flow.work.running;
  const open = (): unknown => typed && flow.open(typed);

  return (
    <>
      <ScreenBody>
        <RowGroup>
          <Row
            icon={FileLock}
            label={file.name}
            detail={secret.madeAt(describeTime(createdAt, today, words))}
            trailing={
              <Text variant="label" tone="accent-ink">
                {secret.changeFile}
              </Text>
            }
            disabled={working}
            onPress={flow.pick}
          />
        </RowGroup>
        <Text tone="soft">{secret.hints[kind]}</Text>
        <TextField
          testID="import-secret"
          style={ALWAYS_LTR}
          label={secret.labels[kind]}
          error={flow.problem}
          autoFocus
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="go"
          onChangeText={setTyped}
          onSubmitEditing={open}
        />
        <Chip
          icon={Eye}
          label={words.backup.full.show}
          selected={shown}
          onPress={() => setShown(!shown)}
          className="self-start"
        />
      </ScreenBody>
      <ScreenFooter>
        <LongWorkView work={flow.work} />
        {!working && (
          <Button testID="import-open" label={secret.open} disabled={!typed} onPress={open} className="grow" />
        )}
      </ScreenFooter>
    </>
  );
}
