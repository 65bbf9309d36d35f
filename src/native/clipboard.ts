import { getStringAsync, setStringAsync, StringFormat } from 'expo-clipboard';
import type { ClipboardPort } from '@/ports/clipboard';
import { RoundbookDevice } from '../../modules/roundbook-device';

const SECRET_KEPT_SECONDS = 120;

export const clipboard: ClipboardPort = {
  read: () => getStringAsync(),
  readHtml: () => getStringAsync({ preferredFormat: StringFormat.HTML }),
  async write(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
  writeSecret: (text) => RoundbookDevice.copySecret(text, SECRET_KEPT_SECONDS),
};
