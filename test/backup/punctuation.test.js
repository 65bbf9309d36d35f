import { plainPunctuation } from '@/backup-file/plain-punctuation';
import { makeFullBackup } from '@/backup/create/make-files';
import { wardOf } from '../support/notebook';
import { refusalOf } from './file-support';

test('smart punctuation is put back as it was typed', () => {
  expect(plainPunctuation('“doctor’s” «bag» 1–2—3…')).toBe(`"doctor's" "bag" 1-2--3...`);
});

test('a file that was sealed with a curly apostrophe still opens with one', async () => {
  const { ports, notebook } = await wardOf();
  const { bytes } = await makeFullBackup(ports, notebook, 'doctor’s bag');
  expect(await refusalOf(bytes, 'doctor’s bag')).toBe('opened');
  expect(await refusalOf(bytes, 'nurse’s bag')).toBe('cannotOpen');
});
