/**
 * ML Kit returns text block by block, so a receipt's labels all precede its amounts. These
 * functions rebuild the printed rows from the bounding boxes.
 */

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognizedLine {
  text: string;
  frame: Box;
  /** The line's words, from left to right. */
  elements: { frame: Box }[];
}

interface PositionedLine extends RecognizedLine {
  /** The vertical centre after the removal of the photo's skew. */
  rowOffset: number;
  height: number;
}

const COLUMN_SEPARATOR = '  ';

function getCenter({ left, top, right, bottom }: Box) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Returns the median slope of the lines of several words. A 2° skew shifts an amount by one row. */
function estimateSlope(lines: RecognizedLine[]): number {
  const slopes = lines.flatMap(({ elements }) => {
    const centers = elements.map(({ frame }) => getCenter(frame));
    const first = centers[0];
    const last = centers.at(-1);
    return first && last && last.x > first.x ? [(last.y - first.y) / (last.x - first.x)] : [];
  });
  return slopes.sort((a, b) => a - b)[Math.floor(slopes.length / 2)] ?? 0;
}

function positionLine(line: RecognizedLine, slope: number): PositionedLine {
  const center = getCenter(line.frame);
  // Skew inflates the box of a whole line much more than that of a word.
  const { top, bottom } = line.elements[0]?.frame ?? line.frame;
  return { ...line, rowOffset: center.y - slope * center.x, height: bottom - top };
}

function areInSameRow(a: PositionedLine, b: PositionedLine): boolean {
  return Math.abs(a.rowOffset - b.rowOffset) < Math.min(a.height, b.height) / 2;
}

/** Returns one string for each printed row, from top to bottom, with its columns from left to right. */
export function arrangeInReadingOrder(lines: RecognizedLine[]): string[] {
  const slope = estimateSlope(lines);
  const sortedLines = lines
    .map((line) => positionLine(line, slope))
    .sort((a, b) => a.rowOffset - b.rowOffset);

  const rows: PositionedLine[][] = [];
  for (const line of sortedLines) {
    const row = rows.at(-1);
    if (row?.every((other) => areInSameRow(other, line))) row.push(line);
    else rows.push([line]);
  }

  return rows.map((row) =>
    row
      .sort((a, b) => a.frame.left - b.frame.left)
      .map(({ text }) => text)
      .join(COLUMN_SEPARATOR),
  );
}
