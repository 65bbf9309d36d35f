import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isolate, joinFields } from '@/text/direction';
import { Icon } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { choose } from '@/ui/overlays/menu';
import { Tag, type Tint } from '@/ui/Tag';
import { areaNamed, type Destination } from '../plan/destinations';
import { choosingRole, ROLES, valuesIn, type Role, type Table } from '../table';
import { excerpt, roleLabel } from './describe-list';
import type { ListDraft } from './use-list-draft';

/** More wards than this mean that some other column was taken for the ward. */
const MOST_WARDS_SHOWN = 40;

function Setting(tag: { label: string; tint: Tint }): ReactNode {
  return (
    <View className="max-w-32">
      <Tag {...tag} />
    </View>
  );
}

function Columns({ draft, table, open }: { draft: ListDraft; table: Table; open: boolean }): ReactNode {
  const words = useWords();
  const { columns: said } = words.listImport;
  const [toggled, setToggled] = useState<boolean>();
  const expanded = toggled ?? open;
  const columns = table.columns.flatMap(({ heading, role }, index) => {
    const sample = excerpt(valuesIn(table.rows, index).slice(0, 2).join('\t'), words);
    return sample ? { index, role, sample, title: excerpt(heading, words) || said.numbered(index + 1) } : [];
  });
  const unused = columns.flatMap(({ role, title }) => (role ? [] : title));
  if (columns.length === 0) return null;

  async function reassign({ index, role, title, sample }: (typeof columns)[number]): Promise<void> {
    const options = [null, ...ROLES.filter((each) => each !== 'unplaced' || role === each)].map((value) => ({
      value,
      label: value ? roleLabel(value, words) : said.unused,
    }));
    const chosen = await choose<Role | null>({ title, subtitle: sample, options, selected: role });
    setToggled(true);
    if (chosen !== undefined) draft.reread({ roles: choosingRole(table.columns, index, chosen) });
  }

  return (
    <RowGroup>
      <Row
        label={said.title}
        detail={unused.length > 0 ? said.someUnused(joinFields(unused, words.direction)) : said.allUsed}
        aria-expanded={expanded}
        trailing={<Icon glyph={expanded ? ChevronUp : ChevronDown} tone="faint" size={18} />}
        onPress={() => setToggled(!expanded)}
      />
      {expanded &&
        columns.map((column) => (
          <Row
            key={column.index}
            testID="list-import-column"
            label={column.title}
            detail={column.sample}
            trailing={
              <Setting
                label={column.role ? roleLabel(column.role, words) : said.unused}
                tint={column.role ? 'accent' : 'neutral'}
              />
            }
            onPress={() => reassign(column)}
          />
        ))}
    </RowGroup>
  );
}

function Wards({ draft, areaId }: { draft: ListDraft; areaId: string }): ReactNode {
  const { listImport, direction } = useWords();
  const { wards: said } = listImport;
  const areas = draft.preview.data?.areas ?? [];
  const wards = draft.plan?.destinations.filter(({ ward }) => ward) ?? [];
  const nameOf = (id: string | null): string => areas.find((area) => area.id === id)?.name ?? said.newArea;
  if (wards.length === 0) return null;

  async function redirect({ key, ward, areaId: selected }: Destination): Promise<void> {
    const options = [...areas.map(({ id }) => id), ...(areaNamed(areas, ward) ? [] : [null])].map((value) => ({
      value,
      label: nameOf(value),
    }));
    const chosen = await choose({ title: ward, subtitle: said.question, options, selected });
    if (chosen !== undefined) draft.decide({ wards: { [key]: chosen } });
  }

  return (
    <RowGroup title={said.title}>
      {wards.slice(0, MOST_WARDS_SHOWN).map((each) => (
        <Row
          key={each.key}
          label={each.ward}
          trailing={<Setting label={nameOf(each.areaId)} tint={each.areaId ? 'accent' : 'warn'} />}
          onPress={() => redirect(each)}
        />
      ))}
      {wards.some((each) => each.areaId !== areaId) && (
        <Row
          label={said.keepTogether(isolate(nameOf(areaId), direction))}
          onPress={() => draft.decide({ wards: Object.fromEntries(wards.map(({ key }) => [key, areaId])) })}
        />
      )}
    </RowGroup>
  );
}

/** What each column holds, and where each ward goes. The columns unfold by themselves when they need a look. */
export function ListSettings({ draft, areaId, open }: { draft: ListDraft; areaId: string; open: boolean }): ReactNode {
  const { table, preview, stale } = draft;
  if (!table || !preview.data) return null;
  const nobody = !stale && preview.data.patients.length === 0;
  return (
    <>
      <Columns
        draft={draft}
        table={preview.data.table}
        open={open || nobody || (!!table.inferred && !preview.data.layout.known)}
      />
      <Wards draft={draft} areaId={areaId} />
    </>
  );
}
