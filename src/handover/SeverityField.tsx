import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SEVERITIES } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { FLAG_LOOKS } from '@/patients/flag-looks';
import { classes } from '@/ui/classes';
import { Icon } from '@/ui/Icon';
import { TINTS } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { BlockField } from './blocks';
import { chooseSeverity } from './edits';
import { FieldFrame, FieldHeading } from './FieldFrame';

const LOOKS = {
  stable: { tint: 'accent', icon: CircleCheck, border: 'border-accent' },
  watcher: { tint: 'warn', icon: Eye, border: 'border-warn' },
  unstable: { ...FLAG_LOOKS.unstable, border: 'border-danger' },
} as const;

export const SeverityField = memo(function SeverityField({
  entry,
}: {
  entry: BlockField<'illnessSeverity'>;
}): ReactNode {
  const { fields, severities } = useWords().handover;
  const notebook = useNotebook();
  return (
    <FieldFrame entry={entry}>
      <View className="gap-1 px-card py-2.5">
        <FieldHeading entry={entry} />
        <View role="radiogroup" aria-label={fields.illnessSeverity} className="flex-row flex-wrap gap-1.5">
          {SEVERITIES.map((severity) => {
            const { tint, icon, border } = LOOKS[severity];
            const [surface, tone] = TINTS[tint];
            const selected = severity === entry.value;
            return (
              <Touchable
                key={severity}
                role="radio"
                aria-checked={selected}
                onPress={() => chooseSeverity(notebook, entry, severity)}
                className={classes(
                  'min-h-11 grow flex-row items-center justify-center gap-1 rounded-full border px-2',
                  selected ? classes(surface, border) : 'border-line',
                )}
              >
                {selected && <Icon glyph={icon} tone={tone} size={15} />}
                <Text variant="label" tone={selected ? tone : 'soft'}>
                  {severities[severity]}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </FieldFrame>
  );
});
