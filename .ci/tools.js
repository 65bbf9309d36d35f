const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT = path.dirname(__dirname);

function temporaryFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'roundbook-release-'));
  process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function run(command, cwd, values, variant = '') {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: variant };
  const script = path.join(ROOT, 'node_modules/expo/bin', command);
  return execFileSync(process.execPath, [script, ...values], { cwd, env, encoding: 'utf8' });
}

const expo = (cwd, values, variant) => run('cli', cwd, values, variant);
const autolinking = (cwd, command, platform) =>
  JSON.parse(run('autolinking', cwd, [command, '-p', platform, '--json']));

module.exports = { autolinking, expo, ROOT, temporaryFolder };
