import { currentWords } from '@/i18n/use-words';
import { InputError } from '@/text/input-error';
import { showToast } from './overlays/toast';

/** Runs what the user asked for, and tells them if it fails. The error isn't logged, as it could quote patient text. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    const { input, actionFailed } = currentWords().common;
    const [problem] = error instanceof InputError ? Object.values(error.problems) : [];
    showToast(problem && problem !== 'tooLong' ? input[problem] : actionFailed, { failure: true });
  }
}
