const { test, expect } = require('./support/test');

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-08T10:00Z'));

const item = (app, text) => app.id('follow-up').filter({ hasText: text });

test('a round over four areas takes one tap a patient, and one area’s round offers the next', async ({ app }) => {
  await app.load('empty');
  for (const name of ['AMU', 'ICU', 'Outliers']) {
    await app.button('Add area').tap();
    await app.field('Area name').fill(name);
    await app.field('Area name').press('Enter');
  }
  await app.id('all-patients').tap();
  await app.id('list-import').tap();
  await app.button('AMU').tap();
  await app
    .id('list-import-text')
    .fill('Ward,Bed,Name\nOutliers,4,Dev Rao\nWard 5,1,Ana Ruiz\nAMU,2,Ben Cole\nICU,3,Cara Lee');
  await app.id('list-import-confirm').tap();
  await expect(app.id('area-heading')).toHaveText([/^Ward 5/, /^AMU/, /^ICU/, /^Outliers/]);
  await app.openPatient('Ana Ruiz');
  const taps = await app.countTaps(async () => {
    for (const name of ['Ana Ruiz', 'Ben Cole', 'Cara Lee', 'Dev Rao']) {
      await expect(app.patientName).toHaveText(name);
      await app.id('seen-next').tap();
    }
  });
  expect(taps).toBe(4);
  await app.button('Back to the list').tap();
  await expect(app.text('4 of 4 seen')).toBeVisible();
  await app.button('List options').tap();
  await app.button('Start a new round').tap();

  await app.button('Back').tap();
  await app.id('area-row').first().tap();
  await app.openPatient('Ana Ruiz');
  await app.id('seen-next').tap();
  await app.button(/^Go on to AMU/).tap();
  await expect(app.patientName).toHaveText('Ben Cole');
  await app.button('Back').tap();
  await expect(app.role('heading', 'AMU')).toBeVisible();
});

test('Detail runs the list without opening a page, and is remembered where a filter is not', async ({ app, page }) => {
  await app.openList();
  await expect(app.row('أحمد')).toContainText('1 overdue');
  await expect(app.row('Margaret')).toContainText('Noted');
  await app.id('list-detail').tap();
  await app.role('checkbox', 'Leaving by tomorrow').tap();
  await expect(app.id('patient-bed')).toHaveText(['A3', 'A4', 'SR1']);
  await page.reload();
  await expect(app.row('أحمد')).toContainText(/Penicillin.*For resuscitation.*Today, 06:00.*CRP.212.*Repeat lactate/);
  await app.doubleTap(item(app, 'Repeat lactate').getByRole('checkbox'));
  await expect(app.row('أحمد').getByTestId('done-follow-up')).toHaveText(/^Repeat lactateDone/);
  await expect(app.row('أحمد')).not.toContainText('overdue');
  await app.button('Add result').tap();
  await expect(app.id('bar-name')).toHaveText('أحمد عبد الله');
});

test('a busy page starts with the medicine, and any section is one tap away and stays in view', async ({ app }) => {
  await app.openList();
  await app.openPatient('أحمد');
  await expect(app.id('field-psh')).toBeInViewport({ ratio: 1 });
  await expect(app.id('new-lines').first()).toBeInViewport({ ratio: 1 });
  await expect(app.id('note-card')).toContainText('Yesterday');
  for (const section of ['hospitalCourse', 'problems', 'consultations', 'procedures', 'medications']) {
    expect(await app.countTaps(() => app.id(`section-${section}`).tap())).toBe(1);
    await expect(app.id(`field-${section}`)).toBeInViewport({ ratio: 0.9 });
  }
  for (const name of ['Elif Yılmaz', 'Margaret Okafor']) {
    await app.id('seen-next').tap();
    await expect(app.patientName).toHaveText(name);
    await expect(app.id('field-medications')).toBeInViewport({ ratio: 0.9 });
  }
  await app.button('Previous patient').tap();
  await app.id('note-new').tap();
  await app.id('note-body').fill('Family updated\nVomiting has stopped. Ketones falling.');
  await app.button('Add to hospital course').tap();
  await expect(app.id('note-line')).toHaveText([/^8 Jan 2027: Family/, /^7 Jan 2027: Vomiting/]);
  await app.button('Close').tap();
  await app.id('note-done').tap();
  await expect(app.patientPage.getByText('Family updated')).toBeInViewport({ ratio: 1 });
});

test('a bed move takes two taps, and Search opens an old note and comes back', async ({ app, page }) => {
  await app.openList();
  await app.openPatient('Sam O');
  const taps = await app.countTaps(async () => {
    await app.id('page-bed').tap();
    await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('A3');
    await page.keyboard.type('C7');
    await app.button('Move').tap();
  });
  expect(taps).toBe(2);
  await expect(app.id('page-bed')).toHaveText('C7');

  await app.button(/^Search/).tap();
  await app.id('global-search').fill('productive');
  await app.id('matching-line').tap();
  await expect(app.patientPage.getByText('Fever and productive cough')).toBeInViewport();
  await app.button('Back').tap();
  await app.id('global-search').waitFor();
  await app.button('Back').tap();
  await expect(app.patientName).toHaveText("Sam O'Brien");
});

test('five follow-ups come from a written plan in seven taps, and Return adds more', async ({ app, page }) => {
  await app.openList();
  await app.openPatient('Sam O');
  await app.id('note-new').tap();
  await app.id('note-body').fill('Better.\nPlan:\n1. Repeat Hb\n2. CT head\n3. ECG\n4. Call son\nStop:\n- warfarin');
  const plan = ['Repeat Hb', 'CT head', 'ECG', 'Call son', 'Stop: warfarin'];
  const taps = await app.countTaps(async () => {
    await app.button('Make follow-ups').tap();
    for (const line of plan) await app.role('checkbox', line).tap();
    await app.doubleTap(app.button('Add 5'));
  });
  expect(taps).toBe(7);
  await app.button('Add to hospital course').tap();
  await app.role('checkbox', '8 Jan 2027: Plan: CT head').tap();
  await app.button('Add 1').tap();
  await app.button('Dismiss').tap();
  await app.button('Record').tap();
  await app.button('Flucloxacillin IV').tap();
  await expect(app.id('note-body')).toHaveValue(/- warfarin\nFlucloxacillin IV$/);
  await app.id('note-done').tap();
  await expect(app.id('field-hospitalCourse')).toContainText('8 Jan 2027: Plan: CT head');

  await app.id('follow-up-new').tap();
  await expect(app.id('follow-up-text')).toBeFocused();
  await page.keyboard.insertText('Swab\nHold:\n- ramipril');
  await page.keyboard.type('\nCannula\nGas 14:00');
  await app.button('As typed Today, 14:00').tap();
  await app.id('follow-ups-fold').tap();
  await expect(app.id('follow-up')).toHaveText(['Gas 14:0014:00', ...plan, 'Swab', 'Hold: ramipril', 'Cannula']);
  await app.drag(item(app, 'Repeat Hb'), { restMs: 900 });
  await expect(item(app, 'Repeat Hb')).toContainText('Waiting');
});

test('a weekend handover takes four taps, names whom it leaves out, and says that it is partial', async ({ app }) => {
  await app.load('demo');
  const taps = await app.countTaps(async () => {
    await app.id('all-patients').tap();
    await app.button('Handover').tap();
    await app.role('checkbox', 'Weekend').tap();
    await app.button('Share as text').tap();
  });
  expect(taps).toBe(4);
  await expect
    .poll(() => app.clipboard())
    .toMatch(/^3 areas: Ward 5 · Surgical 3 · Coronary care[^]*PARTIAL LIST \(4 of 12\) · Weekend/);
  const folded = app.id('handover-block').filter({ hasText: 'Margaret' });
  await expect(folded).toContainText(/None known.*DNACPR.*Check the echo report/);
  await expect(folded).not.toContainText('Fluid overload');
  expect(await app.clipboard()).toContain('Fluid overload');
  await app.role('checkbox', 'Dr Haddad').tap();
  await expect(app.id('handover-left-out')).toContainText(/3 flagged patients left out: .*Robert Achterberg/);
});

test('a tablet’s page shows history, notes, medications and results at once @tablet', async ({ app }) => {
  await app.openList();
  for (const id of ['field-pmh', 'new-lines', 'field-medications', 'results-table'])
    await expect(app.id(id).first()).toBeInViewport({ ratio: 0.6 });
});

test('a filter follows into Present, Export and Share patients', async ({ app }) => {
  await app.load('demo');
  await app.id('all-patients').tap();
  await app.role('checkbox', 'Weekend').tap();
  await app.button('List options').tap();
  await app.button('Share patients').tap();
  await expect(app.id('share-make')).toHaveText('Share 6 patients');
  await app.button('Back').tap();
  await app.openPatient('Margaret');
  await app.button('Export').tap();
  await expect(app.id('export-next')).toContainText('Priya');
  await app.button('Back').tap();
  await app.button('Patient options').tap();
  await app.button('Present').tap();
  await expect(app.id('slide-position')).toHaveText(/of 6$/);
});
