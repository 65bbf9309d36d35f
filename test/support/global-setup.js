const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

module.exports = () => {
  // West of UTC and with daylight saving, where date mistakes show.
  process.env.TZ = 'America/New_York';
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'roundbook-tests-'));
  process.env.TEST_FOLDER = folder;
  process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
};
