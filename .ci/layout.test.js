// Lays the browser build's screens out again with Yoga, as a phone would. Run `npm run build:web` first.
const assert = require('node:assert/strict');
const { after, before, describe, test } = require('node:test');
const { buildSync } = require('esbuild');
const { chromium } = require('playwright-core');
const { AppDriver } = require('../test/e2e/support/app-driver');
const { launchOptions, PHONE, serveBuild, TABLET } = require('../test/e2e/support/browser');
const compileStyles = require('../test/support/compile-styles');
const SCREENS = require('./layout/screens');

const [script] = buildSync({
  entryPoints: [require.resolve('./layout/compare')],
  bundle: true,
  write: false,
  logLevel: 'error',
}).outputFiles;
const lineHeights = Object.fromEntries(
  Object.entries(JSON.parse(compileStyles('ios')).rules).map(([name, rule]) => [
    name,
    rule.n?.[0].d?.flat().find((style) => style?.lineHeight)?.lineHeight,
  ]),
);

let browser, baseURL;
before(async () => ([browser, baseURL] = await Promise.all([chromium.launch(launchOptions), serveBuild()])));
after(() => browser.close());

async function firstIds(app, sample) {
  await app.load(sample);
  for (const id of ['area-row', 'patient-name']) await app.id(id).first().tap();
  await app.page.waitForURL(/patient/);
  const [AREA, PATIENT] = app.page.url().match(/[\da-f-]{36}/g);
  return { AREA, PATIENT };
}

/** Through the history, which is far quicker than loading the app again. */
async function show(app, route, testIds) {
  await app.page.evaluate((path) => {
    window.history.pushState(null, '', path);
    window.dispatchEvent(new window.PopStateEvent('popstate'));
  }, route);
  for (const id of testIds.slice(0, -1)) await app.id(id).first().tap();
  await app.id(testIds.at(-1)).first().waitFor();
}

async function faultsIn(sample, options) {
  const page = await browser.newPage({
    baseURL,
    hasTouch: true,
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
    ...options,
    viewport: PHONE,
  });
  // The samples' wording follows the time of day.
  await page.clock.setSystemTime('2027-01-07T10:00Z');
  const app = new AppDriver(page);
  const ids = await firstIds(app, sample);
  await page.setViewportSize(options.viewport);
  const found = [];
  for (const [route, ...testIds] of SCREENS[sample]) {
    await show(
      app,
      route.replace(/[A-Z]+/g, (name) => ids[name]),
      testIds,
    );
    await page.evaluate(script.text);
    const { faults, texts } = await page.evaluate((heights) => window.compareWithYoga(heights), lineHeights);
    assert.ok(texts > 0, `${route} shows no text`);
    found.push(...faults.map((fault) => `${route} ${fault}`));
  }
  await page.close();
  return found;
}

describe('Yoga agrees with Chromium and cuts no text', { concurrency: 2 }, () => {
  for (const locale of ['en-GB', 'ar']) {
    for (const [sample, viewport] of [
      ['demo', PHONE],
      ['demo', TABLET],
      ['usual', PHONE],
    ]) {
      test(`${sample}, ${locale}, ${viewport.width} wide`, async () => {
        assert.deepEqual(await faultsIn(sample, { locale, viewport }), []);
      });
    }
  }
});
