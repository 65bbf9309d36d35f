import { currentWords } from '@/i18n/use-words';
import { showToast } from './toast';

/** Runs what the user asked for, and tells them if it fails. The error isn't logged, as it could quote patient text. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch {
    showToast(currentWords().common.actionFailed, { failure: true });
  }
}
