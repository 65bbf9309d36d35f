import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '@/db/schema';
import { BackButton } from '@/ui/Header';
import { Text } from '@/ui/Text';
import { BedBadge } from './BedBadge';

interface Props {
  patient: Pick<Patient, 'name' | 'bed'>;
  /** What the screen is for. */
  caption: string;
  onBack(): unknown;
  /** Buttons at its end. */
  children?: ReactNode;
}

/** The head of a screen on which something is written for one patient. It never scrolls away. */
export function PatientBar({ patient, caption, onBack, children }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 px-gutter py-2">
      <BackButton onPress={onBack} />
      <BedBadge bed={patient.bed} />
      <View className="flex-1">
        <Text testID="bar-name" level={1} variant="heading" numberOfLines={2}>
          {patient.name}
        </Text>
        <Text variant="caption" tone="soft" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}
