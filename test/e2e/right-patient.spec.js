const { test, expect } = require('./support/test');

async function choose(app, action) {
  await app.button('Patient options').tap();
  await app.button(action).tap();
}

async function findPatient(app, name) {
  await app.role('tab', 'Search').tap();
  await app.id('global-search').fill(name);
  await app.id('search-result').filter({ hasText: name }).getByRole('button').tap();
}

test('under Unseen a double tap ticks one patient, with Undo, and swiping skips the seen', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'P1' }, { Name: 'P2' }, { Name: 'P3' });
  await app.role('checkbox', 'Unseen only').tap();
  await app.doubleTap(app.role('checkbox', 'Seen: P1'));
  await expect(app.id('patient-name')).toHaveText(['P2', 'P3']);
  await app.button('Undo').tap();
  await expect(app.id('patient-name')).toHaveText(['P1', 'P2', 'P3']);
  await app.role('checkbox', 'Seen: P2').tap();
  await app.openPatient('P1');
  await app.id('seen-next').tap();
  await expect(app.patientName).toHaveText('P3');
});

test('a patient opened from Search stays on the page when moved or discharged, and Delete goes back', async ({
  app,
}) => {
  await app.load('demo');
  await findPatient(app, 'Elif');
  await choose(app, 'Edit details');
  await app.role('radio', 'Coronary care').tap();
  await app.button('Save').tap();
  await app.id('note-new').tap();
  await expect(app.id('note-body')).toBeFocused();
  await expect(app.role('heading', 'Elif Yılmaz')).toBeVisible();
  await app.button('Back').tap();

  await choose(app, 'Discharge');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Discharge' }).tap();
  await expect(app.button('Readmit')).toBeVisible();
  await expect(app.patientName).toHaveText('Elif Yılmaz');
  await app.button('Undo discharge').tap();
  await app.id('seen-next').waitFor();
  await choose(app, 'Delete');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(app.id('global-search')).toHaveValue('Elif');
});

test('in a round, Undo of a discharge turns the page back, and a move never turns it', async ({ app }) => {
  await app.openList();
  await app.openPatient('Sam O');
  await choose(app, 'Discharge');
  await expect(app.patientName).toHaveText('Inès Møller');
  await app.button('Undo').tap();
  await expect(app.patientName).toHaveText("Sam O'Brien");
  await expect(app.id('page-position')).toHaveText('4 of 12');

  await choose(app, 'Edit details');
  await app.role('radio', 'Coronary care').tap();
  await app.button('Save').tap();
  await expect(app.patientName).toHaveText("Sam O'Brien");
  await app.button('Next patient').tap();
  await expect(app.id('page-position')).toHaveText('4 of 11');
});

test('"Seen, next" follows a new order, and only a move ends sorting by bed @tablet', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'P1' }, { Name: 'P2' }, { Name: 'P3' });
  await app.openPatient('P1');
  await app.id('sort-bed').tap();
  await app.drag(app.row('P2'), { restMs: 900 });
  await app.button('Done').tap();
  await expect(app.id('sort-bed')).toBeChecked();
  await app.id('sort-bed').tap();
  await app.drag(app.row('P2'), { restMs: 900 });
  await app.doubleTap(app.button('Move P3 up'));
  await expect(app.id('reorder-row').filter({ hasText: 'P2' }).getByLabel('Move P2 down')).toBeDisabled();
  await app.button('Done').tap();
  await app.id('seen-next').tap();
  await expect(app.patientName).toHaveText('P3');
});

test('a second editor, reached from a reminder, is never overwritten by the first', async ({ app, page }) => {
  await app.openList();
  await app.openPatient('Sam O');
  for (const text of ['Call the son', 'Call the lab']) {
    await app.button('Add follow-up').tap();
    await app.field('What needs doing').fill(text);
    await app.id('due-inOneHour').tap();
    await app.id('follow-up').filter({ hasText: text }).waitFor();
  }
  await app.id('note-new').tap();
  await app.id('note-body').fill('First line');
  await app.moveClock('+1 h');
  const tapReminder = () =>
    app.panel
      .getByTestId('dev-notification')
      .filter({ hasText: 'Bed A3' })
      .first()
      .getByText('Open')
      .dispatchEvent('click');

  await tapReminder();
  await app.id('note-card').filter({ hasText: 'First line' }).tap();
  await app.id('note-body').fill('First line\nSecond line');
  await app.id('note-done').tap();
  await app.id('seen-next').waitFor();
  await app.button('Back').tap();
  await expect(app.id('note-body')).toBeFocused();
  await page.keyboard.type('!');
  await expect(app.id('note-body')).toHaveValue('First line\nSecond line!');
  await app.id('note-done').tap();

  await choose(app, 'Edit details');
  await app.field('Name').fill('Samuel Brien');
  await tapReminder();
  await choose(app, 'Edit details');
  await app.field('Bed').fill('Z9');
  await app.button('Save').tap();
  await expect(app.id('page-bed')).toHaveText('Z9');
  await app.button('Back').tap();
  await expect(app.field('Bed')).toHaveValue('Z9');
  await app.button('Save').tap();
  await expect(app.patientName).toHaveText('Samuel Brien');
  await expect(app.id('page-bed')).toHaveText('Z9');
});

test('a discharged patient’s MRN offers Readmit, and an error goes once its field is mended', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'Amina Haddad', MRN: '00123' });
  await app.openPatient('Amina');
  await app.id('field-allergies').tap();
  await app.field('Allergies').fill('Penicillin');
  await choose(app, 'Discharge');

  await app.button('New patient').tap();
  await app.button('Save').tap();
  await expect(app.text('This can’t be empty.')).toBeVisible();
  await app.field('Name').fill('Amina H');
  await expect(app.text('This can’t be empty.')).toHaveCount(0);
  await app.field('MRN').fill('00-123');
  await app.field('Bed').fill('B7');
  await app.field('Allergies').fill('Latex');
  await app.button('Save').tap();
  await app.role('button', /^Readmit Amina Haddad/).tap();
  await app.button('Readmit').tap();
  await app.openPatient('Amina Haddad');
  await expect(app.id('page-bed')).toHaveText('B7');
  await expect(app.id('field-allergies')).toContainText('Penicillin Latex');
});

test('an MRN that is added later leads to the earlier stay’s record', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'Amina Haddad', MRN: '2', Allergies: 'Nuts' }, { Name: 'Unknown female' });
  await app.openPatient('Amina Haddad');
  await app.button('Patient options').tap();
  await app.button('Discharge').tap();
  await expect(app.patientName).toHaveText('Unknown female');
  await app.button('Patient options').tap();
  await app.button('Edit details').tap();
  await app.field('MRN').fill('002');
  await app.button('Save').tap();
  await app.button('Join two records').tap();
  await app.id('record-option').filter({ hasText: 'Amina' }).tap();
  await expect(app.id('import-clash').filter({ hasText: 'Allergies' })).toContainText('Nuts');
});

test('a reminder waits while a note has only its title', async ({ app, page }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'Amina Haddad' });
  await app.openPatient('Amina Haddad');
  await app.id('follow-up-new').tap();
  await page.getByRole('dialog').getByRole('textbox').fill('ECG');
  await app.button(/^In 1 h/).tap();
  await app.id('note-new').tap();
  await app.role('radio', 'Custom').tap();
  await app.field('Note title').fill('Family');
  await app.moveClock('+1 h');
  await app.panel.getByRole('button', { name: 'Open' }).dispatchEvent('click');
  await app.id('note-body').fill('Son updated');
  await app.id('note-done').tap();
  await expect(app.id('note-card')).toContainText(/Family.*Son updated/);
});
