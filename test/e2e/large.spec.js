const { test, expect } = require('./support/test');

/** Runs `act`, and gives the `owner` element around each change to the page, or "elsewhere". */
async function changedBy(page, owner, act) {
  await page.evaluate((selector) => {
    window.owners = new Set();
    const note = ({ target }) => window.owners.add((target.closest ? target : target.parentElement)?.closest(selector));
    window.watcher?.disconnect();
    window.watcher = new MutationObserver((changes) => changes.forEach(note));
    window.watcher.observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
  }, owner);
  await act();
  return page.evaluate(() => [...window.owners].map((node) => node?.dataset.testid ?? 'elsewhere'));
}

test('with 400 patients, only what is near the screen is mounted and only what changes is touched', async ({
  app,
  page,
}) => {
  await app.openList('long');
  await expect(app.text('0 of 400 seen')).toBeVisible();
  const byTick = await changedBy(page, '[data-testid=patient-row]', async () => {
    await app.id('patient-row').nth(2).getByRole('checkbox').tap();
    await expect(app.text('1 of 400 seen')).toBeVisible();
  });
  expect(byTick.filter((owner) => owner === 'patient-row')).toHaveLength(1);

  await app.id('patient-row').nth(20).scrollIntoViewIfNeeded();
  await app.id('list-search').fill('zara');
  for (const place of [0, 7]) await expect(page.getByTestId('patient-row').nth(place)).toBeInViewport();
  await expect(page.getByTestId('patient-name').filter({ hasNotText: 'Zara' })).toHaveCount(0);
  await app.button('Clear search').tap();
  await expect(page.getByTestId('patient-bed').nth(4)).toHaveText('B5');

  await app.id('list-search').fill('B390');
  await expect(page.getByTestId('patient-bed')).toHaveText(['B390']);
  await app.drag(app.row('B390'), { restMs: 900 });
  await expect(page.getByTestId('reorder-row')).toHaveCount(40);
  await app.id('reorder-row').filter({ hasText: 'B390' }).getByRole('button', { name: /down$/ }).tap();
  await app.button('Show more above').tap();
  await expect(page.getByTestId('reorder-row')).toHaveCount(80);
  await app.button('Done').tap();
  await app.id('list-search').fill('B39');
  await expect(page.getByTestId('patient-bed')).toContainText([/^B39$/, 'B391', 'B390', 'B392']);
  await app.button('Clear search').tap();

  await app.id('patient-name').nth(5).tap();
  await app.button('Next patient').tap();
  await app.button('Next patient').tap();
  await expect(app.id('page-position')).toHaveText('8 of 400');
  await expect(page.getByTestId('field-hospitalCourse')).toHaveCount(3);

  expect(await page.getByTestId('patient-row').count()).toBeLessThan(50);

  await app.id('field-psh').tap();
  await app.field('Past surgical history').pressSequentially('N');
  await expect(app.id('save-status')).toHaveText('Saved');
  expect(await changedBy(page, '[data-testid^=field-]', () => page.keyboard.type('one'))).toEqual(['field-psh']);
});
