const { test, expect } = require('./support/test');
const { choosePin, enterPin, heading, keepRecoveryKey, row, tapPin, turnLockOn } = require('./lock-steps');

const PIN = '1234';

async function leaveAndReturn(app) {
  await app.leave();
  await expect(app.id('privacy-cover')).toBeVisible();
  await app.comeBack();
  await expect(app.id('privacy-cover')).toBeHidden();
}

async function enterRecoveryKey(app, key) {
  await app.field('Recovery key').fill(key);
  await app.field('Recovery key').press('Enter');
}

test('acceptance 8: leaving locks the app, and five wrong PINs lead to a 60 s wait', async ({ app, page }) => {
  const wait = page.getByRole('timer');
  await app.load('empty');
  await turnLockOn(app, PIN);
  await expect(row(app, 'Auto-lock')).toContainText('Immediately');
  await leaveAndReturn(app);
  await expect(heading(app, 'Roundbook is locked')).toBeVisible();

  for (let failure = 1; failure < 5; failure += 1) await enterPin(app, '0000');
  await expect(app.text('Wrong PIN. 1 try left before a wait.')).toBeVisible();
  const start = await page.evaluate(() => Math.ceil(performance.now()));
  const holdElapsedAt = (ms) => page.evaluate((now) => void (performance.now = () => now), start + ms);
  await holdElapsedAt(0);
  await enterPin(app, '0000');
  await expect(wait).toHaveText('Too many wrong PINs. Try again in 60 s.');
  await expect(app.button('1')).toBeDisabled();

  await test.step('the wait counts down whatever the clock says, and survives a restart', async () => {
    await app.moveClock('−1 h');
    await holdElapsedAt(1000);
    await expect(wait).toContainText('59 s');
    await app.moveClock('+1 day');
    await holdElapsedAt(2000);
    await expect(wait).toContainText('58 s');
    await page.reload();
    await expect(wait).toContainText(/in \d+ s/);
  });

  await page.evaluate(() => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + 60_000;
  });
  await tapPin(app, '129');
  await app.button('Delete last digit').tap();
  await tapPin(app, '34');
  await expect(heading(app, 'Settings')).toBeVisible();
});

test('the lock hides every screen, sheet, dialog and toast, and the work carries on after it', async ({
  app,
  page,
}) => {
  const PATIENT_TEXT = /Haddad|K 5\.9|Hypotension|Ward 5/;

  async function expectOnlyTheLock() {
    await heading(app, 'Roundbook is locked').waitFor();
    const { nodes } = await browser.send('Accessibility.getFullAXTree');
    expect(JSON.stringify(nodes)).toContain('Forgot PIN');
    expect(JSON.stringify(nodes)).not.toMatch(PATIENT_TEXT);
    expect(await page.locator('body').innerText()).not.toMatch(PATIENT_TEXT);
    const focusable = await page.locator('input, textarea, button, [tabindex]').evaluateAll((controls) =>
      controls
        .filter((control) => !control.closest('[data-testid="lock-screen"], aside'))
        .filter((control) => {
          control.focus();
          return document.activeElement === control;
        })
        .map((control) => control.outerHTML),
    );
    expect(focusable).toEqual([]);
  }

  async function lockAndUnlock() {
    await leaveAndReturn(app);
    await expectOnlyTheLock();
    await enterPin(app, PIN);
  }

  const browser = await page.context().newCDPSession(page);
  await app.load('empty');
  await turnLockOn(app, PIN);
  await app.role('tab', 'Areas').tap();
  await app.id('area-row').tap();

  await test.step('a half-filled form, then a toast', async () => {
    await app.button('New patient').tap();
    await app.field('Name').fill('Amina Haddad');
    await lockAndUnlock();
    await app.button('Save').tap();
    await app.text(/^Added.*Haddad/).waitFor();
    await lockAndUnlock();
  });

  await test.step('a sheet, but not the question that would discard its text', async () => {
    await app.openPatient('Amina Haddad');
    await app.id('flag-unstable').tap();
    const reason = page.getByRole('dialog').getByRole('textbox');
    await reason.fill('Hypotension');
    await app.button('Close').tap();
    await page.getByRole('alertdialog').waitFor();
    await lockAndUnlock();
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
    await expect(reason).toHaveValue('Hypotension');
    await reason.press('Enter');
  });

  const patientUrl = page.url();
  await test.step('a half-typed note', async () => {
    await app.id('note-new').tap();
    await app.id('note-body').fill('K 5.9, repeat at');
    await lockAndUnlock();
    await expect(app.id('note-body')).toHaveValue('K 5.9, repeat at');
  });

  await test.step('a URL mounts no screen until the PIN is given', async () => {
    for (const url of ['/_sitemap', patientUrl]) {
      await page.goto(url);
      await expectOnlyTheLock();
      expect(await page.content()).not.toMatch(PATIENT_TEXT);
    }
    await enterPin(app, PIN);
    await expect(app.patientPage).toContainText('K 5.9, repeat at');
  });
});

test('security settings ask for the PIN under the lock’s count, and Forgot PIN forces a new one', async ({
  app,
  page,
}) => {
  await app.load('empty');
  await turnLockOn(app, PIN);

  await row(app, 'New recovery key').tap();
  await enterPin(app, PIN);
  await expect(app.text('Older backups still need the old key')).toBeVisible();
  const key = await keepRecoveryKey(app, 'Replace the old key');

  await row(app, 'Auto-lock').tap();
  await enterPin(app, PIN);
  await app.role('radio', 'After 5 minutes').tap();
  await expect(row(app, 'Auto-lock')).toContainText('After 5 minutes');
  await leaveAndReturn(app);
  await expect(heading(app, 'Settings')).toBeVisible();

  const switches = ['App lock', 'Face unlock'].map((label) => row(app, label, 'switch'));
  const rows = ['Change PIN', 'New recovery key', 'Delete all data'].map((label) => row(app, label));
  for (const guarded of [...switches, ...rows]) {
    await guarded.tap();
    await enterPin(app, '0000');
    await expect(app.button('Forgot PIN')).toBeVisible();
    await app.button('Back').tap();
  }
  await expect(switches[0]).toBeChecked();
  await expect(switches[1]).not.toBeChecked();

  await app.button('Lock now').tap();
  await expect(page.getByRole('timer')).toContainText('Too many wrong PINs');
  await app.button('Forgot PIN').tap();
  await enterRecoveryKey(app, 'DEM0-DEM0-DEM0-DEM0-DEM0-DEM0');
  await expect(app.text(/isn’t this notebook’s current recovery key/)).toBeVisible();

  await test.step('leaving before the new PIN is chosen asks for the key again', async () => {
    await enterRecoveryKey(app, key.replace(/\s/g, ''));
    await heading(app, 'Choose a new PIN').waitFor();
    await leaveAndReturn(app);
    await expect(app.field('Recovery key')).toBeEmpty();
  });

  await enterRecoveryKey(app, key.toLowerCase().replace(/\s+/g, ' '));
  await choosePin(app, '864200');
  await switches[0].tap();
  await enterPin(app, '864200');
  await expect(switches[0]).not.toBeChecked();
  await expect(app.button('Lock now')).toBeHidden();
});

test('the lock keeps no digit, key or destructive question, and a double tap stops at it', async ({ app, page }) => {
  await app.load('demo');
  await turnLockOn(app, PIN);
  await row(app, 'Change PIN').tap();
  await app.button('Forgot PIN').tap();
  await enterRecoveryKey(app, 'DEM0-DEM0-DEM0-DEM0-DEM0-DEM0');
  await choosePin(app, '1236');
  await expect(heading(app, 'Settings')).toBeVisible();

  await app.role('tab', 'Areas').tap();
  await app.id('area-row').first().tap();
  await app.swipe(app.row('Elif'), 'left');
  await app.button('Delete').tap();
  await expect(page.getByRole('alertdialog')).toContainText(/Bed B2 · Elif Yılmaz · MRN \d+/);
  await leaveAndReturn(app);
  await app.button('Forgot PIN').tap();
  await app.field('Recovery key').fill('DEM0-DEM0');
  await leaveAndReturn(app);
  await expect(app.field('Recovery key')).toBeEmpty();
  await app.button('Back').tap();
  await tapPin(app, '99');
  await leaveAndReturn(app);

  await tapPin(app, '123');
  await app.doubleTap(app.button('6'));
  await expect(app.id('list-search')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(page.getByTestId('patient-page')).toHaveCount(0);

  await page.setViewportSize({ width: 667, height: 375 });
  await leaveAndReturn(app);
  for (const key of ['1', '0', 'Forgot PIN']) await expect(app.button(key)).toBeInViewport({ ratio: 1 });
});
