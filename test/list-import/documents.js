import { strToU8, zipSync } from 'fflate';

// Tables as Word and web pages hold them. Within a cell, ~this~ is struck through.

const escaped = (text) => String(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const each = (items, write) => items.map(write).join('');

export const wordParagraph = (line) =>
  `<w:p>${each(escaped(line).split('~'), (text, at) => `<w:r>${at % 2 ? '<w:rPr><w:strike/></w:rPr>' : ''}<w:t xml:space="preserve">${text}</w:t></w:r>`)}</w:p>`;

const wordCell = (cell) => `<w:tc>${cell.xml ?? each(String(cell).split('\n'), wordParagraph)}</w:tc>`;

export const wordRows = (rows) => `<w:tbl>${each(rows, (cells) => `<w:tr>${each(cells, wordCell)}</w:tr>`)}</w:tbl>`;

export const wordFile = (...body) =>
  zipSync({ 'word/document.xml': strToU8(`<w:document><w:body>${body.join('')}</w:body></w:document>`) });

const htmlCell = (cell) =>
  `<td>${escaped(cell)
    .replaceAll('\n', '<br>')
    .replace(/~(.*?)~/g, '<s>$1</s>')}</td>`;

export const htmlRows = (rows) => `<table>${each(rows, (cells) => `<tr>${each(cells, htmlCell)}</tr>\n`)}</table>`;
