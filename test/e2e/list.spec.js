const { test, expect } = require('./support/test');

test('acceptance 2: beds sort as A1, B2, B10', async ({ app }) => {
  await app.openList('empty');
  await app.addPatients({ Name: 'P1', Bed: 'B10' }, { Name: 'P2', Bed: 'B2' }, { Name: 'P3', Bed: 'A1' });
  await expect(app.id('patient-bed')).toHaveText(['B10', 'B2', 'A1']);
  await app.id('sort-bed').tap();
  await expect(app.id('patient-bed')).toHaveText(['A1', 'B2', 'B10']);
});
