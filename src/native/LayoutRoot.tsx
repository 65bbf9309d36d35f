import { LocaleProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LayoutRootProps } from '@/ports/layout';

/**
 * `I18nManager` can change direction only with a restart, so Yoga is told directly. The router's provider turns
 * iOS's push animation and back swipe round.
 */
export function LayoutRoot({ direction, children }: LayoutRootProps): ReactNode {
  return (
    <LocaleProvider direction={direction}>
      <View testID="layout-root" style={{ flex: 1, direction }}>
        {children}
      </View>
    </LocaleProvider>
  );
}
