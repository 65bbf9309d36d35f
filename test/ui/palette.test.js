import { PALETTES } from '@/ui/palette';

const AA = { text: 4.5, shape: 3 };

function channels(colour) {
  if (!colour.startsWith('#')) return colour.match(/[\d.]+/g).map(Number);
  return [...colour.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

/** The luminance that shows through these layers, of which the first is opaque. */
function luminance(layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((below, above) => [0, 1, 2].map((at) => above[at] * above[3] + below[at] * (1 - above[3])))
    .map((value) => (value <= 10.31 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colour, layers) {
  const pair = [luminance([...layers, colour]), luminance(layers)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

// Dark surfaces are translucent, so each is checked over all that it can lie on.
const SURFACES = [['page'], ['raised'], ['page', 'card'], ['raised', 'card']];
const over = (...tints) => tints.flatMap((tint) => SURFACES.map((layers) => [...layers, tint]));
const TINTED = over('well', 'accent-tint', 'warn-tint', 'danger-tint');

const USES = [
  ['ink', 'text', [...SURFACES, ...TINTED]],
  ['soft', 'text', [...SURFACES, ...TINTED]],
  ['accent-ink', 'text', [...SURFACES, ...TINTED]],
  ['faint', 'text', SURFACES],
  ['danger', 'text', [...SURFACES, ...over('danger-tint')]],
  ['warn', 'text', [...over('card'), ...over('warn-tint')]],
  ['on-accent', 'text', [['accent']]],
  ['on-danger', 'text', [['danger']]],
  ['on-toast', 'text', [['toast']]],
  ['toast-action', 'text', [['toast']]],
  ['accent', 'shape', SURFACES],
  ['outline', 'shape', SURFACES],
  ['on-accent', 'shape', over('outline')],
];

test('contrast is worked out as WCAG defines it', () => {
  expect(contrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
  expect(contrast('rgba(0, 0, 0, 0.6)', ['#FFFFFF'])).toBeCloseTo(5.74);
});

test.each(Object.entries(PALETTES))('the %s palette meets AA wherever a colour is used', (_, palette) => {
  const shortfalls = USES.flatMap(([role, kind, backgrounds]) =>
    backgrounds
      .map((layers) => ({
        role,
        on: layers.join(' + '),
        ratio: contrast(
          palette[role],
          layers.map((layer) => palette[layer]),
        ),
      }))
      .filter(({ ratio }) => ratio < AA[kind]),
  );
  expect(shortfalls).toEqual([]);
});
