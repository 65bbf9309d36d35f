const { test, expect } = require('./support/test');
const {
  choosePin,
  completeSetup,
  deleteAllData,
  enterPin,
  heading,
  keepRecoveryKey,
  row,
  tapPin,
} = require('./lock-steps');

/** Calls an IndexedDB method on the browser's stand-in for the key store. */
function keyStore(page, method) {
  return page.evaluate(async (name) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('keyval-store'));
    const transaction = database.transaction('keyval', 'readwrite');
    const answer = result(transaction.objectStore('keyval')[name]());
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return answer;
  }, method);
}

test('acceptance 1: a fresh install is set up offline, and Ward 5 shows 0 patients', async ({ app, page, context }) => {
  await page.goto('/');
  await expect(app.button('Continue')).toBeDisabled();

  await test.step('quitting at the last step leaves nothing', async () => {
    await app.role('checkbox', 'I understand and accept').tap();
    await app.button('Continue').tap();
    await app.button('Set a PIN').tap();
    await tapPin(app, '123');
    await expect(app.button('Continue')).toBeDisabled();
    await tapPin(app, '4');
    await app.button('Continue').tap();
    await heading(app, 'Repeat the PIN').waitFor();
    await enterPin(app, '1235');
    await expect(app.text('The two PINs differed. Start again.')).toBeVisible();
    await choosePin(app, '1234');
    await app.button('Continue').tap();
    await app.button('Copy').tap();
    await app.button('Copied').waitFor();
    const shown = await app.id('recovery-key').innerText();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(shown.replace(/\s+/g, '-'));
    await page.reload();
    await expect(heading(app, 'Before you start')).toBeVisible();
    expect(await keyStore(page, 'getAllKeys')).toEqual([]);
  });

  // Chromium would ask for the tab's icon again at each change of address.
  await page.evaluate(() => document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">'));
  await context.setOffline(true);
  await completeSetup(app);
  await expect(app.text('Add your first ward or unit')).toBeVisible();
  await app.button('Add area').tap();
  await app.field('Area name').fill('Ward 5');
  await app.field('Area name').press('Enter');
  await expect(app.id('area-row')).toContainText(/Ward 5.*0 patients/);
});

test('@tablet a lost key leads through setup to restoring, and Delete all data to first run', async ({ app, page }) => {
  await app.load('empty');
  await keyStore(page, 'clear');
  await page.goto('/settings');
  await expect(app.text(/can’t be recovered except from a backup/)).toBeVisible();
  await app.button('Restore from a backup').tap();
  await app.role('checkbox', 'I understand and accept').tap();
  await app.button('Continue').tap();
  await app.button('Set a PIN').tap();
  await choosePin(app, '12345678');
  await row(app, 'Face unlock', 'switch').tap();
  await expect(row(app, 'Face unlock', 'switch')).toBeChecked();
  await app.button('Continue').tap();
  await keepRecoveryKey(app, 'Continue to restore');
  await expect(page).toHaveURL('/backup/import');

  await test.step('face unlock opens a cold start, and preferences are kept', async () => {
    await page.goto('/settings');
    await row(app, 'Seen reset time').tap();
    await page.getByLabel('Clear ticks at').fill('08:00');
    await app.button('Save').tap();
    await row(app, 'Appearance').tap();
    await app.role('radio', 'Dark').tap();
    await expect(row(app, 'Appearance')).toContainText('Dark');
  });

  await test.step('a face that isn’t recognised falls back to the PIN', async () => {
    await (await app.device()).getByLabel('Face').selectOption('no-match');
    await page.reload();
    await app.button('Use face unlock').tap();
    await expect(app.id('lock-screen')).toHaveCSS('background-color', 'rgb(14, 21, 18)');
    await enterPin(app, '12345678');
    await expect(row(app, 'Seen reset time')).toContainText('08:00');
  });

  await deleteAllData(app, '12345678');
  expect(await keyStore(page, 'getAllKeys')).toEqual([]);
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(245, 242, 235)');
  await completeSetup(app);
  await expect(app.text('Add your first ward or unit')).toBeVisible();
});

test('first run says what Restore waits for, keeps the tick, and shows that the key is new', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await expect(app.text('Tick this to continue or to restore.')).toBeInViewport();
  await app.role('checkbox', 'I understand and accept').tap();
  await app.button('Continue').tap();
  await app.button('Back').tap();
  await app.button('Restore from a backup').tap();
  await app.button('Not now').tap();
  await expect(app.text('This is a new key')).toBeInViewport({ ratio: 1 });
  await expect(app.id('recovery-key')).toBeInViewport({ ratio: 1 });
});
