import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { en } from '@/i18n/en';
import { fullDisk } from '../fakes/database';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('an edit outlasts a full disk and a failing printer or share sheet, and nothing goes out without it', async () => {
  const { ports, notebook } = await wardOf([{ name: 'Amina Haddad', diagnosis: 'Pneumonia' }]);
  await notebook.close();
  await renderApp(ports);
  fireEvent.press(await screen.findByTestId('area-row'));
  fireEvent.press(await screen.findByRole('button', { name: 'Handover' }));
  fireEvent.press(await screen.findByTestId('handover-fold'));
  fireEvent.press(await screen.findByText('Patient summary'));

  ports.database.fault = fullDisk;
  fireEvent.changeText(screen.getByLabelText('Patient summary'), 'Worse since noon');
  press('Share as PDF');
  expect(await screen.findByText(en.documents.unsaved)).toBeOnTheScreen();
  expect(ports.print.jobs).toEqual([]);
  ports.database.fault = undefined;

  jest.spyOn(ports.print, 'toPdf').mockRejectedValueOnce(new Error('No space left'));
  press('Share as PDF');
  expect(await screen.findByText(en.documents.failed.pdf)).toBeOnTheScreen();
  jest.spyOn(ports.share, 'text').mockRejectedValueOnce(new Error('No activity'));
  press('Share as text');
  expect(await screen.findByText(en.documents.failed.text)).toBeOnTheScreen();
  expect(ports.share.sent).toEqual([]);

  press('Share as PDF');
  press('Share as text');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share as PDF' })).not.toBeBusy());
  expect(ports.share.sent).toHaveLength(1);
  expect(Buffer.from(ports.share.sent[0].bytes).toString()).toContain('Worse since noon');
});

test('an export that the clipboard or the share sheet refuses says so, and works the next time', async () => {
  const { ports, notebook, ids } = await wardOf(['Amina Haddad']);
  await notebook.close();
  await renderApp(ports, `/patient/${ids[0]}/export`);
  await screen.findByTestId('template-preview');
  const { copy, copied, pdfLabel } = en.templates.export;

  jest.spyOn(ports.share, 'file').mockRejectedValueOnce(new Error('No activity'));
  press(pdfLabel);
  await screen.findByText(en.documents.failed.pdf);
  jest.spyOn(ports.clipboard, 'write').mockRejectedValueOnce(new Error('Refused'));
  press(copy);
  await screen.findByText(en.documents.failed.copy);

  press(copy);
  await screen.findByText(copied('Amina Haddad'));
  expect(ports.clipboard.text).toContain('Amina Haddad');
  press(pdfLabel);
  await waitFor(() => expect(ports.share.sent).toHaveLength(1));
});
