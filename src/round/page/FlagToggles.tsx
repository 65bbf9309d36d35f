import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName, flagLines } from '@/patients/describe';
import { FLAG_LOOKS } from '@/patients/flag-looks';
import { clearFlag, raiseFlag } from '@/patients/record';
import type { PatientSummary } from '@/patients/roster';
import { FLAG_REASONS, FLAGS, type Flag } from '@/tables/patient-fields';
import { LIMITS } from '@/text/limits';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { TextPrompt } from '@/ui/forms/TextPrompt';
import { Icon } from '@/ui/Icon';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { TINTS } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function FlagToggles({ patient }: { patient: PatientSummary }): ReactNode {
  const words = useWords();
  const { flags, flagging } = words.patients;
  const notebook = useNotebook();
  const raised = flagLines(patient, useToday(), words);

  const askReason = (flag: Flag): Promise<void> =>
    openSheet({
      title: flagging.label(flags[flag]),
      subtitle: bedAndName(patient, words),
      render: (close) => (
        <TextPrompt
          label={flagging.reason}
          placeholder={flagging.reasonHint}
          initial={patient[FLAG_REASONS[flag]] ?? ''}
          limit={LIMITS.flagReason}
          requiredMessage={flagging.reasonRequired}
          submitLabel={patient[flag] ? words.common.save : flagging.set}
          onSubmit={(reason) => raiseFlag(notebook, patient.id, flag, reason).then(close)}
        >
          {patient[flag] && (
            <Button
              look="secondary"
              label={flagging.clear}
              className="grow"
              onPress={async () => {
                showToast(flagging.cleared, { undo: await clearFlag(notebook, patient.id, flag) });
                close();
              }}
            />
          )}
        </TextPrompt>
      ),
    });

  return (
    <View className="flex-row flex-wrap gap-2">
      {FLAGS.map((flag) => {
        const line = raised.find((each) => each.flag === flag)?.text;
        const { tint, icon } = FLAG_LOOKS[flag];
        const [surface, tone] = line ? TINTS[tint] : (['border border-line bg-card', 'soft'] as const);
        return (
          <Touchable
            key={flag}
            testID={`flag-${flag}`}
            role="switch"
            aria-checked={!!line}
            onPress={() => askReason(flag)}
            className={`min-h-11 max-w-full flex-row items-center gap-2 rounded-card px-3.5 py-2 ${surface}`}
          >
            <View>
              <Icon glyph={line ? icon : Plus} tone={tone} size={16} />
            </View>
            <Text variant="label" tone={tone} className="shrink">
              {line ?? flagging.offers[flag]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
