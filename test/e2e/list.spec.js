const { test, expect } = require('./support/test');

test('acceptance 2: beds sort as A1, B2, B10', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'P1', Bed: 'B10' }, { Name: 'P2', Bed: 'B2' }, { Name: 'P3', Bed: 'A1' });
  await expect(app.id('patient-bed')).toHaveText(['B10', 'B2', 'A1']);
  await app.id('sort-bed').tap();
  await expect(app.id('patient-bed')).toHaveText(['A1', 'B2', 'B10']);
});

test('acceptance 3: a flag needs a reason, and moves its patient to the top', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'P1' }, { Name: 'P2' });
  await app.openPatient('P2');
  await app.id('flag-unstable').tap();
  await app.button('Set flag').tap();
  await expect(app.text('Give a reason for the flag.')).toBeVisible();
  await app.field('Reason').fill('Hypotension');
  await app.id('sheet-backdrop').tap({ position: { x: 20, y: 20 } });
  await app.button('Keep editing').tap();
  await app.button('Set flag').tap();
  await expect(app.id('page-position')).toHaveText('2 of 2');
  await app.button('Back').tap();
  await expect(app.id('patient-row')).toHaveText([/P2.*Unstable · Hypotension/, /P1/]);
});

test('acceptance 4: a tick is gone the next day, whether the app was closed or open', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-07T10:00Z');
  await app.openList();
  const tick = app.role('checkbox', 'Seen: Elif Yılmaz');
  await tick.tap();
  await expect(app.text('4 of 12 seen')).toBeVisible();
  await page.clock.setSystemTime('2027-01-08T07:00Z');
  await page.reload();
  await expect(app.text('0 of 12 seen')).toBeVisible();

  await tick.tap();
  await expect(tick).toBeChecked();
  await app.moveClock('+1 day');
  await expect(tick).not.toBeChecked();
});

test('acceptance 5: احمد finds أحمد, in the list and across areas', async ({ app, page }) => {
  await app.openList();
  await app.id('list-search').fill('احمد');
  await expect(app.id('patient-name')).toHaveText(['أحمد عبد الله']);
  await app.button('Back').tap();
  await app.role('tab', 'Search').tap();
  await expect(app.id('global-search')).toBeFocused();
  await page.keyboard.type('احمد');
  await expect(app.id('search-result')).toHaveCount(1);
  await app.id('search-result').tap();
  await expect(app.patientName).toHaveText('أحمد عبد الله');
  expect(new URL(page.url()).pathname).toMatch(/^\/patient\/[\da-f-]{36}$/);
});

test('eight rows fit, the unseen filter narrows them, and a new round can be undone', async ({ app }) => {
  await app.openList();
  await expect(app.id('patient-row').nth(7)).toBeInViewport({ ratio: 1 });
  await app.role('checkbox', 'Unseen only').tap();
  await expect(app.id('patient-row')).toHaveCount(9);
  await app.button('List options').tap();
  await app.button('Start a new round').tap();
  await expect(app.text('0 of 12 seen')).toBeVisible();
  await app.button('Undo').tap();
  await expect(app.text('3 of 12 seen')).toBeVisible();
});

test('a long press starts reordering, by drag or by button, within a flag group', async ({ app }) => {
  await app.openList();
  await app.drag(app.row('Sam O'), { restMs: 900 });
  const row = (name) => app.id('reorder-row').filter({ hasText: name });
  await row('Inès').tap({ trial: true });
  await app.drag(row('Inès').getByTestId('reorder-handle'), { dy: -300, ms: 600, holdMs: 300, restMs: 300 });
  await expect(app.button('Move Inès Møller up')).toBeDisabled();
  await app.button('Move Margaret Okafor down').tap();
  await app.button('Done').tap();
  await expect(app.id('patient-bed')).toContainText(['A2', 'B2', 'A4', 'A3', 'A1', 'B1']);
});

test('swipe to discharge with Undo, readmit, and swipe to delete', async ({ app }) => {
  await app.openList();
  await app.swipe(app.row('Margaret'), 'left');
  await app.button('Discharge').tap();
  await expect(app.role('alertdialog')).toContainText('Check the echo report');
  await app.role('alertdialog').getByRole('button', { name: 'Discharge' }).tap();
  await expect(app.row('Margaret')).toHaveCount(0);
  await app.button('Undo').tap();
  await expect(app.id('patient-row').nth(2).getByRole('button')).toHaveAccessibleName(/Margaret.*2 open follow-up/);

  await app.swipe(app.row('Omar'), 'left');
  await app.button('Delete').tap();
  await app.role('alertdialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(app.text('3 of 11 seen')).toBeVisible();

  await app.openPatient('Sam O');
  await app.button('Patient options').tap();
  await app.button('Discharge').tap();
  await expect(app.patientName).toHaveText('Inès Møller');
  await app.button('Back').tap();
  await app.button('List options').tap();
  await app.button('Discharged patients').tap();
  await app.id('discharged-row').tap();
  await app.button('Readmit').tap();
  await app.role('radio', 'Surgical 3').tap();
  await app.field('Bed').fill('9');
  await app.button('Readmit').tap();
  await expect(app.id('page-position')).toHaveText('11 of 11');
  await expect(app.id('field-medications')).toContainText('From the last admission');
  await app.button('Still current: Medications').tap();
  await expect(app.id('field-medications')).not.toContainText('From the last admission');
});

test('the form puts errors beside their fields, and asks before dropping typed text', async ({ app, page }) => {
  await app.openList();
  await app.button('New patient').tap();
  await app.field('Age').fill('200');
  await app.button('Save').tap();
  await expect(app.role('alert')).toHaveText(['This can’t be empty.', 'Use a whole number, 0 to 130.']);
  await app.field('Name').fill('Nadia Karam');
  await app.field('Age').fill('٦٧');
  await app.field('MRN').fill(' 00483484 ');
  await app.button('Save').tap();
  await expect(app.role('alert')).toHaveText(['Another active patient has this MRN.']);
  await app.button('Back').tap();
  await app.button('Keep editing').tap();
  await page.goBack();
  await app.button('Keep editing').tap();
  await app.field('MRN').fill('');
  await app.button('Save').dblclick();
  await expect(app.text('3 of 13 seen')).toBeVisible();

  await app.id('list-search').fill('nadia');
  await expect(app.id('patient-row')).toHaveText([/Nadia Karam67 y/]);
  await app.openPatient('Nadia');
  await app.button('Patient options').tap();
  await app.button('Edit details').tap();
  await app.role('radio', 'Coronary care').tap();
  await app.button('Save').tap();
  await expect(app.text('Moved Nadia Karam to Coronary care')).toBeVisible();
});

test('areas are added, renamed, reordered and deleted', async ({ app }) => {
  await app.load('demo');
  const choose = async (area, action) => {
    await app.button(`Options for ${area}`).tap();
    await app.button(action).tap();
  };
  await expect(app.id('area-row').first()).toHaveText('Ward 512 patients · 9 unseen2 flagged');
  await app.button('Add area').tap();
  await app.field('Area name').fill('HDU');
  await app.button('Save').dblclick();
  await choose('HDU', 'Rename');
  await app.field('Area name').fill('ICU');
  await app.field('Area name').press('Enter');
  await choose('Coronary care', 'Delete area');
  await app.button('Move them to ICU').tap();
  await expect(app.id('area-row')).toHaveCount(3);
  await choose('ICU', 'Reorder areas');
  await app.button('Move ICU up').tap();
  await app.button('Done').tap();
  await expect(app.id('area-row')).toHaveText([/^Ward 5/, /^ICU6 patients/, /^Surgical 3/]);
});
