const { test, expect } = require('./support/test');

async function openImport(app, text) {
  await app.id('list-import').tap();
  await app.id('list-import-text').fill(text);
}

async function pickFile(app, name, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.id('list-import-file').tap();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('a list goes in with three taps, and the next day’s updates it', async ({ app, page }) => {
  const monday = 'Bed\tName\tMRN\tAllergies\n1\tAna Ruiz\t01\tLatex\n2\tليلى حسن\t02\t';
  await app.openList('empty');
  await page.evaluate((text) => navigator.clipboard.writeText(text), monday);
  await app.id('list-import').tap();
  await app.button('Paste').tap();
  await app.button('Add 2 patients').tap();
  await expect(app.id('patient-name')).toHaveText(['Ana Ruiz', 'ليلى حسن']);

  await openImport(app, monday);
  await app.button('Nothing to change').tap();

  await openImport(app, 'Bed,Name,MRN,Allergies,Nurse\n7,Ana Ruiz,01,Nuts,Jo\n8,Ben Osei,03,,\n9,Cy Dunn,04,,\n10,,,,');
  await expect(app.text(/^Not used.*Nurse/)).toBeVisible();
  await expect(app.text('From 1 to 7')).toBeVisible();
  await expect(app.text('Allergies differ for 1 patient.')).toBeVisible();
  await expect(app.id('list-import-skipped')).toContainText('Line 5: An empty bed');
  await app.role('radio', 'Replace').tap();
  await app.role('checkbox', 'Include Cy Dunn').tap();
  await app.role('checkbox', 'Discharge ليلى حسن').tap();
  await app.button('Add 1, update 1, discharge 1').tap();
  await expect(app.id('patient-bed')).toHaveText(['7', '8']);

  await app.button('Undo').tap();
  await expect(app.id('patient-bed')).toHaveText(['1', '2']);
});

test('a second morning with two moves, an arrival, a departure and new bloods and problems takes six taps', async ({
  app,
  page,
}) => {
  const copy = (day, patients) => {
    const rows = patients.map(([bed, name]) => `<tr><td>${bed}<td>${name} Ruiz<br>45F<td>Day ${day}<td>Hb 8${day}`);
    const html = `<table><tr><th>Bed<th>Patient<th>Problems<th>Bloods${rows.join('')}</table>`;
    return page.evaluate(
      (text) =>
        navigator.clipboard.write([
          new globalThis.ClipboardItem({ 'text/html': new Blob([text], { type: 'text/html' }) }),
        ]),
      html,
    );
  };
  const tapEach = async (...controls) => {
    for (const control of controls) await control.tap();
  };
  await app.openList('empty');
  await copy(1, [
    [1, 'Ana'],
    [2, 'Bea'],
    [3, 'Cy'],
    [4, 'Di'],
  ]);
  await tapEach(app.id('list-import'), app.button('Paste'), app.role('radio', 'Now'), app.button('Add 4 patients'));

  await copy(2, [
    [1, 'Ana'],
    [7, 'Bea'],
    [8, 'Cy'],
    [4, 'Eve'],
  ]);
  await tapEach(
    app.id('list-import'),
    app.button('Paste'),
    app.role('radio', 'Now'),
    app.role('checkbox', 'Discharge Di Ruiz'),
    app.id('list-import-change').getByRole('radio', { name: 'Add below' }),
    app.button('Add 1, update 3, discharge 1'),
  );
  await expect(app.id('patient-bed')).toHaveText(['1', '7', '8', '4']);
  await app.openPatient('Ana Ruiz');
  await expect(app.id('field-problems')).toContainText(/Day 1\s*Day 2/);
});

test('a misread message is put right in the preview', async ({ app }) => {
  await app.openList('empty');
  await openImport(app, 'Bed 1 Ana Ruiz 45F DKA\nSliding Scale\nAllergies: latex\nBed 2');
  await expect(app.id('list-import-confirm')).toHaveText('Add 1 patient');
  await app.id('list-import-source').first().tap();
  await app.button(/^Join it to/).tap();
  await expect(app.id('list-import-patient')).toHaveText([/Ana Ruiz.*Allergies\s*latex/s]);

  await app.id('list-import-skipped').last().tap();
  await app.button('Make it a patient').tap();
  await app.field('Name').fill('Ben Osei');
  await app.button('Save').tap();
  await app.button('Add 2 patients').tap();
  await expect(app.row('Ben Osei').getByTestId('patient-bed')).toHaveText('2');
});

test('files: a refusal, a workbook, a date question and a reassigned column @tablet', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.url()));
  const parserLoaded = async () => {
    const sources = await Promise.all(scripts.map(async (url) => (await page.request.get(url)).text()));
    return sources.some((source) => source.includes('MissingQuotes'));
  };
  await app.openList('empty');
  expect(await parserLoaded()).toBe(false);
  await openImport(app, '');
  expect(await parserLoaded()).toBe(true);

  await pickFile(app, 'old.csv', Buffer.from('Bed,Name\n1,Inès Ruiz', 'latin1'));
  await expect(app.text(/isn’t UTF-8/)).toBeVisible();

  const { writeXlsx } = await import('hucre/xlsx');
  const rows = [
    ['Spot', 'Name', 'DOB'],
    ['C3', 'Inès Ruiz', '04/05/1961'],
  ];
  await pickFile(app, 'ward.xlsx', Buffer.from(await writeXlsx({ sheets: [{ name: 'Ward', rows }] })));
  await expect(app.id('list-import-confirm')).toBeDisabled();
  await app.role('radio', 'Month first: 5 Apr 1961').tap();
  await expect(app.id('list-import-patient')).toContainText('5 Apr 1961');
  await app.id('list-import-column').first().tap();
  await app.role('radio', 'Bed').tap();
  await app.id('list-import-confirm').tap();
  await expect(app.row('Inès Ruiz').getByTestId('patient-bed')).toHaveText('C3');
});

test('a hidden patient is split out, and an edit to them outlasts a change to the text', async ({ app }) => {
  const list = 'Bed 1 Tom Reed 70M COPD\nBed 2 Ann Lowe 81F UTI\nmrs khan, c diff\nAllergy: vancomycin';
  const correct = async (action) => {
    await app.button(/mrs khan.*Edit$/s).tap();
    await app.button(action).tap();
  };
  await app.openList('empty');
  await app.id('list-import').tap();
  await app.id('list-import-text').waitFor();
  // With nothing typed, Back asks nothing.
  await app.button('Back').tap();
  await openImport(app, list);
  await correct('Split it into two patients');
  await app.button('mrs khan, c diff').tap();
  await app.role('checkbox', 'Include mrs khan').waitFor();
  await correct('Edit its fields');
  await app.field('Bed').fill('SR1');
  await app.button('Save').tap();
  await app.id('list-import-text').fill(`Bed 9 Li Wei 50F gout\n${list}`);
  await app.button('Add 4 patients').tap();
  await app.openPatient('mrs khan');
  await expect(app.id('page-bed')).toHaveText('SR1');
  await expect(app.id('field-allergies')).toContainText('vancomycin');
});
