import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { drawReceipt } from '../server/src/ai/receipts/testing/drawReceipt';
import { barriersOn } from './support/barriers';
import { CAMERA_FILE, MICROPHONE_FILE, WITH_SENSORS } from './support/capture';
import { expect, openApp, test } from './support/test';
import { stopsFor, TOURS } from './tour/tours';

const routesInView = (page) =>
  page
    .getByTestId(/^screen-/)
    .filter({ visible: true })
    .evaluateAll((screens) =>
      screens
        .filter((screen) => !screen.closest('[aria-hidden=true]'))
        .map(({ dataset }) => dataset.testid.replace('screen-', '')),
    );

test.use({ ...WITH_SENSORS, viewport: { width: 320, height: 640 } });
test.beforeAll(async () => writeFileSync(CAMERA_FILE, await drawReceipt()));
test.afterAll(() =>
  [CAMERA_FILE, MICROPHONE_FILE].forEach((file) => rmSync(file, { force: true })),
);

for (const { name, routes, walk } of TOURS) {
  test(`on the smallest phone, nothing stands in the way of ${name}`, async ({
    page,
    newPhone,
  }) => {
    test.slow();
    const visited = [];
    const stops = stopsFor(async (phone, place) => {
      visited.push(...(await routesInView(phone)));
      expect.soft(await barriersOn(phone), place).toEqual([]);
    });

    await openApp(page);
    await walk(page, { ...stops, newPhone });
    expect(visited).toEqual(expect.arrayContaining(routes));
  });
}

test('every route in the navigator is on a tour', () => {
  const navigators = ['ScreenStack', 'Tabs'].map((name) =>
    readFileSync(`app/src/navigation/${name}.tsx`, 'utf8'),
  );
  const routes = navigators.join().match(/(?<=\.Screen\s+name=")\w+/g);
  expect(TOURS.flatMap((tour) => tour.routes).sort()).toEqual(routes.sort());
});
