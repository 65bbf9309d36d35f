export interface ClipboardPort {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}
