// Compiles the phone bundles with Hermes, and reads from their source maps what went in.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');
const { expo, ROOT, temporaryFolder } = require('./tools');

const output = temporaryFolder();
const megabytes = (file) => `${(fs.statSync(file).size / 1e6).toFixed(2)} MB`;

// React Native ships its Hermes compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

before(() =>
  expo(ROOT, ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output, ...bytecode]),
);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the app and its adapters, and no tooling`, (context) => {
    const { fileMetadata } = require(path.join(output, 'metadata.json'));
    const bundle = path.join(output, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
    context.diagnostic(`${platform}: ${megabytes(bundle)} from ${sources.length} modules`);

    for (const source of ['/index.ts', '/src/native/database.ts', '/app/_layout.tsx']) {
      assert.ok(sources.includes(source), `${source} is missing`);
    }
    const tooling = sources.filter((source) => /^\/(dev|test|bench|companion)\/|wa-sqlite/.test(source));
    assert.deepEqual(tooling, []);
  });
}
