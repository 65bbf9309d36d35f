import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { en } from '@/i18n/en';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';
import { linesOf } from './file-support';

const { full, problems, notOffered, offerAgain } = en.backup;

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a backup survives typing slips, a full disk, a cancel and a failed share sheet', async () => {
  const { ports, notebook } = await wardOf(['Amina Haddad']);
  await notebook.close();
  await renderApp(ports, '/backup/full');
  const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

  await type(full.fields.passphrase, 'horse');
  await press(full.make);
  await screen.findByText(full.tooShort(8));
  await type(full.fields.passphrase, 'correct horse');
  await press(full.make);
  await screen.findByText(full.different);
  await type(full.fields.repeated, 'correct horse');

  const { create } = ports.files;
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  jest
    .spyOn(ports.files, 'create')
    .mockRejectedValueOnce(new Error('No space left'))
    .mockImplementationOnce((name) => paused.then(() => create(name)));
  await press(full.make);
  await screen.findByText(problems.notWritten);

  await press(full.make);
  await press(en.common.cancel);
  expect(ports.keepAwake.holds).toBe(1);
  resume();
  await screen.findByRole('button', { name: full.make });
  expect(screen.queryByText(problems.notWritten)).toBeNull();
  expect([ports.files.present.size, ports.keepAwake.holds]).toEqual([0, 0]);

  jest.spyOn(ports.share, 'file').mockImplementationOnce(async (file) => {
    await file.remove();
    throw new Error('No activity');
  });
  await press(full.make);
  await press(full.offer);
  await screen.findByText(notOffered);
  await press(full.offer);
  await screen.findByRole('button', { name: offerAgain });
  await waitFor(() => expect(ports.files.present.size).toBe(0));
  expect(ports.share.sent).toHaveLength(1);
  const lines = await linesOf(ports.share.sent[0].bytes, 'correct horse');
  expect(lines.find(({ table }) => table === 'patient').row.name).toBe('Amina Haddad');
});
