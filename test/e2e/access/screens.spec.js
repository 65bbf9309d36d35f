const { test } = require('../support/test');
const { auditor } = require('./audit');
const { TOURS, tabletTour } = require('./tours');

// Nothing is caught halfway through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: no axe violation in either theme, no small target, and no clipping at 200%`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height: 740 });
    await tour(app, await auditor(page));
  });
}

test('@tablet the two-pane screens pass the same checks', async ({ app, page }) => {
  await tabletTour(app, await auditor(page));
});
