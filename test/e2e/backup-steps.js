const fs = require('node:fs/promises');
const { row } = require('./lock-steps');

/** From any tab. */
async function openTransfer(app) {
  await app.role('tab', 'Settings').tap();
  await row(app, 'Backup & transfer').tap();
}

/** Taps a button that offers a file, and returns the file in the form that a file input takes. */
async function offeredFile(app, label) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.button(label).tap()]);
  const buffer = await fs.readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** From Backup & transfer, with no PIN set. It ends there too. */
async function makeBackup(app, passphrase) {
  await app.id('backup-full').tap();
  await app.field('Passphrase').fill(passphrase);
  await app.field('Repeat passphrase').fill(passphrase);
  await app.button('Make backup').tap();
  const file = await offeredFile(app, 'Save or send');
  await app.button('It arrived').tap();
  return file;
}

module.exports = { openTransfer, offeredFile, makeBackup };
