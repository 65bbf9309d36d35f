const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');
const { AppDriver } = require('./app-driver');
const { launchOptions, PHONE } = require('./browser');

/** A browser whose storage is on disk in `profile`. `kill` ends all its processes with no warning. */
async function launchKillable(profile, baseURL, options) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    baseURL,
    viewport: PHONE,
    hasTouch: true,
    ...options,
  });
  const session = await context.browser().newBrowserCDPSession();
  return {
    context,
    app: new AppDriver(context.pages()[0]),
    async kill() {
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      for (const { id } of processInfo) {
        try {
          process.kill(id, 'SIGKILL');
        } catch (error) {
          if (error.code !== 'ESRCH') throw error;
        }
      }
      await closed;
    },
  };
}

/** Each file under `folder` that holds one of these texts, in UTF-8 or UTF-16. */
function filesHolding(folder, texts) {
  const needles = texts.flatMap((text) => [Buffer.from(text), Buffer.from(text, 'utf16le')]);
  return fs.readdirSync(folder, { recursive: true }).filter((name) => {
    const file = path.join(folder, name);
    if (!fs.lstatSync(file).isFile()) return false;
    const bytes = fs.readFileSync(file);
    return needles.some((needle) => bytes.includes(needle));
  });
}

module.exports = { launchKillable, filesHolding };
