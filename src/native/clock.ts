import type { ClockPort } from '@/ports/clock';

export const clock: ClockPort = { now: () => new Date(), elapsed: () => performance.now() };
