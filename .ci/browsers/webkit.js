const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { expect } = require('@playwright/test');

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK on a display of its own, over WebDriver. Playwright drives only its own build of WebKit. */
module.exports = async function launchWebKit(whenDone) {
  const display = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1400x900x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  whenDone(() => display.kill());
  const env = { ...process.env, DISPLAY: `:${parseInt(await once(display.stdout, 'data'))}` };
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });
  whenDone(() => driver.kill());

  async function send(path, body, method = 'POST') {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  await expect(() => send('/status', undefined, 'GET')).toPass({ timeout: 30_000 });
  const { sessionId } = await send('/session', { capabilities: { alwaysMatch: { timeouts: { implicit: 30_000 } } } });
  const session = `/session/${sessionId}`;
  whenDone(() => send(session, undefined, 'DELETE'));

  async function act(selector, action, body = {}) {
    const [element] = Object.values(await send(`${session}/element`, { using: 'css selector', value: selector }));
    await send(`${session}/element/${element}/${action}`, body);
  }
  const type = (selector, text) => act(selector, 'value', { text });
  return {
    visit: (url) => send(`${session}/url`, { url }),
    pick: type,
    type,
    click: (selector) => act(selector, 'click'),
    evaluate: (script, value) =>
      send(`${session}/execute/sync`, { script: `return (${script})(...arguments)`, args: [value] }),
  };
};
