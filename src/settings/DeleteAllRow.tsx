import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Settings } from '@/db/schema';
import { useSession } from '@/db/use-session';
import { useWords } from '@/i18n/use-words';
import { useRequirePin } from '@/lock/use-require-pin';
import { usePorts } from '@/ports/use-ports';
import { useLastBackup } from '@/preferences/use-last-backup';
import { fold } from '@/text/fold';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/forms/Field';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { openSheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/Text';
import { orderDeletion } from './delete-all';

export function DeleteAllRow({ settings }: { settings: Settings }): ReactNode {
  const { label } = useWords().settings.deleteAll;
  const requirePin = useRequirePin();

  async function ask(): Promise<void> {
    if (await requirePin())
      await openSheet({ title: label, danger: true, render: () => <Confirmation settings={settings} /> });
  }

  return (
    <RowGroup>
      <Row danger icon={Trash} label={label} onPress={ask} />
    </RowGroup>
  );
}

function Confirmation({ settings }: { settings: Settings }): ReactNode {
  const { warning, onlyBackups, word, typeWord, confirm } = useWords().settings.deleteAll;
  const ports = usePorts();
  const { restart } = useSession();
  const [confirmed, setConfirmed] = useState(false);
  return (
    <>
      <Text tone="soft">{warning}</Text>
      <Banner tint="warn" title={useLastBackup(settings)} message={onlyBackups} />
      <TextField
        label={typeWord(word)}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => setConfirmed(fold(text) === fold(word))}
      />
      <Button look="danger" label={confirm} disabled={!confirmed} onPress={() => orderDeletion(ports).then(restart)} />
    </>
  );
}
