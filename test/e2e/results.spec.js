const { test, expect } = require('./support/test');

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-08T10:00Z'));

test('six values take three taps, older columns scroll without turning the page, and a value can be mended', async ({
  app,
  page,
}) => {
  await app.openList();
  await app.openPatient('أحمد');
  const taps = await app.countTaps(async () => {
    await app.id('section-investigations').tap();
    await app.id('results-add').tap();
    await expect(app.id('results-text')).toBeFocused();
    await page.keyboard.type('BP 92/58 HR 104 Hb 84 Plt 76 INR 1.5 K 4.0');
    await expect(app.id('results-understood').getByRole('button')).toHaveCount(6);
    await app.doubleTap(app.id('results-save'));
  });
  expect(taps).toBe(3);
  await expect(app.id('results-column').first()).toHaveText(/^Today\s10:0\d92\/5810484761.54.0$/);
  await expect(app.id('results-column').first()).toBeInViewport();

  await app.drag(app.id('results-scroll'), { dx: 160, from: [0.1, 0.3], ms: 400, restMs: 200 });
  await expect(app.id('results-column').nth(3)).toBeInViewport({ ratio: 0.5 });
  await expect(app.id('results-column')).toHaveCount(5);
  await app.drag(app.id('results-scroll'), { dx: -180, from: [0.9, 0.3], ms: 400, restMs: 200 });
  await expect(app.id('results-column').first()).toBeInViewport({ ratio: 0.5 });
  await expect(app.id('page-position')).toHaveText('1 of 12');

  await app.id('results-table').getByRole('button', { name: 'BP' }).click();
  await expect(app.id('results-chart').locator('polyline')).toHaveCount(2);
  await expect(app.role('img', /^Chart of BP, from 128\/74 .* to 92\/58/)).toBeVisible();
  await app.id('result-value').first().tap();
  await app.button('Delete').tap();
  await expect(app.id('result-value')).toHaveCount(4);
  await app.button('Undo').tap();
  await app.id('result-value').filter({ hasText: '92/58' }).tap();
  await app.field('Value').fill('92/58 (lying)');
  await app.button('Save').tap();
  await expect(app.id('result-value').first()).toContainText('Not plotted92/58 (lying)');
});

test('a half-typed entry waits for its own patient through a restart, and keeps its day', async ({ app, page }) => {
  await app.openList();
  await app.openPatient('Sam O');
  await app.id('results-add').tap();
  await app.id('results-text').fill('Hb 84\nCXR: 2 small effusions');
  await app.button('Back').tap();
  await app.id('results-unsaved').waitFor();
  await app.button('Next patient').tap();
  await expect(app.id('results-unsaved')).toHaveCount(0);
  await page.clock.setSystemTime('2027-01-09T10:00Z');
  await page.reload();
  await app.id('results-unsaved').tap();
  await expect(app.id('results-time')).toContainText('Yesterday');
  await app.button('Hb 84').tap();
  await app.field('Label').fill('Haemoglobin');
  await app.button('Save').tap();
  await app.id('results-save').tap();
  await app.button(/^Yesterday/).tap();
  await expect(app.id('results-table').getByLabel(/^Haemoglobin 84, Yesterday/)).toBeVisible();
  await expect(app.id('field-investigations')).toContainText('8 Jan 2027: CXR: 2 small effusions');
});

test('Pre-round takes one tap a patient, never moves on by the keyboard, and ticks nobody', async ({ app, page }) => {
  // About what a phone's keyboard leaves.
  await page.setViewportSize({ width: 390, height: 500 });
  await app.openList();
  await app.button('Pre-round').tap();
  const taps = await app.countTaps(async () => {
    for (const [name, value, next] of [
      ['أحمد', 84, 'B2 · Elif Yılmaz'],
      ['Elif', 120, 'A1 · Margaret Okafor'],
    ]) {
      await expect(app.id('bar-name')).toContainText(name);
      await expect(app.id('results-text')).toBeFocused();
      await page.keyboard.type(`K 4\nHb ${value}\n\nSlept ${value}\n`);
      await expect(app.id('results-text')).toBeInViewport({ ratio: 1 });
      await app.doubleTap(app.button(`Next: ${next}`));
    }
  });
  expect(taps).toBe(2);
  await expect(app.id('bar-name')).toHaveText('Margaret Okafor');
  await app.role('switch', 'Last labels').tap();
  await expect(app.field('Na')).toBeFocused();
  await expect(app.field('Na')).toHaveValue('');
  await page.keyboard.type('126\n\n140');
  await app.button(/^Previous: B2/).tap();
  await expect(app.id('latest-results').first()).toHaveText(/Hb.120$/);
  await expect(app.text('Slept 120')).toBeVisible();
  await app.id('pre-round-next').tap();
  await expect(app.id('latest-results').first()).toHaveText(/Na.126 · Creat.140$/);
  await app.button('Back').tap();
  await expect(app.text('3 of 12 seen')).toBeVisible();
});
