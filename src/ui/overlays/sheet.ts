import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from './toast';

export interface SheetRequest<Result> {
  title: string;
  subtitle?: string;
  /** One tap in it destroys something. */
  danger?: boolean;
  render(close: (result?: Result) => void): ReactNode;
}

export interface OpenSheet extends Omit<SheetRequest<unknown>, 'render'> {
  id: number;
  render(): ReactNode;
  close(): void;
}

export const useOpenSheet = create<{ sheet: OpenSheet | null }>(() => ({ sheet: null }));

/**
 * Present inside a sheet. An input calls it on each change, so that the sheet asks before discarding the text. A sheet
 * that saves and stays open calls it with false.
 */
export const SheetTypingContext = createContext<((unsaved?: boolean) => void) | null>(null);

let lastId = 0;

/** Shows a bottom sheet in place of any other. Resolves with its result, or undefined if it is dismissed. */
export function openSheet<Result = void>(request: SheetRequest<Result>): Promise<Result | undefined> {
  closeSheet();
  hideToast();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (result?: Result): void => {
      useOpenSheet.setState(({ sheet }) => ({ sheet: sheet?.id === id ? null : sheet }));
      resolve(result);
    };
    useOpenSheet.setState({ sheet: { ...request, id, close, render: () => request.render(close) } });
  });
}

export function closeSheet(): void {
  useOpenSheet.getState().sheet?.close();
}
