import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDrafts } from '@/autosave/use-drafts';
import { useWords } from '@/i18n/use-words';
import { showToast } from '@/ui/overlays/toast';

export type Channel = 'copy' | 'text' | 'pdf';

export interface Output {
  busy: Channel | null;
  /** `work` runs only once every draft is saved, so it should read what it sends afresh. */
  send(channel: Channel, work: () => Promise<unknown>): Promise<void>;
}

/** Sends one thing at a time out of the app, and says so if it can't. */
export function useOutput(): Output {
  const words = useWords().documents;
  const drafts = useDrafts();
  const [busy, setBusy] = useState<Channel | null>(null);
  const sending = useRef(false);

  const send: Output['send'] = async (channel, work) => {
    if (sending.current) return;
    sending.current = true;
    setBusy(channel);
    Keyboard.dismiss();
    try {
      if (await drafts.flush()) await work();
      else showToast(words.unsaved, { failure: true });
    } catch {
      showToast(words.failed[channel], { failure: true });
    } finally {
      sending.current = false;
      setBusy(null);
    }
  };

  return { busy, send };
}
