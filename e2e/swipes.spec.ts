import { expect, history, test, TODAY } from './app';
import { failNextWrite } from './storage';

const NAMES = ['Первое', 'Второе', 'Третье', 'Четвёртое'];

test.use({ hasTouch: true });

test.beforeEach(({ app }) => {
  const entries = ['2027-01-05', TODAY].flatMap((date) =>
    NAMES.map((name, order) => ({
      id: date + order,
      date,
      sectionId: 'breakfast',
      name,
      grams: 100,
      nutrients: { kcal: 100 },
      order,
    })),
  );
  const backup = history({ days: 1 });
  for (const row of backup.dayTypeLimits) row.limits = {};
  return app.startWith({ ...backup, entries });
});

const shows = (app, ...rows) => expect(app.id('entry')).toHaveText(rows.map((row) => new RegExp(NAMES[row])));
const placeOf = (app, row) => app.centreOf(app.entry(NAMES[row]));

/** Drags a finger to the left. Returns what lifts it or, given `touchCancel`, takes the touch away. */
async function drag({ page }, { x, y }, distance = 160) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x, y });
  for (let step = 1; step <= 4; step++) await send('touchMove', { x: x - (distance * step) / 4, y });
  return (end = 'touchEnd') => send(end);
}

const swipe = async (app, place, distance) => (await drag(app, place, distance))();

test('two swipes 0.3 s apart delete the two entries that stood there', async ({ app, page }) => {
  const [first, second] = [await placeOf(app, 0), await placeOf(app, 1)];
  await swipe(app, first);
  await page.waitForTimeout(300);
  await swipe(app, second);
  await shows(app, 2, 3);
  await expect.poll(() => placeOf(app, 2)).toEqual(first);
});

test('a swipe and then another day, or undo, touch no other entry', async ({ app, page }) => {
  const previous = await app.centreOf(app.id('day-previous'));
  await swipe(app, await placeOf(app, 0));
  await app.touch(previous);
  await page.waitForTimeout(1200);
  await shows(app, 0, 1, 2, 3);
  await app.tap(app.id('day-next'));
  await shows(app, 1, 2, 3);

  await swipe(app, await placeOf(app, 2));
  await page.waitForTimeout(250);
  await app.tap('Отменить');
  await page.waitForTimeout(600);
  await shows(app, 1, 2, 3);
});

test('a short or a cancelled swipe does nothing, and a failed one brings its row back', async ({ app, page }) => {
  const places = await Promise.all([0, 1, 2].map((row) => placeOf(app, row)));
  await swipe(app, places[0], 32);
  const end = await drag(app, places[1]);
  await end('touchCancel');
  await failNextWrite(page);
  await swipe(app, places[2]);
  await app.saved('Не удалось сохранить');
  await shows(app, 0, 1, 2, 3);
  await expect.poll(() => Promise.all([0, 1, 2].map((row) => placeOf(app, row)))).toEqual(places);
  await expect(app.sheet()).toBeHidden();
});

test('when the day changes under the finger, a swipe keeps to its entry and a tap is dropped', async ({
  app,
  page,
}) => {
  const place = await placeOf(app, 0);
  const lift = await drag(app, place);
  await app.id('day-previous').dispatchEvent('click');
  await expect(page.getByRole('heading', { name: '05.01.2027' })).toBeVisible();
  await lift();
  await app.saved('Удалено: Первое');
  await shows(app, 0, 1, 2, 3);

  await app.button(/^Второе, Б/).hover();
  await page.mouse.down();
  await app.id('day-next').dispatchEvent('click');
  await app.button(/^Второе, Б/).hover();
  await page.mouse.up();
  await shows(app, 1, 2, 3);
  await expect(app.sheet()).toBeHidden();
});

test('swiping a usual food away leaves the next section where it was', async ({ app }) => {
  await app.startWith(history({ last: TODAY }));
  await app.entry('Свёкла').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const next = await app.entry('Яблоко').boundingBox();
  await app.stopClock();
  await swipe(app, await app.centreOf(app.entry('Свёкла')));
  await expect(app.entry('Свёкла')).toBeHidden();
  expect(await app.entry('Яблоко').boundingBox()).toEqual(next);
});
