// The C++ objects beneath react-native-quick-crypto, on Node's OpenSSL, so that the library's own JavaScript runs.
import { createCipheriv, createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { types } from 'node:util';

function whole(buffer) {
  if (!types.isArrayBuffer(buffer)) throw new TypeError('Native code takes an ArrayBuffer, and reads all of it');
  return new Uint8Array(buffer);
}

const copy = (bytes) => new Uint8Array(bytes).buffer;

const HYBRID_OBJECTS = {
  KeyObjectHandle() {
    let key;
    return { init: (_type, bytes) => (key = whole(bytes).slice()), exportKey: () => copy(key) };
  },
  Pbkdf2: () => ({
    pbkdf2: async (secret, salt, ...rest) => copy(pbkdf2Sync(whole(secret), whole(salt), ...rest)),
  }),
  CipherFactory: () => ({
    createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
      const create = isCipher ? createCipheriv : createDecipheriv;
      const cipher = create(cipherType, whole(cipherKey), whole(iv), { authTagLength: authTagLen });
      return {
        setAAD: (bytes) => cipher.setAAD(whole(bytes)),
        setAuthTag: (bytes) => cipher.setAuthTag(whole(bytes)),
        update: (bytes) => copy(cipher.update(whole(bytes))),
        final: () => copy(cipher.final()),
        getAuthTag: () => copy(cipher.getAuthTag()),
      };
    },
  }),
};

// The library makes other objects as it loads, which the app never uses.
export const NitroModules = { createHybridObject: (name) => HYBRID_OBJECTS[name]?.() ?? {} };
