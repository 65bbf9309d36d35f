const { expect } = require('@playwright/test');

const heading = (app, name) => app.role('heading', name);
const row = (app, label, role = 'button') => app.page.getByRole(role, { name: new RegExp(`^${label}`) });

/** Types on a hardware keyboard, and waits until the pad has dealt with the digits. */
async function enterPin(app, pin) {
  await app.field('PIN').fill(pin);
  await expect.poll(() => app.field('PIN').evaluateAll((pads) => pads.some(({ value }) => value))).toBe(false);
}

async function tapPin(app, pin) {
  for (const digit of pin) await app.button(digit).tap();
}

async function choosePin(app, pin) {
  await heading(app, 'Choose a new PIN').waitFor();
  await app.field('PIN').fill(pin);
  await app.field('PIN').press('Enter');
  await heading(app, 'Repeat the PIN').waitFor();
  await enterPin(app, pin);
}

/** From any tab. It ends on Settings. */
async function turnLockOn(app, pin) {
  await app.role('tab', 'Settings').tap();
  await row(app, 'App lock', 'switch').tap();
  await choosePin(app, pin);
  await app.button('Lock now').waitFor();
}

/** From the recovery key's screen. Returns the key as it is shown. */
async function keepRecoveryKey(app, confirmLabel) {
  const key = await app.id('recovery-key').innerText();
  await expect(app.button(confirmLabel)).toBeDisabled();
  await app.role('checkbox', 'I have copied it or written it down').tap();
  await app.button(confirmLabel).tap();
  return key;
}

/** From the notice, with no PIN. Returns the recovery key. */
async function completeSetup(app, { restore = false } = {}) {
  await app.role('checkbox', 'I understand and accept').tap();
  await app.button(restore ? 'Restore from a backup' : 'Continue').tap();
  await app.button('Not now').tap();
  return keepRecoveryKey(app, restore ? 'Continue to restore' : 'Open my notebook');
}

/** From any tab. It ends on the notice. */
async function deleteAllData(app, pin) {
  await app.role('tab', 'Settings').tap();
  await app.button('Delete all data').tap();
  if (pin) await enterPin(app, pin);
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('delete ');
  await app.button('Delete everything').tap();
  await heading(app, 'Before you start').waitFor();
}

module.exports = {
  heading,
  row,
  enterPin,
  tapPin,
  choosePin,
  turnLockOn,
  keepRecoveryKey,
  completeSetup,
  deleteAllData,
};
