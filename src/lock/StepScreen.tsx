import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { classes } from '@/ui/classes';
import { BackButton } from '@/ui/Header';
import { Icon, type Glyph } from '@/ui/Icon';
import { useIsShort, useIsWide } from '@/ui/layout';
import { useHardwareBack } from '@/ui/navigation';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/Screen';
import { TINTS, type Tint } from '@/ui/Tag';
import { Text } from '@/ui/Text';

/** On a shorter phone the PIN pad needs the emblem's room. */
const TALL_PHONE = 760;

interface Props {
  icon?: Glyph;
  tint?: Tint;
  eyebrow?: string;
  title: string;
  message: string;
  /** Centres the heading over a PIN pad. */
  centred?: boolean;
  onBack?(): unknown;
  /** Stands across from the back button. */
  corner?: ReactNode;
  actions?: ReactNode;
  /** A plain button for a user who can't answer. */
  wayOut?: ReactNode;
  children?: ReactNode;
}

/** One step of setup, recovery or unlocking: what is asked, then how to answer, side by side where they fit. */
export function StepScreen(props: Props): ReactNode {
  const { icon, tint = 'accent', eyebrow, title, message, onBack, corner, actions, wayOut, children } = props;
  const short = useIsShort();
  const wide = useIsWide() || short;
  const tall = useWindowDimensions().height >= TALL_PHONE;
  useHardwareBack(!!onBack, () => onBack?.());
  const centred = props.centred && !wide;
  const align = centred ? 'center' : 'start';
  const [surface, tone] = TINTS[tint];

  const bar = (
    <View className={classes('flex-row items-center justify-between gap-2 py-2', !short && 'px-gutter')}>
      <View>{onBack && <BackButton onPress={onBack} />}</View>
      {corner}
    </View>
  );
  const heading = (
    <View className={classes('gap-1.5', wide && 'max-w-dialog flex-1', centred && 'grow items-center justify-end')}>
      {short && bar}
      {icon && !short && (wide || tall) && (
        <View className={classes('mb-2.5 h-16 w-16 items-center justify-center rounded-full', surface)}>
          <Icon glyph={icon} tone={tone} size={28} />
        </View>
      )}
      {!!eyebrow && (
        <Text variant="label" tone="accent-ink" align={align}>
          {eyebrow}
        </Text>
      )}
      <Text level={1} variant={centred ? 'large' : 'title'} align={align}>
        {title}
      </Text>
      <Text tone="soft" align={align}>
        {message}
      </Text>
      {short && wayOut && <View className="-ms-4 items-start">{wayOut}</View>}
    </View>
  );
  const buttons = actions && <View className="w-full gap-2">{actions}</View>;

  // Both layouts are one tree, so rotating keeps what is typed.
  return (
    <Screen aboveKeyboard width={wide ? 'wide' : 'column'}>
      {!short && bar}
      <ScreenBody>
        <View
          className={wide ? `grow flex-row justify-center ${short ? 'gap-6' : 'items-center gap-16'}` : 'grow gap-5'}
        >
          {heading}
          <View className={classes('gap-4', wide && 'max-w-dialog flex-1')}>
            {children}
            {!short && wayOut && <View className="items-center">{wayOut}</View>}
            {wide && buttons}
          </View>
        </View>
      </ScreenBody>
      {!wide && buttons && <ScreenFooter>{buttons}</ScreenFooter>}
    </Screen>
  );
}
