import type { ClipboardPort } from '@/ports/clipboard';

export const clipboard: ClipboardPort = {
  read: () => navigator.clipboard.readText(),
  async readHtml() {
    const item = (await navigator.clipboard.read()).find(({ types }) => types.includes('text/html'));
    return item ? (await item.getType('text/html')).text() : '';
  },
  write: (text) => navigator.clipboard.writeText(text),
  // A page can't mark a copy.
  writeSecret: (text) => clipboard.write(text),
};
