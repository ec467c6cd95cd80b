import { can } from '@tillnote/core/roles';
import { v4 as newId } from 'uuid';
import { closeDay } from '../../../app/src/services/closeDay/closeDay';
import { catchUpRepeats, saveRule } from '../../../app/src/services/repeats/repeats';
import { addCategory, renameCategory } from '../../../app/src/storage/categories';
import { editLedger } from '../../../app/src/storage/ledgers';

/** Every save leaves a figure or a name of its own, by which its version is known later. */
export const signatureOf = ({ amountMinor, countedMinor, name, deleted }) =>
  `${amountMinor ?? countedMinor ?? name}${deleted ? ' deleted' : ''}`;

/** In an order that does not depend on the random ids, so that a seed always plays out the same. */
export const entriesOn = async (phone) =>
  (await phone.records('entry')).sort((a, b) =>
    `${a.note}${a.date}`.localeCompare(`${b.note}${b.date}`),
  );

async function changeEntry(world, phone, change) {
  const all = await entriesOn(phone);
  const before = world.pick(world.chance(0.6) ? all.slice(0, 2) : all);
  if (!before) return null;
  await change(before.id);
  return { kind: 'entry', before, value: await phone.entry(before.id) };
}

/** Each with its weight and what it takes. */
const DEEDS = [
  [
    5,
    'record',
    async (world, phone, figure) => {
      const value = await (world.chance(0.25) ? phone.addWithPhoto : phone.add)(figure, {
        note: `${figure}`,
      });
      return { kind: 'entry', value };
    },
  ],
  [
    8,
    'record',
    (world, phone, amountMinor) =>
      changeEntry(world, phone, (id) => phone.edit(id, { amountMinor })),
  ],
  [2, 'record', (world, phone) => changeEntry(world, phone, phone.remove)],
  [
    2,
    'closeDay',
    async (world, phone, countedMinor) => {
      const day = { ledgerId: phone.ledgerId, date: world.pick(['2020-01-06', '2020-01-07']) };
      await closeDay(phone.runtime, day, {
        floatMinor: 0,
        bankedMinor: 0,
        takenHomeMinor: 0,
        countedMinor,
      });
      const closes = await phone.records('dayClose');
      return { kind: 'dayClose', value: closes.find(({ date }) => date === day.date) };
    },
  ],
  [
    1,
    'manageRepeats',
    async (_world, phone, amountMinor) => {
      const [{ id: categoryId, type }] = await phone.records('category');
      const schedule = { every: 'week', startDate: '2026-04-28', endDate: '2026-05-19' };
      const value = {
        ...schedule,
        id: newId(),
        type,
        categoryId,
        amountMinor,
        note: `${amountMinor}`,
        paymentMethod: null,
      };
      await phone.run(saveRule, value);
      return { kind: 'repeatRule', value };
    },
  ],
  [2, 'manageRepeats', async (_world, phone) => void (await catchUpRepeats(phone.runtime))],
  [
    1,
    'manageLedger',
    async (world, phone, figure) => {
      const name = `Category ${figure}`;
      const rent = (await phone.records('category')).find(
        ({ builtInName }) => builtInName === 'Rent',
      );
      const id = await phone.write((tx, ledgerId) =>
        world.chance(0.3)
          ? addCategory(tx, ledgerId, 'income', name)
          : renameCategory(tx, rent, name),
      );
      return { kind: 'category', value: { id: id ?? rent.id, name } };
    },
  ],
  [
    1,
    'manageLedger',
    async (_world, phone, figure) => {
      await phone.write((tx, id) => editLedger(tx, id, { name: `Shop ${figure}` }));
      return { kind: 'ledger', value: await phone.ledger() };
    },
  ],
];

/** The phone's user does something that their screen allows, and it is logged. */
export async function saveSomething(world, phone) {
  const ledger = await phone.ledger();
  if (!ledger || ledger.readOnly) return;
  world.server.clock.time += 10_000;
  const allowed = DEEDS.flatMap(([weight, ability, deed]) =>
    can(ledger.role, ability) ? Array(weight).fill(deed) : [],
  );
  const done = await world.pick(allowed)(world, phone, 100 + world.saves.length);
  if (!done) return;

  const { kind, value, before } = done;
  const save = {
    kind,
    value,
    phone,
    signature: signatureOf(value),
    madeOn: before && signatureOf(before),
    needsFullAccess: ledger.role === 'full' && value.authorUid !== phone.uid,
    /** What may fairly have become of it: see `judge`. */
    fates: new Set(),
  };
  world.saves.push(save);
  phone.unsynced.push(save);
  await noteStanding(world, phone);
}

/** Marks the phone's unsent saves that the server would not take as things stand. */
export async function noteStanding(world, phone) {
  const role = await world.trueRole(phone);
  const isAdrift =
    phone === world.tablet &&
    (await phone.ledger()).remoteId !== (await world.owner.ledger()).remoteId;
  for (const { fates, needsFullAccess } of phone.unsynced) {
    if (role === null) fates.add('left over');
    if (role !== 'full' && needsFullAccess) fates.add('refused');
    if (isAdrift) fates.add('unshared');
  }
}
