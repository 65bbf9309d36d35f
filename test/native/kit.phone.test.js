import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { en } from '@/i18n/en';
import { PortsContext } from '@/ports/use-ports';
import { ToastHost } from '@/ui/overlays/ToastHost';
import { Pager } from '@/ui/pager/Pager';
import { Paragraphs } from '@/ui/Paragraphs';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ThemeRoot } from '@/ui/theme';
import { fakePorts } from '../fakes/ports';

function show(content, fontScale = 1) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(
    <PortsContext value={fakePorts()}>
      <GestureHandlerRootView>
        <ThemeRoot>{content}</ThemeRoot>
      </GestureHandlerRootView>
    </PortsContext>,
  );
}

test.each([
  [1, 'Warfarin', 21],
  [1, 'وارفارين', 23],
  [1.118, 'Warfarin', 24],
  [1.353, 'وارفارين', 32],
])('at a text size of %d, a line of "%s" is just under %d points', (fontScale, text, points) => {
  show(<Text>{text}</Text>, fontScale);
  const drawn = StyleSheet.flatten(screen.getByText(text).props.style).lineHeight * fontScale;
  expect(drawn).toBeLessThan(points);
  expect(drawn).toBeCloseTo(points);
});

test('a very long text is drawn in parts, and the rest is a tap away', () => {
  const text = Array.from({ length: 700 }, (_, index) => `Day ${index}`).join('\n');
  const parts = () => screen.getAllByText(/^Day/).map(({ props }) => props.children);
  show(<Paragraphs>{text}</Paragraphs>);
  expect(parts()).toHaveLength(10);
  fireEvent.press(screen.getByText(en.common.textGoesOn));
  expect(parts().join('\n')).toBe(text);
  expect(screen.queryByText(en.common.textGoesOn)).toBeNull();
});

test('a toast clears the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  show(<ToastHost />);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(308);
});

test('a screen beneath a notice still clears the keyboard', () => {
  show(<Screen aboveKeyboard />);
  const view = () => screen.UNSAFE_getByProps({ behavior: 'padding' });
  fireEvent(view(), 'layout', { nativeEvent: { layout: { y: 0, height: 764 } } });
  expect(view().props.keyboardVerticalOffset).toBe(80);
});

test('the keyboard goes as soon as a page is dragged', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  show(<Pager ids={['a', 'b']} currentId="a" width={390} renderPage={() => null} />);
  await act(async () => getByGestureTestId('rnrc-gesture-handler').handlers.onStart({ translationX: -12 }));
  expect(dismiss).toHaveBeenCalledTimes(1);
});
