import { minBy } from 'es-toolkit/array';
import type { LabelText } from './GraphLayout';

const LINE_HEIGHT_EM = 1.25;

/** Upper bounds of Inter SemiBold's advance widths, in em. */
const WIDTHS_EM_BY_CHARACTER = new Map(
  Object.entries({
    ' ijlI': 0.28,
    "frt.,:;'!|()[]/": 0.4,
    '1-': 0.47,
    aceksvxyzEFJL: 0.59,
    bdghnopqu: 0.63,
    '023456789BPRSTZ': 0.67,
    'mwM%@': 0.93,
    W: 1.03,
  }).flatMap(([characters, widthEm]) =>
    Array.from(characters, (character): [string, number] => [character, widthEm]),
  ),
);
const DEFAULT_WIDTH_EM = 0.77;

/** From this code point up: punctuation, symbols, East Asian scripts and emoji. */
const FIRST_WIDE_CHARACTER = '\u1100';
const WIDE_WIDTH_EM = 1.15;

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      WIDTHS_EM_BY_CHARACTER.get(character) ??
      (character < FIRST_WIDE_CHARACTER ? DEFAULT_WIDTH_EM : WIDE_WIDTH_EM);
  }
  return widthEm;
}

function getWidestLineEm(lines: string[]): number {
  return Math.max(...lines.map(estimateWidthEm));
}

function splitEvenly(text: string): string[] {
  const splits = Array.from(text.matchAll(/ /g), ({ index }) => [
    text.slice(0, index),
    text.slice(index + 1),
  ]);
  return minBy(splits, getWidestLineEm) ?? [text];
}

function truncateLine(line: string, maxWidthEm: number): string {
  if (estimateWidthEm(line) <= maxWidthEm) return line;
  let prefix = '';
  let widthEm = estimateWidthEm('…');
  for (const character of line) {
    widthEm += estimateWidthEm(character);
    if (widthEm > maxWidthEm) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}

/** Fills the first line with whole words, so that only the end of a long name is cut. */
function splitAtWidth(text: string, maxWidthEm: number): string[] {
  const spaceIndex = truncateLine(text, maxWidthEm + WIDE_WIDTH_EM).lastIndexOf(' ');
  return spaceIndex === -1 ? [text] : [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
}

function breakLines(text: string, maxWidthEm: number, prefersTwoLines: boolean): string[] {
  const widthEm = estimateWidthEm(text);
  if (widthEm <= maxWidthEm && !prefersTwoLines) return [text];
  if (widthEm <= 2 * maxWidthEm) {
    const evenLines = splitEvenly(text);
    if (getWidestLineEm(evenLines) <= maxWidthEm) return evenLines;
  }
  return splitAtWidth(text, maxWidthEm).map((line) => truncateLine(line, maxWidthEm));
}

/** Breaks `text` into at most two lines of `maxWidth`, without measuring it on the screen. */
export function wrapLabelText(
  text: string,
  fontSize: number,
  maxWidth: number,
  prefersTwoLines = false,
): LabelText {
  const lines = breakLines(text, maxWidth / fontSize, prefersTwoLines);
  return {
    lines,
    fontSize,
    width: Math.ceil(getWidestLineEm(lines) * fontSize),
    height: Math.ceil(fontSize * LINE_HEIGHT_EM) * lines.length,
  };
}
