/** Cuts a paragraph into pieces of at most `most` characters, after a space where there is one. Nothing is dropped. */
export function piecesOf(paragraph: string, most: number): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (paragraph.length - start > most) {
    const reach = paragraph.slice(start, start + most);
    const piece = reach.slice(0, reach.lastIndexOf(' ') + 1) || reach.replace(/[\ud800-\udbff]$/, '');
    pieces.push(piece);
    start += piece.length;
  }
  return [...pieces, paragraph.slice(start)];
}
