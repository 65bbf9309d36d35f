export interface DevicePort {
  appVersion: string;
  /** The user's languages as ISO 639 codes, the preferred one first. */
  languages(): string[];
  /** An ISO 3166 code. */
  region(): string | null;
}
