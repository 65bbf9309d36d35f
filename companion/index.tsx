import { createRoot } from 'react-dom/client';
import { FONTS } from '@/shell/fonts';
import { Companion } from './Companion';

const CLOSED_WHEN_IDLE = '#idle';

for (const [family, url] of Object.entries(FONTS)) document.fonts.add(new FontFace(family, `url(${url})`));

// Left to itself, a browser saves a copy of a file that is dropped on it.
for (const type of ['dragover', 'drop']) window.addEventListener(type, (event) => event.preventDefault());

const root = createRoot(document.getElementById('root')!);

/** Clears the screen at once. The reload then drops all that the page held in memory. */
function forget(wasIdle: boolean): void {
  root.unmount();
  history.replaceState(null, '', wasIdle ? CLOSED_WHEN_IDLE : '#');
  location.reload();
}

// A browser may keep a page that was left, and show it again to whoever presses Back.
window.addEventListener('pagehide', () => root.unmount());
window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

root.render(<Companion wasIdle={location.hash === CLOSED_WHEN_IDLE} forget={forget} />);
