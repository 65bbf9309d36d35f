const { expect, test } = require('./support/test');

test('search finds a patient by place, by sound and by their record, and follows what is changed', async ({
  app,
  page,
}) => {
  await app.openList('empty');
  await app.addPatients(
    { Name: 'Mohamed Ali', Bed: '30' },
    { Name: 'محمد حسن', Bed: '3' },
    { Name: 'Tom Reed', 'Admitting diagnosis': 'Upper GI bleed, under Dr Mohamed' },
  );
  const [similar, inRecord] = [app.id('similar-names'), app.id('in-record')];

  await app.button('Back').tap();
  await app.role('tab', 'Search').tap();
  await app.id('global-search').fill('bed 3 on ward 5');
  await expect(app.id('search-result')).toHaveText([/محمد حسن/, /Mohamed Ali/]);
  await app.id('global-search').fill('Mohamed');
  await expect(app.id('search-result')).toHaveText([/Mohamed Ali/, /محمد حسن/, /Tom Reed/]);
  await expect(similar).toHaveText(/^Similar names.*محمد حسن/);

  await app.id('global-search').fill('the man with the GI bleed');
  await expect(app.id('search-result')).toHaveText([/Tom Reed.*Upper GI bleed.*Admitting diagnosis · Today/]);
  await app.id('search-result').tap();
  await expect(app.patientName).toHaveText('Tom Reed');
  await app.id('field-medications').getByRole('button').first().tap();
  await app.id('field-medications').getByRole('textbox').fill('Stop:\nwarfarin');
  await app.button('Back').tap();

  await app.id('global-search').fill('warfarin');
  await expect(inRecord).toContainText('Stop: warfarin');
  await app.id('search-result').tap();
  await expect(page).toHaveURL(/\/patient\/[\da-f-]+\?section=medications$/);
  await app.id('field-medications').getByRole('button').first().tap();
  await app.id('field-medications').getByRole('textbox').fill('Apixaban');
  await app.button('Back').tap();
  await expect(app.text('No one matches')).toBeVisible();
});
