const { test, expect } = require('./support/test');

const ROWS = Array.from(
  { length: 28 },
  (_, index) => `${index + 1}\t${['Ana', 'Ben', 'Cy', 'Di'][index % 4]} ${'RSTVWYZ'[index % 7]}ale\t${1000 + index}`,
);

test('the common jobs take 3, 1, 1, 2 and 2 taps', async ({ app, page }) => {
  await app.openList('empty');
  await page.evaluate((text) => navigator.clipboard.writeText(text), ['Bed\tName\tMRN', ...ROWS].join('\n'));
  await page.evaluate(() => globalThis.addEventListener('pointerdown', () => (globalThis.taps += 1), true));

  /** Counts the touches that reach the page. Text goes wherever the app has put the caret. */
  async function takes(taps, job, steps) {
    await page.evaluate(() => (globalThis.taps = 0));
    await test.step(job, steps);
    expect(await page.evaluate(() => globalThis.taps), job).toBe(taps);
  }

  await takes(3, '28 patients in', async () => {
    await app.id('list-import').tap();
    await app.button('Paste').tap();
    await app.button('Add 28 patients').tap();
    await expect(app.text('0 of 28 seen')).toBeVisible();
  });

  await app.openPatient('Ana Rale');
  await takes(1, 'seen and next patient', async () => {
    await app.id('seen-next').tap();
    await expect(app.patientName).toHaveText('Ben Sale');
  });

  await takes(1, 'start a note with the keyboard up', async () => {
    await app.id('note-new').tap();
    await expect(app.id('note-body')).toBeFocused();
  });
  await app.button('Back').tap();

  await takes(2, 'add a follow-up', async () => {
    await app.id('follow-up-new').tap();
    await expect(app.id('follow-up-text')).toBeFocused();
    await page.keyboard.insertText('Repeat potassium');
    await app.id('due-inOneHour').tap();
    await expect(app.id('follow-up')).toContainText('Repeat potassium');
  });
  await app.button('Back').tap();
  await expect(app.text('1 of 28 seen')).toBeVisible();

  await takes(2, 'handover from the list to the share sheet', async () => {
    await app.button('Handover').tap();
    await app.button('Share as text').tap();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('Repeat potassium');
  });
});
