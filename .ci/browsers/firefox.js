const { execFileSync } = require('node:child_process');
const { launch } = require('puppeteer-core');

/** An ordinary Firefox, which Playwright can't drive. It can look up no host. */
module.exports = async function launchFirefox(whenDone) {
  const browser = await launch({
    browser: 'firefox',
    executablePath: execFileSync('which', ['firefox-esr'], { encoding: 'utf8' }).trim(),
    extraPrefsFirefox: { 'network.dns.disabled': true },
    defaultViewport: { width: 1280, height: 800 },
    timeout: 120_000,
  });
  whenDone(() => browser.close());
  const page = await browser.newPage();
  const find = (selector) => page.waitForSelector(selector);
  return {
    visit: (url) => page.goto(url),
    pick: async (selector, file) => (await find(selector)).uploadFile(file),
    type: async (selector, text) => (await find(selector)).type(text),
    click: async (selector) => (await find(selector)).click(),
    evaluate: (script, value) => page.evaluate(script, value),
  };
};
