import type { ReactNode } from 'react';
import { create } from 'zustand';
import { lastSlot } from '@/db/slots';
import { App } from '@/shell/App';
import { DevPanel } from './panel/DevPanel';
import './phone-manners';
import { browserPorts } from './stand-ins';

/** `/?sample=NAME` fills a browser that has no notebook yet. */
async function loadSample(name: string): Promise<void> {
  if ((await lastSlot(browserPorts.database)) === 0) {
    const { createSample } = await import('./samples');
    await (await createSample(browserPorts, name)).close();
  }
  history.replaceState(null, '', location.pathname);
}

const sample = new URLSearchParams(location.search).get('sample');
// With no sample to wait for, the app starts while the database's worker does.
const usePreparation = create<{ ready: boolean; problem?: Error }>(() => ({ ready: sample === null }));
(sample === null ? lastSlot(browserPorts.database) : loadSample(sample)).then(
  () => usePreparation.setState({ ready: true }),
  (problem: Error) => usePreparation.setState({ problem }),
);

export function BrowserApp(): ReactNode {
  const ready = usePreparation((preparation) => preparation.ready);
  const problem = usePreparation((preparation) => preparation.problem);
  if (problem) {
    return (
      <p role="alert" className="dev-problem">
        {problem.name === 'NoModificationAllowedError'
          ? 'Roundbook is open in another tab. Close that one, then reload.'
          : problem.message}
      </p>
    );
  }
  return (
    ready && (
      <>
        <DevPanel />
        <App ports={browserPorts} />
      </>
    )
  );
}
