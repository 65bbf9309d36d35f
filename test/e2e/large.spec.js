const { launchKillable } = require('./support/killable-browser');
const { test, expect, watchForFaults } = require('./support/test');

/** Runs `act` and gives the `owner` element around each element that React drew again, or "elsewhere". */
async function redrawnBy(page, owner, act) {
  await page.evaluate(() => {
    window.propsOf = (node) => node[Object.keys(node).find((key) => key.startsWith('__reactProps'))];
    window.drawn = new Map([...document.querySelectorAll('#root *')].map((node) => [node, window.propsOf(node)]));
  });
  await act();
  return page.evaluate((selector) => {
    const changed = [...window.drawn].filter(([node, props]) => node.isConnected && window.propsOf(node) !== props);
    return [...new Set(changed.map(([node]) => node.closest(selector)))].map(
      (node) => node?.dataset.testid ?? 'elsewhere',
    );
  }, owner);
}

test('with 400 patients, only what is near the screen is mounted and only what changes is redrawn', async ({
  origin,
}) => {
  // A private window keeps its storage in memory, where a notebook of this size is slow to make.
  const { app, context } = await launchKillable(test.info().outputPath('profile'), origin);
  const { page } = app;
  const faults = watchForFaults(context, origin);
  await app.openList('large');
  await expect(app.text('0 of 400 seen')).toBeVisible();
  const byTick = await redrawnBy(page, '[data-testid=patient-row]', async () => {
    await app.id('patient-row').nth(2).getByRole('checkbox').tap();
    await expect(app.text('1 of 400 seen')).toBeVisible();
  });
  expect(byTick.filter((owner) => owner === 'patient-row')).toHaveLength(1);

  const fifthRow = await app.id('patient-row').nth(4).elementHandle();
  await app.id('patient-row').nth(39).scrollIntoViewIfNeeded();
  await app.id('list-search').fill('zara');
  for (const place of [0, 7]) await expect(page.getByTestId('patient-row').nth(place)).toBeInViewport();
  await expect(page.getByTestId('patient-name').filter({ hasNotText: 'Zara' })).toHaveCount(0);
  await app.button('Clear search').tap();
  await fifthRow.waitForElementState('visible');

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
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);
  expect(await redrawnBy(page, '[data-testid^=field-]', () => page.keyboard.type('one'))).toEqual(['field-psh']);

  await context.close();
  expect(faults).toEqual([]);
});
