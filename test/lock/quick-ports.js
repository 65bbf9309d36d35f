import { fakePorts } from '../fakes/ports';

/** Stretches secrets once and not 256,000 times, for tests that check dozens of them. */
export function quickPorts() {
  const ports = fakePorts();
  const { subtle } = ports.crypto;
  ports.crypto.subtle = {
    importKey: (...values) => subtle.importKey(...values),
    deriveBits: (parameters, ...rest) => subtle.deriveBits({ ...parameters, iterations: 1 }, ...rest),
  };
  return ports;
}
