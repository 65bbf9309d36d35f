import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { Banner } from '@/ui/Banner';
import { Choices } from '@/ui/forms/Choices';
import { Field } from '@/ui/forms/Field';
import { refusalText } from './describe-list';
import type { ListDraft } from './use-list-draft';

function Problem({ draft: { table, preview, stale } }: { draft: ListDraft }): ReactNode {
  const words = useWords();
  const { listImport } = words;
  if (table?.refusal) {
    const message = refusalText(table.refusal, words);
    return <Banner tint="danger" icon={CircleAlert} title={listImport.refused} message={message} />;
  }
  if (table?.inferred && !preview.data?.layout.known)
    return <Banner tint="warn" icon={CircleAlert} {...listImport.noHeadings} />;
  if (!table || stale || preview.data?.patients.length !== 0) return null;
  return <Banner tint="warn" icon={CircleAlert} {...listImport.nobody} />;
}

/** Which sheet is read, what of the file isn't, and why a list can't be. */
export function ListNotices({ draft }: { draft: ListDraft }): ReactNode {
  const { listImport, direction } = useWords();
  const { source, setSource, tables, table } = draft;
  const hiddenSheets = joinFields(table?.hiddenSheets ?? [], direction);
  const hiddenColumns = joinFields(table?.hiddenColumns ?? [], direction);
  return (
    <>
      {tables.length > 1 && (
        <Field label={listImport.sheet}>
          <Choices
            label={listImport.sheet}
            options={tables.map(({ sheet = '' }, value) => ({ value, label: sheet }))}
            value={tables.findIndex(({ sheet }) => sheet === table?.sheet)}
            onChange={(sheet) => setSource(source, sheet)}
          />
        </Field>
      )}
      {!!hiddenSheets && (
        <Banner
          tint="warn"
          icon={EyeOff}
          title={listImport.hiddenSheets.title(hiddenSheets)}
          message={listImport.hiddenSheets.message}
        />
      )}
      {!!hiddenColumns && <Banner tint="warn" icon={EyeOff} title={listImport.hiddenColumns(hiddenColumns)} />}
      <Problem draft={draft} />
    </>
  );
}
