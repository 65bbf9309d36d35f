import { createRoot } from 'react-dom/client';
import { bestLanguage } from '@/i18n/languages';
import { currentWords, showLanguage, WordsProvider } from '@/i18n/use-words';
import { FONTS } from '@/shell/fonts';
import { Companion } from './Companion';

// The page stores nothing, so what must outlast its reload travels in the address.
const carried = new URLSearchParams(location.hash.slice(1));
showLanguage(bestLanguage([...carried.getAll('language'), ...navigator.languages]));

for (const [family, url] of Object.entries(FONTS)) document.fonts.add(new FontFace(family, `url(${url})`));

// Left to itself, a browser saves a copy of a file that is dropped on it.
for (const type of ['dragover', 'drop']) window.addEventListener(type, (event) => event.preventDefault());

const root = createRoot(document.getElementById('root')!);

/** Clears the screen at once. The reload then drops all that the page held in memory. */
function forget(wasIdle: boolean): void {
  root.unmount();
  const { language } = currentWords();
  const toCarry = [wasIdle && 'idle', language !== bestLanguage(navigator.languages) && `language=${language}`];
  history.replaceState(null, '', `#${toCarry.filter(Boolean).join('&')}`);
  location.reload();
}

// A browser may keep a page that was left, and show it again to whoever presses Back.
window.addEventListener('pagehide', () => root.unmount());
window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

root.render(
  <WordsProvider>
    <Companion wasIdle={carried.has('idle')} forget={forget} />
  </WordsProvider>,
);
