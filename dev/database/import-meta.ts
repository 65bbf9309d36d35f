// Expo's Babel preset rewrites `import.meta` to this global, which its runtime defines on the page but not in a worker.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
