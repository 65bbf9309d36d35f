export interface DevicePort {
  appVersion: string;
  /** The user's languages as ISO 639 codes, the preferred one first. */
  languages(): string[];
  /** An ISO 3166 code. */
  region(): string | null;
  /** Whether the device has left the time zone in which `Date` still counts. Only `reload` brings `Date` along. */
  hasChangedZone(): boolean;
  /** Starts the app's JavaScript afresh. */
  reload(): Promise<void>;
}
