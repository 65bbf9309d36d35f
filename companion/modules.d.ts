/// <reference lib="dom.iterable" />

declare module '*.svg' {
  const url: string;
  export default url;
}
