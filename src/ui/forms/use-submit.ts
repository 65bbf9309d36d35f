import { useRef } from 'react';
import { InputError } from '@/text/input-error';

type Submit = (save: () => Promise<unknown>, options?: { staysOpen?: boolean }) => Promise<void>;

/** Saves a form once, whichever of its controls ask. Refused input goes to `onRefused`. */
export function useSubmit(onRefused: (problems: InputError['problems']) => void): Submit {
  const taken = useRef(false);
  return async (save, { staysOpen } = {}) => {
    if (taken.current) return;
    taken.current = true;
    try {
      await save();
      taken.current = !staysOpen;
    } catch (error) {
      taken.current = false;
      if (!(error instanceof InputError)) throw error;
      onRefused(error.problems);
    }
  };
}
