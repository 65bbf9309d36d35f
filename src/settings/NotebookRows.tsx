import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import type { Settings } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { useLastBackup } from '@/preferences/use-last-backup';
import { Row, RowGroup } from '@/ui/lists/Rows';

export function NotebookRows({ settings }: { settings: Settings }): ReactNode {
  const { settings: words, templates } = useWords();
  return (
    <RowGroup title={words.groups.notebook}>
      <Row
        icon={HardDriveDownload}
        label={words.backup.label}
        detail={useLastBackup(settings)}
        onPress={() => router.push('/backup')}
      />
      <Row icon={FileText} label={templates.title} onPress={() => router.push('/templates')} />
      <Row icon={Archive} label={words.discharged} onPress={() => router.push('/discharged')} />
    </RowGroup>
  );
}
