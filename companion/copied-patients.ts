import { create } from 'zustand';

/** The patients whose filled template has been copied. Closing the file reloads the page, which forgets them. */
export const useCopied = create<Partial<Record<string, true>>>(() => ({}));

export function markCopied(patientId: string): void {
  useCopied.setState({ [patientId]: true });
}
