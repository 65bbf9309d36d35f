export interface BiometricsPort {
  isAvailable(): Promise<boolean>;
  /** False on failure, cancel or missing hardware: each falls back to the PIN. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}
