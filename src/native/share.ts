import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharePort } from '@/ports/share';

/**
 * Android's share sheet can close before the receiving app has read the file. iOS reports the end when one
 * destination is cancelled, while its sheet stays up for another.
 */
const READING_TIME_MS = 3 * 60_000;

export const share: SharePort = {
  text: async (message) => void (await Share.share({ message })),
  async file(file, mimeType) {
    // A file that can't be deleted now is left to the next sweep.
    const discard = (): Promise<void> => file.remove().catch(() => undefined);
    try {
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      await discard();
      throw error;
    }
    setTimeout(discard, READING_TIME_MS);
  },
};
