import { router } from 'expo-router';
import { withParams } from '@/ui/navigation';
import type { Scoped } from './scope';

/** Opens Share patients with just those chosen whom the screen shows. */
export function shareScoped({ rosters, conditions }: Scoped): void {
  const chosen =
    conditions.length > 0
      ? { only: rosters.flatMap(({ entries }) => entries.map(({ id }) => id)).join() }
      : { areaIds: rosters.map(({ area }) => area.id).join() };
  router.push(withParams('/backup/share', chosen));
}
