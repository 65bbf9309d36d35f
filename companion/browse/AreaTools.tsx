import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { AREA_SORTS } from '@/db/schema';
import { areaHandovers } from '@/handover/blocks';
import { handoverHtml } from '@/handover/handover-html';
import { listHtml } from '@/handover/list-html';
import { useWords } from '@/i18n/use-words';
import type { BackupRow } from '@/tables';
import type { Contents } from '../contents';
import { Button } from '../kit/Button';
import { Choices } from '../kit/Choices';
import { usePrint } from '../use-print';

interface Props {
  contents: Contents;
  area: BackupRow<'area'>;
}

export function AreaSort({ area, onChange }: Pick<Props, 'area'> & { onChange(area: Props['area']): void }): ReactNode {
  const { list } = useWords().patients;
  return (
    <Choices
      label={list.sort}
      options={AREA_SORTS.map((value) => ({ value, label: list.sorts[value], testID: `sort-${value}` }))}
      value={area.sort}
      onChange={(sort) => onChange({ ...area, sort })}
    />
  );
}

export function AreaPrinting({ contents, area }: Props): ReactNode {
  const words = useWords();
  const print = usePrint(contents);
  const button = (label: string, html: typeof handoverHtml): ReactNode => (
    <Button
      icon={Printer}
      label={label}
      onClick={() => print((context) => html(areaHandovers([area], contents, context), context))}
      className="grow"
    />
  );
  return (
    <div className="flex flex-wrap gap-2 border-t border-line px-gutter py-4">
      {button(words.companion.print.handover, handoverHtml)}
      {button(words.companion.print.list, listHtml)}
    </div>
  );
}
