import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { clock, setClockOffset } from '../stand-ins/clock';
import { useDevice } from '../stand-ins/simulated-device';

const CLOCK_STEPS = { '−1 h': -60, '+1 min': 1, '+1 h': 60, '+1 day': 24 * 60 };
const SELECTS = [
  { label: 'Face', setting: 'face', values: ['match', 'no-match', 'unavailable'] },
  { label: 'Notifications', setting: 'notifications', values: ['unasked', 'granted', 'denied'] },
] as const;

export function DeviceControls(): ReactNode {
  'use no memo'; // It reads the clock as it draws.
  const device = useDevice();
  return (
    <>
      <div className="dev-row">
        {SELECTS.map(({ label, setting, values }) => (
          <label key={setting}>
            {label}
            <select value={device[setting]} onChange={(event) => useDevice.setState({ [setting]: event.target.value })}>
              {values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
      </div>
      <div className="dev-row">
        <span>{lightFormat(clock.now(), 'MM-dd HH:mm')}</span>
        {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
          <button key={label} onClick={() => setClockOffset(device.clockOffsetMs + minutes * millisecondsInMinute)}>
            {label}
          </button>
        ))}
        <button onClick={() => setClockOffset(0)}>Real time</button>
      </div>
    </>
  );
}
