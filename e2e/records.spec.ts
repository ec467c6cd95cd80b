import { openAppAt, totalShown } from './support/books';
import {
  button,
  choice,
  entryRows,
  field,
  goBack,
  heading,
  loadSampleCafe,
  openSetting,
  openTab,
  totalCard,
  typeEntry,
} from './support/steps';
import { expect, test } from './support/test';

/** Scrolls until `last` shows, and returns the day headings that went by, in order. */
async function scrollThroughDays(page, pixels, last) {
  return page.getByTestId('entry-list').evaluate(
    async (list, [pixels, last]) => {
      const scroller = [list, ...list.querySelectorAll('div')].find(
        (each) => getComputedStyle(each).overflowY === 'auto',
      );
      const topOf = (element) => element.getBoundingClientRect().top;
      const seen = new Set();
      while (!seen.has(last)) {
        [...list.querySelectorAll('h3')]
          .filter((day) => topOf(day) > 0 && topOf(day) < innerHeight)
          .sort((a, b) => (topOf(a) - topOf(b)) * pixels)
          .forEach((day) => seen.add(day.textContent));
        scroller.scrollTop += pixels;
        await new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn)));
      }
      return [...seen];
    },
    [pixels, last],
  );
}

test.beforeEach(({ page }) => openAppAt(page, '2027-12-31T10:00'));

test('an owner finds the rent by word, by amount and by filter, with its total', async ({
  page,
}) => {
  await loadSampleCafe(page);
  await button(page, 'See all').click();
  const search = field(page, /^Search/);

  await search.fill('RENT');
  await expect(totalShown(page)).toContainText('13 entries−£18,850.00');
  await search.fill('giraffe');
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await search.fill('1,450');
  await expect(totalShown(page)).toContainText('13 entries');
  await button(page, 'Clear the search').click();

  await button(page, 'Filter').click();
  await choice(page, 'Last month').click();
  await choice(page, 'Rent').click();
  await button(page, 'Show records').click();
  await expect(entryRows(page)).toHaveText([/Shop rent/]);

  await entryRows(page).click();
  await field(page, 'Amount').fill('1500');
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveText([/£1,500\.00/]);
  await button(page, '1 Nov – 30 Nov 2027').click();
  await expect(totalShown(page)).toContainText('13 entries−£18,900.00');
});

test('scrolling far into the history and back skips no day', async ({ page }) => {
  await loadSampleCafe(page);
  await button(page, 'See all').click();
  await expect(totalShown(page)).toContainText('entries');

  const daysFromJune = 214;
  const down = await scrollThroughDays(page, 500, 'Tue 1 Jun');
  expect(down.indexOf('Tue 1 Jun') + 1).toBe(daysFromJune);
  const up = await scrollThroughDays(page, -500, 'Today');
  expect(up.reverse().slice(0, daysFromJune)).toEqual(down.slice(0, daysFromJune));
});

test('a deleted entry is listed, and can be brought back', async ({ page }) => {
  await typeEntry(page, { type: 'Income', amount: '18.50', note: 'Birthday cake' });
  await entryRows(page).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(totalCard(page, 'Income')).toContainText('£0.00');

  await openSetting(page, 'Deleted entries');
  await button(page, /^Bring back .*£18\.50/).click();
  await expect(heading(page, 'No deleted entries')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Home');
  await expect(entryRows(page)).toHaveText([/Birthday cake/]);
  await expect(totalCard(page, 'Income')).toContainText('£18.50');
});
