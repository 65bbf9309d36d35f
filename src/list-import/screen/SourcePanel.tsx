import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { isBlank } from '@/text/typed-text';
import { Button, IconButton } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Input } from '@/ui/Input';
import { hideToast, showToast } from '@/ui/overlays/toast';
import { Text } from '@/ui/Text';
import { pastedTable, pickList } from '../source/pick-list';
import { textTable } from '../source/text-table';
import { tableOrRefusal } from '../table';
import { refusalText } from './describe-list';
import type { ListDraft } from './use-list-draft';

/** In characters. Laying out more than this in the field takes far longer than finding that it can't be read. */
const LONG_PASTE = 50_000;

/** Where the list comes from: the field, the clipboard or a file. */
export function SourcePanel({ draft, roomy }: { draft: ListDraft; roomy: boolean }): ReactNode {
  const words = useWords();
  const { common, listImport } = words;
  const { clipboard, files } = usePorts();
  const { source, setSource, table } = draft;
  // The field is uncontrolled, so text from elsewhere gets in by mounting it afresh.
  const [field, setField] = useState({ key: 0, initial: 'text' in source ? source.text : '' });
  const [reading, setReading] = useState(false);

  function replaceText(text: string): void {
    setField(({ key }) => ({ key: key + 1, initial: text }));
    setSource({ text });
  }

  async function paste(): Promise<void> {
    hideToast();
    const pasted = await pastedTable(clipboard);
    if (pasted) return setSource(pasted);
    const text = await clipboard.read();
    if (isBlank(text)) return showToast(listImport.emptyClipboard, { failure: true });
    const refusal = text.length > LONG_PASTE && tableOrRefusal(() => textTable(text)).refusal;
    if (refusal) return showToast(`${listImport.refused}. ${refusalText(refusal, words)}`, { failure: true });
    replaceText(text);
  }

  async function pick(): Promise<void> {
    hideToast();
    Keyboard.dismiss();
    setReading(true);
    const picked = await pickList(files).finally(() => setReading(false));
    if (picked) setSource(picked);
  }

  return (
    <View className="gap-2.5">
      {'text' in source ? (
        <Input
          key={field.key}
          testID="list-import-text"
          aria-label={listImport.field}
          placeholder={listImport.placeholder}
          multiline
          autoCorrect={false}
          spellCheck={false}
          defaultValue={field.initial}
          onChangeText={(text) => setSource({ ...source, text })}
          className={roomy ? 'h-48' : 'h-20'}
        />
      ) : (
        <View className={`${CARD} min-h-button flex-row items-center gap-3 px-card py-2`}>
          <Icon glyph={FileSpreadsheet} tone="accent" />
          <Text weight="strong" numberOfLines={2} className="flex-1">
            {source.fileName ?? listImport.pastedTable}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small={!!table}
          look={table ? 'secondary' : 'primary'}
          icon={ClipboardPaste}
          label={listImport.paste}
          onPress={paste}
          className="grow"
        />
        <Button
          testID="list-import-file"
          small={!!table}
          look="secondary"
          icon={FileSpreadsheet}
          label={listImport.pick}
          busy={reading}
          onPress={pick}
          className="grow"
        />
        {table && <IconButton icon={X} label={common.clear} onPress={() => replaceText('')} />}
      </View>
      {!table && (
        <Text variant="caption" tone="soft" className="px-1 pt-1">
          {listImport.hint}
        </Text>
      )}
    </View>
  );
}
