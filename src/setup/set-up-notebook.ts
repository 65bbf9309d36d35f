import type { Notebook, Writer } from '@/db/notebook';
import { createNotebook } from '@/db/open-notebook';
import { settings } from '@/db/schema';
import { WITHOUT_PIN, withPin } from '@/lock/pin';
import type { StoragePorts } from '@/ports';
import { storeRecoveryVerifier } from '@/secrets/recovery-key';
import { seedDefaultTemplates } from '@/templates/template-queries';

export interface LockChoice {
  pin: string;
  faceUnlock: boolean;
}

interface SetupChoices {
  recoveryKey: string;
  lock?: LockChoice;
}

/** Nothing is stored before this runs, so leaving setup earlier leaves nothing behind. */
export async function setUpNotebook(
  ports: StoragePorts,
  { recoveryKey, lock }: SetupChoices,
  fill?: (writer: Writer) => Promise<void>,
): Promise<Notebook> {
  const lockSettings = lock && { ...(await withPin(ports.crypto, lock.pin)), biometricEnabled: lock.faceUnlock };
  return createNotebook(ports, async (writer, slot) => {
    await storeRecoveryVerifier(ports, recoveryKey, slot);
    await writer.db.insert(settings).values({
      id: 1,
      editorId: writer.newId().slice(0, 8),
      ...WITHOUT_PIN,
      ...lockSettings,
      seenResetTime: '00:00',
      views: {},
      noticeAcceptedAt: writer.at,
    });
    await seedDefaultTemplates(writer);
    await fill?.(writer);
  });
}
