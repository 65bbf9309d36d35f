const base = require('@playwright/test');
const { AppDriver } = require('./app-driver');
const { serveBuild } = require('./browser');

/** Collects every console error, uncaught error and request that leaves `origin`. */
function watchForFaults(context, origin) {
  const faults = [];
  context.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
  context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = request.url();
    if (!url.startsWith(`${origin}/`) && !/^(blob|data|file):/.test(url)) faults.push(`request: ${url}`);
  });
  context.on('page', (page) => page.on('websocket', (socket) => faults.push(`socket: ${socket.url()}`)));
  return faults;
}

const test = base.test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  origin: [async ({}, provide) => provide(await serveBuild()), { scope: 'worker' }],
  baseURL: ({ origin }, provide) => provide(origin),
  permissions: [['clipboard-read', 'clipboard-write'], { option: true }],
  faults: [
    async ({ context, origin }, provide) => {
      const faults = watchForFaults(context, origin);
      await provide(faults);
      base.expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provide) => provide(new AppDriver(page)),
});

module.exports = { test, expect: base.expect, watchForFaults };
