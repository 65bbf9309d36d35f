import { goBack } from '@/ui/navigation';

// The router answers a browser's Back by resetting its state, which skips "Discard what you typed?" and changes the
// screen beneath a sheet or the lock. In those cases the step is taken back, and Back does what it does on a phone.

interface Move {
  navigationType: string;
  userInitiated: boolean;
  destination: { index: number; sameDocument: boolean };
}

/** The Navigation API, which TypeScript's DOM types lack. */
const { navigation } = window as {
  navigation?: {
    currentEntry: { key: string; index: number };
    traverseTo(key: string): void;
    addEventListener(type: 'navigate', listener: (move: Move) => void): void;
  };
};

const FORM_PATH = /\/(new-patient|edit|readmit|import|full|share)$/;

function phoneBack(): (() => void) | undefined {
  if (document.querySelector('[data-testid=lock-screen]')) return () => undefined;
  const dismiss = topmostDismissButton();
  if (dismiss) return () => dismiss.click();
  return FORM_PATH.test(location.pathname) ? goBack : undefined;
}

function topmostDismissButton(): HTMLElement | null {
  return document.querySelector('[data-testid=dismiss]:not([inert] *)');
}

/** What to do, in the router's place, at each of the next moves through the history. */
const steps: (() => void)[] = [];

navigation?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
  const answer = navigationType === 'traverse' && userInitiated && destination.sameDocument && phoneBack();
  if (!answer || steps.length > 0) return;
  const { key, index } = navigation.currentEntry;
  const backwards = destination.index < index;
  steps.push(
    () => navigation.traverseTo(key),
    () => backwards && answer(),
  );
});

addEventListener('popstate', (event) => {
  if (steps.length > 0) event.stopImmediatePropagation();
  steps.shift()?.();
});

addEventListener('keydown', ({ key }) => key === 'Escape' && topmostDismissButton()?.click(), true);
