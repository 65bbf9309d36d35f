const { filesHolding, launchKillable } = require('./support/killable-browser');
const { test, expect, watchForFaults } = require('./support/test');

test('acceptance 6: a prefilled note survives a force-quit in the middle of unbroken typing', async ({
  origin,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  const first = await launchKillable(profile, origin);
  const faults = [watchForFaults(first.context, origin)];
  let { app } = first;
  await app.openList('empty');
  await app.addPatients({ Name: 'Quentin Xylander' });
  await app.openPatient('Quentin');
  await app.id('note-new').tap();
  await app.id('note-body').fill('Plan: IV fluids');
  await app.id('note-done').tap();
  await app.id('note-new').tap();
  await expect(app.id('note-body')).toHaveValue('Plan: IV fluids');
  await expect(app.id('note-body')).toBeFocused();

  // The page's timers move 100 ms for each key, so typing never pauses however busy this machine is.
  const typed = ', then recheck Zyloprim dose';
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 30_000);
  for (const [index, key] of [...typed].entries()) {
    await app.page.keyboard.type(key);
    await app.page.clock.runFor(100);
    if (index % 10 === 9) await expect(app.id('save-status')).toHaveText('Saved');
  }
  await first.kill();
  expect(filesHolding(profile, ['Xylander', 'Plan: IV fluids', 'then recheck'])).toEqual([]);

  const second = await launchKillable(profile, origin);
  faults.push(watchForFaults(second.context, origin));
  ({ app } = second);
  await app.page.goto('/');
  await app.id('area-row').tap();
  await app.openPatient('Quentin');
  await expect(app.id('note-card').first()).toContainText(`Plan: IV fluids${typed.slice(0, -10)}`);
  await second.context.close();
  expect(faults.flat()).toEqual([]);
});
