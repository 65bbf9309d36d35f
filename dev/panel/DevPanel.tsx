import { useState, type ReactNode } from 'react';
import { lastSlot } from '@/db/slots';
import { database } from '../stand-ins/database';
import { dismissReminder, tapReminder } from '../stand-ins/reminders';
import { useDevice, useLastAction, usePresence } from '../stand-ins/simulated-device';
import { DeviceControls } from './DeviceControls';
import './panel.css';

async function loadDemo(): Promise<void> {
  if ((await lastSlot(database)) === 0) location.assign('/?sample=demo');
  else useLastAction.setState({ action: 'First: Settings, Delete all data' });
}

/** Takes the place of a phone's status bar, so it covers nothing. */
export function DevPanel(): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const away = usePresence(({ presence }) => presence === 'background');
  const delivered = useDevice((device) => device.delivered);
  const { action } = useLastAction();
  return (
    <aside aria-label="Dev panel" className="dev-panel">
      <div className="dev-row">
        <button aria-expanded={expanded} onClick={() => setExpanded(!expanded)}>
          Device
        </button>
        <span>{action}</span>
        <button onClick={loadDemo}>Load demo</button>
        <button onClick={() => usePresence.setState({ presence: away ? 'active' : 'background' })}>
          {away ? 'Return to app' : 'Leave app'}
        </button>
      </div>
      {expanded && <DeviceControls />}
      {delivered.map(({ id, title, body }) => (
        <div key={id} data-testid="dev-notification" className="dev-row">
          <span>
            <b>{title}</b> {body}
          </span>
          <button
            onClick={() => {
              usePresence.setState({ presence: 'active' });
              tapReminder(id);
            }}
          >
            Open
          </button>
          <button onClick={() => dismissReminder(id)}>Dismiss</button>
        </div>
      ))}
    </aside>
  );
}
