declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js' {
  export class AccessHandlePoolVFS {
    constructor(folder: string, module: unknown);
    name: string;
    isReady(): Promise<boolean>;
    getSize(): number;
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
    jAccess(name: string, flags: number, found: DataView): number;
    jClose(file: number): number;
    jDelete(name: string, syncFolder: number): number;
    jFileSize(file: number, size: DataView): number;
    jRead(file: number, bytes: Uint8Array, offset: number): number;
    jSync(file: number, flags: number): number;
    jTruncate(file: number, size: number): number;
    jWrite(file: number, bytes: Uint8Array, offset: number): number;
  }
}
