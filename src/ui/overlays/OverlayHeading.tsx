import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useOverlayFocus } from './use-overlay-focus';

interface Props {
  title: string;
  className?: string;
  children?: ReactNode;
}

/** A sheet's or dialog's heading, where a screen reader or a keyboard starts. */
export function OverlayHeading({ title, className, children }: Props): ReactNode {
  return (
    <View ref={useOverlayFocus()} accessible tabIndex={-1} className={className}>
      <Text level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
