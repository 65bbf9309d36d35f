import '../../global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { Ports } from '@/ports';
import { PortsContext } from '@/ports/use-ports';

const routes = require.context('../../app', true, /\.tsx?$/);

export function App({ ports }: { ports: Ports }): ReactNode {
  return (
    <PortsContext value={ports}>
      <ExpoRoot context={routes} />
    </PortsContext>
  );
}
