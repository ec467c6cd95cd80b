import { tidyCode } from '@tillnote/core/codes';
import { authorName, invitation, leftoversAsText } from './sharing.view';

const members = [
  { uid: 'o', role: 'owner', displayName: 'Owner' },
  { uid: 's', role: 'full', displayName: 'Sam' },
];
const namesIn = (ledger) =>
  [null, 'o', 's', 'unknown'].map((uid) => authorName(ledger, members, uid));

it('names authors as each phone sees them, and still names staff after sharing stops', () => {
  expect(namesIn({ role: 'owner', ownUid: 'o', shared: true })).toEqual([
    'You',
    'You',
    'Sam',
    'Former member',
  ]);
  expect(namesIn({ role: 'full', ownUid: 's', shared: true })).toEqual([
    'Owner',
    'Owner',
    'You',
    'Former member',
  ]);
  expect(namesIn({ role: 'owner', ownUid: null, shared: false })).toEqual([
    null,
    null,
    'Sam',
    'Former member',
  ]);
});

it('words an invitation that can be pasted whole into the code boxes', () => {
  expect(tidyCode(invitation('K7M2QX', 'Corner Stall')).slice(0, 6)).toBe('K7M2QX');
});

it("writes a former member's list in the ledger's own digits", () => {
  const lines = [{ date: '2026-05-04', amountMinor: -1250, description: 'Stock · Milk' }];
  expect(
    leftoversAsText({ ledgerName: 'Stall', currency: 'JPY', minorDigits: 0, lines }, 'en-US'),
  ).toBe('Not sent to Stall:\nMay 4, 2026: −¥1,250 · Stock · Milk');
});
