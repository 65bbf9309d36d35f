import './runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { lastSlot } from '@/db/slots';
import { App } from '@/shell/App';
import { DevPanel } from './panel/DevPanel';
import './phone-manners';
import { browserPorts } from './stand-ins';

/** `/?sample=NAME` fills a browser that has no notebook yet. */
async function loadRequestedSample(): Promise<void> {
  const vacant = (await lastSlot(browserPorts.database)) === 0;
  const name = new URLSearchParams(location.search).get('sample');
  if (name === null) return;
  if (vacant) {
    const { createSample } = await import('./samples');
    await (await createSample(browserPorts, name)).close();
  }
  history.replaceState(null, '', location.pathname);
}

function BrowserApp(): ReactNode {
  return (
    <>
      <DevPanel />
      <App ports={browserPorts} />
    </>
  );
}

loadRequestedSample().then(
  () => registerRootComponent(BrowserApp),
  ({ name, message }: Error) => {
    const text =
      name === 'NoModificationAllowedError'
        ? 'Roundbook is open in another tab. Close that one, then reload.'
        : message;
    registerRootComponent(() => (
      <p role="alert" className="dev-problem">
        {text}
      </p>
    ));
  },
);
