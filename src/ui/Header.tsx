import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './Button';
import { useIsShort } from './layout';
import { Text } from './Text';

export function BackButton({ onPress }: { onPress(): unknown }): ReactNode {
  return <IconButton icon={ChevronLeft} mirrored label={useWords().common.back} onPress={onPress} />;
}

export interface HeaderProps {
  title: string;
  eyebrow?: string;
  /** With a back button the title is smaller and shares its row, which leaves the screen to the content. */
  onBack?(): unknown;
  actions?: ReactNode;
}

export function Header({ title, eyebrow, onBack, actions }: HeaderProps): ReactNode {
  const compact = useIsShort() || !!onBack;
  return (
    <View className={`flex-row items-center gap-2 px-gutter ${compact ? 'py-2' : 'py-4'}`}>
      {onBack && <BackButton onPress={onBack} />}
      <View className={onBack ? 'flex-1 ps-1' : 'flex-1 gap-0.5'}>
        {!!eyebrow && (
          <Text variant="label" tone="accent-ink" numberOfLines={2}>
            {eyebrow}
          </Text>
        )}
        <Text level={1} variant={compact ? 'large' : 'title'} numberOfLines={compact ? 2 : undefined}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
