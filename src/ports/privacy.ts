export interface PrivacyPort {
  /** Blocks screenshots and recording and hides the app in the switcher, for the rest of this launch. */
  blockCapture(): Promise<void>;
}
