import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, transform } from 'esbuild';
import postcss from 'postcss';
import tailwind from 'tailwindcss';

const here = (name) => path.join(import.meta.dirname, name);
// Ward computers are updated late.
const target = ['chrome109', 'edge109', 'firefox115', 'safari16.4'];

const bundle = await build({
  entryPoints: [here('index.tsx')],
  bundle: true,
  minify: true,
  write: false,
  jsx: 'automatic',
  loader: { '.ttf': 'dataurl', '.svg': 'dataurl' },
  target,
});
// Inside a script element, a browser reads this as the start of a comment and then misses the closing tag.
const script = bundle.outputFiles[0].text.replaceAll('<!--', '\\x3C!--');

const from = here('styles.css');
const { css } = await postcss(tailwind(here('tailwind.config.js'))).process(await readFile(from), { from });
const style = (await transform(css, { loader: 'css', minify: true, target })).code;

const policy = [
  "default-src 'none'",
  "connect-src 'none'",
  "form-action 'none'",
  "base-uri 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  // A printed document inherits this policy, and carries its own styles.
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data:',
].join('; ');

const page = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="google" content="notranslate">
<style>${style}</style>
</head>
<body translate="no"><div id="root"></div><script>${script}</script></body>
</html>
`;

await mkdir(here('dist'), { recursive: true });
await writeFile(here('dist/index.html'), page);
console.log(`companion/dist/index.html: ${Math.round(page.length / 1024)} KiB`);
