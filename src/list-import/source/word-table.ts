import { Parser } from 'htmlparser2';
import { ListRefusal } from '../refusal';
import type { Table } from '../table';
import { DocumentGrid } from './document-grid';
import { findTable } from './find-table';
import { textTable } from './text-table';

/** Earlier formatting, the old place of moved text, and the second copy of a drawing. */
const NOT_SHOWN = new Set(['w:rPrChange', 'w:tcPrChange', 'w:trPrChange', 'w:moveFrom', 'mc:Fallback']);
const DEEPEST_NESTING = 500;

/** Word types an arrow or a tick as a character of a symbol font. */
const SYMBOLS: Record<string, string> = {
  F0E0: '→',
  F0E8: '→',
  F0AE: '→',
  F0E1: '↑',
  F0AD: '↑',
  F0E2: '↓',
  F0AF: '↓',
  F06D: 'µ',
  F0FC: '✓',
  F0FE: '✓',
};

/** Most of a document is formatting. With no JIT, the parser takes many times longer over it than this does. */
function withOnlyTags(xml: string, names: readonly string[]): string {
  return xml.replace(new RegExp(`(?:<(?!/?(?:${names.join('|')})[\\s/>])[/\\w][^<>]*>){1,50}`, 'g'), '');
}

const isOn = (value = 'true'): boolean => !/^(0|false|off)$/.test(value);

/** Reads the tables of a Word document's body, or its paragraphs as a message if it has none. */
export function wordTable(xml: string): Table {
  const grid = new DocumentGrid();
  let run: { struck: boolean; unseen: boolean; raised?: boolean } | undefined;
  let within = '';
  let [depth, skipping] = [0, 0];
  const write = (text: string): void => {
    if (run && !run.unseen) grid.write(text, { ...run, struck: run.struck || within === 'w:delText' });
  };

  const openers = new Map<string, (attributes: Record<string, string>) => unknown>(
    Object.entries({
      'w:tbl': () => grid.startTable(),
      'w:tr': () => grid.startRow(),
      'w:tc': () => grid.startCell(),
      'w:gridBefore': (given) => grid.pad(Number(given['w:val'])),
      'w:gridSpan': (given) => grid.pad(Number(given['w:val']) - 1),
      'w:vMerge': (given) => given['w:val'] !== 'restart' && grid.repeatCellAbove(),
      'w:r': () => (run = { struck: false, unseen: false }),
      'w:strike': (given) => run && (run.struck ||= isOn(given['w:val'])),
      'w:dstrike': (given) => run && (run.struck ||= isOn(given['w:val'])),
      'w:vanish': (given) => run && (run.unseen = isOn(given['w:val'])),
      'w:vertAlign': (given) => run && (run.raised = given['w:val'] === 'superscript'),
      'w:br': () => grid.endLine(),
      'w:cr': () => grid.endLine(),
      'w:tab': () => write('\t'),
      'w:noBreakHyphen': () => write('-'),
      'w:sym': (given) => write(SYMBOLS[given['w:char']?.toUpperCase() ?? ''] ?? '□'),
    } satisfies Record<string, (attributes: Record<string, string>) => unknown>),
  );

  new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > DEEPEST_NESTING) throw new ListRefusal('damagedFile');
        if (skipping || NOT_SHOWN.has(name)) skipping += 1;
        else openers.get((within = name))?.(attributes);
      },
      ontext(text) {
        if (within === 'w:t' || within === 'w:delText') write(text);
      },
      onclosetag(name) {
        [within, depth] = ['', depth - 1];
        if (skipping) skipping -= 1;
        else if (name === 'w:r') run = undefined;
        else if (name === 'w:p') grid.endLine();
        else if (name === 'w:tc') grid.endCell();
        else if (name === 'w:tbl') grid.endTable();
      },
    },
    { xmlMode: true },
  ).end(withOnlyTags(xml, ['w:p', 'w:t', 'w:delText', ...openers.keys(), ...NOT_SHOWN]));

  return grid.hasTable ? findTable(grid.rows()) : textTable(grid.asText());
}
