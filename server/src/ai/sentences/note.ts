import { MAX_NOTE_LENGTH } from '@tillnote/core/limits';
import { GLUE, is, type Part, PAYMENTS, VERBS } from './part';

/** Whether the draft's other fields already say this. */
function isSaidElsewhere(clause: Part[], index: number): boolean {
  const part = clause[index];
  const startsRate = (at: number) => is(clause[at], 'per') && is(clause[at - 1], 'price');
  if (startsRate(index) || (startsRate(index - 1) && !is(part, 'known'))) return true;
  if (is(part, 'thing')) return false;
  return is(
    part,
    'price',
    'date',
    'filler',
    'speaker',
    'us',
    'each',
    'total',
    ...VERBS,
    ...PAYMENTS,
  );
}

const isLoose = (part: Part | undefined) => is(part, ...GLUE, 'times', 'less', 'beforeAside');

/** What the entry was for, in the speaker's own words: "Coffee beans". */
export function noteOf(clause: Part[]): string {
  const kept: Part[] = [];
  const trimEnd = () => kept.splice(kept.findLastIndex((part) => !isLoose(part)) + 1);
  for (const [index, part] of clause.entries()) {
    // "For" goes with its price, and "on" with its day.
    if (isSaidElsewhere(clause, index)) trimEnd();
    else if (kept.length > 0 || !isLoose(part)) {
      const followsKept = !isSaidElsewhere(clause, index - 1);
      kept.push(followsKept && /^[ ,./-]*$/.test(part.gap) ? part : { ...part, gap: ' ' });
    }
  }
  trimEnd();
  const note = kept.map(({ gap, text }, index) => (index > 0 ? gap : '') + text).join('');
  return (note.charAt(0).toUpperCase() + note.slice(1)).slice(0, MAX_NOTE_LENGTH);
}
