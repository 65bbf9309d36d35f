import { createStore } from 'zustand/vanilla';
import type { Ports } from '@/ports';
import { afterFailure, NO_FAILURES, waitLeftMs, type Attempts } from './attempts';
import { isPin, type StoredPin } from './pin';

export const PIN_ATTEMPTS_ITEM = 'pin-attempts';
const SAVE_EVERY_MS = 5000;

/** Failures count against one PIN, known by its salt, so a new PIN starts with none. */
interface StoredAttempts {
  pinSalt: string | null;
  failures: number;
  waitLeftMs: number;
}

export type PinVerdict = 'right' | 'wrong' | 'wait';

/** Checks PINs for every prompt, one at a time, under one count that outlasts a restart. */
export class PinGuard {
  readonly attempts = createStore<Attempts>(() => NO_FAILURES);
  private readonly launchedAt: number;
  private pinSalt: string | null = null;
  private queueEnd: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: Pick<Ports, 'keyStore' | 'crypto' | 'clock'>) {
    this.launchedAt = ports.clock.elapsed();
  }

  load(stored: StoredPin): Promise<void> {
    return this.enqueue(() => this.restore(stored));
  }

  check(typed: string, stored: StoredPin): Promise<PinVerdict> {
    const { clock, crypto } = this.ports;
    return this.enqueue(async () => {
      await this.restore(stored);
      const before = this.attempts.getState();
      if (waitLeftMs(before, clock.elapsed()) > 0) return 'wait';
      // The try is counted first, so neither quitting during the check nor a full disk gives a free guess.
      await this.save(afterFailure(before, clock.elapsed()));
      if (!(await isPin(crypto, typed, stored))) {
        this.attempts.setState(afterFailure(before, clock.elapsed()));
        return 'wrong';
      }
      await this.clear();
      return 'right';
    });
  }

  /** For an owner who has been recognised in another way. */
  forgive(): Promise<void> {
    return this.enqueue(() => this.clear());
  }

  /** No trustworthy clock runs across a restart, so what is left of a wait is saved as it runs down. */
  keepSavingWait(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const schedule = (): void => {
      clearTimeout(timer);
      const left = waitLeftMs(this.attempts.getState(), this.ports.clock.elapsed());
      if (left > 0) timer = setTimeout(saveWait, Math.min(left, SAVE_EVERY_MS));
    };
    const saveWait = (): void => {
      // A failed save only makes the wait longer after a restart.
      this.enqueue(() => this.save(this.attempts.getState())).catch(() => undefined);
      schedule();
    };
    const unsubscribe = this.attempts.subscribe(schedule);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  private async restore({ pinSalt }: StoredPin): Promise<void> {
    if (pinSalt === this.pinSalt) return;
    const saved = JSON.parse((await this.ports.keyStore.get(PIN_ATTEMPTS_ITEM)) ?? 'null') as StoredAttempts | null;
    this.pinSalt = pinSalt;
    this.attempts.setState(
      saved?.pinSalt === pinSalt
        ? { failures: saved.failures, waitEndsAt: this.launchedAt + saved.waitLeftMs }
        : NO_FAILURES,
    );
  }

  private async clear(): Promise<void> {
    this.attempts.setState(NO_FAILURES);
    // A count that can't be cleared is no reason to keep the owner out. The next try overwrites it.
    await this.ports.keyStore.remove(PIN_ATTEMPTS_ITEM).catch(() => undefined);
  }

  private save(attempts: Attempts): Promise<void> {
    const { keyStore, clock } = this.ports;
    const saved: StoredAttempts = {
      pinSalt: this.pinSalt,
      failures: attempts.failures,
      waitLeftMs: waitLeftMs(attempts, clock.elapsed()),
    };
    return keyStore.set(PIN_ATTEMPTS_ITEM, JSON.stringify(saved));
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queueEnd.then(work);
    this.queueEnd = result.catch(() => undefined);
    return result;
  }
}
