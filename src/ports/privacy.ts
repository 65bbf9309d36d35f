export interface PrivacyPort {
  /**
   * Blocks screenshots and recording and hides the app in the switcher. Call it each time the app's root mounts, and
   * again if it fails.
   */
  blockCapture(): Promise<void>;
}
