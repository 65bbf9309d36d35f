export interface ClockPort {
  /** The wall clock, which the user can set. */
  now(): Date;
  /** Milliseconds since some moment in this launch. It never goes back, but may stop while the device sleeps. */
  elapsed(): number;
}
