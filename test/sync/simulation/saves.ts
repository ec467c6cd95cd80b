import { can } from '@tillnote/core/roles';
import { DEEDS } from './deeds';

/** Every save leaves a figure or a name of its own, by which its version is known later. */
export const signatureOf = (value) =>
  [
    value.amountMinor ?? value.countedMinor ?? value.name,
    value.paymentMethod,
    value.taxMinor ?? value.taxRate,
    value.importId && 'imported',
    value.deleted && 'deleted',
  ]
    .filter(Boolean)
    .join(' ');

/** The phone's user does something that their screen allows, and it is logged. */
export async function saveSomething(world, phone) {
  const ledger = await phone.ledger();
  if (!ledger || ledger.readOnly) return;
  world.server.clock.time += 10_000;
  const allowed = DEEDS.flatMap(([weight, ability, deed]) =>
    can(ledger.role, ability) ? Array(weight).fill(deed) : [],
  );
  const done = await world.pick(allowed)(world, phone, 100 + world.saves.length);

  for (const { kind, value, before } of done) {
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
  }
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
