// Draws every icon from mark.svg: node assets/render.js
const fs = require('node:fs');
const { chromium } = require('playwright-core');
const { PALETTES } = require('tsx/cjs/api').require('../src/ui/palette.ts', __filename);
const { launchOptions } = require('../test/e2e/support/browser');

const { light, dark } = PALETTES;
const MARK = fs.readFileSync(`${__dirname}/mark.svg`, 'utf8');

const PICTURES = {
  'icon.png': { size: 1024, share: 0.78, ink: light.page, ground: light.accent },
  // Launchers show only the middle 66 of 108 parts.
  'adaptive-icon.png': { size: 1024, share: 0.54, ink: light.page },
  'notification-icon.png': { size: 96, share: 1, ink: 'white' },
  'splash.png': { size: 600, share: 1, ink: light.accent },
  'splash-dark.png': { size: 600, share: 1, ink: dark.accent },
  '../dev/public/favicon.ico': { size: 64, share: 0.86, ink: light.page, ground: light.accent, radius: '22%' },
};

/** An icon file may hold a PNG, after a header that gives its size and length. */
function asIco(png, size) {
  const header = Buffer.from([0, 0, 1, 0, 1, 0, size, size, 0, 0, 1, 0, 32, 0, 0, 0, 0, 0, 22, 0, 0, 0]);
  header.writeUInt32LE(png.length, 14);
  return Buffer.concat([header, png]);
}

async function render() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [name, { size, share, ink, ground = 'none', radius = 0 }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>
      div { position: fixed; inset: 0; display: grid; place-items: center; background: ${ground}; border-radius: ${radius} }
      svg { width: ${size * share}px; color: ${ink} }
    </style><div>${MARK}</div>`);
    const png = await page.screenshot({ omitBackground: true });
    fs.writeFileSync(`${__dirname}/${name}`, name.endsWith('.ico') ? asIco(png, size) : png);
  }
  await browser.close();
}

render();
