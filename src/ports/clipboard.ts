export interface ClipboardPort {
  read(): Promise<string>;
  /** The same copy as HTML. Where it has no such form, this may be empty or plain text. */
  readHtml(): Promise<string>;
  write(text: string): Promise<void>;
  /** As far as the system allows, the copy stays on this device and out of previews, and goes after a while. */
  writeSecret(text: string): Promise<void>;
}
