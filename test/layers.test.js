import fs from 'node:fs';
import LAYERS from '../layers';

test('every folder has a place in the order, and the architecture page draws that order', () => {
  expect(LAYERS.flat().sort()).toEqual(fs.readdirSync('src').sort());
  expect(fs.readFileSync('docs/developers/architecture.md', 'utf8')).toContain(
    LAYERS.map((layer) => layer.join('  ')).join('\n'),
  );
});
