import { directionRuns, type Direction, type DirectionRun } from './direction';
import { piecesOf } from './pieces';

export interface PartSize {
  lines: number;
  /** About how many characters fit on a line. */
  lineLength: number;
}

/** A text's paragraphs with their directions, in parts of limited height. A paragraph that outgrows a part is cut. */
export function partsOf(text: string, fallback: Direction, { lines, lineLength }: PartSize): DirectionRun[][] {
  const parts: DirectionRun[][] = [];
  let room = 0;
  for (const { direction, text: run } of directionRuns(text, fallback)) {
    for (const piece of run.split('\n').flatMap((paragraph) => piecesOf(paragraph, lines * lineLength))) {
      const height = Math.ceil(piece.length / lineLength) || 1;
      if (height > room) {
        parts.push([]);
        room = lines;
      }
      parts.at(-1)!.push({ direction, text: piece });
      room -= height;
    }
  }
  return parts;
}

/** Reads no more of the text than `count` parts need. Within a part, neighbours that run the same way are joined. */
export function firstParts(
  text: string,
  fallback: Direction,
  size: PartSize,
  count: number,
): { runs: DirectionRun[]; more: boolean } {
  const parts = partsOf(text.slice(0, (count + 1) * size.lines * (size.lineLength + 1)), fallback, size);
  const runs: DirectionRun[] = [];
  for (const part of parts.slice(0, count)) {
    for (const [index, paragraph] of part.entries()) {
      if (paragraph.direction === part[index - 1]?.direction) runs.at(-1)!.text += `\n${paragraph.text}`;
      else runs.push(paragraph);
    }
  }
  return { runs, more: parts.length > count };
}
