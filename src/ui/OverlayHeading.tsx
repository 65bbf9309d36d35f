import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePorts } from '@/ports/use-ports';
import { useIsConcealed } from './Concealable';
import { lastPressed, notePressed } from './last-pressed';
import { Text } from './Text';

interface Props {
  title: string;
  className?: string;
  children?: ReactNode;
}

/** A sheet's or dialog's heading. It takes the focus, and on closing hands it back to the control that opened it. */
export function OverlayHeading({ title, className, children }: Props): ReactNode {
  const { screenReader } = usePorts();
  const concealed = useIsConcealed();
  const heading = useRef<View>(null);
  const focus = useEffectEvent((view: View | null) => view && !concealed && screenReader.focus(view));

  useEffect(() => {
    const opener = lastPressed();
    focus(heading.current);
    return () => {
      // A menu that leads on to a dialog passes its opener along.
      notePressed(opener);
      focus(opener);
    };
  }, []);

  return (
    <View ref={heading} accessible tabIndex={-1} className={className}>
      <Text level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
