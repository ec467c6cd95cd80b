import { contextIn } from '../sentences/testing/context';
import { readingsOf } from './readings';
import { vote } from './vote';

/** One hearing, from what may have been said and its log probability. */
const hearing = (candidates: Record<string, number>) =>
  readingsOf(
    Object.entries(candidates).map(([text, logProb]) => ({
      text,
      words: `${text} `,
      logProb,
      score: logProb,
    })),
    contextIn(),
  );

test('transcripts that differ in their words but agree on the amount settle it at once', () => {
  const result = vote([hearing({ 'sold a mug for fifty': -1, 'sold a rug for fifty': -1.1 })]);
  expect(result).toMatchObject({
    transcript: 'sold a mug for fifty',
    drafts: [{ amountMinor: 5000, amountChoices: [], unsure: [] }],
    isSettled: true,
  });
});

test('a likely runner-up is offered, and asks for another hearing', () => {
  const result = vote([hearing({ 'sold a mug for fifty': -1, 'sold a mug for fifteen': -2 })]);
  expect(result).toMatchObject({
    drafts: [{ amountMinor: 5000, amountChoices: [1500], unsure: ['amount'] }],
    isSettled: false,
  });
});

test('hearings that disagree leave that amount blank, and the others filled in', () => {
  const { drafts } = vote([
    hearing({ 'milk six and rent fifty': -1 }),
    hearing({ 'milk six and rent fifteen': -1 }),
  ]);
  expect(drafts).toMatchObject([
    { amountMinor: 600, amountChoices: [] },
    { amountMinor: null, amountChoices: [5000, 1500] },
  ]);
});

test('a transcript that reads as an entry beats a slightly likelier one that does not', () => {
  const { transcript } = vote([
    hearing({ 'sold a cake for fortune': -1, 'sold a cake for forty': -2 }),
  ]);
  expect(transcript).toBe('sold a cake for forty');
});

test('words that hardly fit the sound give no amount, even unopposed', () => {
  expect(vote([hearing({ ten: -13 })]).drafts).toMatchObject([{ amountMinor: null }]);
});
