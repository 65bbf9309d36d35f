import './back-button';
import './phone-manners.css';

const TAP_SLOP = 24;
const LONG_PRESS_MS = 400;
let pressed = { x: 0, y: 0, timeStamp: 0, target: null as EventTarget | null };
const focusedBefore = new WeakSet<EventTarget>();

addEventListener('pointerdown', ({ x, y, timeStamp, target }) => (pressed = { x, y, timeStamp, target }), true);

// On a phone a swipe cancels the press beneath it, and lifting the finger doesn't press what a long press has put
// under it. In a browser both can end in a click.
addEventListener(
  'click',
  (event) => {
    const dragged = Math.hypot(event.x - pressed.x, event.y - pressed.y) > TAP_SLOP;
    const replaced = event.timeStamp - pressed.timeStamp > LONG_PRESS_MS && !document.contains(pressed.target as Node);
    if (event.detail > 0 && (dragged || replaced)) event.stopPropagation();
  },
  true,
);

// Chromium starts an invisible fling after a sideways swipe, and spends the next tap on stopping it.
addEventListener(
  'touchmove',
  (event) => {
    const { clientX = pressed.x, clientY = pressed.y } = event.touches[0] ?? {};
    const sideways = Math.abs(clientX - pressed.x) > Math.abs(clientY - pressed.y);
    if (
      sideways &&
      event.cancelable &&
      (event.target as Element).closest('.touch-pan-y, .touch-pan-x')?.matches('.touch-pan-y')
    )
      event.preventDefault();
  },
  { passive: false },
);

// A phone puts the caret at the end of a field that the app focuses. A browser puts it at the start.
addEventListener('focusin', ({ target }) => {
  const isText = target instanceof HTMLTextAreaElement || target instanceof HTMLInputElement;
  if (!isText || focusedBefore.has(target)) return;
  focusedBefore.add(target);
  // Whatever gave the focus may be about to select the text.
  queueMicrotask(() => {
    if (target === pressed.target || target.selectionEnd !== 0) return;
    target.setSelectionRange(target.value.length, target.value.length);
    target.scrollTop = target.scrollHeight;
  });
});

// A browser scrolls even a box that only clips, to show a focused field in a sheet that is still rising.
addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') target.scrollTo(0, 0);
  },
  true,
);

// On a phone's keyboard, Space presses any control.
addEventListener(
  'keydown',
  (event) => {
    const target = event.target as HTMLElement;
    if (event.key === ' ' && target.matches('[role=checkbox], [role=radio], [role=switch], [role=tab]')) {
      event.preventDefault();
      if (!event.repeat) target.click();
    }
  },
  true,
);
