const { makeBackup, openTransfer } = require('./backup-steps');
const { enterSecret, linesIn, pickFile, shareArea } = require('./import-steps');
const { completeSetup, deleteAllData, enterPin, turnLockOn } = require('./lock-steps');
const { AppDriver } = require('./support/app-driver');
const { test, expect } = require('./support/test');

const PASSPHRASE = 'correct horse';

const counts = (app) => app.id(/^import-(new|matched|unchanged)$/);

test('acceptance 10: a full backup brings every row back, and a wrong passphrase brings none', async ({
  app,
  page,
}) => {
  await app.load('demo');
  await openTransfer(app);
  const backup = await makeBackup(app, PASSPHRASE);
  const before = linesIn(backup, PASSPHRASE);
  expect(before.filter(({ table }) => table === 'patient')).toHaveLength(28);
  await app.id('backup-import').waitFor();
  await app.button('Back').tap();
  await deleteAllData(app);
  await completeSetup(app, { restore: true });

  await pickFile(app, backup);
  await enterSecret(app, 'wrong horse');
  await expect(page.getByRole('alert')).toHaveText('Cannot open file: wrong passphrase or damaged file');
  await app.button('Back').tap();
  await expect(app.text('Add your first ward or unit')).toBeVisible();

  await openTransfer(app);
  await app.id('backup-import').tap();
  await pickFile(app, backup);
  await enterSecret(app, PASSPHRASE);
  await expect(counts(app)).toHaveText(['28New', '0Matched', '0Unchanged']);
  await app.id('import-confirm').tap();
  await app.button('Go to Areas').tap();
  await expect(app.id('area-row')).toHaveCount(3);
  await openTransfer(app);
  expect(linesIn(await makeBackup(app, PASSPHRASE), PASSPHRASE)).toEqual(before);
});

/** Makes a list, fills in Amina's record, and ends on Areas. */
async function keepList(app, others, record) {
  await app.openList('empty');
  await app.addPatients({ Name: 'Amina Haddad', MRN: '001' }, { Name: 'Clara Martin' }, ...others);
  await app.openPatient('Amina');
  for (const [field, text] of Object.entries(record)) {
    const section = app.patientPage.getByTestId(`field-${field}`);
    await section.getByRole('button').tap();
    await section.getByRole('textbox').fill(text);
  }
  await app.button('Back').tap();
  await app.id('list-search').waitFor();
  await app.button('Back').tap();
}

test('a colleague’s patients are settled and merged, across an auto-lock', async ({ app, browser }) => {
  const colleague = new AppDriver(await browser.newPage());
  await keepList(app, [{ Name: 'Ben Okafor', MRN: '002' }], { allergies: 'Latex', medications: 'Aspirin' });
  await keepList(colleague, [{ Name: 'أحمد علي', MRN: '002' }], {
    allergies: 'Penicillin',
    medications: 'Clopidogrel',
  });
  const { file, words } = await shareArea(colleague, 'Ward 5');
  await colleague.page.close();

  await turnLockOn(app, '1234');
  await openTransfer(app);
  await app.id('backup-import').tap();
  await pickFile(app, file);
  await enterSecret(app, words.join('-').toUpperCase());
  await expect(counts(app)).toHaveText(['0New', '3Matched', '0Unchanged']);
  await expect(app.id('import-area')).toHaveText(/^Ward 5/);
  await expect(app.text('2 patients need your answer')).toBeVisible();
  await expect(app.id('import-confirm')).toBeDisabled();
  await app.role('radiogroup', 'Allergies: which is right?').getByText('Both').tap();
  await expect(app.field('Check the joined text')).toHaveValue('Latex\nPenicillin');
  await app.role('radio', /^Clopidogrel In the file · Edited: Today/).tap();

  await app.leave();
  await app.comeBack();
  await enterPin(app, '1234');
  await expect(app.text('1 patient needs your answer')).toBeVisible();
  await app.id('import-patient').filter({ hasText: 'Ben Okafor' }).getByRole('radio', { name: 'Keep both' }).tap();
  await app.id('import-confirm').tap();
  await expect(app.text('Merge 1 patient matched by name only?')).toBeVisible();
  await app.button('Merge').tap();
  await expect(app.text('1 patient added and 2 updated.')).toBeVisible();

  await app.button('Go to Areas').tap();
  await app.id('area-row').tap();
  await expect(app.id('patient-name')).toHaveText(['Amina Haddad', 'Clara Martin', 'Ben Okafor', 'أحمد علي']);
  await expect(app.row('Duplicate MRN')).toHaveCount(2);
  await app.openPatient('Amina');
  await expect(app.patientPage.getByTestId('field-allergies')).toContainText(/Latex\s+Penicillin/);
  await expect(app.patientPage.getByTestId('field-medications')).toContainText('Clopidogrel');
  await app.button('1 earlier version').tap();
  await expect(app.id('earlier-version')).toContainText(/Medications.*Aspirin/);
});

test('two records of one person are joined with Undo, and two people’s are refused', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients(
    { Name: 'David Cole', MRN: '7' },
    { Name: 'Unknown male', Bed: 'B2' },
    { Name: 'Clara', MRN: '8' },
  );
  await app.openPatient('David');
  await app.button('Patient options').tap();
  await app.button('Join two records').tap();
  await app.id('record-option').filter({ hasText: 'Clara' }).tap();
  await expect(app.text('These can’t be joined: the MRNs differ.')).toBeVisible();
  await app.id('record-option').filter({ hasText: 'Unknown' }).tap();
  await expect(app.id('join-confirm')).toBeDisabled();
  await app.id('clash-mine').tap();
  await app.id('join-confirm').tap();
  await expect(app.id('page-bed')).toHaveText('B2');
  await expect(app.id('page-position')).toHaveText('1 of 2');
  await app.button('Undo').tap();
  await expect(app.id('page-position')).toHaveText('1 of 3');

  await app.button('Back').tap();
  await app.button('List options').tap();
  await app.button('Share patients').tap();
  await expect(app.id('share-make')).toHaveText('Share 3 patients');
});

test('a colleague’s news on a record that has been joined comes in as a second step', async ({ app, browser }) => {
  const colleague = new AppDriver(await browser.newPage());
  async function receive() {
    await colleague.page.goto('/');
    const { file, words } = await shareArea(colleague, 'Ward 5');
    await app.page.goto('/backup/import');
    await pickFile(app, file);
    await enterSecret(app, words.join(' '));
    await app.id('import-confirm').tap();
  }
  await app.load('empty');
  await colleague.openList('empty');
  await colleague.addPatients({ Name: 'David Cole', MRN: '7' }, { Name: 'Unknown male' });
  await receive();
  await app.button('Go to Areas').tap();
  await app.id('area-row').tap();
  await app.openPatient('David');
  await app.button('Patient options').tap();
  await app.button('Join two records').tap();
  await app.id('record-option').tap();
  await app.id('clash-mine').tap();
  await app.id('join-confirm').tap();
  await expect(app.id('page-position')).toHaveText('1 of 1');

  await colleague.openList();
  await colleague.openPatient('Unknown');
  await colleague.id('note-new').tap();
  await colleague.id('note-body').fill('GCS 8');
  await colleague.id('note-done').tap();
  await colleague.id('note-card').waitFor();
  await receive();
  await expect(app.text('One more step')).toBeVisible();
  await app.role('radio', 'Merge').tap();
  await app.id('import-confirm').tap();
  await app.button('Go to Areas').tap();
  await app.id('area-row').tap();
  await expect(app.id('patient-name')).toHaveText(['David Cole']);
  await app.openPatient('David');
  await expect(app.id('note-card')).toContainText('GCS 8');
});
