import { Parser } from 'htmlparser2';
import { ListRefusal, MEGABYTE, requireWithin } from '../refusal';
import type { Table } from '../table';
import { DocumentGrid } from './document-grid';
import { visibleTable } from './grid';

const BREAKS_LINE = /^(br|p|div|li|h[1-6]|caption)$/;
const NEVER_SHOWN = /^(script|style|title|template|xml|select)$/;
const STRIKES = /^(s|strike|del)$/;
const STRUCK_STYLE = /line-through/i;
const HIDDEN_STYLE = /display: ?none/i;
const DEEPEST_NESTING = 500;

interface Look {
  struck: boolean;
  raised: boolean;
  unseen: boolean;
}

/** The declarations of each class that a style sheet names by itself, which is how spreadsheets style their cells. */
function addClassStyles(sheet: string, styles: Map<string, string>): void {
  for (const rule of sheet.split('}')) {
    const [selector = '', declarations = ''] = rule.split('{').slice(-2);
    const name = /\.([\w-]+)$/.exec(selector.trim().slice(-100))?.[1];
    if (name) styles.set(name, [STRUCK_STYLE, HIDDEN_STYLE].map((style) => style.exec(declarations)?.[0]).join(';'));
  }
}

/** Reads the tables of a web page. Nothing in it is run or fetched. */
export function htmlTable(html: string): Table {
  requireWithin('megabytes', html.length / MEGABYTE);
  const grid = new DocumentGrid();
  const classStyles = new Map<string, string>();
  const looks: Look[] = [];
  let inStyleSheet = false;

  new Parser({
    onopentag(name, { style = '', class: classes = '', rowspan, colspan, hidden: hiddenAttribute }) {
      const declarations = style + classes.split(' ').map((each) => classStyles.get(each));
      const hidden = hiddenAttribute !== undefined || HIDDEN_STYLE.test(declarations);
      const isCell = name === 'td' || name === 'th';
      const outer = looks.at(-1);
      const depth = looks.push({
        struck: !!outer?.struck || STRIKES.test(name) || STRUCK_STYLE.test(declarations),
        raised: !!outer?.raised || name === 'sup',
        // Word writes out each bullet as a letter of a symbol font.
        unseen:
          !!outer?.unseen ||
          NEVER_SHOWN.test(name) ||
          /mso-list: ?ignore/i.test(style) ||
          (hidden && !isCell && name !== 'tr'),
      });
      if (depth > DEEPEST_NESTING) throw new ListRefusal('notAList');
      inStyleSheet = name === 'style';
      if (name === 'table') grid.startTable();
      else if (name === 'tr') grid.startRow(hidden);
      else if (BREAKS_LINE.test(name)) grid.endLine();
      else if (isCell) {
        grid.startCell({ rows: Number(rowspan) || 1, hidden });
        grid.pad((Number(colspan) || 1) - 1);
      }
    },
    ontext(text) {
      const look = looks.at(-1);
      if (inStyleSheet) addClassStyles(text, classStyles);
      if (look?.unseen) return;
      const spaced = text.replace(/\s+/g, ' ');
      const shown = grid.afterSpace ? spaced.trimStart() : spaced;
      if (shown) grid.write(shown, look);
    },
    onclosetag(name) {
      looks.pop();
      inStyleSheet = false;
      if (name === 'table') grid.endTable();
      else if (name === 'td' || name === 'th') grid.endCell();
      else if (BREAKS_LINE.test(name)) grid.endLine();
    },
  }).end(html);

  grid.endLine();
  if (!grid.hasTable) throw new ListRefusal('notAList');
  return visibleTable(grid.rows(), grid.hiddenColumns);
}
