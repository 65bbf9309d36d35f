// The companion in the two engines that `npm test` doesn't need. Run `npm run build:companion` first.
const path = require('node:path');
const { test } = require('node:test');
const { pathToFileURL } = require('node:url');
const { expect } = require('@playwright/test');

const BROWSERS = { Firefox: require('./browsers/firefox'), WebKit: require('./browsers/webkit') };
const id = (name) => `[data-testid=${name}]`;
const textsOf = (selector) => [...window.document.querySelectorAll(selector)].map((found) => found.textContent);

for (const [name, launch] of Object.entries(BROWSERS)) {
  test(`${name} opens a backup, searches it and fills a template`, { timeout: 180_000 }, async (context) => {
    const endings = [];
    context.after(async () => {
      for (const end of endings) await Promise.allSettled([end()]);
    });
    const page = await launch((end) => endings.unshift(end));
    const texts = (selector) => expect.poll(() => page.evaluate(textsOf, selector), { timeout: 30_000 });

    await page.visit(pathToFileURL('companion/dist/index.html').href);
    await page.pick(id('backup-file'), path.resolve('test/fixtures/backup-v1.bin'));
    await page.type(id('backup-secret'), 'correct horse');
    await page.click(id('backup-open'));

    await page.type(id('list-search'), 'احمد');
    await texts(id('patient-name')).toEqual(['أحمد عبد الله']);
    await page.click(id('patient-row'));
    await page.click(`${id('patient-page')} header label:last-of-type`);
    await texts(id('template-preview')).toEqual([expect.stringMatching(/أحمد عبد الله[^]*Penicillin \(rash\)/)]);
  });
}
