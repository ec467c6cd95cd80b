import { button, openTab, shown, totalCard, typeEntry } from './support/steps';
import { expect, openApp, test } from './support/test';

test("last week's summary comes by itself, and follows that week's entries for one AI action", async ({
  page,
  context,
}) => {
  const summary = page.getByRole('group', { name: 'Weekly summary' });
  await openApp(page);
  const date = await page.evaluate(() => {
    const weekAgo = new Date();
    weekAgo.setDate(weekAgo.getDate() - 7);
    return weekAgo.toLocaleDateString('sv');
  });
  await typeEntry(page, { type: 'Income', amount: '240', date });
  await openTab(page, 'Reports');
  await button(page, 'Turn on summaries').click();
  await button(page, 'Allow').click();
  await expect(summary).toContainText('a profit of £240.00');

  await context.setOffline(true);
  await openTab(page, 'Home');
  await typeEntry(page, { amount: '30', date });
  await openTab(page, 'Reports');
  await expect(summary).toContainText('Needs internet');
  await context.setOffline(false);

  await openTab(page, 'Home');
  await button(page, 'Read').click();
  await expect(summary).toContainText('a profit of £210.00');
  await expect(summary).toBeInViewport();
  await expect(totalCard(page, 'Profit')).toContainText('£210.00');
  await openTab(page, 'Ask AI');
  await expect(shown(page, '29 of 30 AI actions left')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, 'Read')).toBeHidden();
});
