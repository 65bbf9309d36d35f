import { createDecipheriv } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { databaseKeyItem, databaseName } from '@/db/slots';

// SQLCipher 4: each page is AES-256-CBC, then its IV and a 64-byte HMAC. The first page starts with a salt.
const [PAGE, IV, HMAC, SALT] = [4096, 16, 64, 16];
const [LOG_HEADER, FRAME_HEADER] = [32, 24];

function decryptPage(key, page, number) {
  const end = PAGE - IV - HMAC;
  const cipher = createDecipheriv('aes-256-cbc', key, page.subarray(end, end + IV)).setAutoPadding(false);
  return cipher.update(page.subarray(number === 1 ? SALT : 0, end));
}

/** Every page of the database and every frame of its log, in use or not, decrypted without SQLite. */
export function decryptedFiles({ database, keyStore }) {
  const key = Buffer.from(keyStore.items.get(databaseKeyItem(1)), 'hex');
  const [file, log] = ['', '-wal'].map((end) => fs.readFileSync(path.join(database.folder, databaseName(1) + end)));
  const pages = [];
  for (let at = 0; at < file.length; at += PAGE) pages.push(decryptPage(key, file.subarray(at), at / PAGE + 1));
  for (let at = LOG_HEADER; at < log.length; at += FRAME_HEADER + PAGE) {
    pages.push(decryptPage(key, log.subarray(at + FRAME_HEADER), log.readUInt32BE(at)));
  }
  return Buffer.concat(pages);
}
