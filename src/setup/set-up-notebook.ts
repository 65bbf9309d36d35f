import type { Notebook, Writer } from '@/db/notebook';
import { createNotebook } from '@/db/open-notebook';
import { settings } from '@/db/schema';
import { storeRecoveryVerifier } from '@/lock/recovery-key';
import type { StoragePorts } from '@/ports';

export interface SetupChoices {
  recoveryKey: string;
}

/** Nothing is stored before this runs, so leaving setup earlier leaves nothing behind. */
export async function setUpNotebook(
  ports: StoragePorts,
  { recoveryKey }: SetupChoices,
  fill?: (writer: Writer) => Promise<void>,
): Promise<Notebook> {
  await storeRecoveryVerifier(ports, recoveryKey);
  return createNotebook(ports, async (writer) => {
    await writer.db.insert(settings).values({
      id: 1,
      lockEnabled: false,
      biometricEnabled: false,
      autoLockSeconds: 0,
      seenResetTime: '00:00',
      noticeAcceptedAt: writer.at,
    });
    await fill?.(writer);
  });
}
