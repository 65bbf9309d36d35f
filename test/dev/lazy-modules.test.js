import fs from 'node:fs';
import path from 'node:path';

const named = (file, pattern) => [...fs.readFileSync(file, 'utf8').matchAll(pattern)].map(([, name]) => name);

test('the dev server is given every module that the app loads lazily', () => {
  const sources = fs.readdirSync('src', { recursive: true }).filter((file) => /\.tsx?$/.test(file));
  const lazy = sources.flatMap((file) =>
    named(path.join('src', file), /(?<!typeof )\bimport\('(.+?)'\)/g).map((name) =>
      name.startsWith('.') ? path.join('@', file, '..', name).replaceAll(path.sep, '/') : name,
    ),
  );
  expect(new Set(named('dev/lazy-modules.ts', /^import '(.+)'/gm))).toEqual(new Set(lazy));
});
