import type { SharePort } from '@/ports/share';
import type { BlobFile } from './files';
import { useLastAction } from './simulated-device';

/** Text goes to the clipboard and a file to the downloads folder. */
export const share: SharePort = {
  async text(text) {
    await navigator.clipboard.writeText(text);
    useLastAction.setState({ action: 'Shared text is on the clipboard' });
  },
  async file(file, type) {
    const href = URL.createObjectURL(new Blob([(file as BlobFile).blob], { type }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
    await file.remove();
    useLastAction.setState({ action: 'Shared file was downloaded' });
  },
};
