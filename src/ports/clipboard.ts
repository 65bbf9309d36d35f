export interface ClipboardPort {
  read(): Promise<string>;
  /** The same copy as HTML. Where it has no such form, this may be empty or plain text. */
  readHtml(): Promise<string>;
  write(text: string): Promise<void>;
}
