import { LONGEST_LINE, type Row } from '../table';

/** Words with single spaces between them. */
const PIECE = /\S+(?: \S+)*/g;

export function alignedPieces(line: string): string[] {
  return line.match(PIECE) ?? [];
}

/** Splits columns that are lined up with spaces. Where a cell is empty, only position tells which one it is. */
export function alignedRows(lines: readonly string[], headingLine: string): Row[] {
  const headings = [...headingLine.matchAll(PIECE)];
  const endOf = (match: RegExpExecArray): number => match.index + match[0].length;

  return lines.map((text, index): Row => {
    const line = index + 1;
    if (text.length > LONGEST_LINE) return { line, cells: [text], skip: 'tooLong' };
    const pieces = [...text.matchAll(PIECE)];
    if (pieces.length === headings.length || (pieces.length === 1 && pieces[0]!.index === 0)) {
      return { line, cells: alignedPieces(text) };
    }
    const cells = headings.map(() => '');
    for (const word of text.matchAll(/\S+/g)) {
      const column = headings.findLastIndex((heading) => heading.index < endOf(word));
      cells[Math.max(column, 0)] += ` ${word[0]}`;
    }
    const linedUp = pieces.every((piece) =>
      headings.some((heading) => heading.index === piece.index || endOf(heading) === endOf(piece)),
    );
    return { line, cells, doubt: linedUp ? undefined : 'shifted' };
  });
}
