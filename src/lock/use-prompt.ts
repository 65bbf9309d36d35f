import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const usePrompt = create<{ prompt: { content: ReactNode; close(): void } | null }>(() => ({ prompt: null }));

/**
 * Shows a whole screen above any sheet, and resolves with whether it was completed. It isn't a route, so no link can
 * skip the PIN that comes before it.
 */
export function openPrompt(render: (complete: () => void, cancel: () => void) => ReactNode): Promise<boolean> {
  closePrompt();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const end = (completed: boolean) => (): void => {
      if (usePrompt.getState().prompt === prompt) usePrompt.setState({ prompt: null });
      resolve(completed);
    };
    const prompt = { content: render(end(true), end(false)), close: end(false) };
    usePrompt.setState({ prompt });
  });
}

export function closePrompt(): void {
  usePrompt.getState().prompt?.close();
}
