declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js' {
  export const AccessHandlePoolVFS: {
    create(
      folder: string,
      module: unknown,
    ): Promise<
      import('./database/engine').FileSystem & {
        getSize(): number;
        getCapacity(): number;
        addCapacity(files: number): Promise<number>;
      }
    >;
  };
}
