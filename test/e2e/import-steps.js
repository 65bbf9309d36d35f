const { createDecipheriv, pbkdf2Sync } = require('node:crypto');
const { offeredFile, openTransfer } = require('./backup-steps');

/** From any tab, with no PIN set. */
async function shareArea(app, areaName) {
  await openTransfer(app);
  await app.id('backup-share').tap();
  await app.page.getByRole('checkbox', { name: new RegExp(`^${areaName}`) }).tap();
  await app.id('share-make').tap();
  const file = await offeredFile(app, 'Send file');
  return { file, words: await app.id('share-word').allInnerTexts() };
}

async function pickFile(app, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.id('import-pick').tap()]);
  await chooser.setFiles(file);
}

async function enterSecret(app, secret) {
  await app.id('import-secret').fill(secret);
  await app.id('import-open').tap();
}

/** A backup's lines, sorted. It uses none of the app's code, so it also holds the app to the documented format. */
function linesIn({ buffer }, passphrase) {
  const header = buffer.subarray(0, buffer.indexOf('\n'));
  const key = pbkdf2Sync(passphrase, Buffer.from(JSON.parse(header).salt, 'base64'), 256_000, 32, 'sha256');
  const lines = [];
  for (let start = header.length + 1, index = 0; start < buffer.length; index += 1) {
    const end = start + 4 + buffer.readUInt32BE(start);
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(index, 7);
    nonce[11] = Number(end === buffer.length);
    const cipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(header)
      .setAuthTag(buffer.subarray(end - 16, end));
    const plain = Buffer.concat([cipher.update(buffer.subarray(start + 4, end - 16)), cipher.final()]);
    lines.push(...plain.toString().trimEnd().split('\n'));
    start = end;
  }
  return lines.sort().map((line) => JSON.parse(line));
}

module.exports = { shareArea, pickFile, enterSecret, linesIn };
