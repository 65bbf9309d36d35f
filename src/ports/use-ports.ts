import { createContext, useContext } from 'react';
import type { Ports } from '.';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = useContext(PortsContext);
  if (!ports) throw new Error('The entry point handed in no ports');
  return ports;
}
