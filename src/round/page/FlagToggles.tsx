import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { askLabels } from '@/admission/stay-actions';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName, flagLines } from '@/patients/describe';
import { FLAG_LOOKS } from '@/patients/flag-looks';
import { clearFlag, raiseFlag } from '@/patients/record';
import type { PatientRecord } from '@/patients/use-patient';
import { FLAG_REASONS, FLAGS, type Flag } from '@/tables/patient-fields';
import { LIMITS } from '@/text/limits';
import { useToday } from '@/time/use-now';
import { Button, IconButton } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { TextPrompt } from '@/ui/forms/TextPrompt';
import { Icon } from '@/ui/Icon';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { TINTS } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function FlagToggles({ patient }: { patient: PatientRecord }): ReactNode {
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
    <View className="w-full flex-row gap-1.5">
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
            aria-label={line ?? flagging.offers[flag]}
            onPress={() => askReason(flag)}
            className={classes(
              'min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-card px-2 py-1',
              raised.length === FLAGS.length ? 'flex-1' : 'shrink',
              surface,
            )}
          >
            <Icon glyph={icon} tone={tone} size={16} />
            {/* Beside a flag that is raised, the other is only its icon. */}
            {(line || raised.length === 0) && (
              <Text variant="label" tone={tone} className="shrink">
                {line ?? flagging.offers[flag]}
              </Text>
            )}
          </Touchable>
        );
      })}
      <IconButton
        testID="labels-edit"
        icon={TagIcon}
        size={16}
        label={words.patients.labelling.title}
        onPress={() => askLabels(notebook, patient)}
        className="ms-auto"
      />
    </View>
  );
}
