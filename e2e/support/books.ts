import { expect } from '@playwright/test';
import { button, choice, field, heading } from './steps';
import { openApp } from './test';

/** Time then runs on from that moment, which is London's wall clock in winter. */
export const setClock = (page, moment) => page.clock.setSystemTime(new Date(`${moment}Z`));

export async function openAppAt(page, moment) {
  await setClock(page, moment);
  await openApp(page);
}

/** From Home. `method` is Cash, Card or Transfer. */
export async function typePayment(page, type, amount, method) {
  await button(page, 'Manual').click();
  await choice(page, type).click();
  await field(page, 'Amount').fill(amount);
  await choice(page, method).click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Recent records')).toBeVisible();
}

export const totalShown = (page) => page.getByRole('status', { name: 'Total shown' });

export const figureLine = (page, label) =>
  page
    .getByTestId('figure-line')
    .filter({ visible: true, has: page.getByText(label, { exact: true }) });
