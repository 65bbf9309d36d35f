import { PDFDocument } from 'pdf-lib';
import { documentHtml, sheet } from '@/documents/document-frame';
import { footersHtml } from '@/documents/footers-html';
import { markup, paragraphsAbout } from '@/documents/markup';
import { paperFor } from '@/documents/paper';
import { en } from '@/i18n/en';
import { stampFooters } from '@/native/stamp-footers';

const context = { words: en, now: new Date('2027-01-07T09:00'), paper: paperFor('GB') };

function footersFor(...subjects) {
  const body = subjects.map((subject) =>
    sheet({ subject, kind: 'Note', facts: ['Bed 4'] }, '<template>X</template>', context),
  );
  const html = footersHtml(documentHtml({ title: 'Note', style: '', body }, context), 2, context);
  return html.match(/<footer>.*?<\/footer>/g).map((footer) =>
    footer
      .replace(/(<.*?>)+/g, ' ')
      .replace(/ +/g, ' ')
      .trim(),
  );
}

test("each footer has its page's number, and the subject if the document has only one", () => {
  expect(footersFor('Amina')).toEqual(['Amina · Bed 4 1 / 2', 'Amina · Bed 4 2 / 2']);
  expect(footersFor('Amina', 'Ben')).toEqual(['1 / 2', '2 / 2']);
});

test('a PDF is refused if any page would go without its footer', async () => {
  async function pdfOf(pages) {
    const pdf = await PDFDocument.create();
    while (pdf.getPageCount() < pages) pdf.addPage().drawText('Text');
    return pdf.save();
  }
  const stamped = await PDFDocument.load(await stampFooters(await pdfOf(3), 32, pdfOf));
  expect(stamped.getPages().map(({ node }) => node.normalizedEntries().XObject.keys().length)).toEqual([1, 1, 1]);
  await expect(stampFooters(await pdfOf(3), 32, () => pdfOf(2))).rejects.toThrow();
});

test.each([
  [40, 0],
  [41, 3],
])('a handover block of %d lines names its patient %d more times', (lines, times) => {
  const text = Array(lines).fill('Stable').join('\n');
  const { html } = markup`${paragraphsAbout('Amina', [text], en)(text)}`;
  expect([html.split('Amina').length - 1, html.split('Stable').length - 1]).toEqual([times, lines]);
});
