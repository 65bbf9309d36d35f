const { test, expect } = require('./support/test');

// The app's clock starts on a morning of our choosing, so that "today" means the same whenever the tests run.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const clockOffsetMs = new Date('2027-01-07T09:00').getTime() - Date.now();
    localStorage['simulated-device'] ??= JSON.stringify({ clockOffsetMs });
  }),
);

const tab = (app) => app.page.getByRole('tab', { name: /^Follow-ups/ });
const item = (app, text) => app.id('follow-up').filter({ hasText: text });
const permission = async (app) => (await app.device()).getByLabel('Notifications');

async function startItem(app, text) {
  await app.button('Add follow-up').tap();
  await expect(app.field('What needs doing')).toBeFocused();
  await app.page.keyboard.insertText(text);
}

test('acceptance 7: a reminder shows the bed without the name, and done leaves the open list', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'Amina Haddad', Bed: 'B7' });
  await app.openPatient('Amina Haddad');
  await expect(await permission(app)).toHaveValue('unasked');

  await startItem(app, 'Repeat potassium');
  await app.button('Pick a time').tap();
  await app.id('follow-up-due').fill('2027-01-07T09:02');
  await app.button('Save').tap();
  await expect(item(app, 'Repeat potassium')).toContainText('09:02');
  await expect(await permission(app)).toHaveValue('granted');
  await app.button('Back').tap();
  await expect(app.row('Amina Haddad').getByRole('button', { name: /1 open follow-up/ })).toBeVisible();
  await app.button('Back').tap();

  const notification = app.panel.getByTestId('dev-notification');
  await app.leave();
  await expect(notification).toHaveCount(0);
  await app.moveClock('+1 min');
  await app.moveClock('+1 min');
  await expect(notification.locator('span')).toHaveText('Follow-up due Bed B7');

  await notification.getByRole('button', { name: 'Open' }).tap();
  await expect(app.patientName).toHaveText('Amina Haddad');
  await app.button('Back').tap();
  await expect(tab(app)).toHaveAccessibleName('Follow-ups, 1 overdue');
  await tab(app).tap();
  await expect(app.id('follow-up')).toHaveText(/Repeat potassium.*Amina Haddad.*Ward.*B7/);
  await item(app, 'Repeat potassium').getByRole('checkbox').tap();
  await expect(app.text('No open follow-ups')).toBeVisible();
  await expect(tab(app)).toHaveAccessibleName('Follow-ups');
  await app.button('Undo').tap();
  await expect(app.id('group-overdue')).toHaveText('Overdue1');
});

test('the tab groups by due time, regroups as time passes, and edits and deletes @tablet', async ({ app }) => {
  const groups = app.id(/^group-(overdue|today)/);
  await app.load('demo');
  await tab(app).tap();
  await expect(groups).toHaveText(['Overdue2', 'Today17']);

  await app.button('Edit: Repeat lactate').tap();
  await app.field('What needs doing').fill('Repeat lactate and gas');
  await app.id('due-inOneHour').tap();
  await expect(groups).toHaveText(['Overdue1', 'Today18']);
  await expect(item(app, 'Repeat lactate and gas')).toContainText('10:0');
  await app.moveClock('+1 h');
  await expect(groups).toHaveText(['Overdue2', 'Today17']);

  await app.button('Edit: Repeat lactate and gas').tap();
  await app.button('Delete').tap();
  await expect(groups.first()).toHaveText('Overdue1');
  await app.button('Undo').tap();
  await expect(groups.first()).toHaveText('Overdue2');

  await item(app, 'echo report')
    .getByRole('button', { name: /^Open A1/ })
    .tap();
  await expect(app.patientName).toHaveText('Margaret Okafor');
});

test('with reminders denied items still list, bad input loses nothing, and markup stays text', async ({ app }) => {
  const markup = '<img src="/missing.png"> SBP <90 & HR >120';
  await app.page.setViewportSize({ width: 360, height: 760 });
  await app.openList();
  await (await permission(app)).selectOption('denied');
  await app.openPatient('Margaret Okafor');
  const tops = await Promise.all(
    ['note-new', 'follow-up-new', 'seen-next'].map(async (id) => (await app.id(id).boundingBox()).y),
  );
  expect(new Set(tops).size).toBe(1);

  await startItem(app, 'x'.repeat(301));
  await app.id('due-noTime').tap();
  await expect(app.text('Use 300 characters or fewer.')).toBeVisible();
  await app.field('What needs doing').fill(markup);
  await app.button('Pick a time').tap();
  await app.id('follow-up-due').fill('2027-01-07T08:00');
  await app.button('Save').tap();
  await expect(app.text('Choose a date and time that are still to come.')).toBeVisible();
  await app.button('Close').tap();
  await app.button('Keep editing').tap();
  await app.id('due-inOneHour').dblclick();
  await expect(app.text('Reminders are off')).toBeVisible();
  await expect(item(app, markup)).toHaveCount(1);

  await app.page.goto('/follow-ups');
  await expect(item(app, markup)).toBeVisible();
  await expect(app.text('Reminders off')).toBeVisible();
  await app.button('Turn on').tap();
  await expect(app.text('Reminders off')).toHaveCount(0);
  await app.moveClock('+1 h');
  await expect(app.panel.getByTestId('dev-notification').locator('span')).toHaveText('Follow-up due Bed A1');
});
