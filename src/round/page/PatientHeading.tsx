import type { ReactNode } from 'react';
import { View } from 'react-native';
import { askToMove } from '@/admission/stay-actions';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { admissionDay, ageAndSex, mrnLabel } from '@/patients/describe';
import { Nameplate } from '@/patients/Nameplate';
import type { PatientRecord } from '@/patients/use-patient';
import { useTick } from '@/patients/use-seen';
import { useToday } from '@/time/use-now';
import { Checkbox } from '@/ui/forms/Checkbox';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** Stays above the scrolling sections, so that the name and bed are in view while typing. */
export function PatientHeading({ patient, seen }: { patient: PatientRecord; seen?: boolean }): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const tick = useTick();
  const today = useToday();
  const { name, bed, mrn, status } = patient;
  const facts = [
    ageAndSex(patient, today, words),
    mrnLabel(mrn, words),
    status === 'active' && admissionDay(patient, today, words),
  ];
  return (
    <View className="flex-row items-center gap-3 pb-1.5 pe-5 ps-gutter">
      {status === 'active' ? (
        <Touchable accessibilityHint={words.patients.page.move} onPress={() => askToMove(notebook, patient)}>
          <BedBadge testID="page-bed" bed={bed} />
        </Touchable>
      ) : (
        <BedBadge testID="page-bed" bed={bed} muted />
      )}
      <Nameplate facts={facts}>
        <Text testID="page-name" level={1} variant={name.length > 36 ? 'heading' : 'large'} numberOfLines={3}>
          {name}
        </Text>
      </Nameplate>
      {seen !== undefined && (
        <Checkbox label={words.patients.seen} checked={seen} onChange={(checked) => tick(patient, checked)} />
      )}
    </View>
  );
}
