import { COLUMN_GAP, legibilityOf } from '../print';
import { GREETING, NOT_A_NAME } from '../vocabulary/headings';
import type { Line } from './lines';
import { anyOf } from './wording';

const HEADING_ROWS = 6;
const LEGIBLE = 0.85;
const MAX_LENGTH = 60;
const OTHER_HEADING = anyOf(NOT_A_NAME);
const ADDRESS_OR_FIGURE = /^\d{2,}|\d{4}|\d[.,:/-]\d/;

function nameOn({ print, wording }: Line): string {
  if (OTHER_HEADING.test(wording) || legibilityOf(print) < LEGIBLE) return '';
  const name = print.text
    .replace(GREETING, '')
    .replace(/# ?\d+|\(\d[^)]*\)/g, '')
    .replaceAll(COLUMN_GAP, ' ')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
  return /\p{L}{3}|\p{Script=Han}{2}/u.test(name) && !ADDRESS_OR_FIGURE.test(name) ? name : '';
}

const withoutShouting = (name: string) =>
  /\p{Ll}/u.test(name) ? name : name.replace(/(?<=\p{L})[\p{L}']+/gu, (rest) => rest.toLowerCase());

/** The first row that reads as a name, or nothing. */
export function findShop(lines: Line[]): string {
  const name = lines.slice(0, HEADING_ROWS).map(nameOn).find(Boolean) ?? '';
  return withoutShouting(name.replace(/ +/g, ' ')).slice(0, MAX_LENGTH);
}
