import { strToU8, zipSync } from 'fflate';

// Tables as Word and web pages hold them. Within a cell, ~this~ is struck through.

const escaped = (text) => String(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const each = (items, write) => items.map(write).join('');

// Most of a real document is formatting such as this.
const FONT = '<w:rFonts w:ascii="Arial" w:hAnsi="Arial" w:cs="Arial"/><w:sz w:val="18"/><w:szCs w:val="18"/>';
const PARAGRAPH = `<w:pPr><w:spacing w:after="0" w:line="240" w:lineRule="auto"/><w:rPr>${FONT}</w:rPr></w:pPr>`;
const CELL = '<w:tcPr><w:tcW w:w="1701" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="auto"/></w:tcPr>';

const wordRun = (text, at) =>
  `<w:r><w:rPr>${FONT}${at % 2 ? '<w:strike/>' : ''}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;

export const wordParagraph = (line) => `<w:p>${PARAGRAPH}${each(escaped(line).split('~'), wordRun)}</w:p>`;

const wordCell = (cell) => `<w:tc>${cell.xml ?? CELL + each(String(cell).split('\n'), wordParagraph)}</w:tc>`;

export const wordRows = (rows) => `<w:tbl>${each(rows, (cells) => `<w:tr>${each(cells, wordCell)}</w:tr>`)}</w:tbl>`;

export const wordFile = (...body) =>
  zipSync({ 'word/document.xml': strToU8(`<w:document><w:body>${body.join('')}</w:body></w:document>`) });

const htmlCell = (cell) =>
  `<td>${escaped(cell)
    .replaceAll('\n', '<br>')
    .replace(/~(.*?)~/g, '<s>$1</s>')}</td>`;

export const htmlRows = (rows) => `<table>${each(rows, (cells) => `<tr>${each(cells, htmlCell)}</tr>\n`)}</table>`;
