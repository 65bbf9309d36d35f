/** The device's secure store. A rejection means "not now"; only `null` means that an item is missing. */
export interface KeyStorePort {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
