import { getStringAsync, setStringAsync, StringFormat } from 'expo-clipboard';
import type { ClipboardPort } from '@/ports/clipboard';

export const clipboard: ClipboardPort = {
  read: () => getStringAsync(),
  readHtml: () => getStringAsync({ preferredFormat: StringFormat.HTML }),
  async write(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
};
