import Check from 'lucide-react-native/icons/check';
import { Icon } from '../Icon';
import { Row, RowGroup, type RowProps } from '../lists/Rows';
import { openSheet } from './sheet';

interface Heading {
  title: string;
  subtitle?: string;
}

type MenuRow = Pick<RowProps, 'label' | 'detail' | 'icon' | 'danger' | 'testID'>;

export type Option<Value> = MenuRow & { value: Value };

/** A sheet of options. Resolves with the chosen value, or undefined if it is dismissed. */
export function choose<Value>(
  request: Heading & { options: readonly Option<Value>[]; selected?: Value },
): Promise<Value | undefined> {
  const { options, selected, ...heading } = request;
  return openSheet<Value>({
    ...heading,
    render: (close) => (
      <RowGroup {...(selected !== undefined && { role: 'radiogroup', 'aria-label': heading.title })}>
        {options.map(({ value, ...entry }, index) => (
          <Row
            key={index}
            {...entry}
            {...(selected !== undefined && { role: 'radio', 'aria-checked': value === selected })}
            trailing={value === selected ? <Icon glyph={Check} tone="accent" /> : null}
            onPress={() => close(value)}
          />
        ))}
      </RowGroup>
    ),
  });
}

export type MenuAction = MenuRow & { run(): unknown };

/** A sheet of actions. The chosen one runs once the sheet has gone. False entries are left out. */
export async function openMenu({
  actions,
  ...heading
}: Heading & { actions: readonly (MenuAction | false)[] }): Promise<void> {
  const options = actions
    .filter((action) => action !== false)
    .map(({ run, ...entry }) => ({ ...entry, value: { run } }));
  await (await choose({ ...heading, options }))?.run();
}
