import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';

/** Controls with their preview below, or beside them on a tablet. Turning the device keeps the controls mounted. */
export function PreviewPanes({ preview, children }: { preview: ReactNode; children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <ScreenBody>
          {children}
          {!wide && preview}
        </ScreenBody>
      </View>
      {wide && (
        <View className="-ms-gutter flex-1">
          <ScreenBody>{preview}</ScreenBody>
        </View>
      )}
    </View>
  );
}
