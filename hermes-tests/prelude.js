// What the phones have and this older, bare VM lacks. Nothing here replaces a thing that it has.
/* eslint-disable no-extend-native */
globalThis.console = { log: print, warn: print };
globalThis.performance = { now: () => Date.now() };
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

// For the tests' store, which counts the bytes that it is given.
globalThis.Buffer = { byteLength: (text) => text.length };
